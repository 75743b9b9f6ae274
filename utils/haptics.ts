import {
  ImpactFeedbackStyle,
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export const vibrateTap = (): void => void impactAsync(ImpactFeedbackStyle.Medium);

export const vibrateDone = (): void => void notificationAsync(NotificationFeedbackType.Success);
