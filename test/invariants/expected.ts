import type { BarConfig } from '@/domain/schemas';

/** The key that screens ask about, the key and target on the wire, and the value. */
type Expected = [key: string, target: string, value: string];

const known = new WeakMap<BarConfig, Expected[]>();

/** What a bar should hold, worked out apart from the app so that the two can disagree. */
export function expectedOnBar(config: BarConfig): Expected[] {
  if (known.has(config)) return known.get(config)!;
  const { bar, modules, timings, assignments } = config;
  const knife = bar.mode === 'knife';
  const group = (prefix, letters, keys, valueOf) =>
    keys.split(' ').map((key, index) => [key, `${prefix};${letters[index]}`, valueOf(key)]);
  const expected = [
    ['mode', 'MODE;ALL', knife ? 'K' : 'T'],
    ...group(
      'RS',
      'DAR',
      'descentPct ascentPct reactionDelayMs',
      (key) => config.profiles[bar.responsiveness][key],
    ),
    ...group(
      'TM',
      'CTDAF',
      'forkCloseMs tearPulseMs descentDelayMs ascentDelayMs foldStepMs',
      (key) => timings[key],
    ),
    ...group(
      'FN',
      'FUPH',
      'fold unfold powerMaster heightRef',
      (key) => modules.find(({ id }) => id === assignments[key])!.address,
    ),
    ...group('FH', 'CT', 'cutHeightMm tearHeightMm', (key) => bar[key]),
    ...modules.flatMap(({ address, enabled, initialHeightKnifeMm, initialHeightTireMm }) => [
      [`enabled:${address}`, `EN;${address}`, Number(enabled)],
      [
        `initialHeight:${address}`,
        `H0;${address}`,
        knife ? initialHeightKnifeMm : initialHeightTireMm,
      ],
    ]),
  ].map(([key, target, value]): Expected => [key, target, `${value}`]);
  known.set(config, expected);
  return expected;
}
