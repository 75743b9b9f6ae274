import { usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from '@/components/ui/AppText';
import { HEADER_HEIGHT } from '@/components/ui/Header';
import {
  colors,
  GAP,
  radii,
  READABLE_WIDTH,
  shadows,
  SNUG_TEXT_SCALE,
  targets,
} from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/store';
import { selectRemedy } from '@/redux/selectors';

/** Stands where it covers no control: on Control's drawing if that is free, else on the title. */
function ToastPill({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const { top } = useSafeAreaInsets();
  const onControl = usePathname() === '/control';
  const drawingFree = useAppSelector(selectRemedy) === null;
  const onDrawing = onControl && drawingFree;
  if (!isVisible) return null;
  return (
    <View
      testID="toast"
      style={[
        styles.place,
        { marginTop: top + (onDrawing ? HEADER_HEIGHT + GAP + targets.glove : 0) },
      ]}
    >
      <View style={[styles.pill, !onDrawing && styles.overTitle, type === 'alarm' && styles.alarm]}>
        <AppText
          variant="label"
          color={colors.card}
          maxFontSizeMultiplier={SNUG_TEXT_SCALE}
          centered
        >
          {text1}
        </AppText>
      </View>
    </View>
  );
}

const renderPill = (params: ToastConfigParams<unknown>) => <ToastPill {...params} />;
const PILLS = { info: renderPill, alarm: renderPill };

export function ToastHost() {
  return <Toast config={PILLS} type="info" topOffset={0} swipeable={false} />;
}

const styles = StyleSheet.create({
  place: {
    alignSelf: 'stretch',
    paddingTop: 4,
    paddingHorizontal: targets.least + 4,
    pointerEvents: 'none',
  },
  pill: {
    minHeight: 50,
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.toast,
    backgroundColor: colors.goDeep,
    boxShadow: shadows.floating,
  },
  overTitle: { width: '100%' },
  alarm: { backgroundColor: colors.alarm },
});
