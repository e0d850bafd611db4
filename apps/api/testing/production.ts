import { randomBytes } from 'node:crypto';
import { requestCode, verifyCode } from '@intercity/core/contract/identity/accounts';
import { vi } from 'vitest';
import { clientOf, type Client } from './client';
import type { Kannel } from './kannel';

/** What the HTTPS proxy adds to each request. */
export const THROUGH_PROXY = { 'x-forwarded-proto': 'https' };

export function newKeys(): Record<string, string> {
  return Object.fromEntries(
    ['TOKEN_KEY', 'DATA_KEY', 'TICKET_KEY'].map((name) => [name, randomBytes(32).toString('hex')]),
  );
}

/** Signs in with the code that reaches the SMS centre. */
export async function signInBySms(
  url: string,
  kannel: Kannel,
  phone: string,
): Promise<Client & { accessToken: string; code: string }> {
  const anonymous = clientOf(url, undefined, THROUGH_PROXY);
  await anonymous.call(requestCode, { body: { phone, language: 'ar' } });
  const code = await vi.waitUntil(
    () => kannel.delivered.findLast(({ to }) => to.endsWith(phone))?.text.match(/\d{6}/)?.[0],
    20_000,
  );
  const { accessToken } = await anonymous.call(verifyCode, { body: { phone, code } });
  return { ...clientOf(url, accessToken, THROUGH_PROXY), accessToken, code };
}
