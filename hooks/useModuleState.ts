import type { BarModule } from '@/domain/schemas';
import { moduleSettingKey } from '@/domain/settings';
import { selectPresence } from '@/redux/selectors';

import { useAppSelector } from './store';
import { usePending } from './usePending';

export function useModuleState(barId: string, { address, enabled }: BarModule) {
  const report = useAppSelector((state) => selectPresence(state, barId, address));
  const switchPending = usePending(barId, moduleSettingKey('enabled', address));

  function look() {
    if (report.presence === 'missing' && enabled) return 'alarming';
    // A module goes grey only once the bar has confirmed that it is off.
    return report.presence === 'present' && (enabled || switchPending) ? 'working' : 'idle';
  }

  return {
    report,
    switchPending,
    heightMm: report.presence === 'present' ? report.heightMm : null,
    look: look(),
  } as const;
}
