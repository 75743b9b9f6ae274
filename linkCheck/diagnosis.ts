// How far the connection got and the likely cause, in words to read out over the telephone.
import type { AlertCode, Notice } from '@/alerts/catalogue';
import { CONNECT_FAILURES, type ConnectFailure } from '@/alerts/connectFailures';
import { settingsOf } from '@/domain/settings';
import { countOf, listOf } from '@/utils/words';

import type { Evidence } from './evidence';
import { strengthOf } from './signal';

const STEP_LABELS = {
  phone: 'Phone’s Bluetooth',
  radio: 'Radio link',
  service: 'Serial service',
  answer: 'Bar’s answer',
  settings: 'Settings',
  modules: 'Modules',
};
type StepName = keyof typeof STEP_LABELS;
const STEP_NAMES = Object.keys(STEP_LABELS) as StepName[];

const STATE_WORDS = { passed: 'OK', waiting: 'Waiting', failed: 'Failed', untried: 'Not tried' };

export type Step = { label: string; state: keyof typeof STATE_WORDS; result: string };
type Verdict = { tone: 'go' | 'pending' | 'alarm'; title: string; text: string };
export type Diagnosis = Verdict & { steps: Step[] };

const FAILS_AT: Record<ConnectFailure, StepName> = {
  unsupported: 'phone',
  denied: 'phone',
  bluetoothOff: 'phone',
  locationOff: 'phone',
  scanThrottled: 'phone',
  unreachable: 'radio',
  cancelled: 'radio',
  forgotten: 'radio',
  pinRefused: 'radio',
  incompatible: 'service',
  noAnswer: 'answer',
  unknownWords: 'answer',
};

/** A link that needs more retries than this for each command is called poor. */
const MANY_RETRIES = 0.1;

const SHARE = 'Share this report with your dealer.';
const OTHER_PROTOCOL = `The radio works. The controller speaks another protocol, or it and its radio are set to different speeds. ${SHARE}`;

/** The alerts that explain a fault on a connected bar. A cause comes before what it leads to. */
const EXPLANATIONS: [AlertCode, (notice: Notice) => string][] = [
  ['unknownWords', () => OTHER_PROTOCOL],
  ['barSilent', () => 'The radio is connected, but the controller may hang or be restarting.'],
  [
    'otherAddresses',
    () =>
      'The link works, but this phone’s list of modules is probably wrong. Open Modules in Advanced settings, and tap Use the modules found.',
  ],
  ['syncIncomplete', ({ advice, detail = '' }) => `${advice}. ${detail}`.trim()],
  [
    'noModuleReported',
    () => 'The controller answers, but tells of no module. See that the modules have power.',
  ],
  ['moduleMissing', ({ advice }) => `${advice}. The link itself works.`],
  ['notConfirmed', ({ advice }) => `${advice}.`],
  ['syncing', ({ advice }) => `${advice}.`],
];

const step = (name: StepName, state: Step['state'], result = STATE_WORDS[state]): Step => ({
  label: STEP_LABELS[name],
  state,
  result,
});

/** The steps before `last` have passed, and those after it have not been tried. */
function stepsUpTo(last: StepName, state: Step['state']): Step[] {
  const reached = STEP_NAMES.indexOf(last);
  return STEP_NAMES.map((name, index) => {
    if (index === reached) return step(name, state);
    return step(name, index < reached ? 'passed' : 'untried');
  });
}

function likelyCause(failure: ConnectFailure, { recording: { kindsHeard } }: Evidence): string {
  const { advice } = CONNECT_FAILURES[failure];
  if (failure === 'unknownWords') return OTHER_PROTOCOL;
  if (failure === 'incompatible')
    return `Either it is not your bar, or the app cannot tell which of its services to use. ${SHARE}`;
  if (failure !== 'noAnswer' || kindsHeard.length === 0) return advice;
  return kindsHeard.every((kind) => kind === 'echo')
    ? `The device only repeats what the app sends. Its radio may be in setup mode. ${SHARE}`
    : `The bar sends reports, but does not seem to hear the app. The wire from its radio to its controller may be loose. ${SHARE}`;
}

