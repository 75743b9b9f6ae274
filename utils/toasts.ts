import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastTone = 'info' | 'alarm';

const SHOWN_FOR_MS: Record<ToastTone, number> = { info: 2500, alarm: 4000 };

export function toast(tone: ToastTone, text: string): void {
  Toast.show({ type: tone, text1: text, visibilityTime: SHOWN_FOR_MS[tone] });
  AccessibilityInfo.announceForAccessibility(text);
}
