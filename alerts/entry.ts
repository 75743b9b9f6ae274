import type { BarModule } from '@/domain/schemas';

import type { Situation } from './situation';

export type AlertKind = 'linkLost' | 'moduleMissing' | 'commandRejected' | 'foldTimeout';

/** One thing that is wrong. An alert on three modules has three faults. */
export type Fault = {
  id: string;
  /** Changes when the driver has tried again and it has failed again. */
  attempt?: number;
};

export type Words = {
  title: string;
  /** What matters most comes first, since the banner may cut off the end. */
  advice: string;
  /** More, for Alert history. */
  detail?: string;
};

export type Finding = Words & {
  /** Without it, the alert is a single fault, named by its code. */
  faults?: Fault[];
  /** The modules that it is about. */
  modules?: BarModule[];
};

/** What the manual says. Alerts that share one share their entry. The texts are HTML. */
export type Explanation = {
  /** Its names outside the status row, such as on the link badge. */
  alsoShownAs?: string[];
  meaning: string;
  whatToDo?: string;
  /** Follows "Ends when". */
  endsWhen?: string;
  /** Needed only where alerts that sound differently share an entry. */
  sound?: string;
};

export type Entry = {
  /** Its kind in the history. Without one it is only a status, with no row, toast or sound. */
  kind?: AlertKind;
  /** Red or amber. */
  tone: 'alarm' | 'pending';
  /** When it sounds until it is answered. At other times it gives one short cue. */
  alarm?: 'always' | 'whileRunning';
  /** Another alert always comes with it or right after it, and that one makes the toast. */
  noToast?: true;
  /** It tells of the past, so the driver may end it. */
  dismissible?: true;
  /** A tap on its banner brings its first module's tile into view. */
  showsTile?: true;
  /** The codes of its earlier stages, whose row in the history it takes over. */
  growsFrom?: string[];
  /** Its cause. The alert ends as soon as this finds nothing. */
  find(situation: Situation): Finding | Finding[] | false;
  manual: Explanation;
};

export const MISSING_FAULT_PREFIX = 'missing ';

export const missingFaultId = ({ id }: BarModule): string => MISSING_FAULT_PREFIX + id;
