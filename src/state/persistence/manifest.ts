import { z } from 'zod';

import type { Storage } from '../../services/storage';
import { parseJson } from './records';
import { MANIFEST_KEY, parseRecordKeys, type RecordLocation } from './storageKeys';

const manifestSchema = z.object({
  /** The set of records that is the current save. */
  generation: z.number().int().nonnegative(),
  /** Unreadable records of earlier generations, which are neither overwritten nor removed. */
  retainedKeys: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** The manifest of a save that has never been rewritten, and so has no stored manifest. */
export const INITIAL_MANIFEST: Manifest = { generation: 0, retainedKeys: [] };

/** Returns undefined if the stored manifest is corrupt. */
export async function readManifest(storage: Storage): Promise<Manifest | undefined> {
  const [entry] = await storage.getEntries([MANIFEST_KEY]);
  return entry ? manifestSchema.safeParse(parseJson(entry[1])).data : INITIAL_MANIFEST;
}

export function writeManifest(storage: Storage, manifest: Manifest): Promise<void> {
  return storage.setEntries([[MANIFEST_KEY, JSON.stringify(manifest)]]);
}

/** Replaces a corrupt manifest: selects the generation with most records and retains the others. */
export function inferManifest(locations: RecordLocation[]): Manifest {
  const recordCounts = new Map<number, number>([[0, 0]]);
  for (const { generation } of locations) {
    recordCounts.set(generation, (recordCounts.get(generation) ?? 0) + 1);
  }
  const [[generation]] = [...recordCounts].sort((first, second) => second[1] - first[1]);
  const retainedKeys = locations
    .filter((location) => location.generation !== generation)
    .map((location) => location.storageKey);
  return { generation, retainedKeys };
}

/** Removes the records that `manifest` does not refer to: old or partly written generations. */
export async function removeObsoleteRecords(storage: Storage, manifest: Manifest): Promise<void> {
  const obsoleteKeys = parseRecordKeys(await storage.getKeys())
    .filter(({ generation }) => generation !== manifest.generation)
    .map(({ storageKey }) => storageKey)
    .filter((storageKey) => !manifest.retainedKeys.includes(storageKey));
  if (obsoleteKeys.length > 0) {
    await storage.removeEntries(obsoleteKeys);
  }
}
