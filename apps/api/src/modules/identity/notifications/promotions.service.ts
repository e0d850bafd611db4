import type { ResponseOf } from '@intercity/core/contract/call';
import type { PromotionTexts, sendPromotion } from '@intercity/core/contract/identity/notifications';
import type { Tx } from '../../../context';
import { oncePerKey } from '../accounts/idempotency.service';
import { recordStaffAction } from '../audit/audit.service';
import { lockLiveAccount } from '../accounts/account-lock.service';
import { promotion } from './notifications.notices';

export async function broadcastPromotion(
  tx: Tx,
  agentId: string,
  texts: PromotionTexts,
  key: string | undefined,
): Promise<ResponseOf<typeof sendPromotion>> {
  await lockLiveAccount(tx, agentId);
  const promotionId = await oncePerKey(tx, { userId: agentId, key, request: ['promotion', texts] }, async () => {
    const { id, recipients } = await tx.db.one<{ id: string; recipients: number }>(
      `WITH sent AS (
         INSERT INTO notifications (user_id, kind, key, facts, created_at)
         SELECT id, $1, $2, $3::jsonb, $4::timestamptz FROM users WHERE phone IS NOT NULL AND notif_prefs ->> 'promo' = 'true' RETURNING id
       )
       INSERT INTO promotions (texts, recipients, created_at) SELECT $3::jsonb, count(*), $4::timestamptz FROM sent RETURNING id, recipients`,
      [promotion.kind, promotion.key, JSON.stringify(texts), tx.now()],
    );
    await recordStaffAction(tx, agentId, 'promotion.send', id, { recipients });
    return id;
  });
  return tx.db.one(`SELECT id, recipients FROM promotions WHERE id = $1`, [promotionId]);
}
