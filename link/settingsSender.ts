import { putBack } from '@/domain/putBack';
import type { BarConfig } from '@/domain/schemas';
import { type Setting, settingsOf, unlistedModuleOff } from '@/domain/settings';

import type { Command, Failure } from './command';
import type { CommandQueue } from './commandQueue';
import { type Emit, NOTHING_CONFIRMED } from './events';
import { fallbackOf } from './fallback';
import { ForkPair, isForkHeight, withPartners } from './forkPair';
import { settingCommand } from './protocol';
import { MODE, SendingOrder } from './sendingOrder';
import { SettingBook } from './settingBook';
import { isOpen } from './settingRecord';

const slotOf = (key: string) => (isForkHeight(key) ? 'forks' : key);

type Options = {
  queue: CommandQueue;
  emit: Emit;
  /** Runs after each change, with the number of settings that are still on their way. */
  onProgress(open: number): void;
  onPutBack(failure: Failure): void;
};

/** Sends the difference between what the bar should hold and what it has confirmed. */
export class SettingsSender {
  phase: 'awaitingPowerOff' | 'syncing' | 'working' = 'awaitingPowerOff';
  readonly book = new SettingBook();

  private readonly order = new SendingOrder(this.book);
  private readonly forks = new ForkPair(this.book, (half) =>
    this.options.queue.mayYetBeAnswered(settingCommand(half)),
  );
  /** Addresses that belong to no module, and so should be off. */
  private readonly unlisted = new Set<number>();
  private acknowledgements = 0;
  private takesModes = false;

  constructor(
    public config: BarConfig,
    private readonly options: Options,
  ) {
    this.want(config);
  }

  awaitPowerOff(): void {
    this.phase = 'awaitingPowerOff';
    this.publish();
  }

  /** Sends all that is not confirmed, while the controls wait. */
  sync(): void {
    this.phase = 'syncing';
    this.resend(this.book.keysIn('failed', 'inDoubt'));
  }

  abandonSync(failure: Failure): void {
    this.phase = 'working';
    for (const key of this.book.keysIn('due'))
      this.book.apply(key, { type: 'givenUp', failure: null });
    this.publish();
    this.options.emit({ type: 'syncFailed', command: { kind: 'powerOff' }, failure });
  }

  update(config: BarConfig): void {
    const changed = withPartners(this.want(config));
    this.order.putFirst([...changed]);
    // A height must not reach a bar that may be in the other mode.
    if (this.takesModes && this.heightKeys().some((key) => changed.includes(key)))
      changed.push(MODE);
    this.resend(this.book.keysIn('failed', 'inDoubt').filter((key) => changed.includes(key)));
  }

  /** Sends these again. One that is confirmed goes on showing so. */
  resend(keys: string[]): void {
    for (const key of keys) this.book.apply(key, { type: 'resent' });
    this.publish();
    this.options.queue.advance();
  }

  /** The bar may have restarted, so nothing that it confirmed counts any more. */
  forgetAll(): void {
    this.forks.abandonPair();
    this.forget(this.book.keysWhere(() => true));
    this.resend([]);
  }

  switchOffUnlisted(address: number): void {
    if (this.phase !== 'working' || this.unlisted.has(address)) return;
    this.unlisted.add(address);
    this.update(this.config);
  }

  /** The bar is answering again, so it is given what silence left in doubt. */
  barAcknowledged(): void {
    this.acknowledgements += 1;
    const inDoubt = this.book.keysIn('inDoubt');
    if (inDoubt.length > 0) this.resend(inDoubt);
  }

  nextCommand(): Command | undefined {
    if (this.phase === 'awaitingPowerOff') return;
    for (const setting of this.order.sendable()) {
      const { key } = setting;
      const earlier = this.options.queue.inFlightIn(slotOf(key));
      if (earlier && !earlier.replaceable) continue;
      const next = isForkHeight(key)
        ? this.forks.next(earlier !== undefined)
        : { half: setting, onWrite() {} };
      const command = next && this.commandFor(next.half, next.onWrite);
      if (command && command.text !== earlier?.text) return command;
    }
  }

  close(): void {
    this.book.close();
    this.options.emit({ type: 'settings', report: NOTHING_CONFIRMED });
  }

  /** Returns the keys whose value is new. */
  private want(config: BarConfig): string[] {
    for (const { address } of this.config.modules) this.unlisted.add(address);
    for (const { address } of config.modules) this.unlisted.delete(address);
    this.config = config;
    const settings = [...[...this.unlisted].map(unlistedModuleOff), ...settingsOf(config).values()];
    const written = this.book.keysIn('sent');
    const changed = this.book.want(settings);
    for (const key of written) if (!this.book.get(key)) this.options.queue.cancel(key);
    return changed;
  }

  private commandFor(setting: Setting, onWrite: () => void): Command {
    const { key, value } = setting;
    const acknowledgedBefore = this.acknowledgements;
    return {
      slot: slotOf(key),
      text: settingCommand(setting),
      onWrite: () => {
        onWrite();
        // A retry of the old mode's height must not land in the new mode.
        if (key === MODE) this.heightKeys().forEach((height) => this.options.queue.cancel(height));
        const { held = null } = this.book.get(key) ?? {};
        this.book.apply(key, { type: 'written', value });
        if (key === MODE || (held !== null && held !== value)) this.publish();
      },
      onDropped: (mayHaveApplied) => this.book.apply(key, { type: 'dropped', mayHaveApplied }),
      onOutcome: (outcome) => {
        if (outcome.type === 'acknowledged') return this.confirm(setting);
        const barIsDeaf =
          outcome.type === 'unanswered' && this.acknowledgements === acknowledgedBefore;
        this.fail(setting, outcome, barIsDeaf);
      },
      onLateAck: () => this.overwritten(setting),
    };
  }

