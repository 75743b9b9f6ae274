import { WATCH_MS } from '@/domain/watchTimings';
import { type Clock, Timer } from '@/link/clock';
import type { Sounder } from '@/phone/services';

import { selectAlarmSounding, selectCueCount } from './notices';
import type { RootState } from './types';

/** Makes the sounds that the alerts call for. */
export class AlertSounds {
  private cuesPlayed = 0;
  /** Runs for as long as the alarm sounds. */
  private readonly renewal: Timer;

  constructor(
    private readonly sounder: Sounder,
    clock: Clock,
    private readonly getState: () => RootState,
  ) {
    this.renewal = new Timer(clock);
  }

  review(): void {
    this.startOrStopAlarm();
    const cues = selectCueCount(this.getState());
    // A cue's vibration would replace the alarm's.
    if (cues > this.cuesPlayed && !this.renewal.running) this.sounder.playCue();
    this.cuesPlayed = cues;
  }

  private startOrStopAlarm(): void {
    const wanted = selectAlarmSounding(this.getState()) || this.getState().phone.testingAlarm;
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
