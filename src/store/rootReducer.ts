import { combineSlices } from '@reduxjs/toolkit';
import { logsSlice } from './slices/logs';
import { sessionsSlice } from './slices/sessions';
import { settingsSlice } from './slices/settings';

export const rootReducer = combineSlices(sessionsSlice, settingsSlice, logsSlice);

export type AppState = ReturnType<typeof rootReducer>;
