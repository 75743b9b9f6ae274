import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ImportChoice } from '@/domain/backup/importChoice';
import type { PortableBar } from '@/domain/portableBar';

export type Backup = { savedAt: string | null; bars: PortableBar[] };

export type ImportStep =
  | { name: 'noFile' }
  | { name: 'reading' | 'adding'; barsDone: number; barCount: number }
  | { name: 'added'; barCount: number }
  | { name: 'refused'; title: string; text: string }
  | { name: 'choosing'; backup: Backup; choice: ImportChoice };

type ImportState = {
  /** Counts the files picked, so that a slow read can tell that another has taken its place. */
  fileNumber: number;
  fileName: string;
  /** The damaged bar from whose card the import began. */
  mendingId: string | null;
  step: ImportStep;
};

const initialState: ImportState = {
  fileNumber: 0,
  fileName: '',
  mendingId: null,
  step: { name: 'noFile' },
};

export const importSlice = createSlice({
  name: 'backupImport',
  initialState,
  reducers: {
    filePicked: (
      state,
      { payload }: PayloadAction<Pick<ImportState, 'fileName' | 'mendingId'>>,
    ): ImportState => ({
      ...payload,
      fileNumber: state.fileNumber + 1,
      step: { name: 'reading', barsDone: 0, barCount: 0 },
    }),
    importStepReached(state, { payload }: PayloadAction<ImportStep>) {
      state.step = payload;
    },
    inclusionToggled({ step }, { payload: index }: PayloadAction<number>) {
      if (step.name === 'choosing') step.choice.included[index] = !step.choice.included[index];
    },
    replacingToggled({ step }, { payload: barId }: PayloadAction<string>) {
      if (step.name !== 'choosing') return;
      const { replacing } = step.choice;
      step.choice.replacing = replacing.includes(barId)
        ? replacing.filter((id) => id !== barId)
        : [...replacing, barId];
    },
  },
});

export const { filePicked, importStepReached, inclusionToggled, replacingToggled } =
  importSlice.actions;
