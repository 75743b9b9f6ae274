import { usePathname } from 'expo-router';
import type { ComponentProps } from 'react';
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
import { modulesAgainstPattern } from '@/domain/pattern';
import { useAppSelector } from '@/hooks/store';
import { useWindowShape } from '@/hooks/useWindowShape';
import type { LinkStatus } from '@/redux/liveSlice';
import { selectAlarmSounding } from '@/redux/notices';
import {
  selectLinkedBarId,
  selectLinkedConfig,
  selectRadioProblem,
  selectRemedy,
} from '@/redux/selectors';
import type { RootState } from '@/redux/types';

/** The room of Back, and of the menu, at the ends of the header. */
const HEADER_BUTTON = targets.least + 4;
const WIDEST_BADGE = 140;
const BADGE_WIDTHS: Partial<Record<LinkStatus, number>> = { lost: 80, connected: 118 };

/** No button stands on the drawing, and no message has taken its place. */
function selectDrawingFree(state: RootState): boolean {
  const config = selectLinkedConfig(state);
  const offersPattern = config !== undefined && modulesAgainstPattern(config).length > 0;
  return !offersPattern && !selectRemedy(state) && !selectRadioProblem(state);
}

type Place = { area: ViewStyle; pill: ViewStyle; text: ComponentProps<typeof AppText> };

/**
 * A toast covers no control and never the link badge. On Control it stands on the drawing if that is
 * free, else on the bar's name. Elsewhere it takes the header's second line, under the title.
 */
function usePlace(sheetOpen: boolean): Place {
  const insets = useSafeAreaInsets();
  const header = headerHeight(useWindowShape().short);
  const pathname = usePathname();
  const onControl = pathname === '/control';
  const drawing = useDrawingArea(useAppSelector(selectLinkedBarId) ?? '');
  const drawingFree = useAppSelector(selectDrawingFree);
  const badgeWidth = useAppSelector(({ live }) => BADGE_WIDTHS[live.link.status] ?? WIDEST_BADGE);

  if (onControl && drawing && drawingFree && !sheetOpen) {
    const { left, top, width, height } = drawing;
    const offsets = { marginLeft: insets.left + left, marginTop: insets.top + header + top };
    return {
      area: { ...styles.onDrawing, ...offsets, width, height },
      pill: styles.roomy,
      text: { variant: 'label' },
    };
  }
  const inHeader = (top: number, right: number): ViewStyle => ({
    alignSelf: 'stretch',
    marginTop: insets.top + top,
    marginLeft: insets.left + HEADER_BUTTON,
    marginRight: insets.right + HEADER_BUTTON + right,
  });
  if (!onControl) {
    const area = inHeader(header / 2 + 4, pathname === '/module' ? badgeWidth : 0);
    return { area, pill: styles.wide, text: { variant: 'tag' } };
  }
  return {
    area: inHeader(3, badgeWidth),
    pill: { ...styles.wide, height: header - 6 },
    // Three small lines fit the header. The banner under it says the same in the reader's size.
    text: { variant: 'tag', numberOfLines: 3, maxFontSizeMultiplier: 1, style: styles.tight },
  };
}

type Props = {
  /** A sheet or dialog may stand where the drawing is. */
  sheetOpen?: boolean;
};

function ToastPill({ type, text1, sheetOpen = false }: ToastConfigParams<unknown> & Props) {
  const { area, pill, text } = usePlace(sheetOpen);
  return (
    <View style={[styles.area, area]}>
      <View testID="toast" style={[styles.pill, pill, type === 'alarm' && styles.alarm]}>
        <AppText
          color={colors.inverseOnSurface}
          maxFontSizeMultiplier={SINGLE_LINE_TEXT_SCALE}
          centered
          {...text}
        >
          {text1}
        </AppText>
      </View>
    </View>
  );
}

export function ToastHost({ sheetOpen }: Props) {
  // Over a sheet, the alarm's own banner stands in the toast's place.
  const sounding = useAppSelector(selectAlarmSounding);
  const pill = (params: ToastConfigParams<unknown>) =>
    params.isVisible && !(sheetOpen && sounding) && <ToastPill {...params} sheetOpen={sheetOpen} />;
  return <Toast config={{ info: pill, alarm: pill }} type="info" topOffset={0} swipeable={false} />;
}

const styles = StyleSheet.create({
  area: { pointerEvents: 'none' },
  onDrawing: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 4,
  },
  pill: {
    justifyContent: 'center',
    minHeight: 22,
    paddingHorizontal: GAP / 2,
    borderRadius: radii.toast,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  roomy: { minHeight: 44, paddingHorizontal: 14 },
  wide: { maxWidth: 420 },
  tight: { lineHeight: 14 },
  alarm: { backgroundColor: colors.error },
});
