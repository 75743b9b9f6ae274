import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, GAP, radii } from '@/components/ui/theme';

import type { SimulatedLink } from '../bar/simulatedLink';
import { Chip, ChipGroup } from './Chip';

const LINES_SHOWN = 60;
const REFRESH_MS = 250;
const ROUTINE = /^(PING|PONG|STAT|VOLT)/i;

export function Traffic({ link }: { link: SimulatedLink }) {
  const [routineShown, setRoutineShown] = useState(false);
  const [text, setText] = useState('');

  useEffect(() => {
    const refreshing = setInterval(() => {
      const lines = link.traffic
        .filter(({ frame }) => routineShown || !ROUTINE.test(frame))
        .slice(-LINES_SHOWN);
      setText(
        lines
          .map(({ at, from, frame }) => `${(at / 1000).toFixed(2)}  ${from}:  ${frame}`)
          .reverse()
          .join('\n'),
      );
    }, REFRESH_MS);
    return () => clearInterval(refreshing);
  }, [link, routineShown]);

  return (
    <ChipGroup title="Traffic, newest first">
      <Chip
        label="Show PING and STAT"
        on={routineShown}
        onPress={() => setRoutineShown(!routineShown)}
      />
      <AppText variant="caption" color={colors.primaryContainer} selectable style={styles.log}>
        {text || 'Nothing sent yet'}
      </AppText>
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  log: {
    width: '100%',
    padding: GAP,
    borderRadius: radii.button,
    backgroundColor: colors.onSurface,
  },
});
