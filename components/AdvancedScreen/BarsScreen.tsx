import { BackupCard } from '@/components/Backup/BackupCard';
import { BarList } from '@/components/BarListScreen/BarList';
import type { BarProps } from '@/components/shell/RouteParams';
import { Screen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { FOLDING_LABELS } from '@/domain/choices';
import { open } from '@/utils/navigation';
import { countOf, pairingLabel } from '@/utils/words';

export function BarsScreen() {
  return (
    <Screen title="Bars" subtitle="Choose one to edit">
      <BarList card={EditableBar} header={<BackupCard />} />
    </Screen>
  );
}

function EditableBar({ config: { bar } }: BarProps) {
  const details = [
    `${countOf(bar.moduleCount, 'module')} · ${pairingLabel(bar)}`,
    `Folding: ${FOLDING_LABELS[bar.foldingType]}`,
  ];
  return (
    <Card unpadded>
      <Row
        badge="pencil-outline"
        title={bar.name}
        details={details}
        onPress={() => open('/edit-bar', { barId: bar.id })}
      />
    </Card>
  );
}
