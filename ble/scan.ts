import type { Device, ScanMode } from 'react-native-ble-plx';

import type { FoundDevice, ScanOptions } from '@/link/barLink';
import { type Clock, Timer } from '@/link/clock';
import { ScanStream } from '@/link/scanStream';

import type { BleRadio } from './bleRadio';
import { BRIDGES } from './bridges';
import { ignore, toLinkError } from './errors';
import type { Manager } from './phone';

const LOW_LATENCY: ScanMode.LowLatency = 2;
/** What iOS reports when it has no reading. */
const NO_RSSI = 127;

export const signalOf = ({ rssi }: Device): number | null => (rssi === NO_RSSI ? null : rssi);

/** Not every advertisement carries the name or the signal, so earlier ones fill in. */
function merge(device: Device, earlier: FoundDevice | undefined): FoundDevice {
  return {
    id: device.id,
    // `name` may come from the phone's cache; `localName` is what the bar says now.
    name: device.localName || earlier?.name || device.name || null,
    rssi: signalOf(device) ?? earlier?.rssi ?? null,
  };
}

export function startScan(
  clock: Clock,
  radio: BleRadio,
  timeoutMs: number,
  { all }: ScanOptions,
): ScanStream {
  const seen = new Map<string, FoundDevice>();
  const timer = new Timer(clock);
  let scanner: Manager | undefined;
  let ended = false;

  const stream = new ScanStream(() => {
    ended = true;
    timer.stop();
    scanner?.stopDeviceScan().catch(ignore);
  });
  const fail = (error: unknown) => stream.end(toLinkError(error));

  function report(device: Device): void {
    const earlier = seen.get(device.id);
    const found = merge(device, earlier);
    if (earlier?.name === found.name && earlier.rssi === found.rssi) return;
    seen.set(found.id, found);
    stream.push(found);
  }

  async function begin(): Promise<void> {
    scanner = await radio.readyManager();
    if (ended) return;
    timer.start(timeoutMs, () => stream.end());
    await scanner.startDeviceScan(
      all ? null : BRIDGES.map(({ service }) => service),
      { scanMode: LOW_LATENCY, allowDuplicates: true },
      (error, device) => (device ? report(device) : fail(error)),
    );
  }

  begin().catch(fail);
  return stream;
}
