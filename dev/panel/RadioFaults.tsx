import { useState } from 'react';

import type { LinkFailure } from '@/link/barLink';

import type { OtherDevice, SimulatedLink } from '../bar/simulatedLink';
import { Chip, ChipGroup } from './Chip';
import { FaultSwitches } from './FaultSwitches';
import { toggled } from './toggled';
import { useFaults } from './useBarState';

const SWITCHES = [
  ['refuseToConnect', 'Refuse to connect'],
  ['outOfRange', 'Out of range'],
  ['bluetoothOff', 'Bluetooth off'],
  ['locationOff', 'Location off'],
  ['permissionDenied', 'Permission denied'],
  ['noBluetooth', 'Phone without Bluetooth'],
  ['scanThrottled', 'Too many scans'],
] as const;

const CONNECT_FAILURES: [LinkFailure, string][] = [
  ['forgotten', 'Device forgotten'],
  ['incompatible', 'Incompatible device'],
  ['pinRefused', 'PIN refused'],
  ['cancelled', 'Connect interrupted'],
];

const DEVICES: [OtherDevice, string][] = [
  ['twin', 'Twin of the same name'],
  ['unadvertised', 'Device that advertises no service'],
];

export function RadioFaults({ link }: { link: SimulatedLink }) {
  const { bar } = link;
  const faults = useFaults(bar);
  const [otherDevices, setOtherDevices] = useState(link.otherDevices);

  function toggleDevice(device: OtherDevice) {
    link.putInReach(toggled(link.otherDevices, device));
    setOtherDevices(link.otherDevices);
  }

  return (
    <>
      <ChipGroup title="Faults of the radio">
        <FaultSwitches bar={bar} switches={SWITCHES} />
        {CONNECT_FAILURES.map(([failure, label]) => (
          <Chip
            key={failure}
            label={label}
            on={faults.connectFailure === failure}
            onPress={() =>
              bar.setFaults({ connectFailure: faults.connectFailure === failure ? null : failure })
            }
          />
        ))}
      </ChipGroup>
      <ChipGroup title="Other devices in reach">
        {DEVICES.map(([device, label]) => (
          <Chip
            key={device}
            label={label}
            on={otherDevices.includes(device)}
            onPress={() => toggleDevice(device)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
