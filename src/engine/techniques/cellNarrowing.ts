import type { MessageParams, MessageValue } from '../message';
import { EMPTY, type SolverState, type StateChanges } from '../model';

interface Narrowing {
  readonly changes: StateChanges;
  /** `values` is the shorter of the two lists, and `context` says which: `kept` or `excluded`. */
  readonly params: MessageParams;
}

/**
 * Removes the candidates of `cell` that fail `isKept`, and places the value if one remains.
 * Returns undefined if the cell is placed or loses no candidate.
 */
export function narrowCell(
  state: SolverState,
  cell: number,
  isKept: (value: number) => boolean,
  formatValue: (value: number) => MessageValue = Number,
): Narrowing | undefined {
  if (state.values[cell] !== EMPTY) return undefined;
  const kept = state.candidates[cell].filter(isKept);
  const excluded = state.candidates[cell].filter((value) => !kept.includes(value));
  if (excluded.length === 0) return undefined;
  const isKeptShorter = kept.length <= excluded.length;
  return {
    changes:
      kept.length === 1
        ? { placements: [{ cell, value: kept[0] }] }
        : { eliminations: [{ cell, values: excluded }] },
    params: {
      context: isKeptShorter ? 'kept' : 'excluded',
      values: (isKeptShorter ? kept : excluded).map((value) => formatValue(value)),
    },
  };
}
