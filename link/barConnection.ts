import type { FoldDirection, Mode } from '@/domain/choices';
import type { BarConfig } from '@/domain/schemas';

import type { BarLink } from './barLink';
import type { Clock } from './clock';
import { CommandQueue, type Numbering } from './commandQueue';
import { type Emit, isPowerSurely, type PowerReport } from './events';
import { Folding } from './folding';
import { Heartbeat } from './heartbeat';
import { Power, POWER_SLOT } from './power';
import { Presence } from './presence';
import { parseFrame } from './barFrames';
import { PING } from './protocol';
import { QuietWatch } from './quietWatch';
import { MODE } from './sendingOrder';
import { SettingsSender } from './settingsSender';
import { type StartResult, StartUp } from './startUp';
import { StrayText } from './strayText';
import { Wire } from './wire';

type Options = {
  link: BarLink;
  clock: Clock;
  emit: Emit;
  config: BarConfig;
  power: PowerReport;
  numbering: Numbering;
  isOnScreen(): boolean;
  onAnswered(): void;
  onLapse(): void;
  onSilent(): void;
  /** `quiet.silent` or `strayText.keepsComing` has changed. */
  onTrafficChanged(): void;
};

/** One radio connection to a bar. No command, timer or confirmation outlives it. */
export class BarConnection {
  readonly power: Power;
  readonly settings: SettingsSender;
  readonly quiet: QuietWatch;
  readonly strayText: StrayText;

  private state: 'waiting' | 'answering' | 'closed' = 'waiting';
  /** The Power off that opens a connection. The settings follow its ACK, however late that comes. */
  private opening: 'due' | 'sent' | 'done' = 'due';
  private volts: number | null = null;
  private readonly wire: Wire;
  private readonly queue: CommandQueue;
  private readonly startUp: StartUp;
  private readonly folding: Folding;
  private readonly presence: Presence;
  private readonly heartbeat: Heartbeat;

  constructor(private readonly options: Options) {
    const { link, clock, emit, config, numbering, isOnScreen, onLapse, onSilent } = options;
    const wire = (this.wire = new Wire({
      link,
      clock,
      isPowerOff: () => this.power.isOff,
      onFree: () => this.queue.advance(),
      onHitch: ({ frame, writtenAt }) => {
        this.startUp.noteSign(writtenAt);
        if (frame === PING) this.power.stopRepeatingOn();
      },
    }));
    const nextSetting = () => this.settings.nextCommand();
    const queue = (this.queue = new CommandQueue({ wire, clock, numbering, nextSetting }));
    this.settings = new SettingsSender(config, {
      queue,
      emit,
      onProgress: (open) => this.startUp.follow(open),
      onPutBack: (failure) => this.power.abandonOn(failure),
    });
    this.folding = new Folding(queue, clock, emit);
    this.power = new Power(options.power, queue, clock, emit, {
      onStopping: () => this.folding.interrupt(),
      areSettingsDue: () => this.ready && this.settings.book.keysIn('due').length > 0,
      onOff: () => this.startFirstSync(),
    });
    this.quiet = new QuietWatch({
      clock,
      wire,
      isOnScreen,
      onSilent: (silent) => {
        options.onTrafficChanged();
        if (silent) this.presence.forgetHeights();
      },
      onPauseEnded: () => {
        this.presence.renewDeadlines();
        // Unusually long work looks the same as a restart behind a bridge that keeps its input.
        if (wire.buffer.queued.some(wire.buffer.isOverdue)) this.startUp.noteSign();
      },
      onRestartSuspected: () => this.assumeRestart(),
    });
    this.strayText = new StrayText({
      clock,
      onUnusual: () => {
        this.startUp.noteStrayText();
        this.power.stopRepeatingOn();
      },
      onBootBanner: () => this.assumeRestart(),
      onKeepsComingChanged: options.onTrafficChanged,
    });
    const { quiet, settings, power } = this;
    this.presence = new Presence(clock, emit, quiet);
    const ping = () => {
      wire.requestPing();
      queue.advance();
    };
    this.startUp = new StartUp({ clock, buffer: wire.buffer, quiet, settings, power, ping });
    this.heartbeat = new Heartbeat({
      clock,
      probe: () => wire.write(PING, null),
      ping,
      isPongStillDue: () => wire.isPongStillDue && !quiet.isPausing,
      onAnswered: () => this.answered(),
      onLapse,
      onSilent,
    });
  }

