import type { Language } from '@intercity/core/contract/common/fields';
import { minutesBetween, plusMinutes, type Instant } from '@intercity/core/rules/time';
import { transact, type Context, type Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';

const MAX_FAILURES = 5;
const LOCK_MINUTES = 15;

export interface Attempts {
  phone: string;
  codeHash: string | null;
  codeExpiresAt: Instant | null;
  sentAt: Instant[];
  failures: number;
  lockedUntil: Instant | null;
}

/** How a phone's owner gets a code, and how it is recognised. */
export interface SignInCodes {
  send(context: Context, phone: string, language: Language): Promise<void>;
  isRight(tx: Tx, attempts: Attempts, code: string): boolean;
}

export const retryAt = (now: Instant, then: Instant): { retryAfterSeconds: number } => ({
  retryAfterSeconds: Math.ceil(minutesBetween(now, then) * 60),
});

/** Takes the phone's row, so that simultaneous guesses are counted one by one. */
export async function lockAttempts(tx: Tx, phone: string): Promise<Attempts> {
  const attempts = await tx.db.one<Attempts>(
    `INSERT INTO sign_in_attempts (phone, touched_at) VALUES ($1, $2) ON CONFLICT (phone) DO UPDATE SET touched_at = $2 RETURNING *`,
    [phone, tx.now()],
  );
  if (attempts.lockedUntil && attempts.lockedUntil > tx.now())
    throw new Refusal('phone_locked', retryAt(tx.now(), attempts.lockedUntil));
  return attempts;
}

/** Uses the code up, or counts a failure and refuses. */
export async function redeemSignInCode(context: Context, phone: string, code: string): Promise<void> {
  const failures = await transact(context, async (tx) => {
    const attempts = await lockAttempts(tx, phone);
    const isRight = tx.signInCodes.isRight(tx, attempts, code);
    const count = isRight ? 0 : attempts.failures + 1;
    const locks = count >= MAX_FAILURES;
    await tx.db.run(`UPDATE sign_in_attempts SET failures = $2, locked_until = $3, code_hash = $4 WHERE phone = $1`, [
      phone,
      locks ? 0 : count,
      locks ? plusMinutes(tx.now(), LOCK_MINUTES) : null,
      isRight || locks ? null : attempts.codeHash,
    ]);
    return count;
  });
  // Thrown after the commit, or the failure would be rolled back.
  if (failures > 0)
    throw new Refusal('wrong_code', { attemptsLeft: MAX_FAILURES - failures, lockMinutes: LOCK_MINUTES });
}

declare module '../../../kernel/context' {
  interface Environment {
    signInCodes: SignInCodes;
  }
}
