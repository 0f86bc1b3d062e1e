import { createNextState } from '@reduxjs/toolkit';

import type { Variant } from './puzzleType';

export const KEYSTONE_TYPE_ID = 'keystone';

export type JsonPath = readonly (string | number)[];

/** An answer token of an earlier piece, or an output cell of the previous layer. */
export type InputSource =
  | { readonly kind: 'token'; readonly dayIndex: number }
  | { readonly kind: 'carry'; readonly outputIndex: number };

/** A given that a layer receives. Exactly one of `cell` and `clue` locates it on the board. */
export interface LayerInput {
  readonly source: InputSource;
  /** Where the value goes in the layer's givens, which store null there. */
  readonly path: JsonPath;
  /** Added to the source's value, for a slot that counts from another origin. */
  readonly offset: number;
  readonly cell?: number;
  readonly clue?: number;
}

export interface StoredLayer {
  readonly typeId: string;
  readonly givens: unknown;
  readonly entryCellCount: number;
  readonly inputs: readonly LayerInput[];
  /** The cells whose values feed the next layer, lettered A, B, C on the board. */
  readonly outputCells: readonly number[];
  /** What the outputs become in the next layer. */
  readonly outputKind?: 'number' | 'sign' | 'lord' | 'direction';
}

export interface KeystoneGivens {
  readonly layers: readonly StoredLayer[];
}

/** A playable board: `givens` holds its inputs, and `inputValues` what each source supplied. */
export interface Layer extends StoredLayer {
  readonly solution: readonly number[];
  readonly inputValues: readonly number[];
}

/** Returns a copy of `json` with `value` at `path`. */
export function setJsonValue<T>(json: T, path: JsonPath, value: unknown): T {
  return createNextState(json, (draft) => {
    type JsonNode = Record<string | number, unknown>;
    let parent = draft as JsonNode;
    for (const key of path.slice(0, -1)) parent = parent[key] as JsonNode;
    parent[path[path.length - 1]] = value;
  });
}

/** Returns the layers of a keystone. Any other variant is one layer without inputs. */
export function getStoredLayers(variant: Variant): readonly StoredLayer[] {
  if (variant.typeId === KEYSTONE_TYPE_ID) return (variant.givens as KeystoneGivens).layers;
  const { typeId, givens, solution } = variant;
  return [{ typeId, givens, entryCellCount: solution.length, inputs: [], outputCells: [] }];
}

/** Fills in the inputs of every layer. `answerTokens` maps a dayIndex to the player's token. */
export function resolveLayers(
  variant: Variant,
  answerTokens: Readonly<Record<number, number>>,
): Layer[] {
  let solutionStart = 0;
  let carriedValues: readonly number[] = [];
  return getStoredLayers(variant).map((layer) => {
    const inputValues = layer.inputs.map(({ source }) =>
      source.kind === 'token' ? answerTokens[source.dayIndex] : carriedValues[source.outputIndex],
    );
    const givens = layer.inputs.reduce(
      (json, { path, offset }, index) => setJsonValue(json, path, inputValues[index] + offset),
      layer.givens,
    );
    const solution = variant.solution.slice(solutionStart, solutionStart + layer.entryCellCount);
    solutionStart += layer.entryCellCount;
    carriedValues = layer.outputCells.map((cell) => solution[cell]);
    return { ...layer, givens, solution, inputValues };
  });
}
