import type { Entry } from '../entry';

export const OWN_STOP = 'Use the machine’s own stop';

export const powerInDoubt: Entry = {
  kind: 'commandRejected',
  tone: 'alarm',
  alarm: 'always',
  noToast: true,
  find: ({ power }) => power.inDoubt && { title: 'The bar may be running', advice: OWN_STOP },
  manual: {
    meaning:
      'The bar did not confirm a power command. The app cannot tell whether it is on, and keeps trying to switch it off.',
    whatToDo: `${OWN_STOP}. Keep everyone clear.`,
    endsWhen: 'the bar confirms that it is off.',
  },
};

export const wentQuiet: Entry = {
  kind: 'linkLost',
  tone: 'alarm',
  alarm: 'always',
  growsFrom: ['barSilent'],
  find: ({ power }) =>
    power.wentQuiet && {
      title: 'The bar went quiet',
      advice: 'Check it. It may have restarted and stopped.',
    },
  manual: {
    meaning: `A running bar sent nothing for a while, and then came back. Its controller may have
      restarted, as it can when the engine starts. Then it has stopped and forgotten its settings.`,
    whatToDo: `Look at the bar. <b>Switch on again</b> sends the settings and starts it. Check the
      stretch you drove in between for missed tassels.`,
    endsWhen: 'you switch the bar off, or tap <b>Switch on again</b>.',
  },
};

export const switchedOffByApp: Entry = {
  kind: 'linkLost',
  tone: 'alarm',
  alarm: 'always',
  dismissible: true,
  growsFrom: ['droppedWhileRunning'],
  find: ({ power }) =>
    power.stoppedByApp && {
      title: 'Switched off after reconnecting',
      advice: 'Check the bar, then switch it on again',
    },
  manual: {
    meaning:
      'The link broke while the bar was on. When it came back, the app switched the bar off.',
    whatToDo:
      'Switch on again when it is safe. Check the stretch you drove in between for missed tassels.',
    endsWhen: 'you switch on, or tap <b>Dismiss</b>.',
  },
};
