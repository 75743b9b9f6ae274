import { Redirect } from 'expo-router';
import { memo, useCallback, useState } from 'react';

import { ProblemMessage } from '@/components/ConnectScreen/ProblemMessage';
import { LinkAndMenu } from '@/components/shell/LinkAndMenu';
import type { BarProps } from '@/components/shell/RouteParams';
import { Screen } from '@/components/shell/Screen';
import { Frame } from '@/components/ui/Frame';
import { Header } from '@/components/ui/Header';
import { Page } from '@/components/ui/Page';
import { useAppSelector } from '@/hooks/store';
import { useHomeOnceGone } from '@/hooks/useHomeOnceGone';
import { useWindowShape } from '@/hooks/useWindowShape';
import { selectLinkedBarId, selectRadioProblem } from '@/redux/selectors';
import { goBack } from '@/utils/navigation';
import { pairingLabel } from '@/utils/words';

import { AllRowsSheet } from './AllRows/AllRowsSheet';
import { ControlPanel } from './ControlPanel';
import { HeightEntryProvider } from './HeightEntry';

export function ControlScreen({ config: { bar } }: BarProps) {
  const linked = useAppSelector((state) => selectLinkedBarId(state) === bar.id);
  const openedLinked = useHomeOnceGone(linked);
  if (!openedLinked) return <Redirect href={{ pathname: '/connect', params: { barId: bar.id } }} />;
  return <Control barId={bar.id} name={bar.name} device={pairingLabel(bar)} />;
}

const LETTER_WIDTH = 8;
/** The header's two buttons, the link's badge and the voltage. */
const BESIDE_DEVICE_NAME = 296;

type Props = { barId: string; name: string; device: string };

// Each part below reads only what it shows, so that an edit redraws only its own control.
const Control = memo(function Control({ barId, name, device }: Props) {
  const radioProblem = useAppSelector(selectRadioProblem);
  const volts = useAppSelector(({ live }) => live.volts?.toFixed(1));
  const { width } = useWindowShape();
  // The voltage must not be cut off, so the device's name gives way to it.
  const nameFits = device.length * LETTER_WIDTH <= width - BESIDE_DEVICE_NAME;
  const subtitle = [(nameFits || !volts) && device, volts && `${volts} V`]
    .filter(Boolean)
    .join(' · ');
  const headerEnd = <LinkAndMenu barId={barId} />;

  if (radioProblem) {
    return (
      <Screen title={name} subtitle={subtitle} headerEnd={headerEnd}>
        <Page centered>
          <ProblemMessage failure={radioProblem} />
        </Page>
      </Screen>
    );
  }
  return (
    <Frame>
      <Header title={name} subtitle={subtitle} onBack={goBack}>
        {headerEnd}
      </Header>
      <HeightEntryProvider barId={barId}>
        <Controls barId={barId} />
      </HeightEntryProvider>
    </Frame>
  );
});

function Controls({ barId }: { barId: string }) {
  const [allRowsOpen, setAllRowsOpen] = useState(false);
  const openAllRows = useCallback(() => setAllRowsOpen(true), []);
  return (
    <>
      <ControlPanel barId={barId} onOpenAllRows={openAllRows} />
      {allRowsOpen && <AllRowsSheet barId={barId} onClose={() => setAllRowsOpen(false)} />}
    </>
  );
}
