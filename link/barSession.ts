import { LINK_MS } from '@/domain/linkTimings';
import type { BarConfig } from '@/domain/schemas';
import type { Setting } from '@/domain/settings';

import { BarConnection } from './barConnection';
import { type BarLink, failureOf } from './barLink';
import { type Clock, stopwatch, Timer } from './clock';
import {
  type ConnectFailure,
  type Emit,
  type LinkStatus,
  mayBeRunning,
  type SettingVerdict,
  UNKNOWN_POWER,
} from './events';
import { parseFrame } from './barFrames';
import { numbered, POWER_OFF, sequenceAfter } from './protocol';
import { stillPending } from './settingBook';

/** Keeps the app connected to one bar, through as many connections as that takes. */
export class BarSession {
  private status: LinkStatus = 'idle';
  private failure: ConnectFailure | null = null;
  private target: { config: BarConfig; deviceId: string } | null = null;
  private connection: BarConnection | null = null;
  /** The attempt under way, from the radio's connect to the bar's first PONG. */
  private attempt: { beganAt: number } | null = null;
  private onScreen = true;
  /** Tells how long monitoring has been paused. */
  private paused: (() => number) | null = null;
  private power = UNKNOWN_POWER;
  private readonly numbering = { last: 0 };
  /** The latest ACK to arrive after its connection had ended. */
  private lastAck: number | null = null;
  private nextTryAt = 0;
  private readonly retry: Timer;
  private readonly reconnectDeadline: Timer;
  private readonly farewell: Timer;

  constructor(
    private readonly link: BarLink,
    private readonly clock: Clock,
    private readonly emit: Emit,
  ) {
    this.retry = new Timer(clock);
    this.reconnectDeadline = new Timer(clock);
    this.farewell = new Timer(clock);
    link.onFrame((line) => {
      if (this.connection) return this.connection.receive(line);
      const frame = parseFrame(line);
      if (frame?.type === 'ack') this.lastAck = frame.sequence;
    });
    link.onState((state, cause = 'unreachable') => {
      if (state === 'connected' || !this.connection) return;
      if (this.attempt) this.attemptFailed(cause);
      else this.reconnectAtOnce();
    });
  }

  /** The connection that takes gestures, once the bar has answered on it. */
  get bar(): BarConnection | null {
    return this.attempt ? null : this.connection;
  }

  /** What the link works towards: the stored configuration, less what the bar has turned down. */
  configOf(barId: string): BarConfig | undefined {
    const config = this.connection?.config ?? this.target?.config;
    return config?.bar.id === barId ? config : undefined;
  }

  open(config: BarConfig, deviceId: string): void {
    this.close();
    this.target = { config, deviceId };
    this.setStatus('connecting');
    if (this.farewell.running) this.retry.start(LINK_MS.farewell, () => void this.tryNow());
    else void this.tryNow();
  }

  /** A bar that may be running is sent Power off first. */
  close(failure: ConnectFailure | null = null): void {
    this.failure = failure;
    this.setStatus('idle');
    if (!this.target) return;
    this.target = null;
    this.stopTrying();
    if (this.connection && mayBeRunning(this.connection.power.report)) this.switchOffAndHangUp();
    else if (!this.farewell.running) this.hangUp();
    this.power = UNKNOWN_POWER;
    this.emit({ type: 'power', report: this.power });
  }

  /** Takes a configuration that has been stored. */
  update(config: BarConfig): void {
    if (this.target?.config.bar.id !== config.bar.id) return;
    this.target.config = config;
    this.connection?.update(config);
  }

  /** Resolves once the bar has decided on each of these settings, or the connection has ended. */
  verdictsOn(barId: string, settings: Setting[]): Promise<SettingVerdict[]> {
    const book = this.configOf(barId) && this.connection?.settings.book;
    return Promise.all(
      settings.map((setting) => book?.verdictOf(setting) ?? stillPending(setting)),
    );
  }

  /** Starts an attempt, unless one is under way: two at once would both fail. */
  async tryNow(): Promise<void> {
    if (!this.target || this.attempt || this.connection || this.paused)
      return this.setStatus(this.status);
    const { deviceId } = this.target;
    const attempt = (this.attempt = { beganAt: this.clock.now() });
    this.farewell.stop();
    this.setStatus(this.status);
    try {
      await this.link.disconnect();
      if (this.attempt === attempt) await this.link.connect(deviceId);
    } catch (error) {
      if (this.attempt === attempt) this.attemptFailed(failureOf(error));
    }
    if (this.attempt === attempt) this.greet(this.target.config);
  }

  /** Monitoring goes on, but nothing switches on or folds until the app is back. */
  leaveScreen(): void {
    this.onScreen = false;
    this.connection?.leaveScreen();
  }

