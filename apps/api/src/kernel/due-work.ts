import type { Context } from './context';
import type { DueWork } from './module';

const TIMER_MS = 2000;

const allDueWork = (context: Context): DueWork[] =>
  context.modules.flatMap(({ dueWork = [] }) => (typeof dueWork === 'function' ? dueWork(context) : dueWork));

/** Does all that has fallen due. Any number of processes may run it at once, and one failure stops nothing else. */
export async function doDueWork(context: Context): Promise<void> {
  for (const dueWork of allDueWork(context)) await context.inBackground(dueWork(context));
}

/** Runs until the server stops. Each piece has its own lane, so that a slow wallet delays no expiry and no other wallet. */
export function startDueWorkTimer(context: Context): void {
  const { dueWorkDoneAt } = context.metrics;
  const idle = new Set(allDueWork(context));
  for (const dueWork of idle) dueWorkDoneAt.set(dueWork, performance.now());
  const timer = setInterval(() => {
    for (const dueWork of idle) {
      idle.delete(dueWork);
      const running = dueWork(context).then(() => dueWorkDoneAt.set(dueWork, performance.now()));
      void context.inBackground(running).then(() => idle.add(dueWork));
    }
  }, TIMER_MS);
  context.stopping.addEventListener('abort', () => clearInterval(timer));
}
