import type { KeyValueStore } from '@/db/keyValueStore';

const PREFIX = 'simulator/';

/** One installed build serves both entries, and trying things out must not change a real bar's settings. */
export const separateStorage = (store: KeyValueStore): KeyValueStore => ({
  getAllKeys: async () =>
    (await store.getAllKeys()).flatMap((key) =>
      key.startsWith(PREFIX) ? key.slice(PREFIX.length) : [],
    ),
  multiGet: async (keys) =>
    (await store.multiGet(keys.map((key) => PREFIX + key))).map(
      ([key, value]) => [key.slice(PREFIX.length), value] as const,
    ),
  setItem: (key, value) => store.setItem(PREFIX + key, value),
  removeItem: (key) => store.removeItem(PREFIX + key),
});
