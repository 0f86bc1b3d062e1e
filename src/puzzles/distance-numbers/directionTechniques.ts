import { EMPTY, type Technique } from '../../engine/model';
import { getPlacedCells } from '../../engine/solverState';
import { PERIODS } from '../stela/digits';
import { BACKWARD, DIRECTIONS, FORWARD, type RowSum } from './givens';
import { getSumCells, getTermCells, listSumCases } from './rowSums';

/** The most candidates of a cell that an explanation lists. */
const MAX_LISTED_CANDIDATES = 5;

function getDirectionContext(direction: number): string {
  return direction === FORWARD ? 'forward' : 'backward';
}

/** The date whose k'atun is certainly higher is the later one. */
export function createDirectionFromOrder(katunSum: RowSum): Technique {
  const { leftCell, rightCell, directionCell } = katunSum;
  return {
    key: 'directionFromOrder',
    difficulty: 2,
    scope: [leftCell, rightCell, directionCell],
    findDeduction(state) {
      if (state.values[directionCell] !== EMPTY) return undefined;
      for (const direction of DIRECTIONS) {
        const [earlierCell, , laterCell] = getTermCells(katunSum, direction);
        const low = Math.max(...state.candidates[earlierCell]);
        const high = Math.min(...state.candidates[laterCell]);
        if (low >= high) continue;
        const isExact = getPlacedCells(state, [leftCell, rightCell]).length === 2;
        return {
          placements: [{ cell: directionCell, value: direction }],
          regionCells: [directionCell],
          evidenceCells: [leftCell, rightCell],
          explanation: {
            key: isExact ? 'hints.directionFromKatuns' : 'hints.directionFromBounds',
            params: { context: getDirectionContext(direction), low, high },
          },
        };
      }
      return undefined;
    },
  };
}

/** A direction in which one row has no sum is wrong. */
export function createDirectionFromRow(sum: RowSum): Technique {
  return {
    key: 'directionFromRow',
    difficulty: 3,
    scope: getSumCells(sum),
    findDeduction({ candidates, values }) {
      const regionCells = getTermCells(sum, FORWARD);
      const isListable = regionCells.every(
        (cell) => candidates[cell].length <= MAX_LISTED_CANDIDATES,
      );
      if (values[sum.directionCell] !== EMPTY || !isListable) return undefined;
      const wrongDirection = DIRECTIONS.find(
        (direction) => listSumCases(candidates, sum, direction, 1).length === 0,
      );
      if (wrongDirection === undefined) return undefined;
      const direction = wrongDirection === FORWARD ? BACKWARD : FORWARD;
      const [earlier, distance, later] = getTermCells(sum, wrongDirection).map(
        (cell) => candidates[cell],
      );
      const period = PERIODS[sum.period].name;
      return {
        placements: [{ cell: sum.directionCell, value: direction }],
        regionCells,
        candidateCells: regionCells,
        explanation: {
          key: 'hints.directionFromRow',
          params: { context: getDirectionContext(direction), period, earlier, distance, later },
        },
      };
    },
  };
}
