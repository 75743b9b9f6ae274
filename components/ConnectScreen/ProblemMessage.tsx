import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { CONNECT_FAILURES, type ConnectFailure } from '@/alerts/connectFailures';
import type { IconName } from '@/components/ui/Icon';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { useAppDispatch } from '@/hooks/store';
import { openSystemSetting } from '@/redux/connectThunks';
import type { SystemSetting } from '@/redux/radioSlice';

type PhoneProblem = {
  icon: IconName;
  fix?: { label: string; setting: SystemSetting };
  /** Where to find the setting on this system. */
  directions?: string;
};

/** These have a title of their own. Every other failure is "Could not connect". */
const PHONE_PROBLEMS: Partial<Record<ConnectFailure, PhoneProblem>> = {
  unsupported: { icon: 'cellphone-remove' },
  denied: {
    icon: 'shield-lock-outline',
    fix: { label: 'Open settings', setting: 'permissions' },
    directions: Platform.select({
      android: 'Android calls it Nearby devices, or Location on older phones.',
    }),
  },
  bluetoothOff: {
    icon: 'bluetooth-off',
    fix: { label: 'Turn Bluetooth on', setting: 'bluetooth' },
    // iOS lets an app open only its own page of Settings.
    directions: Platform.select({
      ios: 'The switch is on the first page of Settings, under Bluetooth.',
    }),
  },
  locationOff: {
    icon: 'map-marker-off-outline',
    fix: { label: 'Turn Location on', setting: 'location' },
  },
  scanThrottled: { icon: 'timer-sand' },
};

type Props = { failure: ConnectFailure; bare?: boolean; onRetry?(): void; children?: ReactNode };

export function ProblemMessage({ failure, bare, onRetry, children }: Props) {
  const dispatch = useAppDispatch();
  const { title, advice } = CONNECT_FAILURES[failure];
  const phoneProblem = PHONE_PROBLEMS[failure];
  const { icon = 'link-variant-off', fix, directions } = phoneProblem ?? {};
  return (
    <Message
      tone={fix ? 'pending' : 'alarm'}
      bare={bare}
      icon={icon}
      title={phoneProblem ? title : 'Could not connect'}
      text={directions ? `${advice} ${directions}` : advice}
    >
      {fix && (
        <Button
          tone="primary"
          label={fix.label}
          onPress={() => void dispatch(openSystemSetting(fix.setting))}
        />
      )}
      {onRetry && (
        <Button tone={fix ? 'outline' : 'primary'} icon="refresh" label="Retry" onPress={onRetry} />
      )}
      {children}
    </Message>
  );
}
