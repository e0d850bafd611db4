import { expect, it } from 'vitest';
import { startTestApi } from '../../testing/test-api';

const api = await startTestApi();

async function read(path: string, accepted: string) {
  const response = await fetch(api.url + path, { headers: { 'accept-encoding': accepted } });
  return { encoding: response.headers.get('content-encoding'), body: await response.json() };
}

it('compresses a long answer for those who accept gzip, and for no one else', async () => {
  const { encoding, body } = await read('/cities', 'identity');
  expect([encoding, body.items[0].ar]).toEqual([null, 'نواكشوط']);
  expect(await read('/cities', 'gzip, deflate, br')).toEqual({ encoding: 'gzip', body });
  expect(await read('/cities', 'br, gzip;q=0')).toEqual({ encoding: null, body });
  expect((await read('/health', 'gzip')).encoding).toBeNull();
});
