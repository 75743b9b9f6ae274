import type { FoldDirection } from '@/domain/choices';
import type { BarConfig } from '@/domain/schemas';

import type { BarLink } from './barLink';
import type { Delivery } from './batches';
import type { Clock } from './clock';
import { CommandQueue } from './commandQueue';
import { type Emit, isPowerSurely, type PowerReport } from './events';
import { Folding } from './folding';
import { Heartbeat } from './heartbeat';
import { Power } from './power';
import { Presence } from './presence';
import { type BarFrame, PING } from './protocol';
import { SettingsSender } from './settingsSender';

type Options = {
  link: BarLink;
  clock: Clock;
  emit: Emit;
  config: BarConfig;
  power: PowerReport;
  nextSequence(): number;
  onAnswered(): void;
  onSilent(): void;
};

/** One radio connection. No command, timer or confirmation outlives it. */
export class Connection {
  readonly power: Power;

  private state: 'new' | 'answering' | 'paused' | 'closed' = 'new';
  private config: BarConfig;
  private volts: number | null = null;
  private readonly queue: CommandQueue;
  private readonly settings: SettingsSender;
  private readonly folding: Folding;
  private readonly presence: Presence;
  private readonly heartbeat: Heartbeat;

  constructor(private readonly options: Options) {
    const { link, clock, emit, config, nextSequence, onSilent } = options;
    this.config = config;
    this.queue = new CommandQueue({
      link,
      clock,
      nextSequence,
      isPowerOff: () => isPowerSurely(this.power.report, 'off'),
      nextSetting: () => this.settings.nextCommand(),
    });
    this.settings = new SettingsSender(config, this.queue, emit);
    this.folding = new Folding(this.queue, clock, emit);
    this.power = new Power(options.power, this.queue, clock, emit, () => this.folding.interrupt());
    this.presence = new Presence(clock, emit);
    this.heartbeat = new Heartbeat({
      clock,
      ping: () => this.queue.write(PING),
      onAnswered: () => this.answered(),
      onSilent,
    });
  }

  probe(): void {
    this.heartbeat.probe();
  }

  /** Timers freeze while the app is off the screen, so nothing is judged until the next probe. */
  pause(): void {
    this.state = 'paused';
    this.heartbeat.stop();
    this.power.leaveScreen();
    this.folding.withdraw();
    this.presence.stop();
  }

  close(): void {
    this.state = 'closed';
    this.queue.close();
    this.heartbeat.stop();
    this.power.close();
    this.folding.close();
    this.settings.close();
    this.presence.stop();
    this.setVoltage(null);
  }

  update(config: BarConfig, pinned: boolean): Promise<Delivery> {
    this.config = config;
    if (this.state === 'answering') this.watchModules();
    if (config.bar.foldingType === 'none') this.folding.withdraw();
    return this.settings.update(config, pinned);
  }

  resend(): void {
    if (this.ready) void this.sync();
  }

  repeatMode(): void {
    if (this.ready) this.settings.repeatMode();
  }

  switchOn(): void {
    if (this.ready) this.power.switchOn();
  }

  moveWings(direction: FoldDirection): void {
    const folds = this.config.bar.foldingType !== 'none';
    if (this.ready && folds && isPowerSurely(this.power.report, 'on')) this.folding.move(direction);
  }

  receive(frame: BarFrame): void {
    switch (frame.type) {
      case 'pong':
        return this.heartbeat.pong();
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
        if (this.config.modules.some(({ address }) => address === frame.address))
          this.presence.heard(frame);
        else if (frame.present) this.settings.switchOffUnlisted(frame.address);
    }
  }

  private get ready(): boolean {
    return this.state === 'answering' && this.settings.phase === 'working';
  }

  private answered(): void {
    const first = this.state === 'new';
    this.state = 'answering';
    // The sync starts first, so that no control is ever enabled ahead of it.
    if (first) void this.sync();
    this.watchModules();
    this.options.onAnswered();
  }

  private async sync(): Promise<void> {
    if (this.power.report.confirmed === 'unknown') {
      this.settings.awaitPowerOff();
      const outcome = await this.power.ensureOff();
      if (!outcome || this.state === 'closed') return;
      if (outcome.type !== 'acknowledged') return this.settings.abandonSync(outcome);
    }
    this.settings.sync();
  }

  private watchModules(): void {
    this.presence.watch(this.config.modules.map(({ address }) => address));
  }

  private setVoltage(volts: number | null): void {
    if (volts !== this.volts) this.options.emit({ type: 'voltage', volts });
    this.volts = volts;
  }
}
