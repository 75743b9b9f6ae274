import { CONNECT_FAILURES } from '@/alerts/connectFailures';
import { FOLDING_LABELS } from '@/domain/choices';
import { FORK_GAP_MM } from '@/domain/limits';

import { type Chapter, topic } from '../markup';

const EXPLAINED_ELSEWHERE = ['denied', 'bluetoothOff', 'locationOff', 'unknownWords'];

const otherConnectFailures = Object.entries(CONNECT_FAILURES)
  .filter(([failure]) => !EXPLAINED_ELSEWHERE.includes(failure))
  .map(([, { title, advice }]) => topic(`“${title}”`, advice));

export const troubleshooting: Chapter = {
  id: 'troubleshooting',
  title: 'Troubleshooting',
  summary: 'No connection, or a locked button',
  body: [
    topic(
      'Link check',
      `Open it from the menu, or after a failed connect. It says how far the connection got and
      the likely cause, in words that you can read out to your dealer. Below are the signal, the answer
      time, the addresses heard and the latest traffic. It sends the bar nothing.`,
      'Tap <b>Share report</b> to send all of it as a text file, with the alert history.',
    ),
    topic(
      '“Allow Bluetooth”',
      `The app has no permission to use Bluetooth. Allow it in the phone’s settings. Android calls
      it Nearby devices, or Location on older phones. You can edit your bars without it.`,
    ),
    topic('“Bluetooth is off”', 'Turn Bluetooth on. Airplane mode may have turned it off.'),
    topic(
      '“Location is off”',
      'Some Android phones find Bluetooth devices only while Location is on. Turn it on, and the search goes on by itself.',
    ),
    topic(
      '“No bar found”',
      `Check that the controller is on and that no other phone is connected to it. Move closer and
      try again. Some bars do not say what they are: tap <b>Show all devices</b> and pick yours.`,
    ),
    topic(
      '“Could not connect”',
      `Check that the controller is on and near, then tap <b>Retry</b>. If the controller was
      replaced, tap <b>Pair another device</b>.`,
    ),
    ...otherConnectFailures,
    topic(
      'Fold and Unfold do nothing',
      `They work only when the bar is connected, switched on and not already folding or unfolding.
      Hold the button: a tap is not enough. With folding type ${FOLDING_LABELS.none}, both buttons are hidden.`,
    ),
    topic(
      'A height will not go further',
      `It is at the end of its range, or ${FORK_GAP_MM}&nbsp;mm from the other height. Move the
      other one first, or turn on <b>Both</b>.`,
    ),
    topic(
      'The wrong module reacts',
      `That position may have another module’s hardware address. Switch off, then check it under
      <b>Modules</b> in Advanced settings.`,
    ),
    topic(
      'A tile has a grey dot',
      'That module is disabled and is not reporting. This raises no alert.',
    ),
    topic(
      'A bar shows as “Damaged”',
      `Its saved settings on this phone cannot be read. This says nothing about the machine. Tap
      <b>Replace from backup</b>. With no backup, delete it, add the bar again, and enter its
      settings before you connect.`,
    ),
  ].join(''),
};
