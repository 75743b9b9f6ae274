import { BarBuffer, type Write } from './barBuffer';
import type { BarLink } from './barLink';
import type { Clock } from './clock';
import {
  BAR_BUFFER_BYTES,
  bytesOnWire,
  kindOf,
  MAX_SEQUENCE,
  numbered,
  PING,
  POWER_OFF,
} from './protocol';

const PING_BYTES = bytesOnWire(PING);
const LONGEST_POWER_OFF = numbered(MAX_SEQUENCE, POWER_OFF);
const POWER_OFF_BYTES = bytesOnWire(LONGEST_POWER_OFF);
const MOST_PINGS_BEHIND_A_COMMAND = 3;
const MOST_PINGS_TO_A_QUIET_BAR = 4;

type Options = {
  link: BarLink;
  clock: Clock;
  isPowerOff(): boolean;
  /** The radio has taken a write, and can take the next. */
  onFree(): void;
  /** A frame was lost, or answered far later than usual. */
  onHitch(write: Write): void;
};

/** Writes frames, and says when the bar has room for one more. */
export class Wire {
  readonly buffer: BarBuffer;
  private writesUnderWay = 0;
  private pingDue = false;

  constructor(private readonly options: Options) {
    this.buffer = new BarBuffer(options.clock, options.onHitch);
  }

  /** The radio gets one write at a time, so that Power off never finds a queue inside it. */
  get isFree(): boolean {
    return this.writesUnderWay === 0;
  }

  /** `onRecorded` runs before the radio has the frame, so that an instant ACK finds its command. */
  write(
    frame: string,
    sequence: number | null,
    onRecorded?: (write: Write) => void,
  ): Promise<void> {
    const write = this.buffer.add(frame, sequence);
    this.writesUnderWay += 1;
    onRecorded?.(write);
    // A failed write is a lost frame, which the retries and the heartbeat already deal with.
    const done = () => {
      this.writesUnderWay -= 1;
      this.options.onFree();
    };
    return this.options.link.send(frame).then(done, done);
  }

  /** Whether the frame fits, with room left for a PING and for Power off. */
  fits(frame: string): boolean {
    const frames = [frame, ...this.buffer.queued.map((write) => write.frame)];
    const needsPowerOff =
      !this.options.isPowerOff() && !frames.some((each) => each.endsWith(POWER_OFF));
    const reserved =
      (frames.includes(PING) ? 0 : PING_BYTES) + (needsPowerOff ? POWER_OFF_BYTES : 0);
    // A repeat of Power off must not wait for commands that were most likely lost.
    const used = frame.endsWith(POWER_OFF) ? this.buffer.likelyBytes : this.buffer.bytes;
    return used + bytesOnWire(frame) + reserved <= BAR_BUFFER_BYTES;
  }

  /** Whether the frame fits, and this bar's pace allows it behind what the bar is working on. */
  hasRoomFor(frame: string): boolean {
    const { commands, pings, pace, isStale, isOverdue } = this.buffer;
    const inWork = commands.filter((write) => !isStale(write)).map(({ kind }) => kind);
    const inTurn =
      inWork.length === 0 || [kindOf(frame), ...inWork].every((kind) => pace.allowsOverlap(kind));
    return (
      inTurn &&
      (!(pace.refusesWhileBusy || pace.losesWhatFollowsPing) || pings.every(isOverdue)) &&
      this.fits(frame)
    );
  }

  /** A slow bar would start on it no sooner, and its buffer may hold only one command. */
  get hasRoomForPowerOff(): boolean {
    const { commands, pace, isOverdue } = this.buffer;
    const isOnItsWay = commands.some(({ frame }) => frame.endsWith(POWER_OFF));
    const inTurn = commands.every((write) => isOverdue(write) || !pace.isSlow(write.kind));
    const isRoomKept = !isOnItsWay && !this.options.isPowerOff();
    return inTurn && (isRoomKept || this.fits(LONGEST_POWER_OFF));
  }

  get isPongStillDue(): boolean {
    const { pings, commands, pace, isOverdue, hasCome } = this.buffer;
    const isWorking = !commands.every(isOverdue) && commands.some(({ kind }) => pace.isSlow(kind));
    return isWorking || pings.some(({ startedAt }) => !hasCome(startedAt + 1.5 * pace.pongMs));
  }

  requestPing(): void {
    this.pingDue = true;
  }

  /**
   * Writes the heartbeat's PING between two commands, where even a busy bar hears it. A bar that
   * has answered nothing for long gets it all the same.
   */
  writeDuePing(): boolean {
    const { queued, commands, pace, isOverdue, isStale } = this.buffer;
    const inTurn = commands.every((write) => isOverdue(write) || pace.allowsOverlap(write.kind));
    const stalled = queued[0] === undefined || isStale(queued[0]);
    return this.pingIf(this.pingDue && (stalled || (inTurn && this.fits(PING))));
  }

  /** The PONG to a PING behind overdue commands shows that they no longer take up room. */
  pingBehindOverdue(): boolean {
    const { queued, commands, pings, isOverdue } = this.buffer;
    const stuck = commands.length > 0 && queued.every(isOverdue);
    return this.pingIf(stuck && pings.length < MOST_PINGS_BEHIND_A_COMMAND && this.fits(PING));
  }

  pingQuietBar(): void {
    const { commands, pings } = this.buffer;
    const idle = this.isFree && commands.length === 0;
    this.pingIf(idle && pings.length < MOST_PINGS_TO_A_QUIET_BAR && this.fits(PING));
  }

  private pingIf(wanted: boolean): boolean {
    if (!wanted) return false;
    this.pingDue = false;
    void this.write(PING, null);
    return true;
  }
}
