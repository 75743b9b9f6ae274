import { Key, type KeyProps } from '@/components/ui/Key';
import { useExtraFingerTap } from '@/hooks/stage';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { switchOff } from '@/redux/controlThunks';
import { selectCanSwitchOff, selectMayBeRunning } from '@/redux/selectors';

export function SwitchOffKey({ style }: Pick<KeyProps, 'style'>) {
  const dispatch = useAppDispatch();
  const possible = useAppSelector(selectCanSwitchOff);
  const mayBeRunning = useAppSelector(selectMayBeRunning);
  const pending = useAppSelector(({ live }) => live.power.requested === 'off');
  const stop = () => void dispatch(switchOff());
  const key = useExtraFingerTap(() => possible && stop());
  return (
    <Key
      ref={key}
      icon="power"
      label={mayBeRunning ? 'Switch off' : 'Bar is off'}
      tone={pending ? 'pending' : 'outline'}
      disabled={!possible}
      style={style}
      takesEveryTap
      onPress={stop}
    />
  );
}
