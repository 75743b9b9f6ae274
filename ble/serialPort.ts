import type { BleError, Subscription } from 'react-native-ble-plx';

import { LineSplitter } from '@/link/lineSplitter';

import type { GattService, SerialService } from './bridges';
import type { Manager } from './phone';

const bytesOf = (base64: string) => Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));

export async function discoverServices(manager: Manager, deviceId: string): Promise<GattService[]> {
  await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const services = await manager.servicesForDevice(deviceId);
  return Promise.all(
    services.map(async ({ uuid }) => ({
      uuid,
      characteristics: await manager.characteristicsForDevice(deviceId, uuid),
    })),
  );
}

/** A device's serial service as lines of text. It lasts for one connection. */
export class SerialPort {
  constructor(
    private readonly manager: Manager,
    private readonly deviceId: string,
    readonly service: SerialService,
  ) {}

  /** Whether a write asks for a response. A type that the characteristic lacks can hang. */
  writesWithResponse(preferred: boolean): boolean {
    const { isWritableWithResponse, isWritableWithoutResponse } = this.service.toBar;
    return preferred ? isWritableWithResponse : !isWritableWithoutResponse;
  }

  write(frame: string, withResponse: boolean): Promise<unknown> {
    const { uuid, toBar } = this.service;
    const method = withResponse
      ? 'writeCharacteristicWithResponseForDevice'
      : 'writeCharacteristicWithoutResponseForDevice';
    // The app's frames are ASCII, so their characters are their UTF-8 bytes.
    return this.manager[method](this.deviceId, uuid, toBar.uuid, btoa(`${frame}\n`));
  }

  subscribe(onLine: (line: string) => void, onError: (error: BleError) => void): Subscription {
    const { uuid, fromBar } = this.service;
    const splitter = new LineSplitter();
    return this.manager.monitorCharacteristicForDevice(
      this.deviceId,
      uuid,
      fromBar.uuid,
      (error, notified) => {
        if (error) return onError(error);
        for (const line of splitter.push(bytesOf(notified?.value ?? ''))) onLine(line);
      },
    );
  }

  /** Only iOS waits for the device's consent before it says yes. */
  async isSubscribed(): Promise<boolean> {
    const { uuid, fromBar } = this.service;
    const characteristics = await this.manager.characteristicsForDevice(this.deviceId, uuid);
    return characteristics.some((each) => each.uuid === fromBar.uuid && each.isNotifying);
  }
}
