import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors, DISABLED_OPACITY, pendingLook, radii, targets } from './theme';
import { Touch } from './Touch';
import { unreachable } from './unreachable';

type Props = {
  label: string;
  value: boolean;
  pending?: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
};

/** The area around the switch takes the touch and the focus, since a glove would miss the switch. */
export function Toggle({ label, value, pending, disabled, onChange }: Props) {
  const settledTrack = value ? colors.primary : colors.outline;
  const track = pending ? colors.pendingContainer : settledTrack;
  const thumb = pending ? colors.pendingOutline : colors.onPrimary;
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
        {...unreachable}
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
    borderRadius: radii.button,
  },
  track: {
    padding: 2,
    borderWidth: 2,
    borderStyle: 'solid',
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
  // A phone's switch has a size of its own.
  switch: { height: Platform.select({ web: 27 }) },
  disabled: { opacity: DISABLED_OPACITY },
});
