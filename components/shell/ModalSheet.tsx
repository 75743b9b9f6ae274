import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Dock, DockLayout, useDockAtSide } from '@/components/ui/Dock';
import { ClearArea } from '@/components/ui/Frame';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { colors, GAP, readableColumn } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/store';
import { useCoversScreens } from '@/hooks/useCoversScreens';
import { useWindowShape } from '@/hooks/useWindowShape';
import { selectMayBeRunning } from '@/redux/selectors';
import { unlessBounced } from '@/utils/bounce';

import { Region } from './Region';
import { SheetAlarm } from './SheetAlarm';
import { SwitchOffButton } from './SwitchOffButton';

/** In a lower window, a sheet of fixed height takes all the room that there is. */
const TALL_WINDOW = 740;

type Props = SheetProps & {
  /** The content shows the alerts, and Silence, itself. */
  ownAlerts?: boolean;
  onClose(): void;
};

/** A sheet over the whole screen. It hides the dock, so it brings Switch off along. */
export function ModalSheet({ height, ownAlerts, onClose, ...sheet }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const window = useWindowShape();
  const dockAtSide = useDockAtSide();
  // Decided once, so that the sheet's buttons do not move under a thumb.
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
      <Region>
        <View
          role="dialog"
          aria-modal
          aria-label={sheet.title}
          onAccessibilityEscape={onClose}
          style={styles.backdrop}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={unlessBounced(onClose)}
            style={StyleSheet.absoluteFill}
          />
          <ClearArea>
            <DockLayout>
              <View
                style={[
                  styles.column,
                  { paddingTop: top },
                  docked && dockAtSide && styles.besideDock,
                ]}
              >
                <View style={styles.above} />
                <View style={styles.room}>
                  <Sheet
                    {...sheet}
                    height={height && window.height < TALL_WINDOW ? '100%' : height}
                    onClose={onClose}
                  />
                </View>
                {(!docked || dockAtSide) && <View style={[styles.foot, { height: bottom }]} />}
              </View>
              {docked && (
                <Dock>
                  <SwitchOffButton style={styles.switchOff} />
                </Dock>
              )}
            </DockLayout>
          </ClearArea>
          {!ownAlerts && <SheetAlarm />}
        </View>
      </Region>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  column: { flex: 1, pointerEvents: 'box-none' },
  besideDock: { marginHorizontal: GAP },
  // The header and the status row stay in sight, unless that leaves the sheet too little room.
  above: { flexBasis: 126, flexShrink: 1000, minHeight: GAP, pointerEvents: 'none' },
  room: { flexBasis: 440, flexGrow: 1, flexShrink: 1, pointerEvents: 'box-none' },
  foot: { ...readableColumn, backgroundColor: colors.surface },
  switchOff: { flex: 1 },
});
