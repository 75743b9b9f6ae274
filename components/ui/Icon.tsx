import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { colors } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

type Props = { name: IconName; size?: number; color?: string };

export const Icon = memo(function Icon({ name, size = 24, color = colors.onSurface }: Props) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
});
