import type { Page } from '@intercity/core/contract/common/fields';
import type { StaffAction } from '@intercity/core/contract/sales/history';
import { z } from 'zod';
import type { Scope } from '../../../kernel/context';
import { pageFrom, readCursor, type PageRequest } from '../../../db/paging';
import { found } from '../../../lib/refusal';
import { staffName } from '../../identity';
import { sourcesOf } from '../money/money.service';

const entryKey = z.tuple([z.string().regex(/^\d{1,15}$/)]);

/** Scans are left out: the manifest has them, and they would bury the rest. */
export async function staffActionsOn(
  scope: Scope,
  organizationId: string,
  recordId: string,
  { limit, cursor }: PageRequest,
): Promise<Page<StaffAction>> {
  const order = await scope.db.maybe(`SELECT 1 FROM orders WHERE id = $1 AND organization_id = $2`, [
    recordId,
    organizationId,
  ]);
  found(order ?? (await sourcesOf(scope, organizationId, [recordId])).get(recordId));
  const [before = null] = cursor ? readCursor(cursor, entryKey) : [];
  const actions = await scope.db.many<StaffAction>(
    `SELECT a.id::text, a.action, a.created_at AS at, ${staffName('a.actor_id')} AS by,
            CASE jsonb_typeof(a.details -> 'seats') WHEN 'array' THEN a.details -> 'seats' ELSE '[]' END AS seats,
            a.details ->> 'totalMRU' AS total_mru
     FROM audit_log a
     WHERE a.target_id = ANY($2::uuid || ARRAY(SELECT id FROM orders WHERE inventory_id = $2))
       AND a.organization_id = $1 AND a.action <> 'ticket.scan' AND ($3::bigint IS NULL OR a.id < $3)
     ORDER BY a.id DESC LIMIT $4`,
    [organizationId, recordId, before, limit + 1],
  );
  return pageFrom(actions, limit, ({ id }) => [id]);
}
