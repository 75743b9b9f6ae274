import { COMMON_PATTERNS, patternName } from '@/domain/pattern';
import { listOf } from '@/utils/words';

import { type Chapter, points, steps, topic } from '../markup';

export const rowsAndPasses: Chapter = {
  id: 'rows-and-passes',
  title: 'Rows and passes',
  summary: 'Male rows, and turning at the headland',
  body: [
    topic(
      'All on, All off',
      `Tap <b>All rows</b> on Control. <b>All on</b> and <b>All off</b> switch every module at once.
      All on leaves the male rows of a pattern off.`,
    ),
    topic(
      'Set the planting pattern',
      `A pattern keeps the modules over male rows off, and their tiles say “Male”. Count in modules, not rows, if a module spans
      two rows on your machine.`,
    ),
    steps(
      'Tap <b>All rows</b>.',
      `Tap one of ${listOf(COMMON_PATTERNS.map(patternName))}, female first. Or type yours in
      the box under them and tap <b>Use</b>. The modules switch at once.`,
      'Tap <b>Shift left</b> or <b>Shift right</b> until the picture matches the rows under the bar.',
      'Tap <b>Close</b>. To work without a pattern again, choose <b>None</b>.',
    ),
    topic(
      'Next pass',
      `After a turn onto the next rows, tap <b>Next pass left</b> or <b>Next pass right</b>, by the way
      that you turned. Other modules are now over the male rows, and the app switches them.`,
    ),
    points(
      'Wait until no tile is amber before you drive into the rows.',
      'Tapped the wrong one? Tap the same button again to undo it.',
      'A module that you switched off yourself says “By hand”, and stays off until you switch it on, or tap <b>All on</b>.',
      'If the bar does not confirm a male row off, the alarm names it. Tap <b>Apply pattern</b> to try again.',
      'If you skip rows between two passes, shift the pattern instead.',
    ),
  ].join(''),
};
