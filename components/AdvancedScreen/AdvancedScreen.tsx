import { StyleSheet, View } from 'react-native';

import { NoBarYet } from '@/components/BarListScreen/NoBarYet';
import { FoundModules } from '@/components/ModuleEditorScreen/FoundModules';
import { Screen } from '@/components/shell/Screen';
import { RowCard } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { PADDING } from '@/components/ui/theme';
import { VersionLabel } from '@/components/ui/VersionLabel';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { selectConfigs } from '@/redux/selectors';
import { barChosen, selectBarToSetUp } from '@/redux/setupSlice';
import { open } from '@/utils/navigation';

import { BarSections } from './BarSections';

export function AdvancedScreen() {
  const dispatch = useAppDispatch();
  const configs = useAppSelector(selectConfigs);
  const saved = configs.length + useAppSelector(({ bars }) => bars.damaged.length);
  const config = useAppSelector(selectBarToSetUp);
  const options = configs.map(({ bar }) => ({ value: bar.id, label: bar.name }));
  return (
    <Screen title="Advanced settings" subtitle={config?.bar.name ?? 'No bar to set up'}>
      <Page>
        <RowCard>
          <Row
            badge="format-list-bulleted"
            title="Bars"
            details={[`${saved || 'None'} saved${config ? ` · editing ${config.bar.name}` : ''}`]}
            onPress={() => open('/bars')}
          />
          {config && configs.length > 1 && (
            <View style={styles.choice}>
              <Field label="Bar to set up">
                <Choice
                  label="Bar to set up"
                  options={options}
                  value={config.bar.id}
                  onChange={(barId) => dispatch(barChosen(barId))}
                />
              </Field>
            </View>
          )}
        </RowCard>
        {config && <FoundModules config={config} />}
        {config && <BarSections config={config} />}
        {saved === 0 && <NoBarYet />}
        <View style={styles.version}>
          <VersionLabel />
        </View>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: { padding: PADDING, paddingTop: 10 },
  version: { flexDirection: 'row', marginTop: 'auto', padding: 6 },
});
