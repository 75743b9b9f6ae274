import { useAppSelector } from '@/hooks/store';
import { selectConfig } from '@/redux/selectors';

import type { SimulatedBar } from '../bar/simulatedBar';
import { Chip, ChipGroup } from './Chip';
import { FaultSwitches } from './FaultSwitches';
import { PanelInput } from './PanelInput';
import { toggled } from './toggled';
import { useFaults, useTraits } from './useBarState';

const SWITCHES = [
  ['ignoreCommands', 'Ignore commands'],
  ['loseAcks', 'Lose ACKs'],
  ['stopPong', 'Stop PONG'],
  ['withholdFoldReport', 'Withhold fold report'],
  ['hung', 'Hang'],
  ['unknownWords', 'Unknown words'],
] as const;

export function BarFaults({ bar }: { bar: SimulatedBar }) {
  const faults = useFaults(bar);
  const modules = useAppSelector((state) => selectConfig(state, state.live.barId)?.modules);
  const addresses = useTraits(bar).ownAddresses ?? modules?.map(({ address }) => address);
  const { nakReason, onlyCommands, silentAddresses } = faults;

  return (
    <>
      <ChipGroup title="Faults of the bar">
        <FaultSwitches bar={bar} switches={SWITCHES} />
        <Chip
          label="NAK"
          on={nakReason !== null}
          onPress={() => bar.setFaults({ nakReason: nakReason === null ? 'overload' : null })}
        />
        {nakReason !== null && (
          <PanelInput
            label="NAK reason"
            value={nakReason}
            onChangeText={(text) => bar.setFaults({ nakReason: text })}
          />
        )}
        <PanelInput
          label="Only commands that contain, say, H0;3"
          value={onlyCommands}
          onChangeText={(text) => bar.setFaults({ onlyCommands: text })}
        />
      </ChipGroup>
      {addresses && (
        <ChipGroup title="Stop STAT for an address">
          {addresses.map((address) => (
            <Chip
              key={address}
              label={`${address}`}
              name={`Stop STAT for address ${address}`}
              on={silentAddresses.includes(address)}
              onPress={() => bar.setFaults({ silentAddresses: toggled(silentAddresses, address) })}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
