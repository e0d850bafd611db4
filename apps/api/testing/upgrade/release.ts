import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Database } from '../../src/db/sql';
import { THROUGH_PROXY } from '../production';

export const RELEASE_FOLDER = join(import.meta.dirname, '../release-1');

export function releaseFile(name: string): string {
  const bytes = readFileSync(join(RELEASE_FOLDER, name));
  return (name.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
}

export async function restoreDump(database: Database, name: string): Promise<void> {
  await database.transaction(async (db) => {
    await db.raw(releaseFile(name));
    // The queue alone follows the database's clock, which a test cannot set, and drops what has waited two weeks.
    await db.raw(
      `UPDATE pgboss.job SET start_after = now() - interval '1 minute', keep_until = now() + (keep_until - created_on)`,
    );
  });
}

export interface PlainRequest {
  accessToken?: string;
  /** Makes it a POST. */
  body?: unknown;
  key?: string;
}

/** Calls as a program written for the old release would: by path, knowing nothing of today's contract. */
export function send(url: string, { accessToken, body, key }: PlainRequest = {}): Promise<Response> {
  return fetch(url, {
    ...(body !== undefined && { method: 'POST', body: JSON.stringify(body) }),
    headers: {
      ...THROUGH_PROXY,
      'content-type': 'application/json',
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(key && { 'idempotency-key': key }),
    },
  });
}

/** The answer to a call that must succeed. */
export async function answerOf(url: string, request?: PlainRequest): Promise<unknown> {
  const response = await send(url, request);
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response.json();
}
