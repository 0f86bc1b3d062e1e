import type { Storage } from '../../src/services/storage';

export interface FailableStorage extends Storage {
  areWritesFailing: boolean;
}

export function createFailableStorage(baseStorage: Storage): FailableStorage {
  function rejectWrite(): Promise<void> {
    return Promise.reject(new Error('Write rejected: areWritesFailing is true'));
  }

  const storage: FailableStorage = {
    ...baseStorage,
    areWritesFailing: false,
    setEntries: (entries) =>
      storage.areWritesFailing ? rejectWrite() : baseStorage.setEntries(entries),
    removeEntries: (keys) =>
      storage.areWritesFailing ? rejectWrite() : baseStorage.removeEntries(keys),
  };
  return storage;
}
