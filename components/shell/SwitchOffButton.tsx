import { GestureDetector } from 'react-native-gesture-handler';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { usePowerOffTap } from '@/hooks/usePowerOffTap';
import { switchOff } from '@/redux/controlThunks';
import { selectCanSwitchOff, selectMayBeRunning } from '@/redux/selectors';

export function SwitchOffButton({ style }: Pick<ButtonProps, 'style'>) {
  const dispatch = useAppDispatch();
  const possible = useAppSelector(selectCanSwitchOff);
  const mayBeRunning = useAppSelector(selectMayBeRunning);
  const pending = useAppSelector(({ live }) => live.power.requested === 'off');
  const { gesture, ...handlers } = usePowerOffTap(() => void dispatch(switchOff()), possible);
  return (
    <GestureDetector gesture={gesture}>
      <Button
        icon="power"
        label={mayBeRunning ? 'Switch off' : 'Bar is off'}
        tone={pending ? 'pending' : 'outline'}
        disabled={!possible}
        style={style}
        takesEveryTap
        {...handlers}
      />
    </GestureDetector>
  );
}
