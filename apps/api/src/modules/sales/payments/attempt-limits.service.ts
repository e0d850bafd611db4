import { MINUTES_PER_HOUR, minutesBetween, plusMinutes, type Instant } from '@intercity/core/rules/time';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { walletPhoneOf, type StoredPayment } from './stored-payment';

// A passcode has only four digits and the wallet may be anyone's, so tries that do not succeed are few.
const MOST_TRIES = 8;
const ACCOUNT_MINUTES = 10;
const WALLET_MINUTES = MINUTES_PER_HOUR;

async function refuseBeyond(tx: Tx, minutes: number, condition: string, values: string[]): Promise<void> {
  const since = plusMinutes(tx.now(), -minutes);
  const oldest = await tx.db.maybe<{ createdAt: Instant }>(
    `SELECT created_at FROM payments WHERE ${condition} AND created_at > $1 AND succeeded_at IS NULL
     ORDER BY created_at DESC OFFSET ${MOST_TRIES - 1} LIMIT 1`,
    [since, ...values],
  );
  if (oldest)
    throw new Refusal('rate_limited', { retryAfterSeconds: Math.ceil(minutesBetween(since, oldest.createdAt) * 60) });
}

async function hasPaidFrom(tx: Tx, userId: string, walletPhone: string): Promise<boolean> {
  const paid = await tx.db.many<Pick<StoredPayment, 'walletPhoneSealed'>>(
    `SELECT wallet_phone_sealed FROM payments WHERE user_id = $1 AND succeeded_at IS NOT NULL ORDER BY created_at DESC LIMIT 50`,
    [userId],
  );
  return paid.some((payment) => walletPhoneOf(tx, payment) === walletPhone);
}

/**
 * Refuses one try too many by a locked account, or at a wallet's passcode. Gives the digest under which a passcode's try
 * is counted. An account that has paid from the wallet counts its own tries alone, so strangers cannot lock it out.
 */
export async function admitTry(
  tx: Tx,
  userId: string,
  { walletPhone, passcode }: { walletPhone: string; passcode?: string },
): Promise<string | undefined> {
  await refuseBeyond(tx, ACCOUNT_MINUTES, 'user_id = $2', [userId]);
  if (passcode === undefined) return undefined;
  const digest = tx.keys.digest(walletPhone);
  if (await hasPaidFrom(tx, userId, walletPhone)) {
    await refuseBeyond(tx, WALLET_MINUTES, 'wallet_digest = $2 AND user_id = $3', [digest, userId]);
  } else {
    await lockReference(tx, digest);
    await refuseBeyond(tx, WALLET_MINUTES, 'wallet_digest = $2', [digest]);
  }
  return digest;
}

/** For a wallet's number or a statement's reference, which several accounts may name at once. Take it after the orders' locks. */
export async function lockReference({ db }: Tx, reference: string): Promise<void> {
  await db.run(`SELECT pg_advisory_xact_lock(3, hashtext(upper($1)))`, [reference]);
}
