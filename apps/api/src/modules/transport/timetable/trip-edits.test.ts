import { editCompany } from '@intercity/core/contract/identity/company';
import { listNotifications } from '@intercity/core/contract/identity/notifications';
import { getManifest, syncScans } from '@intercity/core/contract/transport/boarding';
import { cancelBooking, getSeatMap, priceBooking } from '@intercity/core/contract/transport/bookings';
import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import { editTrip, previewTripEdit, setTripStatus } from '@intercity/core/contract/transport/timetable';
import { MINUTES_PER_DAY, plusMinutes, timeOf } from '@intercity/core/rules/time';
import { usualZone } from '@intercity/core/rules/transport/pickup-zone';
import { expect, it } from 'vitest';
import { expectSms, passengerOn } from '../../../../testing/passengers';
import { bookSeats, payOrder, publishTrip, WITH_STOPS } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');

const [BOUTILIMIT, ALEG] = WITH_STOPS.stops;
const preview = ({ id }, body) => carrier.call(previewTripEdit, { params: { id }, body });
const edit = ({ id }, body) => carrier.attempt(editTrip, { params: { id }, body });

it('a new place, duration or luggage allowance is told to each passenger, counter buyers included', async () => {
  const trip = await publishTrip(carrier, { inMinutes: 120, luggageKg: 30 });
  const passenger = await passengerOn(api, trip.id, ['3A']);
  const withAccount = await api.traveller();
  for (const [seat, phone] of Object.entries({ '3B': '36000072', '3D': withAccount.phone }))
    await carrier.call(sellAtCounter, { params: { id: trip.id }, body: { seats: [seat], name: 'Fictif', phone } });
  await edit(trip, { departurePoint: 'Garage Guérou', departurePointAr: 'مرآب كرو' });
  await edit(trip, { durationMin: 720 });
  await edit(trip, { luggageKg: 20 });
  await edit(trip, { fareMRU: 650, childPercent: 50 });

  const arriveAt = plusMinutes(trip.departAt, 720);
  expect(await passenger.news('ticket_changed')).toEqual([
    expect.stringContaining('Luggage included: 20 kg.'),
    expect.stringMatching(`Expected arrival: .* ${timeOf(arriveAt)}`),
    expect.stringContaining('New departure point: Garage Guérou.'),
  ]);
  expect((await passenger.news('ticket_changed', 'ar'))[2]).toContain('مرآب كرو');
  expect(await passenger.readTicket()).toMatchObject({ endsAt: arriveAt, totalMRU: '500' });
  const { items } = await withAccount.call(listNotifications, { query: {} });
  expect(items.filter(({ key }) => key === 'ticket_changed')).toHaveLength(3);
  for (const phone of [passenger.phone, withAccount.phone, '+22236000072']) {
    await expectSms(api, phone, 'Garage Guérou');
    await expectSms(api, phone, timeOf(arriveAt));
  }
});

it('moving a trip to tomorrow undoes its boardings: one passenger cancels free, and the other boards again', async () => {
  const trip = await publishTrip(carrier, { inMinutes: 30 });
  const params = { id: trip.id };
  const [leaver, stayer] = [await passengerOn(api, trip.id, ['3A']), await passengerOn(api, trip.id, ['3B'])];
  const scan = async ({ ticket: { code } }) => {
    const scannedAt = api.context.now();
    return (await carrier.call(syncScans, { body: { scans: [{ id: scannedAt, tripId: trip.id, code, scannedAt }] } }))
      .results[0].result;
  };
  await carrier.call(setTripStatus, { params, body: { status: 'boarding' } });
  for (const passenger of [leaver, stayer]) await scan(passenger);
  await edit(trip, { departAt: plusMinutes(trip.departAt, 20) });
  expect(await carrier.call(getManifest, { params })).toMatchObject({ boardedCount: 2, trip: { status: 'boarding' } });

  const tomorrow = { departAt: plusMinutes(trip.departAt, MINUTES_PER_DAY) };
  expect(await preview(trip, tomorrow)).toMatchObject({ toldCount: 2, freedCount: 2, unboardedCount: 2 });
  await edit(trip, tomorrow);
  expect(await carrier.call(getManifest, { params })).toMatchObject({ boardedCount: 0, trip: { status: 'scheduled' } });
  expect((await leaver.news('trip_moved'))[0]).toContain('cancel free');
  await api.advance(MINUTES_PER_DAY);
  expect((await leaver.call(cancelBooking, { params: { id: leaver.ticket.id }, body: {} })).refundedMRU).toBe('500');
  expect(await scan(stayer)).toBe('boarded');
});

