import { getPositionParams, type GridSize } from '../../engine/grid';
import { EMPTY, type Technique } from '../../engine/model';
import { getOpenCells, getPlacedCells, listPlacements } from '../../engine/solverState';
import { getOtherLength, type Mark } from './givens';
import { listTriples, type MarkedLine } from './lines';

// Techniques that read two or three neighbouring cells.

export function createMarkTechnique(size: GridSize, { clue, cells, isEqual }: Mark): Technique {
  return {
    key: 'mark',
    difficulty: 1,
    scope: cells,
    findDeduction(state) {
      const placedCells = getPlacedCells(state, cells);
      if (placedCells.length !== 1) return undefined;
      const known = state.values[placedCells[0]];
      const value = isEqual ? known : getOtherLength(known);
      return {
        placements: listPlacements(state, cells, value),
        regionCells: cells,
        evidenceCells: placedCells,
        evidenceClues: [clue],
        explanation: {
          key: isEqual ? 'hints.equalMark' : 'hints.unequalMark',
          params: { ...getPositionParams(size, placedCells[0]), known, value },
        },
      };
    },
  };
}

/** Two equal cells of a triple force the third: at an end for `pair`, between for `sandwich`. */
export function createTripleTechniques(line: MarkedLine, key: 'pair' | 'sandwich'): Technique[] {
  return listTriples(line).map((cells) => ({
    key,
    difficulty: 1,
    scope: cells,
    findDeduction(state) {
      const placedCells = getPlacedCells(state, cells);
      const [known, otherKnown] = placedCells.map((cell) => state.values[cell]);
      if (placedCells.length !== 2 || known !== otherKnown) return undefined;
      if ((state.values[cells[1]] === EMPTY) !== (key === 'sandwich')) return undefined;
      const value = getOtherLength(known);
      return {
        placements: listPlacements(state, cells, value),
        regionCells: cells,
        evidenceCells: placedCells,
        explanation: { key: `hints.${key}`, params: { ...line.params, known, value } },
      };
    },
  }));
}

/** An open = pair differs from each cell that continues it. */
export function createEqualPairTechniques(line: MarkedLine): Technique[] {
  return line.marks.flatMap((mark, position): Technique[] => {
    if (!mark?.isEqual) return [];
    const scope = line.cells.slice(Math.max(0, position - 1), position + 3);
    return [
      {
        key: 'equalPair',
        difficulty: 2,
        scope,
        findDeduction(state) {
          const neighbor = getPlacedCells(state, scope).at(0);
          if (neighbor === undefined || getOpenCells(state, mark.cells).length < 2)
            return undefined;
          const known = state.values[neighbor];
          const value = getOtherLength(known);
          return {
            placements: listPlacements(state, mark.cells, value),
            regionCells: [neighbor, ...mark.cells],
            evidenceCells: [neighbor],
            evidenceClues: [mark.clue],
            explanation: { key: 'hints.equalPair', params: { ...line.params, known, value } },
          };
        },
      },
    ];
  });
}
