import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { freePort } from './cluster';
import { startProgram } from './programs';

const [ACCESS_KEY, SECRET_KEY] = ['intercity', 'a/secret+of$the&tests'];

/** A real S3 server on loopback, with one private bucket. */
export async function startSeaweedFs(): Promise<{ settings: Record<string, string>; stop(): Promise<void> }> {
  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3'])
    for (const flag of [`-${part}.port`, `-${part}.port.grpc`]) ports[flag] = await freePort();
  const { stop } = await startProgram('weed', Number(ports['-s3.port']), (folder) => {
    const identity = {
      name: 'api',
      credentials: [{ accessKey: ACCESS_KEY, secretKey: SECRET_KEY }],
      actions: ['Admin'],
    };
    writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
    return [
      ...'server -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.volumeSizeLimitMB=16'.split(' '),
      ...'-volume.max=30 -volume.minFreeSpace=0 -s3 -s3.port.iceberg=0 -s3.config=s3.json'.split(' '),
      ...[`-dir=${folder}`, `-filer.localSocket=${folder}/filer.sock`, `-s3.localSocket=${folder}/s3.sock`],
      ...Object.entries(ports).map(([flag, port]) => `${flag}=${port}`),
    ];
  });
  const url = `http://127.0.0.1:${ports['-s3.port']}/photos`;
  const admin = new AwsClient({ accessKeyId: ACCESS_KEY, secretAccessKey: SECRET_KEY, service: 's3' });
  // A new server takes one object, and then holds back the next for about 20 s.
  for (const name of ['', '/first', '/second']) {
    const made = await admin.fetch(url + name, { method: 'PUT', body: name });
    if (!made.ok) throw new Error(await made.text());
  }
  return { settings: { S3_URL: url, S3_ACCESS_KEY_ID: ACCESS_KEY, S3_SECRET_ACCESS_KEY: SECRET_KEY }, stop };
}
