import type { Entry } from '../entry';

export const notWatching: Entry = {
  kind: 'linkLost',
  tone: 'alarm',
  alarm: 'always',
  find: ({ unwatched }) =>
    unwatched && {
      title: 'Not watching the bar',
      advice:
        'Keep Tasselhand on screen, or allow its notifications and background use in the phone’s settings.',
    },
  manual: {
    alsoShownAs: ['Tasselhand has stopped watching the bar'],
    meaning:
      'The app left the screen while the bar was running, and the phone does not let it work there. No further alert can reach you, and the bar may stop itself.',
    whatToDo:
      'Open the app again. To be warned during a call or behind a map, allow its notifications and background use in the phone’s settings.',
    endsWhen: 'the app is back on the screen.',
  },
};

export const couldNotSave: Entry = {
  kind: 'commandRejected',
  tone: 'alarm',
  find: ({ storageFailing }) =>
    storageFailing && {
      title: 'Could not save',
      advice: 'The phone’s storage may be full. Changes are not sent.',
    },
  manual: {
    meaning:
      'The phone could not store a change. The app sends only what it has stored, so switches and heights go back. Power and folding still work.',
    whatToDo: 'Free some storage on the phone, then make the change again.',
    endsWhen: 'a change is stored.',
  },
};
