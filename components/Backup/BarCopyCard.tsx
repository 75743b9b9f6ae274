import { useRef } from 'react';

import { RowCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAppDispatch } from '@/hooks/store';
import { duplicateBar, saveBackup } from '@/redux/copyThunks';

type Props = {
  barId: string;
  /** Runs first, to deal with unsaved changes. Resolves with whether to go on. */
  beforeCopy(): Promise<boolean>;
  onDuplicated(copyId: string): void;
};

/** The Bar editor's two ways to copy its bar. Both copy what is saved. */
export function BarCopyCard({ barId, beforeCopy, onDuplicated }: Props) {
  const dispatch = useAppDispatch();
  const isDuplicating = useRef(false);

  async function duplicate() {
    // A second tap while the first copy is being stored would make two of one name.
    if (!(await beforeCopy()) || isDuplicating.current) return;
    isDuplicating.current = true;
    const copyId = await dispatch(duplicateBar(barId));
    isDuplicating.current = false;
    if (copyId) onDuplicated(copyId);
  }

  async function backUp() {
    if (await beforeCopy()) await dispatch(saveBackup(barId));
  }

  return (
    <RowCard>
      <Row
        badge="content-copy"
        title="Duplicate"
        details={['A new bar with everything but the pairing']}
        onPress={duplicate}
      />
      <Row
        badge="tray-arrow-up"
        title="Save backup"
        details={['This bar as a file to keep or send']}
        onPress={backUp}
      />
    </RowCard>
  );
}
