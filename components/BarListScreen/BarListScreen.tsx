import { MenuButton } from '@/components/shell/MenuButton';
import { Screen } from '@/components/shell/Screen';

import { BarCard } from './BarCard';
import { BarList } from './BarList';

export function BarListScreen() {
  return (
    <Screen root title="Tasselhand" subtitle="Your bars" headerEnd={<MenuButton />}>
      <BarList card={BarCard} />
    </Screen>
  );
}
