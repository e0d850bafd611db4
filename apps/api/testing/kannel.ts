import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { freePort } from './cluster';
import { manualBlock } from './manual';

const PASSWORD = 'p&ss $word';
// Where Debian's kannel and kannel-extras put them.
const [BEARERBOX, SMSBOX, FAKE_CENTRE] = ['/usr/sbin/bearerbox', '/usr/sbin/smsbox', '/usr/lib/kannel/test/fakesmsc'];
export const hasKannel = [BEARERBOX, SMSBOX, FAKE_CENTRE].every((program) => existsSync(program));

export interface Kannel {
  settings: Record<'KANNEL_URL' | 'KANNEL_USERNAME' | 'KANNEL_PASSWORD' | 'SMS_SENDER', string>;
  /** What reached the SMS centre. A long message comes as numbered parts, in any order. */
  delivered: { from: string; to: string; coding: string; text: string; part?: number; parts?: number }[];
  /** Cuts the link to the SMS centre during `work`, and then kills Kannel and starts it again. */
  crashAfterOutage(work: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

/** The manual's file, with a fake SMS centre for the mobile network. */
function configuration([admin, boxes, centre, sending]: [number, number, number, number], queue: string): string {
  const replacements = { 13000: admin, 13001: boxes, 13013: sending, '/var/spool/kannel': queue, '…': PASSWORD };
  return `${manualBlock('wallets-and-sms.md', '# /etc/kannel/', replacements)}
group = smsc
smsc = fake
port = ${centre}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1
`;
}

/** The fake centre prints bytes URL-encoded. */
function bytesOf(encoded: string): Buffer {
  const bytes = encoded
    .replaceAll('+', ' ')
    .replace(/%(..)/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1');
}

/** A part is printed as `udh <header> data <bytes>`, with no coding, and is read as UCS-2. */
function contentOf(coding: string, printed: string): Omit<Kannel['delivered'][number], 'from' | 'to'> {
  if (coding === 'text') return { coding, text: printed };
  const [data = '', header] = printed.split(' data ').reverse();
  const [parts, part] = header ? bytesOf(header).subarray(-2) : [];
  return { coding, text: bytesOf(data).swap16().toString('utf16le'), part, parts };
}

/** Debian's Kannel on loopback, linked to its fake SMS centre. */
export async function startKannel(): Promise<Kannel> {
  const folder = await mkdtemp(join(tmpdir(), 'intercity-kannel-'));
  const file = join(folder, 'kannel.conf');
  const ports = await Promise.all([freePort(), freePort(), freePort(), freePort()]);
  await mkdir(join(folder, 'queue'));
  await writeFile(file, configuration(ports, join(folder, 'queue')));
  const delivered: Kannel['delivered'] = [];
  const children: ChildProcess[] = [];

  function start(program: string, words: string[], ready: RegExp[]): Promise<void> {
    const child = spawn(program, words, { cwd: folder, stdio: ['pipe', 'ignore', 'pipe'] });
    children.push(child);
    let log = '';
    return new Promise((resolve, reject) => {
      createInterface(child.stderr).on('line', (line) => {
        log += `${line}\n`;
        if (ready.every((sign) => sign.test(log))) resolve();
        const [, from, to, coding, text] = /Got message \d+: <(\S+) (\S+) (\S+) (.*)>$/.exec(line) ?? [];
        if (from && to && coding && text) delivered.push({ from, to, ...contentOf(coding, text) });
      });
      child.once('exit', () => reject(new Error(`${program} stopped:\n${log}`)));
    });
  }

  async function startAll(): Promise<void> {
    await start(BEARERBOX, [file], [/entering mainloop/]);
    await start(
      FAKE_CENTRE,
      ['-H', '127.0.0.1', '-r', String(ports[2]), '-m', '0', '1 2 text unused'],
      [/fakesmsc starting/],
    );
    await start(SMSBOX, [file], [/Connected to bearerbox/]);
  }
  async function kill(...programs: string[]): Promise<void> {
    const chosen = children.filter(({ spawnfile }) => programs.includes(spawnfile));
    await Promise.all(chosen.map(async (child) => child.kill('SIGKILL') && once(child, 'exit')));
  }

  await startAll();
  return {
    settings: {
      KANNEL_URL: `http://127.0.0.1:${ports[3]}`,
      KANNEL_USERNAME: 'intercity',
      KANNEL_PASSWORD: PASSWORD,
      SMS_SENDER: 'Intercity',
    },
    delivered,
    async crashAfterOutage(work) {
      await kill(FAKE_CENTRE);
      await work();
      await kill(BEARERBOX, SMSBOX);
      await startAll();
    },
    async stop() {
      await kill(BEARERBOX, SMSBOX, FAKE_CENTRE);
      await rm(folder, { recursive: true });
    },
  };
}
