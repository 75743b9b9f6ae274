import * as fc from 'fast-check';

import { STATES_TO_REACH } from './judges/reach';
import { anySchedule, runSchedule, type Schedule, type Step } from './schedules';

const LINES_SHOWN = 40;

export type Findings = {
  /** How many schedules reached each state. */
  reached: Record<string, number>;
  /** By kind of violation: the schedules that ended in it. */
  failing: Record<string, Schedule[]>;
};

const kindOf = (violation?: string) => violation?.split(' (')[0];

export async function checkSchedules(seed: number, numRuns: number): Promise<Findings> {
  const reached = Object.fromEntries(Object.keys(STATES_TO_REACH).map((state) => [state, 0]));
  const failing: Findings['failing'] = {};
  for (const schedule of fc.sample(anySchedule, { seed, numRuns })) {
    const world = await runSchedule(schedule);
    const kind = kindOf(world.violations[0]);
    if (kind) (failing[kind] ??= []).push(schedule);
    for (const state of world.reached) reached[state]! += 1;
  }
  return { reached, failing };
}

/** Takes out every step, trait and wait that the violation does not need. */
export async function shrink(schedule: Schedule, kind: string): Promise<Schedule> {
  const before = schedule;
  async function keepIfFailing(change: Partial<Schedule>) {
    const { violations } = await runSchedule({ ...schedule, ...change });
    if (kindOf(violations[0]) === kind) schedule = { ...schedule, ...change };
  }

  for (let index = schedule.steps.length - 1; index >= 0; index--)
    await keepIfFailing({ steps: schedule.steps.toSpliced(index, 1) });
  for (const trait of Object.keys(schedule.firmware)) {
    const others = Object.entries(schedule.firmware).filter(([name]) => name !== trait);
    await keepIfFailing({ firmware: Object.fromEntries(others) });
  }
  // A step that is needed only for its wait hands that to the step before it.
  for (let index = schedule.steps.length - 1; index > 0; index--) {
    const [[name, args, ms], [, , nextMs]] = schedule.steps.slice(index - 1) as [Step, Step];
    await keepIfFailing({
      steps: schedule.steps.toSpliced(index - 1, 2, [name, args, ms + nextMs]),
    });
  }
  return schedule === before ? schedule : shrink(schedule, kind);
}

/** For each kind of violation: the shortest schedule found, its last traffic, and how to replay it. */
export async function describeFailures(failing: Findings['failing']): Promise<string[]> {
  const reports: string[] = [];
  for (const [kind, schedules] of Object.entries(failing)) {
    const [shortest] = [...schedules].sort((a, b) => a.steps.length - b.steps.length);
    const schedule = await shrink(shortest!, kind);
    const { violations, log } = await runSchedule(schedule);
    reports.push(
      [
        `${violations[0]}, in ${schedules.length} schedules`,
        ...log.slice(-LINES_SHOWN),
        `npm run -s soak -- replay '${JSON.stringify(schedule)}'`,
      ].join('\n'),
    );
  }
  return reports;
}
