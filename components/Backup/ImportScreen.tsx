import { Screen } from '@/components/shell/Screen';
import { Message, type MessageText } from '@/components/ui/Message';
import { Page } from '@/components/ui/Page';
import { Progress } from '@/components/ui/Progress';
import { useAppSelector } from '@/hooks/store';
import type { ImportStep } from '@/redux/importSlice';
import { countOf } from '@/utils/words';

import { AddBarsButton } from './AddBarsButton';
import { BackupPreview } from './BackupPreview';
import { ImportButton } from './ImportButton';

function messageOf(step: Exclude<ImportStep, { name: 'choosing' }>): MessageText {
  const icon = 'tray-arrow-down';
  switch (step.name) {
    case 'noFile':
      return { icon, title: 'Choose a backup', text: 'You will see its bars before any is added.' };
    case 'reading':
      return { icon, title: 'Reading the backup…', text: 'Nothing is added yet.' };
    case 'adding':
      return {
        icon,
        title: `Adding ${countOf(step.barCount, 'bar')}…`,
        text: 'Keep the app open.',
      };
    case 'added':
      return { icon: 'check', title: 'Import finished', text: 'Pair each bar before you use it.' };
    case 'refused':
      return {
        icon: 'file-alert-outline',
        tone: 'alarm',
        title: step.title,
        text: `${step.text} Nothing was changed.`,
      };
  }
}

export function ImportScreen() {
  const { step, fileName, mendingId } = useAppSelector((state) => state.backupImport);
  const titles = { title: 'Import backup', subtitle: fileName || 'Bars from a file' };

  if (step.name === 'choosing') {
    return (
      <Screen {...titles} dock={<AddBarsButton choice={step.choice} />}>
        <BackupPreview step={step} mendingId={mendingId} />
      </Screen>
    );
  }
  const message = messageOf(step);
  return (
    <Screen {...titles}>
      <Page centered>
        <Message {...message}>
          {'barsDone' in step ? (
            step.barCount > 0 && (
              <Progress
                label={message.title}
                done={step.barsDone}
                total={step.barCount}
                caption={`${step.barsDone} of ${step.barCount}`}
              />
            )
          ) : (
            <ImportButton
              tone="primary"
              label={step.name === 'noFile' ? 'Choose a file' : 'Choose another file'}
              mendingId={mendingId}
            />
          )}
        </Message>
      </Page>
    </Screen>
  );
}
