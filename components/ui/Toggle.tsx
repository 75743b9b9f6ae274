import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Switch } from 'react-native-paper';

import { unlessBounced } from '@/utils/bounce';
import { vibrateTap } from '@/utils/haptics';

import { AfterFirstPaint } from './AfterFirstPaint';
import { BORDER_WIDTH, colors, DISABLED_OPACITY, pendingLook, radii, targets } from './theme';
import { PlainTouch } from './Touch';
import { unreachable } from './unreachable';

type Props = {
  label: string;
  value: boolean;
  pending?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onChange(value: boolean): void;
};

/** Paper's switch. A glove would miss it, so the area around it also takes taps, and the focus. */
export function Toggle({ label, value, pending, disabled, style, onChange }: Props) {
  const settledRim = value ? styles.on : styles.off;
  const rim = pending ? styles.pending : settledRim;
  const track = rim.backgroundColor;
  const thumb = pending ? colors.pendingOutline : colors.onPrimary;
  const toggle = () => onChange(!value);
  return (
    <PlainTouch
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-busy={pending}
      disabled={disabled}
      onPress={toggle}
      style={[styles.area, style]}
    >
      <View {...unreachable} style={[styles.rim, rim, disabled && styles.disabled]}>
        <AfterFirstPaint>
          <Switch
            value={value}
            color={thumb}
            thumbColor={thumb}
            trackColor={{ true: track, false: track }}
            ios_backgroundColor={track}
            style={styles.switch}
            onValueChange={unlessBounced(() => {
              vibrateTap();
              toggle();
            })}
          />
        </AfterFirstPaint>
      </View>
    </PlainTouch>
  );
}

const styles = StyleSheet.create({
  area: {
    minHeight: targets.least,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  // It shows the state by itself in the first frame, before a dozen switches are drawn.
  rim: {
    minWidth: 52,
    minHeight: 29,
    padding: 1.5,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'solid',
    borderRadius: radii.round,
    // Since iOS 26, the switch is wider than the narrowest tile.
    ...Platform.select({ ios: { marginHorizontal: -8, transform: [{ scale: 0.82 }] } }),
  },
  on: { backgroundColor: colors.primary, borderColor: colors.primary },
  off: { backgroundColor: colors.outline, borderColor: colors.outline },
  pending: pendingLook,
  // A phone's switch has a size of its own.
  switch: { height: Platform.select({ web: 24 }) },
  disabled: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
});
