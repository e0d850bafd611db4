let waiting: (() => void) | undefined;

function runWaiting(): void {
  const work = waiting;
  waiting = undefined;
  work?.();
}

// However soon the next input comes, it finds the tap's work done.
for (const input of ['pointerdown', 'click', 'keydown', 'focusin', 'pagehide'])
  window.addEventListener(input, runWaiting, { capture: true });

/** A browser draws nothing while a screen renders, which on a cheap phone would leave a tap unanswered. */
export function afterPaint(work: () => void): void {
  waiting = work;
  requestAnimationFrame(() => setTimeout(runWaiting));
}
