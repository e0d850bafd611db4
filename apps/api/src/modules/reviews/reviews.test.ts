import { createReview, listOwnReviews } from '@intercity/core/contract/reviews';
import { getTrip } from '@intercity/core/contract/trips';
import { expect, it } from 'vitest';
import { buyTicket, publishTrip } from '../../../testing/purchases';
import { board } from '../../../testing/support';
import { startTestApi } from '../../../testing/test-api';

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
