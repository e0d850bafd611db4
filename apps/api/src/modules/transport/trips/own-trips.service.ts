import type { Trip } from '@intercity/core/contract/transport/trips';
import type { Scope, Tx } from '../../../kernel/context';
import { found } from '../../../lib/refusal';
import { lockInventories } from '../../sales';
import { readTrip } from './trips.service';

export async function readOwnTrip(scope: Scope, carrierId: string, tripId: string): Promise<Trip> {
  const trip = await readTrip(scope, tripId);
  return found(trip.carrierId === carrierId && trip);
}

/** Also locks the rows, since forgotten trips are closed in bulk, under their rows' locks alone. */
export async function lockTrips(tx: Tx, tripIds: string[]): Promise<void> {
  await lockInventories(tx, tripIds);
  await tx.db.run(`SELECT FROM trips WHERE id = ANY($1) FOR NO KEY UPDATE`, [tripIds]);
}

export async function lockOwnTrip(tx: Tx, carrierId: string, tripId: string): Promise<Trip> {
  await lockTrips(tx, [tripId]);
  return readOwnTrip(tx, carrierId, tripId);
}
