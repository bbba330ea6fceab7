import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {QueuedOperation} from './queue/types';

export interface Credentials {
  userId: string;
  token: string;
}

interface SessionState {
  /** False until the stored session has been read at start-up. */
  isRestored: boolean;
  credentials: Credentials | null;
  selectedSpaceId: string | null;
}

interface StartedSession {
  credentials: Credentials;
  selectedSpaceId: string | null;
  queue: QueuedOperation[];
}

const initialState: SessionState = {
  isRestored: false,
  credentials: null,
  selectedSpaceId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, {payload}: PayloadAction<StartedSession>) => ({
      isRestored: true,
      credentials: payload.credentials,
      selectedSpaceId: payload.selectedSpaceId,
    }),
    sessionEnded: () => ({...initialState, isRestored: true}),
    spaceSelected: (state, {payload: spaceId}: PayloadAction<string>) => {
      state.selectedSpaceId = spaceId;
    },
  },
});

export const {sessionStarted, sessionEnded, spaceSelected} =
  sessionSlice.actions;
