import { mayBeRunning } from '@/link/events';

import * as commands from './entries/commands';
import * as link from './entries/link';
import * as modules from './entries/modules';
import * as phone from './entries/phone';
import * as power from './entries/power';
import * as settings from './entries/settings';
import type { AlertKind, Entry, Fault, Words } from './entry';
import type { Situation } from './situation';

/**
 * Every alert, the most urgent first: a bar out of control, a stopped bar, a row, and then the rest.
 * The banner, toast, history, sound, notification and manual all come from here.
 */
export const CATALOGUE = {
  linkLost: link.linkLost,
  powerOffRefused: commands.powerOffRefused,
  powerInDoubt: power.powerInDoubt,
  barSilent: link.barSilent,
  notWatching: phone.notWatching,
  droppedWhileRunning: link.droppedWhileRunning,
  wentQuiet: power.wentQuiet,
  switchedOffByApp: power.switchedOffByApp,
  powerFailed: commands.powerFailed,

  maleRowOn: commands.maleRowOn,
  maleRowNotSet: settings.maleRowNotSet,
  foldTimeout: commands.foldTimeout,
  rowFailed: commands.rowFailed,
  unknownWords: modules.unknownWords,
  moduleMissing: modules.moduleMissing,
  otherAddresses: modules.otherAddresses,
  noModuleReported: modules.noModuleReported,

  couldNotSave: phone.couldNotSave,
  commandFailed: commands.commandFailed,
  linkDropped: link.linkDropped,
  checkingLink: link.checkingLink,
  syncing: settings.syncing,
  syncIncomplete: settings.syncIncomplete,
  notConfirmed: settings.notConfirmed,
  unlistedSwitchedOff: modules.unlistedSwitchedOff,
} satisfies Record<string, Entry>;

export type AlertCode = keyof typeof CATALOGUE;

export const ALERT_CODES = Object.keys(CATALOGUE) as AlertCode[];

/** An entry of the catalogue whose cause holds now. */
export type Notice = Words & {
  id: string;
  code: AlertCode;
  kind: AlertKind | undefined;
  tone: Entry['tone'];
  /** An alarm sounds until it is answered, and a cue once. */
  sound: 'alarm' | 'cue' | null;
  faults: Fault[];
  /** The modules that it is about. */
  moduleIds: string[];
  /** The tile that a tap on the banner brings into view. */
  tilePosition: number | undefined;
};

/** A notice that is announced and goes into the history. */
export type Alert = Notice & { kind: AlertKind; sound: 'alarm' | 'cue' };

export const isAlert = (notice: Notice): notice is Alert => notice.kind !== undefined;

function soundOf({ kind, alarm }: Entry, situation: Situation): Notice['sound'] {
  if (!kind) return null;
  return alarm === 'always' || (alarm && mayBeRunning(situation.power)) ? 'alarm' : 'cue';
}

/** The most urgent first. */
export const noticesOf = (situation: Situation): Notice[] =>
  ALERT_CODES.flatMap((code) => {
    const entry = CATALOGUE[code];
    return [entry.find(situation) || []]
      .flat()
      .map(({ faults = [{ id: code }], modules = [], ...words }) => ({
        ...words,
        id: `${code}: ${faults[0]?.id}`,
        code,
        kind: entry.kind,
        tone: entry.tone,
        sound: soundOf(entry, situation),
        faults,
        moduleIds: modules.map(({ id }) => id),
        tilePosition: entry.showsTile && modules[0]?.position,
      }));
  });
