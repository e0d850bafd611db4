import { holdSeats } from '@intercity/core/contract/transport/bookings';
import { MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { buyTicket, publishTrip } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';

// The test server's rate limits are off, which leaves this rule on.
const api = await startTestApi();
const trip = await publishTrip(await api.staff('carrier'), { inMinutes: 30 * MINUTES_PER_DAY });
const NINE = ['2A', '2B', '3A', '3B', '4A', '4B', '5A', '5B', '6A'];

/** How many times running the traveller can hold these seats for so long and drop them, up to 25. */
async function idleHolds(traveller, seats: string[], minutes: number): Promise<number> {
  for (let count = 0; count < 25; count++) {
    const { code } = await traveller.attempt(holdSeats, { body: { tripId: trip.id, seats } });
    if (code === 'rate_limited') return count;
    await api.advance(minutes, { dueWork: false });
    await traveller.call(holdSeats, { body: { tripId: trip.id, seats: [] } });
    await api.advance(3, { dueWork: false });
  }
  return 25;
}

it('the allowance for unpaid holds counts seats times minutes, and comes back after a day', async () => {
  const hoarder = await api.traveller();
  expect(await idleHolds(hoarder, NINE, 9)).toBe(3);
  expect(await idleHolds(await api.traveller(), ['7A'], 2)).toBe(25);
  await api.advance(MINUTES_PER_DAY);
  expect(await idleHolds(hoarder, NINE, 9)).toBe(3);
});

it('someone who has paid before has a larger allowance', async () => {
  const customer = await api.traveller();
  await buyTicket(customer, trip.id, ['9A']);
  expect(await idleHolds(customer, NINE, 9)).toBe(8);
});
