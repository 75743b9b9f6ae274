import type { Setting } from '@/domain/settings';

import type { SettingsReport, SettingVerdict } from './events';
import {
  confirmedValue,
  isOpen,
  newRecord,
  type SettingEvent,
  type SettingRecord,
  type SettingState,
  transition,
} from './settingRecord';

type Waiter = { asked: Setting; resolve(verdict: SettingVerdict): void };

/** Undefined while the setting is still on its way. */
function verdictOn({ key, value }: Setting, record?: SettingRecord): SettingVerdict | undefined {
  const failure = record?.failure ?? null;
  if (record?.wanted.value !== value)
    return { key, verdict: failure ? 'reverted' : 'replaced', failure };
  if (record.state === 'confirmed') return { key, verdict: 'confirmed', failure: null };
  return isOpen(record) ? undefined : { key, verdict: 'failed', failure };
}

export const stillPending = ({ key }: Setting): SettingVerdict => ({
  key,
  verdict: 'pending',
  failure: null,
});

/** Holds the record of each setting, and tells those who wait how their settings ended. */
export class SettingBook {
  private records = new Map<string, SettingRecord>();
  private waiters: Waiter[] = [];

  get(key: string): SettingRecord | undefined {
    return this.records.get(key);
  }

  /** In the order of a sync. */
  keysWhere(matches: (record: SettingRecord) => boolean): string[] {
    return [...this.records.values()].filter(matches).map(({ wanted }) => wanted.key);
  }

  keysIn(...states: SettingState[]): string[] {
    return this.keysWhere(({ state }) => states.includes(state));
  }

  /** Keeps records of exactly these settings. Returns the keys whose value is new. */
  want(settings: Setting[]): string[] {
    const before = this.records;
    this.records = new Map(
      settings.map((to) => {
        const record = before.get(to.key);
        return [to.key, record ? transition(record, { type: 'edited', to }) : newRecord(to)];
      }),
    );
    return this.keysWhere(({ wanted }) => before.get(wanted.key)?.wanted.value !== wanted.value);
  }

  apply(key: string, event: SettingEvent): void {
    const record = this.records.get(key);
    if (record) this.records.set(key, transition(record, event));
  }

  verdictOf(asked: Setting): Promise<SettingVerdict> {
    const verdict = verdictOn(asked, this.get(asked.key));
    return new Promise((resolve) =>
      verdict ? resolve(verdict) : this.waiters.push({ asked, resolve }),
    );
  }

  announceVerdicts(): void {
    this.waiters = this.waiters.filter(({ asked, resolve }) => {
      const verdict = verdictOn(asked, this.get(asked.key));
      if (verdict) resolve(verdict);
      return !verdict;
    });
  }

  report(): Omit<SettingsReport, 'syncing'> {
    const records = [...this.records.values()];
    const inState = (wanted: SettingState) => records.filter(({ state }) => state === wanted);
    const mode = this.get('mode');
    // The bar may drop its heights as soon as another mode reaches it.
    const modeIsChanging = mode?.state === 'sent' && mode.sent !== mode.held;
    const confirmed = records.flatMap((record) => {
      const value =
        modeIsChanging && record.wanted.name === 'initialHeight' ? null : confirmedValue(record);
      return value === null ? [] : [[record.wanted.key, value] as const];
    });
    return {
      confirmed: Object.fromEntries(confirmed),
      failed: inState('failed').map(({ wanted, failure }) => ({ ...wanted, failure })),
      inDoubt: inState('inDoubt').map(({ wanted }) => wanted),
    };
  }

  close(): void {
    this.waiters.splice(0).forEach(({ asked, resolve }) => resolve(stillPending(asked)));
  }
}
