import { MINUTES_PER_DAY, plusMinutes, type Instant } from '@intercity/core/rules/time';
import type { Scope, Tx } from '../kernel/context';
import type { Module } from '../kernel/module';
import { pruning } from '../kernel/pruning';

/** Stands for the user of a call that takes no token. */
export const NOBODY = '00000000-0000-0000-0000-000000000000';
const KEPT_MINUTES = 30 * MINUTES_PER_DAY;
// The answer to a sign-in holds tokens, so it lasts only as long as the code would have.
const KEPT_MINUTES_FOR_NOBODY = 5;

export interface OwnedKey {
  userId: string;
  key: string;
}

/** What the first request under a key left: its answer, or else the record that it made. An erasure leaves neither. */
export interface FirstResult {
  requestHash: string;
  answerSealed: string | null;
  resultId: string | null;
}

const oldestKept = ({ now }: Scope, userId: string): Instant =>
  plusMinutes(now(), -(userId === NOBODY ? KEPT_MINUTES_FOR_NOBODY : KEPT_MINUTES));

export function findFirstResult(scope: Scope, { userId, key }: OwnedKey): Promise<FirstResult | undefined> {
  return scope.db.maybe<FirstResult>(
    `SELECT request_hash, answer_sealed, result_id FROM idempotency_keys WHERE user_id = $1 AND key = $2 AND created_at >= $3`,
    [userId, key, oldestKept(scope, userId)],
  );
}

/**
 * Fails its transaction if the key is in use, so that the COMMIT need not wait for an answer. It waits for a transaction
 * that is recording the same key.
 */
export function recordFirstResult(
  scope: Scope,
  { userId, key }: OwnedKey,
  { requestHash, answerSealed, resultId, mayNameOthers }: FirstResult & { mayNameOthers: boolean },
): Promise<void> {
  // A key that has not lapsed gets a null time, which its column refuses.
  return scope.db.write(
    `INSERT INTO idempotency_keys AS k (user_id, key, request_hash, answer_sealed, result_id, may_name_others, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id, key) DO UPDATE SET request_hash = $3, answer_sealed = $4, result_id = $5, may_name_others = $6,
       created_at = CASE WHEN k.created_at < $8 THEN excluded.created_at END`,
    [userId, key, requestHash, answerSealed, resultId, mayNameOthers, scope.now(), oldestKept(scope, userId)],
  );
}

/** Sealed answers cannot be searched, so all that may name the person go. Their keys stay, and still stop a second effect. */
async function eraseAnswers({ db }: Tx, userId: string): Promise<void> {
  await db.run(`DELETE FROM idempotency_keys WHERE user_id = $1`, [userId]);
  await db.run(`UPDATE idempotency_keys SET answer_sealed = NULL WHERE may_name_others AND answer_sealed IS NOT NULL`);
}

export const idempotencyModule: Module = {
  routes: [],
  eraseRepayment: (tx, { userId }) => eraseAnswers(tx, userId),
  dueWork: [
    pruning('idempotency_keys', 'created_at < $1', KEPT_MINUTES),
    pruning('idempotency_keys', `user_id = '${NOBODY}' AND created_at < $1`, KEPT_MINUTES_FOR_NOBODY),
  ],
};
