import type { Instant } from '@intercity/core/rules/time';
import type { Logger } from 'pino';
import type { Keys } from '../config/keys';
import type { Mode } from '../db/installation';
import type { JobQueue } from '../db/job-queue';
import type { Database, Sql } from '../db/sql';
import type { FileStore } from '../gateways/files/file-store';
import type { SmsGateway } from '../gateways/sms/sms-gateway';
import type { WalletGateway } from '../gateways/wallets/wallet-gateway';
import type { Metrics } from '../metrics/metrics';
import type { Module } from './module';

/** What differs between the demo, production and tests. */
export interface Environment {
  mode: Mode;
  db: Database;
  /** The one clock. Deadlines are never compared with SQL's `now()`. */
  now(): Instant;
  keys: Keys;
  wallets: readonly WalletGateway[];
  sms: SmsGateway;
  photoFiles: FileStore;
  rateLimits: boolean;
  log: Logger;
}

export interface Context extends Environment {
  modules: readonly Module[];
  jobs: JobQueue;
  metrics: Metrics;
  /** Aborted once the server is told to stop: long due work then begins nothing new. */
  stopping: AbortSignal;
  /** Lets work outlive its request. It never rejects: a failure is logged. A graceful stop waits for it. */
  inBackground(work: Promise<unknown>): Promise<void>;
  /**
   * A request with an `Idempotency-Key` commits its last transaction only with its answer. A handler that goes on to
   * call a wallet commits here instead, and names the record that a repeat must be given. It throws on a repeat.
   */
  commitNow(recordId?: string): Promise<void>;
}

/** For functions that run inside or outside a transaction alike. */
export type Scope = Omit<Context, 'db'> & { db: Sql };

/** A context whose queries all belong to one transaction. No network call may happen while it is open. */
export type Tx = Scope & { inTransaction: true };

/**
 * The clock stands still inside, so that no order is live for one step and overdue for the next. It is read at first
 * use, which is after the locks: a transaction that waited must not act at an earlier time than the one it waited for.
 * Work that a crowd may ask for at once names its trip or vehicle, and so waits its turn before it takes a connection.
 */
export function transact<Result>(
  context: Context,
  work: (tx: Tx) => Promise<Result>,
  inventoryId?: string,
): Promise<Result> {
  return context.db.transaction((db) => {
    let now: Instant | undefined;
    return work({ ...context, db, now: () => (now ??= context.now()), inTransaction: true });
  }, inventoryId);
}
