import { areArraysEqual, createRange, listCombinations } from '../arrays';
import { getPositionParams, listGridLines } from '../grid';
import type { Technique } from '../model';
import { listEliminations } from '../solverState';
import { createHiddenSingle, createLastCell, createNakedSingle } from './singles';
import { createHiddenSubset, createNakedSubset } from './subsets';
import type { ValueGroup } from './valueGroups';

/** Returns the rows, then the columns, of a square that holds 1 to `size` once per line. */
export function listLatinGroups(size: number): ValueGroup[] {
  const values = createRange(size, 1);
  return listGridLines({ rowCount: size, columnCount: size }).map((line) => ({ ...line, values }));
}

/**
 * X-wing: in two parallel lines `value` fits only the same two crossing lines. Parameters: `value`,
 * `lines`, `crossingLines`; the context is the direction of `lines`.
 */
function createXWing(
  value: number,
  context: 'row' | 'column',
  lines: readonly ValueGroup[],
  crossingLines: readonly ValueGroup[],
): Technique {
  return {
    key: 'xWing',
    difficulty: 4,
    scope: lines.flatMap(({ cells }) => cells),
    findDeduction(state) {
      const positions = lines.map(({ cells }) =>
        createRange(cells.length).filter((index) => state.candidates[cells[index]].includes(value)),
      );
      const lineIndexes = createRange(lines.length).filter((line) => positions[line].length === 2);
      for (const pair of listCombinations(lineIndexes, 2)) {
        const crossingPair = positions[pair[0]];
        if (!areArraysEqual(crossingPair, positions[pair[1]])) continue;
        const corners = pair.flatMap((line) =>
          crossingPair.map((index) => lines[line].cells[index]),
        );
        const eliminations = listEliminations(
          state,
          crossingPair.flatMap((index) => crossingLines[index].cells),
          (candidate, cell) => candidate === value && !corners.includes(cell),
        );
        if (eliminations.length === 0) continue;
        const regionCells = pair.flatMap((line) => lines[line].cells);
        return {
          eliminations,
          regionCells,
          evidenceCells: corners,
          candidateCells: regionCells,
          explanation: {
            key: 'hints.xWing',
            params: {
              context,
              value,
              lines: pair.map((line) => line + 1),
              crossingLines: crossingPair.map((line) => line + 1),
            },
          },
        };
      }
      return undefined;
    },
  };
}

/** Returns lastCell, nakedSingle, hiddenSingle, nakedSubset, hiddenSubset and xWing. */
export function createLatinTechniques(size: number): Technique[] {
  const gridSize = { rowCount: size, columnCount: size };
  const groups = listLatinGroups(size);
  const rows = groups.slice(0, size);
  const columns = groups.slice(size);
  const values = createRange(size, 1);
  return [
    ...groups.map((group) => createLastCell({ key: 'lastCell', difficulty: 1 }, group)),
    ...createRange(size * size).map((cell) => {
      const { row, column } = getPositionParams(gridSize, cell);
      const cellGroups = [rows[row - 1], columns[column - 1]];
      const options = { key: 'nakedSingle', difficulty: 1 } as const;
      return createNakedSingle(options, cell, values, cellGroups, { row, column });
    }),
    ...groups.flatMap((group, index) => [
      createHiddenSingle(
        { key: 'hiddenSingle', difficulty: 1 },
        group,
        index < size ? columns : rows,
      ),
      createNakedSubset({ key: 'nakedSubset', difficulty: 3 }, group, 2),
      createHiddenSubset({ key: 'hiddenSubset', difficulty: 3 }, group, 2),
      createNakedSubset({ key: 'nakedSubset', difficulty: 4 }, group, 3),
    ]),
    ...values.flatMap((value) => [
      createXWing(value, 'row', rows, columns),
      createXWing(value, 'column', columns, rows),
    ]),
  ];
}
