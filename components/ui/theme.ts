// Paper's Babel plugin does not know `MD3LightTheme`, and would bundle all of Paper for it.
import { configureFonts, DefaultTheme } from 'react-native-paper';

import { colors as palette } from './palette';

export const fonts = {
  medium: 'Barlow_500Medium',
  semibold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
} as const;

export const fontFiles: Record<string, number> = {
  [fonts.medium]: require('@/assets/fonts/Barlow_500Medium.ttf'),
  [fonts.semibold]: require('@/assets/fonts/Barlow_600SemiBold.ttf'),
  [fonts.bold]: require('@/assets/fonts/Barlow_700Bold.ttf'),
};

export const typography = {
  caption: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  tag: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 19 },
  body: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 21 },
  button: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 22 },
  title: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 25 },
  readout: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  hero: { fontFamily: fonts.bold, fontSize: 52, lineHeight: 62 },
} as const;

/** The most that a label grows with the phone's text size. The type is large already. */
export const MAX_TEXT_SCALE = 1.3;
/** The most that text grows if it must stay on one line. */
export const SINGLE_LINE_TEXT_SCALE = 1.1;
export const radii = { card: 10, button: 8, toast: 12, sheet: 20, round: 999 } as const;
export const BORDER_WIDTH = 1.5;
export const GAP = 8;
export const PADDING = 14;
/** `glove` is for what is pressed while driving. */
export const targets = { least: 48, glove: 56 } as const;
export const READABLE_WIDTH = 600;
export const DISABLED_OPACITY = 0.45;

export const paperTheme = {
  ...DefaultTheme,
  // Paper multiplies it by 5 for buttons and segments.
  roundness: radii.button / 5,
  fonts: configureFonts({
    config: { fontFamily: fonts.semibold, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    ...palette,
    // Material tints raised surfaces. Ours stay white, for contrast in the sun.
    elevation: {
      level0: 'transparent',
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.surface,
      level5: palette.surface,
    },
  },
};

/** There is one theme, so style sheets can read its colours without a hook. */
export const { colors } = paperTheme;

export const shadows = {
  card: '0 1px 4px rgba(27, 36, 22, 0.22)',
  floating: '0 3px 10px rgba(27, 36, 22, 0.35)',
} as const;

export const readableColumn = {
  width: '100%',
  maxWidth: READABLE_WIDTH,
  alignSelf: 'center',
} as const;

export const tints = {
  go: { ground: colors.primaryContainer, ink: colors.primary },
  pending: { ground: colors.pendingContainer, ink: colors.pending },
  alarm: { ground: colors.errorContainer, ink: colors.error },
} as const;

/**
 * How every value that the bar has not confirmed is drawn. The style under it must say `solid`, or
 * Android keeps the dashes.
 */
export const pendingLook = {
  backgroundColor: colors.pendingContainer,
  borderColor: colors.pendingOutline,
  borderStyle: 'dashed',
} as const;
