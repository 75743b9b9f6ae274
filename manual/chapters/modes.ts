import { MODE_LABELS } from '@/domain/choices';
import { DEFAULT_BAR } from '@/domain/defaults';

import { modesDrawing } from '../drawings';
import { type Chapter, points } from '../markup';

export const modes: Chapter = {
  id: 'modes',
  title: 'Tire and Knife',
  summary: 'The two working modes',
  body: [
    '<p>Under <b>Mode</b> on Control, choose <b>Tire</b> to pull or <b>Knife</b> to cut.</p>',
    modesDrawing,
    points(
      `The mode is for the whole bar. A new bar starts in ${MODE_LABELS[DEFAULT_BAR.mode]} mode.`,
      'Each module keeps one initial height for Tire and one for Knife.',
      'When you choose a mode, the app sends its heights to every module, so modules may move.',
      'While the bar runs, the app asks first: tap <b>Switch to Knife</b> or <b>Switch to Tire</b>.',
      'The heights of the other mode stay saved.',
      'To fit or change tires and knives, follow the maker’s manual.',
    ),
  ].join(''),
};
