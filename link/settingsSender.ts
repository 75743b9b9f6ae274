import type { BarConfig } from '@/domain/schemas';
import type { Setting } from '@/domain/settings';

import { Batches, type Delivery } from './batches';
import type { Command, CommandQueue, Failure } from './commandQueue';
import { type Emit, NOTHING_CONFIRMED } from './events';
import { ForkPair } from './forkPair';
import { isForkHeight, Ledger, withPartners } from './ledger';
import { settingCommand } from './protocol';

const MODE = 'mode';
const slotOf = (key: string) => (isForkHeight(key) ? 'forks' : key);

/** Sends the difference between what the bar should hold and what it has confirmed. */
export class SettingsSender {
  phase: 'awaitingPowerOff' | 'syncing' | 'working' = 'awaitingPowerOff';

  private readonly ledger: Ledger;
  private readonly forks: ForkPair;
  private readonly batches = new Batches();
  /** Put back after silence; sent again once the bar acknowledges anything. */
  private readonly parked = new Set<string>();
  /** Failed with nothing to go back to; sent again by Resend. True if the bar was asked. */
  private readonly failed = new Map<string, boolean>();

  constructor(
    config: BarConfig,
    private readonly queue: CommandQueue,
    private readonly emit: Emit,
  ) {
    this.ledger = new Ledger(config);
    this.forks = new ForkPair(this.ledger.isConfirmed);
  }

  get config(): BarConfig {
    return this.ledger.config;
  }

  awaitPowerOff(): void {
    this.phase = 'awaitingPowerOff';
    this.publish();
  }

  /** Sends all that is not confirmed. What failed goes last, so that it cannot stall the rest again. */
  sync(): void {
    const keys = [...new Set([...this.failed.keys(), ...this.ledger.wanted.keys()])];
    const wasAsked = (key: string) => this.failed.get(key) === true;
    this.phase = 'syncing';
    this.send(
      [...keys.filter((key) => !wasAsked(key)), ...keys.filter(wasAsked)],
      () => (this.phase = 'working'),
    );
  }

  abandonSync(failure: Failure): void {
    this.phase = 'working';
    this.fail([...this.ledger.wanted.keys()], undefined, failure);
  }

  /** With `final`, a failure does not put the changed values back. */
  update(config: BarConfig, final = false): Promise<Delivery> {
    const { changed, dropped } = this.ledger.want(config);
    if (changed.length + dropped.length === 0) return Promise.resolve('confirmed');
    if (final) this.ledger.dropFallbacks(changed);
    for (const key of dropped) {
      this.queue.cancel(key);
      this.failed.delete(key);
      this.batches.settle(key, 'confirmed');
    }
    return new Promise((resolve) => this.send(changed, resolve));
  }

  repeatMode(): void {
    this.ledger.confirmed.delete(MODE);
    this.send([MODE]);
  }

  switchOffUnlisted(address: number): void {
    if (this.phase !== 'working' || this.ledger.unlisted.has(address)) return;
    this.ledger.unlisted.add(address);
    void this.update(this.ledger.config);
  }

  barAcknowledged(): void {
    if (this.parked.size > 0) this.send([...this.parked]);
  }

  nextCommand(): Command | undefined {
    if (this.phase === 'awaitingPowerOff') return;
    // The mode goes alone: the heights that follow belong to it.
    for (const key of this.batches.has(MODE) ? [MODE] : this.batches.keys()) {
      const command = this.commandFor(key);
      if (command) return command;
    }
  }

  close(): void {
    this.batches.keys().forEach((key) => this.batches.settle(key, 'pending'));
    this.emit({ type: 'settings', report: NOTHING_CONFIRMED });
  }

  private send(keys: string[], onEnd: (delivery: Delivery) => void = () => {}): void {
    const unheld = keys.filter((key) => !this.ledger.isHeld(key));
    for (const key of keys) {
      this.parked.delete(key);
      this.failed.delete(key);
      if (!unheld.includes(key)) this.batches.settle(key, 'confirmed');
    }
    this.batches.open(unheld, onEnd);
    this.publish();
    this.queue.pump();
  }

