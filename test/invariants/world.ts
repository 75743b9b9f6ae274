import { NO_FAULTS } from '@/dev/bar/faults';
import { SimulatedBar } from '@/dev/bar/simulatedBar';
import { SIMULATED_DEVICE, SimulatedLink } from '@/dev/bar/simulatedLink';
import { createSimulatedRadio } from '@/dev/bar/simulatedRadio';
import type { Traits } from '@/dev/bar/traits';
import { isPowerSurely } from '@/link/events';
import { loadBars } from '@/redux/barThunks';
import { connectBar } from '@/redux/connectThunks';
import { selectConfig, selectControlsReady } from '@/redux/selectors';
import { type AppStore, createAppStore } from '@/redux/store';

import { FakeClock } from '../support/fakeClock';
import { storageWith } from '../support/launch';
import type { MemoryStorage } from '../support/memoryStorage';
import { seededRandom } from '../support/random';
import { recordedFeedback } from '../support/recordedFeedback';
import { barWith } from '../support/sampleConfigs';
import { standInPhone } from '../support/standInPhone';
import { type Air, CLEAR_AIR, flakyLink } from './flakyLink';
import { fieldsOf } from './frames';
import { appointJudges, type Judges } from './judges';
import type { Judge } from './judges/judge';
import { Phone } from './phone';

export const BAR_ID = 'north';
/** Unlike their positions, and such that a position sent as an address hits the wrong module. */
export const ADDRESSES = [11, 3, 1];
export const SOUND_DISK = { writeMs: 0, failures: 0 };

/** A bar, a phone with the real store on it, all that can go wrong between them, and the judges. */
export class World {
  readonly violations: string[] = [];
  readonly reached = new Set<string>();
  readonly log: string[] = [];

  readonly clock = new FakeClock();
  readonly bar: SimulatedBar;
  readonly link: SimulatedLink;
  readonly disk = { ...SOUND_DISK };
  readonly air: Air;
  storage!: MemoryStorage;
  /** Nothing has happened yet that is a cause for an alert. */
  faultFree: boolean;
  /** When the latest storage write ended. Infinity while one is under way. */
  storingUntil = 0;

  // These belong to one launch of the app.
  phone!: Phone;
  services!: ReturnType<typeof standInPhone>;
  store!: AppStore;
  judges!: Judges;
  /** Saves and presses whose promise has not settled. */
  unsettled = new Set<unknown>();

  private lastCommandAt = 0;
  private inspectedAt = 0;

  constructor(seed: number, firmware: Partial<Traits>) {
    this.air = { ...CLEAR_AIR, random: seededRandom(seed) };
    this.bar = new SimulatedBar(this.clock, [...ADDRESSES], firmware);
    this.link = new SimulatedLink(this.clock, this.bar);
    this.faultFree = !firmware.ignoredKeys;
    this.bar.carriedOut.add((command) => this.tell('barCarriedOut', command));
  }

  get now() {
    return this.clock.now();
  }

  get state() {
    return this.store.getState();
  }

  get shown() {
    return selectConfig(this.state, BAR_ID)!;
  }

  async start() {
    this.storage = await storageWith(barWith(ADDRESSES, BAR_ID));
    await this.launch();
    this.connect();
    await this.waitUntil(() => selectControlsReady(this.state), 120_000);
  }

  /** Kills the app if it runs, and opens it on what is stored. */
  async launch() {
    if (this.phone) this.phone.alive = false;
    this.link.drop();
    const phone = (this.phone = new Phone(this.clock, () => this.inspect()));
    const radio = createSimulatedRadio(this.bar);
    this.services = standInPhone(this.clock);
    this.unsettled = new Set();
    this.storingUntil = 0;
    this.storage.beforeWrite = () => this.writeToDisk(phone);
    this.judges = appointJudges(this);
    this.store = createAppStore({
      ...this.services,
      link: flakyLink(this.link, this.clock, phone, this.air, this),
      radio: {
        ...radio,
        onChange: (callback) =>
          radio.onChange((status) => phone.wake('events', () => callback(status))),
      },
      storage: this.storage,
      clock: phone,
      feedback: recordedFeedback(),
    });
    await this.store.dispatch(loadBars());
    if (!this.shown) throw new Error('Invariant J: the bar did not survive a restart');
    this.store.subscribe(() => phone.alive && this.tell('stateChanged'));
    this.tell('stateChanged');
  }

