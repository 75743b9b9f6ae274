// Turns what the link reports into live state and stored facts.
import { changeBar, changeModule, inTurn } from '@/domain/edits';
import type { Edit } from '@/domain/schemas';
import { type Confirmed, withPending } from '@/domain/settings';
import type { SessionEvent } from '@/link/events';

import { flagsChanged } from './barsSlice';
import { unpairOtherOwner } from './barThunks';
import { editBar, followRevert, writeConfig } from './editThunks';
import { barReported, liveChanged, moduleReported, unlistedSwitchedOff } from './liveSlice';
import { isConfirmed, selectConfig, selectLinkedConfig } from './selectors';
import type { AppThunk } from './types';

const STORE_CLEARED_FLAGS_AFTER_MS = 300;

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

/**
 * Sets pending on a write, and clears it on its ACK. A cleared flag is stored a little later, so
 * that its write does not stand in the way of the next tap. One left behind only costs a resend.
 */
const reviewPending =
  (wasConfirmed: Confirmed): AppThunk =>
  (dispatch, getState, { clock }) => {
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
    const store = () => {
      // A later change has been stored with these flags, or is about to be.
      if (selectConfig(getState(), config.bar.id) === flagged) void dispatch(writeConfig(flagged));
    };
    if (overwritten.length > 0) store();
    else clock.after(STORE_CLEARED_FLAGS_AFTER_MS, store);
  };

/** Only the user's own connect pairs: the device may since have been given to another bar. */
const markUsed =
  (pairs: boolean): AppThunk =>
  (dispatch, getState, { clock }) => {
    const { barId, device } = getState().live;
    if (!barId || !device) return;
    if (pairs) dispatch(unpairOtherOwner(device.id, barId));
    const pairing = pairs && { deviceId: device.id, deviceName: device.name };
    void dispatch(editBar(barId, changeBar({ ...pairing, lastUsedAt: isoTime(clock.wallTime()) })));
  };

/** An address is no longer unlisted once a module has taken it. */
const reviewUnlisted = (): AppThunk => (dispatch, getState) => {
  const { unlisted } = getState().live;
  const modules = selectLinkedConfig(getState())?.modules ?? [];
  const left = unlisted.filter((each) => !modules.some(({ address }) => address === each));
  if (left.length < unlisted.length) dispatch(liveChanged({ unlisted: left }));
};

export const applyLinkEvent =
  (event: SessionEvent): AppThunk =>
  (dispatch, getState) => {
    const { barId, link, settings } = getState().live;
    switch (event.type) {
      case 'link':
        dispatch(liveChanged({ link: event.report }));
        if (event.report.status === 'connected' && link.status !== 'connected')
          dispatch(markUsed(link.status === 'connecting'));
        return;
      case 'settings':
        dispatch(barReported({ settings: event.report }));
        dispatch(reviewUnlisted());
        return dispatch(reviewPending(settings.confirmed));
      case 'power':
        // The progress of a resend comes at the bar's pace.
        return void dispatch(
          (event.report.resending ? barReported : liveChanged)({ power: event.report }),
        );
      case 'fold':
        return void dispatch(barReported({ fold: event.report }));
      case 'presence':
        return void dispatch(moduleReported(event));
      case 'voltage':
        return void dispatch(barReported({ volts: event.volts }));
      case 'lastSeen':
        return void dispatch(editBar(barId, markSeen(event.times)));
      case 'reverted':
        return barId === null ? undefined : dispatch(followRevert(barId, event.to));
      case 'unlistedSwitchedOff':
        return void dispatch(unlistedSwitchedOff(event.address));
    }
  };
