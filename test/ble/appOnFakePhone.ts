import { SimulatedBar } from '@/dev/bar/simulatedBar';
import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';
import { loadBars } from '@/redux/barThunks';
import { connectBar } from '@/redux/connectThunks';
import { selectStatus } from '@/redux/notices';
import { createAppStore } from '@/redux/store';

import { FakeClock } from '../support/fakeClock';
import { storageWith } from '../support/launch';
import { recordedFeedback } from '../support/recordedFeedback';
import { barWith } from '../support/sampleConfigs';
import { standInPhone } from '../support/standInPhone';
import { createFakeBluetooth, type PhoneName } from './fakeBluetooth';

/** The real store, link and adapter on a fake of the library, with a stored bar of three modules. */
export async function appOnFakePhone(phone: PhoneName, seed?: number) {
  const clock = new FakeClock();
  const bar = new SimulatedBar(clock, [11, 7, 23]);
  const { link, radio, manager, drop } = createFakeBluetooth(clock, bar, { phone, seed });
  const services = standInPhone(clock);
  manager.pairing.appStates.add((state) => {
    if (state !== 'inactive') services.screen.changes.emit(state === 'active');
  });
  const storage = await storageWith(barWith(bar.addresses));
  const feedback = recordedFeedback();
  const store = createAppStore({ ...services, link, radio, storage, clock, feedback });
  await store.dispatch(loadBars());

  return {
    clock,
    bar,
    manager,
    drop,
    store,
    linkReport: () => store.getState().live.link,
    status: () => selectStatus(store.getState()),
    async act(...thunks) {
      for (const thunk of thunks) {
        store.dispatch(thunk);
        await clock.advance(4000);
      }
    },
    async connect(ms = 4000) {
      void store.dispatch(connectBar('north', SIMULATED_DEVICE, new AbortController().signal));
      await clock.advance(ms);
    },
  };
}
