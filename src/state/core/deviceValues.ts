import { decodeCacheValue, encodeCacheValue } from '../storage/cacheEncoding';
import { DEVICE_KEYS } from '../storage/keys';
import { type DeviceValues, deviceValuesChanged } from './deviceSlice';
import type { DeviceScope } from './types';

export async function loadDeviceValues(scope: DeviceScope): Promise<void> {
  const textByKey = new Map(await scope.storage.readItems(Object.values(DEVICE_KEYS)));
  scope.dispatch(
    deviceValuesChanged({
      appearance: decodeCacheValue(textByKey.get(DEVICE_KEYS.appearance)),
      serverInfo: decodeCacheValue(textByKey.get(DEVICE_KEYS.serverInfo)),
      catalogue: decodeCacheValue(textByKey.get(DEVICE_KEYS.catalogue)),
    }),
  );
}

/** Updates the store synchronously, then storage. */
export function writeDeviceValue<Name extends keyof DeviceValues>(
  scope: DeviceScope,
  name: Name,
  value: DeviceValues[Name],
): Promise<void> {
  scope.dispatch(deviceValuesChanged({ [name]: value }));
  return scope.storage.writeItem(DEVICE_KEYS[name], encodeCacheValue(value));
}
