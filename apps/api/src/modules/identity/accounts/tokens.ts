import type { Tokens } from '@intercity/core/contract/identity/accounts';
import { MINUTES_PER_DAY, plusMinutes, type Instant } from '@intercity/core/rules/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Keys } from '../../../config/keys';

export interface SessionClaims {
  userId: string;
  sessionId: string;
  generation: number;
}
type Claims = SessionClaims & { exp: number };
/** Short names, since each request carries them over a weak network. */
type Payload = { sub: string; sid: string; gen: number; exp: number };

const REFRESH_DAYS = 365;
// Lifetimes follow real time, so that moving the demo's clock signs no one out.
const LIFETIMES = { access: '30m', refresh: `${REFRESH_DAYS}d` };
type Audience = keyof typeof LIFETIMES;

/** A refresh token that was issued before this has expired. */
export function oldestLiveRefresh(): Instant {
  return plusMinutes(new Date().toISOString(), -REFRESH_DAYS * MINUTES_PER_DAY);
}

function signToken(keys: Keys, audience: Audience, claims: SessionClaims): Promise<string> {
  return new SignJWT({ sub: claims.userId, sid: claims.sessionId, gen: claims.generation })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(audience)
    .setExpirationTime(LIFETIMES[audience])
    .sign(keys.token);
}

async function readToken(keys: Keys, audience: Audience, token: string): Promise<Claims | undefined> {
  try {
    const { payload } = await jwtVerify<Payload>(token, keys.token, { audience, algorithms: ['HS256'] });
    return { userId: payload.sub, sessionId: payload.sid, generation: payload.gen, exp: payload.exp };
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

export async function issueTokens(keys: Keys, claims: SessionClaims): Promise<Tokens> {
  return {
    accessToken: await signToken(keys, 'access', claims),
    refreshToken: await signToken(keys, 'refresh', claims),
  };
}

export function readRefreshToken(keys: Keys, token: string): Promise<SessionClaims | undefined> {
  return readToken(keys, 'refresh', token);
}

// A phone polls with the same token every few seconds, and checking its signature costs as much as the poll's query.
const verified = new LRUCache<string, { keys: Keys; claims: Claims }>({ max: 20_000 });

export async function readAccessToken(keys: Keys, token: string): Promise<SessionClaims | undefined> {
  const known = verified.get(token);
  if (known?.keys === keys && known.claims.exp * 1000 > Date.now()) return known.claims;
  const claims = await readToken(keys, 'access', token);
  if (claims) verified.set(token, { keys, claims });
  return claims;
}
