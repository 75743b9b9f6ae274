import type { BarConfig, BarModule } from '@/domain/schemas';
import {
  type LinkReport,
  NO_LINK,
  NOTHING_CONFIRMED,
  type PowerReport,
  type SettingsReport,
  UNKNOWN_POWER,
} from '@/link/events';

import type { FailedCommand } from './failedCommands';

/** Everything that an alert can be about. An alert is open exactly while this shows its cause. */
export type Situation = {
  /** Of the linked bar. */
  config: BarConfig | undefined;
  link: LinkReport;
  power: PowerReport;
  settings: SettingsReport;
  /** The modules that should be working and do not report. */
  missing: BarModule[];
  /** Those of `missing` that have not reported once on this connection. */
  neverHeard: BarModule[];
  /** The addresses that report, whether a module has them or not. */
  heard: number[];
  /** The addresses that were switched off for belonging to no module. */
  unlisted: number[];
  failedCommands: FailedCommand[];
  foldTimedOut: boolean;
  storageFailing: boolean;
  /** The app is off the screen, and the phone does not let it work there. */
  unwatched: boolean;
};

export const NOTHING_WRONG: Situation = {
  config: undefined,
  link: NO_LINK,
  power: UNKNOWN_POWER,
  settings: NOTHING_CONFIRMED,
  missing: [],
  neverHeard: [],
  heard: [],
  unlisted: [],
  failedCommands: [],
  foldTimedOut: false,
  storageFailing: false,
  unwatched: false,
};
