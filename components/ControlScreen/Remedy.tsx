import type { StyleProp, ViewStyle } from 'react-native';

import { RemedyButton } from '@/components/shell/RemedyButton';
import { Button } from '@/components/ui/Button';
import { applyPattern, modulesAgainstPattern } from '@/domain/pattern';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useBar } from '@/hooks/useBar';
import { operate } from '@/redux/controlThunks';
import { selectControlsReady } from '@/redux/selectors';
import { countOf } from '@/utils/words';

type Props = { barId: string; style?: StyleProp<ViewStyle> };

/**
 * The button that mends what is wrong, if anything is. Apply pattern comes before Resend, which
 * would only confirm the rows as they were put back.
 */
export function Remedy({ barId, style }: Props) {
  const dispatch = useAppDispatch();
  const ready = useAppSelector(selectControlsReady);
  const strayRows = useBar(barId, (config) => modulesAgainstPattern(config).length);
  if (!ready || !strayRows) return <RemedyButton style={style} />;
  return (
    <Button
      tone="primary"
      icon="sync"
      label="Apply pattern"
      caption={`${countOf(strayRows, 'row')} to switch`}
      style={style}
      onPress={() => dispatch(operate(applyPattern))}
    />
  );
}
