import { PURPOSES, TIMING_FIELDS } from '@/domain/choices';
import { DEFAULT_TIMINGS } from '@/domain/defaults';
import { LIMITS } from '@/domain/limits';

import type { Chapter } from '../markup';
import { numberPanel } from '../settingPanels';

export const operatingTimes: Chapter = {
  id: 'operating-times',
  title: 'Operating times',
  summary: 'Technician: pulses and delays',
  body: [
    `<p>Set these in <b>Advanced settings</b>, in milliseconds (1,000&nbsp;ms is one second). Ask
    the maker which times suit your machine, and note the old value before you change one.</p>`,
    ...TIMING_FIELDS.map((field) =>
      numberPanel(LIMITS[field], PURPOSES[field], DEFAULT_TIMINGS[field]),
    ),
  ].join(''),
};
