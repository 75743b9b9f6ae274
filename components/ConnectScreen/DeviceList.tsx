import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { sheetRow } from '@/components/ui/Sheet';
import { colors, GAP, radii } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/store';
import { useWindowShape } from '@/hooks/useWindowShape';
import { signalWords, strengthOf } from '@/linkCheck/signal';
import type { Device } from '@/redux/liveSlice';
import { selectOtherOwner } from '@/redux/selectors';
import { deviceLabel } from '@/utils/words';

export const WHAT_CONNECTING_DOES =
  'Connecting switches the bar off and gives it this phone’s settings.';

/** The last two bytes of an Android address, with their colon. */
const ID_ENDING = 5;

const SIGNAL_ICONS = {
  Strong: 'signal-cellular-3',
  Fair: 'signal-cellular-2',
  Weak: 'signal-cellular-1',
} as const;

type Props = { action: string; onChoose(device: Device): void };

export function DeviceList(props: Props) {
  // Each row reads its own device, so that a new signal reading redraws only that row.
  const count = useAppSelector(({ radio }) => radio.scan.devices.length);
  if (count === 0) return null;
  return (
    <View>
      <View style={styles.warning}>
        <Icon name="information-outline" size={20} color={colors.pending} />
        <AppText variant="caption" color={colors.pending} style={styles.warningText}>
          {WHAT_CONNECTING_DOES}
        </AppText>
      </View>
      {Array.from({ length: count }, (_, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold />}
          <DeviceRow index={index} {...props} />
        </Fragment>
      ))}
    </View>
  );
}

function DeviceRow({ index, action, onChoose }: Props & { index: number }) {
  const { narrow } = useWindowShape();
  const device = useAppSelector(({ radio }) => radio.scan.devices[index]);
  const owner = useAppSelector((state) => selectOtherOwner(state, device?.id ?? null, null));
  if (!device) return null;

  const { id, name, rssi } = device;
  const icon = rssi === null ? 'signal-cellular-outline' : SIGNAL_ICONS[strengthOf(rssi)];
  const details = [
    `ID ends in ${id.slice(-ID_ENDING)}`,
    rssi === null ? 'Signal unknown' : signalWords(rssi),
    ...(owner ? [`Paired with ${owner.name}`] : []),
  ];
  return (
    <Row
      badge={narrow ? undefined : icon}
      title={deviceLabel(name)}
      details={details}
      style={sheetRow}
    >
      <Button
        tone="primary"
        label={action}
        accessibilityHint={[deviceLabel(name), ...details].join('. ')}
        onPress={() => onChoose({ id, name })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GAP,
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: colors.pendingContainer,
  },
  warningText: { flex: 1 },
});
