import { LEVEL_LABELS, LEVELS, PROFILE_FIELDS, PURPOSES } from '@/domain/choices';
import { DEFAULT_BAR, DEFAULT_PROFILES } from '@/domain/defaults';
import { LIMITS } from '@/domain/limits';

import type { Chapter } from '../markup';
import { numberPanel } from '../settingPanels';

export const responsiveness: Chapter = {
  id: 'responsiveness',
  title: 'Responsiveness',
  summary: 'Technician: Slow, Normal and Fast',
  body: [
    `<p>The driver picks a profile on Control: <b>Slow</b>, <b>Normal</b> or <b>Fast</b>. A new bar
    starts on ${LEVEL_LABELS[DEFAULT_BAR.responsiveness]}.</p>`,
    `<p>Tune each profile under <b>Responsiveness values</b> in Advanced settings.
    <b>Reset to defaults</b> brings back the values below.</p>`,
    ...PROFILE_FIELDS.map((field) =>
      numberPanel(
        LIMITS[field],
        PURPOSES[field],
        LEVELS.map((level) => [LEVEL_LABELS[level], DEFAULT_PROFILES[level][field]]),
      ),
    ),
  ].join(''),
};
