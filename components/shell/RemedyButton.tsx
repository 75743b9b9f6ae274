import { Button, type ButtonProps } from '@/components/ui/Button';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';
import { useSwitchOn } from '@/hooks/useSwitchOn';
import { reconnect } from '@/redux/connectThunks';
import { resend } from '@/redux/controlThunks';
import { selectRemedy } from '@/redux/selectors';
import { countOf } from '@/utils/words';

type Props = Pick<ButtonProps, 'style'>;

const BUTTONS = {
  reconnect: ReconnectButton,
  switchOnAgain: SwitchOnAgainButton,
  resend: ResendButton,
};

/** The one button that answers what is wrong with the link, when there is one. */
export function RemedyButton({ style }: Props) {
  const remedy = useAppSelector(selectRemedy);
  if (remedy === null) return null;
  const Button = BUTTONS[remedy];
  return <Button style={style} />;
}

function SwitchOnAgainButton({ style }: Props) {
  const switchOn = useSwitchOn();
  return (
    <Button
      tone="primary"
      icon="restart"
      label="Switch on again"
      caption="Check the bar first"
      style={style}
      onPress={switchOn}
    />
  );
}

function ReconnectButton({ style }: Props) {
  const dispatch = useAppDispatch();
  const seconds = useSecondsLeft(useAppSelector(({ live }) => live.link.nextTryAt));
  const caption = seconds === null ? 'Trying now…' : `Next try in ${seconds} s`;
  return (
    <Button
      tone="primary"
      icon="refresh"
      label="Reconnect"
      caption={caption}
      style={style}
      onPress={() => dispatch(reconnect())}
    />
  );
}

function ResendButton({ style }: Props) {
  const dispatch = useAppDispatch();
  const count = useAppSelector(
    ({ live: { settings } }) => settings.failed.length + settings.inDoubt.length,
  );
  const caption = `${countOf(count, 'setting')} not confirmed`;
  return (
    <Button
      tone="primary"
      icon="sync"
      label="Resend"
      caption={caption}
      style={style}
      onPress={() => dispatch(resend())}
    />
  );
}
