import { shallowEqual } from 'react-redux';

import type { BarProps } from '@/components/shell/RouteParams';
import { RowCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { BAR_FUNCTIONS, PROFILE_FIELDS, TIMING_FIELDS } from '@/domain/choices';
import { DEFAULT_TIMINGS } from '@/domain/defaults';
import { moduleSettingKeys } from '@/domain/settings';
import { usePendingKeys } from '@/hooks/usePending';
import { open } from '@/utils/navigation';
import { countOf } from '@/utils/words';

type Section = {
  path: string;
  icon: IconName;
  title: string;
  detail: string;
  keys: readonly string[];
};

export function BarSections({ config: { bar, modules, timings } }: BarProps) {
  const addresses = modules.map(({ address }) => address);
  const [lowest, highest] = [Math.min(...addresses), Math.max(...addresses)];
  const span = lowest === highest ? `address ${lowest}` : `addresses ${lowest}–${highest}`;
  const sections: Section[] = [
    {
      path: '/modules',
      icon: 'view-column-outline',
      title: 'Modules',
      detail: `${countOf(modules.length, 'module')} · ${span}`,
      keys: addresses.flatMap(moduleSettingKeys),
    },
    {
      path: '/assignment',
      icon: 'sitemap-outline',
      title: 'Control-module assignment',
      detail: 'Fold, unfold, power and height',
      keys: BAR_FUNCTIONS,
    },
    {
      path: '/times',
      icon: 'timer-outline',
      title: 'Operating times',
      detail: shallowEqual(timings, DEFAULT_TIMINGS) ? 'Default values' : 'Your own values',
      keys: TIMING_FIELDS,
    },
    {
      path: '/responsiveness',
      icon: 'speedometer',
      title: 'Responsiveness values',
      detail: 'Slow, Normal and Fast',
      keys: PROFILE_FIELDS,
    },
  ];
  return (
    <RowCard>
      {sections.map((section) => (
        <SectionRow key={section.path} barId={bar.id} {...section} />
      ))}
    </RowCard>
  );
}

function SectionRow({ barId, path, icon, title, detail, keys }: Section & { barId: string }) {
  const pendingCount = usePendingKeys(barId, keys).length;
  return (
    <Row
      badge={icon}
      title={title}
      details={[detail]}
      pendingCount={pendingCount}
      onPress={() => open(path, { barId })}
    />
  );
}
