import { type ReactNode, useCallback, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors, GAP, PADDING, radii, READABLE_WIDTH } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/store';
import { ConfirmContext, type Question } from '@/hooks/useConfirm';
import { useCoversScreens } from '@/hooks/useCoversScreens';
import { useWindowShape } from '@/hooks/useWindowShape';
import { selectLinkedBarId } from '@/redux/selectors';
import { unlessBounced } from '@/utils/bounce';

import { ModalSheet } from './ModalSheet';
import { SwitchOffButton } from './SwitchOffButton';

const DIALOG_WIDTH = 420;

type Asked = Question & { resolve(agreed: boolean): void };

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [asked, setAsked] = useState<Asked | null>(null);
  const confirm = useCallback(
    (question: Question) =>
      new Promise<boolean>((resolve) => {
        Keyboard.dismiss();
        setAsked((earlier) => {
          earlier?.resolve(false);
          return { ...question, resolve };
        });
      }),
    [],
  );
  const answer = (agreed: boolean) => {
    setAsked(null);
    asked?.resolve(agreed);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <Prompt key={asked.title} question={asked} onAnswer={answer} />}
    </ConfirmContext>
  );
}

type PromptProps = { question: Question; onAnswer(agreed: boolean): void };

function Prompt(prompt: PromptProps) {
  if (prompt.question.interrupts) return <QuestionDialog {...prompt} />;
  return (
    <ModalSheet title={prompt.question.title} onClose={() => prompt.onAnswer(false)}>
      <TextAndAnswers {...prompt} />
    </ModalSheet>
  );
}

function QuestionDialog(prompt: PromptProps) {
  const { title } = prompt.question;
  const linked = useAppSelector(selectLinkedBarId) !== null;
  const window = useWindowShape();
  const width = Math.min(window.width - 2 * PADDING, window.short ? READABLE_WIDTH : DIALOG_WIDTH);
  useCoversScreens();
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={unlessBounced(() => prompt.onAnswer(false))}
        style={[styles.dialog, { width }]}
      >
        <Dialog.Content
          role="dialog"
          aria-label={title}
          style={[styles.content, { maxHeight: window.height - 2 * GAP }]}
        >
          <ScrollView contentContainerStyle={styles.stack}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <TextAndAnswers {...prompt} />
          </ScrollView>
          {linked && <SwitchOffButton />}
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

function TextAndAnswers({ question, onAnswer }: PromptProps) {
  const { text, confirmLabel, cancelLabel = 'Cancel', danger } = question;
  const { short } = useWindowShape();
  const answerStyle = short && styles.sharesLine;
  return (
    <>
      <AppText color={colors.onSurfaceVariant}>{text}</AppText>
      <View style={[styles.answers, short && styles.sideBySide]}>
        <Button
          label={confirmLabel}
          tone={danger ? 'danger' : 'primary'}
          style={answerStyle}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} style={answerStyle} onPress={() => onAnswer(false)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radii.sheet,
  },
  content: { gap: GAP, marginTop: 0, paddingTop: 20, paddingBottom: 20, paddingHorizontal: 20 },
  stack: { gap: GAP },
  answers: { gap: GAP, marginTop: GAP },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap' },
  sharesLine: { flexGrow: 1 },
});
