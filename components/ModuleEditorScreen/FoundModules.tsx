import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Note } from '@/components/forms/Note';
import type { BarProps } from '@/components/shell/RouteParams';
import { Button } from '@/components/ui/Button';
import { targets } from '@/components/ui/theme';
import { LIMITS } from '@/domain/limits';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { usePowerOffFirst } from '@/hooks/usePowerOffFirst';
import { saveFoundModules } from '@/redux/barThunks';
import { selectAllJudged, selectFoundAddresses } from '@/redux/foundModules';

import { addressesInWords } from './addressWords';
import { foundModulesQuestion } from './questions';

const MOST_MODULES = LIMITS.moduleCount.max;
/** The most characters that fit on one line of the narrowest phone. */
const LONGEST_CAPTION = 32;

/**
 * Compares a connected bar's list with the modules that it reports. It keeps one height throughout,
 * so that unplugging a module moves nothing under it.
 */
export function FoundModules({ config }: BarProps) {
  const { bar, modules } = config;
  const dispatch = useAppDispatch();
  const powerOffFirst = usePowerOffFirst();
  const found = useAppSelector((state) => selectFoundAddresses(state, bar.id), shallowEqual);
  const allJudged = useAppSelector((state) => selectAllJudged(state, config));
  if (!found) return null;

  if (!allJudged || found.length === 0) {
    return (
      <Note
        tone="pending"
        icon="access-point"
        title="Listening for modules…"
        text={found.length > 0 ? `${found.length} found so far` : 'None is reporting'}
        style={styles.note}
      />
    );
  }

  const inFull = `Found ${addressesInWords(found)}`;
  const foundInWords = inFull.length > LONGEST_CAPTION ? `Found ${found.length} addresses` : inFull;
  if (found.length === modules.length && modules.every(({ address }) => found.includes(address))) {
    return (
      <Note tone="go" title="The modules match the bar" text={foundInWords} style={styles.note} />
    );
  }

  const adopt = async () => {
    if (await powerOffFirst(bar.id, 'change its modules', foundModulesQuestion(config, found)))
      await dispatch(saveFoundModules(bar.id, found));
  };
  const tooMany = found.length > MOST_MODULES;
  return (
    <Button
      icon="access-point"
      label="Use the modules found"
      caption={tooMany ? `Found ${found.length}, and ${MOST_MODULES} is the most` : foundInWords}
      disabled={tooMany}
      onPress={adopt}
    />
  );
}

const styles = StyleSheet.create({ note: { minHeight: targets.glove } });
