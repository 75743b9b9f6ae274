/** Runs at the start of the frame after the one that is being prepared. */
export function afterPaint(run: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(run));
}
