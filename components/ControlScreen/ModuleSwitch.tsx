import { memo } from 'react';

import { Toggle } from '@/components/ui/Toggle';
import { moduleName } from '@/domain/modules';
import { moduleSettingKey } from '@/domain/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import type { WorkingModule } from '@/hooks/useModuleState';
import { usePending } from '@/hooks/usePending';
import { enableModule } from '@/redux/controlThunks';
import { selectControlsReady } from '@/redux/selectors';

type Props = { barId: string; module: WorkingModule };

export const ModuleSwitch = memo(function ModuleSwitch({ barId, module }: Props) {
  const dispatch = useAppDispatch();
  const ready = useAppSelector((state) => state.live.barId === barId && selectControlsReady(state));
  const pending = usePending(barId, moduleSettingKey('enabled', module.address));
  return (
    <Toggle
      label={`${moduleName(module)} enabled`}
      value={module.enabled}
      pending={pending}
      disabled={!ready}
      onChange={(enabled) => dispatch(enableModule(module.id, enabled))}
    />
  );
});
