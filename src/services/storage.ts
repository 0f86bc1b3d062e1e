export type StorageEntry = [key: string, value: string];

/** Durable key-value storage. Every method rejects on failure, and no batch is assumed atomic. */
export interface Storage {
  getKeys(): Promise<string[]>;
  /** Returns the entries of the `keys` that exist. */
  getEntries(keys: string[]): Promise<StorageEntry[]>;
  setEntries(entries: StorageEntry[]): Promise<void>;
  removeEntries(keys: string[]): Promise<void>;
}
