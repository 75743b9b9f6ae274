import type { IconName } from '@/components/ui/Icon';
import { colors } from '@/components/ui/theme';
import type { Notice } from '@/redux/notices';

type Look = { icon: IconName; ground: string; ink: string; accent: string };

export const NOTICE_LOOKS: Record<Notice['tone'], Look> = {
  calm: { icon: 'check-circle', ground: colors.card, ink: colors.ink, accent: colors.go },
  pending: {
    icon: 'clock-alert-outline',
    ground: colors.pendingTint,
    ink: colors.pending,
    accent: colors.pending,
  },
  alarm: { icon: 'alert', ground: colors.alarm, ink: colors.card, accent: colors.card },
};
