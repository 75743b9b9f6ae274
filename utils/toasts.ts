import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { ToastQueue } from './toastQueue';

export const toast = new ToastQueue((shown) => {
  if (!shown) return Toast.hide();
  Toast.show({ type: shown.tone, text1: shown.text, autoHide: false });
  AccessibilityInfo.announceForAccessibility(shown.text);
}).add;
