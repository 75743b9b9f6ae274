import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { useKeptInView } from '@/components/ui/keepInView';
import { Button } from '@/components/ui/Button';
import { TextBox } from '@/components/ui/TextBox';
import { GAP } from '@/components/ui/theme';
import { choosePattern, COMMON_PATTERNS, patternName, typedBlocks } from '@/domain/pattern';
import { type BarConfig, firstProblem } from '@/domain/schemas';
import { useBar } from '@/hooks/useBar';

import { useRowsEdit } from '../useRowsEdit';

const COMMON_NAMES = COMMON_PATTERNS.map(patternName);

function uncommonPatternName({ bar }: BarConfig): string {
  const name = patternName(bar.pattern?.blocks ?? []);
  return COMMON_NAMES.includes(name) ? '' : name;
}

export function TypedPattern({ barId }: { barId: string }) {
  const chosen = useBar(barId, uncommonPatternName) ?? '';
  const [text, setText] = useState(chosen);
  const [problem, setProblem] = useState<string>();
  const { ready, pending, send } = useRowsEdit(barId);
  const [field, keepInView] = useKeptInView();
  const settledTone = text !== '' && text === chosen ? 'primary' : 'outline';

  function submit() {
    const { data: blocks, error } = typedBlocks.safeParse(text);
    setProblem(error && firstProblem(error));
    if (!blocks) return;
    Keyboard.dismiss();
    setText(patternName(blocks));
    send(choosePattern(blocks));
  }

  return (
    <View ref={field} collapsable={false} style={styles.field}>
      <View style={styles.row}>
        <TextBox
          label="Other pattern"
          placeholder="Other, such as 8:2"
          // The number pad has no colon.
          keyboardType="numbers-and-punctuation"
          value={text}
          invalid={problem !== undefined}
          style={styles.input}
          onChangeText={(typed) => {
            setText(typed);
            setProblem(undefined);
          }}
          onFocus={keepInView}
          onSubmitEditing={submit}
        />
        <Button
          label="Use"
          aria-label="Use pattern"
          tone={pending ? 'pending' : settledTone}
          disabled={!ready}
          style={styles.use}
          onPress={submit}
        />
      </View>
      <FieldError message={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  input: { flex: 1 },
  use: { minWidth: 76 },
});
