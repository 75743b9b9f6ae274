import type { BarLink } from './barLink';
import { type Clock, Timer } from './clock';
import {
  type Answer,
  BAR_BUFFER_BYTES,
  bytesOnWire,
  MAX_SEQUENCE,
  numbered,
  PING,
  POWER_OFF,
} from './protocol';

export const EVERY_SLOT = '*';

const REPLACEABLE_AFTER_MS = 300;
const RETRY_AFTER_MS = 1500;
const RETRIES = 2;
const GIVE_UP_AFTER_MS = RETRY_AFTER_MS * (RETRIES + 1);

const PING_BYTES = bytesOnWire(PING);
const POWER_OFF_BYTES = bytesOnWire(numbered(MAX_SEQUENCE, POWER_OFF));

/** `mayHaveApplied`: an earlier write went unanswered, and only its ACK may have been lost. */
export type Failure =
  | { type: 'refused'; reason: string; mayHaveApplied: boolean }
  | { type: 'unanswered'; mayHaveApplied: true };
export type Outcome = { type: 'acknowledged' } | Failure;

export type Command = {
  /** A slot has one live command; a newer one replaces it. */
  slot: string;
  text: string;
  onWrite?(): void;
  /** Runs once, unless the command is replaced or cancelled first. */
  onOutcome(outcome: Outcome): void;
};

type Live = {
  command: Command;
  frame: string;
  /** The commands that this one replaced and that are still unanswered, then this one. */
  unanswered: { sequence: number; writtenAt: number }[];
  repeated: boolean;
  retryDue: boolean;
  timers: { fresh: Timer; retry: Timer; giveUp: Timer };
};

type Options = {
  link: BarLink;
  clock: Clock;
  nextSequence(): number;
  isPowerOff(): boolean;
  /** Settings are asked for as late as possible, so that only the latest value is written. */
  nextSetting(): Command | undefined;
};

/** One connection's writes: numbers them, keeps them within the bar's buffer, retries, gives up. */
export class CommandQueue {
  private readonly live = new Map<string, Live>();
  private readonly waiting = new Map<string, Command>();
  private writesUnderWay = 0;
  private judgedSlot = EVERY_SLOT;
  private closed = false;

  constructor(private readonly options: Options) {}

  /** Skips the queue and the wait for room. */
  sendNow(command: Command): void {
    const { clock, nextSequence } = this.options;
    const replaced = this.live.get(command.slot);
    this.cancel(command.slot);
    const sequence = nextSequence();
    const live: Live = {
      command,
      frame: numbered(sequence, command.text),
      unanswered: [...(replaced?.unanswered ?? []), { sequence, writtenAt: clock.now() }],
      repeated: replaced !== undefined,
      retryDue: false,
      timers: { fresh: new Timer(clock), retry: new Timer(clock), giveUp: new Timer(clock) },
    };
    // Registered before the write, so that an instant ACK finds it.
    this.live.set(command.slot, live);
    live.timers.fresh.start(REPLACEABLE_AFTER_MS, () => this.pump());
    this.scheduleRetry(live, RETRIES);
    this.scheduleGiveUp(live);
    command.onWrite?.();
    this.write(live.frame);
  }

  /** Waits for room, ahead of every setting. */
  enqueue(command: Command): void {
    this.waiting.set(command.slot, command);
    this.pump();
  }

  /** Returns whether the slot's command had been written. */
  cancel(slot: string): boolean {
    this.waiting.delete(slot);
    Object.values(this.live.get(slot)?.timers ?? {}).forEach((timer) => timer.stop());
    return this.live.delete(slot);
  }

  /** Writes the slot's command no more. Returns whether an answer to it is still awaited. */
  stopWriting(slot: string): boolean {
    this.waiting.delete(slot);
    const live = this.live.get(slot);
    if (!live) return false;
    live.timers.retry.stop();
    live.retryDue = false;
    return true;
  }

  /** Commands in other slots wait for their verdict: their answers may lie behind frozen timers. */
  judgeSilenceIn(slot: string): void {
    this.judgedSlot = slot;
    this.live.forEach((live) => this.scheduleGiveUp(live));
  }

  liveIn(slot: string): { text: string; replaceable: boolean } | undefined {
    const live = this.live.get(slot);
    return live && { text: live.command.text, replaceable: !live.timers.fresh.running };
  }

  answer(answer: Answer): void {
    for (const live of this.live.values()) {
      const index = live.unanswered.findIndex(({ sequence }) => sequence === answer.sequence);
      if (index < 0) continue;
      live.unanswered.splice(0, index + 1);
      // The answer to a replaced command settles nothing, but shows that the bar is not silent.
      if (live.unanswered.length > 0) return this.scheduleGiveUp(live);
      return this.settle(
        live,
        answer.type === 'ack'
          ? { type: 'acknowledged' }
          : { type: 'refused', reason: answer.reason, mayHaveApplied: live.repeated },
      );
    }
  }

  /** Hands the radio one write at a time, so that Power off never finds a queue inside it. */
  pump(): void {
    if (this.closed || this.writesUnderWay > 0) return;
    const retry = [...this.live.values()].find((live) => live.retryDue);
    if (retry) {
      retry.retryDue = false;
      retry.repeated = true;
      return this.write(retry.frame);
    }
    const [gesture] = this.waiting.values();
    const command = gesture ?? this.options.nextSetting();
    if (command && this.hasRoomFor(command)) this.sendNow(command);
  }

  write(frame: string): void {
    this.writesUnderWay += 1;
    // A failed write is a lost frame, which the retries and the heartbeat already deal with.
    const done = () => {
      this.writesUnderWay -= 1;
      this.pump();
    };
    this.options.link.send(frame).then(done, done);
  }

  close(): void {
    this.closed = true;
    for (const slot of this.live.keys()) this.cancel(slot);
  }

  private hasRoomFor({ slot, text }: Command): boolean {
    let bytes = PING_BYTES + (this.options.isPowerOff() ? 0 : POWER_OFF_BYTES);
    for (const [other, { frame }] of this.live) if (other !== slot) bytes += bytesOnWire(frame);
    return bytes + bytesOnWire(numbered(MAX_SEQUENCE, text)) <= BAR_BUFFER_BYTES;
  }

  private scheduleRetry(live: Live, retriesLeft: number): void {
    live.timers.retry.start(RETRY_AFTER_MS, () => {
      if (retriesLeft > 1) this.scheduleRetry(live, retriesLeft - 1);
      live.retryDue = true;
      this.pump();
    });
  }

  /** Counts from the oldest unanswered write, so that tapping on does not put off the verdict. */
  private scheduleGiveUp(live: Live): void {
    if (![EVERY_SLOT, live.command.slot].includes(this.judgedSlot))
      return live.timers.giveUp.stop();
    const now = this.options.clock.now();
    const silentFor = now - (live.unanswered[0]?.writtenAt ?? now);
    live.timers.giveUp.start(Math.max(0, GIVE_UP_AFTER_MS - silentFor), () =>
      this.settle(live, { type: 'unanswered', mayHaveApplied: true }),
    );
  }

  private settle({ command }: Live, outcome: Outcome): void {
    this.cancel(command.slot);
    command.onOutcome(outcome);
    this.pump();
  }
}