  private confirm(setting: Setting): void {
    const { key } = setting;
    this.book.apply(key, { type: 'acknowledged' });
    const { wanted = setting } = this.book.get(key) ?? {};
    if (isForkHeight(key)) this.forks.acknowledged(setting);
    else
      this.book.apply(key, {
        type: 'settled',
        on: wanted.value === setting.value ? wanted : setting,
      });
    // What the bar does with its heights when it is given a mode is not known.
    if (key === MODE) this.forget(this.heightKeys());
    this.takesModes ||= key === MODE;
    if ('address' in setting && this.unlisted.has(setting.address))
      this.options.emit({ type: 'unlistedSwitchedOff', address: setting.address });
    this.publish();
  }

  /** The bar has carried out an old value after the one that it confirmed. */
  private overwritten(old: Setting): void {
    const record = this.book.get(old.key);
    if (!record || record.held === null || record.held === old.value) return;
    if (isForkHeight(old.key)) this.forks.overwritten(old);
    this.forget([old.key]);
    this.publish();
  }

  /** Puts a failed edit back, and gives up on what has nothing to go back to. */
  private fail(culprit: Setting, failure: Failure, barIsDeaf: boolean): void {
    const { book } = this;
    const { queue, emit, onPutBack } = this.options;
    const keys = this.failingWith(culprit.key, barIsDeaf);
    const before = keys.flatMap((key) => book.get(key) ?? []).filter(isOpen);
    book.apply(culprit.key, { type: 'dropped', mayHaveApplied: failure.mayHaveApplied });

    // A bar that takes other values, but not the one that it had confirmed, leaves no way back.
    const noWayBack = !barIsDeaf && book.get(culprit.key)?.fallback?.value === culprit.value;
    const fallbacks = noWayBack
      ? []
      : keys.flatMap((key) => fallbackOf(book, this.config, key) ?? []);
    const goingBack = [
      ...fallbacks.map(({ key }) => key),
      ...this.want(putBack(fallbacks)(this.config)),
    ];
    // The heights belong to the mode and share its fate, unless this firmware takes no mode at all.
    if (culprit.key === MODE && this.takesModes) {
      const heights = this.heightKeys();
      if (failure.mayHaveApplied) this.forget(heights);
      (goingBack.includes(MODE) ? goingBack : keys).push(...heights);
    }

    const ended = new Set([...keys, ...goingBack]);
    if (keys.some(isForkHeight)) this.forks.abandonPair();
    for (const key of ended) queue.cancel(slotOf(key));
    for (const key of ended) {
      const record = book.get(key);
      if (record && goingBack.includes(key))
        book.apply(key, { type: 'putBack', to: record.wanted, failure });
      else if (record && isOpen(record))
        book.apply(key, { type: 'givenUp', failure: key === culprit.key ? failure : null });
    }

    // Publishing can start a resend, which changes the states again.
    const endStates = new Map(keys.map((key) => [key, book.get(key)?.state]));
    if (fallbacks.length > 0) {
      emit({ type: 'reverted', to: fallbacks });
      onPutBack(failure);
    }
    this.publish();
    for (const { wanted, fallback, sent } of before) {
      const command = { kind: 'setting', setting: wanted } as const;
      const state = endStates.get(wanted.key);
      // A value that was changed and changed back has failed only if the bar may hold the other.
      const mayHoldOther = state !== 'confirmed' && sent !== null && sent !== wanted.value;
      if (state === 'failed') emit({ type: 'syncFailed', command, failure });
      else if (wanted.value !== fallback?.value || mayHoldOther)
        emit({ type: 'commandFailed', command, failure });
    }
  }

  /** A deaf bar ends the whole edit. Otherwise one setting's failure holds back no other. */
  private failingWith(key: string, barIsDeaf: boolean): string[] {
    const canGoBack = fallbackOf(this.book, this.config, key) !== undefined;
    if (!canGoBack && this.forks.isUnknown) return [key];
    const mates = barIsDeaf && canGoBack ? this.order.matesOf(key) : [];
    const following = key === MODE ? this.heightKeys() : [];
    return withPartners([key, ...mates.filter((mate) => !following.includes(mate))]);
  }

  private forget(keys: string[]): void {
    for (const key of keys) this.options.queue.cancel(slotOf(key));
    for (const key of keys) this.book.apply(key, { type: 'forgotten' });
  }

  private heightKeys(): string[] {
    return this.book.keysWhere(({ wanted }) => wanted.name === 'initialHeight');
  }

  private publish(): void {
    const open = this.book.keysWhere(isOpen).length;
    if (this.phase === 'syncing' && open === 0) this.phase = 'working';
    const report = { syncing: this.phase !== 'working', ...this.book.report() };
    this.options.emit({ type: 'settings', report });
    this.book.announceVerdicts();
    this.options.onProgress(open);
  }
}
