import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  /** Null follows the device's language. */
  language: z.enum(['en', 'fil']).nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = {theme: 'system', language: null};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      {payload}: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...payload}),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
