import type { Booking, PassengerInput } from '@intercity/core/contract/transport/bookings';
import { foldSpelling } from '@intercity/core/rules/text';
import type { Scope, Tx } from '../../../context';
import { Refusal } from '../../../refusal';
import type { StoredOrder } from '../../sales';
import { seatsOf } from './seat-inventory.service';

type StoredPassenger = { name: string; idSealed: string | null };
export type StoredPassengers = Record<string, StoredPassenger>;
type Companion = Omit<Booking['passengers'][number], 'seat'>;

const MAX_COMPANIONS = 12;

function reveal({ keys }: Scope, passenger: StoredPassenger | undefined): Companion {
  return { name: passenger?.name ?? '', idNumber: passenger?.idSealed ? keys.unseal(passenger.idSealed) : null };
}

/** One entry for each seat; a seat that no one was named for has an empty name. */
export function presentPassengers(scope: Scope, seats: string[], stored: StoredPassengers): Booking['passengers'] {
  return seats.map((seat) => ({ seat, ...reveal(scope, stored[seat]) }));
}

/** Changes the listed seats only. An ID number that is left out stays; an empty or null one is removed. */
export async function storePassengers(tx: Tx, order: StoredOrder, passengers: PassengerInput[]): Promise<void> {
  const unknown = passengers.map(({ seat }) => seat).filter((seat) => !seatsOf(order).includes(seat));
  if (unknown.length > 0) throw new Refusal('unknown_seat', { seats: unknown });
  const changes = passengers.map(({ seat, name, idNumber }) => [
    seat,
    { name, ...(idNumber !== undefined && { idSealed: idNumber ? tx.keys.seal(idNumber) : null }) },
  ]);
  await tx.db.run(
    `UPDATE bookings SET passengers = passengers ||
       (SELECT coalesce(jsonb_object_agg(key, coalesce(passengers -> key, '{}') || value), '{}') FROM jsonb_each($2))
     WHERE id = $1`,
    [order.id, JSON.stringify(Object.fromEntries(changes))],
  );
}

export async function pastCompanions(scope: Scope, userId: string): Promise<Companion[]> {
  const recent = await scope.db.many<{ passengers: StoredPassengers }>(
    `SELECT b.passengers FROM orders o JOIN bookings b USING (id)
     WHERE o.user_id = $1 AND b.passengers <> '{}' ORDER BY o.created_at DESC LIMIT 30`,
    [userId],
  );
  const byName = new Map<string, StoredPassenger>();
  for (const passenger of recent.flatMap(({ passengers }) => Object.values(passengers))) {
    const key = foldSpelling(passenger.name);
    if (key && !byName.get(key)?.idSealed) byName.set(key, passenger);
  }
  return [...byName.values()].slice(0, MAX_COMPANIONS).map((passenger) => reveal(scope, passenger));
}

export async function erasePassengers({ db }: Tx, userId: string): Promise<void> {
  await db.run(
    `UPDATE bookings b SET passengers = '{}', pickup_point = NULL FROM orders o WHERE o.id = b.id AND o.user_id = $1`,
    [userId],
  );
}
