import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors, DISABLED_OPACITY, pendingLook, radii, targets } from './theme';
import { Touch } from './Touch';

type Props = {
  label: string;
  value: boolean;
  pending?: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
};

// The area around the switch takes the touch and the focus, since a glove would miss the switch.
const DECORATION = { 'aria-hidden': true, inert: true };

export function Toggle({ label, value, pending, disabled, onChange }: Props) {
  const settledTrack = value ? colors.go : colors.outline;
  const track = pending ? colors.pendingTint : settledTrack;
  const thumb = pending ? colors.pendingLine : colors.card;
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-busy={pending}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.area}
    >
      <View
        {...DECORATION}
        style={[
          styles.track,
          { backgroundColor: track, borderColor: track },
          pending && pendingLook,
          disabled && styles.disabled,
        ]}
      >
        <Switch
          value={value}
          color={thumb}
          thumbColor={thumb}
          trackColor={{ true: track, false: track }}
          ios_backgroundColor={track}
          style={styles.switch}
        />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  area: {
    minHeight: targets.least,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.key,
  },
  track: { padding: 2, borderWidth: 2, borderRadius: radii.round, pointerEvents: 'none' },
  switch: { height: 27 },
  disabled: { opacity: DISABLED_OPACITY },
});
