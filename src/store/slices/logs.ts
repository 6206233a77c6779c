import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PracticeLog } from '../../practice/practiceLog';

/** Oldest first. */
const initialState: PracticeLog[] = [];

export const logsSlice = createSlice({
  name: 'logs',
  initialState,
  reducers: {
    practiceLogged(logs, { payload }: PayloadAction<PracticeLog>) {
      logs.push(payload);
    },
    logDeleted: (logs, { payload }: PayloadAction<string>) =>
      logs.filter((log) => log.id !== payload),
    historyCleared: () => [],
  },
});

export const { practiceLogged, logDeleted, historyCleared } = logsSlice.actions;
