import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { RowCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { GAP, readableColumn } from '@/components/ui/theme';
import { Toggle } from '@/components/ui/Toggle';
import { freeNames, replaceableBars } from '@/domain/backup/importChoice';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { damagedBarName } from '@/redux/barsSlice';
import { selectNamesKept } from '@/redux/copyThunks';
import { type ImportStep, inclusionToggled, replacingToggled } from '@/redux/importSlice';
import { formatLastUsed } from '@/utils/dates';
import { countOf } from '@/utils/words';

import { BackupBarCard } from './BackupBarCard';

type Props = { step: Extract<ImportStep, { name: 'choosing' }>; mendingId: string | null };

/** What a backup holds, and what adding it would do. */
export function BackupPreview({ step: { backup, choice }, mendingId }: Props) {
  const dispatch = useAppDispatch();
  const damagedBars = useAppSelector(({ bars }) => bars.damaged);
  const namesKept = useAppSelector(
    (state) => selectNamesKept(state, choice.replacing),
    shallowEqual,
  );
  const included = backup.bars.filter((_, index) => choice.included[index]);
  const names = freeNames(
    included.map(({ name }) => name),
    namesKept,
  );
  const newNames = new Map(included.map((bar, index) => [bar, names[index]]));

  const summary = (
    <View style={styles.entry}>
      <RowCard>
        <Row
          badge="file-check-outline"
          title={`${countOf(backup.bars.length, 'bar')} in this backup`}
          details={[
            ...(backup.savedAt ? [`Saved: ${formatLastUsed(backup.savedAt)}`] : []),
            'Each is added as a new bar, not yet paired.',
          ]}
        />
        {replaceableBars(backup.bars, damagedBars, mendingId).map((damaged) => {
          const title = `Replace damaged ${damagedBarName(damaged)}`;
          const isReplaced = choice.replacing.includes(damaged.id);
          return (
            <Row
              key={damaged.id}
              badge="backup-restore"
              title={title}
              details={[`It will be ${isReplaced ? 'deleted' : 'kept'}.`]}
            >
              <Toggle
                label={title}
                value={isReplaced}
                onChange={() => dispatch(replacingToggled(damaged.id))}
              />
            </Row>
          );
        })}
      </RowCard>
    </View>
  );

  return (
    <FlashList
      data={backup.bars}
      ListHeaderComponent={summary}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <View style={styles.entry}>
          <BackupBarCard
            bar={item}
            newName={newNames.get(item)}
            onToggle={() => dispatch(inclusionToggled(index))}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: GAP },
  entry: { ...readableColumn, padding: GAP, paddingBottom: 0 },
});
