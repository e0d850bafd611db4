import type { BookedPassenger, PassengerInput } from '@intercity/core/contract/transport/bookings';
import { foldSpelling } from '@intercity/core/rules/text';
import type { Scope, Tx } from '../../../kernel/context';
import { assertAmong, seatsOf, withParty, type Ticket } from './tickets.service';

type Companion = Pick<BookedPassenger, 'name' | 'idNumber'>;
type Named = Pick<Ticket, 'name' | 'idSealed'>;

const MAX_COMPANIONS = 12;

function reveal({ keys }: Scope, { name, idSealed }: Named): Companion {
  return { name, idNumber: idSealed && keys.unseal(idSealed) };
}

export function presentPassenger(scope: Scope, ticket: Ticket): BookedPassenger {
  const { seat, kind, infantName, fareMRU, discountMRU } = ticket;
  return { seat, ...reveal(scope, ticket), kind, infantName, fareMRU, discountMRU };
}

/** Changes the listed seats only, and of those only what is given. An empty or null ID number is removed. */
export function withPassengers(
  { keys }: Scope,
  tickets: readonly Ticket[],
  passengers: readonly PassengerInput[],
): Ticket[] {
  assertAmong(
    seatsOf(tickets),
    passengers.map(({ seat }) => seat),
  );
  return withParty(tickets, (ticket) => {
    const { idNumber, ...given } = passengers.find(({ seat }) => seat === ticket.seat) ?? {};
    return { ...given, ...(idNumber !== undefined && { idSealed: idNumber ? keys.seal(idNumber) : null }) };
  });
}

export async function pastCompanions(scope: Scope, userId: string): Promise<Companion[]> {
  const recent = await scope.db.many<Named>(
    `SELECT name, id_sealed FROM orders o JOIN tickets ON booking_id = o.id
     WHERE o.user_id = $1 AND name <> '' ORDER BY o.created_at DESC, number LIMIT 100`,
    [userId],
  );
  const byName = new Map<string, Named>();
  for (const passenger of recent) {
    const key = foldSpelling(passenger.name);
    if (key && !byName.get(key)?.idSealed) byName.set(key, passenger);
  }
  return [...byName.values()].slice(0, MAX_COMPANIONS).map((passenger) => reveal(scope, passenger));
}

export async function erasePassengersOf({ db }: Tx, bookingIds: string[]): Promise<void> {
  await db.run(
    `WITH homes AS (UPDATE bookings SET pickup_point = NULL WHERE id = ANY($1))
     UPDATE tickets SET name = '', id_sealed = NULL, infant_name = left(infant_name, 0) WHERE booking_id = ANY($1)`,
    [bookingIds],
  );
}

export async function erasePassengers(tx: Tx, userId: string): Promise<void> {
  const orders = await tx.db.many<{ id: string }>(`SELECT id FROM orders WHERE user_id = $1`, [userId]);
  await erasePassengersOf(
    tx,
    orders.map(({ id }) => id),
  );
}
