import { ERRORS } from '@intercity/core/contract/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { logFailure } from '../config/logger';
import { Refusal } from '../lib/refusal';
import { Unavailable } from '../lib/unavailable';
import { REQUEST_ID_HEADER, routeOf } from './request-record';

// Express and its body parser give a status to what they cannot read.
const unreadableRequest = z.object({ status: z.number().min(400).max(499) });

function refusalFor(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof Unavailable) return new Refusal('unavailable', { retryAfterSeconds: 5 });
  const status = unreadableRequest.safeParse(error).data?.status;
  if (status === undefined) return undefined;
  return new Refusal(status === 413 ? 'too_large' : status === 404 ? 'not_found' : 'malformed_request');
}

export function errorEnvelope(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const refusal = refusalFor(error);
    const requestId = response.getHeader(REQUEST_ID_HEADER);
    if (!refusal || error instanceof Unavailable)
      logFailure(log, error, 'request failed', { requestId, method: request.method, route: routeOf(request) });
    // A file that failed to open has set its own headers.
    for (const header of ['Content-Encoding', 'Content-Type', 'ETag']) response.removeHeader(header);
    response.setHeader('Cache-Control', 'no-store');
    const { code, message, details } = refusal ?? new Refusal('internal');
    response.locals.refusal = code;
    if (typeof details?.retryAfterSeconds === 'number') response.setHeader('Retry-After', details.retryAfterSeconds);
    response.status(ERRORS[code][0]).json({ error: { code, message, details } });
  };
}
