import type { BarDetails } from '@/domain/defaults';

import { SIMULATED_DEVICE } from './bar/simulatedLink';

const UNPAIRED = { deviceId: null, deviceName: null };

export const SAMPLE_BARS: BarDetails[] = [
  {
    name: 'Home farm',
    moduleCount: 8,
    foldingType: 'threeSection',
    deviceId: SIMULATED_DEVICE.id,
    deviceName: SIMULATED_DEVICE.name,
  },
  // Its device is never in reach.
  {
    name: 'River field',
    moduleCount: 12,
    foldingType: 'twoWing',
    deviceId: 'C4:19:C4:55:10:02',
    deviceName: 'BAR-19C4',
  },
  { name: 'Wide bar', moduleCount: 24, foldingType: 'threeSection', ...UNPAIRED },
  { name: 'Trial plot', moduleCount: 1, foldingType: 'none', ...UNPAIRED },
];