  /** Stops monitoring too. An attempt is kept, since Android's pairing dialog also hides the app. */
  pause(): void {
    this.leaveScreen();
    this.paused ??= stopwatch(this.clock);
    this.stopTrying();
    if (this.bar) this.setStatus('checking');
    this.connection?.pause();
  }

  returnToScreen(): void {
    this.onScreen = true;
    if (!this.paused) return;
    const pausedMs = this.paused();
    this.paused = null;
    if (this.bar && pausedMs > LINK_MS.awayLimit) return this.reconnectAtOnce();
    if (this.status === 'reconnecting') this.startReconnectDeadline();
    if (this.status === 'lost') this.scheduleRetry();
    if (this.connection) this.connection.probe();
    else void this.tryNow();
  }

  private greet(config: BarConfig): void {
    const { link, clock, emit, power, numbering } = this;
    this.connection = new BarConnection({
      link,
      clock,
      emit,
      config,
      power,
      numbering,
      isOnScreen: () => this.onScreen,
      onAnswered: () => {
        this.attempt = null;
        this.failure = null;
        this.stopTrying();
        this.setStatus('connected');
      },
      onLapse: () => this.reconnectAtOnce(),
      onSilent: () => this.barFellSilent(),
      onTrafficChanged: () => this.setStatus(this.status),
    });
    if (!this.paused) this.connection.probe();
  }

  private reconnectAtOnce(): void {
    this.setStatus('reconnecting');
    this.endConnection();
    if (!this.paused) this.startReconnectDeadline();
    void this.tryNow();
  }

  private startReconnectDeadline(): void {
    this.reconnectDeadline.start(LINK_MS.reconnectWithin, () => this.declareLost());
  }

  private barFellSilent(): void {
    const failure = this.connection?.strayText.count ? 'unknownWords' : 'noAnswer';
    if (this.status === 'connecting') return this.close(failure);
    if (this.attempt || this.connection?.strayText.keepsComing) this.failure = failure;
    this.attempt = null;
    this.declareLost();
    // A bar that still hears us is kept running by our PINGs. The screen warns if this fails too.
    this.switchOffAndHangUp();
  }

  private attemptFailed(failure: ConnectFailure): void {
    if (this.status === 'connecting') return this.close(failure);
    const tookMs = this.clock.now() - (this.attempt?.beganAt ?? 0);
    this.failure = failure;
    this.hangUp();
    // Any other cause needs the operator, who should hear of it at once.
    if (this.status !== 'reconnecting' || failure !== 'unreachable') return this.declareLost();
    const waitMs = LINK_MS.reconnectAtMostEvery - tookMs;
    if (waitMs > 0) this.retry.start(waitMs, () => void this.tryNow());
    else void this.tryNow();
  }

  private declareLost(): void {
    this.reconnectDeadline.stop();
    if (this.status !== 'lost') this.scheduleRetry();
    this.setStatus('lost');
  }

  private scheduleRetry(): void {
    this.nextTryAt = this.clock.now() + LINK_MS.retryLostEvery;
    if (this.paused) return;
    this.retry.start(LINK_MS.retryLostEvery, () => {
      this.scheduleRetry();
      void this.tryNow();
    });
  }

  private stopTrying(): void {
    this.retry.stop();
    this.reconnectDeadline.stop();
  }

  private switchOffAndHangUp(): void {
    this.attempt = null;
    this.endConnection();
    const sequence = (this.numbering.last = sequenceAfter(this.numbering.last));
    const write = () => this.link.send(numbered(sequence, POWER_OFF)).catch(() => {});
    this.lastAck = null;
    void write();
    this.farewell.start(LINK_MS.farewell / 2, () => {
      if (this.lastAck !== sequence) void write();
      this.farewell.start(LINK_MS.farewell / 2, () => this.hangUp());
    });
  }

  private hangUp(): void {
    this.attempt = null;
    this.farewell.stop();
    this.endConnection();
    void this.link.disconnect();
  }

  private endConnection(): void {
    const { connection } = this;
    if (!connection) return;
    this.connection = null;
    // What the connection put back may not have been stored yet.
    if (this.target) this.target.config = connection.config;
    connection.close();
    this.power = connection.power.report;
  }

  private setStatus(status: LinkStatus): void {
    this.status = status;
    const watched = status === 'connected' ? this.connection : null;
    this.emit({
      type: 'link',
      report: {
        status,
        nextTryAt: status === 'lost' && !this.attempt ? this.nextTryAt : null,
        failure: this.failure,
        silent: watched?.quiet.silent ?? false,
        unreadable: watched?.strayText.keepsComing ?? false,
      },
    });
  }
}
