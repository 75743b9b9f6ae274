// Copies of bars: into a backup file, and as new bars on this phone.
import { format } from 'date-fns/format';
import { v4 as uuid } from 'uuid';

import type { OnProgress } from '@/db/journaledStore';
import { BACKUP_MAX_BARS, writeBackup } from '@/domain/backup/format';
import { freeNames } from '@/domain/backup/importChoice';
import { fromPortableBar, type PortableBar, toPortableBar } from '@/domain/portableBar';

import { barsAdded, writeEnded } from './barsSlice';
import { selectConfig, selectConfigs } from './selectors';
import { barChosen } from './setupSlice';
import type { AppThunk, RootState } from './types';

/** The names that a new bar cannot have, once the damaged bars in `replacing` are gone. */
export const selectNamesKept = (state: RootState, replacing: string[]): string[] => [
  ...selectConfigs(state).map(({ bar }) => bar.name),
  ...state.bars.damaged.flatMap(({ id, name }) => (replacing.includes(id) ? [] : (name ?? []))),
];

/** Adds all of them under free names, or none. Resolves with the id of the first, or null. */
export const addCopies =
  (
    bars: PortableBar[],
    replacing: string[] = [],
    onProgress?: OnProgress,
  ): AppThunk<Promise<string | null>> =>
  async (dispatch, getState, { database, clock }) => {
    const names = freeNames(
      bars.map(({ name }) => name),
      selectNamesKept(getState(), replacing),
    );
    // Bars are listed by the time they were made, so each is a millisecond after the one before.
    const now = clock.wallTime();
    const configs = bars.map((bar, index) =>
      fromPortableBar(
        { ...bar, name: names[index] ?? bar.name },
        () => uuid(),
        new Date(now + index).toISOString(),
      ),
    );
    try {
      // Not through the BarWriter, where a tap on Control would have to wait for a long import.
      await database.save(configs, { replacing, onProgress });
    } catch {
      dispatch(writeEnded(false));
      return null;
    }
    dispatch(writeEnded(true));
    dispatch(barsAdded({ configs, replacing }));
    const firstId = configs[0]?.bar.id ?? null;
    if (firstId) dispatch(barChosen(firstId));
    return firstId;
  };

/** Resolves with the copy's id, or null if it could not be stored. */
export const duplicateBar =
  (barId: string): AppThunk<Promise<string | null>> =>
  async (dispatch, getState, { feedback }) => {
    const original = selectConfig(getState(), barId);
    if (!original) return null;
    const copyId = await dispatch(addCopies([toPortableBar(original)]));
    const copy = selectConfig(getState(), copyId);
    if (copy) feedback.toast('info', `Added ${copy.bar.name}. It is not paired yet.`);
    else feedback.toast('alarm', 'Could not duplicate. The phone’s storage may be full.');
    return copyId;
  };

/** Offers one bar, or all of them, as a file in the share sheet. */
export const saveBackup =
  (barId: string | null = null): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { files, feedback, clock }) => {
    const only = selectConfig(getState(), barId);
    const configs = only ? [only] : selectConfigs(getState());
    if (configs.length > BACKUP_MAX_BARS) {
      const advice = 'Delete some, or save each from its editor.';
      return feedback.toast('alarm', `A backup holds ${BACKUP_MAX_BARS} bars at most. ${advice}`);
    }
    const now = new Date(clock.wallTime());
    const words = only?.bar.name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['backup'];
    const fileName = `${['Tasselhand', ...words, format(now, 'yyyy-MM-dd')].join('-')}.json`;
    try {
      // The share sheet does not tell whether the file was sent, so success has no message.
      await files.share(fileName, writeBackup(configs, now), 'application/json');
    } catch {
      feedback.toast('alarm', 'Could not share the backup. The phone’s storage may be full.');
    }
  };
