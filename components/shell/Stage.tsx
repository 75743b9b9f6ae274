import { type ReactNode, useState } from 'react';
import { Dimensions, type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { unreachable } from '@/components/ui/unreachable';
import { CoverCountContext } from '@/hooks/useCoversScreens';
import { WindowSizeContext } from '@/hooks/useWindowShape';
import { noteTouch } from '@/utils/bounce';

import { ConfirmProvider } from './ConfirmProvider';
import { ToastHost } from './ToastHost';

function noteTouches({ nativeEvent }: GestureResponderEvent) {
  for (const finger of nativeEvent.changedTouches) noteTouch(finger);
}

/** Holds the screens, and above them the sheets, dialogs and toasts. It measures the app's window. */
export function Stage({ children }: { children: ReactNode }) {
  const [size, setSize] = useState<{ width: number; height: number }>(Dimensions.get('window'));
  const [coverCount, setCoverCount] = useState(0);
  return (
    <View
      testID="stage"
      style={styles.fill}
      onTouchStart={noteTouches}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <WindowSizeContext value={size}>
        <CoverCountContext value={setCoverCount}>
          <Portal.Host>
            <ConfirmProvider>
              <View collapsable={false} style={styles.fill} {...(coverCount > 0 && unreachable)}>
                {children}
              </View>
            </ConfirmProvider>
          </Portal.Host>
        </CoverCountContext>
        <ToastHost sheetOpen={coverCount > 0} />
      </WindowSizeContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
