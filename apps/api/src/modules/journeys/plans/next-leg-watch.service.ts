import { plusMinutes } from '@intercity/core/rules/time';
import type { Context, Tx } from '../../../kernel/context';
import { notify } from '../../identity';
import { attendToOrders, lockOrder } from '../../sales';
import { readJourney } from './journeys.service';
import { nextLegUpset } from './next-leg.notices';

const CHECK_MINUTES = 5;
const IS_DUE = `o.id = l.order_id AND l.next_trip_id IS NOT NULL AND l.next_check_at <= $1`;

async function checkNextLeg(tx: Tx, orderId: string): Promise<void> {
  await lockOrder(tx, orderId);
  const link = await tx.db.maybe<{ userId: string; nextTold: string | null }>(
    `SELECT o.user_id, l.next_told FROM journey_links l, orders o WHERE ${IS_DUE} AND o.id = $2`,
    [tx.now(), orderId],
  );
  if (!link) return;
  const { orders, nextLeg: leg } = await readJourney(tx, link.userId, orderId);
  const news = leg?.problem ? `${leg.problem} ${leg.problem === 'moved' ? leg.departAt : ''}` : link.nextTold;
  const isOpen = leg !== null || orders.some(({ expiresAt }) => expiresAt !== null);
  await tx.db.run(`UPDATE journey_links SET next_told = $2, next_check_at = $3 WHERE order_id = $1`, [
    orderId,
    news,
    isOpen ? plusMinutes(tx.now(), CHECK_MINUTES) : null,
  ]);
  if (!leg?.problem || news === link.nextTold || !orders.some(({ id }) => id === orderId)) return;
  const { problem, originCity, destCity, carrierName: provider, afterOrderId: id } = leg;
  await notify(
    tx,
    link.userId,
    nextLegUpset,
    { problem, subject: { kind: 'booking', provider, originCity, destCity, seats: [] } },
    { screen: 'booking', id },
  );
}

/** A carrier tells only its passengers of a change, and a traveller who has bought just the first leg is not yet one. */
export async function watchNextLegs(context: Context): Promise<void> {
  const due = await context.db.many<{ id: string; inventoryId: string }>(
    `SELECT o.id, o.inventory_id FROM journey_links l, orders o WHERE ${IS_DUE} ORDER BY l.next_check_at LIMIT 100`,
    [context.now()],
  );
  await attendToOrders(context, due, checkNextLeg);
}
