import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded, sessionStarted} from '../sessionSlice';
import type {QueuedOperation} from './types';

type OperationChange = Pick<QueuedOperation, 'id'> &
  Partial<
    Pick<QueuedOperation, 'status' | 'isAttempted' | 'isUndone' | 'error'>
  >;

/** The signed-in user's operations, in the order of saving. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: [] as QueuedOperation[],
  reducers: {
    /** Appends the operation, or replaces the one with its id. */
    operationSaved: (queue, {payload}: PayloadAction<QueuedOperation>) => {
      const index = queue.findIndex(({id}) => id === payload.id);
      queue[index === -1 ? queue.length : index] = payload;
    },
    operationChanged: (queue, {payload}: PayloadAction<OperationChange>) => {
      const operation = queue.find(({id}) => id === payload.id);
      if (operation) {
        Object.assign(operation, payload);
      }
    },
    operationsRemoved: (queue, {payload: ids}: PayloadAction<string[]>) =>
      queue.filter(({id}) => !ids.includes(id)),
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (_queue, {payload}) => payload.queue)
      .addCase(sessionEnded, () => []);
  },
});

export const {operationSaved, operationChanged, operationsRemoved} =
  queueSlice.actions;
