import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DeviceList } from '@/components/ConnectScreen/DeviceList';
import { ScanMessage } from '@/components/ConnectScreen/ScanMessage';
import { ModalSheet } from '@/components/shell/ModalSheet';
import { Button } from '@/components/ui/Button';
import { useAppSelector } from '@/hooks/store';
import { useConfirm } from '@/hooks/useConfirm';
import { usePairingConsent } from '@/hooks/usePairingConsent';
import { useDisconnect } from '@/hooks/usePowerOffFirst';
import type { Device } from '@/redux/liveSlice';
import { selectLinkedBarId } from '@/redux/selectors';

type Props = { barId: string; onPaired(device: Device): void };

const END_LINK = {
  title: 'Disconnect to pair?',
  text: 'The present link has to end before the app can look for another device.',
  confirmLabel: 'Disconnect',
};

export function PairButton({ barId, onPaired }: Props) {
  const [scanning, setScanning] = useState(false);
  const mayPair = usePairingConsent(barId);
  const confirm = useConfirm();
  const disconnect = useDisconnect();
  // The attempts to regain a lost link would cut each scan short.
  const linkInTheWay = useAppSelector(
    (state) => selectLinkedBarId(state) === barId || state.live.link.status === 'lost',
  );

  async function scan() {
    if (linkInTheWay && !((await confirm(END_LINK)) && (await disconnect('pair another device'))))
      return;
    setScanning(true);
  }

  async function choose(device: Device) {
    setScanning(false);
    if (await mayPair(device)) onPaired(device);
  }

  return (
    <>
      <Button label="Pair" style={styles.button} onPress={scan} />
      {scanning && (
        <ModalSheet title="Bars nearby" height="72%" onClose={() => setScanning(false)}>
          <ScanMessage bare />
          <DeviceList action="Choose" onChoose={choose} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 88 } });
