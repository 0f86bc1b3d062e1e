import { describeError } from '../../services/describeError';
import type { Services } from '../../services/services';
import type { Storage, StorageEntry } from '../../services/storage';
import type { SavedState } from '../savedState';
import { inferManifest, readManifest, removeObsoleteRecords, type Manifest } from './manifest';
import { assembleSavedState, decodeRecord, type RecordMap } from './records';
import { MANIFEST_KEY, parseRecordKeys } from './storageKeys';

export interface LoadedSave {
  savedState: Partial<SavedState>;
  manifest: Manifest;
  unreadableKeys: string[];
  /** True if the save must move to a new generation before anything else is written. */
  requiresRewrite: boolean;
}

export type LoadResult =
  { kind: 'loaded'; save: LoadedSave } | { kind: 'newerVersion' } | { kind: 'storageUnavailable' };

type LoadServices = Pick<Services, 'storage' | 'monitoring'>;

/** Reads and validates the save. Storage is unchanged unless the result is `loaded`. */
export async function loadSave(services: LoadServices): Promise<LoadResult> {
  try {
    return await readSave(services);
  } catch (error) {
    services.monitoring.reportEvent('recordUnreadable', describeError(error));
    return { kind: 'storageUnavailable' };
  }
}

async function readSave({ storage, monitoring }: LoadServices): Promise<LoadResult> {
  const allLocations = parseRecordKeys(await storage.getKeys());
  const storedManifest = await readManifest(storage);
  const manifest = storedManifest ?? inferManifest(allLocations);
  const locations = allLocations.filter(({ generation }) => generation === manifest.generation);
  const texts = new Map(
    await readEntries(
      storage,
      locations.map(({ storageKey }) => storageKey),
    ),
  );

  const records: RecordMap = new Map();
  const unreadableKeys: string[] = [];
  for (const { storageKey, recordId } of locations) {
    const record = decodeRecord(recordId, texts.get(storageKey) ?? '');
    if (record.kind === 'newerVersion') {
      return { kind: 'newerVersion' };
    }
    if (record.kind === 'valid') {
      records.set(recordId, record.value);
    } else {
      unreadableKeys.push(storageKey);
    }
  }

  for (const storageKey of unreadableKeys) {
    monitoring.reportEvent('recordUnreadable', { storageKey });
  }
  if (storedManifest === undefined) {
    monitoring.reportEvent('recordUnreadable', { storageKey: MANIFEST_KEY });
  }
  if (allLocations.length > locations.length) {
    await removeObsoleteRecords(storage, manifest).catch((error: unknown) =>
      monitoring.reportEvent('recordWriteFailed', describeError(error)),
    );
  }
  const requiresRewrite = unreadableKeys.length > 0 || storedManifest === undefined;
  const savedState = assembleSavedState(records);
  return { kind: 'loaded', save: { savedState, manifest, unreadableKeys, requiresRewrite } };
}

/**
 * Reads `keys` and omits those that fail: on Android one oversized row fails a whole batch.
 * Rejects if every key fails, because the fault is then in the storage and not in a record.
 */
async function readEntries(storage: Storage, keys: string[]): Promise<StorageEntry[]> {
  try {
    return await storage.getEntries(keys);
  } catch (batchError) {
    const entries: StorageEntry[] = [];
    for (const key of keys) {
      entries.push(...(await storage.getEntries([key]).catch(() => [])));
    }
    if (entries.length === 0) {
      throw batchError;
    }
    return entries;
  }
}
