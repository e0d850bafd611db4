import { REMINDER_MINUTES, reminderTime } from '@intercity/core/rules/transport/reminders';
import { expectedDeparture, isYetToBoard } from '@intercity/core/rules/transport/stops';
import { plusMinutes } from '@intercity/core/rules/time';
import type { Context, Tx } from '../../../kernel/context';
import { attendToOrders, lockOrder } from '../../sales';
import { notify } from '../../identity';
import { departureReminder } from './bookings.notices';
import { legOf, withBookingAndTrip } from './stored-booking';

const IS_DELAYED = `t.delay_min > 0 AND t.status IN ('scheduled', 'boarding', 'en_route')`;

async function remind(tx: Tx, id: string): Promise<void> {
  const order = await lockOrder(tx, id);
  if (order.status !== 'confirmed') return;
  const { booking, trip } = await withBookingAndTrip(tx, order);
  const leg = legOf(booking, trip);
  const startsAt = expectedDeparture(leg);
  if (reminderTime(startsAt) > tx.now()) return;
  const isFirst = await tx.db.run(`INSERT INTO departure_reminders VALUES ($1, $2) ON CONFLICT DO NOTHING`, [
    id,
    startsAt,
  ]);
  if (isFirst && isYetToBoard(leg))
    await notify(tx, order.userId, departureReminder, { subject: order.subject, startsAt }, { screen: 'booking', id });
}

/** Puts the reminder in the in-app list. The alert itself is scheduled by the phone, so that it fires offline. */
export async function recordDueReminders(context: Context): Promise<void> {
  const now = context.now();
  const due = await context.db.many<{ id: string; inventoryId: string }>(
    `SELECT id, inventory_id FROM (
       SELECT o.*, starts_at AS expected_at FROM orders o
       WHERE NOT EXISTS (SELECT FROM trips t WHERE t.id = inventory_id AND ${IS_DELAYED})
       UNION ALL
       SELECT o.*, starts_at + make_interval(mins => delay_min) FROM trips t JOIN orders o ON inventory_id = t.id WHERE ${IS_DELAYED}
     ) o
     WHERE kind = 'booking' AND status = 'confirmed' AND expected_at > $1 AND expected_at <= $2 AND user_id IS NOT NULL
       AND paid_at < expected_at - make_interval(mins => $3)
       AND NOT EXISTS (SELECT FROM departure_reminders r WHERE r.order_id = o.id AND r.starts_at = expected_at)`,
    [now, plusMinutes(now, REMINDER_MINUTES), REMINDER_MINUTES],
  );
  await attendToOrders(context, due, remind);
}
