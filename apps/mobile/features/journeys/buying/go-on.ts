import { getJourney } from '@intercity/core/contract/journeys/journeys';
import type { Order } from '@intercity/core/contract/sales/orders';
import { basketAfter } from '@intercity/core/rules/journeys/basket';
import { dayOf } from '@intercity/core/rules/time';
import { router } from 'expo-router';
import { changePlan, checkoutHref, gatherCheckout, goToCheckout } from '@/features/sales';
import { dropHold, openResults, type Travellers } from '@/features/transport';
import { api } from '@/lib/api/client';
import { serverNow } from '@/lib/clock';

/** From legs that were just held: to the way back if one is wanted, or else to one checkout for all that their journey owes. */
export async function goOn(
  held: Order[],
  { origin, dest, returnDate, from, replaces, pax, children, infants }: Travellers,
): Promise<void> {
  const last = held.at(-1);
  if (!last) return;
  if (origin && dest && returnDate) {
    const date = returnDate > dayOf(last.endsAt) ? returnDate : dayOf(last.endsAt);
    return openResults({ origin: dest, dest: origin, date, pax, children, infants, from: last.id });
  }
  if (!from && !replaces) return goToCheckout(last);
  const journey = await api(getJourney, { params: { id: last.id } });
  const { basket, outdone } = basketAfter(
    journey,
    held.map(({ id }) => id),
    serverNow(),
  );
  for (const { id } of outdone) await dropHold(id);
  router.push(checkoutHref((await gatherCheckout(basket)).id));
  changePlan({ isRoundTrip: false });
}
