// The one way up: what the link reports becomes state, alerts and stored facts.
import { changeBar, changeModule, inTurn } from '@/domain/edits';
import type { Edit } from '@/domain/schemas';
import { type Confirmed, withPending } from '@/domain/settings';
import type { LinkReport, SessionEvent, SettingsReport } from '@/link/events';

import { alertCleared } from './alertsSlice';
import { clearAlert, raiseAlert, raiseFailure, reviewMissingModules } from './alertThunks';
import { flagsChanged } from './barsSlice';
import { unpairOtherOwner } from './barThunks';
import { editBar } from './editThunks';
import { barReported, liveChanged, moduleReported } from './liveSlice';
import { selectOpenAlerts } from './notices';
import { isConfirmed, selectLinkedConfig } from './selectors';
import type { AppThunk } from './types';

const isoTime = (wallTime: number) => new Date(wallTime).toISOString();

const markSeen =
  (times: ReadonlyMap<number, number>): Edit =>
  (config) =>
    inTurn(
      ...config.modules.flatMap(({ id, address }) => {
        const seenAt = times.get(address);
        return seenAt === undefined ? [] : changeModule(id, { lastSeenAt: isoTime(seenAt) });
      }),
    )(config);

const followLink =
  (link: LinkReport): AppThunk =>
  (dispatch, getState, { clock, feedback }) => {
    const { barId, device, power, link: before } = getState().live;
    dispatch(liveChanged({ link }));
    if (link.status === before.status || !barId || !device) return;

    if (link.status === 'connected') {
      dispatch(clearAlert('link'));
      // Only the user's own connect pairs: the device may since have been given to another bar.
      const pairing = before.status === 'connecting' && {
        deviceId: device.id,
        deviceName: device.name,
      };
      if (pairing) dispatch(unpairOtherOwner(device.id, barId));
      void dispatch(
        editBar(barId, changeBar({ ...pairing, lastUsedAt: isoTime(clock.wallTime()) })),
      );
    } else if (link.status === 'lost') {
      const mayRun = power.wasOn || power.inDoubt || power.requested || power.confirmed === 'on';
      const advice = mayRun
        ? 'The bar may still be running. Check it.'
        : 'Check that the bar is near and has power.';
      dispatch(raiseAlert({ kind: 'linkLost', subject: 'link', title: 'Link lost', advice }));
      feedback.vibrateAlarm();
    } else if (link.status === 'idle') {
      selectOpenAlerts(getState()).forEach(({ id }) => dispatch(alertCleared(id)));
    }
  };

/** Keeps the stored flags true, for when the link ends: they go with an ACK, and come with a write. */
const reviewPending =
  (wasConfirmed: Confirmed): AppThunk =>
  (dispatch, getState, { writer }) => {
    const state = getState();
    const config = selectLinkedConfig(state);
    if (!config) return;
    const { link, settings } = state.live;
    const overwritten = Object.keys(link.status === 'connected' ? wasConfirmed : {}).filter(
      (key) => !(key in settings.confirmed) && !config.pending.includes(key),
    );
    const unconfirmed = config.pending.filter((key) => !isConfirmed(state, config, key));
    if (overwritten.length === 0 && unconfirmed.length === config.pending.length) return;
    const flagged = withPending(config, [...unconfirmed, ...overwritten]);
    dispatch(flagsChanged(flagged));
    void writer.save(flagged, false);
  };

const followSettings =
  (settings: SettingsReport): AppThunk =>
  (dispatch, getState) => {
    const { settings: before, unlisted } = getState().live;
    const modules = selectLinkedConfig(getState())?.modules ?? [];
    const stillUnlisted = unlisted.filter(
      (each) => !modules.some(({ address }) => address === each),
    );
    dispatch(barReported({ settings }));
    if (stillUnlisted.length < unlisted.length) dispatch(liveChanged({ unlisted: stillUnlisted }));
    if (!settings.syncing && settings.failed.length === 0) {
      dispatch(clearAlert('sync'));
      if (before.syncing) dispatch(clearAlert('command'));
    }
    dispatch(reviewPending(before.confirmed));
  };

export const handleSessionEvent =
  (event: SessionEvent): AppThunk =>
  (dispatch, getState) => {
    const { barId, power, fold, modules, unlisted } = getState().live;
    switch (event.type) {
      case 'link':
        return dispatch(followLink(event.report));
      case 'settings':
        return dispatch(followSettings(event.report));
      case 'power':
        dispatch(liveChanged({ power: event.report }));
        if (
          event.report.confirmed !== power.confirmed ||
          (power.inDoubt && !event.report.inDoubt)
        ) {
          dispatch(clearAlert('command'));
        }
        return;
      case 'fold':
        dispatch(barReported({ fold: event.report }));
        if (event.report.state === 'unknown' || event.report.state === fold.state) return;
        if (fold.requested) dispatch(clearAlert('command'));
        return dispatch(clearAlert('fold'));
      case 'presence':
        dispatch(moduleReported(event));
        if (event.report.presence !== modules[event.address]?.presence)
          dispatch(reviewMissingModules());
        return;
      case 'voltage':
        return void dispatch(barReported({ volts: event.volts }));
      case 'lastSeen':
        return void dispatch(editBar(barId, markSeen(event.times)));
      case 'reverted':
        return void dispatch(editBar(barId, event.undo, true));
      case 'commandFailed':
        return dispatch(raiseFailure('command', event.label, event.failure));
      case 'syncFailed':
        return dispatch(raiseFailure('sync', event.label, event.failure));
      case 'foldTimedOut':
        return dispatch(
          raiseAlert({
            kind: 'foldTimeout',
            subject: 'fold',
            title: 'Folding not confirmed',
            advice: 'Look at the wings before you drive on.',
          }),
        );
      case 'unlistedSwitchedOff':
        return void dispatch(liveChanged({ unlisted: [...new Set([...unlisted, event.address])] }));
    }
  };
