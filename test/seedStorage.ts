import { encodeRecord, findChangedRecords } from '../src/state/persistence/records';
import { formatRecordKey } from '../src/state/persistence/storageKeys';
import type { SavedState } from '../src/state/savedState';
import type { FakeStorage } from './fakes/fakeStorage';

/** Puts `savedState` into a fresh `storage`, as if an earlier launch had written it. */
export function seedStorage(storage: FakeStorage, savedState: Partial<SavedState>): void {
  for (const [recordId, value] of findChangedRecords({}, savedState)) {
    storage.entries.set(formatRecordKey(0, recordId), encodeRecord(value));
  }
}
