import { z } from 'zod';

import {
  SAVED_SLICE_NAMES,
  SCHEMA_VERSION,
  savedStateSchema,
  type SavedSliceName,
  type SavedState,
} from '../savedState';

/** Record values by id ('wallet', 'sessions/<key>'). An undefined value marks a removal. */
export type RecordMap = Map<string, unknown>;

type KeyedSlice = Record<string, unknown>;

export type DecodedRecord =
  { kind: 'valid'; value: unknown } | { kind: 'newerVersion' } | { kind: 'unreadable' };

const KEYED_SLICE_NAMES: readonly SavedSliceName[] = [
  'solvedPieces',
  'dailyRecords',
  'sessions',
  'seenSolutions',
];

const envelopeSchema = z.object({ schemaVersion: z.number().int(), value: z.unknown() });

/** Returns the records that differ by reference, so its cost is that of the changed slices. */
export function findChangedRecords(
  previous: Partial<SavedState>,
  current: Partial<SavedState>,
): RecordMap {
  const records: RecordMap = new Map();
  for (const name of SAVED_SLICE_NAMES) {
    if (previous[name] === current[name]) {
      continue;
    }
    if (!KEYED_SLICE_NAMES.includes(name)) {
      records.set(name, current[name]);
      continue;
    }
    const previousSlice = (previous[name] ?? {}) as KeyedSlice;
    const currentSlice = current[name] as KeyedSlice;
    for (const key of Object.keys({ ...previousSlice, ...currentSlice })) {
      if (previousSlice[key] !== currentSlice[key]) {
        records.set(`${name}/${key}`, currentSlice[key]);
      }
    }
  }
  return records;
}

/** Builds slices from records that `decodeRecord` has validated. */
export function assembleSavedState(records: RecordMap): Partial<SavedState> {
  const slices: Record<string, unknown> = {};
  for (const [recordId, value] of records) {
    const { name, key } = parseRecordId(recordId);
    slices[name] = key === undefined ? value : Object.assign(slices[name] ?? {}, { [key]: value });
  }
  return slices;
}

export function encodeRecord(value: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

export function decodeRecord(recordId: string, text: string): DecodedRecord {
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) {
    return { kind: 'unreadable' };
  }
  if (envelope.data.schemaVersion > SCHEMA_VERSION) {
    return { kind: 'newerVersion' };
  }
  const result = findRecordSchema(recordId)?.safeParse(envelope.data.value);
  return result?.success ? { kind: 'valid', value: result.data } : { kind: 'unreadable' };
}

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseRecordId(recordId: string): { name: string; key?: string } {
  const [name, ...keyParts] = recordId.split('/');
  return { name, key: keyParts.length > 0 ? keyParts.join('/') : undefined };
}

function findRecordSchema(recordId: string): z.ZodType | undefined {
  const { name, key } = parseRecordId(recordId);
  const sliceName = SAVED_SLICE_NAMES.find((candidate) => candidate === name);
  if (sliceName === undefined || KEYED_SLICE_NAMES.includes(sliceName) !== (key !== undefined)) {
    return undefined;
  }
  const sliceSchema: z.ZodType = savedStateSchema.shape[sliceName];
  return key === undefined
    ? sliceSchema
    : (sliceSchema as z.ZodRecord<z.ZodString, z.ZodType>).valueType;
}
