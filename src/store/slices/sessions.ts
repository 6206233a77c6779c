import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlanItem } from '../../practice/plan';

export interface SessionItem extends PlanItem {
  enabled: boolean;
}

export interface Session {
  id: string;
  name: string;
  items: SessionItem[];
  createdAt: string;
  updatedAt: string;
}

export const newItem = (poseId: string): SessionItem => ({
  poseId,
  durationOverrideSec: null,
  enabled: true,
});

export const enabledItems = (session: Pick<Session, 'items'>): SessionItem[] =>
  session.items.filter((item) => item.enabled);

const initialState: Session[] = [];

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState,
  reducers: {
    sessionSaved: {
      prepare: ({ id, name, items }: Pick<Session, 'id' | 'name' | 'items'>) => ({
        payload: { id, name, items, updatedAt: new Date().toISOString() },
      }),
      reducer(sessions, { payload }: PayloadAction<Omit<Session, 'createdAt'>>) {
        const existing = sessions.find((session) => session.id === payload.id);
        if (existing) {
          Object.assign(existing, payload);
        } else {
          sessions.push({ ...payload, createdAt: payload.updatedAt });
        }
      },
    },
    sessionDeleted: (sessions, { payload }: PayloadAction<string>) =>
      sessions.filter((session) => session.id !== payload),
  },
});

export const { sessionSaved, sessionDeleted } = sessionsSlice.actions;