  get config(): BarConfig {
    return this.settings.config;
  }

  probe(): void {
    void this.heartbeat.probe();
  }

  /** Nobody is watching, so Power on and folding are written no more. */
  leaveScreen(): void {
    this.power.withdrawOn();
    this.folding.withdraw();
  }

  /** Timers freeze while the app is paused, so nothing is judged until the next probe. */
  pause(): void {
    this.state = 'waiting';
    this.heartbeat.stop();
    this.quiet.stop();
    // A restart would go unseen now.
    this.startUp.noteSign();
    // A false verdict on power only switches the bar off, and a late one could leave it running.
    this.queue.pauseAllBut(POWER_SLOT);
    this.presence.stop();
  }

  close(): void {
    this.state = 'closed';
    this.queue.close();
    this.heartbeat.stop();
    this.quiet.stop();
    this.strayText.stop();
    this.power.close();
    this.folding.close();
    this.settings.close();
    this.presence.stop();
    this.setVoltage(null);
  }

  update(config: BarConfig): void {
    if (config.bar.foldingType === 'none') this.folding.withdraw();
    this.settings.update(config);
    if (this.state === 'answering') this.watchModules();
  }

  resend(): void {
    if (this.ready) void this.sync();
  }

  /** Does nothing for a mode that is still being stored, which is sent once it is. */
  repeatMode(mode: Mode): void {
    if (this.ready && this.config.bar.mode === mode) this.settings.resend([MODE]);
  }

  async switchOn(anyway: boolean, editsStored: Promise<unknown>): Promise<StartResult> {
    return this.takesGestures ? this.startUp.switchOn(anyway, editsStored) : 'notOn';
  }

  moveWings(direction: FoldDirection): void {
    const folds = this.config.bar.foldingType !== 'none';
    if (this.takesGestures && folds && isPowerSurely(this.power.report, 'on'))
      this.folding.move(direction);
  }

  receive(line: string): void {
    const frame = parseFrame(line);
    this.quiet.heard(frame?.type === 'stat' ? frame.address : null);
    switch (frame?.type) {
      case undefined:
        return this.strayText.heard(line);
      case 'pong':
        this.wire.buffer.ponged();
        this.heartbeat.pong();
        this.startUp.endWaitForPong();
        return this.queue.advance();
      case 'ack':
        this.queue.answer(frame);
        return this.settings.barAcknowledged();
      case 'nak':
        return this.queue.answer(frame);
      case 'fold':
        return this.folding.barReported(frame.state);
      case 'volt':
        return this.setVoltage(frame.volts);
      case 'stat':
        if (this.state === 'answering') this.presence.heard(frame);
        if (frame.present && !this.config.modules.some(({ address }) => address === frame.address))
          this.settings.switchOffUnlisted(frame.address);
    }
  }

  private get ready(): boolean {
    return this.state === 'answering' && this.settings.phase === 'working';
  }

  private get takesGestures(): boolean {
    return this.ready && this.options.isOnScreen();
  }

  private answered(): void {
    this.state = 'answering';
    this.quiet.start();
    this.queue.resume();
    // The sync starts first, so that no control is ever enabled ahead of it.
    if (this.opening === 'due') void this.sync();
    this.watchModules();
    this.options.onAnswered();
  }

  private startFirstSync(): void {
    if (this.opening === 'done') return;
    this.opening = 'done';
    this.startUp.fullSyncBegins();
    this.settings.sync();
  }

  private async sync(): Promise<void> {
    if (this.opening === 'done') return this.settings.sync();
    this.opening = 'sent';
    this.settings.awaitPowerOff();
    const outcome = await this.power.ensureOff();
    if (outcome && outcome.type !== 'acknowledged' && !this.power.isOff)
      this.settings.abandonSync(outcome);
  }

  private assumeRestart(): void {
    this.power.stopRepeatingOn();
    this.power.barMayHaveRestarted();
    this.folding.interrupt();
    this.startUp.fullSyncBegins();
    this.settings.forgetAll();
  }

  private watchModules(): void {
    this.presence.watch(this.config.modules.map(({ address }) => address));
  }

  private setVoltage(volts: number | null): void {
    if (volts !== this.volts) this.options.emit({ type: 'voltage', volts });
    this.volts = volts;
  }
}
