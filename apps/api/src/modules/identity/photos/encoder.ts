import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { Mutex } from 'async-mutex';
import type { Metadata } from 'sharp';
import { Refusal } from '../../../lib/refusal';
import { Unavailable } from '../../../lib/unavailable';

// Pictures are decoded in a process of their own, which has no secret, and gives all its memory back when it ends.

export type PictureHeader = Pick<
  Metadata,
  'format' | 'width' | 'height' | 'channels' | 'depth' | 'isProgressive' | 'chromaSubsampling'
>;

/** Without `into`, only the header is read. */
export interface Job {
  picture: Buffer;
  into?: { edge: number; quality: number };
}

const JOB_MS = 20_000;
const IDLE_MS = 5000;
// glibc would otherwise keep the large blocks that each thread has freed.
const ENVIRONMENT = { UV_THREADPOOL_SIZE: '1', MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '1048576' };

const oneAtATime = new Mutex();
let encoder: ChildProcess | undefined;
let deadline: NodeJS.Timeout | undefined;

function liveEncoder(): ChildProcess {
  if (!encoder?.connected || encoder.killed)
    encoder = fork(join(import.meta.dirname, 'encoder-process.js'), {
      env: ENVIRONMENT,
      execArgv: [],
      serialization: 'advanced',
    });
  return encoder;
}

function endIn(child: ChildProcess, ms: number): void {
  clearTimeout(deadline);
  deadline = setTimeout(() => child.kill('SIGKILL'), ms);
}

function perform<Result>(job: Job): Promise<Result> {
  return oneAtATime.runExclusive(async () => {
    const [child, over] = [liveEncoder(), new AbortController()];
    const giveUp = (): void => over.abort();
    endIn(child, JOB_MS);
    child.once('exit', giveUp).send(job, (error) => error && giveUp());
    const [result] = (await once(child, 'message', over).catch(() => {
      throw new Unavailable('The photo encoder stopped, or took too long.');
    })) as [Result | null];
    endIn(child.off('exit', giveUp), IDLE_MS);
    if (result === null) throw new Refusal('not_a_photo');
    return result;
  });
}

export const readHeader = (picture: Buffer): Promise<PictureHeader> => perform({ picture });

/** Upright, without metadata, and no larger than `edge`. */
export const toWebp = (picture: Buffer, edge: number, quality: number): Promise<Buffer> =>
  perform({ picture, into: { edge, quality } });
