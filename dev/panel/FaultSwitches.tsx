import type { Faults } from '../bar/faults';
import type { SimulatedBar } from '../bar/simulatedBar';
import { Chip } from './Chip';
import { useFaults } from './useBarState';

type OnOrOff = {
  [Name in keyof Faults]: Faults[Name] extends boolean ? Name : never;
}[keyof Faults];
type Props = { bar: SimulatedBar; switches: readonly (readonly [OnOrOff, label: string])[] };

export function FaultSwitches({ bar, switches }: Props) {
  const faults = useFaults(bar);
  return switches.map(([fault, label]) => (
    <Chip
      key={fault}
      label={label}
      on={faults[fault]}
      onPress={() => bar.setFaults({ [fault]: !faults[fault] })}
    />
  ));
}
