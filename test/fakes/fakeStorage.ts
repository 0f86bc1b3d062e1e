import type { Storage, StorageEntry } from '../../src/services/storage';

export interface FakeStorage extends Storage {
  readonly entries: Map<string, string>;
  /** Every key that was set or removed, in order. */
  readonly writtenKeys: string[];
  /** Reading any of these keys rejects, as an oversized row does on Android. */
  readonly failingReadKeys: Set<string>;
  /** How many more keys can be set or removed. At 0 writes reject, even within a batch. */
  remainingWriteCount: number;
}

export function createFakeStorage(initialEntries: Iterable<StorageEntry> = []): FakeStorage {
  function recordWrite(key: string): void {
    if (storage.remainingWriteCount <= 0) {
      throw new Error(`Cannot write key "${key}": remainingWriteCount is 0`);
    }
    storage.remainingWriteCount -= 1;
    storage.writtenKeys.push(key);
  }

  const storage: FakeStorage = {
    entries: new Map(initialEntries),
    writtenKeys: [],
    failingReadKeys: new Set(),
    remainingWriteCount: Infinity,
    getKeys: async () => [...storage.entries.keys()],
    async getEntries(keys) {
      const failingKey = keys.find((key) => storage.failingReadKeys.has(key));
      if (failingKey !== undefined) {
        throw new Error(`Cannot read key "${failingKey}": it is in failingReadKeys`);
      }
      return keys.flatMap((key): StorageEntry[] => {
        const value = storage.entries.get(key);
        return value === undefined ? [] : [[key, value]];
      });
    },
    async setEntries(entries) {
      for (const [key, value] of entries) {
        recordWrite(key);
        storage.entries.set(key, value);
      }
    },
    async removeEntries(keys) {
      for (const key of keys) {
        recordWrite(key);
        storage.entries.delete(key);
      }
    },
  };
  return storage;
}
