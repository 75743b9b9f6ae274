import { format } from 'date-fns/format';

import { countOf, deviceLabel } from '@/utils/words';

import type { Evidence } from './evidence';
import { printable } from './printable';
import { signalWords } from './signal';

export type Fact = { label: string; value: string; notes?: string[] };
export type FactGroup = { title: string; facts: Fact[] };

const NOT_KNOWN = 'Not known';

/** "FFE0" for a UUID that has a short form, as data sheets write it. */
const shortUuid = (uuid: string) =>
  uuid.replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1').toUpperCase();

/** "1–4, 7, 8". */
function ranges(numbers: number[]): string {
  const runs: number[][] = [];
  for (const number of [...numbers].sort((a, b) => a - b)) {
    const run = runs.at(-1);
    if (run?.at(-1) === number - 1) run.push(number);
    else runs.push([number]);
  }
  return (
    runs
      .flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.map(String)))
      .join(', ') || 'None'
  );
}

function serviceFact({ recording: { services } }: Evidence): Omit<Fact, 'label'> {
  if (!services) return { value: NOT_KNOWN };
  const { offered, used } = services;
  if (!used) {
    const notes = [`The device offers ${countOf(offered.length, 'service')}`];
    return { value: 'None that fits', notes: [...notes, ...offered.map(shortUuid)] };
  }
  return {
    value: used.bridge ?? 'Its own',
    notes: [
      shortUuid(used.uuid),
      `Writes ${used.writesWithResponse ? 'with' : 'without'} response`,
    ],
  };
}

function radioFacts(evidence: Evidence, device: NonNullable<Evidence['device']>): Fact[] {
  const { signal, connected, connections } = evidence.recording;
  return [
    { label: 'Device', value: printable(deviceLabel(device.name)), notes: [device.id] },
    { label: 'Service', ...serviceFact(evidence) },
    {
      label: 'Signal',
      value: signal ? signalWords(signal.dbm) : NOT_KNOWN,
      notes: signal && !connected ? [`Measured at ${format(signal.at, 'HH:mm:ss')}`] : [],
    },
    { label: 'Connections', value: `${connections}` },
  ];
}

function answerFacts({ recording }: Evidence): Fact[] {
  const { answerTime, commands, retries, refusals, unreadCount, latestUnread } = recording;
  return [
    {
      label: 'Answer time',
      value: answerTime ? `${answerTime.usualMs} ms` : NOT_KNOWN,
      notes: answerTime ? [`Slowest lately: ${answerTime.slowestMs} ms`] : [],
    },
    { label: 'Retries', value: `${retries} in ${countOf(commands, 'command')}` },
    { label: 'Refusals', value: `${refusals}` },
    {
      label: 'Unread lines',
      value: `${unreadCount}`,
      notes: latestUnread === null ? [] : [`Latest: ${printable(latestUnread)}`],
    },
  ];
}

function addressFacts({ config, heard }: Evidence): Fact[] {
  const expected = config?.modules.map(({ address }) => address) ?? [];
  const difference = (label: string, from: number[], without: number[]) => {
    const left = from.filter((address) => !without.includes(address));
    return left.length > 0 && without.length > 0 ? [{ label, value: ranges(left) }] : [];
  };
  return [
    { label: 'Expected', value: ranges(expected) },
    { label: 'Heard', value: ranges(heard) },
    ...difference('Not heard', expected, heard),
    ...difference('Not expected', heard, expected),
  ];
}

/** Empty until the app has tried a device. */
export function factsOf(evidence: Evidence): FactGroup[] {
  if (!evidence.device) return [];
  return [
    { title: 'Radio', facts: radioFacts(evidence, evidence.device) },
    { title: 'Answers', facts: answerFacts(evidence) },
    { title: 'Module addresses', facts: addressFacts(evidence) },
  ];
}