it('tickets keep their towns and seats when stops are added or removed, and only a changed time is told', async () => {
  const trip = await publishTrip(carrier, {
    ...WITH_STOPS,
    fares: [{ origin: 'boutilimit', dest: 'aleg', fareMRU: 250 }],
  });
  const toAleg = await passengerOn(api, trip.id, ['3A'], { dest: 'aleg' });
  const fromAleg = await passengerOn(api, trip.id, ['3A'], { origin: 'aleg' });
  const wholeWay = await passengerOn(api, trip.id, ['3B']);
  const guerou = { city: 'guerou', afterMin: 480, fareMRU: 800 };
  expect((await edit(trip, { stops: [ALEG] })).body.fares).toEqual([]);
  expect((await edit(trip, { stops: [BOUTILIMIT, { ...ALEG, afterMin: 300 }, guerou] })).status).toBe(200);

  const atAleg = plusMinutes(trip.departAt, 300);
  expect(await toAleg.readTicket()).toMatchObject({
    startsAt: trip.departAt,
    endsAt: atAleg,
    trip: { destCity: 'aleg' },
  });
  expect(await fromAleg.readTicket()).toMatchObject({
    ...{ startsAt: atAleg, endsAt: trip.arriveAt, soldDepartAt: fromAleg.ticket.startsAt },
    trip: { originCity: 'aleg', destCity: 'kiffa' },
    cancellation: { freeUntil: atAleg },
  });
  const told = async (passenger) => [
    (await passenger.news('trip_moved')).length,
    (await passenger.news('ticket_changed')).length,
  ];
  expect(await Promise.all([toAleg, fromAleg, wholeWay].map(told))).toEqual([
    [0, 1],
    [1, 0],
    [0, 0],
  ]);
  const { seats } = await api.anonymous.call(getSeatMap, { params: { id: trip.id }, query: { origin: 'guerou' } });
  expect(seats.flatMap(({ code, state }) => (state === 'taken' ? code : []))).toEqual(['3A', '3B']);
});

it('a town that a ticket needs cannot be removed or put in another order, though the trip can go further', async () => {
  const trip = await publishTrip(carrier, WITH_STOPS);
  const passenger = await passengerOn(api, trip.id, ['3A'], { origin: 'boutilimit', dest: 'aleg' });
  const reversed = [
    { ...BOUTILIMIT, city: 'aleg' },
    { ...ALEG, city: 'boutilimit' },
  ];
  for (const stops of [[], [BOUTILIMIT], reversed])
    expect(await edit(trip, { stops })).toMatchObject({
      code: 'towns_locked',
      details: { originCity: 'boutilimit', destCity: 'aleg' },
    });

  expect((await edit(trip, { destCity: 'nema', durationMin: 1000, fareMRU: 1600 })).status).toBe(200);
  const { startsAt, endsAt, qrToken } = passenger.ticket;
  expect(await passenger.readTicket()).toMatchObject({ startsAt, endsAt, qrToken });
});

it('two managers’ edits of different fields both stand, and one made on a stale value is refused with the new one', async () => {
  const trip = await publishTrip(carrier, WITH_STOPS);
  const fare = { fareMRU: 950, expected: { fareMRU: trip.fareMRU } };
  await edit(trip, fare);
  const stops = await edit(trip, { stops: [ALEG], expected: { stops: trip.stops } });
  expect(stops.body).toMatchObject({ fareMRU: '950', stops: [{ city: 'aleg' }] });
  expect(await edit(trip, { ...fare, fareMRU: 1000 })).toMatchObject({
    code: 'trip_changed',
    details: { fareMRU: '950' },
  });
  expect((await edit(trip, fare)).body).toEqual(stops.body);
});

it('turning home pick-up off shows who has paid for one, and they stay on the driver’s list', async () => {
  const trip = await publishTrip(carrier, { pickupZone: usualZone('nouakchott'), pickupFeeMRU: 100 });
  const traveller = await api.traveller();
  const { id: bookingId } = await bookSeats(traveller, trip.id, ['3A']);
  const body = {
    bookingId,
    pickupPoint: { lat: 18.099, lng: -15.957 },
    passengers: [{ seat: '3A', name: 'Aïcha Fictive' }],
  };
  await payOrder(traveller, await traveller.call(priceBooking, { body }));
  await passengerOn(api, trip.id, ['3B']);

  expect((await preview(trip, { pickupFeeMRU: 150 })).pickupsOwed).toEqual([]);
  expect((await preview(trip, { pickupZone: null })).pickupsOwed).toMatchObject([
    { name: 'Aïcha Fictive', seat: '3A' },
  ]);
  await edit(trip, { pickupZone: null });
  expect((await carrier.call(getManifest, { params: { id: trip.id } })).pickups).toMatchObject([{ bookingId }]);
});

it('a place that is left out is the office in that town, in both scripts, and its Arabic name never outlives it', async () => {
  const staff = await api.staff('carrier');
  const offices = [
    { city: 'nouakchott', address: 'Carrefour Madrid', addressAr: 'كرفور مدريد' },
    { city: 'aleg', address: 'Marché', addressAr: 'السوق' },
  ];
  await staff.call(editCompany, { body: { offices } });
  const trip = await publishTrip(staff, WITH_STOPS);
  expect(trip).toMatchObject({
    departurePointAr: 'كرفور مدريد',
    stops: [
      { place: '', placeAr: '' },
      { place: 'Marché', placeAr: 'السوق' },
    ],
  });
  const moved = await staff.call(editTrip, { params: { id: trip.id }, body: { departurePoint: 'Ksar' } });
  expect(moved).toMatchObject({ departurePoint: 'Ksar', departurePointAr: '' });
});
