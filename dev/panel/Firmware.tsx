import { useState } from 'react';

import { LIMITS } from '@/domain/limits';

import type { SimulatedBar } from '../bar/simulatedBar';
import { ALL_SPELLINGS } from '../bar/spellings';
import { SPEC_TRAITS } from '../bar/traits';
import { Chip, ChipGroup } from './Chip';
import { PanelInput } from './PanelInput';
import { toggled } from './toggled';
import { SPELLING_SAMPLES, TRAIT_CHOICES } from './traitChoices';
import { useTraits } from './useBarState';

/** Null if the text names none: the bar then has whatever modules the app lists. */
function addressesIn(text: string): number[] | null {
  const { min, max } = LIMITS.address;
  const numbers = text.match(/\d+/g)?.map(Number) ?? [];
  const addresses = [...new Set(numbers)].filter((address) => address >= min && address <= max);
  return addresses.length > 0 ? addresses : null;
}

export function Firmware({ bar }: { bar: SimulatedBar }) {
  const traits = useTraits(bar);
  const [typedAddresses, setTypedAddresses] = useState(traits.ownAddresses?.join(' ') ?? '');

  function typeAddresses(text: string) {
    setTypedAddresses(text);
    bar.setTraits({ ownAddresses: addressesIn(text) });
  }

  function reset() {
    setTypedAddresses('');
    bar.setTraits(SPEC_TRAITS);
  }

  return (
    <>
      {Object.entries(TRAIT_CHOICES).map(([title, choices]) => (
        <ChipGroup key={title} title={title}>
          {choices.map(([label, name, value]) => {
            const on = String(traits[name]) === String(value);
            const press = () => bar.setTraits({ [name]: on ? SPEC_TRAITS[name] : value });
            return <Chip key={label} label={label} on={on} onPress={press} />;
          })}
        </ChipGroup>
      ))}
      <ChipGroup title="Its spellings">
        {ALL_SPELLINGS.map((spelling) => (
          <Chip
            key={spelling}
            label={SPELLING_SAMPLES[spelling]}
            on={traits.spellings.includes(spelling)}
            onPress={() => bar.setTraits({ spellings: toggled(traits.spellings, spelling) })}
          />
        ))}
      </ChipGroup>
      <ChipGroup title="Its modules, if they are not the app’s">
        <PanelInput
          label="Own addresses, say, 11 12 13"
          value={typedAddresses}
          onChangeText={typeAddresses}
        />
      </ChipGroup>
      <Chip label="Reset the firmware" onPress={reset} />
    </>
  );
}
