import type { KeyValueStorage } from '../../../apps/mobile/src/platform/deviceServices';

export function createMemoryStorage(
  initialValues: Record<string, string> = {},
): KeyValueStorage {
  const values = new Map(Object.entries(initialValues));
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
