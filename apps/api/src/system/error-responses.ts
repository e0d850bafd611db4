import type { Call } from '@intercity/core/contract/common/call';
import { errorEnvelope, ERRORS, type ErrorCode } from '@intercity/core/contract/errors';
import type { ZodOpenApiResponsesObject } from 'zod-openapi';
import handlerErrors from './call-errors.json';

const content = { 'application/json': { schema: errorEnvelope.meta({ id: 'Error' }) } };

/** What the middleware may answer, and what `npm run call-errors` found in the call's handler. */
function errorCodesOf({ method, path, access, params, query, body, upload }: Call): Set<ErrorCode> {
  const isWrite = method !== 'GET';
  const when = (applies: unknown, ...codes: ErrorCode[]): ErrorCode[] => (applies ? codes : []);
  return new Set([
    ...((handlerErrors as Partial<Record<string, ErrorCode[]>>)[`${method} ${path}`] ?? []),
    ...when(query ?? isWrite, 'invalid_input'),
    ...when(params, 'malformed_request', 'not_found'),
    ...when(body ?? upload, 'malformed_request', 'too_large'),
    ...when(access !== 'public', 'unauthenticated'),
    ...when(typeof access !== 'string', 'forbidden'),
    ...when(isWrite, 'idempotency_key_reused', 'already_done'),
    ...when(true, 'https_required', 'rate_limited', 'internal', 'unavailable'),
  ]);
}

/** One response for each status, which lists its codes. */
export function errorResponsesOf(call: Call): ZodOpenApiResponsesObject {
  const lines = new Map<number, string[]>();
  for (const code of errorCodesOf(call)) {
    const [status, message] = ERRORS[code];
    lines.set(status, [...(lines.get(status) ?? []), `- \`${code}\`: ${message}`]);
  }
  return Object.fromEntries([...lines].map(([status, list]) => [status, { description: list.join('\n'), content }]));
}
