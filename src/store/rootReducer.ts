import { combineSlices } from '@reduxjs/toolkit';
import { logsSlice } from './slices/logs';
import { noticesSlice } from './slices/notices';
import { sessionsSlice } from './slices/sessions';
import { settingsSlice } from './slices/settings';

export const rootReducer = combineSlices(
  sessionsSlice,
  settingsSlice,
  logsSlice,
  noticesSlice,
);

export type AppState = ReturnType<typeof rootReducer>;
