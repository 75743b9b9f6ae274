// Watches the open alerts, and turns each new fault into a row of history, a toast and a cue.
import type { Dispatch, Middleware, MiddlewareAPI } from '@reduxjs/toolkit';

import {
  type Alert,
  ALERT_CODES,
  type AlertCode,
  CATALOGUE,
  isAlert,
  noticesOf,
} from '@/alerts/catalogue';
import { SYNC_FAULT_PREFIX } from '@/alerts/entries/settings';
import { type Fault, MISSING_FAULT_PREFIX, missingFaultId } from '@/alerts/entry';
import { afterEdits } from '@/alerts/failedCommands';
import { FlickerWatch } from '@/alerts/flicker';
import {
  type AlertEvent,
  earlierStageOf,
  withAlert,
  withFaultsEnded,
  withoutOccurrence,
} from '@/alerts/history';
import { ALERT_MS } from '@/alerts/timings';
import { type Clock, Timer } from '@/link/clock';
import type { ShowToast } from '@/utils/toastQueue';

import { alertsChanged, cueRequested, faultMayFlicker, faultUnmuted } from './alertsSlice';
import { selectAlarmSounding, selectOpenAlerts, selectSituation } from './notices';
import { selectControlsReady, selectLinkedBarId, selectLinkedConfig } from './selectors';
import type { RootState } from './types';

type Services = { clock: Clock; feedback: { toast: ShowToast } };

/** Faults of one alert that came together. They share a row, a toast and a cue. */
type Group = {
  faultIds: string[];
  rowId: number;
  /** The group takes in further faults while this runs. */
  gathering: Timer;
  flickering: boolean;
};

const isMissingModule = (faultId: string) => faultId.startsWith(MISSING_FAULT_PREFIX);
const isOnMissingModules = ({ faults }: Alert) => faults.some(({ id }) => isMissingModule(id));

const moduleOfFault = (state: RootState, faultId: string) =>
  selectLinkedConfig(state)?.modules.find((module) => missingFaultId(module) === faultId);

/** A fault that the app cannot judge just now has no banner, but it has not ended either. */
function isUndecided(state: RootState, faultId: string): boolean {
  if (selectLinkedBarId(state) === null) return false;
  if (faultId.startsWith(SYNC_FAULT_PREFIX))
    return !selectControlsReady(state) || state.live.power.resending !== null;
  const module = moduleOfFault(state, faultId);
  return module?.enabled === true && !state.live.heard.includes(module.address);
}

class AlertAnnouncer {
  /** The open faults at the last review, by id. */
  private open = new Map<string, Fault & { code: AlertCode }>();
  private groups: Group[] = [];
  private toasts: { faultIds: string[]; end: AbortController }[] = [];
  private lastRowId = 0;
  private readonly flicker: FlickerWatch;

  constructor(
    private readonly store: MiddlewareAPI<Dispatch, RootState>,
    private readonly services: Services,
  ) {
    this.flicker = new FlickerWatch(services.clock);
  }

  review(): void {
    this.dropPointlessFailures();
    const alerts = selectOpenAlerts(this.state);
    const before = this.open;
    this.open = new Map(
      alerts.flatMap(({ code, faults }) => faults.map((fault) => [fault.id, { ...fault, code }])),
    );
    for (const [id, { code }] of before) {
      if (this.open.get(id)?.code !== code) this.endToastsOn(id);
      if (!this.open.has(id)) this.faultEnded(id);
    }

    const announced = alerts.filter((alert) => {
      // A fault that has failed again, or has another diagnosis, is news too.
      const fresh = alert.faults
        .filter(
          ({ id, attempt }) =>
            before.get(id)?.code !== alert.code || before.get(id)?.attempt !== attempt,
        )
        .map(({ id }) => id);
      return fresh.length > 0 && this.faultsBegan(alert, fresh);
    });
    if (announced.length > 0) this.cue();

    this.setHistory(withFaultsEnded(this.history, (id, code) => this.hasEnded(id, code)));
    if (selectLinkedBarId(this.state) === null) this.forgetFlickering();
  }

  private get state(): RootState {
    return this.store.getState();
  }

  private get history(): AlertEvent[] {
    return this.state.alerts.events;
  }

  private hasEnded(faultId: string, rowCode: AlertCode): boolean {
    const fault = this.open.get(faultId);
    if (!fault) return !isUndecided(this.state, faultId);
    return isMissingModule(faultId) && fault.code !== rowCode;
  }

  private dropPointlessFailures(): void {
    const config = selectLinkedConfig(this.state);
    const { failedCommands } = this.state.alerts;
    const left = config ? afterEdits(failedCommands, config) : failedCommands;
    if (left !== failedCommands) this.store.dispatch(alertsChanged({ failedCommands: left }));
  }

  /** Returns whether any of them is news to the driver. */
  private faultsBegan(alert: Alert, faultIds: string[]): boolean {
    const again = faultIds.filter((id) => this.flicker.isFlickering(id));
    for (const id of again) this.flicker.wentAgain(id, () => this.stayedAway(id));
    // A module that was never seen to return is still the fault that the history has.
    const recurred = again.filter(
      (id) => !this.history.some((row) => row.code === alert.code && row.faultIds.includes(id)),
    );
    if (recurred.length > 0) this.gather(alert, recurred, true);

    const fresh = faultIds.filter((id) => !again.includes(id));
    return fresh.length > 0 && this.gather(alert, fresh, false);
  }

