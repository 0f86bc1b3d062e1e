import type { Technique } from '../../engine/model';
import { getOpenCellsWithCandidate, listEliminations } from '../../engine/solverState';
import type { ValueGroup } from '../../engine/techniques/valueGroups';

/**
 * A value that `source` can hold only in its intersection with `target` leaves the rest of
 * `target`. One of the two is a court, and `source` must use every value.
 */
export function createLockedCandidates(source: ValueGroup, target: ValueGroup): Technique {
  const isPointing = source.params?.context === 'court';
  return {
    key: 'lockedCandidates',
    difficulty: 3,
    scope: source.cells.concat(target.cells),
    findDeduction(state) {
      for (const value of source.values) {
        const cells = getOpenCellsWithCandidate(state, source.cells, value);
        if (cells.length === 0 || !cells.every((cell) => target.cells.includes(cell))) continue;
        const eliminations = listEliminations(
          state,
          target.cells,
          (other, cell) => other === value && !cells.includes(cell),
        );
        if (eliminations.length === 0) continue;
        return {
          eliminations,
          regionCells: source.cells,
          evidenceCells: cells,
          candidateCells: source.cells,
          explanation: {
            key: isPointing ? 'hints.pointing' : 'hints.claiming',
            params: { ...(isPointing ? target : source).params, value },
          },
        };
      }
      return undefined;
    },
  };
}
