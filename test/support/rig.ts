import { BarDatabase } from '@/db/barDatabase';
import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';
import type { BarConfig } from '@/domain/schemas';
import { connectBar } from '@/redux/connectThunks';
import { switchOn } from '@/redux/controlThunks';
import { selectOpenAlerts, selectStatus } from '@/redux/notices';
import { selectPending } from '@/redux/selectors';

import { launch, storageWith } from './launch';
import { MemoryStorage } from './memoryStorage';
import { barWith } from './sampleConfigs';

export { barWith, upTo } from './sampleConfigs';

/** What a fresh launch would read. */
export const readStored = (storage: MemoryStorage) =>
  new BarDatabase(new MemoryStorage(new Map(storage.values))).loadAll();

/** The real store and link layer, with a simulated bar whose addresses are unlike its positions. */
export async function createRig(
  config = barWith([11, 7, 23]),
  appClock?: Parameters<typeof launch>[2],
) {
  const barId = config.bar.id;
  const storage = await storageWith(config);
  const addresses = config.modules.map(({ address }) => address);
  const app = await launch(storage, addresses, appClock);
  const { clock, link, store } = app;

  let unreadFrom = 0;
  const rig = {
    ...app,
    barId,
    storage,
    live: () => store.getState().live,
    shown: () => store.getState().bars.configs[barId]!,
    stored: async () =>
      (await readStored(storage)).find(
        (entry) => 'bar' in entry && entry.bar.id === barId,
      ) as BarConfig,
    status: () => selectStatus(store.getState()),
    alerts: () => selectOpenAlerts(store.getState()),
    isPending: (key: string) => selectPending(store.getState(), barId, key),
    /** Delivers a frame as if the bar had sent it. */
    hear: (frame: string) => link.frames.emit(frame),
    /** The commands written since the last look, with their numbers and times. */
    writes() {
      const lines = link.traffic.filter(
        ({ id, from, frame }) => id >= unreadFrom && from === 'app' && frame !== 'PING',
      );
      unreadFrom = (link.traffic.at(-1)?.id ?? -1) + 1;
      return lines.map(({ at, frame }) => ({ at, frame, sequence: parseInt(frame.slice(1), 10) }));
    },
    sent: () => rig.writes().map(({ frame }) => frame.replace(/^#\d+ /, '')),
    /** Dispatches, and lets time pass. */
    async act(thunk, ms = 500) {
      const result = store.dispatch(thunk);
      await clock.advance(ms);
      return Promise.race([result, 'unsettled']);
    },
    connect: (ms = 2000) =>
      rig.act(connectBar(barId, SIMULATED_DEVICE, new AbortController().signal), ms),
  };
  return rig;
}

export async function connectedRig(config?: BarConfig) {
  const rig = await createRig(config);
  await rig.connect();
  rig.sent();
  return rig;
}

export async function runningRig(config?: BarConfig) {
  const rig = await connectedRig(config);
  await rig.act(switchOn());
  rig.sent();
  return rig;
}
