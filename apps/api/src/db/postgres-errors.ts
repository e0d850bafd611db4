import pg from 'pg';
import { Busy } from '../lib/turns';
import { DatabaseUnavailable } from './sql';

// Connection faults, a transaction left idle, refused passwords, a missing database, exhausted resources and shutdowns.
const OUTAGE_STATES = /^(08|25P03|28|3D|53|57P)/;
// The lock timeout and the statement timeout.
const DEADLINE_STATES = /^(55P03|57014)$/;
// Raised by our own `take_locks`.
const LOCK_IS_TAKEN_STATE = 'IC001';

/** Another transaction holds the lock of the user, trip or vehicle with this id. */
export class LockIsTaken extends Error {
  constructor(readonly id: string) {
    super('The lock is taken.');
  }
}

/** The driver reports a lost connection as a plain Error, and a value that it cannot send as a TypeError. */
export function rethrow(error: Error & { code?: string }): never {
  if (error instanceof TypeError) throw error;
  if (error instanceof pg.DatabaseError) {
    if (error.code === LOCK_IS_TAKEN_STATE) throw new LockIsTaken(String(error.detail));
    if (DEADLINE_STATES.test(error.code ?? '')) throw new Busy(`The database gave up (${error.message}).`);
    if (!OUTAGE_STATES.test(error.code ?? '')) throw error;
  }
  throw new DatabaseUnavailable(`The database is unavailable (${error.message || String(error.code)}).`);
}
