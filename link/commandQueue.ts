import { LINK_MS } from '@/domain/linkTimings';

import type { Write } from './barBuffer';
import { type Clock, Timer } from './clock';
import { type Command, CommandInFlight, type Outcome } from './command';
import { type Answer } from './barFrames';
import { numbered, sequenceAfter } from './protocol';
import type { Wire } from './wire';

/** The last number used. It carries on across connections, so that an old ACK confirms nothing new. */
export type Numbering = { last: number };

type Options = {
  wire: Wire;
  clock: Clock;
  numbering: Numbering;
  /** Settings are asked for as late as possible, so that only the latest value is written. */
  nextSetting(): Command | undefined;
};

/** One connection's commands: which is written next, and which one an answer belongs to. */
export class CommandQueue {
  private readonly inFlight = new Map<string, CommandInFlight>();
  private readonly waiting = new Map<string, Command>();
  /** By number, also after a command has ended, since its ACK may still come. */
  private readonly written = new Map<
    number,
    { command: Command; unanswered: number; at: number }
  >();
  private readonly nextLook: Timer;
  /** While set, no PING goes out, and silence is judged in this slot alone. */
  private pausedBut: string | null = null;
  private closed = false;

  constructor(private readonly options: Options) {
    this.nextLook = new Timer(options.clock);
  }

  /** For Power off, which waits for neither the queue nor the radio. */
  sendNow(command: Command): void {
    if (!this.options.wire.hasRoomForPowerOff) return this.enqueue(command);
    this.start(command);
    this.advance();
  }

  /** Waits for room, ahead of every setting. */
  enqueue(command: Command): void {
    this.waiting.set(command.slot, command);
    this.advance();
  }

  /** Returns whether the slot's command had been written. */
  cancel(slot: string): boolean {
    const flight = this.inFlight.get(slot);
    this.waiting.delete(slot);
    this.inFlight.delete(slot);
    flight?.command.onDropped?.(flight.mayHaveApplied);
    return flight !== undefined;
  }

  /** Writes the slot's command no more. Returns whether an answer to it is still awaited. */
  stopWriting(slot: string): boolean {
    this.waiting.delete(slot);
    const flight = this.inFlight.get(slot);
    if (flight) flight.writingStopped = true;
    return flight !== undefined;
  }

  /** A newer value takes a command's place only once the bar has passed over it. */
  inFlightIn(slot: string): { text: string; replaceable: boolean } | undefined {
    const flight = this.inFlight.get(slot);
    if (!flight) return;
    const { command, step, write } = flight;
    const passedOver = step === 'awaitingAnswer' && write.state !== 'queued';
    return { text: command.text, replaceable: passedOver || step === 'retryDue' };
  }

  mayYetBeAnswered(text: string): boolean {
    return this.options.wire.buffer.awaits(text);
  }

  /** Answers may lie behind frozen timers, so the other slots wait for their verdict. */
  pauseAllBut(slot: string): void {
    this.pausedBut = slot;
  }

  resume(): void {
    this.pausedBut = null;
    this.advance();
  }

  answer(answer: Answer): void {
    const written = this.written.get(answer.sequence);
    if (!written) return;
    if (written.unanswered === 0) {
      // A second ACK soon after may mean that the bar got the command twice, and did it twice.
      const isRecent = this.options.clock.now() - written.at < LINK_MS.retryAfter;
      return answer.type === 'ack' && isRecent ? written.command.onLateAck?.() : undefined;
    }
    written.unanswered -= 1;
    const write = this.options.wire.buffer.answered(answer);

    const { command } = written;
    const flight = this.inFlight.get(command.slot);
    if (flight?.command === command) {
      this.end(
        flight,
        answer.type === 'ack' ? flight.acknowledged(write) : flight.refused(answer.reason),
      );
    } else {
      // The answer to a replaced command settles nothing, but shows that the bar is not silent.
      if (flight) flight.silentSince = Math.max(flight.silentSince, flight.write.writtenAt);
      if (flight?.step === 'awaitingProof') flight.step = 'aloneDue';
      if (answer.type === 'ack') command.onLateAck?.();
    }
    this.advance();
  }

  /** Ends the commands that are decided, writes the next frame, and waits for the next deadline. */
  advance(): void {
    const { wire, clock } = this.options;
    if (this.closed) return;
    wire.buffer.expire();
    for (const [slot, flight] of this.inFlight)
      this.end(flight, flight.review(this.pausedBut === null || this.pausedBut === slot));
    if (wire.isFree && !this.closed) this.writeNext();

    const flights = [...this.inFlight.values()];
    const ahead = [
      ...wire.buffer.deadlines,
      ...flights.flatMap(({ repeatAt, giveUpAt, write }) => [
        repeatAt,
        giveUpAt,
        wire.buffer.retryAt(write),
      ]),
    ].filter((moment) => !wire.buffer.hasCome(moment));
    const next = Math.min(...ahead);
    if (next === Infinity || this.closed) this.nextLook.stop();
    else this.nextLook.start(next - clock.now(), () => this.advance());
  }

