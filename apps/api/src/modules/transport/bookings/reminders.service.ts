import { REMINDER_MINUTES } from '@intercity/core/rules/transport/reminders';
import { plusMinutes } from '@intercity/core/rules/time';
import type { Context, Tx } from '../../../context';
import { attendToOrders, lockOrder } from '../../sales';
import { notify } from '../../identity';
import { departureReminder } from './bookings.notices';

async function remind(tx: Tx, id: string): Promise<void> {
  const { status, userId, subject, startsAt } = await lockOrder(tx, id);
  if (status !== 'confirmed' || startsAt > plusMinutes(tx.now(), REMINDER_MINUTES)) return;
  const isFirst = await tx.db.run(`INSERT INTO departure_reminders VALUES ($1, $2) ON CONFLICT DO NOTHING`, [
    id,
    startsAt,
  ]);
  if (isFirst) await notify(tx, userId, departureReminder, { subject, startsAt }, { screen: 'booking', id });
}

/** Puts the reminder in the in-app list. The alert itself is scheduled by the phone, so that it fires offline. */
export async function recordDueReminders(context: Context): Promise<void> {
  const now = context.now();
  const due = await context.db.many<{ id: string; inventoryId: string }>(
    `SELECT id, inventory_id FROM orders o
     WHERE kind = 'booking' AND status = 'confirmed' AND starts_at > $1 AND starts_at <= $2 AND user_id IS NOT NULL
       AND paid_at < starts_at - make_interval(mins => $3)
       AND NOT EXISTS (SELECT FROM departure_reminders r WHERE r.order_id = o.id AND r.starts_at = o.starts_at)`,
    [now, plusMinutes(now, REMINDER_MINUTES), REMINDER_MINUTES],
  );
  await attendToOrders(context, due, remind);
}
