// Shown in place of a screen that cannot be shown. Each has a button that leads on.
import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Message, type MessageText } from '@/components/ui/Message';
import { Page } from '@/components/ui/Page';
import { useAppDispatch } from '@/hooks/store';
import { loadBars } from '@/redux/barThunks';
import { goHome } from '@/utils/navigation';

import { AppProviders } from './AppProviders';
import { Screen } from './Screen';

type Props = MessageText & { subtitle: string; buttonLabel: string; onPress(): void };

function DeadEnd({ subtitle, buttonLabel, onPress, ...message }: Props) {
  return (
    <Screen root title="Tasselhand" subtitle={subtitle}>
      <Page centered>
        <Message {...message}>
          <Button tone="primary" label={buttonLabel} onPress={onPress} />
        </Message>
      </Page>
    </Screen>
  );
}

const GONE = {
  page: { title: 'Nothing here', text: 'That link does not lead to any screen of this app.' },
  bar: { title: 'This bar no longer exists', text: 'It may have been deleted from this phone.' },
  module: { title: 'This module no longer exists', text: 'It may have been removed from its bar.' },
};

export function NotFoundScreen({ what }: { what: keyof typeof GONE }) {
  return (
    <DeadEnd
      subtitle="Not found"
      icon="sign-direction"
      buttonLabel="Go to your bars"
      onPress={goHome}
      {...GONE[what]}
    />
  );
}

export function UnreadableScreen() {
  const dispatch = useAppDispatch();
  return (
    <DeadEnd
      subtitle="Your bars"
      icon="database-alert-outline"
      tone="alarm"
      title="Could not read your bars"
      text="The phone’s storage did not answer. Nothing has been changed or deleted."
      buttonLabel="Try again"
      onPress={() => void dispatch(loadBars())}
    />
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <AppProviders>
      <DeadEnd
        subtitle="Unexpected error"
        icon="alert-octagon-outline"
        tone="alarm"
        title="Something went wrong"
        text="This screen could not be shown. Your saved settings are kept. If in doubt, use the machine’s own stop."
        buttonLabel="Start again"
        onPress={() => void retry()}
      />
    </AppProviders>
  );
}
