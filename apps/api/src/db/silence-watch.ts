import { DatabaseUnavailable } from './sql';

// Ticks are counted, and not time, so that a pause of this process is not taken for the database's silence.
const TICK_MS = 250;
const PROBE_AFTER_TICKS = 3;
const GIVE_UP_AFTER_TICKS = 10;

export interface SilenceWatch {
  /** Rejects if the whole database falls silent while this waits. */
  guard<Result>(waiting: Promise<Result>): Promise<Result>;
  stop(): void;
}

/**
 * Tells a frozen database from a slow query. While something waits and nothing answers, `answersProbe` tries a new
 * connection. If that is silent too, all who wait are failed.
 */
export function watchForSilence(answersProbe: () => Promise<boolean>): SilenceWatch {
  const waiters = new Set<(error: Error) => void>();
  let silentTicks = 0;

  const timer = setInterval(() => {
    silentTicks = waiters.size === 0 ? 0 : silentTicks + 1;
    if (silentTicks === PROBE_AFTER_TICKS)
      void answersProbe().then((answers) => {
        if (answers) silentTicks = 0;
      });
    if (silentTicks < GIVE_UP_AFTER_TICKS) return;
    const silence = new DatabaseUnavailable('The database is unavailable (it does not answer).');
    for (const fail of waiters) fail(silence);
    waiters.clear();
    silentTicks = 0;
  }, TICK_MS).unref();

  return {
    guard: (waiting) =>
      new Promise((resolve, reject) => {
        waiters.add(reject);
        void waiting
          .then((result) => {
            silentTicks = 0;
            resolve(result);
          }, reject)
          .then(() => waiters.delete(reject));
      }),
    stop: () => clearInterval(timer),
  };
}
