import { getOpenApi } from '@intercity/core/contract/system';
import { expect, it } from 'vitest';
import { startTestApi } from '../../testing/test-api';

const api = await startTestApi();

it('the OpenAPI file describes every call, with its fields and who may make it', async () => {
  const { paths } = await api.anonymous.call(getOpenApi);
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(
    api.context.modules.flatMap((module) => module.routes).length,
  );
  expect(paths['/holds'].post).toMatchObject({
    security: [{ bearer: [] }],
    requestBody: { content: { 'application/json': { schema: { required: ['tripId', 'seats'] } } } },
  });
  expect(paths['/trips/{id}/seats'].get.parameters).toMatchObject([{ in: 'path', name: 'id' }]);
});

it.each([
  ['cut-off JSON', '/auth/otp/request', '{"phone":', 400, 'malformed_request'],
  ['a list', '/auth/otp/request', '[]', 400, 'invalid_input'],
  ['300 KB', '/auth/otp/request', JSON.stringify({ phone: '1'.repeat(300_000) }), 413, 'too_large'],
  ['a broken escape in the path', '/bookings/%E0/cancel', '{}', 400, 'malformed_request'],
  ['an unknown path', '/nowhere', '{}', 404, 'not_found'],
])('%s gets a 4xx with a stable code', async (_input, path, body, status, code) => {
  const response = await fetch(api.url + path, { method: 'POST', body });
  expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
});
