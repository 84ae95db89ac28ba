import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountClosed } from '../core/authSlice';
import type { OutboxEntry } from './entry';

type OutboxState = {
  /** In queue order. */
  entries: OutboxEntry[];
  /** The storage keys of entries that could not be read. */
  corruptKeys: string[];
};

const initialState: OutboxState = { entries: [], corruptKeys: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entriesChanged(state, { payload }: PayloadAction<OutboxEntry[]>) {
      state.entries = payload;
    },
    corruptKeysChanged(state, { payload }: PayloadAction<string[]>) {
      state.corruptKeys = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => initialState),
});

export const { entriesChanged, corruptKeysChanged } = outboxSlice.actions;
