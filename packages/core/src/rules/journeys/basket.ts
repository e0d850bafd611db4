import type { AnyOrder, Journey } from '../../contract/journeys/journeys';
import type { Order } from '../../contract/sales';
import { isPayable, MAX_CHECKOUT_ORDERS, mayHaveLeft } from '../sales';
import type { Instant } from '../time';
import { endTown, isBooking, startTown } from './journey';
import { stayPeriods, type VehicleGap } from './journey-gaps';

/**
 * Sorts a journey's other unpaid orders once new legs are held. `outdone` are the earlier choices for the same way,
 * which the traveller went back on. The `basket` is the new legs and all the rest.
 */
export function basketAfter(
  { orders }: Journey,
  heldIds: string[],
  now: Instant,
): Record<'basket' | 'outdone', AnyOrder[]> {
  const held = orders.filter(({ id }) => heldIds.includes(id));
  const others = orders.filter(
    (order) => !held.includes(order) && isPayable(order, now) && !mayHaveLeft(order.moneyState),
  );
  const [origin, dest] = [held.map(startTown)[0], held.map(endTown).at(-1)];
  const outdone = others.filter(
    (order) => isBooking(order) && (startTown(order) === origin || endTown(order) === dest),
  );
  return {
    outdone,
    basket: [...held, ...others.filter((order) => !outdone.includes(order))].slice(0, MAX_CHECKOUT_ORDERS),
  };
}

export interface Stay {
  /** The booking that arrives there. */
  afterOrderId: string;
  /** The whole stay first. */
  choices: [VehicleGap, ...VehicleGap[]];
}

/** The longest halt of a checkout that goes somewhere and comes back, if it is long enough for a vehicle. */
export function stayIn(orders: readonly Order[], now: Instant): Stay | null {
  const legs = orders.flatMap(({ subject, ...order }) => (subject.kind === 'booking' ? { ...order, ...subject } : []));
  if (legs[0]?.originCity !== legs.at(-1)?.destCity) return null;
  const [longest] = legs
    .flatMap((leg, index) =>
      legs
        .slice(index + 1, index + 2)
        .map((onward) => ({ leg, onward, ms: Date.parse(onward.startsAt) - Date.parse(leg.endsAt) })),
    )
    .sort((one, other) => other.ms - one.ms);
  if (!longest) return null;
  const { leg, onward } = longest;
  const [whole, ...shorter] = stayPeriods(leg.endsAt, onward.startsAt, now).map((period) => ({
    ...period,
    city: leg.destCity,
    minSeats: leg.seats.length,
  }));
  return whole ? { afterOrderId: leg.id, choices: [whole, ...shorter] } : null;
}
