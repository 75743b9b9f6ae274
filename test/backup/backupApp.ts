import { writeBackup } from '@/domain/backup/format';
import type { BarConfig } from '@/domain/schemas';
import { importChosenBars, pickBackup } from '@/redux/importThunks';
import { selectConfigs } from '@/redux/selectors';

import { launch } from '../support/launch';
import { MemoryStorage } from '../support/memoryStorage';

export const backupOf = (...configs: BarConfig[]) => writeBackup(configs, new Date(0));

/** Everything that a copy must share with its original. */
export function essenceOf({ bar, modules, profiles, timings, assignments }: BarConfig) {
  return {
    bar: { ...bar, id: 0, deviceId: 0, deviceName: 0, lastUsedAt: 0, createdAt: 0 },
    modules: modules.map((module) => ({ ...module, id: 0, lastSeenAt: 0 })),
    profiles,
    timings,
    assignments: Object.entries(assignments).map(([name, moduleId]) => [
      name,
      modules.findIndex(({ id }) => id === moduleId),
    ]),
  };
}

/** The real store, with the steps of an import as the screens take them. */
export async function backupApp(storage = new MemoryStorage()) {
  const app = await launch(storage);
  const step = () => app.store.getState().backupImport.step;
  const configs = () => selectConfigs(app.store.getState());
  return {
    ...app,
    storage,
    step,
    configs,
    names: () => configs().map(({ bar }) => bar.name),
    async pick(text: string, { size, mendingId }: { size?: number; mendingId?: string } = {}) {
      app.files.chosen = { name: 'attachment.bin', text, size };
      await app.dispatch(pickBackup(mendingId));
      await app.clock.advance();
      return step();
    },
    async add() {
      const adding = app.dispatch(importChosenBars());
      await app.clock.advance();
      return Promise.race([adding, 'unsettled']);
    },
  };
}
