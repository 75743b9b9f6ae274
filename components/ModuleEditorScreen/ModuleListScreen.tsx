import { StyleSheet, View } from 'react-native';

import type { BarProps, ModuleProps } from '@/components/shell/RouteParams';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { IconKey } from '@/components/ui/IconKey';
import { Key } from '@/components/ui/Key';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { colors, PADDING } from '@/components/ui/theme';
import { LIMITS } from '@/domain/limits';
import { labelledModuleName } from '@/domain/modules';
import { moduleSettingKeys } from '@/domain/settings';
import { useAppDispatch } from '@/hooks/store';
import { usePendingKeys } from '@/hooks/usePending';
import { usePowerOffFirst } from '@/hooks/usePowerOffFirst';
import { saveModule } from '@/redux/barThunks';
import { open } from '@/utils/navigation';

export function ModuleListScreen({ config }: BarProps) {
  const { bar, modules } = config;
  const full = modules.length >= LIMITS.moduleCount.max;
  const addKey = (
    <Key
      tone="primary"
      icon="plus"
      label="Add module"
      caption={full ? `${LIMITS.moduleCount.max} is the most` : undefined}
      disabled={full}
      style={styles.grow}
      onPress={() => open('/new-module', { barId: bar.id })}
    />
  );
  return (
    <Screen title="Modules" subtitle={bar.name} dock={addKey}>
      <Page>
        <RowCard>
          <AppText variant="caption" color={colors.soft} style={styles.hint}>
            Position 1 is at the driver’s left. Tap one to edit.
          </AppText>
          {modules.map((module) => (
            <ModuleRow key={module.id} config={config} module={module} />
          ))}
        </RowCard>
      </Page>
    </Screen>
  );
}

function ModuleRow({ config: { bar }, module }: ModuleProps) {
  const dispatch = useAppDispatch();
  const powerOffFirst = usePowerOffFirst();
  const pendingCount = usePendingKeys(bar.id, moduleSettingKeys(module.address)).length;
  const { position } = module;

  async function moveTo(to: number) {
    if (await powerOffFirst(bar.id, 'reorder its modules'))
      await dispatch(saveModule(bar.id, module.id, { position: to }));
  }

  return (
    <View style={styles.row}>
      <Row
        badge={position}
        title={labelledModuleName(module)}
        details={[
          `Address ${module.address}`,
          `Tire ${module.initialHeightTireMm} · Knife ${module.initialHeightKnifeMm} mm`,
        ]}
        pendingCount={pendingCount}
        style={styles.details}
        onPress={() => open('/edit-module', { barId: bar.id, moduleId: module.id })}
      >
        <></>
      </Row>
      <IconKey
        icon="arrow-up"
        label={`Move module ${position} up`}
        disabled={position === 1}
        onPress={() => moveTo(position - 1)}
      />
      <IconKey
        icon="arrow-down"
        label={`Move module ${position} down`}
        disabled={position === bar.moduleCount}
        onPress={() => moveTo(position + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  hint: { paddingHorizontal: PADDING, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  details: { flex: 1, paddingRight: 0 },
});
