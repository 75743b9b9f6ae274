import type { RootState } from './types';

const DRAWN_EVERY_MS = 100;

/**
 * Draws what the bar reports in batches, and not at all off the screen. Gestures and alerts are
 * drawn at once.
 */
export class ReportBatches {
  private awaitingScreen: (() => void) | null = null;

  constructor(private readonly getState: () => RootState) {}

  queue = (draw: () => void): void => {
    if (this.getState().phone.onScreen) setTimeout(draw, DRAWN_EVERY_MS);
    else this.awaitingScreen = draw;
  };

  review(): void {
    const draw = this.awaitingScreen;
    this.awaitingScreen = null;
    if (draw) this.queue(draw);
  }
}
