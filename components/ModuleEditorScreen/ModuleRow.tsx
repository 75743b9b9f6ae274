import { StyleSheet, View } from 'react-native';

import type { ModuleProps } from '@/components/shell/RouteParams';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { labelledModuleName } from '@/domain/modules';
import { moduleSettingKeys } from '@/domain/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { usePendingKeys } from '@/hooks/usePending';
import { usePowerOffFirst } from '@/hooks/usePowerOffFirst';
import { useWindowShape } from '@/hooks/useWindowShape';
import { saveModule } from '@/redux/barThunks';
import { selectLinkedBarId } from '@/redux/selectors';
import { open } from '@/utils/navigation';

import { LiveReading } from './LiveReading';

export function ModuleRow({ config: { bar }, module }: ModuleProps) {
  const dispatch = useAppDispatch();
  const powerOffFirst = usePowerOffFirst();
  const linked = useAppSelector(selectLinkedBarId) === bar.id;
  const { narrow, wide } = useWindowShape();
  const pendingCount = usePendingKeys(bar.id, moduleSettingKeys(module.address)).length;
  const { position } = module;

  async function moveTo(to: number) {
    if (await powerOffFirst(bar.id, 'reorder its modules'))
      await dispatch(saveModule(bar.id, module.id, { position: to }));
  }

  return (
    <View style={styles.row}>
      <Row
        // The title gives the position too, so the badge makes room for the live reading.
        badge={linked && !wide ? undefined : position}
        title={labelledModuleName(module)}
        details={[
          `Address ${module.address}`,
          `Tire ${module.initialHeightTireMm} · Knife ${module.initialHeightKnifeMm} mm`,
        ]}
        pendingCount={pendingCount}
        style={styles.details}
        onPress={() => open('/edit-module', { barId: bar.id, moduleId: module.id })}
      >
        {linked && <LiveReading barId={bar.id} module={module} />}
      </Row>
      <View style={!narrow && styles.sideBySide}>
        <IconButton
          icon="arrow-up"
          label={`Move module ${position} up`}
          disabled={position === 1}
          onPress={() => moveTo(position - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move module ${position} down`}
          disabled={position === bar.moduleCount}
          onPress={() => moveTo(position + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  details: { flex: 1, paddingRight: 0 },
  sideBySide: { flexDirection: 'row' },
});
