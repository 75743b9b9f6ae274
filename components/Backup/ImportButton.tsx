import { Button, type ButtonProps } from '@/components/ui/Button';
import { useAppDispatch } from '@/hooks/store';
import { pickBackup } from '@/redux/importThunks';
import { open } from '@/utils/navigation';

type Props = Pick<ButtonProps, 'tone' | 'style'> & {
  label?: string;
  /** The damaged bar that the backup is to replace. */
  mendingId?: string | null;
};

/** Opens the phone's file picker, and then the Import screen. */
export function ImportButton({ label = 'Import backup', mendingId, ...look }: Props) {
  const dispatch = useAppDispatch();

  async function pick() {
    if (await dispatch(pickBackup(mendingId))) open('/import-backup');
  }

  return <Button icon="tray-arrow-down" label={label} onPress={pick} {...look} />;
}
