import { HEIGHT_FIELDS, MODE_LABELS, MODES } from '@/domain/choices';
import { DEFAULT_BAR, DEFAULT_MODULE } from '@/domain/defaults';
import { FORK_GAP_MM, HEIGHT_STEP_MM, LIMITS } from '@/domain/limits';

import { forkHeightsDrawing } from '../drawings';
import { type Chapter, points, steps, topic } from '../markup';
import { numberPanel } from '../settingPanels';

export const heights: Chapter = {
  id: 'heights',
  title: 'Heights',
  summary: 'Cutting, tearing and each cylinder',
  body: [
    topic(
      'Fork heights',
      `These two are for the whole bar. Tearing height must stay at least
      <b>${FORK_GAP_MM}&nbsp;mm above</b> cutting height. The app refuses anything closer.`,
    ),
    forkHeightsDrawing,
    points(
      `On Control, tap minus or plus to move ${HEIGHT_STEP_MM}&nbsp;mm. Hold the button to repeat.`,
      'Tap the number to type a height.',
      'Turn on <b>Both</b> to move the two together and keep their gap.',
    ),
    numberPanel(
      LIMITS.tearHeightMm,
      'The height at which the forks tear.',
      DEFAULT_BAR.tearHeightMm,
    ),
    numberPanel(LIMITS.cutHeightMm, 'The height at which the forks cut.', DEFAULT_BAR.cutHeightMm),
    topic(
      'Initial cylinder height',
      'Each module has its own. Change it when one row is worked too high or too low.',
    ),
    steps(
      'Tap the upper half of the module’s tile.',
      'Set the height. It is for the current mode only.',
      'Tap <b>Save</b>, or <b>Copy to all modules</b> to give every module this height.',
    ),
    topic(
      'Raise or lower all cylinders',
      `Tap <b>All rows</b> on Control. Under <b>All cylinders</b>, minus and plus move every
      module by ${HEIGHT_STEP_MM}&nbsp;mm, in the current mode. Each keeps its own trim, so they all stop when one
      reaches its limit.`,
    ),
    ...MODES.map((mode) =>
      numberPanel(
        LIMITS[HEIGHT_FIELDS[mode]],
        `The initial height in ${MODE_LABELS[mode]} mode.`,
        DEFAULT_MODULE[HEIGHT_FIELDS[mode]],
      ),
    ),
    '<p>Ask the maker where each height is measured from.</p>',
  ].join(''),
};
