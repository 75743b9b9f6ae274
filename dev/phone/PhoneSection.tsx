import { useCallback, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, GAP, radii } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { BUTTON_LABELS } from '@/phone/services';
import { appLeftScreen, appReturned } from '@/redux/connectThunks';

import { Chip, ChipGroup } from '../panel/Chip';
import type { SimulatedBackground } from './simulatedBackground';

/** The panel's view of the phone: its notification, and what it does about background work. */
export function PhoneSection({ background }: { background: SimulatedBackground }) {
  const dispatch = useAppDispatch();
  const onScreen = useAppSelector(({ phone }) => phone.onScreen);
  const subscribe = useCallback(
    (onChange: () => void) => background.changes.add(onChange),
    [background],
  );
  const { refusing, held, notification } = useSyncExternalStore(subscribe, () => background.state);

  return (
    <ChipGroup title={`Phone: background work ${held ? 'held' : 'released'}`}>
      <Chip
        label="Off the screen"
        on={!onScreen}
        onPress={() => void dispatch(onScreen ? appLeftScreen() : appReturned())}
      />
      <Chip
        label="Refuse background work"
        on={refusing}
        onPress={() => background.setRefusing(!refusing)}
      />
      {notification && (
        <View
          testID="notification"
          style={[styles.notification, notification.rings && styles.ringing]}
        >
          <View style={styles.words}>
            <AppText>{notification.title}</AppText>
            <AppText variant="caption" color={colors.onSurfaceVariant}>
              {notification.body}
            </AppText>
          </View>
          {[...notification.buttons, 'open' as const].map((event) => {
            const label = event === 'open' ? 'Open' : BUTTON_LABELS[event];
            return (
              <Chip
                key={event}
                label={label}
                name={`Notification: ${label}`}
                onPress={() => background.events.emit(event)}
              />
            );
          })}
        </View>
      )}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  notification: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 5,
    padding: GAP,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  ringing: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  words: { width: '100%' },
});
