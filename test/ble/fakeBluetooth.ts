import { BleLink } from '@/ble/bleLink';
import { BleRadio } from '@/ble/bleRadio';
import type { Manager, Phone } from '@/ble/phone';
import type { SimulatedBar } from '@/dev/bar/simulatedBar';
import type { Clock } from '@/link/clock';

import { FakeManager } from './fakeManager';

const IOS_UNKNOWN_MS = 100;

const PLATFORMS = {
  android30: { OS: 'android', Version: 30 },
  android31: { OS: 'android', Version: 31 },
  ios: { OS: 'ios', Version: '18.2' },
};
export type PhoneName = keyof typeof PLATFORMS;

/** The real adapter on a fake phone, whose user allows everything unless `permissionDenied` is set. */
export function createFakeBluetooth(
  clock: Clock,
  bar: SimulatedBar,
  { phone = 'android31', seed = 1 }: { phone?: PhoneName; seed?: number } = {},
) {
  const platform = PLATFORMS[phone];
  const manager = new FakeManager(clock, bar, platform, seed);
  const system = {
    managersBuilt: 0,
    granted: new Set<string>(),
    prompts: [] as string[][],
    opened: [] as string[],
  };
  const permissions = {
    check: async (name) => system.granted.has(name) && !bar.faults.permissionDenied,
    async requestMultiple(names: string[]) {
      system.prompts.push(names);
      const answer = bar.faults.permissionDenied ? 'never_ask_again' : 'granted';
      if (answer === 'granted') names.forEach((name) => system.granted.add(name));
      return Object.fromEntries(names.map((name) => [name, answer]));
    },
  };
  const radio = new BleRadio(clock, {
    platform,
    permissions: permissions as Phone['permissions'],
    linking: {
      openSettings: async () => void system.opened.push('app settings'),
      sendIntent: async (action) => void system.opened.push(action),
    },
    appState: {
      addEventListener: (_event, listener) => ({ remove: manager.pairing.appStates.add(listener) }),
    } as Phone['appState'],
    createManager() {
      system.managersBuilt++;
      if (phone === 'ios') {
        manager.forceState('Unknown');
        clock.after(IOS_UNKNOWN_MS, () => manager.forceState(null));
      }
      return manager as unknown as Manager;
    },
  });

  return {
    link: new BleLink(clock, radio),
    radio,
    manager,
    system,
    /** Breaks the radio link. What was on its way is lost. */
    drop: () => manager.drop(),
    /** Adds raw bytes to what the bar sends. */
    inject: (bytes: Uint8Array | string) => manager.peripheral.inject(bytes),
  };
}
