import { pendingDrawing, tileDrawing } from '../drawings';
import { type Chapter, steps, topic } from '../markup';

export const daysWork: Chapter = {
  id: 'days-work',
  title: 'A day’s work',
  summary: 'Start, work the rows, finish',
  body: [
    topic('Start'),
    steps(
      'Tap your bar in the list and wait for <b>Connected</b>.',
      'Check <b>Mode</b>, <b>Responsiveness</b> and both heights.',
      `See that nobody is near the bar, and tap the power button. The app may first send your
      settings again, and counts them on the button. A second tap cancels. Wait for “Power is on”.`,
      'Hold <b>Unfold</b> for 1&nbsp;s. If you let go early, nothing happens.',
    ),
    topic(
      'Watch the bar',
      `The status row at the top says what the bar is doing. The drawing under it shows each module
      at the height it reports. The screen stays awake while you are connected. Mount the phone
      upright or sideways: in a small window the middle scrolls, and the status and power stay in view.`,
    ),
    topic(
      'Switch on anyway',
      `If the bar has not taken every setting, the app names them and asks before it switches on.
      Go on only if you can work without them.`,
    ),
    topic(
      'Skip a row',
      `Tap the lower half of a tile to disable that module. The tile turns grey once the bar
      confirms. Tap again to enable it.`,
    ),
    tileDrawing,
    topic(
      'Amber means pending',
      `An amber dashed value, or a clock, means that the bar has not confirmed it yet. Do not count
      on it until the amber goes. What you change while not connected stays pending until the next
      connection.`,
    ),
    pendingDrawing,
    topic(
      'Switch off from any screen',
      'On Control, tap the power button. Every other screen has <b>Switch off</b> while you are connected.',
      'There, tap the status row for <b>Reconnect</b> and <b>Resend</b>.',
    ),
    topic('Finish'),
    steps(
      'With the power still on, hold <b>Fold</b> for 1&nbsp;s. Watch the wings until they stop.',
      'Tap the power button and wait for “Power is off”.',
      'Open the menu and choose <b>Disconnect</b>. Your settings are kept for next time.',
    ),
  ].join(''),
};
