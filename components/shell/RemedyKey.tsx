import { Key, type KeyProps } from '@/components/ui/Key';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';
import { reconnect } from '@/redux/connectThunks';
import { resend } from '@/redux/controlThunks';
import { selectRemedy } from '@/redux/selectors';
import { countOf } from '@/utils/words';

type Props = Pick<KeyProps, 'style'>;

/** Reconnect or Resend, when one of them is what the link needs. */
export function RemedyKey({ style }: Props) {
  const remedy = useAppSelector(selectRemedy);
  if (remedy === null) return null;
  return remedy === 'reconnect' ? <ReconnectKey style={style} /> : <ResendKey style={style} />;
}

function ReconnectKey({ style }: Props) {
  const dispatch = useAppDispatch();
  const seconds = useSecondsLeft(useAppSelector(({ live }) => live.link.nextTryAt));
  const caption = seconds === null ? 'Trying now…' : `Next try in ${seconds} s`;
  return (
    <Key
      tone="primary"
      icon="refresh"
      label="Reconnect"
      caption={caption}
      style={style}
      onPress={() => dispatch(reconnect())}
    />
  );
}

function ResendKey({ style }: Props) {
  const dispatch = useAppDispatch();
  const count = useAppSelector(
    ({ live: { settings } }) => settings.failed.length + settings.inDoubt.length,
  );
  const caption = `${countOf(count, 'setting')} not confirmed`;
  return (
    <Key
      tone="primary"
      icon="sync"
      label="Resend"
      caption={caption}
      style={style}
      onPress={() => dispatch(resend())}
    />
  );
}
