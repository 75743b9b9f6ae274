import { SimulatedBackground } from '@/dev/phone/simulatedBackground';
import type { Clock } from '@/link/clock';
import { Listeners } from '@/link/listeners';
import type { Screen, Sounder } from '@/phone/services';

import { MemoryFiles } from './memoryFiles';

class RecordedSounder implements Sounder {
  alarming = false;
  /** Each cue, and each start of the alarm. Every one of them vibrates too. */
  heard: { sound: 'alarm' | 'cue'; at: number }[] = [];
  readonly progress = new Listeners<void>();

  constructor(private readonly clock: Clock) {}

  soundAlarm() {
    if (!this.alarming) this.heard.push({ sound: 'alarm', at: this.clock.now() });
    this.alarming = true;
  }

  stopAlarm() {
    this.alarming = false;
  }

  playCue() {
    this.heard.push({ sound: 'cue', at: this.clock.now() });
  }

  onProgress(callback: () => void) {
    return this.progress.add(callback);
  }
}

class RecordedScreen implements Screen {
  awake = false;
  /** Emit false to leave the screen, and true to return. */
  readonly changes = new Listeners<boolean>();

  onChange(callback: (onScreen: boolean) => void) {
    return this.changes.add(callback);
  }

  keepAwake(awake: boolean) {
    this.awake = awake;
  }
}

/** Every service of the phone that the store needs, to spread into `createAppStore`. */
export function standInPhone(clock: Clock) {
  return {
    files: new MemoryFiles(),
    sounder: new RecordedSounder(clock),
    screen: new RecordedScreen(),
    background: new SimulatedBackground(clock),
  };
}
