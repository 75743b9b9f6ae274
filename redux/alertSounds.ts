import { WATCH_MS } from '@/domain/watchTimings';
import { type Clock, Timer } from '@/link/clock';
import type { Sounder } from '@/phone/services';

/** Makes the sounds that the alerts call for. */
export class AlertSounds {
  private alarmWanted = false;
  /** Runs for as long as the alarm sounds. */
  private readonly renewal: Timer;
  private readonly test: Timer;

  constructor(
    private readonly sounder: Sounder,
    clock: Clock,
  ) {
    this.renewal = new Timer(clock);
    this.test = new Timer(clock);
  }

  testAlarm(): void {
    this.test.start(WATCH_MS.testAlarmFor, () => this.startOrStopAlarm());
    this.startOrStopAlarm();
  }

  private startOrStopAlarm(): void {
    const wanted = this.alarmWanted || this.test.running;
    if (wanted === this.renewal.running) return;
    if (wanted) return this.renewAlarm();
    this.renewal.stop();
    this.sounder.stopAlarm();
  }

  private renewAlarm(): void {
    this.renewal.start(WATCH_MS.renewAlarmEvery, () => this.renewAlarm());
    this.sounder.soundAlarm();
  }
}
