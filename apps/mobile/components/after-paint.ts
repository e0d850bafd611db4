/** A phone draws on another thread, so nothing has to wait. */
export function afterPaint(work: () => void): void {
  work();
}
