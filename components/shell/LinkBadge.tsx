import { Pill, type PillProps } from '@/components/ui/Pill';
import { useAppSelector } from '@/hooks/store';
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
  return badge && <Pill {...badge} />;
}
