import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PADDING } from '@/components/ui/theme';
import { useAppStore } from '@/hooks/store';
import { addBar } from '@/redux/barThunks';
import { selectConfigs, selectOtherOwner } from '@/redux/selectors';

import { NO_FAULTS } from '../bar/faults';
import { SIMULATED_DEVICE, type SimulatedLink } from '../bar/simulatedLink';
import { SAMPLE_BARS } from '../sampleBars';
import { BarFaults } from './BarFaults';
import { Chip, ChipGroup } from './Chip';
import { Firmware } from './Firmware';
import { RadioFaults } from './RadioFaults';
import { Traffic } from './Traffic';

const REBOOT_MS = 1000;

type Props = { link: SimulatedLink; phoneSection?: ReactNode; onClose?(): void };

export function Panel({ link, phoneSection, onClose }: Props) {
  const { bar } = link;
  const store = useAppStore();
  const [firmwareShown, setFirmwareShown] = useState(false);

  function loadSamples() {
    const state = store.getState();
    for (const sample of SAMPLE_BARS) {
      if (selectConfigs(state).some((config) => config.bar.name === sample.name)) continue;
      const taken = selectOtherOwner(state, sample.deviceId, null);
      void store.dispatch(addBar(taken ? { ...sample, deviceId: null, deviceName: null } : sample));
    }
  }

  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <View style={styles.heading}>
        <AppText variant="title">Simulated {SIMULATED_DEVICE.name}</AppText>
        {onClose && <Chip label="Hide" onPress={onClose} />}
      </View>
      <ChipGroup title="Actions">
        <Chip label="Load sample bars" onPress={loadSamples} />
        <Chip label="Drop the link" onPress={() => link.drop()} />
        <Chip label="Reboot" onPress={() => bar.reboot(REBOOT_MS)} />
        <Chip label="Clear faults" onPress={() => bar.setFaults(NO_FAULTS)} />
        <Chip
          label="Show firmware traits"
          on={firmwareShown}
          onPress={() => setFirmwareShown(!firmwareShown)}
        />
      </ChipGroup>
      {firmwareShown && <Firmware bar={bar} />}
      {phoneSection}
      <BarFaults bar={bar} />
      <RadioFaults link={link} />
      <Traffic link={link} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { padding: PADDING, gap: PADDING },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
