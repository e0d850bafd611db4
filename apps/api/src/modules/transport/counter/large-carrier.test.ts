import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import { cancelTrip } from '@intercity/core/contract/transport/timetable';
import { expect, it } from 'vitest';
import { publishTrip } from '../../../../testing/purchases';
import { hasPostgres, startTestApi } from '../../../../testing/test-api';
import { transact } from '../../../kernel/context';
import { listOwnBookings } from '../bookings/booking-views.service';
import { cashRefundsDue, salesOn } from './sale-views.service';

const PAST_SALES = 10_000;
const api = await startTestApi();

async function copySale(saleId) {
  const newId = `md5('sale' || copy)::uuid`;
  const changes = `jsonb_build_object('id', ${newId}, 'checkout_id', ${newId}, 'payment_id', ${newId}, 'code', copy,
    'inventory_id', md5('trip' || copy / 30)::uuid, 'phone', '+2222' || copy)`;
  for (const table of ['checkouts', 'orders', 'payments', 'bookings', 'counter_sales']) {
    await api.context.db.run(
      `INSERT INTO ${table} SELECT changed.* FROM ${table} sale, generate_series(1, ${PAST_SALES}) copy,
         jsonb_populate_record(sale, ${changes}) changed WHERE sale.id = $1`,
      [saleId],
    );
    await api.context.db.raw(`ANALYZE ${table}`);
  }
}

/** A list's length, and how many rows of the large tables PostgreSQL read for it. */
function readingOf(list) {
  const counted = `SELECT sum(pg_stat_get_xact_tuples_returned(oid))::int AS total FROM pg_class
    WHERE coalesce((SELECT indrelid FROM pg_index WHERE indexrelid = oid), oid) = ANY('{orders,payments,bookings,counter_sales}'::regclass[])`;
  return transact(api.context, async (tx) => {
    const before = await tx.db.one(counted);
    const { items } = await list(tx);
    return { length: items.length, rowsRead: (await tx.db.one(counted)).total - before.total };
  });
}

it.skipIf(!hasPostgres)(
  'the counter’s lists read only their own rows, however many sales a carrier has made',
  async () => {
    const [carrier, buyer] = [await api.staff('carrier'), await api.traveller()];
    const [past, trip] = [await publishTrip(carrier), await publishTrip(carrier)];
    const sell = (params, phone) =>
      carrier.call(sellAtCounter, { params, body: { seats: ['3A'], name: 'Client fictif', phone } });
    await copySale((await sell(past)).id);
    await sell(trip, buyer.phone);
    await carrier.call(cancelTrip, { params: trip });

    const page = { limit: 50 };
    for (const list of [
      (tx) => cashRefundsDue(tx, carrier.orgId, page),
      (tx) => salesOn(tx, carrier.orgId, trip.id, page),
      (tx) => listOwnBookings(tx, buyer.id, page),
    ]) {
      const { length, rowsRead } = await readingOf(list);
      expect(length).toBe(1);
      expect(rowsRead).toSatisfy((rows) => rows > 0 && rows < 50);
    }
  },
);
