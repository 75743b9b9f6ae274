import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { sheetRow } from '@/components/ui/Sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useDisconnect } from '@/hooks/usePowerOffFirst';
import { testAlarm } from '@/redux/phoneThunks';
import { selectLinkedConfig } from '@/redux/selectors';
import { open } from '@/utils/navigation';

import { AlertHistory } from './AlertHistory';
import { ModalSheet } from './ModalSheet';

export function MenuButton() {
  const [shown, setShown] = useState(false);
  const [historyShown, setHistoryShown] = useState(false);
  const dispatch = useAppDispatch();
  const linkedName = useAppSelector((state) => selectLinkedConfig(state)?.bar.name);
  const testing = useAppSelector(({ phone }) => phone.testingAlarm);
  const disconnect = useDisconnect();
  const item = (act: () => unknown) => ({
    style: sheetRow,
    onPress() {
      setShown(false);
      act();
    },
  });
  return (
    <>
      <IconButton icon="dots-vertical" label="Menu" onPress={() => setShown(true)} />
      {shown && (
        <ModalSheet title="Menu" onClose={() => setShown(false)}>
          <View>
            <Row
              badge="tune"
              title="Advanced settings"
              details={['Bars, modules, times and speeds']}
              {...item(() => open('/advanced'))}
            />
            <Row
              badge="book-open-variant"
              title="Manual"
              details={['Safety, daily work and alerts']}
              {...item(() => open('/manual'))}
            />
            <Row
              badge="history"
              title="Alert history"
              details={['What went wrong, and when']}
              {...item(() => setHistoryShown(true))}
            />
            <Row
              badge={testing ? 'volume-high' : 'bell-ring'}
              title="Test alarm"
              details={[
                testing ? 'Sounding now. Set the volume.' : 'Set the volume while it sounds',
              ]}
              style={sheetRow}
              onPress={() => dispatch(testAlarm())}
            />
            <Row
              badge="stethoscope"
              title="Link check"
              details={['Find out why a bar does not work']}
              {...item(() => open('/link-check'))}
            />
            {linkedName !== undefined && (
              <Row
                badge="bluetooth-off"
                title="Disconnect"
                details={[`End the link with ${linkedName}`]}
                {...item(() => disconnect('disconnect'))}
              />
            )}
          </View>
        </ModalSheet>
      )}
      {historyShown && <AlertHistory onClose={() => setHistoryShown(false)} />}
    </>
  );
}
