import { formatAmount, formatRange, type Limit } from '@/domain/limits';

import { panel, topic } from './markup';

type Fact = [name: string, value: string];

export function settingPanel(title: string, purpose: string, facts: Fact[]): string {
  const rows = facts.map(([name, value]) => `<div><dt>${name}</dt> <dd>${value}</dd></div>`);
  return panel('plain', `${topic(title, purpose)} <dl>${rows.join(' ')}</dl>`);
}

/** A number with its range, and its one default or its named defaults. */
export function numberPanel(
  limit: Limit,
  purpose: string,
  defaults: number | [name: string, value: number][],
): string {
  const amount = (name: string, value: number): Fact => [name, formatAmount(value, limit.unit)];
  return settingPanel(limit.label, purpose, [
    ['Range', formatRange(limit)],
    ...(limit.step ? [amount('In steps of', limit.step)] : []),
    ...(typeof defaults === 'number'
      ? [amount('Default', defaults)]
      : defaults.map(([name, value]) => amount(`${name} default`, value))),
  ]);
}
