import { type ReactNode, useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { Key } from '@/components/ui/Key';
import { colors, GAP, radii } from '@/components/ui/theme';
import { useCoversScreens } from '@/hooks/stage';
import { useAppSelector } from '@/hooks/store';
import { ConfirmContext, type Question } from '@/hooks/useConfirm';
import { selectLinkedBarId } from '@/redux/selectors';
import { unlessBounced } from '@/utils/bounce';

import { ModalSheet } from './ModalSheet';
import { SwitchOffKey } from './SwitchOffKey';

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

function Prompt({ question, onAnswer }: { question: Question; onAnswer(agreed: boolean): void }) {
  const { title, text, confirmLabel, cancelLabel = 'Cancel', danger, interrupts } = question;
  const linked = useAppSelector(selectLinkedBarId) !== null;
  useCoversScreens();
  const decline = () => onAnswer(false);
  const body = (
    <View style={styles.stack}>
      <AppText color={colors.onSurfaceVariant} style={styles.text}>
        {text}
      </AppText>
      <Key
        label={confirmLabel}
        tone={danger ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      <Key label={cancelLabel} onPress={decline} />
    </View>
  );

  if (!interrupts) {
    return (
      <ModalSheet title={title} onClose={decline}>
        {body}
      </ModalSheet>
    );
  }
  return (
    <Portal>
      <Dialog visible onDismiss={unlessBounced(decline)} style={styles.dialog}>
        <Dialog.Content role="dialog" aria-label={title} style={styles.stack}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {body}
          {linked && <SwitchOffKey />}
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  stack: { gap: GAP },
  text: { marginBottom: GAP },
});
