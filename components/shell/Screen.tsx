import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { Dock, DockLayout, useDockAtSide } from '@/components/ui/Dock';
import { CrampedContext, Frame } from '@/components/ui/Frame';
import { Header } from '@/components/ui/Header';
import { GAP, readableColumn } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/store';
import { selectHasStatus } from '@/redux/notices';
import { selectLinkedBarId } from '@/redux/selectors';
import { goBack } from '@/utils/navigation';

import { StatusRow } from './StatusRow';
import { SwitchOffKey } from './SwitchOffKey';

export type ScreenProps = {
  title: string;
  subtitle: string;
  /** Has no way back. */
  root?: boolean;
  /** The content runs under the home bar, and keeps clear of it by itself. */
  reachesBottom?: boolean;
  /** The content tells the link's status itself. */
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
            {dock}
            {linked && <SwitchOffKey style={styles.fill} />}
          </Dock>
        )}
      </DockLayout>
    </Frame>
  );
}

function StatusCard() {
  return (
    <View style={[styles.status, use(CrampedContext) && styles.hidden]}>
      <Card unpadded>
        <StatusRow />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { ...readableColumn, padding: GAP, paddingBottom: 0 },
  hidden: { display: 'none' },
  fill: { flex: 1 },
});
