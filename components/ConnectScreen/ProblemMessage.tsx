import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Key } from '@/components/ui/Key';
import { Message, type MessageText } from '@/components/ui/Message';
import { useAppDispatch } from '@/hooks/store';
import { openSystemSetting } from '@/redux/connectThunks';
import type { LinkFailure, SystemSetting } from '@/redux/radioSlice';

type Problem = MessageText & { fix?: { label: string; setting: SystemSetting } };

const couldNotConnect = (text: string): Problem => ({
  icon: 'link-variant-off',
  title: 'Could not connect',
  text,
});

const PROBLEMS: Record<LinkFailure, Problem> = {
  unsupported: {
    icon: 'cellphone-remove',
    title: 'No Bluetooth LE',
    text: 'This phone cannot talk to the bar. Use a phone that has Bluetooth Low Energy.',
  },
  denied: {
    icon: 'shield-lock-outline',
    title: 'Allow Bluetooth',
    text: `Tasselhand needs ${Platform.OS === 'ios' ? 'the Bluetooth permission' : 'the Nearby devices permission (Location, on older phones)'} to find and run your bar. It collects nothing.`,
    fix: { label: 'Open settings', setting: 'permissions' },
  },
  bluetoothOff: {
    icon: 'bluetooth-off',
    title: 'Bluetooth is off',
    // iOS lets an app open only its own page of Settings.
    text: `The app cannot reach the bar without it.${Platform.OS === 'ios' ? ' The switch is on the first page of Settings, under Bluetooth.' : ''}`,
    fix: { label: 'Turn Bluetooth on', setting: 'bluetooth' },
  },
  locationOff: {
    icon: 'map-marker-off-outline',
    title: 'Location is off',
    text: 'This phone finds Bluetooth devices only while Location is on. The app never reads where you are.',
    fix: { label: 'Turn Location on', setting: 'location' },
  },
  scanThrottled: {
    icon: 'timer-sand',
    title: 'Could not scan',
    text: 'The phone allows only a few scans in a row. Scan again in 30 s.',
  },
  unreachable: couldNotConnect(
    'Check that the controller is on, near you, and not connected to another phone.',
  ),
  cancelled: couldNotConnect('The attempt was interrupted.'),
  forgotten: couldNotConnect('This phone no longer knows that device. Pair the bar again.'),
  incompatible: couldNotConnect('This device is not a compatible bar.'),
};

type Props = { failure: LinkFailure; bare?: boolean; onRetry?(): void; children?: ReactNode };

export function ProblemMessage({ failure, bare, onRetry, children }: Props) {
  const dispatch = useAppDispatch();
  const { fix, ...text } = PROBLEMS[failure];
  return (
    <Message tone={fix ? 'pending' : 'alarm'} bare={bare} {...text}>
      {fix && (
        <Key
          tone="primary"
          label={fix.label}
          onPress={() => void dispatch(openSystemSetting(fix.setting))}
        />
      )}
      {onRetry && (
        <Key tone={fix ? 'outline' : 'primary'} icon="refresh" label="Retry" onPress={onRetry} />
      )}
      {children}
    </Message>
  );
}
