import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

let typing = false;

/** Whether a field has the focus. It is known before the keyboard has come up. */
export const isTyping = () => typing;

/** Wraps a field's focus handlers, so that `isTyping` follows them. */
export const notingFocus = ({ onFocus, onBlur }: FocusHandlers): FocusHandlers => ({
  onFocus(event) {
    typing = true;
    onFocus?.(event);
  },
  onBlur(event) {
    typing = false;
    onBlur?.(event);
  },
});
