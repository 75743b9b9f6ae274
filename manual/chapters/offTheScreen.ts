import { WATCH_MS } from '@/domain/watchTimings';
import { duration } from '@/utils/words';

import { type Chapter, topic } from '../markup';

export const offTheScreen: Chapter = {
  id: 'off-the-screen',
  title: 'Calls and other apps',
  summary: 'Watching the bar in the background',
  body: [
    `<p>While the bar runs, the app goes on watching it during a call, behind another app and with
    the screen locked. Alarms sound as usual. Nothing switches on or folds until you are back.</p>`,
    topic(
      'The notification',
      `It says that your bar is running, and turns into the alert when there is one. Tap it to open
      Control. It has <b>Switch off</b> while the bar is connected, and <b>Silence</b> during an
      alarm. It says off only once the bar has confirmed that.`,
    ),
    topic(
      'Allow notifications',
      `The phone asks the first time that you connect. If you refuse, the app cannot watch from the
      background, and sounds as soon as you leave it with the bar running.`,
    ),
    topic(
      'If the app is closed',
      `Switch the bar off before you swipe the app away. On Android the app then tries to switch it off
      itself. An iPhone says “Tasselhand has stopped watching the bar” within
      ${duration(WATCH_MS.stoppedWatchingAfter)}. A phone that stops the app or runs flat gives no alarm.`,
    ),
  ].join(''),
};
