import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { PendingMark, Pill } from './Pill';
import { colors, GAP, targets } from './theme';

type Props = {
  ref?: Ref<View>;
  label: string;
  /** One line on what the value does. */
  hint?: string;
  range?: string;
  error?: string;
  pending?: boolean;
  /** The text differs from what is saved. */
  unsaved?: boolean;
  /** Puts the input beside the label, at this width. */
  inputWidth?: number;
  children: ReactNode;
};

/** Shows an input with its label, range, hint and error. */
export function Field({
  ref,
  label,
  hint,
  range,
  error,
  pending,
  unsaved,
  inputWidth,
  children,
}: Props) {
  const beside = inputWidth !== undefined;
  return (
    <View ref={ref} collapsable={false} style={beside && hint ? styles.hinted : styles.stack}>
      <View style={beside ? styles.row : styles.stack}>
        <View style={beside && styles.words}>
          <View style={styles.title}>
            <AppText variant="row">{label}</AppText>
            {unsaved ? (
              <Pill slim tone="pending" icon="pencil-outline" label="Unsaved" />
            ) : (
              pending && <PendingMark />
            )}
          </View>
          <Note text={beside ? range : hint} />
        </View>
        <View style={{ width: inputWidth }}>{children}</View>
      </View>
      {beside && <Note text={hint} />}
      <FieldError message={error} />
    </View>
  );
}

function Note({ text }: { text: string | undefined }) {
  if (!text) return null;
  return (
    <AppText variant="caption" color={colors.onSurfaceVariant}>
      {text}
    </AppText>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="tag" color={colors.error}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 4 },
  hinted: { marginBottom: GAP },
  // The input keeps to the top, so that a mark which makes the words wrap does not move it.
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
  words: { flex: 1, minHeight: targets.glove, justifyContent: 'center' },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
});
