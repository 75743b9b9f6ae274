import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { GAP, radii, tints } from '@/components/ui/theme';

type Props = ViewProps & { tone: keyof typeof tints; icon: IconName; title: string; text: string };

/** A tinted strip that says how things stand. */
export function Note({ tone, icon, title, text, style, ...rest }: Props) {
  const { ground, ink } = tints[tone];
  return (
    <View style={[styles.note, { backgroundColor: ground }, style]} {...rest}>
      <Icon name={icon} color={ink} />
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
    borderRadius: radii.button,
  },
  words: { flex: 1 },
});
