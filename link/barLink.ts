export type Unsubscribe = () => void;

export type FoundDevice = { id: string; name: string | null; rssi: number | null };

export type BarLinkState = 'connected' | 'disconnected';

/** The radio link to one bar. A frame is one line of text, without its newline. */
export interface BarLink {
  /**
   * Yields devices as they are found, and again when their name or signal changes. The iterator's
   * `return` ends the scan at once and leaves a connection alone. Throws a `LinkError`.
   */
  scan(timeoutMs: number): AsyncIterableIterator<FoundDevice>;
  /** Resolves once frames can flow. Always settles, and rejects with a `LinkError`. */
  connect(deviceId: string): Promise<void>;
  /** Writes one frame, in the order of the calls. Always settles: resolves once the radio took it. */
  send(frame: string): Promise<void>;
  onFrame(callback: (frame: string) => void): Unsubscribe;
  /** Reports each connection's start and end once. A failed attempt reports nothing. */
  onState(callback: (state: BarLinkState) => void): Unsubscribe;
  /** Ends the connection, and cancels a scan or a connect that is under way. Never rejects. */
  disconnect(): Promise<void>;
}

export type LinkFailure =
  | 'unsupported'
  | 'denied'
  | 'bluetoothOff'
  | 'locationOff'
  | 'scanThrottled'
  | 'unreachable'
  | 'forgotten'
  | 'incompatible'
  | 'cancelled';

export class LinkError extends Error {
  constructor(readonly failure: LinkFailure) {
    super(`Bar link: ${failure}`);
  }
}

export const failureOf = (error: unknown): LinkFailure =>
  error instanceof LinkError ? error.failure : 'unreachable';
