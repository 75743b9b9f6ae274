// The manual learns the alerts' wordings by putting these situations to the catalogue.
import { CONNECT_FAILURES, type ConnectFailure } from '@/alerts/connectFailures';
import { type FailureReport, withFailure } from '@/alerts/failedCommands';
import { NOTHING_WRONG, type Situation } from '@/alerts/situation';
import { DEFAULT_BAR, newBarConfig } from '@/domain/defaults';
import { changeBar } from '@/domain/edits';
import { moduleSettingKey, type Setting, settingsOf } from '@/domain/settings';

type Change = Partial<Situation>;
type Failure = Exclude<FailureReport['failure'], { type: 'unsaved' }>;

let lastId = 0;
const config = changeBar({ pattern: { blocks: [1, 1], shift: 0, mirrored: false } })(
  newBarConfig(
    { ...DEFAULT_BAR, name: 'Example', deviceId: null, deviceName: null },
    () => `${++lastId}`,
    '',
  ),
);

const modulesAt = (positions: number[]) =>
  config.modules.filter(({ position }) => positions.includes(position));
const rowsOff = (positions: number[]): Setting[] =>
  modulesAt(positions)
    .flatMap(({ address }) => settingsOf(config).get(moduleSettingKey('enabled', address)) ?? [])
    .map((setting) => ({ ...setting, value: 0 }));

const ONE_OF_EACH_SETTING = [
  ...[...settingsOf(config).values()].filter((each) => !('address' in each) || each.address === 1),
  ...rowsOff([1]),
];
/** The even positions are male rows. One, a few and many modules are each worded differently. */
const ONE_FEW_AND_MANY = [[2], [2, 4], [2, 4, 6, 8]];
const UNANSWERED: Failure = { type: 'unanswered', mayHaveApplied: true };
const FAILURES: Failure[] = [UNANSWERED, { type: 'refused', reason: '…', mayHaveApplied: false }];

const link = (change: Partial<Situation['link']>): Change => ({
  link: { ...NOTHING_WRONG.link, status: 'connected', ...change },
});
const power = (change: Partial<Situation['power']>): Change => ({
  power: { ...NOTHING_WRONG.power, ...change },
});
const settings = (change: Partial<Situation['settings']>): Change => ({
  settings: { ...NOTHING_WRONG.settings, ...change },
});
const offAndRunning = (change: Change) => [change, { ...change, ...power({ confirmed: 'on' }) }];

const failing = (...commands: FailureReport['command'][]): Change[] =>
  FAILURES.map((failure) => ({
    failedCommands: commands.flatMap((command) =>
      withFailure([], { command, failure, config, at: 0 }),
    ),
  }));
const failingSettings = (asked: Setting[]): Change[] => [
  ...failing(...asked.map((setting) => ({ kind: 'setting', setting }) as const)),
  ...FAILURES.map((failure) =>
    settings({ failed: asked.map((setting) => ({ ...setting, failure })) }),
  ),
];

const RECONNECT_FAILURES = Object.keys(CONNECT_FAILURES) as ConnectFailure[];

const CHANGES: Change[] = [
  ...[null, ...RECONNECT_FAILURES].flatMap((failure) =>
    offAndRunning(link({ status: 'lost', failure })),
  ),
  ...offAndRunning(link({ silent: true })),
  ...offAndRunning(link({ status: 'reconnecting' })),
  { ...link({}), ...power({ wasOn: true }) },
  link({ status: 'checking' }),
  link({ silent: true, unreadable: true }),

  power({ inDoubt: true }),
  power({ wentQuiet: true }),
  power({ stoppedByApp: true }),
  ...(['powerOn', 'powerOff', 'fold', 'unfold'] as const).flatMap((kind) => failing({ kind })),
  { foldTimedOut: true },

  ...ONE_FEW_AND_MANY.map(modulesAt).flatMap((missing) => [
    { missing },
    { missing, neverHeard: missing },
    { missing, neverHeard: missing, heard: [17] },
  ]),
  { unlisted: [17] },

  ...ONE_FEW_AND_MANY.map(rowsOff).flatMap(failingSettings),
  ...ONE_OF_EACH_SETTING.flatMap((setting) => [
    ...failingSettings([setting]),
    settings({ inDoubt: [setting] }),
  ]),
  settings({
    failed: [...settingsOf(config).values()].map((each) => ({ ...each, failure: UNANSWERED })),
  }),
  settings({ syncing: true }),

  { storageFailing: true },
  { unwatched: true },
];

export const EXAMPLE_SITUATIONS: Situation[] = CHANGES.map((change) => ({
  ...NOTHING_WRONG,
  config,
  ...change,
}));
