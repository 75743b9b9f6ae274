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
  refuseToConnect: boolean;
  outOfRange: boolean;
  bluetoothOff: boolean;
  locationOff: boolean;
  permissionDenied: boolean;
};

export const NO_FAULTS: Faults = {
  ignoreCommands: false,
  loseAcks: false,
  nakReason: null,
  onlyCommands: '',
  stopPong: false,
  silentAddresses: [],
  withholdFoldReport: false,
  refuseToConnect: false,
  outOfRange: false,
  bluetoothOff: false,
  locationOff: false,
  permissionDenied: false,
};
