import type { LinkFailure } from '@/link/barLink';

export type Faults = {
  /** Commands are neither carried out nor answered. */
  ignoreCommands: boolean;
  /** Commands are carried out, but their ACKs never arrive. */
  loseAcks: boolean;
  /** Commands are refused with this reason. */
  nakReason: string | null;
  /** Limits the three faults above to the commands that contain this text. */
  onlyCommands: string;
  stopPong: boolean;
  silentAddresses: number[];
  withholdFoldReport: boolean;
  /** The controller neither hears nor speaks, while the radio stays up. */
  hung: boolean;
  /** Every line that it sends is in some other protocol. */
  unknownWords: boolean;
  refuseToConnect: boolean;
  /** A bar in reach fails to connect in this way. */
  connectFailure: LinkFailure | null;
  outOfRange: boolean;
  bluetoothOff: boolean;
  locationOff: boolean;
  permissionDenied: boolean;
  noBluetooth: boolean;
  scanThrottled: boolean;
};

export const NO_FAULTS: Faults = {
  ignoreCommands: false,
  loseAcks: false,
  nakReason: null,
  onlyCommands: '',
  stopPong: false,
  silentAddresses: [],
  withholdFoldReport: false,
  hung: false,
  unknownWords: false,
  refuseToConnect: false,
  connectFailure: null,
  outOfRange: false,
  bluetoothOff: false,
  locationOff: false,
  permissionDenied: false,
  noBluetooth: false,
  scanThrottled: false,
};
