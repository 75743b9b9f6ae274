import { Redirect } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { BarProps } from '@/components/shell/RouteParams';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Page } from '@/components/ui/Page';
import { Sheet } from '@/components/ui/Sheet';
import { GAP } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/store';
import { usePairingConsent } from '@/hooks/usePairingConsent';
import { useDisconnect } from '@/hooks/usePowerOffFirst';
import { useWindowShape } from '@/hooks/useWindowShape';
import type { Device } from '@/redux/liveSlice';
import { selectLinkedConfig, selectRadioProblem } from '@/redux/selectors';

import { Attempt } from './Attempt';
import { DeviceList } from './DeviceList';
import { ScanMessage } from './ScanMessage';

/** A low window of this width has the list beside the message, not under it. */
const SIDE_BY_SIDE_FROM = 720;

export function ConnectScreen({ config }: BarProps) {
  const { id: barId, name, deviceId, deviceName } = config.bar;
  const [device, setDevice] = useState<Device | null>(
    deviceId ? { id: deviceId, name: deviceName } : null,
  );
  const linked = useAppSelector((state) => selectLinkedConfig(state)?.bar);
  const syncing = useAppSelector(({ live }) => live.settings.syncing);
  const found = useAppSelector(
    (state) => state.radio.scan.devices.length > 0 && !selectRadioProblem(state),
  );
  const listsAll = useAppSelector(({ radio }) => radio.scan.all);
  const { short, width } = useWindowShape();
  const sideBySide = short && width >= SIDE_BY_SIDE_FROM;
  const mayPair = usePairingConsent(barId);
  const disconnect = useDisconnect();

  function step() {
    if (linked && linked.id !== barId) {
      return (
        <Message
          icon="swap-horizontal"
          title={`${linked.name} is still linked`}
          text="The app runs one bar at a time."
        >
          <Button
            tone="primary"
            label="Switch to this bar"
            onPress={() => void disconnect('switch to another bar')}
          />
        </Message>
      );
    }
    return device ? (
      <Attempt config={config} device={device} onPairAnother={() => setDevice(null)} />
    ) : (
      <ScanMessage />
    );
  }

  return (
    <Screen title={name} subtitle="Connect" reachesBottom ownStatus={linked?.id === barId}>
      {linked?.id === barId && !syncing && (
        <Redirect href={{ pathname: '/control', params: { barId } }} />
      )}
      <View style={[styles.fill, sideBySide && styles.sideBySide]}>
        <View style={styles.fill}>
          <Page>
            {step()}
            <SafeAreaView edges={['bottom']} />
          </Page>
        </View>
        {found && !device && (
          <View style={sideBySide ? styles.besideMessage : { height: short ? '66%' : '48%' }}>
            <Sheet title={listsAll ? 'Devices nearby' : 'Bars nearby'} height="100%">
              <DeviceList
                action="Connect"
                onChoose={async (chosen) => (await mayPair(chosen)) && setDevice(chosen)}
              />
              <SafeAreaView edges={['bottom']} />
            </Sheet>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  besideMessage: { width: '50%', marginTop: GAP, marginRight: GAP },
});
