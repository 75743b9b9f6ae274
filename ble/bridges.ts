// The bar's maker names no Bluetooth service, so the app knows those of the common serial bridges.
import type { Characteristic } from 'react-native-ble-plx';

/** The library reports every UUID in this long, lower-case form. */
const longUuid = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;

export const BRIDGES = [
  {
    name: 'Nordic UART',
    service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    write: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
    notify: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  },
  { name: 'HM-10', service: longUuid('ffe0'), write: longUuid('ffe1'), notify: longUuid('ffe1') },
  {
    name: 'Feasycom',
    service: longUuid('fff0'),
    write: longUuid('fff2'),
    notify: longUuid('fff1'),
  },
  {
    name: 'Microchip',
    service: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    write: '49535343-8841-43f4-a8d4-ecbe34729bb3',
    notify: '49535343-1e4d-4bd9-ba61-23c647249616',
  },
] as const;

const STANDARD_SERVICE = new RegExp(`^${longUuid('18..')}$`);
/** These can be written to and notify, as a serial service does, but must never get a frame. */
const FIRMWARE_UPDATE_SERVICES = [
  longUuid('fe59'), // Nordic
  '00001530-1212-efde-1523-785feabcd123', // Nordic, older
  '8d53dc1d-1db7-4cd3-868b-8a527460aa84', // Zephyr
  'f000ffc0-0451-4000-b000-000000000000', // Texas Instruments
];

export type GattService = { uuid: string; characteristics: Characteristic[] };

/** The service that carries the frames, and its characteristic for each direction. */
export type SerialService = {
  uuid: string;
  bridge: string | null;
  toBar: Characteristic;
  fromBar: Characteristic;
};

const isWritable = (each: Characteristic) =>
  each.isWritableWithoutResponse || each.isWritableWithResponse;
const notifies = (each: Characteristic) => each.isNotifiable || each.isIndicatable;
const isCustom = ({ uuid }: GattService) =>
  !STANDARD_SERVICE.test(uuid) && !FIRMWARE_UPDATE_SERVICES.includes(uuid);

/** Clones swap a bridge's characteristics about, so their flags count for more than their UUIDs. */
const preferring = (uuid: string | undefined, able: Characteristic[]) =>
  able.find((each) => each.uuid === uuid) ?? able[0];

function asSerial({ uuid, characteristics }: GattService): SerialService[] {
  const bridge = BRIDGES.find(({ service }) => service === uuid);
  const toBar = preferring(bridge?.write, characteristics.filter(isWritable));
  const fromBar = preferring(bridge?.notify, characteristics.filter(notifies));
  return toBar && fromBar ? [{ uuid, bridge: bridge?.name ?? null, toBar, fromBar }] : [];
}

/** A known bridge's service, or else the device's only custom service that could be a serial one. */
export function chooseSerialService(services: GattService[]): SerialService | undefined {
  const candidates = services.filter(isCustom).flatMap(asSerial);
  const known = BRIDGES.flatMap(({ name }) => candidates.filter(({ bridge }) => bridge === name));
  return known[0] ?? (candidates.length === 1 ? candidates[0] : undefined);
}
