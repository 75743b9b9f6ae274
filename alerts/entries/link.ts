import { LINK_MS, MISSED_PONGS } from '@/domain/linkTimings';
import { mayBeRunning } from '@/link/events';
import { duration } from '@/utils/words';

import { CONNECT_FAILURES } from '../connectFailures';
import type { Entry } from '../entry';

export const linkLost: Entry = {
  kind: 'linkLost',
  tone: 'alarm',
  alarm: 'whileRunning',
  growsFrom: ['barSilent', 'unknownWords', 'droppedWhileRunning'],
  find({ link, power }) {
    if (link.status !== 'lost') return false;
    const why = link.failure && CONNECT_FAILURES[link.failure].cause;
    return {
      title: 'Link lost',
      advice: mayBeRunning(power)
        ? `The bar may still be running. ${why ?? 'Check it.'}`
        : (why ?? 'Check that the bar is near and has power.'),
    };
  },
  manual: {
    alsoShownAs: ['Lost'],
    meaning: `The bar has missed ${MISSED_PONGS} checks in a row, or the radio link did not come back.
      The badge says <b>Lost</b>, and the controls are locked. The banner says whether the bar may
      still be running, and why reconnecting fails.`,
    whatToDo: `Stop driving and check the bar. Use the machine’s own stop if it runs. The app tries
      again by itself every ${duration(LINK_MS.retryLostEvery)}, or you can tap <b>Reconnect</b>.`,
    endsWhen: 'the bar answers again, or you disconnect.',
  },
};

export const barSilent: Entry = {
  kind: 'linkLost',
  tone: 'alarm',
  alarm: 'whileRunning',
  find: ({ link, power }) =>
    link.status === 'connected' &&
    link.silent &&
    !link.unreadable && {
      title: 'The bar is silent',
      advice: mayBeRunning(power)
        ? 'It may have stopped. Stop and check it.'
        : 'Check that its controller has power.',
    },
  manual: {
    meaning:
      'The radio is connected, but nothing at all comes from the bar. Its controller may hang, or be restarting.',
    whatToDo: 'Stop driving and look at the bar. Use the machine’s own stop if you need to.',
    endsWhen: 'the bar is heard again. If it stays silent, the alert becomes “Link lost”.',
  },
};

const DROPPED = { title: 'Link dropped', advice: 'The bar switches off when the link is back' };

export const linkDropped: Entry = {
  tone: 'pending',
  find: ({ link, power }) => link.status === 'reconnecting' && !mayBeRunning(power) && DROPPED,
  manual: {
    alsoShownAs: ['Reconnecting'],
    meaning:
      'The radio link broke, and the app is connecting again. Every connection begins by switching the bar off.',
    whatToDo: 'If the bar was running, stop driving until you have switched it on again.',
    endsWhen: `the link is back. After ${duration(LINK_MS.reconnectWithin)} it becomes “Link lost”.`,
  },
};

export const droppedWhileRunning: Entry = {
  ...linkDropped,
  kind: 'linkLost',
  tone: 'alarm',
  alarm: 'always',
  noToast: true,
  growsFrom: ['barSilent'],
  find: ({ link, power }) =>
    link.status === 'reconnecting'
      ? mayBeRunning(power) && DROPPED
      : link.status === 'connected' &&
        power.wasOn && { ...DROPPED, advice: 'It is back, and the bar is being switched off' },
};

export const checkingLink: Entry = {
  tone: 'pending',
  find: ({ link }) =>
    link.status === 'checking' && {
      title: 'Checking the link…',
      advice: 'Controls return when the bar answers',
    },
  manual: {
    alsoShownAs: ['Checking'],
    meaning:
      'The app did not watch the bar while it was off the screen, and now asks whether the bar is still there.',
    whatToDo: 'Wait a moment. You can still switch off.',
    endsWhen: `the bar answers. After ${duration(LINK_MS.probeFor)} it becomes “Link lost”.`,
  },
};
