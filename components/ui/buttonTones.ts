import { colors, pendingLook } from './theme';

const box = (backgroundColor: string, borderColor = backgroundColor) =>
  ({ backgroundColor, borderColor, borderStyle: 'solid' }) as const;

/** Each tone's Paper mode, and the colours that Paper's buttons and our own share. */
export const BUTTON_TONES = {
  primary: { mode: 'contained', text: colors.onPrimary, box: box(colors.primary) },
  danger: { mode: 'contained', text: colors.onError, box: box(colors.error) },
  tonal: {
    mode: 'contained-tonal',
    text: colors.onSecondaryContainer,
    box: box(colors.secondaryContainer, colors.primary),
  },
  outline: { mode: 'outlined', text: colors.onSurface, box: box(colors.surface, colors.outline) },
  pending: { mode: 'outlined', text: colors.pending, box: pendingLook },
  grey: { mode: 'contained', text: colors.onSurfaceDisabled, box: box(colors.surfaceDisabled) },
} as const;

export type ButtonTone = keyof typeof BUTTON_TONES;

/** A disabled button goes grey, unless it is waiting for the bar. */
export const buttonLook = (tone: ButtonTone = 'outline', disabled = false) =>
  BUTTON_TONES[disabled && tone !== 'pending' ? 'grey' : tone];
