import type { PriceLine } from '@intercity/core/contract/sales/orders';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { bookingCharges } from '@intercity/core/rules/sales/pricing';
import type { StoredOrder } from '../../sales';

/** A changed booking's charges. It keeps the prices that it was made with, whatever the trip costs now. */
export function bookedCharges(
  { lines }: StoredOrder,
  trip: Trip,
  change: { seatCount?: number; hasPickup?: boolean },
): PriceLine[] {
  const seats = lines.find(({ kind }) => kind === 'seats');
  const pickup = lines.find(({ kind }) => kind === 'pickup');
  const { seatCount = seats?.quantity ?? 0, hasPickup = pickup !== undefined } = change;
  return bookingCharges(
    seats?.unitMRU ?? trip.fareMRU,
    seatCount,
    hasPickup ? (pickup?.unitMRU ?? trip.pickupFeeMRU) : null,
  );
}
