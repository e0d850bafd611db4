import { ERRORS } from '@intercity/core/contract/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { Refusal } from './refusal';

// Express and its body parser give a status to what they cannot read.
const unreadableRequest = z.object({ status: z.number().min(400).max(499) });

function refusalFor(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const status = unreadableRequest.safeParse(error).data?.status;
  if (status === undefined) return undefined;
  return new Refusal(status === 413 ? 'too_large' : status === 404 ? 'not_found' : 'malformed_request');
}

export function errorEnvelope(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const refusal = refusalFor(error);
    if (!refusal) log.error({ err: error, method: request.method, path: request.path }, 'request failed');
    const { code, message, details } = refusal ?? new Refusal('internal');
    if (typeof details?.retryAfterSeconds === 'number') response.setHeader('Retry-After', details.retryAfterSeconds);
    response.status(ERRORS[code][0]).json({ error: { code, message, details } });
  };
}
