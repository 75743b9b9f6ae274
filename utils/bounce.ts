// A bouncing cab turns one tap into two. The second would undo a switch, answer the question that
// the first opened, or land on whatever the first uncovered.
const BOUNCE_MS = 500;
const BOUNCE_RADIUS = 32;

let lastRealTouch = { pageX: 0, pageY: 0, at: -Infinity };
let bouncedAt = -Infinity;

export function noteTouch({ pageX, pageY }: { pageX: number; pageY: number }): void {
  const at = performance.now();
  const samePlace =
    Math.hypot(pageX - lastRealTouch.pageX, pageY - lastRealTouch.pageY) < BOUNCE_RADIUS;
  const bounced = samePlace && at - lastRealTouch.at < BOUNCE_MS;
  bouncedAt = bounced ? at : -Infinity;
  if (!bounced) lastRealTouch = { pageX, pageY, at };
}

/** Wraps a press handler, so that it does nothing if the touch that is ending was a bounce. */
export const unlessBounced = (act: () => void) => (): void => {
  if (performance.now() - bouncedAt >= BOUNCE_MS) act();
};
