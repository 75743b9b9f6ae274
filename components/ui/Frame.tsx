import { createContext, memo, type ReactNode, useState } from 'react';
import { Image, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isTyping } from './typing';

const CRAMPED_BELOW = 320;

/** True while the keyboard leaves room only for the field being typed in, and the dock. */
export const CrampedContext = createContext(false);

/** Keeps its content clear of the side insets and the keyboard. */
export function ClearArea({ children }: { children: ReactNode }) {
  const { left, right, bottom } = useSafeAreaInsets();
  const [cramped, setCramped] = useState(false);
  return (
    // The keyboard covers the home bar, whose inset the content already keeps.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.area}>
      <View
        style={[styles.area, { paddingLeft: left, paddingRight: right }]}
        // A screen under another one may measure as nothing.
        onLayout={({ nativeEvent: { layout } }) =>
          setCramped(isTyping() && layout.height > 0 && layout.height < CRAMPED_BELOW)
        }
      >
        <CrampedContext value={cramped}>{children}</CrampedContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const Backdrop = memo(function Backdrop() {
  return (
    <Image
      aria-hidden
      source={require('@/assets/images/backdrop.jpg')}
      resizeMode="cover"
      fadeDuration={0}
      style={styles.backdrop}
    />
  );
});

/** The ground of every screen: the blurred field, with the content in front of it. */
export function Frame({ children }: { children: ReactNode }) {
  return (
    <>
      <Backdrop />
      <ClearArea>{children}</ClearArea>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', width: '100%', height: '100%' },
  area: { flex: 1, pointerEvents: 'box-none' },
});
