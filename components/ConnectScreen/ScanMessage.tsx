import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONNECT_FAILURES } from '@/alerts/connectFailures';
import { Key } from '@/components/ui/Key';
import { Message } from '@/components/ui/Message';
import { Progress } from '@/components/ui/Progress';
import { targets } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/store';
import { useRadioTask } from '@/hooks/useRadioTask';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';
import { SCAN_SECONDS, scanForBars } from '@/redux/scanThunks';
import { selectRadioProblem } from '@/redux/selectors';
import { countOf } from '@/utils/words';

import { LinkCheckButton } from './LinkCheckButton';
import { ProblemMessage } from './ProblemMessage';

/** Scans for as long as it shows, and tells how that is going. */
export function ScanMessage({ bare }: { bare?: boolean }) {
  const [all, setAll] = useState(false);
  const scanAgain = useRadioTask(useCallback((signal) => scanForBars(signal, { all }), [all]));
  const { phase, endsAt, devices, failure } = useAppSelector(({ radio }) => radio.scan);
  const problem = useAppSelector(selectRadioProblem) ?? failure;
  const secondsLeft = useSecondsLeft(endsAt) ?? SCAN_SECONDS;

  const noun = all ? 'device' : 'bar';
  // It is there during the scan too, so that the list below does not move when the scan ends.
  const showAll = !all && <Key label="Show all devices" onPress={() => setAll(true)} />;
  // A sheet would stay open over the next screen.
  const linkCheck = !bare && <LinkCheckButton />;

  if (problem) {
    return (
      <ProblemMessage bare={bare} failure={problem} onRetry={scanAgain}>
        {linkCheck}
      </ProblemMessage>
    );
  }
  if (phase !== 'ended') {
    return (
      <Message
        bare={bare}
        icon="bluetooth-audio"
        title={`Looking for ${noun}s…`}
        text="Switch the controller on and stay near."
      >
        <View style={styles.buttonSized}>
          <Progress
            label="Scan"
            done={SCAN_SECONDS - secondsLeft}
            total={SCAN_SECONDS}
            caption={`${secondsLeft} s left`}
          />
        </View>
        {showAll}
      </Message>
    );
  }
  const found = devices.length > 0;
  return (
    <Message
      bare={bare}
      icon={found ? 'bluetooth' : 'magnify-close'}
      tone={found ? 'go' : 'pending'}
      title={found ? `${countOf(devices.length, noun)} found` : `No ${noun} found`}
      text={found ? 'Choose yours from the list.' : CONNECT_FAILURES.unreachable.advice}
    >
      <Key
        tone={found ? 'outline' : 'primary'}
        icon="refresh"
        label="Scan again"
        onPress={scanAgain}
      />
      {showAll}
      {!found && linkCheck}
    </Message>
  );
}

const styles = StyleSheet.create({
  buttonSized: { minHeight: targets.glove, justifyContent: 'center' },
});
