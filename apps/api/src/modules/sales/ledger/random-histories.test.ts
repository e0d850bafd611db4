import { getMe } from '@intercity/core/contract/identity/accounts';
import { openCheckout } from '@intercity/core/contract/sales/checkouts';
import { listLoyalty } from '@intercity/core/contract/sales/loyalty';
import { abandonPayment, listPayments, startPayment } from '@intercity/core/contract/sales/payments';
import { grantRefund } from '@intercity/core/contract/support/desk';
import {
  cancelBooking,
  holdSeats,
  listBookings,
  priceBooking,
  type Booking,
} from '@intercity/core/contract/transport/bookings';
import { confirmChange, moveSeats } from '@intercity/core/contract/transport/changes';
import { sellAtCounter, voidCounterSale } from '@intercity/core/contract/transport/counter';
import { cancelTrip, delayTrip } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { MINUTES_PER_DAY, minutesBetween } from '@intercity/core/rules/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { WRONG_PASSCODE } from '../../../../testing/bankily-simulator';
import type { Reply } from '../../../../testing/client';
import { auditMoney } from '../../../../testing/money-audit';
import { publishTrip, WITH_STOPS, type Payable } from '../../../../testing/purchases';
import { startRealWalletApi } from '../../../../testing/real-wallets';
import type { OpenedPage } from '../../../../testing/tagpay-simulator';
import type { TestUser } from '../../../../testing/test-api';
import { setCommission } from '../../identity/organizations/organizations.service';

const { api, bankily, click, openPage } = await startRealWalletApi();
const [carrier, rival, agent] = [await api.staff('carrier'), await api.staff('carrier'), await api.agent()];
await setCommission(api.context, rival.orgId, '7.5');
const SELLERS = [carrier, carrier, rival];
const OFFERS = [
  { inMinutes: 18 * 60 },
  { inMinutes: 5 * MINUTES_PER_DAY, fareMRU: 835.5, childPercent: 55 },
  { inMinutes: 6 * MINUTES_PER_DAY },
];
const SEATS = ['1A', '1B', '1C', '2A', '2B', '2C', '3A', '3B', '3C'];
const lateCancelledIds: string[] = [];
const pagesOpened = new Set<string>();
const seen = new Set<string>();

const step = <const Kind extends string, Fields extends object>(
  weight: number,
  kind: Kind,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) => ({ weight, arbitrary: fc.record(fields).map((values) => ({ ...(values as Fields), kind })) });
const [who, trip] = [fc.nat(2), fc.nat(2)];
const payment = fc.constantFrom(
  'answered',
  'answered',
  'answered',
  'answered',
  'refused',
  'unanswered',
  'page',
  'abandoned page',
  'none',
);
const wish = fc.record({
  seats: fc.subarray(SEATS, { maxLength: 3 }),
  origin: fc.constantFrom('nouakchott', 'nouakchott', 'boutilimit'),
  dest: fc.constantFrom('kiffa', 'kiffa', 'aleg', 'boutilimit'),
  children: fc.nat(1),
});
const anyStep = fc.oneof(
  step(10, 'buy', {
    who,
    trips: fc.subarray([0, 1, 2], { minLength: 1, maxLength: 2 }),
    wish,
    usePoints: fc.boolean(),
    payment,
  }),
  step(7, 'change', { who, trip, wish, payment }),
  step(2, 'pay', { who, payment }),
  step(5, 'cancel', { who, passengers: fc.constantFrom(1, 1, 3) }),
  step(1, 'move', { who, to: fc.constantFrom(...SEATS) }),
  step(1, 'refund', { who, amountMRU: fc.integer({ min: 1, max: 600 }) }),
  step(3, 'wait', { minutes: fc.constantFrom(4, 11, 11), dueWork: fc.boolean() }),
  step(2, 'wallets answer', {}),
  step(1, 'sell for cash', { trip, wish, isVoided: fc.boolean() }),
  step(2, 'delay', { trip: fc.constantFrom(0, 0, 1), minutes: fc.constantFrom(0, 30, 90, 90) }),
  step(1, 'cancel trip', { trip }),
);
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

