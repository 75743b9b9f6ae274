import { shallowEqual } from 'react-redux';

import { addressesInWords } from '@/components/ModuleEditorScreen/addressWords';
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
  settingKeys: readonly string[];
};

export function BarSections({ config: { bar, modules, timings } }: BarProps) {
  const addresses = modules.map(({ address }) => address);
  const rising = [...addresses].sort((a, b) => a - b);
  const sections: Section[] = [
    {
      path: '/modules',
      icon: 'view-column-outline',
      title: 'Modules',
      detail: `${countOf(modules.length, 'module')} · ${addressesInWords(rising)}`,
      settingKeys: addresses.flatMap(moduleSettingKeys),
    },
    {
      path: '/assignment',
      icon: 'sitemap-outline',
      title: 'Control-module assignment',
      detail: 'Fold, unfold, power and height',
      settingKeys: BAR_FUNCTIONS,
    },
    {
      path: '/times',
      icon: 'timer-outline',
      title: 'Operating times',
      detail: shallowEqual(timings, DEFAULT_TIMINGS) ? 'Default values' : 'Your own values',
      settingKeys: TIMING_FIELDS,
    },
    {
      path: '/responsiveness',
      icon: 'speedometer',
      title: 'Responsiveness values',
      detail: 'Slow, Normal and Fast',
      settingKeys: PROFILE_FIELDS,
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

function SectionRow({
  barId,
  path,
  icon,
  title,
  detail,
  settingKeys,
}: Section & { barId: string }) {
  const pendingCount = usePendingKeys(barId, settingKeys).length;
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
