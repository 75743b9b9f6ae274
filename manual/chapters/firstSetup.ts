import { positionsDrawing } from '../drawings';
import { type Chapter, steps, topic } from '../markup';

export const firstSetup: Chapter = {
  id: 'first-setup',
  title: 'First setup',
  summary: 'Add a bar and connect to it',
  body: [
    topic(
      'Add the bar',
      `A new bar starts with the app’s defaults, and the first connection sends them to the
      machine. Get the right values from its maker first. If your dealer sent you a file, tap
      <b>Import backup</b> instead.`,
    ),
    steps(
      'Tap <b>Add bar</b>.',
      'Give it a name, its number of modules and its folding type. Tap <b>Save</b>.',
      `Open the menu (three dots), choose <b>Advanced settings</b> and keep a finger on
      <b>Hold to enter</b>.`,
      'Under <b>Modules</b>, check that each position has the right hardware address and heights.',
      `Check <b>Control-module assignment</b>, <b>Operating times</b> and
      <b>Responsiveness values</b>.`,
    ),
    positionsDrawing,
    topic('Connect for the first time'),
    steps(
      'Switch the bar’s controller on and stay near it.',
      'Tap the bar in the list. Allow Bluetooth if the phone asks.',
      `Under <b>Bars nearby</b>, tap <b>Connect</b> beside your bar. If you see several, the end of the ID
      tells them apart. If the phone asks for a PIN, type the bar’s.`,
      'The app sends your settings and opens the Control screen. Next time, one tap on the bar connects.',
    ),
  ].join(''),
};
