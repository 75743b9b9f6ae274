import { memo, type ReactNode, use } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowShape } from '@/hooks/useWindowShape';

import { AppText } from './AppText';
import { CrampedContext } from './Frame';
import { IconButton } from './IconButton';
import { fonts, targets } from './theme';

/** Without the top inset. */
export const headerHeight = (short: boolean) => (short ? targets.least : 58);

const SIDE_PADDING = 4;

type Props = {
  title: string;
  subtitle: string;
  /** Without it, the app's mark takes the arrow's place. */
  onBack?(): void;
  children?: ReactNode;
};

// An editor redraws its screen for each letter typed.
export const Header = memo(function Header({ title, subtitle, onBack, children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  const { short, narrow } = useWindowShape();
  const cramped = use(CrampedContext);
  return (
    // The bar runs to the screen's edges, across the frame's side insets.
    <View style={[styles.header, { minHeight: top, marginLeft: -left, marginRight: -right }]}>
      <View style={cramped && styles.hidden}>
        <Appbar
          elevated
          safeAreaInsets={{ top, left: left + SIDE_PADDING, right: right + SIDE_PADDING }}
          style={[styles.bar, { height: top + headerHeight(short) }]}
        >
          {onBack ? (
            <IconButton icon="arrow-left" label="Back" onPress={onBack} />
          ) : (
            <Image aria-hidden source={require('@/assets/images/mark.png')} style={styles.mark} />
          )}
          <Appbar.Content
            testID="titles"
            title={
              <>
                <AppText role="heading" variant={narrow || short ? 'button' : 'title'} singleLine>
                  {title}
                </AppText>
                <AppText variant="caption" singleLine style={styles.subtitle}>
                  {subtitle}
                </AppText>
              </>
            }
          />
          {children}
        </Appbar>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  hidden: { display: 'none' },
  bar: { gap: 2 },
  subtitle: { fontFamily: fonts.semibold },
  mark: { width: 42, height: 42, margin: 3 },
});
