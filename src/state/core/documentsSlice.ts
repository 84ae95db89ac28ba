import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountClosed } from './authSlice';

/** A stored document stays JSON until it is read, since its schema may be in a lazy bundle. */
type DocumentsState = Record<string, { json: string } | { value: unknown }>;

const initialState: DocumentsState = {};

export const documentsSlice = createSlice({
  name: 'documents',
  initialState,
  reducers: {
    documentsChanged(state, { payload }: PayloadAction<DocumentsState>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => initialState),
});

export const { documentsChanged } = documentsSlice.actions;
