import type { ReactNode } from 'react';
import { Image, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A screen's ground: the field, the side insets and room for the keyboard. */
export function Frame({ children }: { children: ReactNode }) {
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <>
      <Image
        aria-hidden
        source={require('@/assets/images/backdrop.jpg')}
        resizeMode="cover"
        fadeDuration={0}
        style={styles.backdrop}
      />
      {/* The keyboard covers the home bar, whose inset the content already keeps. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.content, { paddingLeft: left, paddingRight: right }]}
      >
        {children}
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', width: '100%', height: '100%' },
  content: { flex: 1 },
});
