import { readdir } from 'node:fs/promises';
import { getMe, updateMe, verifyCode } from '@intercity/core/contract/identity/accounts';
import { getBooking, getSeatMap, holdSeats, priceBooking } from '@intercity/core/contract/transport/bookings';
import { listCashRefunds, payCashRefund, sellAtCounter } from '@intercity/core/contract/transport/counter';
import {
  completeDeletion,
  listDeletionRequests,
  requestDeletion,
  withdrawDeletion,
} from '@intercity/core/contract/support/deletion';
import { getRental, pickUpRental, returnRental } from '@intercity/core/contract/rental/rentals';
import { createReview } from '@intercity/core/contract/sales/reviews';
import {
  closeOrder,
  getOrderFile,
  grantRefund,
  listOwedRefunds,
  payOutRefund,
} from '@intercity/core/contract/support/desk';
import { answerThread, openThread, uploadThreadPhoto } from '@intercity/core/contract/support/threads';
import { cancelTrip, setTripStatus } from '@intercity/core/contract/transport/timetable';
import { getTrip } from '@intercity/core/contract/transport/trips';
import { MINUTES_PER_DAY, minutesBetween } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { bookSeats, buyTicket, payOrder, publishTrip } from '../../../../testing/purchases';
import { rentVehicle } from '../../../../testing/rentals';
import { board, samplePhoto, walletsNeedingSupport } from '../../../../testing/support';
import { startTestApi } from '../../../../testing/test-api';
import { publishVehicle } from '../../../../testing/vehicles';

const api = await startTestApi(walletsNeedingSupport);
const [agent, carrier] = [await api.agent(), await api.staff('carrier')];
const ZONE = [
  { lat: 18, lng: -16.1 },
  { lat: 18.2, lng: -16.1 },
  { lat: 18.2, lng: -15.8 },
  { lat: 18, lng: -15.8 },
];

function unsealed(word: string): string {
  try {
    return api.context.keys.unseal(word);
  } catch {
    return '';
  }
}

/** Which of these values are anywhere in the database, in clear or sealed, or among the names of the stored files. */
async function stillStored(values: string[]): Promise<string[]> {
  const { db } = api.context;
  const tables = await db.many<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const texts = await readdir(api.dataDir, { recursive: true });
  for (const { name } of tables)
    for (const { text } of await db.many<{ text: string }>(`SELECT to_jsonb(whole)::text AS text FROM ${name} whole`))
      texts.push(text, ...(text.match(/[A-Za-z0-9+/]{38,}={0,2}/g) ?? []).map(unsealed));
  return values.filter((value) => texts.some((text) => text.includes(value)));
}

async function payAllRefunds() {
  for (const { id } of (await agent.call(listOwedRefunds, { query: {} })).items)
    await agent.call(payOutRefund, { params: { id }, body: { reference: `OUT-${id}` } });
  await api.advance(0);
}

