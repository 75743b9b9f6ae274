import { useGlobalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/shell/Screen';
import { HoldButton } from '@/components/ui/HoldButton';
import { Message } from '@/components/ui/Message';
import { Page } from '@/components/ui/Page';
import { useAppSelector } from '@/hooks/store';
import { useWindowShape } from '@/hooks/useWindowShape';
import { selectConfig } from '@/redux/selectors';
import { selectBarToSetUp } from '@/redux/setupSlice';

// Entering moves nothing, so a screen reader's own double tap is deliberate enough.
const SCREEN_READER_ACTIONS = [{ name: 'activate' }];

/** Wraps every Advanced screen, however it is reached. It asks again each time the area is entered. */
export function AdvancedGate({ children }: { children: ReactNode }) {
  const [entered, setEntered] = useState(false);
  return entered ? children : <Warning onEnter={() => setEntered(true)} />;
}

function Warning({ onEnter }: { onEnter(): void }) {
  const { short } = useWindowShape();
  const { barId = null } = useGlobalSearchParams<{ barId?: string }>();
  const barName = useAppSelector(
    (state) => (selectConfig(state, barId) ?? selectBarToSetUp(state))?.bar.name,
  );
  const holdButton = (
    <HoldButton
      label="Hold to enter"
      caption={undefined}
      style={short && { flex: 1 }}
      onHeld={onEnter}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={onEnter}
      onAccessibilityTap={onEnter}
    />
  );
  // In a short window the warning fills the page, so the button moves to the dock.
  return (
    <Screen
      title="Advanced settings"
      subtitle={barName ?? 'For setting up a bar'}
      dock={short ? holdButton : undefined}
    >
      <Page centered>
        <Message
          icon={short ? undefined : 'wrench-outline'}
          tone="pending"
          title="These settings change how the bar moves"
          text="A wrong value can harm the crop or the machine. Stop the tractor, and keep everyone clear of the bar."
        >
          {!short && holdButton}
        </Message>
      </Page>
    </Screen>
  );
}
