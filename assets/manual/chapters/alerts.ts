import { type Chapter, panel, topic } from '../markup';

const banner = (tone: 'alarm' | 'pending', title: string, meaning: string, action: string) =>
  panel(tone, topic(title, meaning, `<b>What to do:</b> ${action}`));

export const alerts: Chapter = {
  id: 'alerts',
  title: 'Alerts',
  summary: 'What each means, and what to do',
  body: [
    `<p>When something is wrong, the status row turns into a banner. Tap the row for
    <b>Alert history</b>. It holds the last 50 alerts, until the app closes.</p>`,
    banner(
      'alarm',
      'The bar may be running',
      'The bar did not confirm a power command. The app cannot tell whether it is on, and tries to switch it off.',
      'Use the machine’s own stop. Keep everyone clear.',
    ),
    banner(
      'alarm',
      'Bar refused to switch off',
      'The bar got Power off and said no.',
      'Use the machine’s own stop. Keep everyone clear.',
    ),
    banner(
      'alarm',
      'Link lost',
      'The bar has stopped answering, and the controls are locked. The bar may still be running.',
      `Stop driving and check the bar. Use the machine’s own stop if it runs. The app tries again
      by itself every 5&nbsp;s, or you can tap <b>Reconnect</b>.`,
    ),
    banner(
      'alarm',
      'Module 2 is missing',
      `An enabled module has been silent for 3&nbsp;s, or the bar reports it gone. The number is its
      position. The alert clears when the module is back.`,
      'Stop, make the machine safe and check that module. To work on without it, disable it on its tile.',
    ),
    banner(
      'alarm',
      'Bar refused a command',
      'The bar got your change and said no. The control goes back to its last confirmed value.',
      'Read the reason, if the bar gave one. If it happens again, pass that reason to the maker.',
    ),
    banner(
      'alarm',
      'Bar did not respond',
      `The app sent a change three times and got no answer. The control goes back to its last
      confirmed value, but the bar may have made the change.`,
      'Look at the bar, then try again.',
    ),
    banner(
      'alarm',
      'Folding not confirmed',
      'The bar did not report the end of a fold or unfold within 30&nbsp;s. The app does not know where the wings are.',
      'Look at the wings before you drive. If all is clear, hold <b>Fold</b> or <b>Unfold</b> again.',
    ),
    banner(
      'pending',
      'Sync incomplete',
      'The bar did not confirm some settings, so it may hold old values. The banner names them.',
      'Tap <b>Resend</b>. You can still switch on, but the app asks you first.',
    ),
    banner(
      'pending',
      'Not confirmed',
      'A change got no answer, so the bar may hold another value than the screen shows.',
      'Tap <b>Resend</b> to give the bar the value on the screen.',
    ),
    banner(
      'pending',
      'Switched off after reconnecting',
      'The link dropped while the bar was on. When it came back, the app switched the bar off.',
      'Switch on again when it is safe. Check the stretch you drove in between for missed tassels.',
    ),
    banner(
      'pending',
      'Unlisted module switched off',
      'The bar has a module at an address that is not in your list. The app disabled it, so that it does not work unseen.',
      'If you need it, add it with that address under <b>Modules</b> in Advanced settings.',
    ),
  ].join(''),
};
