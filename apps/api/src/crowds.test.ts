import { randomUUID } from 'node:crypto';
import { requestRental } from '@intercity/core/contract/rental/rentals';
import { holdSeats } from '@intercity/core/contract/transport/bookings';
import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import { describe, expect, it, vi } from 'vitest';
import { bookSeats, buyTicket, publishTrip } from '../testing/purchases';
import { busySeats } from '../testing/real-wallets';
import { periodIn } from '../testing/rentals';
import { hasPostgres, startTestApi } from '../testing/test-api';
import { publishVehicle } from '../testing/vehicles';

const api = await startTestApi();
const { db } = api.context;
const [carrier, agency] = [await api.staff('carrier'), await api.staff('agency')];

const travellers = (count: number) => Promise.all(Array.from({ length: count }, () => api.traveller()));
const keyed = () => ({ 'idempotency-key': randomUUID() });
const hold = (buyer, tripId: string, seat = '3A') =>
  buyer.attempt(holdSeats, { body: { tripId, seats: [seat] }, headers: keyed() });
const outcomesOf = (replies) => [...new Set(replies.map(({ code }) => code ?? 'done'))].sort();

/** A connection of its own has no deadline, so the lock stays stuck for as long as `work` takes. */
const whileStuck = (inventoryId: string, work: () => Promise<void>) =>
  db.session(async (session) => {
    await session.raw('BEGIN');
    await session.run('SELECT take_locks(NULL, $1)', [inventoryId]);
    await work();
  });

/** The most connections that were seen waiting at a lock at once, until `work` is over. */
const mostWaiting = (work: Promise<unknown>) =>
  db.session(async (session) => {
    let [most, isOver] = [0, false];
    void work.finally(() => (isOver = true));
    await vi.waitUntil(
      async () => {
        const waiting = await session.run(
          `SELECT FROM pg_locks JOIN pg_database d ON d.oid = database WHERE datname = current_database() AND locktype = 'advisory' AND NOT granted`,
        );
        most = Math.max(most, waiting);
        return isOver;
      },
      { timeout: 50_000, interval: 10 },
    );
    return most;
  });

describe.skipIf(!hasPostgres)('a stuck lock', () => {
  it('turns away only the crowds of its own trip or vehicle, which wait without a connection', async () => {
    const [stuck, other, vehicle] = [
      await publishTrip(carrier),
      await publishTrip(carrier),
      await publishVehicle(agency),
    ];
    const [buyers, renters, passerBy] = [await travellers(16), await travellers(16), await api.traveller()];
    const rental = { vehicleId: vehicle.id, withDriver: false, ...(await periodIn(agency)) };
    const sale = { params: { id: stuck.id }, body: { seats: ['4A'], name: 'Guichet' } };

    await whileStuck(stuck.id, () =>
      whileStuck(vehicle.id, async () => {
        const crowd = Promise.all([
          ...buyers.map((buyer) => hold(buyer, stuck.id)),
          ...buyers.map(() => carrier.attempt(sellAtCounter, { ...sale, headers: keyed() })),
          ...renters.map((renter) => renter.attempt(requestRental, { body: rental, headers: keyed() })),
        ]);
        const [waiting, ticket] = await Promise.all([mostWaiting(crowd), buyTicket(passerBy, other.id, ['3A'])]);
        expect(waiting).toSatisfy((connections: number) => connections > 0 && connections <= 2 + 2);
        expect(ticket.status).toBe('confirmed');
        expect(outcomesOf(await crowd)).toEqual(['unavailable']);
        expect(await busySeats(passerBy, stuck.id)).toEqual({});
      }),
    );
    expect((await hold(buyers[0], stuck.id)).code).toBeUndefined();
  });

  it('lets other trips’ orders expire, and is waited for only once', async () => {
    const [stuck, other] = [await publishTrip(carrier), await publishTrip(carrier)];
    const held = [];
    for (const [index, buyer] of (await travellers(4)).entries())
      held.push((await bookSeats(buyer, index < 3 ? stuck.id : other.id, [`${index + 3}A`])).id);
    const expired = () => db.many(`SELECT id FROM orders WHERE id = ANY($1) AND status = 'expired'`, [held]);

    await whileStuck(stuck.id, async () => {
      const transactions = vi.spyOn(db, 'transaction');
      await api.advance(11);
      expect(await expired()).toEqual([{ id: held[3] }]);
      expect(transactions.mock.settledResults.filter(({ type }) => type === 'rejected')).toHaveLength(1);
      transactions.mockRestore();
    });
    await api.advance(0);
    expect(await expired()).toHaveLength(4);
  });

  it('is broken when the process that holds it has frozen, and that process then commits nothing', async () => {
    const [trip, buyer] = [await publishTrip(carrier), await api.traveller()];
    let thaw: (() => void) | undefined;
    const frozen = db.transaction(async (tx) => {
      await tx.run('SELECT take_locks(NULL, $1)', [trip.id]);
      await new Promise<void>((resolve) => (thaw = resolve));
    });
    await vi.waitUntil(() => thaw, 20_000);
    await expect.poll(async () => (await hold(buyer, trip.id)).code, { timeout: 40_000 }).toBeUndefined();
    thaw!();
    await expect(frozen).rejects.toThrow('The database is unavailable');
  });
});

it.skipIf(!hasPostgres)(
  '300 buyers who rush one coach wait at its lock two at a time, and each seat goes once',
  async () => {
    const trip = await publishTrip(carrier);
    const buyers = [];
    while (buyers.length < 300) buyers.push(...(await travellers(10)));
    // On a slow machine the line is too long for some, who try again.
    const insist = async (buyer, seat: string) => {
      const reply = await hold(buyer, trip.id, seat);
      return reply.code === 'unavailable' ? insist(buyer, seat) : reply;
    };
    const rush = Promise.all(buyers.map((buyer, index) => insist(buyer, `${2 + (index % 8)}A`)));
    expect(await mostWaiting(rush)).toBeLessThanOrEqual(2);
    expect(outcomesOf(await rush)).toEqual(['done', 'seat_taken']);
    expect((await rush).filter(({ code }) => !code)).toHaveLength(8);
  },
);
