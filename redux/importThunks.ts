import { BACKUP_MAX_BYTES } from '@/domain/backup/format';
import { firstChoice } from '@/domain/backup/importChoice';
import { openBackup, readBackupBar } from '@/domain/backup/read';
import { BackupRefusal, cannotOpen, tooLarge } from '@/domain/backup/refusals';
import type { Clock } from '@/link/clock';
import type { PickedFile } from '@/phone/services';
import { countOf } from '@/utils/words';

import { addCopies } from './copyThunks';
import { type Backup, filePicked, type ImportStep, importStepReached } from './importSlice';
import { selectConfigs } from './selectors';
import type { AppThunk } from './types';

const BARS_PER_REDRAW = 10;

type ShowProgress = (barsDone: number, barCount: number) => Promise<void>;

/** Shows the progress every few bars, and then lets the screen draw and the link run. */
function progressOf(
  name: 'reading' | 'adding',
  show: (step: ImportStep) => void,
  clock: Clock,
): ShowProgress {
  let barsShown = 0;
  return async (barsDone, barCount) => {
    if (barsDone < barsShown + BARS_PER_REDRAW) return;
    barsShown = barsDone;
    show({ name, barsDone, barCount });
    await new Promise<void>((resolve) => clock.after(0, resolve));
  };
}

async function readBackupFile(file: PickedFile, showProgress: ShowProgress): Promise<Backup> {
  if (file.size > BACKUP_MAX_BYTES) throw tooLarge();
  const text = await file.readText();
  // Some file providers report no size.
  if (text.length > BACKUP_MAX_BYTES) throw tooLarge();
  const { savedAt, bars: entries } = openBackup(text);
  const bars = [];
  for (const [index, entry] of entries.entries()) {
    bars.push(readBackupBar(entry, index));
    await showProgress(bars.length, entries.length);
  }
  return { savedAt, bars };
}

const previewBackup =
  (file: PickedFile, mendingId: string | null): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    dispatch(filePicked({ fileName: file.name, mendingId }));
    const { fileNumber } = getState().backupImport;
    const show = (step: ImportStep) => {
      if (getState().backupImport.fileNumber === fileNumber) dispatch(importStepReached(step));
    };
    try {
      const backup = await readBackupFile(file, progressOf('reading', show, clock));
      const soundNames = selectConfigs(getState()).map(({ bar }) => bar.name);
      const choice = firstChoice(backup.bars, soundNames, getState().bars.damaged, mendingId);
      show({ name: 'choosing', backup, choice });
    } catch (error) {
      const { title, message } = error instanceof BackupRefusal ? error : cannotOpen();
      show({ name: 'refused', title, text: message });
    }
  };

/**
 * Lets the user pick a file, and starts to read it. `mendingId` is a damaged bar that it is to
 * replace. Resolves with whether the Import screen has anything to show.
 */
export const pickBackup =
  (mendingId: string | null = null): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { files, feedback }) => {
    if (getState().backupImport.step.name === 'adding') return true;
    try {
      const file = await files.pick();
      if (file) void dispatch(previewBackup(file, mendingId));
      return file !== null;
    } catch {
      feedback.toast('alarm', 'Could not open the phone’s files. Try again.');
      return false;
    }
  };

/** Adds the bars that are chosen in the preview. Resolves with whether it did. */
export const importChosenBars =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { clock, feedback }) => {
    const { step } = getState().backupImport;
    if (step.name !== 'choosing' || !step.choice.included.includes(true)) return false;
    const bars = step.backup.bars.filter((_, index) => step.choice.included[index]);
    const show = (next: ImportStep) => dispatch(importStepReached(next));

    show({ name: 'adding', barsDone: 0, barCount: bars.length });
    const showProgress = progressOf('adding', show, clock);
    const firstId = await dispatch(
      addCopies(bars, step.choice.replacing, (fractionDone) =>
        showProgress(Math.round(fractionDone * bars.length), bars.length),
      ),
    );
    if (firstId === null) {
      show(step);
      feedback.toast('alarm', 'Nothing was added. The phone’s storage may be full.');
      return false;
    }
    show({ name: 'added', barCount: bars.length });
    feedback.toast('info', `Added ${countOf(bars.length, 'bar')}.`);
    return true;
  };