  private commandFor(key: string): Command | undefined {
    const { wanted } = this.ledger;
    const live = this.queue.liveIn(slotOf(key));
    if (live && !live.replaceable) return;
    if (isForkHeight(key)) {
      const [cut, tear] = [wanted.get('cutHeightMm'), wanted.get('tearHeightMm')];
      const next = cut && tear && this.forks.next(cut, tear, live !== undefined);
      return next && this.command(next.half, next.onWrite);
    }
    const setting = wanted.get(key);
    const command = setting && this.command(setting);
    return command?.text === live?.text ? undefined : command;
  }

  private command(setting: Setting, onWrite?: () => void): Command {
    const { key } = setting;
    const heldBefore = this.ledger.confirmed.get(key);
    return {
      slot: slotOf(key),
      text: settingCommand(setting),
      onWrite: () => {
        onWrite?.();
        // A retry of the old mode's height must not land in the new mode.
        if (key === MODE) this.heightKeys().forEach((height) => this.queue.cancel(height));
        if (this.ledger.confirmed.delete(key)) this.publish();
      },
      onOutcome: (outcome) => {
        if (outcome.type === 'acknowledged') return this.confirm(setting);
        if (!outcome.mayHaveApplied && heldBefore !== undefined)
          this.ledger.confirmed.set(key, heldBefore);
        const endsBatch = outcome.type === 'unanswered' || key === MODE;
        this.fail(
          withPartners([key, ...(endsBatch ? this.batches.matesOf(key) : [])]),
          setting,
          outcome,
        );
      },
    };
  }

  private confirm(setting: Setting): void {
    this.ledger.confirm(setting);
    this.forks.acknowledged(setting);
    if (setting.key === MODE) {
      // What the bar does with its heights when the mode changes is not known.
      const heights = this.heightKeys();
      heights.forEach((key) => this.ledger.forget(key));
      this.batches.addBeside(MODE, heights);
    }
    if (this.ledger.isHeld(setting.key)) {
      for (const key of withPartners([setting.key])) {
        this.failed.delete(key);
        this.batches.settle(key, 'confirmed');
      }
      if ('address' in setting && this.ledger.unlisted.has(setting.address)) {
        this.emit({ type: 'unlistedSwitchedOff', address: setting.address });
      }
    }
    this.publish();
  }

  private fail(keys: string[], culprit: Setting | undefined, failure: Failure): void {
    const { undo, moved } = this.ledger.revert(keys);
    const stuck = keys.filter((key) => !moved.includes(key) && !this.ledger.isHeld(key));
    if (keys.some(isForkHeight)) this.forks.drop(culprit?.key);
    for (const key of new Set([...keys, ...moved])) {
      const asked = this.queue.cancel(slotOf(key)) || key === culprit?.key;
      if (stuck.includes(key)) this.failed.set(key, asked);
      this.batches.settle(key, stuck.includes(key) ? 'incomplete' : 'reverted');
    }
    const silent = failure.type === 'unanswered';
    if (silent) moved.forEach((key) => this.parked.add(key));
    this.publish();
    if (undo) this.emit({ type: 'reverted', undo });
    const type = stuck.length > 0 && moved.length === 0 ? 'syncFailed' : 'commandFailed';
    this.emit({
      type,
      command: culprit ? { kind: 'setting', setting: culprit } : { kind: 'powerOff' },
      failure,
    });

    if (!silent) this.send(moved);
  }

  private heightKeys(): string[] {
    return [...this.ledger.wanted.values()]
      .filter(({ name }) => name === 'initialHeight')
      .map(({ key }) => key);
  }

  private publish(): void {
    const { confirmed, wanted, isConfirmed } = this.ledger;
    const unconfirmed = (keys: Iterable<string>) =>
      [...keys].flatMap((key) => wanted.get(key) ?? []).filter((setting) => !isConfirmed(setting));
    this.emit({
      type: 'settings',
      report: {
        syncing: this.phase !== 'working',
        confirmed: Object.fromEntries(confirmed),
        failed: unconfirmed(this.failed.keys()).map((setting) => ({ ...setting, failure: null })),
        inDoubt: unconfirmed(this.parked),
      },
    });
  }
}
