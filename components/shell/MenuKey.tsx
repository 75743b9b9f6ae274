import { useState } from 'react';
import { View } from 'react-native';

import { IconKey } from '@/components/ui/IconKey';
import { Row } from '@/components/ui/Row';
import { sheetRow } from '@/components/ui/Sheet';
import { useAppSelector } from '@/hooks/store';
import { useDisconnect } from '@/hooks/usePowerOffFirst';
import { selectLinkedConfig } from '@/redux/selectors';
import { open } from '@/utils/navigation';

import { ModalSheet } from './ModalSheet';

export function MenuKey() {
  const [shown, setShown] = useState(false);
  const linkedName = useAppSelector((state) => selectLinkedConfig(state)?.bar.name);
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
      <IconKey icon="dots-vertical" label="Menu" onPress={() => setShown(true)} />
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
    </>
  );
}
