import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Dock } from '@/components/ui/Dock';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { colors, readableColumn } from '@/components/ui/theme';
import { useCoversScreens } from '@/hooks/stage';
import { useAppSelector } from '@/hooks/store';
import { selectMayBeRunning } from '@/redux/selectors';
import { unlessBounced } from '@/utils/bounce';

import { SwitchOffKey } from './SwitchOffKey';

/** A sheet over the whole screen. It hides the dock, so it brings Switch off along. */
export function ModalSheet({ onClose, ...sheet }: SheetProps & { onClose(): void }) {
  const { bottom } = useSafeAreaInsets();
  // Decided once, so that the sheet's keys do not move under a thumb.
  const [docked] = useState(useAppSelector(selectMayBeRunning));

  useCoversScreens();
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={sheet.title}
        onAccessibilityEscape={onClose}
        style={styles.scrim}
      >
        <View style={styles.room}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={unlessBounced(onClose)}
            style={StyleSheet.absoluteFill}
          />
          <Sheet onClose={onClose} {...sheet} />
        </View>
        {docked ? (
          <Dock>
            <SwitchOffKey style={styles.room} />
          </Dock>
        ) : (
          <View style={[styles.foot, { height: bottom }]} />
        )}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.backdrop },
  room: { flex: 1 },
  foot: { ...readableColumn, backgroundColor: colors.surface },
});
