import { memo } from 'react';

import { Icon } from '@/components/ui/Icon';
import { colors } from '@/components/ui/theme';
import type { PresenceReport } from '@/redux/liveSlice';

type Props = { presence: PresenceReport['presence']; enabled: boolean };

export const PresenceDot = memo(function PresenceDot({ presence, enabled }: Props) {
  if (presence === 'present') return <Icon name="circle" size={16} color={colors.present} />;
  if (presence === 'unknown')
    return <Icon name="help-circle-outline" size={18} color={colors.onSurfaceVariant} />;
  return enabled ? (
    <Icon name="alert-circle" size={20} color={colors.error} />
  ) : (
    <Icon name="minus-circle" size={16} color={colors.outline} />
  );
});
