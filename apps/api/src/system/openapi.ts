import type { Call } from '@intercity/core/contract/common/call';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { version } from '../../../../package.json';
import type { Module } from '../kernel/module';
import { errorResponsesOf } from './error-responses';

type Description = { openapi: string };

const BYTES = z.string().meta({ format: 'binary' });
const IDEMPOTENCY_HEADER = z.object({
  'Idempotency-Key': z
    .string()
    .min(1)
    .max(200)
    .optional()
    .meta({
      param: { id: 'IdempotencyKey', description: 'Sent again with the same key, the request gives its first result.' },
    }),
});

/** `GET /trips/:id/seats` is `getTripsByIdSeats`. */
function operationIdOf({ method, path }: Call): string {
  const words = path.replaceAll(':', 'by-').replace(/\W+(\w)/g, (_, initial: string) => initial.toUpperCase());
  return method.toLowerCase() + words;
}

function requestBodyOf({ upload, body }: Call): ZodOpenApiOperationObject['requestBody'] {
  if (upload) return { required: true, content: { 'multipart/form-data': { schema: z.object({ [upload]: BYTES }) } } };
  return body && { required: !body.safeParse({}).success, content: { 'application/json': { schema: body } } };
}

function operationOf(call: Call): ZodOpenApiOperationObject {
  const { access, mediaType } = call;
  return {
    operationId: operationIdOf(call),
    summary: call.summary,
    description: typeof access === 'string' ? undefined : `Roles: ${access.join(', ')}.`,
    tags: call.path.split('/').slice(1, 2),
    security: access === 'public' ? [] : [{ bearer: [] }, ...(access === 'optional' ? [{}] : [])],
    requestParams: {
      ...(call.params && { path: call.params }),
      ...(call.query && { query: call.query }),
      ...(call.method !== 'GET' && { header: IDEMPOTENCY_HEADER }),
    },
    requestBody: requestBodyOf(call),
    responses: {
      [call.status ?? 200]: {
        description: 'Success',
        content: { [mediaType ?? 'application/json']: { schema: mediaType ? BYTES : call.response } },
      },
      ...errorResponsesOf(call),
    },
  };
}

function describe(modules: readonly Module[]): Description {
  const paths: ZodOpenApiPathsObject = {};
  for (const { call } of modules.flatMap((module) => module.routes)) {
    const path = call.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [call.method.toLowerCase()]: operationOf(call) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Intercity', version },
    servers: [{ url: '/', description: 'The server that gave this file.' }],
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}

const descriptions = new WeakMap<readonly Module[], Description>();

/** The OpenAPI file of the calls that this server has. */
export function describeApi(modules: readonly Module[]): Description {
  const description = descriptions.get(modules) ?? describe(modules);
  descriptions.set(modules, description);
  return description;
}
