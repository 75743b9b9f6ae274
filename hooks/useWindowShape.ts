import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Under this height, every line counts: a phone on its side, or half of one. */
const SHORT_BELOW = 480;
const NARROW_BELOW = 360;
/** From this width, two columns fit. */
const WIDE_FROM = 540;

/** The size of the view that holds the app. `Stage` measures it. */
export const WindowSizeContext = createContext({ width: 0, height: 0 });

/** The room that the app has, without the safe-area insets. The keyboard does not change it. */
export function useWindowShape() {
  const size = use(WindowSizeContext);
  const insets = useSafeAreaInsets();
  const width = size.width - insets.left - insets.right;
  const height = size.height - insets.top - insets.bottom;
  return {
    width,
    height,
    short: height < SHORT_BELOW,
    narrow: width < NARROW_BELOW,
    wide: width >= WIDE_FROM,
  };
}
