import type { KeyValueStore } from '@/services/types';

/** AsyncStorage in memory. A write that would exceed `quota` characters fails. */
export function createMemoryStorage(quota = Infinity) {
  const items = new Map<string, string>();

  const storage = {
    items,
    quota,
    /** Returns the length of all keys and values, which is how browsers count. */
    measureSize: (): number =>
      [...items].reduce((size, [key, value]) => size + key.length + value.length, 0),
    getItem: async (key: string) => items.get(key) ?? null,
    async setItem(key: string, value: string): Promise<void> {
      const growth = value.length - (items.get(key)?.length ?? -key.length);
      if (growth > 0 && storage.measureSize() + growth > storage.quota) {
        throw new Error(`Writing ${key} exceeds the quota of ${storage.quota} characters`);
      }
      items.set(key, value);
    },
    removeItem: async (key: string) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys: readonly string[]) =>
      keys.map((key): [string, string | null] => [key, items.get(key) ?? null]),
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => items.delete(key)),
  };
  return storage satisfies KeyValueStore;
}
