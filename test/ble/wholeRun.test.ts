import { BarDatabase } from '@/db/barDatabase';
import { SimulatedBar } from '@/dev/bar/simulatedBar';
import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';
import { loadBars } from '@/redux/barThunks';
import { connectBar } from '@/redux/connectThunks';
import { enableModule, enterForkHeight, switchOn } from '@/redux/controlThunks';
import { selectStatus } from '@/redux/notices';
import { createAppStore } from '@/redux/store';

import { FakeClock } from '../support/fakeClock';
import { MemoryStorage } from '../support/memoryStorage';
import { barWith } from '../support/sampleConfigs';
import { createFakeBluetooth } from './fakeBluetooth';

test.each([
  ['android30', 1],
  ['android31', 2],
  ['ios', 3],
] as const)(
  'on %s the app connects, syncs, commands and reconnects through the real adapter',
  async (phone, seed) => {
    const clock = new FakeClock();
    const storage = new MemoryStorage();
    const bar = new SimulatedBar(clock, [11, 7, 23]);
    const { link, radio, drop } = createFakeBluetooth(clock, bar, { phone, seed });
    await new BarDatabase(storage).save([barWith(bar.addresses)]);
    const store = createAppStore({
      link,
      radio,
      storage,
      clock,
      feedback: { toast() {}, vibrateAlarm() {} },
    });
    const status = () => selectStatus(store.getState());
    async function act(...thunks) {
      for (const thunk of thunks) {
        store.dispatch(thunk);
        await clock.advance(4000);
      }
    }

    await act(loadBars(), connectBar('north', SIMULATED_DEVICE, new AbortController().signal));
    expect(Object.keys(bar.held)).toHaveLength(22);
    await act(
      switchOn(),
      enableModule('north-m2', false),
      enterForkHeight('cutHeightMm', '1,250', true),
    );
    expect(bar.held).toMatchObject({ 'PWR;ALL': '1', 'EN;7': '0', 'FH;C': '1250', 'FH;T': '1350' });
    expect(status().advice).toBe('2 of 3 modules enabled, all reporting');

    bar.setFaults({ nakReason: 'vérin bloqué ✋' });
    await act(enableModule('north-m2', true));
    expect(status().advice).toContain('vérin bloqué ✋');

    bar.setFaults({ nakReason: null });
    bar.held['FH;C'] = '600';
    drop();
    await clock.advance(10_000);
    expect(bar.held).toMatchObject({ 'PWR;ALL': '0', 'EN;7': '0', 'FH;C': '1250' });
    expect(status().title).toBe('Switched off after reconnecting');
  },
);
