import type { Radio, RadioStatus, SystemSetting } from '@/link/radio';

import type { Faults } from './faults';
import type { SimulatedBar } from './simulatedBar';

export function radioStatus({ noBluetooth, permissionDenied, bluetoothOff }: Faults): RadioStatus {
  if (noBluetooth) return 'unsupported';
  if (permissionDenied) return 'denied';
  return bluetoothOff ? 'bluetoothOff' : 'ready';
}

// A browser has no system settings, so opening one plays the user who puts it right.
const PUT_RIGHT: Record<SystemSetting, Partial<Faults>> = {
  permissions: { permissionDenied: false },
  bluetooth: { bluetoothOff: false },
  location: { locationOff: false },
};

export function createSimulatedRadio(bar: SimulatedBar): Radio {
  const check = async () => radioStatus(bar.faults);
  return {
    request: check,
    check,
    onChange: (callback) => bar.faultChanges.add((faults) => callback(radioStatus(faults))),
    openSettings: async (setting) => bar.setFaults(PUT_RIGHT[setting]),
  };
}
