import { View } from 'react-native';

import { Key } from '@/components/ui/Key';
import { Row } from '@/components/ui/Row';
import { sheetRow } from '@/components/ui/Sheet';
import { useAppSelector } from '@/hooks/store';
import type { Device } from '@/redux/liveSlice';
import type { FoundDevice } from '@/redux/radioSlice';
import { selectOtherOwner } from '@/redux/selectors';
import { deviceLabel } from '@/utils/words';

type Props = { barId: string | null; action: string; onChoose(device: Device): void };

const SIGNALS = [
  { fromDbm: -65, word: 'Strong', icon: 'signal-cellular-3' },
  { fromDbm: -80, word: 'Fair', icon: 'signal-cellular-2' },
  { fromDbm: -Infinity, word: 'Weak', icon: 'signal-cellular-1' },
] as const;

export function DeviceList(props: Props) {
  const devices = useAppSelector(({ radio }) => radio.scan.devices);
  return (
    <View>
      {devices.map((device) => (
        <DeviceRow key={device.id} device={device} {...props} />
      ))}
    </View>
  );
}

function DeviceRow({
  device: { id, name, rssi },
  barId,
  action,
  onChoose,
}: Props & { device: FoundDevice }) {
  const owner = useAppSelector((state) => selectOtherOwner(state, id, barId));
  const signal = SIGNALS.find(({ fromDbm }) => rssi !== null && rssi >= fromDbm);
  const strength = signal
    ? `${signal.word} · ${`${rssi}`.replace('-', '−')} dBm`
    : 'Signal unknown';
  return (
    <Row
      badge={signal?.icon ?? 'signal-cellular-outline'}
      title={deviceLabel(name)}
      details={owner ? [strength, `Paired with ${owner.name}`] : [strength]}
      style={sheetRow}
    >
      <Key
        tone="primary"
        label={action}
        accessibilityHint={deviceLabel(name)}
        onPress={() => onChoose({ id, name })}
      />
    </Row>
  );
}
