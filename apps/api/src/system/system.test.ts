import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getOpenApi } from '@intercity/core/contract/system';
import { expect, it } from 'vitest';
import { startTestApi } from '../../testing/test-api';

const REDOCLY = join(import.meta.dirname, '../../../../node_modules/.bin/redocly');
const api = await startTestApi();

it('the OpenAPI file describes every call, with its fields and who may make it', async () => {
  const { paths } = await api.anonymous.call(getOpenApi);
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(
    api.context.modules.flatMap((module) => module.routes).length,
  );
  expect(paths['/holds'].post).toMatchObject({
    operationId: 'postHolds',
    responses: { 409: { description: expect.stringContaining('`seat_taken`') } },
    security: [{ bearer: [] }],
    requestBody: { content: { 'application/json': { schema: { required: ['tripId', 'seats'] } } } },
  });
  expect(paths['/trips/{id}/seats'].get.parameters).toMatchObject([
    { in: 'path', name: 'id' },
    { name: 'origin' },
    { name: 'dest' },
  ]);
  expect(JSON.stringify(paths['/rentals'].post.responses)).toMatch(/^(?!.*seat_taken).*vehicle_unavailable/);
});

it('Redocly’s linter finds nothing to say of the OpenAPI file', async () => {
  const file = join(api.dataDir, 'openapi.json');
  writeFileSync(file, JSON.stringify(await api.anonymous.call(getOpenApi)));
  // The project states no licence.
  const { stdout } = spawnSync(REDOCLY, ['lint', '--format=json', '--skip-rule=info-license', file], {
    env: { ...process.env, REDOCLY_TELEMETRY: 'off', REDOCLY_SUPPRESS_UPDATE_NOTICE: 'true' },
    encoding: 'utf8',
  });
  expect(JSON.parse(stdout).problems).toEqual([]);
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
