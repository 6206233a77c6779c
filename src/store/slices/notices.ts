import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Notices {
  saveFailed: boolean;
  /** The names of sessions that lost poses at launch. */
  trimmedSessions: string[];
}

const initialState: Notices = { saveFailed: false, trimmedSessions: [] };

/** What the user has to be told about their data. It is never stored. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    saveSettled(notices, { payload: saved }: PayloadAction<boolean>) {
      notices.saveFailed = !saved;
    },
    sessionTrimmed(notices, { payload: name }: PayloadAction<string>) {
      notices.trimmedSessions.push(name);
    },
    trimNoticeDismissed(notices) {
      notices.trimmedSessions = [];
    },
  },
});

export const { saveSettled, sessionTrimmed, trimNoticeDismissed } = noticesSlice.actions;
