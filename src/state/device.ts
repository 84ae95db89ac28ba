import { shallowEqual } from 'react-redux';

import { callPublicApi } from './core/callApi';
import { type AppearanceSetting, storageFullChanged } from './core/deviceSlice';
import { writeDeviceValue } from './core/deviceValues';
import { createDeviceThunk } from './core/tasks';
import type { RootState } from './core/types';

export type { AppearanceSetting };

/** The colour scheme chosen on this device, for every account. */
export const selectAppearance = (state: RootState) => state.device.appearance ?? 'system';

/** Takes effect synchronously. */
export function setAppearance(appearance: AppearanceSetting) {
  return createDeviceThunk((device) => writeDeviceValue(device, 'appearance', appearance));
}

/** The base of share links and the operator's contact. Null until first fetched, then cached. */
export const selectServerInfo = (state: RootState) => state.device.serverInfo;

/** `startApp` dispatches this at start and on reconnect. */
export function refreshServerInfo() {
  return createDeviceThunk(async (device) => {
    const serverInfo = await callPublicApi(device, (api) => api.getServerInfo());
    if (!shallowEqual(serverInfo, selectServerInfo(device.getState()))) {
      await writeDeviceValue(device, 'serverInfo', serverInfo);
    }
  });
}

/** True from any failed write to storage until `dismissStorageFullNotice`. */
export const selectIsStorageFull = (state: RootState) => state.device.isStorageFull;

/** Hides the notice until the next failed write. */
export function dismissStorageFullNotice() {
  return storageFullChanged(false);
}
