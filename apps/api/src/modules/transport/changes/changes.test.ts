import { randomUUID } from 'node:crypto';
import { getMe } from '@intercity/core/contract/identity/accounts';
import { listPayments, startPayment } from '@intercity/core/contract/sales/payments';
import { syncScans } from '@intercity/core/contract/transport/boarding';
import { cancelBooking, holdSeats, priceBooking } from '@intercity/core/contract/transport/bookings';
import { confirmChange, moveSeats } from '@intercity/core/contract/transport/changes';
import { MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { describe, expect, it } from 'vitest';
import { ZONE } from '../../../../testing/every-call/scene';
import { bookSeats, buyTicket, payOrder, publishTrip } from '../../../../testing/purchases';
import { bookingNow, busySeats } from '../../../../testing/real-wallets';
import { hasPostgres, startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const [carrier, rival] = [await api.staff('carrier'), await api.staff('carrier')];
const THREE = ['3A', '3B', '4A'];

const pointsOf = async (traveller) => (await traveller.call(getMe)).loyaltyPoints;
/** Oldest first: each payment's amount, then its refunds. */
const moneyOf = async (traveller) =>
  (await traveller.call(listPayments, { query: {} })).items
    .map(({ amountMRU, refunds }) => [amountMRU, ...refunds.map((refund) => refund.amountMRU)])
    .reverse();

async function bought(seats = ['3A'], points = 0, tripChanges = {}) {
  const [trip, traveller] = [await publishTrip(carrier, tripChanges), await api.traveller(points)];
  const ticket = await buyTicket(traveller, trip.id, seats);
  const changeTo = async (fareMRU: number, replaces = ticket.id) =>
    bookSeats(traveller, (await publishTrip(rival, { fareMRU })).id, seats, { replaces });
  return { trip, traveller, ticket, changeTo };
}

const board = ({ tripId, code }) =>
  carrier.call(syncScans, { body: { scans: [{ id: randomUUID(), tripId, code, scannedAt: api.context.now() }] } });

describe('cancelling some passengers', () => {
  it('gives back one third of 1,350 MRU and of 300 points, once, and the 13 points earned become 9', async () => {
    const { trip, traveller, ticket } = await bought(THREE, 300);
    expect([ticket.totalMRU, await pointsOf(traveller)]).toEqual(['1350', 13]);
    const cancel = () => traveller.call(cancelBooking, { params: ticket, body: { seats: ['3b'] } });
    const left = await cancel();
    expect(left).toMatchObject({ status: 'confirmed', seats: ['3A', '4A'], refundedMRU: '450', code: ticket.code });
    expect(left.qrToken).not.toBe(ticket.qrToken);
    expect(await cancel()).toEqual(left);
    expect([await pointsOf(traveller), await moneyOf(traveller)]).toEqual([109, [['1350', '450']]]);
    expect(await busySeats(traveller, trip.id)).toEqual({ '3A': 'taken', '4A': 'taken' });
  });

  it('returns the pick-up fee with the last passenger', async () => {
    const [trip, traveller] = [
      await publishTrip(carrier, { pickupZone: ZONE, pickupFeeMRU: 150 }),
      await api.traveller(),
    ];
    const { id } = await bookSeats(traveller, trip.id, ['3A', '3B']);
    await payOrder(
      traveller,
      await traveller.call(priceBooking, { body: { bookingId: id, pickupPoint: { lat: 18.1, lng: -15.9 } } }),
    );
    for (const seat of ['3A', '3B']) await traveller.call(cancelBooking, { params: { id }, body: { seats: [seat] } });
    expect(await moneyOf(traveller)).toEqual([['1150', '500', '650']]);
    expect((await bookingNow(traveller, { id })).status).toBe('cancelled');
  });

  it('refunds nothing inside 24 h, and refuses a seat of another booking', async () => {
    const { traveller, ticket } = await bought(THREE, 300, { inMinutes: 600 });
    expect((await traveller.attempt(cancelBooking, { params: ticket, body: { seats: ['9A'] } })).code).toBe(
      'unknown_seat',
    );
    const left = await traveller.call(cancelBooking, { params: ticket, body: { seats: ['3A'] } });
    expect([left.seats, left.refundedMRU, await pointsOf(traveller)]).toEqual([['3B', '4A'], '0', 13]);
  });
});

describe('moving seats', () => {
  it('is free, all or nothing, and possible until boarding', async () => {
    const { trip, traveller, ticket } = await bought(['3A', '3B'], 0, { inMinutes: 30 });
    await buyTicket(await api.traveller(), trip.id, ['5B']);
    const move = (...pairs) =>
      traveller.attempt(moveSeats, { params: ticket, body: { moves: pairs.map(([from, to]) => ({ from, to })) } });
    expect(await move(['3A', '5A'], ['3B', '5B'])).toMatchObject({ code: 'seat_taken', details: { seats: ['5B'] } });
    expect((await move(['3A', '6A'])).body).toMatchObject({ seats: ['3B', '6A'], totalMRU: '1000' });
    expect(await busySeats(traveller, trip.id)).toEqual({ '3B': 'taken', '5B': 'taken', '6A': 'taken' });
    await board(ticket);
    expect((await move(['6A', '7A'])).code).toBe('not_changeable');
  });
});

describe('changing the trip', () => {
  it('at the same fare needs no wallet, and carries names, IDs, pick-up and points to another carrier', async () => {
    const offer = { pickupZone: ZONE, pickupFeeMRU: 100 };
    const [trip, other, traveller] = [
      await publishTrip(carrier, offer),
      await publishTrip(rival, offer),
      await api.traveller(300),
    ];
    const details = {
      passengers: [{ seat: '3A', name: 'Mariem Ba', idNumber: 'B1' }],
      pickupPoint: { lat: 18.1, lng: -15.9 },
    };
    const old = await bookSeats(traveller, trip.id, ['3A']);
    await payOrder(traveller, await traveller.call(priceBooking, { body: { bookingId: old.id, ...details } }));
    const change = await bookSeats(traveller, other.id, ['3A'], { replaces: old.id });
    expect(change).toMatchObject({ ...details, creditMRU: '450', dueMRU: '0', pointsUsed: 300 });
    expect((await bookingNow(traveller, old)).status).toBe('confirmed');

    expect(await traveller.call(confirmChange, { params: change })).toMatchObject({
      status: 'confirmed',
      qrToken: expect.any(String),
    });
    expect(await bookingNow(traveller, old)).toMatchObject({ status: 'cancelled', replacedById: change.id });
    expect([await moneyOf(traveller), await pointsOf(traveller), await busySeats(traveller, trip.id)]).toEqual([
      [['450']],
      4,
      {},
    ]);
  });

  it('takes only the difference, and a later refund goes to the newest payment first', async () => {
    const { traveller, changeTo } = await bought();
    const dearer = await changeTo(700);
    expect((await traveller.attempt(confirmChange, { params: dearer })).code).toBe('payment_due');
    await payOrder(traveller, dearer);
    await traveller.call(confirmChange, { params: await changeTo(450, dearer.id) });
    expect([await moneyOf(traveller), await pointsOf(traveller)]).toEqual([
      [
        ['500', '50'],
        ['200', '200'],
      ],
      4,
    ]);
  });

  it('caps carried points at 30% of a cheaper trip, and returns the rest', async () => {
    const { traveller, changeTo } = await bought(['3A'], 300);
    const cheaper = await traveller.call(confirmChange, { params: await changeTo(200) });
    expect(cheaper).toMatchObject({ totalMRU: '140', pointsUsed: 120 });
    expect([await moneyOf(traveller), await pointsOf(traveller)]).toEqual([[['350', '210']], 181]);
  });

  it('leaves the old ticket whole after a refused payment, a restart and a lapsed hold', async () => {
    const { traveller, ticket, changeTo } = await bought(['3A'], 300);
    const change = await changeTo(700);
    expect((await payOrder(traveller, change, '36123450')).status).toBe('failed');
    await api.restart();
    await api.advance(11);
    expect((await bookingNow(traveller, change)).status).toBe('expired');
    expect([await bookingNow(traveller, ticket), await pointsOf(traveller)]).toEqual([ticket, 3]);
  });

  it.each(['cancelled', 'boarded'])('has no credit once the old ticket is %s', async (fate) => {
    const { traveller, ticket, changeTo } = await bought();
    const change = await changeTo(500);
    await (fate === 'boarded' ? board(ticket) : traveller.call(cancelBooking, { params: ticket, body: {} }));
    expect((await traveller.attempt(confirmChange, { params: change })).code).toBe('not_changeable');
    expect(await bookingNow(traveller, change)).toMatchObject({
      status: 'pending_payment',
      creditMRU: '0',
      dueMRU: '500',
    });
  });

  it('cannot be started, confirmed or paid once cancelling is no longer free', async () => {
    const { traveller, ticket, changeTo } = await bought(['3A'], 0, { inMinutes: MINUTES_PER_DAY + 5 });
    const [same, dearer] = [await changeTo(500), await changeTo(700)];
    await api.advance(6);
    const replies = [
      await traveller.attempt(confirmChange, { params: same }),
      await traveller.attempt(startPayment, {
        body: { targetType: 'booking', targetId: dearer.id, wallet: 'bankily', walletPhone: '36123456' },
      }),
      await traveller.attempt(holdSeats, {
        body: { tripId: (await publishTrip(rival)).id, seats: ['3A'], replaces: ticket.id },
      }),
    ];
    expect(replies.map(({ code }) => code)).toEqual(Array(3).fill('not_changeable'));
  });

  it.skipIf(!hasPostgres)('spends one credit once, when two changes and a cancellation race for it', async () => {
    for (let round = 0; round < 5; round++) {
      const { traveller, ticket, changeTo } = await bought();
      const changes = [await changeTo(500), await changeTo(500)];
      const replies = await Promise.all([
        ...changes.map((change) => traveller.attempt(confirmChange, { params: change })),
        traveller.attempt(cancelBooking, { params: ticket, body: {} }),
      ]);
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    }
  });
});
