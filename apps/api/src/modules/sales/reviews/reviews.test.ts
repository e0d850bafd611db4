import { pickUpRental, returnRental } from '@intercity/core/contract/rental/rentals';
import { createReview, listOwnReviews } from '@intercity/core/contract/sales/reviews';
import { getTrip } from '@intercity/core/contract/transport/trips';
import { expect, it } from 'vitest';
import { buyTicket, publishTrip } from '../../../../testing/purchases';
import { rentVehicle } from '../../../../testing/rentals';
import { board } from '../../../../testing/support';
import { startTestApi } from '../../../../testing/test-api';
import { publishVehicle } from '../../../../testing/vehicles';

const api = await startTestApi();

it('takes one review for a booking, from its traveller and once it is used, and moves the carrier’s rating', async () => {
  const [carrier, traveller, stranger] = [await api.staff('carrier'), await api.traveller(), await api.traveller()];
  const trip = await publishTrip(carrier);
  const ticket = await buyTicket(traveller, trip.id, ['2A']);
  const body = { orderId: ticket.id, stars: 4, text: 'م'.repeat(500) };
  expect((await traveller.attempt(createReview, { body })).code).toBe('not_reviewable');

  await board(carrier, ticket);
  expect((await stranger.attempt(createReview, { body })).status).toBe(404);
  for (const fault of [{ stars: 0 }, { stars: 6 }, { stars: 4.5 }, { text: 'a'.repeat(501) }])
    expect((await traveller.attempt(createReview, { body: { ...body, ...fault } })).code).toBe('invalid_input');
  const both = await Promise.all([
    traveller.attempt(createReview, { body }),
    traveller.attempt(createReview, { body }),
  ]);
  expect(both.map(({ code }) => code).sort()).toEqual(['already_reviewed', undefined]);

  expect((await traveller.call(listOwnReviews)).items).toMatchObject([{ ...body, targetId: carrier.orgId }]);
  expect((await traveller.call(getTrip, { params: { id: trip.id } })).carrier).toMatchObject({
    ratingAvg: 4,
    ratingCount: 1,
  });
});

it('takes a rental’s review once it is returned, for both the vehicle and its agency', async () => {
  const [agency, traveller] = [await api.staff('agency'), await api.traveller()];
  const vehicle = await publishVehicle(agency);
  const { id } = await rentVehicle(traveller, agency, vehicle.id, { inHours: 3 });
  const body = { orderId: id, stars: '٣' };
  await api.advance(3 * 60);
  await agency.call(pickUpRental, { params: { id } });
  expect((await traveller.attempt(createReview, { body })).code).toBe('not_reviewable');
  await agency.call(returnRental, { params: { id } });
  expect(await traveller.call(createReview, { body })).toMatchObject({ targetType: 'vehicle', targetId: vehicle.id });
  expect(
    await api.context.db.one(
      `SELECT v.rating_avg AS vehicle, o.rating_avg AS agency FROM vehicles v JOIN organizations o ON o.id = v.agency_id WHERE v.id = $1`,
      [vehicle.id],
    ),
  ).toEqual({ vehicle: 3, agency: 3 });
});
