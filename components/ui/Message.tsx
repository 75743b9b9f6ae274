import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowShape } from '@/hooks/useWindowShape';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { colors, GAP, radii, tints } from './theme';

export type MessageText = {
  title: string;
  text: string;
  icon?: IconName;
  tone?: keyof typeof tints;
};

type Props = MessageText & {
  picture?: ReactNode;
  /** Leaves out the card and the emblem, for use inside a sheet. */
  bare?: boolean;
  /** The buttons that lead on. */
  children?: ReactNode;
};

/** An empty, waiting or failed state: what is the case, and what to do next. */
export function Message({ title, text, icon, tone = 'go', picture, bare, children }: Props) {
  const { short, wide } = useWindowShape();
  const Container = bare ? View : Card;
  const art = picture ?? (icon && !bare && <Emblem icon={icon} tone={tone} />);
  // In a low window, the picture moves aside or goes, so that the buttons stay in view.
  return (
    <Container style={[styles.stack, short ? styles.row : !bare && styles.roomy]}>
      {art && (!short || wide) && (
        <View style={short && picture !== undefined && styles.pictureAside}>{art}</View>
      )}
      <View style={[styles.stack, short && styles.rest]}>
        <View aria-live="polite" style={styles.words}>
          <AppText role="heading" variant={picture ? 'readout' : 'title'} centered>
            {title}
          </AppText>
          <AppText color={colors.onSurfaceVariant} centered>
            {text}
          </AppText>
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </Container>
  );
}

function Emblem({ icon, tone }: { icon: IconName; tone: keyof typeof tints }) {
  const { ground, ink } = tints[tone];
  return (
    <View style={styles.emblem}>
      <View style={[styles.halo, { backgroundColor: ground }]} />
      <View style={[styles.disc, { backgroundColor: ground }]}>
        <Icon name={icon} size={42} color={ink} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  roomy: { padding: 18 },
  row: { flexDirection: 'row', alignItems: 'center' },
  pictureAside: { width: '42%' },
  rest: { flex: 1 },
  emblem: { alignSelf: 'center', padding: 11 },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.round, opacity: 0.5 },
  disc: {
    width: 74,
    height: 74,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  words: { gap: 4 },
  actions: { gap: GAP },
});
