import { useCallback } from 'react';

import type { BarProps } from '@/components/shell/RouteParams';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Progress } from '@/components/ui/Progress';
import { settingsOf } from '@/domain/settings';
import { useAppSelector } from '@/hooks/store';
import { useDisconnect } from '@/hooks/usePowerOffFirst';
import { useRadioTask } from '@/hooks/useRadioTask';
import { connectBar } from '@/redux/connectThunks';
import type { Device } from '@/redux/liveSlice';
import { selectRadioProblem } from '@/redux/selectors';
import { goHome } from '@/utils/navigation';
import { deviceLabel } from '@/utils/words';

import { WHAT_CONNECTING_DOES } from './DeviceList';
import { LinkCheckButton } from './LinkCheckButton';
import { ProblemMessage } from './ProblemMessage';

type Props = BarProps & { device: Device; onPairAnother(): void };

/** Connects for as long as it shows, and tells how that is going. */
export function Attempt({ config, device, onPairAnother }: Props) {
  const disconnect = useDisconnect();
  const barId = config.bar.id;
  const retry = useRadioTask(
    useCallback((signal) => connectBar(barId, device, signal), [barId, device]),
  );
  const radioProblem = useAppSelector(selectRadioProblem);
  // The failure of an earlier visit is still there until this attempt has begun.
  const failure = useAppSelector(({ live }) => (live.device === device ? live.link.failure : null));
  const syncing = useAppSelector(({ live }) => live.link.status === 'connected');
  const done = useAppSelector(({ live }) => Object.keys(live.settings.confirmed).length);
  const total = settingsOf(config).size;

  const problem = radioProblem ?? failure;
  if (problem) {
    return (
      <ProblemMessage failure={problem} onRetry={retry}>
        <LinkCheckButton />
        {!radioProblem && <Button label="Pair another device" onPress={onPairAnother} />}
      </ProblemMessage>
    );
  }
  const cancel = async () => (await disconnect('cancel')) && goHome();
  return (
    <Message
      icon={syncing ? 'sync' : 'bluetooth-connect'}
      title={syncing ? 'Syncing settings…' : `Connecting to ${deviceLabel(device.name)}…`}
      text={WHAT_CONNECTING_DOES}
    >
      <Progress
        label="Sync"
        done={done}
        total={total}
        caption={syncing ? `${done} of ${total} confirmed` : 'Waiting for the bar'}
      />
      <Button label="Cancel" onPress={cancel} />
    </Message>
  );
}
