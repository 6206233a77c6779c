import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { historyCleared } from './logs';

interface Notices {
  saveFailed: boolean;
  /** Something that couldn't be opened is still stored, and "Clear all" would erase it. */
  hasSetAside: boolean;
  /** The names of sessions that lost poses at launch. */
  trimmedSessions: string[];
}

const initialState: Notices = {
  saveFailed: false,
  hasSetAside: false,
  trimmedSessions: [],
};

/** What the user has to be told about their data. It is never stored. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    saveSettled(notices, { payload: saved }: PayloadAction<boolean>) {
      notices.saveFailed = !saved;
    },
    dataSetAside(notices) {
      notices.hasSetAside = true;
    },
    sessionTrimmed(notices, { payload: name }: PayloadAction<string>) {
      notices.trimmedSessions.push(name);
    },
    trimNoticeDismissed(notices) {
      notices.trimmedSessions = [];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(historyCleared, (notices) => {
      notices.hasSetAside = false;
    }),
});

export const { saveSettled, dataSetAside, sessionTrimmed, trimNoticeDismissed } =
  noticesSlice.actions;
