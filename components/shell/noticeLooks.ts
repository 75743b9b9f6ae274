import type { CalmMark } from '@/alerts/calmStatus';
import type { Notice } from '@/alerts/catalogue';
import type { IconName } from '@/components/ui/Icon';
import type { Ink } from '@/components/ui/palette';
import { colors } from '@/components/ui/theme';

type Look = { icon: IconName; ground: string; ink: Ink; accent: Ink };

const calm = (icon: IconName, accent: Ink = colors.onSurfaceVariant): Look => ({
  icon,
  ground: colors.surface,
  ink: colors.onSurface,
  accent,
});

export const NOTICE_LOOKS: Record<Notice['tone'] | CalmMark, Look> = {
  running: calm('check-circle', colors.primary),
  off: calm('stop-circle-outline'),
  switching: calm('clock-outline', colors.pending),
  unsure: calm('help-circle-outline'),
  pending: {
    icon: 'clock-alert-outline',
    ground: colors.pendingContainer,
    ink: colors.pending,
    accent: colors.pending,
  },
  alarm: { icon: 'alert', ground: colors.error, ink: colors.onError, accent: colors.onError },
};
