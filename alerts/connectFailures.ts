import type { ConnectFailure } from '@/link/events';

export type { ConnectFailure };

export const UNKNOWN_WORDS = 'The bar answers in words that the app does not know';

type FailureWords = {
  title: string;
  /** One short sentence, which has to fit the Lost banner. */
  cause: string;
  advice: string;
};

/** Why a scan or a connect failed. Connect, the Lost banner and Link check all read this table. */
export const CONNECT_FAILURES: Record<ConnectFailure, FailureWords> = {
  unsupported: {
    title: 'No Bluetooth LE',
    cause: 'This phone’s Bluetooth is not available.',
    advice: 'This phone cannot talk to the bar. Use a phone that has Bluetooth Low Energy.',
  },
  denied: {
    title: 'Allow Bluetooth',
    cause: 'The app is not allowed to use Bluetooth.',
    advice: 'Tasselhand needs this permission to find and run your bar. It collects nothing.',
  },
  bluetoothOff: {
    title: 'Bluetooth is off',
    cause: 'Bluetooth is off on this phone.',
    advice: 'The app cannot reach the bar without it.',
  },
  locationOff: {
    title: 'Location is off',
    cause: 'Location is off on this phone.',
    advice:
      'This phone finds Bluetooth devices only while Location is on. The app never reads where you are.',
  },
  scanThrottled: {
    title: 'Could not scan',
    cause: 'The phone allows no more scans for now.',
    advice: 'The phone allows only a few scans in a row. Scan again in 30 s.',
  },
  unreachable: {
    title: 'The phone cannot reach the bar',
    cause: 'It is out of range, has no power, or is linked to another phone.',
    advice: 'Check that the controller is on, near you, and not connected to another phone.',
  },
  cancelled: {
    title: 'The attempt did not finish',
    cause: 'The last attempt was interrupted.',
    advice: 'The attempt was interrupted. Try again.',
  },
  forgotten: {
    title: 'The phone has forgotten the device',
    cause: 'This phone no longer knows the device. Pair it again.',
    advice: 'This phone no longer knows that device. Pair the bar again.',
  },
  pinRefused: {
    title: 'The bar wants a PIN',
    cause: 'The bar wants its PIN.',
    advice:
      'The bar’s PIN was wrong, or was not typed in time. Try again. If the phone does not ask for it, first forget the bar in the phone’s Bluetooth settings.',
  },
  incompatible: {
    title: 'The device has no service for a bar',
    cause: 'The device no longer offers a bar’s Bluetooth service.',
    advice: 'This device is not a compatible bar.',
  },
  noAnswer: {
    title: 'The bar does not answer',
    cause: 'Its radio connects, but its controller does not answer.',
    advice:
      'The radio connects, but nothing answers as a bar. Make sure that this device is your bar, then restart its controller.',
  },
  unknownWords: {
    title: UNKNOWN_WORDS,
    cause: `${UNKNOWN_WORDS}.`,
    advice: `${UNKNOWN_WORDS}. Open Link check, and share its report with your dealer.`,
  },
};
