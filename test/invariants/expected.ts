import type { SimulatedBar } from '@/dev/bar/simulatedBar';
import type { BarConfig } from '@/domain/schemas';

/** The key that screens ask about, the key and target on the wire, and the value. */
type Expected = [key: string, target: string, value: string];

const known = new WeakMap<BarConfig, Expected[]>();

/** What a bar should hold, in the spec's order. Worked out apart from the app, so the two can disagree. */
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
    ...modules.map(({ address, enabled }) => [
      `enabled:${address}`,
      `EN;${address}`,
      Number(enabled),
    ]),
    ...modules.map(({ address, initialHeightKnifeMm, initialHeightTireMm }) => [
      `initialHeight:${address}`,
      `H0;${address}`,
      knife ? initialHeightKnifeMm : initialHeightTireMm,
    ]),
    ...group('FH', 'CT', 'cutHeightMm tearHeightMm', (key) => bar[key]),
  ].map(([key, target, value]): Expected => [key, target, `${value}`]);
  known.set(config, expected);
  return expected;
}

/** The same, less the keys that this bar's firmware ignores. */
export const settingsKnownTo = ({ traits }: SimulatedBar, config: BarConfig): Expected[] =>
  expectedOnBar(config).filter(([, target]) => !traits.ignoredKeys.includes(target.split(';')[0]!));
