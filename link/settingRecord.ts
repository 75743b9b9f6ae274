import type { Setting, SettingValue } from '@/domain/settings';

import type { Failure } from './command';

export type SettingState =
  /** Waits to be written. */
  | 'due'
  /** A value has been written, perhaps an older one, and its answer is awaited. */
  | 'sent'
  | 'confirmed'
  /** Put back after silence. It is sent again once the bar acknowledges anything. */
  | 'inDoubt'
  /** The bar lacks it, and there is nothing to go back to. Resend sends it again. */
  | 'failed';

/** All that the link knows of one setting on one connection. */
export type SettingRecord = {
  state: SettingState;
  wanted: Setting;
  /** What the bar is known to hold. */
  held: SettingValue | null;
  /** The value whose answer is awaited. */
  sent: SettingValue | null;
  /** What a failed edit goes back to. A sync finds none, and so puts nothing back. */
  fallback: Setting | null;
  /** Why the latest edit or sync of it failed. */
  failure: Failure | null;
};

export type SettingEvent =
  | { type: 'edited'; to: Setting }
  | { type: 'written'; value: SettingValue }
  | { type: 'acknowledged' }
  /** The written value ended with no ACK. */
  | { type: 'dropped'; mayHaveApplied: boolean }
  /** The bar holds this, and a failed edit may go back to it. */
  | { type: 'settled'; on: Setting }
  | { type: 'putBack'; to: Setting; failure: Failure }
  | { type: 'givenUp'; failure: Failure | null }
  | { type: 'resent' }
  /** The bar may have lost it. */
  | { type: 'forgotten' };

export const newRecord = (wanted: Setting): SettingRecord => ({
  state: 'due',
  wanted,
  held: null,
  sent: null,
  fallback: null,
  failure: null,
});

export const isOpen = ({ state }: SettingRecord): boolean => state === 'due' || state === 'sent';

/** Null while another value is on its way. */
export const confirmedValue = ({ held, sent }: SettingRecord): SettingValue | null =>
  sent === null || sent === held ? held : null;

function changeOn(record: SettingRecord, event: SettingEvent): Partial<SettingRecord> {
  const { state, wanted, held, sent, fallback } = record;
  const against = (holds: SettingValue | null, { value }: Setting) =>
    holds === value ? 'confirmed' : 'due';
  switch (event.type) {
    case 'edited': {
      const { to } = event;
      // The same value may now come from another mode, profile or module.
      const moved = { wanted: to, fallback: fallback?.value === to.value ? to : fallback };
      if (to.value === wanted.value) return moved;
      return { ...moved, state: state === 'sent' ? state : against(held, to), failure: null };
    }
    case 'written':
      return { state: 'sent', sent: event.value };
    case 'acknowledged':
      return { state: against(sent, wanted), held: sent, sent: null };
    case 'dropped': {
      const holds = event.mayHaveApplied || sent === held ? null : held;
      return { state: against(holds, wanted), held: holds, sent: null };
    }
    case 'settled':
      return { fallback: event.on };
    case 'putBack': {
      const { to, failure } = event;
      if (held === to.value) return { state: 'confirmed', wanted: to, fallback: to, failure };
      // With a fallback, a bar that refuses part of each profile would swing between two for ever.
      return {
        state: failure.type === 'unanswered' ? 'inDoubt' : 'due',
        wanted: to,
        fallback: null,
        failure,
      };
    }
    case 'givenUp':
      return {
        state: 'failed',
        held: held === wanted.value ? null : held,
        fallback: null,
        failure: event.failure,
      };
    case 'resent':
      return state === 'sent' ? {} : { state: 'due' };
    case 'forgotten':
      return { state: 'due', held: null, sent: null, fallback: null };
  }
}

export const transition = (record: SettingRecord, event: SettingEvent): SettingRecord => ({
  ...record,
  ...changeOn(record, event),
});
