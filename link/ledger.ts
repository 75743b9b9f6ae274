import { FORK_FIELDS } from '@/domain/choices';
import { inTurn } from '@/domain/edits';
import type { BarConfig, Edit } from '@/domain/schemas';
import {
  changedSettings,
  type Setting,
  type Settings,
  settingsOf,
  type SettingValue,
  unlistedModuleOff,
} from '@/domain/settings';

export const isForkHeight = (key: string) => FORK_FIELDS.some((field) => field === key);

/** Cutting and tearing height are sent, confirmed and put back as one. */
export const withPartners = (keys: string[]): string[] => [
  ...new Set(keys.flatMap((key) => (isForkHeight(key) ? FORK_FIELDS : key))),
];

/** What the bar should hold, beside what it has confirmed on this connection. */
export class Ledger {
  wanted: Settings;
  /** A key is absent from the write of a new value until that value's ACK. */
  readonly confirmed = new Map<string, SettingValue>();
  /** Addresses that belong to no module, and so should be off. */
  readonly unlisted = new Set<number>();
  /** What a failed edit goes back to. A sync finds nothing here, and so puts nothing back. */
  private readonly fallbacks = new Map<string, Setting>();

  constructor(public config: BarConfig) {
    this.wanted = settingsOf(config);
  }

  isConfirmed = ({ key, value }: Setting): boolean => this.confirmed.get(key) === value;

  isHeld(key: string): boolean {
    return withPartners([key]).every(
      (each) => this.confirmed.get(each) === this.wanted.get(each)?.value,
    );
  }

  confirm(setting: Setting): void {
    this.confirmed.set(setting.key, setting.value);
    this.fallbacks.set(setting.key, setting);
    if (this.isHeld(setting.key)) this.fallBackToWanted(withPartners([setting.key]));
  }

  forget(key: string): void {
    this.confirmed.delete(key);
    this.fallbacks.delete(key);
  }

  /** Until the bar confirms these keys, a failure leaves them at their wanted values. */
  dropFallbacks(keys: string[]): void {
    keys.forEach((key) => this.fallbacks.delete(key));
  }

  want(config: BarConfig): { changed: string[]; dropped: string[] } {
    this.config.modules.forEach(({ address }) => this.unlisted.add(address));
    config.modules.forEach(({ address }) => this.unlisted.delete(address));
    const before = this.wanted;
    const switchedOff = [...this.unlisted].map(unlistedModuleOff);
    this.config = config;
    this.wanted = new Map([
      ...switchedOff.map((off) => [off.key, off] as const),
      ...settingsOf(config),
    ]);

    // The same value may now come from another mode, profile or module.
    for (const [key, setting] of this.wanted) {
      if (this.fallbacks.get(key)?.value === setting.value) this.fallbacks.set(key, setting);
    }
    const dropped = [...before.keys()].filter((key) => !this.wanted.has(key));
    dropped.forEach((key) => this.forget(key));
    return {
      changed: withPartners(changedSettings(before, this.wanted).map(({ key }) => key)),
      dropped,
    };
  }

  /** Puts keys back to what the bar last confirmed. `moved` are the keys whose value that changed. */
  revert(keys: string[]): { undo: Edit | null; moved: string[] } {
    const restores = keys
      .filter((key) => this.canGoBack(withPartners([key])))
      .flatMap((key) => this.fallbacks.get(key)?.restore ?? []);
    if (restores.length === 0) return { undo: null, moved: [] };
    const undo = inTurn(...restores);
    const moved = this.want(undo(this.config)).changed;
    // Otherwise a bar that refuses part of each profile would swing between the two for ever.
    this.fallBackToWanted(moved);
    return { undo, moved };
  }

  /** A fallback that leaves its own key as it is belongs to a module that has left that address. */
  private canGoBack(partners: string[]): boolean {
    const fallbacks = partners.flatMap((key) => this.fallbacks.get(key) ?? []);
    const moves = ({ key, restore }: Setting) =>
      settingsOf(restore(this.config)).get(key)?.value !== settingsOf(this.config).get(key)?.value;
    return fallbacks.length === partners.length && fallbacks.some(moves);
  }

  private fallBackToWanted(keys: string[]): void {
    for (const key of keys) {
      const setting = this.wanted.get(key);
      if (setting) this.fallbacks.set(key, setting);
    }
  }
}
