import { getSum } from '../../engine/arrays';
import { EMPTY, type Deduction, type SolverState, type Technique } from '../../engine/model';
import { getOpenCells, getPlacedCells } from '../../engine/solverState';
import { narrowCell } from '../../engine/techniques/cellNarrowing';
import { getCarryIn, type ColumnCase } from './carries';
import { BASE, getCarryCells, getColumnCells, getDigitCells, type Column } from './givens';

type Evidence = Pick<Deduction, 'regionCells' | 'evidenceCells' | 'candidateCells'>;

/** Outlines the placed digits of `column`, and shows those of `carryCells` that are known. */
export function getColumnEvidence(
  state: SolverState,
  column: Column,
  carryCells = getCarryCells(column),
): Evidence {
  const regionCells = getDigitCells(column);
  return {
    regionCells,
    evidenceCells: getPlacedCells(state, regionCells),
    candidateCells: getPlacedCells(state, carryCells),
  };
}

/** Returns the sum of the placed addends of `column`. */
function getPlacedAddendSum(state: SolverState, { upper, lower }: Column): number {
  return getPlacedCells(state, [upper, lower]).reduce((sum, cell) => sum + state.values[cell], 0);
}

/** Writes the placed addends and the carry as a sum, such as "12 + 7 + 1". */
export function formatKnownTerms(state: SolverState, column: Column, carry: number): string {
  const addends = getPlacedCells(state, [column.upper, column.lower]).map(
    (cell) => state.values[cell],
  );
  return [...addends, ...(carry === 1 ? [carry] : [])].join(' + ');
}

/** Writes a column as an equation that shows the bottom digit, such as "12+9+1 = 20+2". */
export function formatEquation({
  upper,
  lower,
  carryIn,
}: Pick<ColumnCase, 'upper' | 'lower' | 'carryIn'>): string {
  const terms = carryIn === 1 ? [upper, lower, carryIn] : [upper, lower];
  const sum = getSum(terms);
  return `${terms.join('+')}\u00a0=\u00a0${sum < BASE ? sum : `${BASE}+${sum - BASE}`}`;
}

/** Returns the digit that completes `column` in its only open `cell`, given the carry into it. */
function solveDigit(state: SolverState, column: Column, cell: number, carry: number): number {
  const knownSum = getPlacedAddendSum(state, column) + carry;
  const digit = cell === column.total ? knownSum : state.values[column.total] - knownSum + BASE;
  return digit % BASE;
}

function findOnlyOpenDigit(state: SolverState, column: Column): number | undefined {
  const openCells = getOpenCells(state, getDigitCells(column));
  return openCells.length === 1 ? openCells[0] : undefined;
}

function listCarryInCells({ carryIn }: Column): number[] {
  return carryIn === undefined ? [] : [carryIn];
}

/** One digit is missing and the carry into the column is known. */
export function createColumnDigit(column: Column): Technique {
  return {
    key: 'columnDigit',
    difficulty: 1,
    scope: getColumnCells(column),
    findDeduction(state) {
      const cell = findOnlyOpenDigit(state, column);
      const carry = getCarryIn(state.values, column);
      if (cell === undefined || carry === EMPTY) return undefined;
      const value = solveDigit(state, column, cell, carry);
      const isTotal = cell === column.total;
      const sum = getPlacedAddendSum(state, column) + carry + (isTotal ? 0 : value);
      return {
        ...getColumnEvidence(state, column, listCarryInCells(column)),
        placements: [{ cell, value }],
        explanation: {
          key: `hints.${isTotal ? 'total' : 'addend'}.${sum >= BASE ? 'carries' : 'fits'}`,
          params: {
            context: carry === 1 ? 'carried' : 'plain',
            terms: formatKnownTerms(state, column, carry),
            sum,
            digit: sum % BASE,
            value,
          },
        },
      };
    },
  };
}

/** One digit is missing and the carry is open, which leaves two values. The tray may lack one. */
export function createEitherCarry(column: Column): Technique {
  return {
    key: 'eitherCarry',
    difficulty: 2,
    scope: getColumnCells(column),
    findDeduction(state) {
      const cell = findOnlyOpenDigit(state, column);
      if (cell === undefined || getCarryIn(state.values, column) !== EMPTY) return undefined;
      const options = [0, 1].map((carry) => solveDigit(state, column, cell, carry));
      const narrowing = narrowCell(state, cell, (value) => options.includes(value));
      if (!narrowing) return undefined;
      const [placement] = narrowing.changes.placements ?? [];
      const [plainEquation, carriedEquation] = options.map((option, carryIn) => {
        const [upper, lower] = [column.upper, column.lower].map((addend) =>
          addend === cell ? option : state.values[addend],
        );
        return formatEquation({ upper, lower, carryIn });
      });
      const params = {
        plainDigit: options[0],
        carriedDigit: options[1],
        plainEquation,
        carriedEquation,
      };
      return {
        ...getColumnEvidence(state, column, []),
        ...narrowing.changes,
        explanation: placement
          ? { key: 'hints.eitherCarryPlaces', params: { ...params, value: placement.value } }
          : { key: 'hints.eitherCarry', params },
      };
    },
  };
}

/** A total digit below an addend means that the column carries, and one above it that it does not. */
export function createCarryFromTotal(column: Column, carryOut: number): Technique {
  return {
    key: 'forcedCarry',
    difficulty: 2,
    scope: getColumnCells(column),
    findDeduction(state) {
      const addendCells = getPlacedCells(state, [column.upper, column.lower]);
      const digit = state.values[column.total];
      if (state.values[carryOut] !== EMPTY || digit === EMPTY) return undefined;
      const addendCell = addendCells.find((cell) => state.values[cell] !== digit);
      if (addendCell === undefined) return undefined;
      const addend = state.values[addendCell];
      return {
        placements: [{ cell: carryOut, value: digit < addend ? 1 : 0 }],
        regionCells: getDigitCells(column),
        evidenceCells: [addendCell, column.total],
        explanation: {
          key: digit < addend ? 'hints.lowerTotal' : 'hints.higherTotal',
          params: { digit, addend, maxSum: addend + BASE, carriedSum: digit + BASE },
        },
      };
    },
  };
}

/** A column with all three digits shows whether it received a carry. */
export function createCarryFromFullColumn(column: Column, carryIn: number): Technique {
  return {
    key: 'forcedCarry',
    difficulty: 2,
    scope: getColumnCells(column),
    findDeduction(state) {
      const isFull = getOpenCells(state, getDigitCells(column)).length === 0;
      if (!isFull || state.values[carryIn] !== EMPTY) return undefined;
      const sum = getPlacedAddendSum(state, column);
      const digit = state.values[column.total];
      const value = sum % BASE === digit ? 0 : 1;
      return {
        ...getColumnEvidence(state, column, []),
        placements: [{ cell: carryIn, value }],
        explanation: {
          key: value === 1 ? 'hints.carryArrives' : 'hints.noCarryArrives',
          params: { terms: formatKnownTerms(state, column, 0), sum, plainDigit: sum % BASE, digit },
        },
      };
    },
  };
}
