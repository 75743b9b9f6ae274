import { MenuKey } from '@/components/shell/MenuKey';
import { Screen } from '@/components/shell/Screen';

import { BarCard } from './BarCard';
import { BarList } from './BarList';

export function BarListScreen() {
  return (
    <Screen root title="Tasselhand" subtitle="Your bars" headerEnd={<MenuKey />}>
      <BarList card={BarCard} />
    </Screen>
  );
}
