import { type Clock, Timer } from '@/link/clock';
import { Listeners } from '@/link/listeners';

const DIALOG_AFTER_MS = 50;
const BLUETOOTH_GIVES_UP_MS = 30_000;

type Request = 'discover' | 'subscribe' | 'write' | 'writeWithoutResponse';

export type Pin = {
  /** What makes the bridge ask: the connection itself, or the use of a guarded attribute. */
  askedOn: 'connect' | 'subscribe' | 'write';
  /** How long after the connection it asks, if that is what makes it ask. */
  askedAfterMs?: number;
  /** How long the user takes to answer the dialog. */
  typingMs: number;
  wrong?: boolean;
  /** The phone fails the guarded request instead of holding it, and pairs meanwhile. */
  refusesAtOnce?: boolean;
  /** Android can ask in a notification, which leaves the app on the screen. */
  inNotification?: boolean;
};

/** A bridge's demand for a PIN, the system's dialog, and the user who answers it. */
export class FakePairing {
  /** Null once paired, and for a bridge that needs no pairing. */
  pin: Pin | null = null;
  prompts = 0;
  readonly appStates = new Listeners<string>();

  private readonly opening: Timer;
  private readonly typing: Timer;
  private held: ((admitted: boolean) => void)[] = [];

  constructor(
    clock: Clock,
    readonly android: boolean,
    private readonly hangUp: () => void,
  ) {
    this.opening = new Timer(clock);
    this.typing = new Timer(clock);
  }

  /** Until it is paired, the bridge carries nothing in either direction. */
  get isWanted() {
    return this.pin !== null;
  }

  get dialogOpen() {
    return this.typing.running;
  }

  radioConnected() {
    if (this.pin?.askedOn === 'connect')
      this.opening.start(this.pin.askedAfterMs ?? DIALOG_AFTER_MS, () => this.prompt());
  }

  radioDisconnected() {
    this.opening.stop();
    this.held = [];
    if (this.dialogOpen) this.setAppState('active');
    this.typing.stop();
  }

  /** Resolves with whether the request goes through. */
  async admit(request: Request) {
    const guarded = request === this.pin?.askedOn;
    if (guarded && !this.dialogOpen) this.prompt();
    if (this.pin?.refusesAtOnce) return !guarded;
    return !this.dialogOpen || new Promise<boolean>((resolve) => this.held.push(resolve));
  }

  private prompt() {
    const { typingMs, wrong, askedOn, refusesAtOnce } = this.pin!;
    this.prompts++;
    this.typing.start(Math.min(typingMs, BLUETOOTH_GIVES_UP_MS), () => {
      const paired = !wrong && typingMs < BLUETOOTH_GIVES_UP_MS;
      this.setAppState('active');
      if (paired) this.pin = null;
      else if (askedOn === 'connect' || refusesAtOnce) return this.hangUp();
      for (const release of this.held.splice(0)) release(paired);
    });
    void Promise.resolve().then(() => this.setAppState(this.android ? 'background' : 'inactive'));
  }

  private setAppState(state: string) {
    if (!this.pin?.inNotification) this.appStates.emit(state);
  }
}