function withNoAnswer(evidence: Evidence): Diagnosis {
  const { status, failure, nothingFound, device, recording } = evidence;
  if (failure) {
    const { title } = CONNECT_FAILURES[failure];
    const steps = stepsUpTo(FAILS_AT[failure], 'failed');
    return { tone: 'alarm', title, text: likelyCause(failure, evidence), steps };
  }
  if (nothingFound) {
    const text = `${CONNECT_FAILURES.unreachable.advice} Some bars appear only under Show all devices.`;
    return { tone: 'alarm', title: 'No bar found', text, steps: stepsUpTo('radio', 'failed') };
  }
  if (status === 'idle') {
    const text = device
      ? 'What follows is from the last connection. Connect again to check the link anew.'
      : 'Tap a bar in the list to connect. If that fails, this screen tells how far it got.';
    return { tone: 'pending', title: 'Not connected', text, steps: [] };
  }
  const steps = stepsUpTo(recording.connected ? 'answer' : 'radio', 'waiting');
  if (status === 'lost') {
    const text = 'The bar stopped answering. The app is trying to reach it again.';
    return { tone: 'alarm', title: 'The link is lost', text, steps };
  }
  const text = recording.connected
    ? 'The radio is connected. If the phone asks for a PIN, type the bar’s.'
    : 'The phone is calling the bar’s radio.';
  return { tone: 'pending', title: 'Waiting for the bar', text, steps };
}

function withNoAlert({ recording }: Evidence): Verdict {
  const { signal, retries, commands, unreadCount, kindsHeard } = recording;
  const troubles = [
    signal && strengthOf(signal.dbm) === 'Weak' && 'the signal is weak',
    retries > commands * MANY_RETRIES && 'many commands had to be sent again',
  ].flatMap((trouble) => trouble || []);
  if (troubles.length > 0) {
    const text = `The bar answers, but ${listOf(troubles)}. Move the phone nearer to the bar, and away from metal.`;
    return { tone: 'pending', title: 'The link is poor', text };
  }
  const text = kindsHeard.includes('unread')
    ? `The bar answers, though the app could not read ${countOf(unreadCount, 'line')} from it.`
    : 'The bar answers, and the app can read all that it sends.';
  return { tone: 'go', title: 'The link works', text };
}

function whileConnected(evidence: Evidence): Diagnosis {
  const { config, settings, heard, notices } = evidence;
  const isOpen = (...codes: AlertCode[]) => notices.some(({ code }) => codes.includes(code));
  const [verdict = withNoAlert(evidence)] = EXPLANATIONS.flatMap(([code, explain]) =>
    notices
      .filter((notice) => notice.code === code)
      .map((notice): Verdict => ({
        tone: notice.tone,
        title: notice.title,
        text: explain(notice),
      })),
  );
  if (isOpen('unknownWords', 'barSilent'))
    return { ...verdict, steps: stepsUpTo('answer', 'failed').slice(0, -2) };

  const counted = (name: StepName, failed: boolean, waiting: boolean, result: string) =>
    step(name, (failed && 'failed') || (waiting && 'waiting') || 'passed', result);
  const confirmed = Object.keys(settings.confirmed).length;
  const wanted = config ? settingsOf(config).size : 0;
  const modules = config?.modules ?? [];
  const unheard = modules.filter(({ address }) => !heard.includes(address));
  const steps = [
    ...stepsUpTo('answer', 'passed').slice(0, -2),
    counted(
      'settings',
      isOpen('syncIncomplete', 'notConfirmed'),
      confirmed < wanted,
      `${confirmed} of ${wanted} confirmed`,
    ),
    counted(
      'modules',
      isOpen('otherAddresses', 'noModuleReported', 'moduleMissing'),
      unheard.some(({ enabled }) => enabled),
      `${modules.length - unheard.length} of ${modules.length} reporting`,
    ),
  ];
  return { ...verdict, steps };
}

export const diagnose = (evidence: Evidence): Diagnosis =>
  evidence.status === 'connected' ? whileConnected(evidence) : withNoAnswer(evidence);
