import type { Trip } from '@intercity/core/contract/transport/trips';
import type { Scope, Tx } from '../../../context';
import { found } from '../../../refusal';
import { lockInventory } from '../../sales';
import { readTrip } from './trips.service';

export async function readOwnTrip(scope: Scope, carrierId: string, tripId: string): Promise<Trip> {
  const trip = await readTrip(scope, tripId);
  return found(trip.carrierId === carrierId && trip);
}

/** Also locks the row, since forgotten trips are closed in bulk, under their rows' locks alone. */
export async function lockOwnTrip(tx: Tx, carrierId: string, tripId: string): Promise<Trip> {
  await lockInventory(tx, tripId);
  await tx.db.run(`SELECT FROM trips WHERE id = $1 FOR NO KEY UPDATE`, [tripId]);
  return readOwnTrip(tx, carrierId, tripId);
}
