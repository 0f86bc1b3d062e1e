export const MANIFEST_KEY = 'manifest';

const RECORD_KEY_PATTERN = /^save\/(\d+)\/(.+)$/;

export interface RecordLocation {
  storageKey: string;
  generation: number;
  recordId: string;
}

export function formatRecordKey(generation: number, recordId: string): string {
  return `save/${generation}/${recordId}`;
}

/** Returns the location of each record among `storageKeys`, and ignores other keys. */
export function parseRecordKeys(storageKeys: string[]): RecordLocation[] {
  return storageKeys.flatMap((storageKey) => {
    const match = RECORD_KEY_PATTERN.exec(storageKey);
    return match ? [{ storageKey, generation: Number(match[1]), recordId: match[2] }] : [];
  });
}
