import type { KeyValueStore } from '@/services/types';

import { createMutex } from '../core/concurrency';
import { findKeyToEvict } from './keys';

export class StorageFullError extends Error {
  constructor(cause: unknown) {
    super('A write to device storage failed', { cause });
    this.name = 'StorageFullError';
  }
}

/** Runs operations on `store` in call order, and evicts cached partitions when a write fails. */
export function createDeviceStorage(store: KeyValueStore) {
  const runExclusive = createMutex();

  async function writeWithEviction(key: string, text: string): Promise<void> {
    try {
      await store.setItem(key, text);
    } catch (error) {
      const evictedKey = findKeyToEvict(await store.getAllKeys(), key);
      if (evictedKey === undefined) {
        throw error;
      }
      await store.removeItem(evictedKey);
      if (evictedKey !== key) {
        await writeWithEviction(key, text);
      }
    }
  }

  return {
    listKeys: (prefix: string) =>
      runExclusive(async () => (await store.getAllKeys()).filter((key) => key.startsWith(prefix))),
    readItem: (key: string) => runExclusive(() => store.getItem(key)),
    readItems: (keys: string[]) =>
      runExclusive(async () => (keys.length > 0 ? store.multiGet(keys) : [])),
    /** Rejects with StorageFullError. */
    writeItem: (key: string, text: string) =>
      runExclusive(() => writeWithEviction(key, text)).catch((error: unknown) => {
        throw new StorageFullError(error);
      }),
    removeItems: (keys: string[]) =>
      runExclusive(async () => (keys.length > 0 ? store.multiRemove(keys) : undefined)),
  };
}

export type DeviceStorage = ReturnType<typeof createDeviceStorage>;
