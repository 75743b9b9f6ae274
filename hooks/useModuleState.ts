import { shallowEqual } from 'react-redux';

import type { BarModule } from '@/domain/schemas';
import { moduleSettingKey } from '@/domain/settings';
import { selectConfig, selectPending, selectPresence } from '@/redux/selectors';

import { useAppSelector } from './store';

export type WorkingModule = Pick<BarModule, 'id' | 'position' | 'address' | 'enabled'>;

/** As much of a module as Control shows, so that storing a height or a date redraws no tile. */
export const useWorkingModule = (barId: string, index: number): WorkingModule | undefined =>
  useAppSelector((state) => {
    const module = selectConfig(state, barId)?.modules[index];
    if (!module) return undefined;
    const { id, position, address, enabled } = module;
    return { id, position, address, enabled };
  }, shallowEqual);

export const useModuleHeight = (barId: string, address: number): number | null =>
  useAppSelector((state) => {
    const report = selectPresence(state, barId, address);
    return report.presence === 'present' ? report.heightMm : null;
  });

export const useModuleLook = (barId: string, { address, enabled }: WorkingModule) =>
  useAppSelector((state) => {
    const { presence } = selectPresence(state, barId, address);
    if (presence !== 'present') return presence === 'missing' && enabled ? 'alarming' : 'idle';
    // A module goes grey only once the bar has confirmed that it is off.
    return enabled || selectPending(state, barId, moduleSettingKey('enabled', address))
      ? 'working'
      : 'idle';
  });
