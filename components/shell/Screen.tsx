import { memo, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { Card } from '@/components/ui/Card';
import { Dock, DockLayout, useDockAtSide } from '@/components/ui/Dock';
import { CrampedContext, Frame } from '@/components/ui/Frame';
import { Header } from '@/components/ui/Header';
import { BORDER_WIDTH, GAP, readableColumn, targets } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/store';
import { selectHasStatus } from '@/redux/notices';
import { selectLinkedBarId } from '@/redux/selectors';
import { goBack } from '@/utils/navigation';

import { StatusRow } from './StatusRow';
import { SwitchOffButton } from './SwitchOffButton';

export type ScreenProps = {
  title: string;
  subtitle: string;
  /** The screen has no Back button. */
  root?: boolean;
  /** The content runs under the home bar, and keeps clear of it by itself. */
  reachesBottom?: boolean;
  /** The content shows the link's status itself, so the status row is left out. */
  ownStatus?: boolean;
  headerEnd?: ReactNode;
  dock?: ReactNode;
  children: ReactNode;
};

/** While a bar is linked, every screen shows its status and can switch it off. */
export function Screen({
  title,
  subtitle,
  root,
  reachesBottom,
  ownStatus,
  headerEnd,
  dock,
  children,
}: ScreenProps) {
  const linked = useAppSelector(selectLinkedBarId) !== null;
  const hasStatus = useAppSelector(selectHasStatus);
  const { bottom } = useSafeAreaInsets();
  const docked = linked || dock !== undefined;
  const dockAtSide = useDockAtSide();
  const keepsInset = !reachesBottom && (!docked || dockAtSide);
  return (
    <Frame>
      <Header title={title} subtitle={subtitle} onBack={root ? undefined : goBack}>
        {headerEnd}
      </Header>
      <DockLayout>
        <View style={[styles.fill, keepsInset && { marginBottom: bottom }]}>
          {hasStatus && !ownStatus && <StatusCard />}
          <View style={styles.fill}>{children}</View>
        </View>
        {docked && (
          <Dock>
            {dock && <AfterFirstPaint room={styles.buttonRoom}>{dock}</AfterFirstPaint>}
            {linked && (
              <AfterFirstPaint room={styles.buttonRoom}>
                <SwitchOffButton style={styles.fill} />
              </AfterFirstPaint>
            )}
          </Dock>
        )}
      </DockLayout>
    </Frame>
  );
}

// An editor redraws its screen for each letter typed.
const StatusCard = memo(function StatusCard() {
  return (
    <View style={[styles.status, use(CrampedContext) && styles.hidden]}>
      <AfterFirstPaint room={styles.statusRoom}>
        <Card unpadded>
          <StatusRow />
        </Card>
      </AfterFirstPaint>
    </View>
  );
});

const styles = StyleSheet.create({
  status: { ...readableColumn, padding: GAP, paddingBottom: 0 },
  hidden: { display: 'none' },
  statusRoom: { height: targets.glove },
  buttonRoom: { height: targets.glove + 2 * BORDER_WIDTH },
  fill: { flex: 1 },
});