  close(): void {
    this.closed = true;
    this.nextLook.stop();
    this.inFlight.clear();
  }

  private writeNext(): void {
    const { wire } = this.options;
    const pinging = this.pausedBut === null;
    const isStopping = [...this.waiting.values()].some(({ urgent }) => urgent);
    if (pinging && !isStopping && wire.writeDuePing()) return;
    if (this.writeCommand() || !pinging) return;
    if (!wire.writeDuePing()) wire.pingBehindOverdue();
  }

  /** Returns whether it wrote one. The first in line keeps its place until there is room for it. */
  private writeCommand(): boolean {
    const due = [...this.inFlight.values()].filter(
      (flight) => (flight.step === 'retryDue' || flight.step === 'aloneDue') && flight.mayRepeat,
    );
    const [gesture] = this.waiting.values();
    const next =
      due.find(({ command }) => command.urgent) ??
      gesture ??
      due.find(({ step }) => step === 'aloneDue') ??
      due[0] ??
      this.options.nextSetting();
    if (!next || !this.mayWrite(next)) return false;
    if (next instanceof CommandInFlight) this.repeat(next);
    else this.start(next);
    return true;
  }

  private mayWrite(next: Command | CommandInFlight): boolean {
    const { wire } = this.options;
    const { queued, pings, isOverdue, isStale } = wire.buffer;
    const awaited = [...this.inFlight.values()].filter(
      ({ step, write }) => step === 'awaitingAnswer' && !isStale(write),
    );
    if (!(next instanceof CommandInFlight) && next.urgent) return wire.hasRoomForPowerOff;
    const oneGoesAlone = awaited.some(
      ({ refusal, command, write }) => refusal !== null || (command.urgent && !isOverdue(write)),
    );
    if (!(next instanceof CommandInFlight))
      return !oneGoesAlone && wire.hasRoomFor(this.frameFor(next));

    const { command, step, write } = next;
    if (step === 'aloneDue') {
      if (command.urgent && next.refusal === null) return wire.fits(this.frameFor(command));
      // A bar that refuses while busy may still be working on a command that a PONG has passed.
      const mayBeBusy = next.refusal !== null && awaited.length > 0 && !command.urgent;
      return !mayBeBusy && queued.every(isOverdue) && wire.hasRoomFor(this.frameFor(command));
    }
    if (command.urgent && !wire.buffer.pace.isSlow(write.kind)) return wire.fits(write.frame);
    if (write.ahead === 'ping' && !pings.every(isOverdue)) return false;
    return command.urgent ? wire.fits(write.frame) : !oneGoesAlone && wire.hasRoomFor(write.frame);
  }

  private start(command: Command): void {
    const replaced = this.inFlight.get(command.slot);
    this.cancel(command.slot);
    this.write(command, null, (write) => {
      const inherited =
        command.urgent && replaced?.command.text !== command.text ? undefined : replaced;
      const flight = new CommandInFlight(
        command,
        write,
        this.options.wire.buffer,
        inherited?.silentSince,
      );
      this.inFlight.set(command.slot, flight);
      command.onWrite?.();
    });
  }

  /** An answered number is not used again: a bar that filters repeats would skip the command. */
  private repeat(flight: CommandInFlight): void {
    this.options.wire.buffer.pace.losesWhatFollowsPing ||= flight.write.ahead === 'ping';
    const sequence = flight.step === 'retryDue' ? flight.write.sequence : null;
    this.write(flight.command, sequence, (write) => flight.rewritten(write));
  }

  private write(
    command: Command,
    repeated: number | null,
    onRecorded: (write: Write) => void,
  ): void {
    const { wire, clock, numbering } = this.options;
    const sequence = repeated ?? (numbering.last = this.freeSequence());
    const earlier = repeated === null ? undefined : this.written.get(sequence);
    this.written.set(sequence, {
      command,
      unanswered: (earlier?.unanswered ?? 0) + 1,
      at: clock.now(),
    });
    void wire.write(numbered(sequence, command.text), sequence, (write) => {
      onRecorded(write);
      const awaited = [...this.inFlight.values()].filter(({ step }) => step === 'awaitingAnswer');
      for (const flight of awaited)
        flight.hadCompany = awaited.length > 1 || write.ahead !== 'nothing';
    });
  }

  private frameFor({ text }: Command): string {
    return numbered(this.freeSequence(), text);
  }

  private freeSequence(): number {
    const taken = [...this.inFlight.values()].map(({ write }) => write.sequence);
    let sequence = this.options.numbering.last;
    do sequence = sequenceAfter(sequence);
    while (taken.includes(sequence));
    return sequence;
  }

  private end(flight: CommandInFlight, outcome: Outcome | null): void {
    if (!outcome) return;
    const { command, refusal } = flight;
    this.inFlight.delete(command.slot);
    if (outcome.type === 'acknowledged') {
      if (refusal !== null) this.options.wire.buffer.pace.refusesWhileBusy = true;
      if (this.waiting.get(command.slot)?.text === command.text) this.waiting.delete(command.slot);
    }
    command.onOutcome(outcome);
  }
}
