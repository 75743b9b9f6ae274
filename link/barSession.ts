import type { BarConfig } from '@/domain/schemas';

import { type BarLink, failureOf, type LinkFailure } from './barLink';
import type { Delivery } from './batches';
import { type Clock, stopwatch, Timer } from './clock';
import { Connection } from './connection';
import { type Emit, type LinkStatus, UNKNOWN_POWER } from './events';
import { MAX_SEQUENCE, numbered, parseFrame, POWER_OFF } from './protocol';

const RECONNECT_WITHIN_MS = 5000;
const RETRY_EVERY_MS = 5000;
/** Time for the last Power off to leave the radio before it is disconnected. */
const FAREWELL_MS = 300;
// After this long away, or between two PONGs, the bar may have stopped itself.
const AWAY_LIMIT_MS = 6000;
const SILENCE_LIMIT_MS = 8000;

/** Keeps the app connected to one bar, through as many connections as that takes. */
export class BarSession {
  private status: LinkStatus = 'idle';
  private failure: LinkFailure | null = null;
  private target: { config: BarConfig; deviceId: string } | null = null;
  private connection: Connection | null = null;
  /** Stands for the attempt under way, from the radio's connect to the bar's first PONG. */
  private attempt: object | null = null;
  /** Tells how long the app has been off the screen. */
  private away: (() => number) | null = null;
  private power = UNKNOWN_POWER;
  private sequence = 0;
  private nextTryAt = 0;
  private readonly retry: Timer;
  private readonly farewell: Timer;

  constructor(
    private readonly link: BarLink,
    private readonly clock: Clock,
    private readonly emit: Emit,
  ) {
    this.retry = new Timer(clock);
    this.farewell = new Timer(clock);
    link.onFrame((line) => {
      const frame = parseFrame(line);
      if (frame) this.connection?.receive(frame);
    });
    link.onState((state) => {
      if (state === 'connected' || !this.connection) return;
      if (this.attempt) this.attemptFailed('unreachable');
      else this.reconnectAtOnce();
    });
  }

  /** The connection that takes gestures, once the bar has answered on it. */
  get bar(): Connection | null {
    return this.attempt ? null : this.connection;
  }

  open(config: BarConfig, deviceId: string): void {
    this.close();
    this.target = { config, deviceId };
    this.status = 'connecting';
    void this.tryNow();
  }

  close(failure: LinkFailure | null = null): void {
    this.failure = failure;
    this.setStatus('idle');
    if (!this.target) return;
    this.target = null;
    this.retry.stop();
    this.hangUp();
    this.power = UNKNOWN_POWER;
    this.emit({ type: 'power', report: this.power });
  }

  /** Takes a configuration that has been stored. With `final`, a failure puts nothing back. */
  async update(config: BarConfig, final = false): Promise<Delivery> {
    if (this.target?.config.bar.id !== config.bar.id) return 'pending';
    this.target.config = config;
    return this.connection?.update(config, final) ?? 'pending';
  }

  /** Starts an attempt, unless one is under way: two at once would both fail. */
  async tryNow(): Promise<void> {
    if (!this.target || this.attempt || this.connection || this.away)
      return this.setStatus(this.status);
    const { deviceId } = this.target;
    const attempt = (this.attempt = {});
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

  /** Nobody is watching, so Power on and folding are written no more. */
  leaveScreen(): void {
    this.bar?.leaveScreen();
  }

  /** Stops monitoring until the app returns to the screen. */
  pause(): void {
    this.leaveScreen();
    this.away ??= stopwatch(this.clock);
    this.retry.stop();
    if (this.bar) {
      this.setStatus('checking');
      this.bar.pause();
    } else if (this.attempt) {
      this.hangUp();
    }
  }

  returnToScreen(): void {
    if (!this.away) return;
    const awayMs = this.away();
    this.away = null;
    if (this.bar && awayMs <= AWAY_LIMIT_MS) return this.bar.probe();
    if (this.bar || this.status === 'reconnecting') return this.reconnectAtOnce();
    if (this.status === 'lost') this.scheduleRetry();
    void this.tryNow();
  }

  private greet(config: BarConfig): void {
    const { link, clock, emit, power } = this;
    this.connection = new Connection({
      link,
      clock,
      emit,
      config,
      power,
      nextSequence: () => this.nextSequence(),
      onAnswered: (silentMs) => {
        if (silentMs >= SILENCE_LIMIT_MS) return this.reconnectAtOnce();
        this.attempt = null;
        this.failure = null;
        this.retry.stop();
        this.setStatus('connected');
      },
      onSilent: () => this.barFellSilent(),
    });
    this.connection.probe();
  }

  private reconnectAtOnce(): void {
    this.setStatus('reconnecting');
    this.endConnection();
    if (!this.away) this.retry.start(RECONNECT_WITHIN_MS, () => this.declareLost());
    void this.tryNow();
  }

  private barFellSilent(): void {
    if (this.status === 'connecting') return this.close('unreachable');
    if (this.attempt) this.failure = 'unreachable';
    this.attempt = null;
    this.declareLost();
    this.endConnection();
    // A bar that still hears us is kept running by our PINGs. The screen warns if this fails too.
    this.link.send(numbered(this.nextSequence(), POWER_OFF)).catch(() => {});
    this.farewell.start(FAREWELL_MS, () => this.hangUp());
  }

  private attemptFailed(failure: LinkFailure): void {
    if (this.status === 'connecting') return this.close(failure);
    this.failure = failure;
    this.hangUp();
    this.declareLost();
  }

  private declareLost(): void {
    if (this.status !== 'lost') this.scheduleRetry();
    this.setStatus('lost');
  }

  private scheduleRetry(): void {
    this.nextTryAt = this.clock.now() + RETRY_EVERY_MS;
    this.retry.start(RETRY_EVERY_MS, () => {
      this.scheduleRetry();
      void this.tryNow();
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
    connection.close();
    this.power = connection.power.report;
    // What the connection put back may not have been stored yet.
    if (this.target) this.target.config = connection.config;
  }

  private nextSequence(): number {
    this.sequence = (this.sequence % MAX_SEQUENCE) + 1;
    return this.sequence;
  }

  private setStatus(status: LinkStatus): void {
    this.status = status;
    const nextTryAt = status === 'lost' && !this.attempt ? this.nextTryAt : null;
    this.emit({
      type: 'link',
      report: { status, nextTryAt, failure: this.failure, silent: false, unreadable: false },
    });
  }
}
