import type { Tx } from '../../../context';
import { Refusal } from '../../../refusal';

/**
 * Runs `create` once per key, and gives the same id to every repeat. `request` tells a repeat from a reused key.
 * The caller must already hold a lock that a simultaneous repeat would also take.
 */
export async function oncePerKey(
  tx: Tx,
  { userId, key, request }: { userId: string; key: string | undefined; request: unknown },
  create: () => Promise<string>,
): Promise<string> {
  if (key === undefined) return create();
  const requestHash = tx.keys.digest(JSON.stringify(request));
  const earlier = await tx.db.maybe<{ requestHash: string; resultId: string }>(
    `SELECT request_hash, result_id FROM idempotency_keys WHERE user_id = $1 AND key = $2`,
    [userId, key],
  );
  if (earlier?.requestHash === requestHash) return earlier.resultId;
  if (earlier) throw new Refusal('idempotency_key_reused');
  const resultId = await create();
  const stored = await tx.db.run(`INSERT INTO idempotency_keys VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`, [
    userId,
    key,
    requestHash,
    resultId,
    tx.now(),
  ]);
  if (stored === 0) throw new Refusal('idempotency_key_reused');
  return resultId;
}
