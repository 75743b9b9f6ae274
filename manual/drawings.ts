import { type ForkField, type Mode, MODE_LABELS, MODES } from '@/domain/choices';
import { DEFAULT_BAR, DEFAULT_MODULE } from '@/domain/defaults';
import { formatAmount, LIMITS } from '@/domain/limits';

import { box, dashed, dot, figure, line, placed, words } from './shapes';

/** Its origin is the foot of the tassel. */
const plant = (stalkLength: number) => [
  line(`M0 0V${stalkLength}m0-4q-4-12-15-10m15 5q5-12 15-10`, 'leaf', 2.6),
  line('M0 0V-12M0 0Q-2-6-6-9M0 0Q2-6 6-9', 'tassel', 2.2),
];

const tire = (x: number) => dot(x, 44, 7, 'primary') + dot(x, 44, 3, 'surface');

const TOOLS: Record<Mode, string> = {
  tire: tire(-7) + tire(7),
  knife: line('M-15 45L0 42L15 43L0 46Z', 'primary', 2) + dot(0, 43, 4, 'primary'),
};

/** Its origin is where it hangs from the bar. */
const moduleOverRow = (mode: Mode) => [
  box(-4, 0, 8, 18, 'primary', 2),
  line('M0 16V40', 'primary'),
  TOOLS[mode],
  placed(0, 69, plant(26)),
];

const POSITIONS = [1, 2, 3, 4, 5, 6];

export const positionsDrawing = figure({
  height: 130,
  description: 'A bar over six rows of corn, its modules numbered from left to right',
  caption: 'Position 1 is at the driver’s left.',
  shapes: [
    ...POSITIONS.map((position) =>
      placed(position * 48 - 18, 30, [words(0, -13, position), ...moduleOverRow('tire')]),
    ),
    line('M10 30H290', 'onSurface', 8),
  ],
});

export const modesDrawing = figure({
  height: 180,
  description: 'A module with two tires beside a module with a knife, each over a tassel',
  caption: 'Tires pull the tassel. A knife cuts it.',
  shapes: MODES.flatMap((mode, index) => {
    const x = 80 + index * 140;
    return [
      words(x, 17, MODE_LABELS[mode]),
      placed(x, 32, [...moduleOverRow(mode), line('M-30 0H30', 'onSurface', 6)], 1.5),
    ];
  }),
});

const forkLevel = (field: ForkField, y: number) =>
  placed(0, y, [
    dashed('onSurface', line('M10 0H158', 'onSurface', 2)),
    words(230, -4, LIMITS[field].label),
    words(230, 16, formatAmount(DEFAULT_BAR[field], LIMITS[field].unit), 'primary'),
  ]);

export const forkHeightsDrawing = figure({
  height: 162,
  description: 'A corn plant with the tearing height marked above the cutting height',
  caption: 'Tearing stays above cutting. Not to scale.',
  shapes: [
    placed(80, 42, plant(44), 2.6),
    forkLevel('tearHeightMm', 24),
    forkLevel('cutHeightMm', 76),
  ],
});

const callout = (y: number, text: string) =>
  line(`M104 ${y}H138`, 'onSurface', 1.5) + dot(104, y, 3, 'onSurface') + words(218, y + 5, text);

export const tileDrawing = figure({
  height: 120,
  description: 'A tile: its upper half opens the module, and its lower half is the switch',
  caption: 'Each module has one tile.',
  shapes: [
    box(7, 1, 98, 118, 'outline', 11),
    box(8, 2, 96, 116, 'surface', 10),
    words(25, 29, 3, 'onSurface', 24),
    dot(88, 20, 6.5, 'primary'),
    words(48, 51, formatAmount(DEFAULT_MODULE.initialHeightTireMm, 'mm')),
    line('M9 61H103', 'outlineVariant', 1),
    box(29, 74, 54, 30, 'primary', 15),
    dot(68, 89, 12, 'surface'),
    callout(38, 'Opens the module'),
    callout(89, 'Turns it on or off'),
  ],
});

export const pendingDrawing = figure({
  height: 60,
  description: 'A height in an amber dashed box, between its minus and plus buttons',
  caption: 'This height is pending.',
  shapes: [
    box(8, 2, 56, 56, 'surfaceDisabled'),
    line('M27 30h18', 'onSurface', 2.4),
    dashed('pendingOutline', box(73, 3, 154, 54, 'pendingContainer')),
    words(150, 39, formatAmount(DEFAULT_BAR.cutHeightMm, 'mm'), 'pending', 26),
    box(236, 2, 56, 56, 'primary'),
    line('M255 30h18M264 21v18', 'surface', 2.4),
  ],
});
