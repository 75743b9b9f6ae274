import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { colors } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

type Props = { name: IconName; size?: number; color?: string };

export function Icon({ name, size = 24, color = colors.onSurface }: Props) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
