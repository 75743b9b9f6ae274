import { View } from 'react-native';

import { asRegion } from '@/components/shell/Region';
import { Button, type ButtonProps } from '@/components/ui/Button';
import type { Edit } from '@/domain/schemas';

import { useRowsEdit } from '../useRowsEdit';

type Props = ButtonProps & { barId: string; edit: Edit };

/** A button that switches several rows at once. */
export const RowsButton = asRegion(function RowsButton({
  barId,
  edit,
  tone,
  disabled,
  style,
  ...button
}: Props) {
  const { ready, pending, send } = useRowsEdit(barId);
  return (
    <View aria-busy={pending} style={style}>
      <Button
        tone={pending ? 'pending' : tone}
        disabled={disabled || !ready}
        onPress={() => send(edit)}
        {...button}
      />
    </View>
  );
});
