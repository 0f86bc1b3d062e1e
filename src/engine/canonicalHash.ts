import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

import { getReversed, transposeRows } from './arrays';

type ShapeItem = number | string;

/**
 * A solution as the player sees it; the kind selects its symmetries. A board of edges or regions
 * draws them on a grid of double resolution, so that no item encodes a direction or a label.
 */
export type SolutionShape =
  | { readonly kind: 'grid'; readonly rows: readonly (readonly ShapeItem[])[] }
  | { readonly kind: 'sequence' | 'ring' | 'set'; readonly items: readonly ShapeItem[] };

const HASH_LENGTH = 16;

function listSymmetricForms(shape: SolutionShape): unknown[] {
  switch (shape.kind) {
    case 'grid':
      return [shape.rows, transposeRows(shape.rows)]
        .flatMap((rows) => [rows, getReversed(rows)])
        .flatMap((rows) => [rows, rows.map(getReversed)]);
    case 'sequence':
      return [shape.items, getReversed(shape.items)];
    case 'ring':
      return [shape.items, getReversed(shape.items)].flatMap((items) =>
        items.map((_, start) => [...items.slice(start), ...items.slice(0, start)]),
      );
    case 'set':
      return [shape.items.map(String).sort()];
  }
}

/** Digests the type id and the minimum serialization over all rotations and reflections. */
export function getCanonicalHash(typeId: string, shape: SolutionShape): string {
  const [minimumForm] = listSymmetricForms(shape)
    .map((form) => JSON.stringify(form))
    .sort();
  return bytesToHex(sha256(`${typeId}:${minimumForm}`)).slice(0, HASH_LENGTH);
}
