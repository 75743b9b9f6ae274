import { StyleSheet, View } from 'react-native';

import { Key } from '@/components/ui/Key';
import { Message } from '@/components/ui/Message';
import { Progress } from '@/components/ui/Progress';
import { targets } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/store';
import { useRadioTask } from '@/hooks/useRadioTask';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';
import { SCAN_SECONDS, scanForBars } from '@/redux/connectThunks';
import { selectRadioProblem } from '@/redux/selectors';
import { countOf } from '@/utils/words';

import { ProblemMessage } from './ProblemMessage';

/** Scans for as long as it shows, and tells how that is going. */
export function ScanMessage({ bare }: { bare?: boolean }) {
  const scanAgain = useRadioTask(scanForBars);
  const { phase, endsAt, devices, failure } = useAppSelector(({ radio }) => radio.scan);
  const problem = useAppSelector(selectRadioProblem) ?? failure;
  const secondsLeft = useSecondsLeft(endsAt) ?? SCAN_SECONDS;

  if (problem) return <ProblemMessage bare={bare} failure={problem} onRetry={scanAgain} />;
  if (phase !== 'ended') {
    return (
      <Message
        bare={bare}
        icon="bluetooth-audio"
        title="Looking for bars…"
        text="Switch the controller on and stay near."
      >
        <View style={styles.keySized}>
          <Progress
            label="Scan"
            done={SCAN_SECONDS - secondsLeft}
            total={SCAN_SECONDS}
            caption={`${secondsLeft} s left`}
          />
        </View>
      </Message>
    );
  }
  const found = devices.length > 0;
  return (
    <Message
      bare={bare}
      icon={found ? 'bluetooth' : 'magnify-close'}
      tone={found ? 'go' : 'pending'}
      title={found ? `${countOf(devices.length, 'bar')} found` : 'No bar found'}
      text={
        found
          ? 'Choose yours from the list below.'
          : 'Check that the controller is on, near you, and not connected to another phone.'
      }
    >
      <Key
        tone={found ? 'outline' : 'primary'}
        icon="refresh"
        label="Scan again"
        onPress={scanAgain}
      />
    </Message>
  );
}

const styles = StyleSheet.create({
  keySized: { minHeight: targets.glove, justifyContent: 'center' },
});
