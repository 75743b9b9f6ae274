import { LINK_MS, RETRIES } from '@/domain/linkTimings';

import type { BarBuffer, Write } from './barBuffer';

/** `mayHaveApplied`: an earlier write went unanswered, and only its ACK may have been lost. */
export type Failure =
  | { type: 'refused'; reason: string; mayHaveApplied: boolean }
  | { type: 'unanswered'; mayHaveApplied: true };
export type Outcome = { type: 'acknowledged' } | Failure;

export const UNANSWERED: Failure = { type: 'unanswered', mayHaveApplied: true };

export type Command = {
  /** A slot has one command under way; a newer one replaces it. */
  slot: string;
  text: string;
  /** Repeated as soon as its answer is overdue. */
  urgent?: boolean;
  /** Asked before each repeat. */
  mayRepeat?(): boolean;
  onWrite?(): void;
  /** Runs once, unless the command is replaced or cancelled first. */
  onOutcome(outcome: Outcome): void;
  /** Runs instead if it is replaced or cancelled after its write. */
  onDropped?(mayHaveApplied: boolean): void;
  /** The bar carried it out after the app had moved on. */
  onLateAck?(): void;
};

type Step =
  | 'awaitingAnswer'
  /** Waits for room, to be written again with the same number. */
  | 'retryDue'
  /** It was answered among others, and waits to be written once more alone, with a new number. */
  | 'aloneDue'
  /**
   * It was acknowledged, but an overflow may have cut its end off and joined it to the next frame.
   * An answer to that frame shows that it arrived whole.
   */
  | 'awaitingProof';

/** One command from its first write to its outcome. */
export class CommandInFlight {
  step: Step = 'awaitingAnswer';
  /** Other frames were on their way, so a refusal may only mean that the bar was busy. */
  hadCompany = false;
  /** The refusal that it got among others. */
  refusal: string | null = null;
  writingStopped = false;

  /** Writes that the bar has not refused, and so may have carried out. */
  private unrefused = 1;
  /** An overlapped write of it went unanswered, and its first part may still lie in the buffer. */
  private leftPartBehind = false;
  private retriesLeft: number = RETRIES;
  private earlyRepeatsLeft: number;

  constructor(
    readonly command: Command,
    public write: Write,
    private readonly buffer: BarBuffer,
    /** Inherited from a replaced command, so that tapping on does not put off the verdict. */
    public silentSince = write.writtenAt,
  ) {
    this.earlyRepeatsLeft = command.urgent ? RETRIES : 0;
  }

  get mayHaveApplied(): boolean {
    return this.unrefused > 0;
  }

  get mayRepeat(): boolean {
    return !this.writingStopped && (this.command.mayRepeat?.() ?? true);
  }

  /** Time that the bar spent on the frames ahead is not silence. */
  get giveUpAt(): number {
    return this.silentSince + this.write.startedAt - this.write.writtenAt + LINK_MS.giveUpAfter;
  }

  get repeatAt(): number {
    if (this.earlyRepeatsLeft > 0) return this.buffer.overdueAt(this.write);
    // The bar has answered a later command, so waiting for this one is no use.
    const wasCrowdedOut = this.write.state === 'lost' && this.write.ahead === 'command';
    if (wasCrowdedOut && this.retriesLeft === RETRIES) return this.write.startedAt;
    return this.retriesLeft > 0 ? this.buffer.retryAt(this.write) : Infinity;
  }

  rewritten(write: Write): void {
    if (this.step === 'aloneDue') {
      this.silentSince = write.writtenAt;
      this.retriesLeft = RETRIES;
      this.leftPartBehind = false;
    } else {
      this.leftPartBehind ||= this.write.ahead === 'command' && this.buffer.isStale(this.write);
      const waitedForRoom = this.isOwedItsTurn ? write.writtenAt - this.repeatAt : 0;
      this.silentSince += this.write.startedAt - this.write.writtenAt + Math.max(0, waitedForRoom);
      if (this.earlyRepeatsLeft > 0) this.earlyRepeatsLeft -= 1;
      else this.retriesLeft -= 1;
    }
    this.step = 'awaitingAnswer';
    this.write = write;
    this.unrefused += 1;
  }

  /** Like `refused` and `review`, returns the outcome if there is one now. */
  acknowledged(write = this.write): Outcome | null {
    const wasOverlapped = write.ahead === 'command';
    // A line that lost its end lies in the buffer until some later frame supplies a line ending.
    const mayBeCut =
      this.leftPartBehind || (wasOverlapped && (write.wasAnsweredLate || write.state === 'lost'));
    if (!mayBeCut && !(wasOverlapped && write.follower)) return { type: 'acknowledged' };
    this.write = write;
    this.step = mayBeCut ? 'aloneDue' : 'awaitingProof';
    return this.review(false);
  }

  refused(reason: string): Outcome | null {
    this.unrefused -= 1;
    const counts = this.step !== 'aloneDue' && (!this.hadCompany || this.refusal !== null);
    this.refusal = reason;
    this.step = 'aloneDue';
    return counts ? this.failure : this.review(false);
  }

  /** Moves on by the time, and by what has become of the frames around it. */
  review(judgesSilence: boolean): Outcome | null {
    const { follower } = this.write;
    if (this.step === 'awaitingProof' && follower) {
      if (follower.state === 'answered') return { type: 'acknowledged' };
      const mayBeAnswered =
        follower.state === 'queued' ||
        (follower.state === 'passed' && this.buffer.answersInOrder === false);
      // A late PONG may belong to another PING.
      const isTooLate = follower.sequence === null ? this.buffer.isOverdue : this.buffer.isStale;
      if (mayBeAnswered && !isTooLate(follower)) return null;
      this.step = 'aloneDue';
    }
    if (this.step === 'aloneDue') return this.mayRepeat ? null : this.failure;
    const timeIsUp = judgesSilence && this.buffer.hasCome(this.giveUpAt);
    if (this.buffer.hasCome(this.repeatAt) && this.repeatAt < this.giveUpAt) this.step = 'retryDue';
    const awaitsItsTurn = this.step === 'retryDue' && this.isOwedItsTurn && this.mayRepeat;
    return timeIsUp && !awaitsItsTurn ? UNANSWERED : null;
  }

  /** A bar that answers other frames will make room for the retries. Power off is judged on time. */
  private get isOwedItsTurn(): boolean {
    return this.write.state !== 'queued' && !this.command.urgent;
  }

  private get failure(): Failure {
    const { refusal: reason, mayHaveApplied } = this;
    return reason === null ? UNANSWERED : { type: 'refused', reason, mayHaveApplied };
  }
}
