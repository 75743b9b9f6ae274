import { StyleSheet } from 'react-native';

import type { BarProps } from '@/components/shell/RouteParams';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { colors, PADDING } from '@/components/ui/theme';
import { LIMITS } from '@/domain/limits';
import { open } from '@/utils/navigation';

import { FoundModules } from './FoundModules';
import { ModuleRow } from './ModuleRow';

export function ModuleListScreen({ config }: BarProps) {
  const { bar, modules } = config;
  const full = modules.length >= LIMITS.moduleCount.max;
  const addButton = (
    <Button
      tone="primary"
      icon={full ? undefined : 'plus'}
      label="Add module"
      caption={full ? `${LIMITS.moduleCount.max} is the most` : undefined}
      disabled={full}
      style={styles.grow}
      onPress={() => open('/new-module', { barId: bar.id })}
    />
  );
  return (
    <Screen title="Modules" subtitle={bar.name} dock={addButton}>
      <Page>
        <FoundModules config={config} />
        <RowCard>
          <AppText variant="caption" color={colors.onSurfaceVariant} style={styles.hint}>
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

const styles = StyleSheet.create({
  grow: { flex: 1 },
  hint: { paddingHorizontal: PADDING, paddingVertical: 10 },
});
