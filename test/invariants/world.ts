import { BarDatabase } from '@/db/barDatabase';
import { NO_FAULTS } from '@/dev/bar/faults';
import { SimulatedBar } from '@/dev/bar/simulatedBar';
import { SIMULATED_DEVICE, SimulatedLink } from '@/dev/bar/simulatedLink';
import { createSimulatedRadio } from '@/dev/bar/simulatedRadio';
import { isMoving } from '@/domain/choices';
import { loadBars } from '@/redux/barThunks';
import { connectBar } from '@/redux/connectThunks';
import { selectConfig, selectSyncIncomplete } from '@/redux/selectors';
import { type AppStore, createAppStore } from '@/redux/store';

import { FakeClock } from '../support/fakeClock';
import { MemoryStorage } from '../support/memoryStorage';
import { seededRandom } from '../support/random';
import { barWith } from '../support/rig';
import { standInPhone } from '../support/standInPhone';
import { type Air, CLEAR_AIR, flakyLink } from './flakyLink';
import { Phone } from './phone';
import { ScreenJudge } from './screenJudge';
import { WireJudge } from './wireJudge';

export const BAR_ID = 'north';
/** Unlike their positions, and such that a position sent as an address hits the wrong module. */
export const ADDRESSES = [11, 3, 1];
export const SOUND_DISK = { writeMs: 0, failures: 0 };

/** A bar, a phone with the real store on it, all that can go wrong between them, and the judges. */
export class World {
  readonly violations: string[] = [];
  readonly reached = new Set<string>();
  readonly log: string[] = [];
  readonly violate = (invariant: string, what: string) => {
    this.note('violation');
    this.violations.push(`Invariant ${invariant}: ${what}`);
  };

  readonly clock = new FakeClock();
  readonly storage = new MemoryStorage();
  readonly bar = new SimulatedBar(this.clock, [...ADDRESSES]);
  readonly link = new SimulatedLink(this.clock, this.bar);
  readonly screen = new ScreenJudge(this.bar, this.clock, this.violate);
  readonly disk = { ...SOUND_DISK };
  readonly air: Air;
  wire!: WireJudge;
  phone!: Phone;
  store!: AppStore;
  /** Saves and presses of this launch whose promise has not settled. */
  unsettled = new Set<unknown>();
  /** The operator has dismissed the latest alarm, and so has seen it. */
  dismissed = false;
  /** Both on the current connection. */
  longestPongGapMs = 0;
  private lastPongAt: number | null = null;

  constructor(seed: number) {
    this.air = { ...CLEAR_AIR, random: seededRandom(seed) };
    const receive = this.bar.receive.bind(this.bar);
    this.bar.receive = (frame) => {
      receive(frame);
      if (frame !== 'PING') this.screen.barChanged(this.state);
    };
  }

  get state() {
    return this.store.getState();
  }

  get shown() {
    return selectConfig(this.state, BAR_ID)!;
  }

  async start() {
    await new BarDatabase(this.storage).save([barWith(ADDRESSES, BAR_ID)]);
    await this.launch();
  }

  /** Kills the app if it runs, and opens it on what is stored. */
  async launch() {
    if (this.phone) this.phone.alive = false;
    this.link.drop();
    const phone = (this.phone = new Phone(this.clock, () => this.inspect()));
    const radio = createSimulatedRadio(this.bar);
    this.wire = new WireJudge(this.violate);
    this.unsettled = new Set();
    this.screen.storingUntil = 0;
    this.storage.beforeWrite = () => this.writeToDisk(phone);
    this.store = createAppStore({
      ...standInPhone(phone),
      link: flakyLink(this.link, this.clock, phone, this.air, this),
      radio: {
        ...radio,
        onChange: (callback) =>
          radio.onChange((status) => phone.wake('events', () => callback(status))),
      },
      storage: this.storage,
      clock: phone,
      feedback: { toast: (_tone, text) => this.toasted(text), vibrateAlarm() {} },
    });
    this.store.subscribe(() => [this.wire, this.screen].forEach((judge) => judge.show(this.shown)));
    await this.store.dispatch(loadBars());
    if (!this.shown) throw new Error('Invariant J: the bar did not survive a restart');
  }

  dispatch(thunk) {
    const { unsettled } = this;
    const result = this.store.dispatch(thunk);
    unsettled.add(result);
    void Promise.resolve(result).then(() => unsettled.delete(result));
  }

  connect() {
    this.dispatch(connectBar(BAR_ID, SIMULATED_DEVICE, new AbortController().signal));
  }

  endFaults() {
    Object.assign(this.air, CLEAR_AIR);
    Object.assign(this.disk, SOUND_DISK);
    this.bar.setFaults(NO_FAULTS);
  }

  note(line: string) {
    if (this.violations.length === 0) this.log.push(`${this.clock.now()} ${line}`);
  }

  connected() {
    this.note('connected');
    this.wire.connected();
    this.screen.connected();
    this.longestPongGapMs = 0;
    this.lastPongAt = null;
  }

  wrote(frame: string) {
    if (frame !== 'PING') this.note(`> ${frame}`);
    this.wire.wrote(frame);
  }

  heard(frame: string) {
    this.screen.heard(frame, this.state);
    if (/^(ACK|NAK|FOLD)/.test(frame)) this.note(`< ${frame}`);
    if (frame !== 'PONG') return;
    const now = this.clock.now();
    this.longestPongGapMs = Math.max(this.longestPongGapMs, now - (this.lastPongAt ?? now));
    this.lastPongAt = now;
  }

  private toasted(text: string) {
    this.note(`toast: ${text}`);
    this.reached.add(text.split('.')[0]!);
    if (text.startsWith('Bar ')) {
      this.dismissed = false;
      this.wire.revertedUnseen = this.clock.now() <= this.screen.storingUntil;
    }
    if (text.startsWith('Tearing height')) this.violate('G', 'an invalid pair was to be stored');
  }

  private writeToDisk(phone: Phone) {
    return new Promise<void>((resolve, reject) => {
      const fails = this.air.random() < this.disk.failures;
      const end = () => {
        this.screen.storingUntil = this.clock.now();
        return fails ? reject(new Error('disk full')) : resolve();
      };
      this.screen.storingUntil = Infinity;
      if (this.disk.writeMs === 0) end();
      else this.clock.after(this.disk.writeMs, () => phone.wake('events', end));
    });
  }

  private inspect() {
    const { state, reached } = this;
    this.screen.judge(state);
    if (this.clock.now() > this.screen.storingUntil) this.wire.revertedUnseen = false;
    reached.add(state.live.link.status);
    if (this.bar.powered) reached.add('powered');
    if (this.bar.powered && this.shown?.pending.length) reached.add('pending while powered');
    if (isMoving(state.live.fold.state)) reached.add('folding');
    if (state.live.power.inDoubt) reached.add('power in doubt');
    if (this.bar.powered && selectSyncIncomplete(state)) reached.add('incomplete while powered');
    if (state.alerts.events[0]?.moduleId) reached.add('module missing');
  }
}
