export type Unsubscribe = () => void;

export type FoundDevice = { id: string; name: string | null; rssi: number | null };

export type BarLinkState = 'connected' | 'disconnected';

/** With `all`, a scan also finds devices that advertise no service that the app knows. */
export type ScanOptions = { all?: boolean };

/** What the radio found on the device of the latest connect. */
export type DeviceServices = {
  /** The UUID of each service. */
  offered: string[];
  /** The one that carries the frames. `bridge` is null for a service that the app does not know. */
  used: { uuid: string; bridge: string | null; writesWithResponse: boolean } | null;
};

/** The radio link to one bar. A frame is one line of text, without its newline. */
export interface BarLink {
  /**
   * Yields devices as they are found, and again when their name or signal changes. The iterator's
   * `return` ends the scan at once and leaves a connection alone. Throws a `LinkError`.
   */
  scan(timeoutMs: number, options?: ScanOptions): AsyncIterableIterator<FoundDevice>;
  /** Resolves once frames can flow. Always settles, and rejects with a `LinkError`. */
  connect(deviceId: string): Promise<void>;
  /**
   * Writes one frame, in the order of the calls. Always settles, and resolves once the radio has
   * taken the frame. A connection's first write stays open while the phone pairs.
   */
  send(frame: string): Promise<void>;
  onFrame(callback: (frame: string) => void): Unsubscribe;
  /**
   * Reports each connection's start and end once. A failed attempt reports nothing. An end has a
   * `cause` if the operator must act on it.
   */
  onState(callback: (state: BarLinkState, cause?: LinkFailure) => void): Unsubscribe;
  /** Ends the connection, and cancels a scan or a connect that is under way. Never rejects. */
  disconnect(): Promise<void>;

  // Only Link check reads these two, and it does without them.
  services?(): DeviceServices | null;
  /** The connection's strength in dBm, as the phone measures it. Sends nothing, and never rejects. */
  readSignal?(): Promise<number | null>;
}

export type LinkFailure =
  | 'unsupported'
  | 'denied'
  | 'bluetoothOff'
  | 'locationOff'
  | 'scanThrottled'
  | 'unreachable'
  | 'forgotten'
  | 'pinRefused'
  | 'incompatible'
  | 'cancelled';

export class LinkError extends Error {
  constructor(readonly failure: LinkFailure) {
    super(`Bar link: ${failure}`);
  }
}

export const failureOf = (error: unknown): LinkFailure =>
  error instanceof LinkError ? error.failure : 'unreachable';
