import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CameraFacing } from '../../services/camera';

/** The steps offered for both the speed and the voice rate. */
export const RATES = [0.5, 0.75, 1, 1.25, 1.5];

export interface Settings {
  speed: number;
  voiceOn: boolean;
  voiceRate: number;
  cameraFacing: CameraFacing;
  overlayOn: boolean;
  safetyAcceptedAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  speed: 1,
  voiceOn: true,
  voiceRate: 1,
  cameraFacing: 'front',
  overlayOn: true,
  safetyAcceptedAt: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
