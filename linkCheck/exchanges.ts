import { type Answer } from '@/link/barFrames';
import { MAX_SEQUENCE, PING } from '@/link/protocol';

const ANSWER_TIMES_KEPT = 50;
/** Numbers wrap round. One that was last used this many commands ago begins a new command. */
const NUMBER_REUSED_AFTER = MAX_SEQUENCE / 2;

export type AnswerTime = { usualMs: number; slowestMs: number };

class AnswerTimes {
  private readonly latest: number[] = [];

  add(ms: number): void {
    this.latest.push(Math.round(ms));
    if (this.latest.length > ANSWER_TIMES_KEPT) this.latest.shift();
  }

  get summary(): AnswerTime | null {
    const sorted = [...this.latest].sort((a, b) => a - b);
    const usualMs = sorted[Math.floor(sorted.length / 2)];
    return usualMs === undefined ? null : { usualMs, slowestMs: Math.max(...sorted) };
  }
}

/** `sentAt` is null once the answer has come, or a repeat has left it open which write it answers. */
type Command = { frame: string; ordinal: number; sentAt: number | null };

/** Matches the app's frames with the bar's answers, to count retries and to time the bar. */
export class Exchanges {
  private commands = 0;
  private retries = 0;
  private refusals = 0;
  private readonly bySequence = new Map<number, Command>();
  private readonly commandTimes = new AnswerTimes();
  private readonly pingTimes = new AnswerTimes();
  private pings = { unanswered: 0, sentAt: 0 };

  sent(frame: string, now: number): void {
    if (frame === PING) {
      this.pings = { unanswered: this.pings.unanswered + 1, sentAt: now };
      return;
    }
    const sequence = parseInt(frame.slice(1), 10);
    const earlier = this.bySequence.get(sequence);
    if (earlier?.frame === frame && this.commands - earlier.ordinal < NUMBER_REUSED_AFTER) {
      this.retries += 1;
      earlier.sentAt = null;
    } else {
      this.bySequence.set(sequence, { frame, ordinal: ++this.commands, sentAt: now });
    }
  }

  answered({ type, sequence }: Answer, now: number): void {
    if (type === 'nak') this.refusals += 1;
    const command = this.bySequence.get(sequence);
    if (!command || command.sentAt === null) return;
    this.commandTimes.add(now - command.sentAt);
    command.sentAt = null;
  }

  ponged(now: number): void {
    if (this.pings.unanswered === 1) this.pingTimes.add(now - this.pings.sentAt);
    this.pings.unanswered = 0;
  }

  get figures() {
    const { commands, retries, refusals } = this;
    const answerTime = this.commandTimes.summary ?? this.pingTimes.summary;
    return { commands, retries, refusals, answerTime };
  }
}
