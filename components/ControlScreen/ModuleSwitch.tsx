import { memo, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Toggle } from '@/components/ui/Toggle';
import { moduleName } from '@/domain/modules';
import type { BarModule } from '@/domain/schemas';
import { moduleSettingKey } from '@/domain/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useValueAfterPaint } from '@/hooks/useValueAfterPaint';
import { enableModule } from '@/redux/controlThunks';
import { selectConfig, selectControlsReady, selectPending } from '@/redux/selectors';

type Props = {
  barId: string;
  module: Pick<BarModule, 'id' | 'position' | 'address'>;
  style?: StyleProp<ViewStyle>;
};

const MemoizedToggle = memo(Toggle);

export function ModuleSwitch({ barId, module, style }: Props) {
  const dispatch = useAppDispatch();
  const latest = useAppSelector(
    (state) => ({
      label: `${moduleName(module)} enabled`,
      value: selectConfig(state, barId)?.modules[module.position - 1]?.enabled ?? false,
      pending: selectPending(state, barId, moduleSettingKey('enabled', module.address)),
      disabled: state.live.barId !== barId || !selectControlsReady(state),
    }),
    shallowEqual,
  );
  // A switch shows its own tap at once. When one button moves many, that button is drawn first.
  const deferred = useValueAfterPaint(latest);
  const [tapped, setTapped] = useState(false);
  if (tapped && deferred === latest) setTapped(false);
  const recycled = deferred.label !== latest.label;
  const change = useStableCallback((enabled: boolean) => {
    dispatch(enableModule(module.id, enabled));
    setTapped(true);
  });
  return (
    <MemoizedToggle style={style} onChange={change} {...(tapped || recycled ? latest : deferred)} />
  );
}
