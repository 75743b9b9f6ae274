// The theme's colours by role. There is a light theme only, since the screen is read in full sun.
// Text keeps a contrast of 4.5:1 with its ground, and readouts 7:1.
export const colors = {
  // Material's roles, which Paper's components read.
  primary: '#38620F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6F1D8',
  onPrimaryContainer: '#38620F',
  secondaryContainer: '#CFE5B2',
  onSecondaryContainer: '#1F3A05',
  // Blue marks a male row.
  tertiary: '#1D4F91',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#DCE9F9',
  error: '#B3261A',
  onError: '#FFFFFF',
  errorContainer: '#FDE7E3',
  onErrorContainer: '#B3261A',
  background: '#C5DBA4',
  surface: '#FFFFFF',
  onSurface: '#1B2416',
  surfaceVariant: '#F1F4EC',
  onSurfaceVariant: '#4D5747',
  surfaceDisabled: '#E8EBE4',
  // A disabled button often says why it is disabled, so its text stays readable.
  onSurfaceDisabled: '#5C6556',
  inverseSurface: '#102A0C',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#B9D894',
  outline: '#737C6D',
  outlineVariant: '#D9DFD2',
  backdrop: 'rgba(27, 36, 22, 0.5)',

  // Our own roles. "Pending" is whatever the bar has not confirmed.
  pending: '#5F4200',
  pendingContainer: '#FFF3D1',
  pendingOutline: '#B07F00',
  present: '#4C8A1A',
  placeholder: '#677061',
  ripple: 'rgba(27, 36, 22, 0.24)',
  inverseRipple: 'rgba(255, 255, 255, 0.36)',

  // For drawings only.
  leaf: '#6A9F35',
  tassel: '#E0A21B',
  idle: '#9AA394',
} as const;

export type Ink = (typeof colors)[keyof typeof colors];
