import {
  ImpactFeedbackStyle,
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Vibration } from 'react-native';

/** Pause, buzz, and so on, in milliseconds. */
const ALARM_PATTERN = [400, 700, 200, 700, 200, 700];
const ALARM_MS = ALARM_PATTERN.reduce((sum, ms) => sum + ms);

let alarmEndsAt = 0;

export function vibrateTap(): void {
  // A new vibration would replace the alarm.
  if (performance.now() > alarmEndsAt) void impactAsync(ImpactFeedbackStyle.Medium);
}

export const vibrateDone = (): void => void notificationAsync(NotificationFeedbackType.Success);

/** A haptic tick alone is lost in a running tractor, so long buzzes follow it. */
export function vibrateAlarm(): void {
  alarmEndsAt = performance.now() + ALARM_MS;
  void notificationAsync(NotificationFeedbackType.Error).finally(() =>
    Vibration.vibrate(ALARM_PATTERN),
  );
}
