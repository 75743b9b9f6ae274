import { StyleSheet, View } from 'react-native';

import { useInput } from '@/components/forms/useInput';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/Field';
import { NumberInput } from '@/components/ui/NumberInput';
import { Pill } from '@/components/ui/Pill';
import { Stepper } from '@/components/ui/Stepper';
import { colors, GAP, typography } from '@/components/ui/theme';
import { HEIGHT_FIELDS, type Mode, MODE_LABELS } from '@/domain/choices';
import type { NumberFormField } from '@/domain/formFields';
import type { BarModule } from '@/domain/schemas';
import { spelledNumber, stepTyped } from '@/domain/typedNumber';
import type { EditorInput } from '@/hooks/useEditor';

import { HeightSlider, SLIDER_HEIGHT } from './HeightSlider';

type Props = EditorInput<NumberFormField> & { mode: Mode; module: BarModule };

const LABEL = 'Initial cylinder height';

export function HeightEditor({ mode, module, ...props }: Props) {
  const { unsaved, pending } = props;
  const { limit, stored } = props.field;
  const {
    around: { ref: frame, error },
    input,
  } = useInput(props);
  const otherMode = mode === 'tire' ? 'knife' : 'tire';
  const storedLine = `${pending && !unsaved ? 'Pending' : 'Saved'}: ${stored} mm`;
  const otherLine = `${MODE_LABELS[otherMode]}: ${module[HEIGHT_FIELDS[otherMode]]} mm`;

  return (
    <View>
      <View ref={frame} collapsable={false} style={styles.entry}>
        <View style={styles.line}>
          <AppText variant="row" style={styles.label}>
            {LABEL}
          </AppText>
          <Pill tone="go" label={`${MODE_LABELS[mode]} mode`} />
        </View>
        <Stepper
          large
          label={LABEL}
          onStep={(direction) =>
            input.onChangeText(stepTyped(input.value, direction, limit, stored))
          }
        >
          <NumberInput
            {...input}
            look="hero"
            label={LABEL}
            unit={limit.unit}
            pending={pending || unsaved}
            invalid={error !== undefined}
          />
        </Stepper>
        <View style={[styles.line, styles.state]}>
          {error ? (
            <FieldError message={error} />
          ) : (
            <>
              {unsaved && <Pill slim tone="pending" icon="pencil-outline" label="Unsaved" />}
              <AppText variant="caption" color={colors.onSurfaceVariant} centered>
                {unsaved ? storedLine : `${storedLine} · ${otherLine}`}
              </AppText>
            </>
          )}
        </View>
      </View>
      <AfterFirstPaint room={styles.slider}>
        <HeightSlider
          limit={limit}
          heightMm={spelledNumber(input.value, limit) ?? stored}
          onSlide={(heightMm) => input.onChangeText(`${heightMm}`)}
        />
      </AfterFirstPaint>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: GAP },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP },
  label: { flex: 1 },
  // It has room for a message of two lines, which then does not move the slider.
  state: { minHeight: 2 * typography.tag.lineHeight, marginVertical: -4 },
  slider: { height: SLIDER_HEIGHT },
});
