import {
  BAR_FUNCTIONS,
  FOLDING_LABELS,
  FOLDING_TYPES,
  FUNCTION_LABELS,
  PURPOSES,
} from '@/domain/choices';
import { DEFAULT_BAR } from '@/domain/defaults';
import { formatRange, LIMITS, NAME_MAX_LENGTH } from '@/domain/limits';

import { type Chapter, points, topic } from '../markup';
import { numberPanel, settingPanel } from '../settingPanels';

export const barsAndModules: Chapter = {
  id: 'bars-and-modules',
  title: 'Bars and modules',
  summary: 'Technician: addresses and functions',
  body: [
    `<p>All of this is in <b>Advanced settings</b>. Switch a connected bar off before you change its
    modules, addresses, functions or paired device.</p>`,
    topic(
      'Bar to set up',
      `Advanced settings works on the bar that you last added or opened, and names it on every
      screen. With several bars, choose another under <b>Bar to set up</b>.`,
    ),
    topic(
      'When the bar takes only part of a save',
      `The editor stays open, says how many changes were saved, and marks the fields that
      were not. What you typed stays in them.`,
    ),
    topic(
      'Bars',
      `Add a bar, or open one to rename it (up to ${NAME_MAX_LENGTH} characters). <b>Pair</b> chooses
      its Bluetooth device. <b>Delete</b> removes the bar, its modules and its settings for good.
      One bar is connected at a time.`,
    ),
    numberPanel(
      LIMITS.moduleCount,
      'A change adds or removes modules at the end of the bar.',
      DEFAULT_BAR.moduleCount,
    ),
    settingPanel(
      'Folding type',
      `One of: ${FOLDING_TYPES.map((type) => FOLDING_LABELS[type]).join(', ')}.
      ${FOLDING_LABELS.none} hides Fold and Unfold. ${FOLDING_LABELS.manual} keeps them, and reminds
      you to move the wings by hand.`,
      [['Default', FOLDING_LABELS[DEFAULT_BAR.foldingType]]],
    ),
    topic(
      'Modules',
      `Add, reorder, label or remove modules, and set their Tire and Knife heights. Screens and
      alerts name a module by its position. While connected, the list shows each one’s presence and
      height: unplug a module to see which it is.`,
    ),
    topic(
      'Use the modules found',
      `If the bar reports other addresses than your list has, Advanced settings offers this button.
      Tap it, then <b>Use these modules</b>. Modules whose address matches keep their settings. Check
      the order afterwards.`,
    ),
    settingPanel(
      LIMITS.address.label,
      'The number by which the bar knows a module. If you enter one that is taken, Save offers to swap the two.',
      [
        ['Range', formatRange(LIMITS.address)],
        ['Default', 'Lowest free address'],
      ],
    ),
    topic(
      'Control-module assignment',
      `Choose the module for each function, as the maker tells you. All start on module 1. If you
      remove a module, its functions go back to module 1.`,
    ),
    points(...BAR_FUNCTIONS.map((name) => `<b>${FUNCTION_LABELS[name]}:</b> ${PURPOSES[name]}`)),
  ].join(''),
};
