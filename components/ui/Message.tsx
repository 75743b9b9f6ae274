import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  /** Inside a sheet: no card and no emblem. */
  bare?: boolean;
  /** The ways on. */
  children?: ReactNode;
};

/** An empty, waiting or failed state: what is the case, and what to do next. */
export function Message({ title, text, icon, tone = 'go', picture, bare, children }: Props) {
  const { ground, ink } = tints[tone];
  const Ground = bare ? View : Card;
  return (
    <Ground style={[styles.stack, !bare && styles.card]}>
      {picture}
      {icon && !bare && (
        <View style={styles.emblem}>
          <View style={[styles.halo, { backgroundColor: ground }]} />
          <View style={[styles.disc, { backgroundColor: ground }]}>
            <Icon name={icon} size={42} color={ink} />
          </View>
        </View>
      )}
      <View aria-live="polite" style={styles.words}>
        <AppText role="heading" variant={picture ? 'readout' : 'title'} centered>
          {title}
        </AppText>
        <AppText color={colors.onSurfaceVariant} centered>
          {text}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  card: { padding: 18 },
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
