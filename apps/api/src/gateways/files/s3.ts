import { hash } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { Unavailable } from '../../lib/unavailable';
import type { FileStore } from './file-store';

const TIMEOUT_MS = 10_000;

interface BucketSettings {
  /** With the bucket's name in its host or its path. */
  S3_URL: string;
  S3_REGION: string;
  S3_ACCESS_KEY_ID: string;
  S3_SECRET_ACCESS_KEY: string;
}

/** A private bucket of any S3-compatible store. */
export function s3Bucket(settings: BucketSettings): FileStore {
  const client = new AwsClient({
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    service: 's3',
    retries: 2,
  });

  async function call(method: string, name: string, bytes?: Buffer): Promise<Buffer | undefined> {
    const { ok, status, answer } = await client
      .fetch(`${settings.S3_URL}/${name}`, {
        method,
        body: bytes && new Uint8Array(bytes),
        // The store then refuses bytes that were changed on the way.
        headers: { 'x-amz-content-sha256': hash('sha256', bytes ?? '') },
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      })
      .then(async (response) => ({
        ok: response.ok,
        status: response.status,
        answer: Buffer.from(await response.arrayBuffer()),
      }))
      .catch((error: Error & { cause?: { code?: string } }) => {
        throw new Unavailable(`The photo store does not answer (${error.cause?.code ?? error.name}).`);
      });
    if (ok) return answer;
    const reason = /<Code>(\w+)</.exec(answer.toString())?.[1] ?? 'no reason';
    if (reason === 'NoSuchKey' && method !== 'PUT') return undefined;
    throw new Unavailable(`The photo store answered ${status} (${reason}).`);
  }

  return {
    write: async (name, bytes) => void (await call('PUT', name, bytes)),
    read: (name) => call('GET', name),
    remove: async (name) => void (await call('DELETE', name)),
  };
}
