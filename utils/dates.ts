import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

type Moment = string | number;

function dayOf(moment: Moment): string {
  if (isToday(moment)) return 'Today';
  if (isYesterday(moment)) return 'Yesterday';
  return format(moment, isThisYear(moment) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today, 06:40", or "14 Jul". */
export const formatLastUsed = (moment: Moment): string =>
  isToday(moment) ? `${dayOf(moment)}, ${format(moment, 'HH:mm')}` : dayOf(moment);

/** "Today, 06:40:12". */
export const formatMoment = (moment: Moment): string =>
  `${dayOf(moment)}, ${format(moment, 'HH:mm:ss')}`;
