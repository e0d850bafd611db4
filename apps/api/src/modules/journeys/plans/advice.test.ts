import { getAgenda } from '@intercity/core/contract/journeys/journeys';
import { getRepair, listReplacements } from '@intercity/core/contract/journeys/offers';
import { confirmCheckout } from '@intercity/core/contract/sales/checkouts';
import { getOrder } from '@intercity/core/contract/sales/orders';
import { cancelBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import { holdLegs } from '@intercity/core/contract/transport/legs';
import { cancelTrip, delayTrip, editTrip, setTripStatus } from '@intercity/core/contract/transport/timetable';
import { clashesOfNewLeg } from '@intercity/core/rules/journeys/clashes';
import { journeyTotals, journeyTowns } from '@intercity/core/rules/journeys/journey';
import { journeyAdvice } from '@intercity/core/rules/journeys/journey-advice';
import { adviceKey } from '@intercity/core/rules/journeys/urgent-needs';
import { plusMinutes } from '@intercity/core/rules/time';
import { describe, expect, it } from 'vitest';
import { buy, ids, journeyOf, startJourneyScene } from '../../../../testing/journeys';
import { payOrder } from '../../../../testing/purchases';
import type { TestUser } from '../../../../testing/test-api';

const { adviceOf, api, at, carrier, needsOf, now, roundTrip, trip } = await startJourneyScene();

describe('advice', () => {
  it('a cancelled trip strands what follows, ranks the trips that fit first, and is settled by one of them', async () => {
    const { traveller, out, rental, back } = await roundTrip('zouerat');
    const tooLate = await trip('nouakchott', 'zouerat', at(3, '08:00'));
    const inTime = await trip('nouakchott', 'zouerat', at(2, '22:00'));
    await trip('nouakchott', 'zouerat', at(3, '06:00'), { layout: { rows: 1, cols: 1 } });
    await carrier.call(cancelTrip, { params: { id: out.tripId } });

    expect(await adviceOf(traveller, back)).toEqual([
      {
        cause: 'cancelled',
        about: out.id,
        effects: [
          [rental.id, 'stranded'],
          [back.id, 'stranded'],
        ],
      },
    ]);
    expect(journeyTotals(await journeyOf(traveller, out))).toMatchObject({ totalMRU: '4000', refundedMRU: '1000' });
    expect((await needsOf(traveller))[0]).toBe('rearrange');
    expect(ids((await traveller.call(listReplacements, { params: { id: out.id } })).trips)).toEqual([
      inTime.id,
      tooLate.id,
    ]);

    const late = await buy(traveller, tooLate, { fromOrderId: out.id });
    expect(await adviceOf(traveller, out)).toEqual([
      { cause: 'replaced', about: late.id, effects: [[rental.id, 'missed']] },
    ]);
    await traveller.call(cancelBooking, { params: { id: late.id }, body: {} });
    await buy(traveller, inTime, { fromOrderId: out.id });
    expect(await adviceOf(traveller, out)).toEqual([]);
  });

  it('a moved trip names only the orders that it now misses or cuts short', async () => {
    const { traveller, out, rental, back } = await roundTrip('tidjikja');
    const move = (booking: Booking, departAt: string) =>
      carrier.call(editTrip, { params: { id: booking.tripId }, body: { departAt } });
    await move(out, at(3, '06:00'));
    expect(await adviceOf(traveller, out)).toEqual([{ cause: 'moved', about: out.id, effects: [] }]);
    const read = journeyAdvice(await journeyOf(traveller, out), now()).map(adviceKey);
    expect([await needsOf(traveller), await needsOf(traveller, read)]).toEqual([['rearrange'], []]);

    await move(out, at(3, '14:00'));
    await move(back, at(4, '09:00'));
    expect(await adviceOf(traveller, out)).toEqual([
      { cause: 'moved', about: out.id, effects: [[rental.id, 'missed']] },
      { cause: 'moved', about: back.id, effects: [[rental.id, 'overrun']] },
    ]);
  });

  it('a single ticket whose trip is cancelled gets advice too', async () => {
    const traveller = await api.traveller();
    const booking = await buy(traveller, await trip('nouakchott', 'kaedi', at(3, '07:00')));
    await carrier.call(cancelTrip, { params: { id: booking.tripId } });
    expect(await traveller.call(getAgenda)).toMatchObject({ upcoming: [], journeys: [{ id: booking.id }] });
    expect((await needsOf(traveller))[0]).toBe('rearrange');
  });

  it('a return that leaves before the outbound trip arrives is warned of, also from a search of its own', async () => {
    const traveller = await api.traveller();
    const out = await buy(traveller, await trip('nouakchott', 'atar', at(3, '07:00')));
    const agenda = await traveller.call(getAgenda);
    const warnings = async (departAt: string, from?: string) =>
      clashesOfNewLeg(agenda, await trip('atar', 'nouakchott', departAt), from, now()).map(({ order }) => order.id);
    expect(await warnings(at(2, '07:00'), out.id)).toEqual([out.id]);
    expect(await warnings(at(3, '12:00'))).toEqual([out.id]);
    expect(await warnings(at(3, '13:30'), out.id)).toEqual([]);
    expect(await warnings(at(2, '07:00'))).toEqual([]);
  });
});

describe('repairs', () => {
  const repairOf = async (traveller: TestUser, { id }: Booking) =>
    (await traveller.call(getRepair, { params: { id } })).repair;

  async function holdRepair(traveller: TestUser, booking: Booking) {
    const legs = (await repairOf(traveller, booking))?.steps.map(({ bookingId, trip: { id }, isChange }) => ({
      tripId: id,
      pax: 2,
      fromOrderId: bookingId,
      replaces: isChange ? bookingId : null,
    }));
    return traveller.call(holdLegs, { body: { legs } });
  }

  it('the trip offered for a moved leg takes the old ticket’s place, and the difference is refunded', async () => {
    const { traveller, out, rental, back } = await roundTrip('akjoujt');
    const other = await trip('nouakchott', 'akjoujt', at(3, '06:00'), { fareMRU: 400 });
    expect(await repairOf(traveller, out)).toBeNull();
    await carrier.call(editTrip, { params: { id: out.tripId }, body: { departAt: at(3, '14:00') } });
    expect(await repairOf(traveller, out)).toMatchObject({
      steps: [{ bookingId: out.id, trip: { id: other.id }, isChange: true }],
      dueMRU: '0',
      refundMRU: '200',
      shortenedIds: [],
    });

    const checkout = await holdRepair(traveller, out);
    await traveller.call(confirmCheckout, { params: { id: checkout.id } });
    expect(ids((await traveller.call(getAgenda)).upcoming)).toEqual(ids([...checkout.orders, rental, back]));
    expect(journeyTotals(await journeyOf(traveller, out))).toEqual({
      totalMRU: '4800',
      toPayMRU: '0',
      refundedMRU: '200',
    });
    expect(await adviceOf(traveller, out)).toEqual([]);
  });

  it('a way out that is cancelled until after the return moves both, keeps the stay, and is paid once', async () => {
    const traveller = await api.traveller();
    const out = await buy(traveller, await trip('nouakchott', 'aleg', at(3, '07:00')));
    const back = await buy(traveller, await trip('aleg', 'nouakchott', at(4, '07:00')), { fromOrderId: out.id });
    await carrier.call(cancelTrip, { params: { id: out.tripId } });
    const newOut = await trip('nouakchott', 'aleg', at(5, '07:00'));
    expect(await repairOf(traveller, out)).toBeNull();
    await trip('aleg', 'nouakchott', at(5, '14:00'), { fareMRU: 600 });
    const newBack = await trip('aleg', 'nouakchott', at(6, '07:00'), { fareMRU: 600 });
    expect(await repairOf(traveller, out)).toMatchObject({
      steps: [
        { trip: { id: newOut.id }, isChange: false },
        { bookingId: back.id, trip: { id: newBack.id }, isChange: true },
      ],
      dueMRU: '1200',
    });

    const checkout = await holdRepair(traveller, out);
    expect(await payOrder(traveller, { id: checkout.id, kind: 'checkout' })).toMatchObject({ amountMRU: '1200' });
    expect((await traveller.call(getAgenda)).upcoming).toMatchObject(
      [newOut, newBack].map(({ id }) => ({ tripId: id, status: 'confirmed', journeyId: out.id })),
    );
    expect(journeyTowns(await journeyOf(traveller, out))).toEqual(['nouakchott', 'aleg', 'nouakchott']);
    expect(await adviceOf(traveller, out)).toEqual([]);
  });

  it('a delay on the road that breaks a change proposes the next trip, as a new ticket once the old cannot be changed', async () => {
    const traveller = await api.traveller();
    const inHours = (hours: number) => plusMinutes(now(), hours * 60);
    const first = await buy(traveller, await trip('nouadhibou', 'nouakchott', inHours(0.5)));
    const second = await buy(traveller, await trip('nouakchott', 'kiffa', inHours(8)), { fromOrderId: first.id });
    const next = await trip('nouakchott', 'kiffa', inHours(12));
    await carrier.call(setTripStatus, { params: { id: first.tripId }, body: { status: 'en_route' } });
    const delay = (minutes: number) => carrier.call(delayTrip, { params: { id: first.tripId }, body: { minutes } });
    await delay(30);
    expect(await adviceOf(traveller, first)).toEqual([]);
    await delay(120);
    expect(await adviceOf(traveller, first)).toEqual([
      { cause: 'delayed', about: first.id, effects: [[second.id, 'missed']] },
    ]);
    expect(await traveller.call(getOrder, { params: { id: first.id } })).toMatchObject({
      subject: { delayMin: 120 },
      endsAt: plusMinutes(first.endsAt, 120),
    });
    expect(await repairOf(traveller, first)).toMatchObject({
      steps: [{ bookingId: second.id, trip: { id: next.id }, isChange: false }],
      dueMRU: '1000',
    });

    await payOrder(traveller, { id: (await holdRepair(traveller, first)).id, kind: 'checkout' });
    expect([await adviceOf(traveller, first), await repairOf(traveller, first)]).toEqual([[], null]);
  });
});
