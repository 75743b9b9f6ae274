// What the app needs from the phone besides Bluetooth and storage. The entry hands each one in.
import type { Unsubscribe } from '@/link/barLink';

export type PickedFile = {
  name: string;
  /** In bytes. It is known before reading, so that a huge file can be refused unread. */
  size: number;
  readText(): Promise<string>;
};

export interface Files {
  /** Offers the text as a file in the share sheet. Resolves when the sheet closes, sent or not. */
  share(name: string, text: string, mimeType: string): Promise<void>;
  /** Lets the user choose a file of any type. Resolves with null if they choose none. */
  pick(): Promise<PickedFile | null>;
}

/** The speaker and the vibration motor, which always act together. No call throws. */
export interface Sounder {
  /** Plays until `stopAlarm`. Calling it again restarts whatever the system has interrupted. */
  soundAlarm(): void;
  stopAlarm(): void;
  playCue(): void;
  /** Calls back about twice a second while the alarm plays, also when timers are frozen. */
  onProgress(callback: () => void): Unsubscribe;
}

export interface Screen {
  onChange(callback: (onScreen: boolean) => void): Unsubscribe;
  /** Applies to the app's present window. Android may have made a new one by the next return. */
  keepAwake(awake: boolean): void;
}

export const BUTTON_LABELS = { switchOff: 'Switch off', silence: 'Silence' } as const;

export type NotificationButton = keyof typeof BUTTON_LABELS;

export type BarNotification = {
  title: string;
  body: string;
  buttons: NotificationButton[];
  /** Sounds the alarm at the phone's notification volume, since its media volume may be zero. */
  rings: boolean;
};

/** `open` is a tap on the notification. `withdrawn` means that the phone took its grant back. */
export type BackgroundEvent = NotificationButton | 'open' | 'withdrawn';

/** Keeps the app running off the screen, under one notification. Calls take effect in order. */
export interface Background {
  /** May show the system's prompt, which takes an Android app off the screen. Never rejects. */
  askPermission(): Promise<void>;
  /** Call it while on screen. Resolves with false if the phone or the user refuses. */
  start(notification: BarNotification): Promise<boolean>;
  /** Replaces the notification. Unless background work is started, the user can swipe it away. */
  show(notification: BarNotification): void;
  /** Call it regularly. A phone that may suspend the app shows `warning` `ms` after the last call. */
  renew(warning: BarNotification, ms: number): void;
  /** Ends background work, if there is any, and removes every notification. */
  stop(): void;
  onEvent(callback: (event: BackgroundEvent) => void): Unsubscribe;
}

export type PhoneServices = {
  files: Files;
  sounder: Sounder;
  screen: Screen;
  background: Background;
};
