import { Pill, type PillProps } from '@/components/ui/Pill';
import { useAppSelector } from '@/hooks/store';
import { useWindowShape } from '@/hooks/useWindowShape';
import type { LinkStatus } from '@/redux/liveSlice';

const BADGES: Partial<Record<LinkStatus, PillProps>> = {
  connected: { label: 'Connected', tone: 'go', icon: 'bluetooth-connect' },
  checking: { label: 'Checking', tone: 'pending', icon: 'bluetooth-audio' },
  reconnecting: { label: 'Reconnecting', tone: 'pending', icon: 'bluetooth-audio' },
  lost: { label: 'Lost', tone: 'alarm', icon: 'bluetooth-off' },
};

export function LinkBadge({ barId }: { barId: string }) {
  const badge = useAppSelector(({ live }) =>
    live.barId === barId ? BADGES[live.link.status] : undefined,
  );
  // In a narrow window, the title needs the icon's room.
  const { narrow } = useWindowShape();
  return badge && <Pill {...badge} icon={narrow ? undefined : badge.icon} />;
}
