import { StyleSheet, View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import { unlessBounced } from '@/utils/bounce';
import { vibrateTap } from '@/utils/haptics';

import { AppText } from './AppText';
import {
  colors,
  DISABLED_OPACITY,
  SINGLE_LINE_TEXT_SCALE,
  pendingLook,
  radii,
  targets,
  typography,
} from './theme';

type Props<Value extends string> = {
  label: string;
  options: readonly Value[];
  labels: Record<Value, string>;
  value: Value;
  pending: boolean;
  disabled: boolean;
  /** Takes smaller type, for segments that get little more than their least width. */
  compact?: boolean;
  onChoose(value: Value): void;
};

export function Segments<Value extends string>({
  label,
  options,
  labels,
  value,
  pending,
  disabled,
  compact,
  onChoose,
}: Props<Value>) {
  const chosenText = pending ? styles.pendingText : styles.chosenText;
  return (
    <View
      role="group"
      aria-label={`${label}: ${labels[value]}`}
      aria-busy={pending}
      style={{ flex: options.length }}
    >
      <AppText singleLine variant="caption" color={colors.onSurfaceVariant} style={styles.caption}>
        {label}
      </AppText>
      <SegmentedButtons
        value={value}
        onValueChange={(chosen) => {
          vibrateTap();
          unlessBounced(() => onChoose(chosen))();
        }}
        style={[styles.track, disabled && styles.disabled]}
        buttons={options.map((option) => ({
          value: option,
          label: labels[option],
          disabled,
          labelMaxFontSizeMultiplier: SINGLE_LINE_TEXT_SCALE,
          style: [styles.segment, option === value && (pending ? pendingLook : styles.chosen)],
          labelStyle: [styles.label, compact && styles.compact, option === value && chosenText],
        }))}
      />
    </View>
  );
}

// Paper pads each label by this much, and offers no other way to size a segment.
const PAPER_PADDING = { vertical: 9, horizontal: 16 };

const styles = StyleSheet.create({
  caption: { paddingLeft: 4, paddingBottom: 2 },
  track: { borderRadius: radii.button, backgroundColor: colors.surfaceVariant },
  disabled: { opacity: DISABLED_OPACITY },
  segment: {
    minWidth: targets.glove,
    borderWidth: 1,
    borderStyle: 'solid',
    borderEndWidth: 1,
    borderColor: colors.surfaceVariant,
    // Paper squares the inner corners, some by the shorthand and some one by one.
    borderRadius: radii.button,
    borderTopLeftRadius: radii.button,
    borderTopRightRadius: radii.button,
    borderBottomLeftRadius: radii.button,
    borderBottomRightRadius: radii.button,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  chosenText: { color: colors.onPrimary },
  pendingText: { color: colors.pending },
  compact: { fontSize: 15 },
  label: {
    ...typography.row,
    color: colors.onSurface,
    maxWidth: 200,
    marginHorizontal: -PAPER_PADDING.horizontal,
    lineHeight: targets.glove - 2 * PAPER_PADDING.vertical,
  },
});
