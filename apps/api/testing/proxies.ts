import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Agent, getGlobalDispatcher, setGlobalDispatcher } from 'undici';
import { freePort } from './cluster';
import { manualBlock } from './manual';
import { startProgram } from './programs';

export interface Proxy {
  url: string;
  /** Its log. */
  output(): string;
  stop(): Promise<void>;
}

const NEW_CERTIFICATE =
  'req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1';

/** nginx with the manual's file. Until it stops, `fetch` trusts its certificate. */
export async function startNginx(apiUrl: string): Promise<Proxy> {
  const [port, usualDispatcher] = [await freePort(), getGlobalDispatcher()];
  const nginx = await startProgram('nginx', port, (folder) => {
    execFileSync('openssl', NEW_CERTIFICATE.split(' '), { cwd: folder, stdio: 'ignore' });
    setGlobalDispatcher(new Agent({ connect: { ca: readFileSync(join(folder, 'fullchain.pem')) } }));
    const site = manualBlock('operations.md', '# /etc/nginx/', {
      '127.0.0.1:3000': new URL(apiUrl).host,
      'listen 443': `listen 127.0.0.1:${port}`,
      '/etc/ssl/intercity': folder,
    });
    const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
      (use) => `${use}_temp_path ${use};`,
    );
    writeFileSync(
      join(folder, 'nginx.conf'),
      `daemon off; master_process off; pid nginx.pid; error_log stderr warn; events {}
       http { ${temporaryPaths.join(' ')}\n${site} }`,
    );
    return ['-p', folder, '-e', 'stderr', '-c', 'nginx.conf'];
  });
  return {
    ...nginx,
    url: `https://127.0.0.1:${port}`,
    stop: () => nginx.stop().then(() => setGlobalDispatcher(usualDispatcher)),
  };
}

/** PgBouncer with the manual's file. Its address holds no password. */
export async function startPgBouncer(clusterUrl: string, password: string): Promise<Proxy> {
  const port = await freePort();
  const pgbouncer = await startProgram('pgbouncer', port, (folder) => {
    const replacements = { 5432: new URL(clusterUrl).port, 6432: port, '/etc/pgbouncer': folder };
    writeFileSync(join(folder, 'pgbouncer.ini'), manualBlock('operations.md', '; /etc/pgbouncer/', replacements));
    writeFileSync(join(folder, 'userlist.txt'), `"intercity" "${password}"\n`);
    return [...(process.getuid?.() === 0 ? ['--user', 'nobody'] : []), 'pgbouncer.ini'];
  });
  return { ...pgbouncer, url: `postgres://intercity@127.0.0.1:${port}/intercity` };
}
