import { Semaphore, withTimeout, type SemaphoreInterface } from 'async-mutex';
import { Unavailable } from './unavailable';

/** Work that was not begun, or was undone, because it would have waited too long. It can be tried again. */
export class Busy extends Unavailable {}

export interface Turns {
  /** Runs `work` when its turn comes in the line of that name. */
  take<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Refuses all those who are waiting in that line. */
  dismiss(name: string): void;
}

interface Bounds {
  atOnce: number;
  waitMs: number;
  /** Those at work and those waiting, in one line. One more is refused at once. */
  longest?: number;
}

/** Waiting lines inside this process, first come first served. `subject` says, for the log, what they wait for. */
export function turnsAt(subject: string, { atOnce, waitMs, longest = Infinity }: Bounds): Turns {
  const busy = new Busy(`Too long a wait for ${subject}.`);
  const lines = new Map<string, { gate: SemaphoreInterface; length: number }>();
  return {
    async take(name, work) {
      const line = lines.get(name) ?? { gate: withTimeout(new Semaphore(atOnce, busy), waitMs, busy), length: 0 };
      if (line.length >= longest) throw busy;
      lines.set(name, line);
      line.length += 1;
      try {
        return await line.gate.runExclusive(() => work());
      } finally {
        line.length -= 1;
        if (line.length === 0) lines.delete(name);
      }
    },
    dismiss: (name) => lines.get(name)?.gate.cancel(),
  };
}
