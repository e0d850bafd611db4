import type { Context } from './context';
import type { Module } from './modules/module';

const TIMER_MS = 2000;

const allDueWork = ({ modules }: Context): NonNullable<Module['dueWork']> =>
  modules.flatMap(({ dueWork = [] }) => dueWork);

/** Does all that has fallen due. Any number of processes may run it at once, and one failure stops nothing else. */
export async function doDueWork(context: Context): Promise<void> {
  for (const dueWork of allDueWork(context)) await context.inBackground(dueWork(context));
}

/** Returns the function that stops the timer. */
export function startDueWorkTimer(context: Context): () => void {
  const running = new Set<unknown>();
  // Each has its own turn, so that a slow wallet delays no expiry.
  const timer = setInterval(() => {
    for (const dueWork of allDueWork(context)) {
      if (running.has(dueWork)) continue;
      running.add(dueWork);
      void context.inBackground(dueWork(context)).then(() => running.delete(dueWork));
    }
  }, TIMER_MS);
  return () => clearInterval(timer);
}
