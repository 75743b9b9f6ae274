import {
  ImpactFeedbackStyle,
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Vibration } from 'react-native';

/** Pause, buzz, and so on, in milliseconds. */
const ALARM_PATTERN = [400, 700, 200, 700, 200, 700];

export const vibrateTap = (): void => void impactAsync(ImpactFeedbackStyle.Medium);

export const vibrateDone = (): void => void notificationAsync(NotificationFeedbackType.Success);

/** A haptic tick alone is lost in a running tractor, so long buzzes follow it. */
export const vibrateAlarm = (): void =>
  void notificationAsync(NotificationFeedbackType.Error).finally(() =>
    Vibration.vibrate(ALARM_PATTERN),
  );
