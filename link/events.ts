import type { FoldDirection, FoldState } from '@/domain/choices';
import type { Confirmed, Setting } from '@/domain/settings';

import type { LinkFailure } from './barLink';
import type { Failure } from './command';

export type LinkStatus =
  | 'idle'
  /** The first attempt, which is not repeated if it fails. */
  | 'connecting'
  /** The bar answered a PING on this connection. */
  | 'connected'
  /** The app left the screen, and the bar has not answered since. */
  | 'checking'
  | 'reconnecting'
  | 'lost';

export type ConnectFailure =
  | LinkFailure
  /** The radio connected, but no PONG came. */
  | 'noAnswer'
  /** The radio connected, and the device sent lines that the app cannot read. */
  | 'unknownWords';

export type LinkReport = {
  status: LinkStatus;
  /** On the monotonic clock; null unless Lost and waiting between two attempts. */
  nextTryAt: number | null;
  /** Why the latest attempt failed. */
  failure: ConnectFailure | null;
  /** Connected, but no frame at all is coming. Modules are not judged meanwhile. */
  silent: boolean;
  /** Lines that the app cannot read keep coming. */
  unreadable: boolean;
};

export type PowerReport = {
  confirmed: 'on' | 'off' | 'unknown';
  /** What the operator asked for, until the bar answers. */
  requested: 'on' | 'off' | null;
  /** The bar may be running, whatever `confirmed` says. */
  inDoubt: boolean;
  /** The bar may have been on when a link ended, and has not confirmed Power off since. */
  wasOn: boolean;
  /** The app switched the bar off after reconnecting, and the operator has not acted since. */
  stoppedByApp: boolean;
  /** The bar paused while it ran, and may have restarted. It lasts until the operator switches. */
  wentQuiet: boolean;
  /** The settings are being sent again, ahead of Power on. */
  resending: { done: number; total: number } | null;
  /** The bar has just been switched off, and Power on is taken for a bounce. */
  resting: boolean;
};

export const mayBeRunning = (power: PowerReport): boolean =>
  power.confirmed === 'on' ||
  power.requested !== null ||
  power.inDoubt ||
  power.wasOn ||
  power.wentQuiet;

export const isPowerSurely = (power: PowerReport, state: 'on' | 'off'): boolean =>
  power.confirmed === state && power.requested === null && !power.inDoubt;

/** What was asked of the bar. */
export type Request =
  { kind: 'powerOn' | 'powerOff' | FoldDirection } | { kind: 'setting'; setting: Setting };

/** `failure` is null if the setting was not sent, because something before it failed. */
export type FailedSetting = Setting & { failure: Failure | null };

export type { Failure };

export type FoldReport = { state: FoldState; requested: FoldDirection | null };

export type SettingsReport = {
  syncing: boolean;
  confirmed: Confirmed;
  /** What the bar lacks, with no other value to go back to. Resend sends these. */
  failed: FailedSetting[];
  /** What was put back after silence, and so may differ on the bar. Resend sends these too. */
  inDoubt: Setting[];
};

/** How one setting of an edit ended. */
export type SettingVerdict = {
  key: string;
  verdict:
    | 'confirmed'
    /** Put back to what the bar last confirmed. */
    | 'reverted'
    /** Kept, though the bar lacks it. Resend sends it again. */
    | 'failed'
    /** Kept for the next connection. */
    | 'pending'
    /** A later edit changed it again. */
    | 'replaced';
  failure: Failure | null;
};

export type PresenceReport =
  | { presence: 'unknown' }
  | { presence: 'present'; heightMm: number }
  | { presence: 'missing'; seenAt: number | null };

export const NO_LINK: LinkReport = {
  status: 'idle',
  nextTryAt: null,
  failure: null,
  silent: false,
  unreadable: false,
};
export const UNKNOWN_POWER: PowerReport = {
  confirmed: 'unknown',
  requested: null,
  inDoubt: false,
  wasOn: false,
  stoppedByApp: false,
  wentQuiet: false,
  resending: null,
  resting: false,
};
export const UNKNOWN_FOLD: FoldReport = { state: 'unknown', requested: null };
export const NOTHING_CONFIRMED: SettingsReport = {
  syncing: false,
  confirmed: {},
  failed: [],
  inDoubt: [],
};
export const UNKNOWN_PRESENCE: PresenceReport = { presence: 'unknown' };

export type SessionEvent =
  | { type: 'link'; report: LinkReport }
  | { type: 'power'; report: PowerReport }
  | { type: 'fold'; report: FoldReport }
  | { type: 'settings'; report: SettingsReport }
  | { type: 'presence'; address: number; report: PresenceReport }
  | { type: 'voltage'; volts: number | null }
  /** Wall times by address, at the moments when they are worth storing. */
  | { type: 'lastSeen'; times: ReadonlyMap<number, number> }
  | { type: 'commandFailed'; command: Request; failure: Failure }
  | { type: 'syncFailed'; command: Request; failure: Failure }
  /** The link has gone back to these values, and the stored configuration should follow. */
  | { type: 'reverted'; to: Setting[] }
  | { type: 'foldTimedOut' }
  | { type: 'unlistedSwitchedOff'; address: number };

export type Emit = (event: SessionEvent) => void;
