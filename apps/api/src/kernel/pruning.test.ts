import { updateMe, getMe } from '@intercity/core/contract/identity/accounts';
import { listCashRefunds, sellAtCounter } from '@intercity/core/contract/transport/counter';
import { cancelTrip } from '@intercity/core/contract/transport/timetable';
import { MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { buyTicket, publishTrip } from '../../testing/purchases';
import { bookingNow, noticesOf } from '../../testing/real-wallets';
import { startTestApi } from '../../testing/test-api';
import { transact } from './context';

const api = await startTestApi();
const { db } = api.context;
const carrier = await api.staff('carrier');

const rowsOf = async (table: string, { id }: { id: string }) =>
  (await db.many(`SELECT user_id FROM ${table} WHERE user_id = $1`, [id])).length;

it('keys go after 30 days, notifications and idle sessions after a year, and what was bought stays', async () => {
  const [idle, active] = [await api.traveller(), await api.traveller()];
  const ticket = await buyTicket(active, (await publishTrip(carrier)).id, ['3A']);
  await active.call(updateMe, { body: { name: 'Aïcha' }, headers: { 'idempotency-key': 'rename' } });

  await api.advance(29 * MINUTES_PER_DAY);
  expect(await rowsOf('idempotency_keys', active)).toBe(1);
  await api.advance(2 * MINUTES_PER_DAY);
  expect(await rowsOf('idempotency_keys', active)).toBe(0);

  await api.advance(333 * MINUTES_PER_DAY);
  expect(await noticesOf(active)).not.toEqual([]);
  // Sessions follow real time, and not the clock that tests move.
  await db.run(`UPDATE sessions SET refreshed_at = now() - interval '366 days' WHERE user_id = $1`, [idle.id]);
  await api.advance(2 * MINUTES_PER_DAY);
  expect(await noticesOf(active)).toEqual([]);
  expect([await rowsOf('sessions', idle), await rowsOf('sessions', active)]).toEqual([0, 1]);
  expect((await idle.attempt(getMe)).code).toBe('unauthenticated');
  expect(await bookingNow(active, ticket)).toMatchObject({ totalMRU: '500' });
});

it('a carrier’s list of cash refunds reads a few rows, however many sales it has made', async () => {
  const sell = async () => {
    const params = { id: (await publishTrip(carrier)).id };
    return { params, sale: await carrier.call(sellAtCounter, { params, body: { seats: ['3A'], name: 'Guichet' } }) };
  };
  const [usual, cancelled] = [await sell(), await sell()];
  await carrier.call(cancelTrip, { params: cancelled.params, body: {} });
  await db.transaction(async (tx) => {
    await tx.raw('SET LOCAL session_replication_role = replica');
    for (const [table, column] of Object.entries({
      orders: 'id',
      bookings: 'id',
      counter_sales: 'id',
      payments: 'checkout_id',
    })) {
      const copies = await tx.run(
        `INSERT INTO ${table} SELECT copy.* FROM ${table} original, generate_series(1, 5000) n, md5(n::text) new_id,
           jsonb_populate_record(original, jsonb_build_object('id', new_id, 'checkout_id', new_id, 'code', n)) copy
         WHERE original.${column} = $1`,
        [usual.sale.id],
      );
      expect(copies).toBe(5000);
    }
    await tx.raw('ANALYZE');
  });

  const { handle } = api.context.modules.flatMap(({ routes }) => routes).find(({ call }) => call === listCashRefunds)!;
  await transact(api.context, async (tx) => {
    const rowsRead = async () =>
      Number(
        (await tx.db.one('SELECT sum(seq_tup_read + idx_tup_fetch) AS total FROM pg_stat_xact_user_tables')).total,
      );
    const before = await rowsRead();
    expect(await handle(tx, { caller: carrier, query: { limit: 20 } })).toMatchObject({
      items: [{ id: cancelled.sale.id }],
    });
    expect((await rowsRead()) - before).toSatisfy((rows: number) => rows > 0 && rows < 100);
  });
});
