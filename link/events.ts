import type { FoldDirection, FoldState } from '@/domain/choices';
import type { Edit } from '@/domain/schemas';
import type { Confirmed } from '@/domain/settings';

import type { LinkFailure } from './barLink';
import type { Failure } from './commandQueue';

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

export type LinkReport = {
  status: LinkStatus;
  /** On the monotonic clock; null unless Lost and waiting between two attempts. */
  nextTryAt: number | null;
  /** Why the latest attempt failed. */
  failure: LinkFailure | null;
};

export type PowerReport = {
  confirmed: 'on' | 'off' | 'unknown';
  /** What the operator asked for, until the bar answers. */
  requested: 'on' | 'off' | null;
  /** The bar may be running, whatever `confirmed` says. */
  inDoubt: boolean;
  /** The bar may have been on when a link ended, and the operator has not acted since. */
  wasOn: boolean;
};

export const isPowerSurely = (power: PowerReport, state: 'on' | 'off'): boolean =>
  power.confirmed === state && power.requested === null && !power.inDoubt;

export const POWER_OFF_LABEL = 'Power off';

export type FoldReport = { state: FoldState; requested: FoldDirection | null };

export type SettingsReport = {
  syncing: boolean;
  confirmed: Confirmed;
  /** What a Resend would send, in the operator's words. */
  failed: string[];
  /** Likewise what was put back after silence, and so may differ on the bar. */
  doubtful: string[];
};

export type PresenceReport =
  | { presence: 'unknown' }
  | { presence: 'present'; heightMm: number }
  | { presence: 'missing'; seenAt: number | null };

export const NO_LINK: LinkReport = { status: 'idle', nextTryAt: null, failure: null };
export const UNKNOWN_POWER: PowerReport = {
  confirmed: 'unknown',
  requested: null,
  inDoubt: false,
  wasOn: false,
};
export const UNKNOWN_FOLD: FoldReport = { state: 'unknown', requested: null };
export const NOTHING_CONFIRMED: SettingsReport = {
  syncing: false,
  confirmed: {},
  failed: [],
  doubtful: [],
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
  | { type: 'commandFailed'; label: string; failure: Failure }
  | { type: 'syncFailed'; label: string; failure: Failure }
  /** The stored configuration should follow, by the same edit. */
  | { type: 'reverted'; undo: Edit }
  | { type: 'foldTimedOut' }
  | { type: 'unlistedSwitchedOff'; address: number };

export type Emit = (event: SessionEvent) => void;
