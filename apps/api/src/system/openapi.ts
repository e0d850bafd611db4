import type { Call } from '@intercity/core/contract/call';
import { errorEnvelope, ERRORS } from '@intercity/core/contract/errors';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { version } from '../../../../package.json';
import type { Module } from '../modules/module';

type Description = { openapi: string };

const BYTES = z.string().meta({ format: 'binary' });
const IDEMPOTENCY_HEADER = z.object({ 'Idempotency-Key': z.string().optional() });
const REFUSAL = {
  id: 'Refusal',
  description: [
    'A refusal, with one of these codes:\n',
    ...Object.entries(ERRORS).map(([code, [status, message]]) => `- \`${code}\` (${status}): ${message}`),
  ].join('\n'),
  content: { 'application/json': { schema: errorEnvelope } },
};

function requestBodyOf({ upload, body }: Call): ZodOpenApiOperationObject['requestBody'] {
  if (upload) return { content: { 'multipart/form-data': { schema: z.object({ [upload]: BYTES }) } } };
  return body && { content: { 'application/json': { schema: body } } };
}

function operationOf(call: Call): ZodOpenApiOperationObject {
  const { access, mediaType } = call;
  return {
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
      default: REFUSAL,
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
