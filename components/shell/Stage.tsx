import { type ReactNode, useMemo, useState } from 'react';
import { Dimensions, type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { unreachable } from '@/components/ui/unreachable';
import { type FingerListener, StageContext, type StageServices } from '@/hooks/stage';
import { WindowSizeContext } from '@/hooks/useWindowShape';
import { noteTouch } from '@/utils/bounce';

import { ConfirmProvider } from './ConfirmProvider';
import { ToastHost } from './ToastHost';

function fingerLanded({ nativeEvent }: GestureResponderEvent) {
  for (const finger of nativeEvent.changedTouches) noteTouch(finger);
}

/** Holds the screens, and above them the sheets, dialogs and toasts. */
export function Stage({ children }: { children: ReactNode }) {
  const [size, setSize] = useState<{ width: number; height: number }>(Dimensions.get('window'));
  const [covers, setCovers] = useState(0);
  const [listeners] = useState(() => new Set<FingerListener>());
  const services = useMemo(
    (): StageServices => ({
      cover() {
        setCovers((count) => count + 1);
        return () => setCovers((count) => count - 1);
      },
      onExtraFingerLifted(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    }),
    [listeners],
  );

  function fingerLifted({ nativeEvent: { touches, changedTouches } }: GestureResponderEvent) {
    if (touches.length === 0) return;
    for (const finger of changedTouches) listeners.forEach((listener) => listener(finger));
  }

  return (
    <StageContext value={services}>
      <View
        testID="stage"
        style={styles.fill}
        onTouchStart={fingerLanded}
        onTouchEnd={fingerLifted}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <WindowSizeContext value={size}>
          <Portal.Host>
            <ConfirmProvider>
              <View collapsable={false} style={styles.fill} {...(covers > 0 && unreachable)}>
                {children}
              </View>
            </ConfirmProvider>
          </Portal.Host>
          <ToastHost />
        </WindowSizeContext>
      </View>
    </StageContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
