import { getModulo } from '../../calendar/modulo';
import { EMPTY, type Technique } from '../../engine/model';
import { listEliminations } from '../../engine/solverState';
import type { Link, Wheel } from './givens';

export function turnWheel(wheel: Wheel, value: number, stepCount: number): number {
  return getModulo(value - wheel.firstValue + stepCount, wheel.length) + wheel.firstValue;
}

/** A link of known length carries a wheel's value from one end to the other. */
export function createWheelStep(wheel: Wheel, link: Link): Technique {
  const earlierCell = wheel.getCell(link.from);
  const laterCell = wheel.getCell(link.to);
  const scope = [earlierCell, link.cell, laterCell];
  const key = wheel.name === 'number' ? 'stepNumber' : 'stepSign';
  return {
    key,
    difficulty: 1,
    scope,
    findDeduction({ values }) {
      const days = values[link.cell];
      const isForward = values[laterCell] === EMPTY;
      const [source, cell] = isForward ? [earlierCell, laterCell] : [laterCell, earlierCell];
      if (days === EMPTY || values[source] === EMPTY || values[cell] !== EMPTY) return undefined;
      const value = turnWheel(wheel, values[source], isForward ? days : -days);
      return {
        placements: [{ cell, value }],
        regionCells: scope,
        evidenceCells: [source, link.cell],
        explanation: {
          key: `hints.${key}`,
          params: {
            context: isForward ? 'forward' : 'backward',
            days,
            step: days % wheel.length,
            start: wheel.formatValue(values[source]),
            value: wheel.formatValue(value),
          },
        },
      };
    },
  };
}

/** Both ends of a lost link are known on one wheel, so its tile must make that step. */
export function createLengthFromWheel(wheel: Wheel, link: Link): Technique {
  const earlierCell = wheel.getCell(link.from);
  const laterCell = wheel.getCell(link.to);
  const scope = [earlierCell, link.cell, laterCell];
  return {
    key: 'lengthFromWheel',
    difficulty: 2,
    scope,
    findDeduction(state) {
      const [start, days, end] = scope.map((cell) => state.values[cell]);
      if (days !== EMPTY || start === EMPTY || end === EMPTY) return undefined;
      const step = getModulo(end - start, wheel.length);
      const tiles = state.candidates[link.cell].filter((tile) => tile % wheel.length === step);
      const eliminations = listEliminations(state, [link.cell], (tile) => !tiles.includes(tile));
      if (tiles.length > 1 && eliminations.length === 0) return undefined;
      const isDecided = tiles.length === 1;
      return {
        ...(isDecided ? { placements: [{ cell: link.cell, value: tiles[0] }] } : { eliminations }),
        regionCells: scope,
        evidenceCells: [earlierCell, laterCell],
        explanation: {
          key: isDecided ? 'hints.oneLengthFromWheel' : 'hints.lengthsFromWheel',
          params: {
            start: wheel.formatValue(start),
            end: wheel.formatValue(end),
            wheelLength: wheel.length,
            step,
            tiles,
          },
        },
      };
    },
  };
}
