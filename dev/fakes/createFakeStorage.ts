import type { KeyValueStorage } from '../../src/types/services';

/** Android's CursorWindow cannot hold a larger row. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  rows: Map<string, string>;
}

export function createFakeStorage(initialRows: Iterable<[string, string]> = []): FakeStorage {
  const rows = new Map(initialRows);
  return {
    rows,
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => {
      const byteCount = Buffer.byteLength(value);
      if (byteCount > MAX_ROW_BYTES) {
        throw new Error(
          `Row too large: key=${key}, byteCount=${byteCount}, maximum=${MAX_ROW_BYTES}`,
        );
      }
      rows.set(key, value);
    },
    removeItem: async (key) => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
  };
}
