import type { BleError, Subscription } from 'react-native-ble-plx';

import { LinkError } from '@/link/barLink';
import { LineSplitter } from '@/link/lineSplitter';
import { BAR_UUIDS } from '@/link/protocol';

import type { Manager } from './phone';

/** The bar's GATT service as lines of text. It lasts for one connection. */
export type BarService = {
  write(frame: string): Promise<unknown>;
  monitor(onFrame: (frame: string) => void, onError: (error: BleError) => void): Subscription;
};

const bytesOf = (base64: string) => Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));

export async function discoverBarService(manager: Manager, id: string): Promise<BarService> {
  const { service, write, notify } = BAR_UUIDS;
  await manager.discoverAllServicesAndCharacteristicsForDevice(id);
  const characteristics = await manager.characteristicsForDevice(id, service);
  const [toBar, fromBar] = [write, notify].map((wanted) =>
    characteristics.find(({ uuid }) => uuid === wanted.toLowerCase()),
  );
  const writable = toBar?.isWritableWithoutResponse || toBar?.isWritableWithResponse;
  const notifies = fromBar?.isNotifiable || fromBar?.isIndicatable;
  if (!writable || !notifies) throw new LinkError('incompatible');

  // Without response is faster, but a type that the characteristic lacks can hang.
  const writeMethod = toBar.isWritableWithoutResponse
    ? 'writeCharacteristicWithoutResponseForDevice'
    : 'writeCharacteristicWithResponseForDevice';

  return {
    // The app's frames are ASCII, so their characters are their UTF-8 bytes.
    write: (frame) => manager[writeMethod](id, service, write, btoa(`${frame}\n`)),
    monitor(onFrame, onError) {
      const splitter = new LineSplitter();
      return manager.monitorCharacteristicForDevice(id, service, notify, (error, notified) => {
        if (error) return onError(error);
        for (const line of splitter.push(bytesOf(notified?.value ?? ''))) onFrame(line);
      });
    },
  };
}
