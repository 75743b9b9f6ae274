import { format } from 'date-fns/format';

import type { AlertEvent } from '@/alerts/history';

import { diagnose } from './diagnosis';
import type { Evidence } from './evidence';
import { factsOf } from './facts';
import { lineWords } from './lineWords';
import { printable } from './printable';
import type { TrafficLine } from './trafficLog';

export type AppAndPhone = { version: string; phone: string };
type NamedAlert = AlertEvent & { barName: string | undefined };
type Occasion = AppAndPhone & { at: number; alerts: NamedAlert[] };

const fullTime = (at: number) => format(at, 'yyyy-MM-dd HH:mm:ss');

function trafficRow(line: TrafficLine): string {
  const { time, sender, mark = '', text } = lineWords(line);
  return `${time}  ${sender.padEnd(3)}  ${mark.padEnd(6)}  ${text}`;
}

function alertRow(alert: NamedAlert): string {
  const { at, firstAt, times, cleared, barName, title, advice, detail } = alert;
  const repeats = times > 1 && `${times} times since ${fullTime(firstAt)}`;
  return [fullTime(at), cleared ? 'Cleared' : 'Active', barName, title, advice, detail, repeats]
    .filter(Boolean)
    .join(' | ');
}

const section = (title: string, rows: string[]) => [
  '',
  `== ${title} ==`,
  ...(rows.length > 0 ? rows : ['None']),
];

/** All that the screen shows, with the app's version and the alert history, as a text file. */
export function reportOf(evidence: Evidence, { version, phone, at, alerts }: Occasion) {
  const { config, recording } = evidence;
  const { title, text, steps } = diagnose(evidence);
  const rows = [
    'Tasselhand link check',
    `App version: ${version}`,
    `Phone: ${phone}`,
    `Made: ${fullTime(at)} ${format(at, 'xxx')}`,
    `Bar: ${config?.bar.name ?? 'None'}`,
    ...section('Finding', [title, text, ...steps.map((step) => `${step.label}: ${step.result}`)]),
    ...factsOf(evidence).flatMap((group) =>
      section(
        group.title,
        group.facts.map(({ label, value, notes = [] }) =>
          [`${label}: ${value}`, ...notes].join(' | '),
        ),
      ),
    ),
    ...section('Alert history, newest first', alerts.map(alertRow)),
    ...section(
      'Latest STAT of each address',
      recording.latestStats.map(({ line }) => trafficRow(line)),
    ),
    ...section('Traffic without STAT, oldest first', recording.lines.map(trafficRow)),
  ];
  return {
    name: `tasselhand-link-check-${format(at, 'yyyy-MM-dd-HHmm')}.txt`,
    text: `${rows.map(printable).join('\n')}\n`,
  };
}
