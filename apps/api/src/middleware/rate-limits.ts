import { requestCode } from '@intercity/core/contract/identity/accounts';
import type { Call } from '@intercity/core/contract/common/call';
import type { Request } from 'express';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Context } from '../kernel/context';
import { Refusal } from '../lib/refusal';

/** A whole town can share one address of its mobile network, so a caller with a token is counted alone. */
export const RATE_LIMITS = {
  codesByAddress: { points: 1000, duration: 3600 },
  writesByAddress: { points: 1200, duration: 60 },
  writesByUser: { points: 120, duration: 60 },
  readsByAddress: { points: 30_000, duration: 60 },
  readsByUser: { points: 1200, duration: 60 },
};

export interface RateLimits {
  /** Refuses a call that is one too many. */
  count(call: Call, userId: string | undefined, request: Request): Promise<void>;
}

/** One subscriber holds a whole IPv6 /64. */
function networkOf(address = ''): string {
  if (address.includes('.')) return address.replace('::ffff:', '');
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array.from({ length: 8 - head.length - tail.length }, () => '0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

async function consume(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new Refusal('rate_limited', { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) });
  }
}

/** Writes and sign-ins are counted in the database, for all processes. Reads are counted in each, to stay cheap. */
export function rateLimits(context: Context): RateLimits {
  const { db, keys } = context;
  const storeClient = {
    query: async ({ text, values }: { text: string; values: unknown[] }) => ({ rows: await db.many(text, values) }),
  };
  const shared = (keyPrefix: keyof typeof RATE_LIMITS): RateLimiterAbstract =>
    new RateLimiterPostgres({
      ...RATE_LIMITS[keyPrefix],
      keyPrefix,
      storeClient,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      // A flood stops costing a write once it is refused. Not for codes, whose count can go down again.
      inMemoryBlockOnConsumed: keyPrefix === 'codesByAddress' ? 0 : RATE_LIMITS[keyPrefix].points + 1,
    });
  const codesByAddress = shared('codesByAddress');
  const writesByAddress = shared('writesByAddress');
  const writesByUser = shared('writesByUser');
  const readsByAddress = new RateLimiterMemory(RATE_LIMITS.readsByAddress);
  const readsByUser = new RateLimiterMemory(RATE_LIMITS.readsByUser);

  /** Only a code that was sent counts, or anyone could lock their neighbours out with invalid numbers. */
  function countCode(address: string, { res }: Request): Promise<void> {
    res?.once('finish', () => {
      if (res.statusCode >= 400) void context.inBackground(codesByAddress.reward(address));
    });
    return consume(codesByAddress, address);
  }

  return {
    async count(call, userId, request) {
      const caller = userId ?? networkOf(request.ip);
      if (call.method === 'GET') return consume(userId ? readsByUser : readsByAddress, caller);
      const key = keys.digest(caller);
      await consume(userId ? writesByUser : writesByAddress, key);
      if (call === requestCode) await countCode(key, request);
    },
  };
}
