// How a notification looks and sounds on each system.
import {
  type AndroidChannel,
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  type IOSNotificationCategory,
  type Notification,
} from 'react-native-notify-kit';

import { type BarNotification, BUTTON_LABELS, type NotificationButton } from './services';

// The sound comes from plugins/withAlarmSound.js, and the icon from app.json.
const ANDROID_SOUND = 'alarm';
const IOS_SOUND = 'alarm.wav';
const ANDROID_ICON = 'notification_icon';

const RINGING = { sound: ANDROID_SOUND, vibration: true, vibrationPattern: [200, 800, 200, 800] };

/** Android fixes a channel's sound and importance when it is made. To change one, change its id. */
export const CHANNELS = {
  // A lower importance would hide it, and its Switch off, from the lock screen.
  running: {
    id: 'running',
    name: 'Running bar',
    importance: AndroidImportance.DEFAULT,
    vibration: false,
  },
  alarm: { id: 'alarm', name: 'Alarms', importance: AndroidImportance.HIGH, ...RINGING },
  // This one does not pop up, where it would cover the status row and its Silence.
  alarmOnScreen: {
    id: 'alarm-on-screen',
    name: 'Alarms while the app is open',
    importance: AndroidImportance.DEFAULT,
    ...RINGING,
  },
} satisfies Record<string, AndroidChannel>;

const categoryOf = (buttons: NotificationButton[]) => ['bar', ...buttons].join('+');

const BUTTON_SETS: NotificationButton[][] = [['switchOff'], ['silence'], ['switchOff', 'silence']];

/** iOS takes a notification's buttons from a category that was declared beforehand. */
export const CATEGORIES: IOSNotificationCategory[] = BUTTON_SETS.map((buttons) => ({
  id: categoryOf(buttons),
  actions: buttons.map((id) => ({ id, title: BUTTON_LABELS[id] })),
}));

/** Android reads a notification as HTML, and a bar's name or its reason for a NAK must stay text. */
const escapeHtml = (text: string) => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

type Circumstances = { id: string; android: boolean; onScreen: boolean; holdsService: boolean };

export function toNative(
  { title, body, buttons, rings }: BarNotification,
  { id, android, onScreen, holdsService }: Circumstances,
) {
  const alarmChannel = onScreen ? CHANNELS.alarmOnScreen : CHANNELS.alarm;
  const channel = rings ? alarmChannel : CHANNELS.running;
  return {
    id,
    title: android ? escapeHtml(title) : title,
    body: android ? escapeHtml(body) : body,
    android: {
      channelId: channel.id,
      smallIcon: ANDROID_ICON,
      category: rings ? AndroidCategory.ALARM : AndroidCategory.STATUS,
      visibility: AndroidVisibility.PUBLIC,
      loopSound: rings && holdsService,
      autoCancel: !holdsService,
      actions: buttons.map((button) => ({
        title: BUTTON_LABELS[button],
        pressAction: { id: button },
      })),
      ...(holdsService && {
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
        ],
      }),
    },
    ios: {
      categoryId: categoryOf(buttons),
      // A time-sensitive notification gets through the Driving focus.
      interruptionLevel: rings ? 'timeSensitive' : 'passive',
      foregroundPresentationOptions: { list: true, banner: false, sound: false, badge: false },
      ...(rings && { sound: IOS_SOUND }),
    },
  } satisfies Notification;
}
