import type { ResponseOf } from '@intercity/core/contract/common/call';
import type { PromotionTexts, sendPromotion } from '@intercity/core/contract/identity/notifications';
import type { Scope, Tx } from '../../../kernel/context';
import { recordStaffAction } from '../audit/audit.service';
import { promotion } from './notifications.notices';

export async function broadcastPromotion(
  tx: Tx,
  agentId: string,
  texts: PromotionTexts,
): Promise<ResponseOf<typeof sendPromotion>> {
  const { id, recipients } = await tx.db.one<{ id: string; recipients: number }>(
    `WITH sent AS (
         INSERT INTO notifications (user_id, kind, key, facts, created_at)
         SELECT id, $1, $2, $3::jsonb, $4::timestamptz FROM users WHERE phone IS NOT NULL AND notif_prefs ->> 'promo' = 'true' RETURNING id
       )
       INSERT INTO promotions (texts, recipients, created_at) SELECT $3::jsonb, count(*), $4::timestamptz FROM sent RETURNING id, recipients`,
    [promotion.kind, promotion.key, JSON.stringify(texts), tx.now()],
  );
  await recordStaffAction(tx, agentId, 'promotion.send', id, { recipients });
  return { id, recipients };
}

export function readPromotion({ db }: Scope, id: string): Promise<ResponseOf<typeof sendPromotion>> {
  return db.one(`SELECT id, recipients FROM promotions WHERE id = $1`, [id]);
}
