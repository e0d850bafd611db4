let waiting: (() => void) | undefined;

function runWaiting(): void {
  const work = waiting;
  waiting = undefined;
  work?.();
}

/** A browser draws nothing while a screen renders, which on a cheap phone would leave a tap unanswered. */
export function afterPaint(work: () => void): void {
  // Of two quick taps, the second must find the first one's result.
  runWaiting();
  waiting = work;
  requestAnimationFrame(() => setTimeout(runWaiting));
}
