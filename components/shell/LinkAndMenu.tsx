import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';

import { LinkBadge } from './LinkBadge';
import { MenuButton } from './MenuButton';

/** The end of the header on the two screens that a driver uses. */
export function LinkAndMenu({ barId }: { barId: string }) {
  return (
    <AfterFirstPaint>
      <LinkBadge barId={barId} />
      <MenuButton />
    </AfterFirstPaint>
  );
}
