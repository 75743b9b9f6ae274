import { memo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Toggle } from '@/components/ui/Toggle';
import { moduleName } from '@/domain/modules';
import type { BarModule } from '@/domain/schemas';
import { moduleSettingKey } from '@/domain/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { enableModule } from '@/redux/controlThunks';
import { selectConfig, selectControlsReady, selectPending } from '@/redux/selectors';

type Props = Pick<BarModule, 'id' | 'position' | 'address'> & {
  barId: string;
  style?: StyleProp<ViewStyle>;
};

export const ModuleSwitch = memo(function ModuleSwitch(props: Props) {
  const { barId, id, position, address, style } = props;
  const dispatch = useAppDispatch();
  const shown = useAppSelector(
    (state) => ({
      value: selectConfig(state, barId)?.modules[position - 1]?.enabled ?? false,
      pending: selectPending(state, barId, moduleSettingKey('enabled', address)),
      disabled: state.live.barId !== barId || !selectControlsReady(state),
    }),
    shallowEqual,
  );
  return (
    <Toggle
      label={`${moduleName({ position })} enabled`}
      style={style}
      onChange={(enabled) => dispatch(enableModule(id, enabled))}
      {...shown}
    />
  );
});
