import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { findPose } from '../poses/library';
import type { AppState } from './rootReducer';
import { historyCleared } from './slices/logs';
import { sessionTrimmed } from './slices/notices';
import { sessionSaved } from './slices/sessions';

export interface Persistence {
  save(): Promise<boolean>;
  eraseSetAsideOnNextSave(): void;
}

type Thunk<Result> = ThunkAction<Result, AppState, Persistence, UnknownAction>;

/** Writes whatever isn't stored yet, and resolves with whether that worked. */
export const ensureSaved: Thunk<Promise<boolean>> = (_dispatch, _getState, persistence) =>
  persistence.save();

export const clearHistory: Thunk<void> = (dispatch, _getState, persistence) => {
  persistence.eraseSetAsideOnNextSave();
  dispatch(historyCleared());
};

export const dropUnknownPoses: Thunk<void> = (dispatch, getState) => {
  for (const session of getState().sessions) {
    const items = session.items.filter((item) => findPose(item.poseId));
    if (items.length < session.items.length) {
      dispatch(sessionSaved({ ...session, items }));
      dispatch(sessionTrimmed(session.name));
    }
  }
};
