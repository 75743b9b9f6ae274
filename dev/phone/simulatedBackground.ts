import type { Clock } from '@/link/clock';
import { Listeners } from '@/link/listeners';
import type { Background, BackgroundEvent, BarNotification } from '@/phone/services';

type State = {
  refusing: boolean;
  /** Background work has been granted and not yet stopped. */
  held: boolean;
  notification: BarNotification | null;
};

/** A phone that grants background work, unless it is told to refuse. */
export class SimulatedBackground implements Background {
  state: State = { refusing: false, held: false, notification: null };
  /** What iOS would show at `dueAt`, were the app suspended now. */
  scheduled: { notification: BarNotification; dueAt: number } | null = null;
  readonly changes = new Listeners<void>();
  readonly events = new Listeners<BackgroundEvent>();

  constructor(private readonly clock: Clock) {}

  /** Refusing also takes back what was granted. */
  setRefusing(refusing: boolean): void {
    this.set({ refusing });
    if (refusing && this.state.held) this.events.emit('withdrawn');
  }

  async askPermission(): Promise<void> {}

  async start(notification: BarNotification): Promise<boolean> {
    if (!this.state.refusing) this.set({ held: true, notification });
    return this.state.held;
  }

  show(notification: BarNotification): void {
    if (!this.state.refusing) this.set({ notification });
  }

  renew(notification: BarNotification, ms: number): void {
    this.scheduled = { notification, dueAt: this.clock.now() + ms };
  }

  stop(): void {
    this.scheduled = null;
    this.set({ held: false, notification: null });
  }

  onEvent(callback: (event: BackgroundEvent) => void) {
    return this.events.add(callback);
  }

  private set(change: Partial<State>): void {
    this.state = { ...this.state, ...change };
    this.changes.emit();
  }
}
