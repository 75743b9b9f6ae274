import { createSelector } from '@reduxjs/toolkit';

import { isMoving } from '@/domain/choices';
import type { BarConfig } from '@/domain/schemas';
import { settingsOf } from '@/domain/settings';
import { isPowerSurely, mayBeRunning, UNKNOWN_PRESENCE } from '@/link/events';

import type { RootState } from './types';

export const selectConfig = (state: RootState, barId: string | null): BarConfig | undefined =>
  barId !== null && Object.hasOwn(state.bars.configs, barId)
    ? state.bars.configs[barId]
    : undefined;

/** Oldest first, so that a bar keeps its place in the list. */
export const selectConfigs = createSelector([(state: RootState) => state.bars.configs], (configs) =>
  Object.values(configs).sort((a, b) => Date.parse(a.bar.createdAt) - Date.parse(b.bar.createdAt)),
);

export const selectBarIds = createSelector([selectConfigs], (configs) =>
  configs.map(({ bar }) => bar.id),
);

/** The bar that the app has connected to, and still keeps or seeks a link with. */
export const selectLinkedBarId = ({ live }: RootState): string | null =>
  live.link.status === 'idle' || live.link.status === 'connecting' ? null : live.barId;

export const selectLinkedConfig = (state: RootState) =>
  selectConfig(state, selectLinkedBarId(state));

export const selectOtherOwner = (state: RootState, deviceId: string | null, barId: string | null) =>
  selectConfigs(state).find(
    ({ bar }) => deviceId !== null && bar.deviceId === deviceId && bar.id !== barId,
  )?.bar;

export const selectControlsReady = ({ live }: RootState): boolean =>
  live.link.status === 'connected' && !live.settings.syncing;

/** Power off waits for neither a sync nor a probe. */
export const selectCanSwitchOff = ({ live }: RootState): boolean =>
  (live.link.status === 'connected' || live.link.status === 'checking') &&
  !isPowerSurely(live.power, 'off');

export const selectMayBeRunning = (state: RootState): boolean => mayBeRunning(state.live.power);

export const selectSyncIncomplete = ({ live }: RootState): boolean =>
  !live.settings.syncing && live.settings.failed.length > 0;

export function selectRemedy(state: RootState): 'reconnect' | 'switchOnAgain' | 'resend' | null {
  const { link, power } = state.live;
  if (link.status === 'lost') return 'reconnect';
  if (power.wentQuiet && !power.requested && selectControlsReady(state)) return 'switchOnAgain';
  return selectSyncIncomplete(state) || state.live.settings.inDoubt.length > 0 ? 'resend' : null;
}

/** Why Fold and Unfold cannot be used, or null if they can. */
export function selectFoldObstacle(state: RootState): 'link' | 'doubt' | 'power' | 'moving' | null {
  const { power, fold } = state.live;
  if (!selectControlsReady(state)) return 'link';
  if (power.inDoubt || power.confirmed === 'unknown') return 'doubt';
  if (!isPowerSurely(power, 'on')) return 'power';
  return fold.requested || isMoving(fold.state) ? 'moving' : null;
}

export const isConfirmed = ({ live }: RootState, config: BarConfig, key: string): boolean =>
  live.barId === config.bar.id &&
  live.settings.confirmed[key] === settingsOf(config).get(key)?.value;

/** Whether the screen must mark any of these settings as not yet on the bar. */
export function selectPending(
  state: RootState,
  barId: string,
  ...keys: readonly string[]
): boolean {
  const config = selectConfig(state, barId);
  if (!config) return false;
  const working = state.live.barId === barId && selectControlsReady(state);
  return keys.some((key) =>
    working ? !isConfirmed(state, config, key) : config.pending.includes(key),
  );
}

export const selectPresence = ({ live }: RootState, barId: string, address: number) =>
  (live.barId === barId ? live.modules[address] : undefined) ?? UNKNOWN_PRESENCE;

/** What keeps the phone from using Bluetooth at all. */
export const selectRadioProblem = ({ radio }: RootState) =>
  radio.status === 'ready' ? null : radio.status;