it('leaves nothing personal in the database or the files once an agent completes a deletion, and keeps the payments', async () => {
  const leaver = await api.traveller();
  const { id: photoId } = await leaver.call(uploadThreadPhoto, { file: await samplePhoto() });
  const mine = {
    phone: leaver.phone,
    name: 'Zeinabou Fictive',
    companion: 'Compagnon Fictif',
    idNumber: 'PX9081726',
    wallet: '+22236778899',
    pin: '18.0987654',
    landmark: 'Derrière le puits',
    message: 'Mon message privé',
    reply: 'Réponse privée',
    review: 'Mon avis signé',
    refundReason: 'Motif nominatif',
    closingReason: 'Clôture nominative',
    counterName: 'Zeinabou au guichet',
    photoId,
  };
  await leaver.call(updateMe, { body: { name: mine.name } });
  const trip = await publishTrip(carrier, { pickupZone: ZONE });
  const bookingId = String((await leaver.call(holdSeats, { body: { tripId: trip.id, seats: ['2A'] } })).bookingId);
  const passengers = [{ seat: '2A', name: mine.companion, idNumber: mine.idNumber }];
  const pickupPoint = { lat: Number(mine.pin), lng: -15.95, note: mine.landmark };
  const payment = await payOrder(
    leaver,
    await leaver.call(priceBooking, { body: { bookingId, passengers, pickupPoint } }),
    mine.wallet,
  );
  await carrier.call(sellAtCounter, {
    params: { id: trip.id },
    body: { seats: ['3A'], name: mine.counterName, phone: leaver.phone },
  });
  await board(carrier, await leaver.call(getBooking, { params: { id: bookingId } }));
  await leaver.call(createReview, { body: { orderId: bookingId, stars: 5, text: mine.review } });
  const thread = await leaver.call(openThread, { body: { text: mine.message, photoId, orderId: bookingId } });
  await agent.call(answerThread, { params: { id: thread.id }, body: { text: mine.reply } });
  await agent.call(grantRefund, { params: { id: payment.id }, body: { amountMRU: 100, reason: mine.refundReason } });
  const later = await buyTicket(leaver, (await publishTrip(carrier, { inMinutes: 20 * MINUTES_PER_DAY })).id, ['2A']);

  const params = { id: leaver.id };
  expect((await agent.attempt(completeDeletion, { params })).status).toBe(404);
  const request = await leaver.call(requestDeletion);
  expect(minutesBetween(request.requestedAt, request.dueAt)).toBe(30 * MINUTES_PER_DAY);
  await api.advance(4 * MINUTES_PER_DAY);
  expect(await leaver.call(requestDeletion)).toEqual(request);
  expect((await agent.call(listDeletionRequests, { query: {} })).items).toMatchObject([
    { ...request, unsettledOrderIds: [bookingId, later.id] },
  ]);
  await agent.call(closeOrder, { params: { id: later.id }, body: { reason: mine.closingReason } });
  expect((await agent.attempt(completeDeletion, { params })).code).toBe('orders_unsettled');
  await payAllRefunds();

  expect(await stillStored(Object.values(mine))).toEqual(Object.values(mine));
  await agent.call(completeDeletion, { params });
  await api.advance(0);
  expect(await stillStored(Object.values(mine))).toEqual([]);

  expect((await leaver.attempt(getMe)).status).toBe(401);
  expect(await api.context.db.many(`SELECT id FROM sessions WHERE user_id = $1`, [leaver.id])).toEqual([]);
  expect(await agent.call(getOrderFile, { params: { id: bookingId } })).toMatchObject({
    customer: { name: '', phone: null },
    payments: [{ amountMRU: '500', walletPhone: null, refunds: [{ amountMRU: '100', status: 'paid' }] }],
  });
  expect((await agent.call(getTrip, { params: { id: trip.id } })).carrier.ratingCount).toBe(1);
  const { user } = await api.anonymous.call(verifyCode, { body: { phone: leaver.phone, code: '123456' } });
  expect([user.id === leaver.id, user.name, user.loyaltyPoints]).toEqual([false, '', 0]);
});

it('goes ahead by itself on day 30, refunding what has not started, and keeps a wallet number only until it is paid', async () => {
  const [leaver, stayer] = [await api.traveller(), await api.traveller()];
  const trips = [
    await publishTrip(carrier, { inMinutes: 31 * MINUTES_PER_DAY }),
    await publishTrip(carrier, { inMinutes: 40 * MINUTES_PER_DAY }),
  ];
  const paid: string[] = [];
  for (const trip of trips) paid.push((await buyTicket(leaver, trip.id, ['2A'])).totalMRU);
  const wallet = '+22236123456';
  await leaver.call(requestDeletion);
  await stayer.call(requestDeletion);
  await stayer.call(withdrawDeletion);

  await api.advance(30 * MINUTES_PER_DAY - 1);
  expect((await leaver.attempt(getMe)).status).toBe(200);
  await api.advance(1);
  expect(await stillStored([leaver.phone, wallet, stayer.phone])).toEqual([wallet, stayer.phone]);
  for (const { id } of trips)
    expect(
      (await api.anonymous.call(getSeatMap, { params: { id } })).seats.every(({ state }) => state === 'free'),
    ).toBe(true);
  const { items: owed } = await agent.call(listOwedRefunds, { query: {} });
  expect(owed.map(({ amountMRU }) => amountMRU).sort()).toEqual(paid.sort());
  expect(owed.map(({ payment }) => payment.walletPhone)).toEqual([wallet, wallet]);

  await payAllRefunds();
  expect(await stillStored([wallet])).toEqual([]);
  expect(await api.context.db.many(`SELECT id FROM notifications WHERE user_id = $1`, [leaver.id])).toEqual([]);
});

