import { check } from '@intercity/core/contract/common/field-problems';
import express, { type RequestHandler } from 'express';
import { z } from 'zod';
import type { Context } from '../kernel/context';
import { admit } from './admission';
import { answer } from './answer';
import { handleOnce } from './idempotency';
import type { RateLimits } from './rate-limits';
import { Refusal } from '../lib/refusal';
import type { Route } from '../kernel/route';
import { withUpload } from './upload';

const idempotencyHeader = z.object({ 'idempotency-key': z.string().min(1).max(200).optional() });
// Whatever the Content-Type says: a bearer token, not a cookie, admits a caller, so a foreign form gains nothing.
const jsonBody = express.json({ limit: '200kb', type: () => true });

function validated<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = check(schema, input);
  if ('issues' in result) throw new Refusal('invalid_input', { fields: result.issues });
  return result.value;
}

/** An id that cannot exist is a missing record. */
function validatedPath(schema: z.ZodType, params: unknown): unknown {
  const result = schema.safeParse(params);
  if (!result.success) throw new Refusal('not_found');
  return result.data;
}

/** Admits, validates, calls and answers, as the contract describes the call. */
export function dispatch(context: Context, route: Route, limits?: RateLimits): RequestHandler[] {
  const { call } = route;
  const run: RequestHandler = async (request, response) => {
    const caller = await admit(context, call, request.headers.authorization);
    await limits?.count(call, caller?.id, request);
    const key = call.method === 'GET' ? undefined : validated(idempotencyHeader, request.headers)['idempotency-key'];
    const incoming = {
      caller,
      params: call.params && validatedPath(call.params, request.params),
      query: call.query && validated(call.query, withoutBlanks(request.query)),
      body: call.body && validated(call.body, request.body ?? {}),
    };
    const handle = (file?: Buffer): unknown =>
      key
        ? handleOnce(context, route, { ...incoming, file }, key)
        : route.handle(context, { ...incoming, file } as never);
    const result = call.upload
      ? withUpload({ field: call.upload, userId: caller?.id ?? '', request, response }, handle)
      : handle();
    answer(call, await result, request, response);
  };
  return call.body && !call.upload ? [jsonBody, run] : [run];
}

/** `?make=` means no filter. */
function withoutBlanks(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}
