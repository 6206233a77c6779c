import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { PracticeLog } from '../../practice/practiceLog';

/** In the order that they were practised, whatever the clock said. */
const initialState: PracticeLog[] = [];

export const logsSlice = createSlice({
  name: 'logs',
  initialState,
  reducers: {
    /** A practice is logged again as it goes on, under the same id. */
    practiceLogged(draft, { payload }: PayloadAction<PracticeLog>) {
      // Searching the draft itself would wrap every log in a proxy.
      const index = current(draft).findIndex((log) => log.id === payload.id);
      draft[index < 0 ? draft.length : index] = payload;
    },
    logDeleted: (logs, { payload }: PayloadAction<string>) =>
      logs.filter((log) => log.id !== payload),
    historyCleared: () => [],
  },
});

export const { practiceLogged, logDeleted, historyCleared } = logsSlice.actions;
