import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import type { Context } from '../kernel/context';

export const REQUEST_ID_HEADER = 'X-Request-Id';
// As nginx has it.
const CALLER_LEFT = 499;

/** The route's pattern and never the path or the query, which may hold a secret or a number. */
export function routeOf(request: Request): string {
  const pattern = (request.route as { path: unknown } | undefined)?.path;
  if (typeof pattern === 'string') return pattern;
  return /^\/(app\b|$)/.test(request.originalUrl) ? '/app' : 'unknown';
}

/** Gives each request an id, and once it is over, one log line and its counts. */
export function recordRequests({ log, metrics }: Context): RequestHandler {
  return (request, response, next) => {
    const [requestId, started] = [randomUUID(), performance.now()];
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.once('close', () => {
      const ms = performance.now() - started;
      const [method, route] = [request.method, routeOf(request)];
      const status = response.writableEnded ? response.statusCode : CALLER_LEFT;
      metrics.requestSeconds.observe({ method, route }, ms / 1000);
      metrics.answers.inc({ method, route, status });
      const refusal: unknown = response.locals.refusal;
      log.info({ requestId, method, route, status, refusal, ms: Math.round(ms) }, 'request');
    });
    next();
  };
}
