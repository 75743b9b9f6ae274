import type { FoldDirection, Mode } from '@/domain/choices';
import type { BarConfig } from '@/domain/schemas';

import type { BarLink } from './barLink';
import type { Delivery } from './batches';
import type { Clock } from './clock';
import { CommandQueue, EVERY_SLOT } from './commandQueue';
import { type Emit, isPowerSurely, type PowerReport } from './events';
import { Folding } from './folding';
import { Heartbeat } from './heartbeat';
import { Power, POWER_SLOT } from './power';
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
  /** `silentMs` is the time since the previous PONG on this connection. */
  onAnswered(silentMs: number): void;
  onSilent(): void;
};

/** One radio connection. No command, timer or confirmation outlives it. */
export class Connection {
  readonly power: Power;

  private state: 'new' | 'answering' | 'paused' | 'closed' = 'new';
  private volts: number | null = null;
  private readonly queue: CommandQueue;
  private readonly settings: SettingsSender;
  private readonly folding: Folding;
  private readonly presence: Presence;
  private readonly heartbeat: Heartbeat;

  constructor(private readonly options: Options) {
    const { link, clock, emit, config, nextSequence, onSilent } = options;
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
      onAnswered: (silentMs) => this.answered(silentMs),
      onSilent,
    });
  }

  get config(): BarConfig {
    return this.settings.config;
  }

  probe(): void {
    this.heartbeat.probe();
  }

  /** Timers freeze while the app is off the screen, so nothing is judged until the next probe. */
  pause(): void {
    this.state = 'paused';
    this.heartbeat.stop();
    // A false verdict on power only switches the bar off, and a late one could leave it running.
    this.queue.judgeSilenceIn(POWER_SLOT);
    this.presence.stop();
  }

  leaveScreen(): void {
    this.power.leaveScreen();
    this.folding.withdraw();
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

  update(config: BarConfig, final: boolean): Promise<Delivery> {
    if (config.bar.foldingType === 'none') this.folding.withdraw();
    const delivery = this.settings.update(config, final);
    if (this.state === 'answering') this.watchModules();
    return delivery;
  }

  resend(): void {
    if (this.ready) void this.sync();
  }

  /** Does nothing for a mode that is still being stored, which is sent once it is. */
  repeatMode(mode: Mode): void {
    if (this.ready && this.config.bar.mode === mode) this.settings.repeatMode();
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

  private answered(silentMs: number): void {
    const first = this.state === 'new';
    this.state = 'answering';
    this.queue.judgeSilenceIn(EVERY_SLOT);
    // The sync starts first, so that no control is ever enabled ahead of it.
    if (first) void this.sync();
    this.watchModules();
    this.options.onAnswered(silentMs);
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
