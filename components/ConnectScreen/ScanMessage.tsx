import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONNECT_FAILURES } from '@/alerts/connectFailures';
import { Button } from '@/components/ui/Button';
import { Message, type MessageText } from '@/components/ui/Message';
import { Progress } from '@/components/ui/Progress';
import { BORDER_WIDTH, GAP, targets } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/store';
import { useRadioTask } from '@/hooks/useRadioTask';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';
import { useWindowShape } from '@/hooks/useWindowShape';
import { SCAN_SECONDS, scanForBars } from '@/redux/scanThunks';
import { selectRadioProblem } from '@/redux/selectors';
import { countOf } from '@/utils/words';

import { LinkCheckButton } from './LinkCheckButton';
import { ProblemMessage } from './ProblemMessage';

function scanWords(ended: boolean, count: number, noun: string): MessageText {
  if (!ended) {
    const text = 'Switch the controller on and stay near.';
    return { icon: 'bluetooth-audio', title: `Looking for ${noun}s…`, text };
  }
  if (count > 0) {
    const text = 'Choose yours from the list.';
    return { icon: 'bluetooth', title: `${countOf(count, noun)} found`, text };
  }
  const text = CONNECT_FAILURES.unreachable.advice;
  return { icon: 'magnify-close', tone: 'pending', title: `No ${noun} found`, text };
}

/** Scans for as long as it shows, and tells how that is going. */
export function ScanMessage({ bare }: { bare?: boolean }) {
  const [all, setAll] = useState(false);
  const scanAgain = useRadioTask(useCallback((signal) => scanForBars(signal, { all }), [all]));
  const { phase, endsAt, devices, failure } = useAppSelector(({ radio }) => radio.scan);
  const problem = useAppSelector(selectRadioProblem) ?? failure;
  const secondsLeft = useSecondsLeft(endsAt) ?? SCAN_SECONDS;
  const inOneRow = useWindowShape().wide && bare;
  // A sheet would stay open over the next screen.
  const linkCheck = !bare && <LinkCheckButton />;

  if (problem) {
    return (
      <ProblemMessage bare={bare} failure={problem} onRetry={scanAgain}>
        {linkCheck}
      </ProblemMessage>
    );
  }
  const ended = phase === 'ended';
  const noneFound = ended && devices.length === 0;
  return (
    <Message bare={bare} {...scanWords(ended, devices.length, all ? 'device' : 'bar')}>
      <View style={[styles.actions, inOneRow && styles.row]}>
        <View style={[styles.buttonSized, inOneRow && styles.half]}>
          {ended ? (
            <Button
              tone={noneFound ? 'primary' : 'outline'}
              icon="refresh"
              label="Scan again"
              onPress={scanAgain}
            />
          ) : (
            <Progress
              label="Scan"
              done={SCAN_SECONDS - secondsLeft}
              total={SCAN_SECONDS}
              caption={`${secondsLeft} s left`}
            />
          )}
        </View>
        {!all && (
          <Button
            label="Show all devices"
            style={inOneRow && styles.half}
            onPress={() => setAll(true)}
          />
        )}
      </View>
      {noneFound && linkCheck}
    </Message>
  );
}

const styles = StyleSheet.create({
  actions: { gap: GAP },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  // The list below must not move when a button takes the place of the progress bar.
  buttonSized: { minHeight: targets.glove + 2 * BORDER_WIDTH, justifyContent: 'center' },
});
