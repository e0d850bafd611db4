import type { Tx } from '../../../kernel/context';

/** Records a staff action; an operator's command has no actor. The log is never erased, so keep personal data out of `details`. */
export async function recordStaffAction(
  tx: Pick<Tx, 'db' | 'now' | 'inTransaction'>,
  actorId: string | null,
  action: string,
  targetId: string,
  details: object = {},
): Promise<void> {
  await tx.db.write(
    `INSERT INTO audit_log (actor_id, action, target_id, details, created_at, organization_id)
     VALUES ($1, $2, $3, $4, $5, (SELECT org_id FROM users WHERE id = $1))`,
    [actorId, action, targetId, JSON.stringify(details), tx.now()],
  );
}