  tell<Name extends keyof Judge>(name: Name, ...args: Parameters<NonNullable<Judge[Name]>>) {
    if (this.violations.length > 0) return;
    for (const judge of Object.values(this.judges)) judge[name]?.(...args);
  }

  violate(invariant: string, what: string, detail: unknown = '') {
    this.note('violation');
    this.violations.push(`Invariant ${invariant}: ${what}${detail === '' ? '' : ` (${detail})`}`);
  }

  /** Only the first look in each instant finds the app at rest, with its promises settled. */
  private inspect() {
    if (this.inspectedAt === this.now) return;
    this.tell('inspect', this.inspectedAt);
    this.inspectedAt = this.now;
  }

  /** Call before anything is done to the app from outside. */
  announce(line: string) {
    this.inspect();
    this.note(line);
  }

  note(line: string, at = this.now) {
    if (this.violations.length === 0) this.log.push(`${Math.round(at)} ${line}`);
  }

  dispatch(thunk) {
    const { unsettled, shown } = this;
    const result = this.store.dispatch(thunk);
    if (this.shown !== shown) this.tell('edited', shown);
    unsettled.add(result);
    void Promise.resolve(result).then(() => unsettled.delete(result));
  }

  connect() {
    this.dispatch(connectBar(BAR_ID, SIMULATED_DEVICE, new AbortController().signal));
  }

  /** The driver reaches for Power off whenever there is a connection and the bar is not plainly off. */
  pressOff(press: () => void) {
    const { link, power } = this.state.live;
    if (!['connected', 'checking'].includes(link.status) || isPowerSurely(power, 'off')) return;
    this.tell('pressesOff');
    press();
    this.tell('pressedOff');
  }

  async waitUntil(isReached: () => boolean, limitMs: number) {
    const limit = this.now + limitMs;
    do await this.clock.advance(100);
    while (!isReached() && this.now < limit && this.violations.length === 0);
  }

  /** Waits until the controls work, and no command has been written for longer than a retry waits. */
  settle(limitMs: number) {
    const since = this.now;
    const isQuiet = () => this.now - Math.max(since, this.lastCommandAt) > 2000;
    const isAwaited = () => this.unsettled.size > 0 || this.state.live.fold.requested;
    return this.waitUntil(
      () => selectControlsReady(this.state) && isQuiet() && !isAwaited(),
      limitMs,
    );
  }

  endFaults() {
    Object.assign(this.air, CLEAR_AIR);
    Object.assign(this.disk, SOUND_DISK);
    this.bar.setFaults(NO_FAULTS);
    this.bar.setTraits({ ignoredKeys: [] });
  }

  radioChanged(connected: boolean) {
    this.note(connected ? 'radio up' : 'radio down');
    this.tell(connected ? 'radioUp' : 'radioDown');
  }

  wrote(frame: string) {
    this.note(`> ${frame}`);
    if (frame !== 'PING') this.lastCommandAt = this.now;
    this.tell('wrote', frame);
  }

  heard(line: string) {
    const fields = fieldsOf(line);
    if (!/^(STAT|VOLT|PING|\d)/.test(fields[0]!)) this.note(`< ${line}`);
    this.phone.frameArrived();
    this.tell('heard', fields, line);
  }

  private writeToDisk(phone: Phone) {
    return new Promise<void>((resolve, reject) => {
      const fails = this.air.random() < this.disk.failures;
      const end = () => {
        this.storingUntil = this.now;
        return fails ? reject(new Error('disk full')) : resolve();
      };
      this.storingUntil = Infinity;
      if (this.disk.writeMs === 0) end();
      else this.clock.after(this.disk.writeMs, () => phone.wake('events', end));
    });
  }
}
