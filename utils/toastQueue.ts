export type ToastTone = 'info' | 'alarm';

/** What an alert's toast is about. The lower the rank, the more urgent. */
export type ToastCause = { rank: number; ended: AbortSignal };

export type ShowToast = (tone: ToastTone, text: string, cause?: ToastCause) => void;

export type Toast = { tone: ToastTone; text: string; rank: number };

const SHOWN_FOR_MS: Record<ToastTone, number> = { info: 2500, alarm: 4000 };
const BELOW_EVERY_ALERT = Number.MAX_SAFE_INTEGER;

/** Decides which toast shows. One ends with its cause, and a lesser one waits for its turn. */
export class ToastQueue {
  private shown: Toast | undefined;
  private waiting: Toast[] = [];
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly draw: (toast: Toast | undefined) => void) {}

  add: ShowToast = (tone, text, cause) => {
    const toast = { tone, text, rank: cause?.rank ?? BELOW_EVERY_ALERT };
    cause?.ended.addEventListener('abort', () => this.end(toast));
    if (!this.shown || toast.rank <= this.shown.rank) return this.show(toast);
    // Only the newest of a rank waits, so that no toast comes long after its moment.
    this.waiting = [...this.waiting.filter(({ rank }) => rank !== toast.rank), toast];
    this.waiting.sort((a, b) => a.rank - b.rank);
  };

  private end(toast: Toast): void {
    this.waiting = this.waiting.filter((each) => each !== toast);
    if (toast === this.shown) this.show(this.waiting.shift());
  }

  private show(toast: Toast | undefined): void {
    clearTimeout(this.timeout);
    this.shown = toast;
    this.draw(toast);
    if (toast) this.timeout = setTimeout(() => this.end(toast), SHOWN_FOR_MS[toast.tone]);
  }
}