interface World {
  trips: Trip[];
  travellers: TestUser[];
  openPages: OpenedPage[];
  longDelayedIds: string[];
}

/** Any refusal is a fair answer to a random step, but a server error never is. */
async function accepted<Body>(reply: Promise<Reply<Body>>, event?: string | false): Promise<Body | undefined> {
  const { status, code, body } = await reply;
  expect(status).toBeLessThan(500);
  if (code) return undefined;
  if (event) seen.add(event);
  return body;
}

async function pay(world: World, traveller: TestUser, { id, kind }: Payable, how: string): Promise<void> {
  if (how === 'none') return;
  bankily.conduct.payment = () => (how === 'unanswered' ? { drop: 'answer' } : {});
  const wallet = how.endsWith('page') ? 'click' : 'bankily';
  const passcode = how === 'refused' ? WRONG_PASSCODE : '1234';
  const body = { targetType: kind, targetId: id, wallet, walletPhone: traveller.phone, passcode };
  const started = await accepted(traveller.attempt(startPayment, { body }), `${kind} paid`);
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

async function book(traveller: TestUser, body: object, usePoints?: boolean): Promise<Booking | undefined> {
  const bookingId = (await accepted(traveller.attempt(holdSeats, { body })))?.bookingId;
  return bookingId ? accepted(traveller.attempt(priceBooking, { body: { bookingId, usePoints } })) : undefined;
}

async function actAsCarrier(
  world: World,
  next: Exclude<Extract<Step, { trip: number }>, { who: number }>,
): Promise<unknown> {
  const [staff, params] = [SELLERS[next.trip]!, world.trips[next.trip]!];
  if (next.kind === 'cancel trip') return accepted(staff.attempt(cancelTrip, { params }));
  if (next.kind === 'delay') {
    if (next.minutes > 60) world.longDelayedIds.push(params.id);
    return accepted(staff.attempt(delayTrip, { params, body: { minutes: next.minutes } }));
  }
  const sale = await accepted(staff.attempt(sellAtCounter, { params, body: { name: 'Cash buyer', ...next.wish } }));
  return (
    sale &&
    next.isVoided &&
    accepted(staff.attempt(voidCounterSale, { params: sale, body: { seats: sale.seats.slice(0, 1) } }), 'voided')
  );
}

async function actAsTraveller(world: World, next: Extract<Step, { who: number }>): Promise<unknown> {
  const traveller = world.travellers[next.who]!;
  if (next.kind === 'buy') {
    const items = [];
    for (const index of next.trips) {
      const booking = await book(traveller, { tripId: world.trips[index]!.id, ...next.wish }, next.usePoints);
      if (booking) items.push({ targetType: 'booking', targetId: booking.id });
    }
    const checkout = await accepted(traveller.attempt(openCheckout, { body: { items } }));
    return checkout && pay(world, traveller, { ...checkout, kind: items[1] ? 'checkout' : 'booking' }, next.payment);
  }
  const wanted = next.kind === 'pay' ? 'pending_payment' : 'confirmed';
  const { items } = await traveller.call(listBookings, { query: {} });
  const booking = items.find(({ status }) => status === wanted) ?? items[0];
  if (!booking) return;
  if (next.kind === 'pay') return pay(world, traveller, booking, next.payment);
  if (next.kind === 'move')
    return accepted(
      traveller.attempt(moveSeats, { params: booking, body: { moves: [{ from: booking.seats[0], to: next.to }] } }),
      'moved',
    );
  if (next.kind === 'refund') {
    const body = { amountMRU: next.amountMRU, reason: 'Goodwill' };
    return booking.paymentId && accepted(agent.attempt(grantRefund, { params: { id: booking.paymentId }, body }));
  }
  const isWithinADay =
    booking.status === 'confirmed' && minutesBetween(api.context.now(), booking.startsAt) <= MINUTES_PER_DAY;
  const isLate = isWithinADay && !world.longDelayedIds.includes(booking.tripId);
  if (next.kind === 'change') {
    const change = await book(traveller, { tripId: world.trips[next.trip]!.id, ...next.wish, replaces: booking.id });
    if (!change) return;
    expect(isLate, 'a change after free cancellation has closed').toBe(false);
    if (change.dueMRU !== '0') return pay(world, traveller, change, next.payment);
    return next.payment !== 'none' && accepted(traveller.attempt(confirmChange, { params: change }), 'changed');
  }
  const seats = booking.seats.slice(0, next.passengers);
  const left = await accepted(traveller.attempt(cancelBooking, { params: booking, body: { seats } }));
  if (left?.status === 'confirmed') seen.add('cancelled in part');
  if (!left || !isWithinADay) return;
  lateCancelledIds.push(booking.id);
  if (isLate) expect(left.refundedMRU).toBe(booking.refundedMRU);
  else if (left.refundedMRU !== booking.refundedMRU) seen.add('freed by a delay');
}

const allDebits = () => [...bankily.debits, ...click.debits];
const audit = (debits, ids = lateCancelledIds) =>
  auditMoney(api.context.db, { now: api.context.now(), debits, lateCancelledIds: ids });

/** Without the debits that their wallet has yet to report. */
async function auditSoFar(): Promise<string[]> {
  const unsettled = await api.context.db.many<{ id: string }>(`SELECT id FROM payments WHERE status = 'initiated'`);
  return audit(allDebits().filter(({ paymentId }) => !unsettled.some(({ id }) => id === paymentId)));
}

it('after each step of any history of sales, changes, delays and refunds, seats, money and points add up exactly', async () => {
  click.conduct = () => ({ notifications: 2 });
  const property = fc.asyncProperty(fc.noBias(fc.array(anyStep, { minLength: 25, maxLength: 35 })), async (steps) => {
    const layout = { rows: 3, cols: 3 };
    const world: World = {
      trips: await Promise.all(
        OFFERS.map((offer, index) => publishTrip(SELLERS[index], { ...WITH_STOPS, layout, ...offer })),
      ),
      travellers: await Promise.all([0, 300, 1000].map((points) => api.traveller(points))),
      openPages: [],
      longDelayedIds: [],
    };
    for (const next of steps) {
      if ('who' in next) await actAsTraveller(world, next);
      else if ('trip' in next) await actAsCarrier(world, next);
      else await (next.kind === 'wait' ? api.advance(next.minutes, next) : walletsAnswer(world, 2));
      expect(await auditSoFar(), JSON.stringify(next)).toEqual([]);
    }
    // The longest wait between two checks.
    await walletsAnswer(world, 15);

    expect(await audit(allDebits())).toEqual([]);
    for (const traveller of world.travellers) {
      const { balance, items } = await traveller.call(listLoyalty, { query: { limit: 100 } });
      const sum = items.reduce((total, { points }) => total + points, 0);
      expect([balance, (await traveller.call(getMe)).loyaltyPoints]).toEqual([sum, sum]);
      for (const { refunds } of (await traveller.call(listPayments, { query: {} })).items)
        for (const { reason } of refunds) seen.add(reason);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: Number(process.env.HISTORIES ?? 16), endOnFailure: true });
  // The histories must have reached the hard cases, and the audit must be able to fail.
  const hardCases = [
    'checkout paid',
    'changed',
    'cheaper_change',
    'moved',
    'cancelled in part',
    'freed by a delay',
    'voided',
    'provider_cancelled',
  ];
  expect(hardCases.filter((event) => !seen.has(event))).toEqual([]);
  const [hidden, ...debits] = allDebits();
  const findings = await audit([{ ...hidden, reference: 'unknown' }, ...debits], []);
  for (const breach of ['a debit that is not', 'with no debit', 'money with no ticket'])
    expect(findings.join()).toContain(breach);
}, 600_000);
