import { useCallback, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, GAP, PADDING, radii, typography } from '@/components/ui/theme';
import { useAppSelector, useAppStore } from '@/hooks/store';
import { addBar } from '@/redux/barThunks';
import { selectConfig, selectConfigs, selectOtherOwner } from '@/redux/selectors';

import { NO_FAULTS } from '../bar/faults';
import { SIMULATED_DEVICE, type SimulatedLink } from '../bar/simulatedLink';
import { SAMPLE_BARS } from '../sampleBars';
import { Chip, ChipGroup } from './Chip';
import { Traffic } from './Traffic';

const BAR_FAULTS = [
  ['ignoreCommands', 'Ignore commands'],
  ['loseAcks', 'Lose ACKs'],
  ['stopPong', 'Stop PONG'],
  ['withholdFoldReport', 'Withhold fold report'],
] as const;

const RADIO_FAULTS = [
  ['refuseToConnect', 'Refuse to connect'],
  ['outOfRange', 'Out of range'],
  ['bluetoothOff', 'Bluetooth off'],
  ['locationOff', 'Location off'],
  ['permissionDenied', 'Permission denied'],
] as const;

export function Panel({ link, onClose }: { link: SimulatedLink; onClose?(): void }) {
  const { bar } = link;
  const store = useAppStore();
  const modules = useAppSelector((state) => selectConfig(state, state.live.barId)?.modules);
  const subscribe = useCallback((onChange: () => void) => bar.faultChanges.add(onChange), [bar]);
  const faults = useSyncExternalStore(subscribe, () => bar.faults);

  const faultChip = ([fault, label]: (typeof BAR_FAULTS | typeof RADIO_FAULTS)[number]) => (
    <Chip
      key={fault}
      label={label}
      on={faults[fault]}
      onPress={() => bar.setFaults({ [fault]: !faults[fault] })}
    />
  );

  const faultText = (fault: 'nakReason' | 'onlyCommands', label: string) => (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.placeholder}
      value={faults[fault] ?? ''}
      onChangeText={(text) => bar.setFaults({ [fault]: text })}
      style={styles.input}
    />
  );

  function toggleSilence(address: number) {
    const others = faults.silentAddresses.filter((other) => other !== address);
    bar.setFaults({
      silentAddresses: faults.silentAddresses.includes(address) ? others : [...others, address],
    });
  }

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
        <Chip label="Clear faults" onPress={() => bar.setFaults(NO_FAULTS)} />
      </ChipGroup>
      <ChipGroup title="Faults of the bar">
        {BAR_FAULTS.map(faultChip)}
        <Chip
          label="NAK"
          on={faults.nakReason !== null}
          onPress={() =>
            bar.setFaults({ nakReason: faults.nakReason === null ? 'overload' : null })
          }
        />
        {faults.nakReason !== null && faultText('nakReason', 'NAK reason')}
        {faultText('onlyCommands', 'Only commands that contain, say, H0;3')}
      </ChipGroup>
      {modules && (
        <ChipGroup title="Stop STAT for an address">
          {modules.map(({ address }) => (
            <Chip
              key={address}
              label={`${address}`}
              name={`Stop STAT for address ${address}`}
              on={faults.silentAddresses.includes(address)}
              onPress={() => toggleSilence(address)}
            />
          ))}
        </ChipGroup>
      )}
      <ChipGroup title="Faults of the radio">{RADIO_FAULTS.map(faultChip)}</ChipGroup>
      <Traffic link={link} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { padding: PADDING, gap: PADDING },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  input: {
    ...typography.caption,
    width: '100%',
    padding: GAP,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.key,
    backgroundColor: colors.card,
  },
});
