import { AppProviders } from '@/components/shell/AppProviders';
import { UnreadableScreen } from '@/components/shell/DeadEnds';
import { SlidingStack } from '@/components/shell/SlidingStack';
import { useAppSelector } from '@/hooks/store';

export { CrashScreen as ErrorBoundary } from '@/components/shell/DeadEnds';

export const unstable_settings = { anchor: 'index' };

export default function RootLayout() {
  const unreadable = useAppSelector(({ bars }) => bars.phase === 'unreadable');
  return <AppProviders>{unreadable ? <UnreadableScreen /> : <SlidingStack />}</AppProviders>;
}