  private endToastsOn(id: string): void {
    for (const { faultIds, end } of this.toasts) if (faultIds.includes(id)) end.abort();
    this.toasts = this.toasts.filter(({ end }) => !end.signal.aborted);
  }

  private faultEnded(id: string): void {
    const unmute = () => void this.store.dispatch(faultUnmuted(id));
    if (!moduleOfFault(this.state, id)?.enabled) return unmute();
    const untold = this.groups.some(({ faultIds }) => faultIds.includes(id));
    this.store.dispatch(faultMayFlicker(id));
    this.flicker.returned(id, !untold, unmute);
  }

  private stayedAway(faultId: string): void {
    if (this.state.alerts.muted[faultId] === 'answered') return;
    this.store.dispatch(faultUnmuted(faultId));
    this.toastMissing([faultId]);
    this.cue();
  }

  /** Adds the faults to the group that they came with, or starts one. Returns whether it started one. */
  private gather(alert: Alert, faultIds: string[], flickering: boolean): boolean {
    const onModules = isOnMissingModules(alert);
    const joined = this.groups.find(
      (group) => group.flickering === flickering && this.belongsTo(group, alert, faultIds),
    );
    const gathering = joined?.gathering ?? new Timer(this.services.clock);
    const group: Group = joined ?? { faultIds: [], rowId: 0, gathering, flickering };
    group.faultIds.push(...faultIds);
    this.record(group, (onModules && this.missingAlertOn(group.faultIds)) || alert);

    // Refusals come for as long as their batch takes, so each one keeps the group open.
    if (!joined || !onModules) {
      gathering.start(ALERT_MS.gather, () => {
        this.groups = this.groups.filter((each) => each !== group);
        if (onModules && !flickering) this.toastMissing(group.faultIds);
      });
    }
    if (joined) return false;
    this.groups.push(group);
    if (!onModules) this.toast(alert);
    return true;
  }

  private belongsTo(group: Group, alert: Alert, faultIds: string[]): boolean {
    const inGroup = (id: string) => group.faultIds.includes(id);
    // Another try of a command, or another flicker, is counted by itself.
    const isRepeat = faultIds.some(inGroup) && (group.flickering || !isOnMissingModules(alert));
    const stillOpen = group.faultIds.filter((id) => this.open.has(id));
    return (
      !isRepeat &&
      stillOpen.length > 0 &&
      stillOpen.every((id) => alert.faults.some((fault) => fault.id === id))
    );
  }

  private record(group: Group, alert: Alert): void {
    const stage = earlierStageOf(this.history, alert);
    const outgrown = stage?.faultIds.some((id) => this.open.has(id)) ? undefined : stage;
    const others = withoutOccurrence(this.history, outgrown?.id ?? group.rowId);
    group.rowId = ++this.lastRowId;
    const barId = selectLinkedBarId(this.state);
    const at = this.services.clock.wallTime();
    this.setHistory(withAlert(others, alert, { id: group.rowId, barId, at }));
  }

  /** The banner speaks of every missing module. A row or a toast speaks only of the new ones. */
  private missingAlertOn(faultIds: string[]): Alert | undefined {
    const situation = selectSituation(this.state);
    const missing = situation.missing.filter((module) => faultIds.includes(missingFaultId(module)));
    return noticesOf({ ...situation, missing })
      .filter(isAlert)
      .find(isOnMissingModules);
  }

  private toastMissing(faultIds: string[]): void {
    const alert = this.missingAlertOn(faultIds);
    if (alert) this.toast(alert);
  }

  private toast({ code, title, faults }: Alert): void {
    if (CATALOGUE[code].noToast) return;
    const end = new AbortController();
    this.toasts.push({ faultIds: faults.map(({ id }) => id), end });
    const cause = { rank: ALERT_CODES.indexOf(code), ended: end.signal };
    this.services.feedback.toast('alarm', title, cause);
  }

  private cue(): void {
    if (!selectAlarmSounding(this.state)) this.store.dispatch(cueRequested());
  }

  private forgetFlickering(): void {
    this.flicker.forgetAll();
    for (const id of Object.keys(this.state.alerts.muted).filter(isMissingModule))
      this.store.dispatch(faultUnmuted(id));
  }

  private setHistory(events: AlertEvent[]): void {
    if (events !== this.history) this.store.dispatch(alertsChanged({ events }));
  }
}

/** Reviews after a run of actions, so that no state between two of them is announced. */
export const announceAlerts =
  (services: Services): Middleware<object, RootState> =>
  (store) => {
    const announcer = new AlertAnnouncer(store, services);
    let due = false;
    return (next) => (action) => {
      if (!due) {
        due = true;
        void Promise.resolve().then(() => {
          due = false;
          announcer.review();
        });
      }
      return next(action);
    };
  };
