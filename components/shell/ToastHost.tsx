import { usePathname } from 'expo-router';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { useDrawingArea } from '@/components/ControlScreen/useControlLayout';
import { AppText } from '@/components/ui/AppText';
import { headerHeight } from '@/components/ui/Header';
import {
  colors,
  GAP,
  radii,
  shadows,
  SINGLE_LINE_TEXT_SCALE,
  targets,
} from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/store';
import { useWindowShape } from '@/hooks/useWindowShape';
import { selectLinkedBarId, selectRadioProblem, selectRemedy } from '@/redux/selectors';

/** The room of Back, and of the menu, at the ends of the header. */
const HEADER_BUTTON = targets.least + 4;
const BADGE_WIDTHS = { lost: 80, other: 140 };

type Place = { area: ViewStyle; pill?: ViewStyle; variant: 'label' | 'tag' };

/**
 * A toast covers no control and never the link badge. On Control it stands on the drawing if that is
 * free, else on the bar's name. Elsewhere it takes the header's second line, under the title.
 */
function usePlace(): Place {
  const insets = useSafeAreaInsets();
  const header = headerHeight(useWindowShape().short);
  const onControl = usePathname() === '/control';
  const drawing = useDrawingArea(useAppSelector(selectLinkedBarId) ?? '');
  const drawingFree = useAppSelector((state) => !selectRemedy(state) && !selectRadioProblem(state));
  const lost = useAppSelector(({ live }) => live.link.status === 'lost');

  if (onControl && drawing && drawingFree) {
    const { left, top, width, height } = drawing;
    const offsets = { marginLeft: insets.left + left, marginTop: insets.top + header + top };
    return {
      area: { ...styles.onDrawing, ...offsets, width, height },
      pill: styles.roomy,
      variant: 'label',
    };
  }
  const sides = {
    marginLeft: insets.left + HEADER_BUTTON,
    marginRight: insets.right + HEADER_BUTTON,
  };
  if (!onControl)
    return {
      area: { ...styles.inHeader, ...sides, marginTop: insets.top + header / 2 + 4 },
      variant: 'tag',
    };
  const besideBadge = {
    marginRight: sides.marginRight + BADGE_WIDTHS[lost ? 'lost' : 'other'],
    marginTop: insets.top + 4,
  };
  return {
    area: { ...styles.inHeader, ...sides, ...besideBadge },
    pill: { ...styles.overName, minHeight: header - GAP },
    variant: 'tag',
  };
}

function ToastPill({ type, text1 }: ToastConfigParams<unknown>) {
  const { area, pill, variant } = usePlace();
  return (
    <View style={[styles.area, area]}>
      <View testID="toast" style={[styles.pill, pill, type === 'alarm' && styles.alarm]}>
        <AppText
          variant={variant}
          color={colors.inverseOnSurface}
          maxFontSizeMultiplier={SINGLE_LINE_TEXT_SCALE}
          centered
        >
          {text1}
        </AppText>
      </View>
    </View>
  );
}

const renderPill = (params: ToastConfigParams<unknown>) =>
  params.isVisible && <ToastPill {...params} />;
const PILLS = { info: renderPill, alarm: renderPill };

export function ToastHost() {
  return <Toast config={PILLS} type="info" topOffset={0} swipeable={false} />;
}

const styles = StyleSheet.create({
  area: { pointerEvents: 'none' },
  onDrawing: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 4,
  },
  inHeader: { alignSelf: 'stretch', alignItems: 'flex-start' },
  pill: {
    justifyContent: 'center',
    paddingHorizontal: GAP,
    paddingVertical: 2,
    borderRadius: radii.toast,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  roomy: { minHeight: 44, paddingHorizontal: 14 },
  overName: { width: '100%', maxWidth: 360 },
  alarm: { backgroundColor: colors.error },
});
