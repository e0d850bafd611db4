import { getMe } from '@intercity/core/contract/identity/accounts';
import { cancelBooking, holdSeats, listBookings, priceBooking } from '@intercity/core/contract/transport/bookings';
import { listLoyalty } from '@intercity/core/contract/sales/loyalty';
import { abandonPayment, listPayments, startPayment } from '@intercity/core/contract/sales/payments';
import { grantRefund } from '@intercity/core/contract/support/desk';
import { cancelTrip } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { MINUTES_PER_DAY, minutesBetween } from '@intercity/core/rules/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { WRONG_PASSCODE } from '../../../../testing/bankily-simulator';
import type { Reply } from '../../../../testing/client';
import { auditMoney } from '../../../../testing/money-audit';
import { publishTrip } from '../../../../testing/purchases';
import { startRealWalletApi } from '../../../../testing/real-wallets';
import type { OpenedPage } from '../../../../testing/tagpay-simulator';
import type { TestUser } from '../../../../testing/test-api';

const { api, bankily, click, openPage } = await startRealWalletApi();
const [carrier, agent] = [await api.staff('carrier'), await api.agent()];
const lateCancelledIds: string[] = [];
const pagesOpened = new Set<string>();

const who = fc.nat(2);
const step = <const Kind extends string, Fields extends object>(
  weight: number,
  kind: Kind,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) => ({ weight, arbitrary: fc.record(fields).map((values) => ({ ...(values as Fields), kind })) });
const payment = fc.constantFrom('answered', 'refused', 'unanswered', 'unanswered', 'page', 'abandoned page', 'none');
const anyStep = fc.oneof(
  step(12, 'buy', {
    who,
    trip: fc.nat(1),
    seats: fc.subarray(['1A', '1B', '1C'], { maxLength: 2 }),
    usePoints: fc.boolean(),
    payment,
  }),
  step(2, 'pay', { who, payment }),
  step(4, 'cancel', { who }),
  step(1, 'refund', { who, amountMRU: fc.integer({ min: 1, max: 600 }) }),
  step(5, 'wait', { minutes: fc.constantFrom(4, 11, 11), dueWork: fc.boolean() }),
  step(3, 'wallets answer', {}),
  step(1, 'cancel trip', { trip: fc.nat(1) }),
);
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

interface World {
  trips: Trip[];
  travellers: TestUser[];
  openPages: OpenedPage[];
}

/** Any refusal is a fair answer to a random step, but a server error never is. */
async function accepted<Body>(reply: Promise<Reply<Body>>): Promise<Body | undefined> {
  const { status, code, body } = await reply;
  expect(status).toBeLessThan(500);
  return code ? undefined : body;
}

async function pay(world: World, traveller: TestUser, targetId: string, how: string): Promise<void> {
  if (how === 'none') return;
  bankily.conduct.payment = () => (how === 'unanswered' ? { drop: 'answer' } : {});
  const wallet = how.endsWith('page') ? 'click' : 'bankily';
  const passcode = how === 'refused' ? WRONG_PASSCODE : '1234';
  const body = { targetType: 'booking', targetId, wallet, walletPhone: '36123456', passcode };
  const started = await accepted(traveller.attempt(startPayment, { body }));
  if (!started?.actionUrl || wallet !== 'click' || pagesOpened.has(started.id)) return;
  pagesOpened.add(started.id);
  world.openPages.push(await openPage(started));
  if (how === 'abandoned page') await traveller.call(abandonPayment, { params: { id: started.id } });
}

async function walletsAnswer(world: World, minutes: number): Promise<void> {
  bankily.conduct.check = () => ({});
  await Promise.all(world.openPages.splice(0).flatMap((page) => (page.status === 200 ? page.submit() : [])));
  await api.advance(minutes);
  bankily.conduct.check = () => ({ drop: 'request' });
}

async function perform(world: World, next: Step): Promise<unknown> {
  if (next.kind === 'wait') return api.advance(next.minutes, next);
  if (next.kind === 'wallets answer') return walletsAnswer(world, 2);
  if (next.kind === 'cancel trip') return accepted(carrier.attempt(cancelTrip, { params: world.trips[next.trip]! }));
  const traveller = world.travellers[next.who]!;
  if (next.kind === 'buy') {
    const hold = await accepted(
      traveller.attempt(holdSeats, { body: { tripId: world.trips[next.trip]!.id, seats: next.seats } }),
    );
    if (!hold?.bookingId) return;
    await accepted(traveller.attempt(priceBooking, { body: { bookingId: hold.bookingId, usePoints: next.usePoints } }));
    return pay(world, traveller, hold.bookingId, next.payment);
  }
  const [booking] = (await traveller.call(listBookings, { query: { limit: 1 } })).items;
  if (!booking) return;
  if (next.kind === 'pay') return pay(world, traveller, booking.id, next.payment);
  if (next.kind === 'refund') {
    const body = { amountMRU: next.amountMRU, reason: 'Goodwill' };
    return booking.paymentId && accepted(agent.attempt(grantRefund, { params: { id: booking.paymentId }, body }));
  }
  const isLate =
    booking.status === 'confirmed' && minutesBetween(api.context.now(), booking.startsAt) <= MINUTES_PER_DAY;
  if ((await accepted(traveller.attempt(cancelBooking, { params: booking, body: {} }))) && isLate)
    lateCancelledIds.push(booking.id);
}

it('no random history gives a seat two owners, loses money, over-refunds or unbalances a ledger', async () => {
  const seen = new Set<string>();
  click.conduct = () => ({ notifications: 2 });
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 15, maxLength: 30 }), async (steps) => {
    const layout = { rows: 1, cols: 3 };
    const world: World = {
      trips: await Promise.all(
        [20 * 60, 5 * MINUTES_PER_DAY].map((inMinutes) => publishTrip(carrier, { layout, inMinutes })),
      ),
      travellers: await Promise.all([0, 300, 1000].map((points) => api.traveller(points))),
      openPages: [],
    };
    for (const next of steps) await perform(world, next);
    // The longest wait between two checks.
    await walletsAnswer(world, 15);

    const debits = [...bankily.debits, ...click.debits];
    expect(await auditMoney(api.context.db, { now: api.context.now(), debits, lateCancelledIds })).toEqual([]);
    for (const traveller of world.travellers) {
      const { balance, items } = await traveller.call(listLoyalty, { query: { limit: 100 } });
      const sum = items.reduce((total, { points }) => total + points, 0);
      expect([balance, (await traveller.call(getMe)).loyaltyPoints]).toEqual([sum, sum]);
      for (const { refunds } of (await traveller.call(listPayments, { query: {} })).items)
        for (const { reason } of refunds) seen.add(reason);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: Number(process.env.HISTORIES ?? 20), endOnFailure: true });
  // The histories must have reached the hard cases, and the audit must be able to fail.
  expect([...seen]).toEqual(expect.arrayContaining(['paid_too_late', 'traveller_cancelled', 'provider_cancelled']));
  expect(lateCancelledIds).not.toEqual([]);
  const [hidden, ...debits] = [...bankily.debits, ...click.debits];
  const forged = { ...hidden!, reference: 'unknown' };
  const findings = await auditMoney(api.context.db, {
    now: api.context.now(),
    debits: [forged, ...debits],
    lateCancelledIds: [],
  });
  expect(findings.join()).toMatch(/a debit that is not.*with no debit.*money with no ticket/);
});
