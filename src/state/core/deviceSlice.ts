import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { Exercise } from '@/domain/exercises/exercise';
import type { ServerInfo } from '@/domain/responses';

export type AppearanceSetting = 'system' | 'light' | 'dark';

/** The values that all accounts on the device share, each under its own storage key. */
export type DeviceValues = {
  appearance: AppearanceSetting | null;
  serverInfo: ServerInfo | null;
  catalogue: { version: string; exercises: Exercise[] } | null;
};

type DeviceState = DeviceValues & {
  /** `unreachable` means that the device has a network, but the last request got no reply. */
  network: 'online' | 'unreachable' | 'disconnected';
  isStorageFull: boolean;
};

const initialState: DeviceState = {
  appearance: null,
  serverInfo: null,
  catalogue: null,
  network: 'online',
  isStorageFull: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceValuesChanged(state, { payload }: PayloadAction<Partial<DeviceValues>>) {
      // A shallow freeze keeps Immer from traversing every exercise.
      freeze(payload.catalogue);
      Object.assign(state, payload);
    },
    networkChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.network = isConnected ? 'online' : 'disconnected';
    },
    requestSettled(state, { payload }: PayloadAction<{ hasReply: boolean }>) {
      if (payload.hasReply) {
        state.network = 'online';
      } else if (state.network === 'online') {
        state.network = 'unreachable';
      }
    },
    storageFullChanged(state, { payload }: PayloadAction<boolean>) {
      state.isStorageFull = payload;
    },
  },
});

export const { deviceValuesChanged, networkChanged, requestSettled, storageFullChanged } =
  deviceSlice.actions;
