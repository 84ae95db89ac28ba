import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountClosed } from '../core/authSlice';
import type { OutboxEntry } from './entry';

type OutboxState = {
  /** In queue order. */
  entries: OutboxEntry[];
  /** The storage keys of entries that could not be read. */
  damagedKeys: string[];
};

const initialState: OutboxState = { entries: [], damagedKeys: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entriesChanged(state, { payload }: PayloadAction<OutboxEntry[]>) {
      state.entries = payload;
    },
    damagedKeysChanged(state, { payload }: PayloadAction<string[]>) {
      state.damagedKeys = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => initialState),
});

export const { entriesChanged, damagedKeysChanged } = outboxSlice.actions;
