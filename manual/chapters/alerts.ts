import { ALERTS_KEPT } from '@/alerts/history';
import { WATCH_MS } from '@/domain/watchTimings';
import { duration } from '@/utils/words';

import { alertEntries, statusEntries } from '../alertEntries';
import { type Chapter, topic } from '../markup';

export const alerts: Chapter = {
  id: 'alerts',
  title: 'Alerts',
  summary: 'What each means, and what to do',
  // A getter, so that the entries are made when the manual opens and not when the app starts.
  get body() {
    return [
      `<p>When something is wrong, the status row turns into a banner. It shows the most urgent
      alert, and “+1” if there is one more. <b>Help</b> opens that alert’s entry here. On a narrow
      screen, <b>Silence</b> takes its place until you have tapped it.</p>`,
      topic(
        'Alert history',
        `Tap the clock on the status row, or choose <b>Alert history</b> in the menu. It shows the
        whole text of each open alert, and has <b>Reconnect</b> or <b>Resend</b> on any screen.`,
        `Under them are the last ${ALERTS_KEPT} alerts, kept until the app closes. Repeats are
        counted, so that a loose cable shows. Tap an alert for its entry.`,
      ),
      topic(
        'Dismiss',
        `An alert ends when its cause does. <b>Dismiss</b>, in Alert history, also ends those that
        only tell of the past, such as a refused change. A fault that lasts cannot be dismissed.`,
      ),
      topic(
        'The alarm, and Silence',
        `Whatever stops the bar or a row sounds and vibrates until you tap <b>Silence</b> or act on
        the cause. Silence ends the sound, not the banner, and a new fault sounds again. Lesser
        faults, and faults with the bar off, give one short cue.`,
        `Choose <b>Test alarm</b> in the menu, and set the phone’s volume in the
        ${duration(WATCH_MS.testAlarmFor)} that it sounds. With no link, an unanswered alarm gives up
        after ${duration(WATCH_MS.giveUpAfter)}.`,
      ),
      alertEntries(),
      topic('When nothing is wrong', 'The status row then tells of the power and the wings.'),
      statusEntries(),
    ].join('');
  },
};