it('leaves a vehicle that is out on day 30 with its agency, which no longer sees who has it', async () => {
  const [leaver, agency] = [await api.traveller(), await api.staff('agency')];
  const { id } = await rentVehicle(leaver, agency, (await publishVehicle(agency)).id, { inHours: 3, hours: 40 * 24 });
  const params = { id };
  await api.advance(3 * 60);
  await agency.call(pickUpRental, { params });
  await leaver.call(requestDeletion);
  await api.advance(30 * MINUTES_PER_DAY);

  expect(await stillStored([leaver.phone])).toEqual([]);
  expect(await agency.call(getRental, { params })).toMatchObject({
    status: 'active',
    refundedMRU: '0',
    renter: { phone: null },
  });
  expect((await agency.call(returnRental, { params })).status).toBe('returned');
});

/** A trip that is past its published arrival on the leaver's 30th day, and has not left. */
async function leaverWithLateCoach() {
  const leaver = await api.traveller();
  await leaver.call(requestDeletion);
  return { leaver, trip: await publishTrip(carrier, { inMinutes: 30 * MINUTES_PER_DAY - 120, durationMin: 100 }) };
}

it.each(['cancelled', 'arrived'])(
  'keeps a wallet number past day 30 until its late coach is %s, and any refund paid',
  async (fate) => {
    const [{ leaver, trip }, wallet] = [await leaverWithLateCoach(), '+22236440011'];
    await payOrder(leaver, await bookSeats(leaver, trip.id, ['2A']), wallet);
    await api.advance(30 * MINUTES_PER_DAY);
    expect(await stillStored([leaver.phone, wallet])).toEqual([wallet]);

    if (fate === 'arrived') await carrier.call(setTripStatus, { params: trip, body: { status: fate } });
    else await carrier.call(cancelTrip, { params: trip });
    await api.advance(1);
    const { items: owed } = await agent.call(listOwedRefunds, { query: {} });
    expect(owed.map(({ payment }) => payment.walletPhone)).toEqual(fate === 'arrived' ? [] : [wallet]);
    await payAllRefunds();
    expect(await stillStored([wallet])).toEqual([]);
  },
);

it('tells a deleted counter buyer that their late coach is cancelled, and forgets them once they have their cash', async () => {
  const [{ leaver, trip }, name] = [await leaverWithLateCoach(), 'Acheteur Fictif'];
  const sale = await carrier.call(sellAtCounter, { params: trip, body: { seats: ['2A'], name, phone: leaver.phone } });
  await api.advance(30 * MINUTES_PER_DAY);
  expect((await leaver.attempt(getMe)).status).toBe(401);
  await carrier.call(cancelTrip, { params: trip });
  await expect
    .poll(() => api.sentSms.flatMap(({ to, text }) => (to === leaver.phone ? text : [])).join(), { timeout: 30_000 })
    .toContain('annulé');
  expect((await carrier.call(listCashRefunds, { query: {} })).items).toMatchObject([{ name, phone: leaver.phone }]);
  await carrier.call(payCashRefund, { params: sale });
  await api.advance(0);
  expect(await stillStored([name, leaver.phone])).toEqual([]);
});

it('erases an agent’s note on a counter sale with its buyer’s account, and the answers that staff were given', async () => {
  const [leaver, name] = [await api.traveller(), 'Cliente Fictive'];
  const keyed = (key: string) => ({ headers: { 'idempotency-key': key } });
  const body = { seats: ['2A'], name, phone: leaver.phone };
  const sale = await carrier.call(sellAtCounter, { params: await publishTrip(carrier), body, ...keyed('sale') });
  await agent.call(closeOrder, {
    params: sale,
    body: { reason: `${name} a appelé du ${leaver.phone}` },
    ...keyed('close'),
  });
  await leaver.call(requestDeletion);
  await api.advance(30 * MINUTES_PER_DAY);
  await carrier.call(payCashRefund, { params: sale, ...keyed('cash') });
  await api.advance(0);
  expect(await stillStored([name, leaver.phone])).toEqual([]);
});
