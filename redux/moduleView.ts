// How Control shows each module. The tiles and the drawing both read it here.
import { isMaleRow } from '@/domain/pattern';
import { moduleSettingKey, type ModuleSettingName } from '@/domain/settings';

import { selectConfig, selectPending, selectPresence } from './selectors';
import type { RootState } from './types';

export type ModuleLook = 'working' | 'idle' | 'male' | 'alarming';

export function selectModuleView(state: RootState, barId: string, index: number) {
  const config = selectConfig(state, barId);
  const module = config?.modules[index];
  if (!config || !module) return undefined;
  const { id, position, address, enabled, offByHand } = module;
  const { presence } = selectPresence(state, barId, address);
  const male = isMaleRow(config.bar.pattern, position);
  // A module counts as off only once the bar has confirmed it.
  const mayBeOn = enabled || selectPending(state, barId, moduleSettingKey('enabled', address));

  function look(): ModuleLook {
    if (!mayBeOn) return male ? 'male' : 'idle';
    if (presence === 'missing' || (male && enabled)) return 'alarming';
    return presence === 'present' ? 'working' : 'idle';
  }

  return {
    id,
    position,
    address,
    enabled,
    mayBeOn,
    presence,
    male,
    /** The next pass will not switch it on. */
    keptOff: offByHand && config.bar.pattern !== null,
    look: look(),
  };
}

export type ModuleView = NonNullable<ReturnType<typeof selectModuleView>>;

export function selectModuleHeight(state: RootState, barId: string, address: number) {
  const report = selectPresence(state, barId, address);
  return report.presence === 'present' ? report.heightMm : null;
}

export const selectModuleLooks = (state: RootState, barId: string): ModuleLook[] =>
  selectConfig(state, barId)?.modules.flatMap(
    (_, index) => selectModuleView(state, barId, index)?.look ?? [],
  ) ?? [];

export const selectModuleHeights = (state: RootState, barId: string) =>
  selectConfig(state, barId)?.modules.map(({ address }) =>
    selectModuleHeight(state, barId, address),
  ) ?? [];

export const selectAnyModulePending = (state: RootState, barId: string, name: ModuleSettingName) =>
  selectConfig(state, barId)?.modules.some(({ address }) =>
    selectPending(state, barId, moduleSettingKey(name, address)),
  ) ?? false;
