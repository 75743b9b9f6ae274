import { BarDatabase } from '@/db/barDatabase';
import { SimulatedBar } from '@/dev/bar/simulatedBar';
import { SimulatedLink } from '@/dev/bar/simulatedLink';
import { createSimulatedRadio } from '@/dev/bar/simulatedRadio';
import type { BarConfig } from '@/domain/schemas';
import type { Clock } from '@/link/clock';
import { loadBars } from '@/redux/barThunks';
import { createAppStore } from '@/redux/store';

import { FakeClock } from './fakeClock';
import { MemoryStorage } from './memoryStorage';
import { recordedFeedback } from './recordedFeedback';
import { standInPhone } from './standInPhone';

export async function storageWith(...configs: BarConfig[]) {
  const storage = new MemoryStorage();
  await new BarDatabase(storage).save(configs);
  return new MemoryStorage(storage.values);
}

/** Opens the real store on what is stored. `appClock` can give the app a clock unlike the bar's. */
export async function launch(
  storage: MemoryStorage,
  addresses: number[] = [],
  appClock = (clock: Clock) => clock,
) {
  const clock = new FakeClock();
  const bar = new SimulatedBar(clock, addresses);
  const link = new SimulatedLink(clock, bar);
  const feedback = recordedFeedback();
  const phone = standInPhone(clock);
  const store = createAppStore({
    ...phone,
    link,
    radio: createSimulatedRadio(bar),
    storage,
    clock: appClock(clock),
    feedback,
  });
  await store.dispatch(loadBars());
  return {
    ...phone,
    clock,
    bar,
    link,
    feedback,
    toasts: feedback.toasts,
    store,
    dispatch: store.dispatch,
    bars: () => store.getState().bars,
  };
}
