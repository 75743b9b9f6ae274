import { type Chapter, panel, topic } from '../markup';

export const safety: Chapter = {
  id: 'safety',
  title: 'Safety first',
  summary: 'Read this before you switch on',
  body: [
    panel(
      'alarm',
      topic(
        'This app is no emergency stop',
        `Bluetooth can drop, and a phone can die. In danger, use <b>the machine’s own stop</b>.
        Know where it is before you start.`,
      ),
    ),
    topic(
      'Keep people clear',
      `Look around the bar before you switch on, fold, unfold or change a height. Off on the screen
      does not mean safe to touch. Before you reach in, make the machine safe as its maker tells you.`,
    ),
    topic(
      'Make sure that you will hear it',
      `Before a day’s work, choose <b>Test alarm</b> in the menu with the engine running. Allow
      notifications, or the app cannot watch the bar during a call or behind another app.`,
    ),
    topic(
      'A reconnect switches the bar off',
      `Each time the app connects, it switches the bar off, even in the middle of a row. It never
      switches it back on by itself.`,
    ),
    topic(
      'This phone’s settings replace the bar’s',
      `Each time the app connects, it sends the settings saved on this phone. They replace any that
      another phone has set. Check the mode and heights before you switch on.`,
    ),
    topic(
      'For the machine, ask its maker',
      `This manual covers the app. For mounting, hydraulics, knives, tires, road travel and
      service, follow the maker’s own manual.`,
    ),
  ].join(''),
};
