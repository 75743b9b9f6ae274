import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { GAP, radii, tints } from '@/components/ui/theme';

export type NoteText = { tone: keyof typeof tints; icon?: IconName; title: string; text: string };

const ICONS = { go: 'check-circle', pending: 'clock-outline', alarm: 'alert-circle' } as const;

/** A tinted strip that says how things stand. */
export function Note({ tone, icon, title, text, style, ...rest }: NoteText & ViewProps) {
  const { ground, ink } = tints[tone];
  return (
    <View style={[styles.note, { backgroundColor: ground }, style]} {...rest}>
      <Icon name={icon ?? ICONS[tone]} color={ink} />
      <View style={styles.words}>
        <AppText variant="label" color={ink}>
          {title}
        </AppText>
        <AppText variant="caption" color={ink}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.card,
  },
  words: { flex: 1 },
});
