import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import type { holdLegs } from '@intercity/core/contract/transport/legs';
import { suggestedSeats } from '@intercity/core/rules/transport/best-seats';
import type { Tx } from '../../../kernel/context';
import { found, Refusal } from '../../../lib/refusal';
import { readUser } from '../../identity';
import { presentCheckout, priceCheckout } from '../../sales';
import { lockForHolds, setHeldSeats } from './holds.service';
import { readSeatMap } from './seat-map.service';
import type { StoredBooking } from './stored-booking';

type Leg = ParsedRequestOf<typeof holdLegs>['body']['legs'][number];

/** Seats that the party already holds are kept, so that a repeat moves no one. */
async function chooseSeats(tx: Tx, userId: string, leg: Leg): Promise<string[]> {
  const map = await readSeatMap(tx, leg.tripId, leg, userId);
  const held = map.seats.flatMap(({ code, state, mine }) => (mine && state === 'held' ? code : []));
  const seats = held.length === leg.pax ? held : suggestedSeats(map, leg.pax);
  if (seats.length === 0) throw new Refusal('too_few_seats', { tripId: leg.tripId });
  return seats;
}

/** Any refusal undoes the transaction, and so every leg. One that names no order is made from the leg before it. */
export async function holdAllLegs(tx: Tx, userId: string, legs: Leg[]): Promise<Checkout> {
  await lockForHolds(tx, userId, legs);
  const buyer = await readUser(tx, userId);
  const held: StoredBooking[] = [];
  for (const leg of legs) {
    const seats = leg.seats ?? (await chooseSeats(tx, userId, leg));
    const fromOrderId = leg.fromOrderId ?? leg.replaces ?? held.at(-1)?.id;
    held.push(found(await setHeldSeats(tx, buyer, { ...leg, seats, fromOrderId })));
  }
  held.sort((one, other) => one.startsAt.localeCompare(other.startsAt));
  return presentCheckout(await priceCheckout(tx, userId, held), tx.now());
}
