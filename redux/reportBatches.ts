import { shallowEqual } from 'react-redux';

import type { Clock } from '@/link/clock';

import type { RootState } from './types';

const DRAWN_EVERY_MS = 100;
/** On a running bar some height is always changing, and a tap must not queue behind each one. */
const HEIGHTS_DRAWN_EVERY_MS = 300;

/** A module that comes or goes changes `heard` as well. */
const differOnlyInHeights = (before: RootState, after: RootState) =>
  shallowEqual(before, { ...after, live: before.live }) &&
  shallowEqual(before.live, { ...after.live, modules: before.live.modules });

/**
 * Draws what the bar reports in batches, and not at all off the screen. Gestures and alerts are
 * drawn at once.
 */
export class ReportBatches {
  private awaitingScreen: (() => void) | null = null;
  private drawn: RootState | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly getState: () => RootState,
  ) {}

  queue = (draw: () => void): void => {
    if (this.getState().phone.onScreen) this.drawWhenDue(draw, DRAWN_EVERY_MS);
    else this.awaitingScreen = draw;
  };

  review(): void {
    const draw = this.awaitingScreen;
    this.awaitingScreen = null;
    if (draw) this.queue(draw);
  }

  private drawWhenDue(draw: () => void, waitedMs: number): void {
    this.clock.after(DRAWN_EVERY_MS, () => {
      const state = this.getState();
      const canWait = this.drawn !== null && differOnlyInHeights(this.drawn, state);
      if (canWait && waitedMs < HEIGHTS_DRAWN_EVERY_MS)
        return this.drawWhenDue(draw, waitedMs + DRAWN_EVERY_MS);
      this.drawn = state;
      draw();
    });
  }
}
