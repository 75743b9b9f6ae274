import { memo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Toggle } from '@/components/ui/Toggle';
import { moduleName } from '@/domain/modules';
import type { BarModule } from '@/domain/schemas';
import { moduleSettingKey } from '@/domain/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { usePending } from '@/hooks/usePending';
import { enableModule } from '@/redux/controlThunks';
import { selectControlsReady } from '@/redux/selectors';

type Props = {
  barId: string;
  style?: StyleProp<ViewStyle>;
  module: Pick<BarModule, 'id' | 'position' | 'address' | 'enabled'>;
};

export const ModuleSwitch = memo(function ModuleSwitch({ barId, module, style }: Props) {
  const dispatch = useAppDispatch();
  const ready = useAppSelector((state) => state.live.barId === barId && selectControlsReady(state));
  const pending = usePending(barId, moduleSettingKey('enabled', module.address));
  return (
    <Toggle
      label={`${moduleName(module)} enabled`}
      value={module.enabled}
      pending={pending}
      style={style}
      disabled={!ready}
      onChange={(enabled) => dispatch(enableModule(module.id, enabled))}
    />
  );
});
