import { type BarLink, failureOf, type FoundDevice } from '@/link/barLink';
import type { Clock } from '@/link/clock';
import { isEcho, parseFrame } from '@/link/barFrames';

import { Exchanges } from './exchanges';
import { type TrafficLine, TrafficLog } from './trafficLog';

/** `at` is wall time. */
export type Signal = { dbm: number; at: number };

/** What has been seen of one device, over all connections to it in a row. */
const newTally = (deviceId: string | null) => ({
  deviceId,
  exchanges: new Exchanges(),
  connections: 0,
  unreadCount: 0,
  latestUnread: null as string | null,
  latestStats: new Map<number, { present: boolean; line: TrafficLine }>(),
  /** The kinds of line that came on the latest connection. */
  kindsHeard: new Set<TrafficLine['kind']>(),
});

export type Recording = ReturnType<LinkRecorder['read']>;

/**
 * Wraps a `BarLink` and remembers what passes through it. It stays outside the store and tells
 * nobody of a change, so that recording redraws no screen.
 */
export class LinkRecorder implements BarLink {
  private readonly log = new TrafficLog();
  private readonly signals = new Map<string | null, Signal>();
  private tally = newTally(null);
  private connected = false;

  constructor(
    private readonly link: BarLink,
    private readonly clock: Clock,
  ) {
    link.onFrame((text) => this.heard(text));
    link.onState((state) => {
      this.connected = state === 'connected';
      this.note('event', this.connected ? 'Radio connected' : 'Radio disconnected');
      if (!this.connected) return;
      this.tally.connections += 1;
      this.tally.kindsHeard.clear();
      void this.measureSignal();
    });
  }

  scan: BarLink['scan'] = (timeoutMs, options) => this.link.scan(timeoutMs, options);
  onFrame: BarLink['onFrame'] = (callback) => this.link.onFrame(callback);
  onState: BarLink['onState'] = (callback) => this.link.onState(callback);
  disconnect: BarLink['disconnect'] = () => this.link.disconnect();

  connect(deviceId: string): Promise<void> {
    if (deviceId !== this.tally.deviceId) {
      this.tally = newTally(deviceId);
      this.note('event', `Device ${deviceId}`);
    }
    const connecting = this.link.connect(deviceId);
    connecting.catch((error: unknown) => {
      const text = `Could not connect: ${failureOf(error)}`;
      // Lost tries every few seconds, which would push out the lines that show how it began.
      if (this.log.withoutStats.at(-1)?.text !== text) this.note('event', text);
    });
    return connecting;
  }

  send(frame: string): Promise<void> {
    this.note('sent', frame);
    this.tally.exchanges.sent(frame, this.clock.now());
    return this.link.send(frame);
  }

  noteSignal({ id, rssi }: Pick<FoundDevice, 'id' | 'rssi'>): void {
    if (rssi !== null) this.signals.set(id, { dbm: rssi, at: this.clock.wallTime() });
  }

  async measureSignal(): Promise<void> {
    const id = this.tally.deviceId;
    if (id !== null && this.connected && this.link.readSignal)
      this.noteSignal({ id, rssi: await this.link.readSignal() });
  }

  /** A copy of all that is known now. The figures are empty unless they are this device's. */
  read(deviceId: string | null) {
    const isLatest = deviceId !== null && deviceId === this.tally.deviceId;
    const tally = isLatest ? this.tally : newTally(deviceId);
    return {
      ...tally.exchanges.figures,
      connected: isLatest && this.connected,
      connections: tally.connections,
      unreadCount: tally.unreadCount,
      latestUnread: tally.latestUnread,
      kindsHeard: [...tally.kindsHeard],
      latestStats: [...tally.latestStats]
        .map(([address, stat]) => ({ address, ...stat }))
        .sort((a, b) => a.address - b.address),
      services: (isLatest && this.link.services?.()) || null,
      signal: this.signals.get(deviceId) ?? null,
      lines: [...this.log.withoutStats],
      linesWithStats: [...this.log.withStats],
    };
  }

  private heard(text: string): void {
    const { tally } = this;
    const frame = parseFrame(text);
    const noteAs = (kind: TrafficLine['kind']) => {
      tally.kindsHeard.add(kind);
      return this.note(kind, text);
    };
    if (frame?.type === 'stat') {
      tally.latestStats.set(frame.address, { present: frame.present, line: noteAs('stat') });
    } else if (frame) {
      noteAs('read');
      if (frame.type === 'pong') tally.exchanges.ponged(this.clock.now());
      if ('sequence' in frame) tally.exchanges.answered(frame, this.clock.now());
    } else if (isEcho(text)) {
      noteAs('echo');
    } else {
      tally.latestUnread = noteAs('unread').text;
      tally.unreadCount += 1;
    }
  }

  private note(kind: TrafficLine['kind'], text: string): TrafficLine {
    return this.log.add(kind, text, this.clock.wallTime());
  }
}
