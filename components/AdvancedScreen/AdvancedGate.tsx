import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/shell/Screen';
import { HoldKey } from '@/components/ui/HoldKey';
import { Message } from '@/components/ui/Message';
import { Page } from '@/components/ui/Page';

// Entering moves nothing, so a screen reader's own double tap is deliberate enough.
const SCREEN_READER_ACTIONS = [{ name: 'activate' }];

/** Stands before every Advanced screen, however it is reached, each time the area is entered. */
export function AdvancedGate({ children }: { children: ReactNode }) {
  const [entered, setEntered] = useState(false);
  const enter = () => setEntered(true);
  if (entered) return children;
  return (
    <Screen title="Advanced settings" subtitle="For setting up a bar">
      <Page centered>
        <Message
          icon="wrench-outline"
          tone="pending"
          title="These settings change how the bar moves"
          text="A wrong value can harm the crop or the machine. Stop the tractor, and keep everyone clear of the bar."
        >
          <HoldKey
            label="Hold to enter"
            caption={undefined}
            onHeld={enter}
            accessibilityActions={SCREEN_READER_ACTIONS}
            onAccessibilityAction={enter}
            onAccessibilityTap={enter}
          />
        </Message>
      </Page>
    </Screen>
  );
}
