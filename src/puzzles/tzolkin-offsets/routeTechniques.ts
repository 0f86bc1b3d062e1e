import { getModulo } from '../../calendar/modulo';
import type { Message } from '../../engine/message';
import { EMPTY, type Deduction, type SolverState, type Technique } from '../../engine/model';
import { getOpenCells, getPlacedCells } from '../../engine/solverState';
import {
  CASE_LIMIT,
  listAssignments,
  listUnsupportedCandidates,
} from '../../engine/techniques/assignments';
import { getRemainingValues, type ValueGroup } from '../../engine/techniques/valueGroups';
import type { Link, Wheel } from './givens';

/** Two links in a row: the second starts at the date where the first ends. */
type Route = readonly [first: Link, second: Link];

const MAX_LISTED_CASES = CASE_LIMIT / 2;

export function listRoutes(links: readonly Link[]): Route[] {
  return links.flatMap((first) =>
    links.filter((second) => second.from === first.to).map((second): Route => [first, second]),
  );
}

/** Returns the ways to fill the link `cells` from the tray that pass `isValid`. */
function listTileCases(
  state: SolverState,
  tray: ValueGroup,
  cells: readonly number[],
  isValid: (lengths: readonly number[]) => boolean,
): number[][] {
  const openTiles = { cells: getOpenCells(state, cells), values: tray.values };
  return listAssignments(state.candidates, cells, (lengths) => {
    if (lengths.length < cells.length) return true;
    const values: number[] = [];
    cells.forEach((cell, index) => (values[cell] = lengths[index]));
    const usedCount = tray.values.length - getRemainingValues(openTiles, values).length;
    return usedCount === openTiles.cells.length && isValid(lengths);
  });
}

/** Places a tile if one case is left, and otherwise removes the tiles that no case uses. */
function concludeFromCases(
  state: SolverState,
  cells: readonly number[],
  cases: readonly (readonly number[])[],
  evidenceCells: readonly number[],
  { key, params }: Message,
): Deduction | undefined {
  if (cases.length === 0 || cases.length > MAX_LISTED_CASES) return undefined;
  const openCells = getOpenCells(state, cells);
  const deduction = { regionCells: [...cells, ...evidenceCells], evidenceCells };
  if (cases.length === 1) {
    const value = cases[0][cells.indexOf(openCells[0])];
    return {
      ...deduction,
      placements: [{ cell: openCells[0], value }],
      explanation: { key: `${key}.oneCase`, params: { ...params, value } },
    };
  }
  const eliminations = listUnsupportedCandidates(state, cells, cases);
  if (eliminations.length === 0) return undefined;
  return { ...deduction, eliminations, explanation: { key: `${key}.severalCases`, params } };
}

/** A route is as long as the link that joins its ends. Each lost length makes it harder. */
export function createLoopTechniques(route: Route, direct: Link, tray: ValueGroup): Technique[] {
  const cells = [route[0].cell, route[1].cell, direct.cell];
  return ([2, 3, 4] as const).map((difficulty) => ({
    key: 'closeLoop',
    difficulty,
    scope: cells,
    findDeduction(state) {
      if (getOpenCells(state, cells).length !== difficulty - 1) return undefined;
      const cases = listTileCases(
        state,
        tray,
        cells,
        ([first, second, total]) => first + second === total,
      );
      return concludeFromCases(state, cells, cases, getPlacedCells(state, cells), {
        key: 'hints.closeLoop',
        params: { sums: cases.map(([first, second, total]) => `${first} + ${second} = ${total}`) },
      });
    },
  }));
}

/** Two lost links in a row must together make the step between their ends on one wheel. */
export function createRouteSpan(route: Route, wheel: Wheel, tray: ValueGroup): Technique {
  const cells = route.map(({ cell }) => cell);
  const endCells = [wheel.getCell(route[0].from), wheel.getCell(route[1].to)];
  return {
    key: 'routeSpan',
    difficulty: 4,
    scope: [...cells, ...endCells],
    findDeduction(state) {
      const [start, end] = endCells.map((cell) => state.values[cell]);
      if (start === EMPTY || end === EMPTY || getOpenCells(state, cells).length < 2) {
        return undefined;
      }
      const step = getModulo(end - start, wheel.length);
      const cases = listTileCases(
        state,
        tray,
        cells,
        ([first, second]) => (first + second) % wheel.length === step,
      );
      return concludeFromCases(state, cells, cases, endCells, {
        key: 'hints.routeSpan',
        params: {
          start: wheel.formatValue(start),
          end: wheel.formatValue(end),
          wheelLength: wheel.length,
          step,
          sums: cases.map(([first, second]) => `${first} + ${second}`),
        },
      });
    },
  };
}
