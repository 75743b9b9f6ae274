import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { CabButton } from '@/components/ui/CabButton';
import { colors } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { usePowerOffTap } from '@/hooks/usePowerOffTap';
import { useSwitchOn } from '@/hooks/useSwitchOn';
import { switchOff } from '@/redux/controlThunks';
import { selectCanSwitchOff, selectControlsReady } from '@/redux/selectors';

import { powerFace } from './powerFace';

export function PowerButton() {
  const dispatch = useAppDispatch();
  const power = useAppSelector(({ live }) => live.power);
  const canSwitchOff = useAppSelector(selectCanSwitchOff);
  const ready = useAppSelector(selectControlsReady);
  const switchOn = useSwitchOn();
  const off = usePowerOffTap(() => void dispatch(switchOff()), canSwitchOff);
  const { resending, resting } = power;
  const icon = resting ? 'timer-sand' : 'power';

  // The bar can go off under a finger that is still down. Lifting it must not start the bar again.
  const beganAsOff = useRef(false);
  function noteIntent({ nativeEvent }: GestureResponderEvent) {
    beganAsOff.current = canSwitchOff || (nativeEvent.touches.length > 1 && beganAsOff.current);
  }
  function press() {
    if (canSwitchOff) off.onPress();
    else if (!beganAsOff.current) void switchOn();
    beganAsOff.current = false;
  }

  return (
    <GestureDetector gesture={off.gesture}>
      <CabButton
        role="switch"
        aria-label="Power"
        aria-checked={power.confirmed === 'on'}
        aria-busy={power.requested !== null}
        // The count needs the icon's room.
        icon={resending ? undefined : icon}
        disabled={!ready && !canSwitchOff}
        style={styles.button}
        takesEveryTap={canSwitchOff}
        onPress={press}
        onTouchStart={noteIntent}
        onTouchEnd={off.onTouchEnd}
        {...powerFace(power, canSwitchOff)}
      >
        {resending && (
          <View
            testID="resend-progress"
            style={[styles.progress, { width: `${(100 * resending.done) / resending.total}%` }]}
          />
        )}
      </CabButton>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 0, gap: 4 },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 6,
    backgroundColor: colors.pendingOutline,
  },
});
