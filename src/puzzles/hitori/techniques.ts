import { getDaySignName } from '../../calendar/tzolkin';
import type { GridLine } from '../../engine/grid';
import { EMPTY, type Deduction } from '../../engine/model';
import { listBorderCells } from '../../engine/techniques/regionGrowth';
import { KEPT, SHADED } from './givens';
import type { Page, TwinGroup } from './page';
import { findEnclosedCells, type Position } from './position';

function getSignName(page: Page, cell: number): string {
  return getDaySignName(page.signs[cell]);
}

function areAdjacent(page: Page, cell: number, otherCell: number): boolean {
  return page.neighborTable[cell].includes(otherCell);
}

function listOpenCells({ values }: Position, cells: readonly number[]): number[] {
  return cells.filter((cell) => values[cell] === EMPTY);
}

export function findKeptTwin(position: Position): Deduction | undefined {
  const { page, values } = position;
  for (const { line, cells } of page.twinGroups) {
    const keptCell = cells.find((cell) => values[cell] === KEPT);
    const openCells = keptCell === undefined ? [] : listOpenCells(position, cells);
    if (keptCell === undefined || openCells.length === 0) continue;
    const touchesShade = page.neighborTable[keptCell].some((cell) => values[cell] === SHADED);
    return {
      placements: [{ cell: openCells[0], value: SHADED }],
      regionCells: line.cells,
      evidenceCells: [keptCell],
      explanation: {
        key: touchesShade ? 'hints.neighborTwin' : 'hints.keptTwin',
        params: { ...line.params, sign: getSignName(page, keptCell) },
      },
    };
  }
  return undefined;
}

/** One of two twins is shaded, so the cell between them is kept. */
export function findSandwich({ page, contestedCells }: Position): Deduction | undefined {
  for (const { line, cells } of page.twinGroups) {
    const stride = line.cells[1] - line.cells[0];
    const first = cells.find(
      (cell) => cells.includes(cell + 2 * stride) && contestedCells.includes(cell + stride),
    );
    if (first === undefined) continue;
    const [middle, last] = [first + stride, first + 2 * stride];
    return {
      placements: [{ cell: middle, value: KEPT }],
      regionCells: [first, middle, last],
      evidenceCells: [first, last],
      explanation: { key: 'hints.sandwich', params: { sign: getSignName(page, first) } },
    };
  }
  return undefined;
}

/** One of two adjacent twins is kept, so every other twin in their line is shaded. */
export function findPair(position: Position): Deduction | undefined {
  const { page } = position;
  for (const { line, cells } of page.twinGroups) {
    for (let index = 1; index < cells.length; index++) {
      const pair = [cells[index - 1], cells[index]];
      if (!areAdjacent(page, pair[0], pair[1])) continue;
      const cell = listOpenCells(position, cells).find((other) => !pair.includes(other));
      if (cell === undefined) continue;
      return {
        placements: [{ cell, value: SHADED }],
        regionCells: line.cells,
        evidenceCells: pair,
        explanation: {
          key: 'hints.pair',
          params: { ...line.params, sign: getSignName(page, cell) },
        },
      };
    }
  }
  return undefined;
}

export function findCutCell(position: Position): Deduction | undefined {
  const cell = position.contestedCells.find((other) => position.isDividedBy([other]));
  if (cell === undefined) return undefined;
  const enclosedCells = findEnclosedCells(position, [cell]);
  return {
    placements: [{ cell, value: KEPT }],
    regionCells: enclosedCells,
    explanation: {
      key: 'hints.cutCell',
      params: { sign: getSignName(position.page, cell), count: enclosedCells.length },
    },
  };
}

/** A cell is shaded if keeping it would shade twins that together divide the page. */
export function findTwinWall(position: Position): Deduction | undefined {
  const { page } = position;
  for (const cell of position.contestedCells) {
    const twins = listOpenCells(position, page.twinTable[cell]);
    const hasAdjacentTwins = twins.some((twin) =>
      twins.some((other) => areAdjacent(page, twin, other)),
    );
    if (twins.length < 2 || hasAdjacentTwins || !position.isDividedBy(twins)) continue;
    return {
      placements: [{ cell, value: SHADED }],
      regionCells: findEnclosedCells(position, twins),
      evidenceCells: twins,
      explanation: { key: 'hints.twinWall', params: { sign: getSignName(page, cell) } },
    };
  }
  return undefined;
}

/** Lists each open neighbour of `cell` with an open twin that shading `cell` would shade too. */
function listForcedTwins(position: Position, cell: number): { neighbor: number; twin: number }[] {
  const { page } = position;
  return listOpenCells(position, page.neighborTable[cell]).flatMap((neighbor) =>
    listOpenCells(position, page.twinTable[neighbor])
      .filter((twin) => twin !== cell && !areAdjacent(page, twin, cell))
      .map((twin) => ({ neighbor, twin })),
  );
}

/** A cell is kept if it touches one twin and would divide the page together with the other. */
export function findEitherTwin(position: Position): Deduction | undefined {
  for (const cell of position.contestedCells) {
    const forced = listForcedTwins(position, cell).find(({ twin }) =>
      position.isDividedBy([cell, twin]),
    );
    if (!forced) continue;
    return {
      placements: [{ cell, value: KEPT }],
      regionCells: findEnclosedCells(position, [cell, forced.twin]),
      evidenceCells: [forced.neighbor, forced.twin],
      explanation: {
        key: 'hints.eitherTwin',
        params: { sign: getSignName(position.page, forced.twin) },
      },
    };
  }
  return undefined;
}

function areLinesAdjacent({ params }: GridLine, { params: otherParams }: GridLine): boolean {
  return params.context === otherParams.context && Math.abs(params.line - otherParams.line) === 1;
}

/** Returns two twins of `group` whose neighbours in the next line are twins of `otherGroup`. */
function findFacingTwins(page: Page, group: TwinGroup, otherGroup: TwinGroup): number[] {
  const facingCells = listBorderCells(page.neighborTable, otherGroup.cells, (cell) =>
    group.cells.includes(cell),
  );
  return facingCells.slice(0, 2);
}

/** Two pairs of twins side by side keep one cell each, so further twins are shaded. */
export function findDoublePair(position: Position): Deduction | undefined {
  const { page } = position;
  for (const group of page.twinGroups) {
    if (group.cells.length < 3) continue;
    for (const otherGroup of page.twinGroups) {
      if (!areLinesAdjacent(group.line, otherGroup.line)) continue;
      const pair = findFacingTwins(page, group, otherGroup);
      const cell = listOpenCells(position, group.cells).find((other) => !pair.includes(other));
      if (pair.length < 2 || cell === undefined) continue;
      const otherPair = listBorderCells(page.neighborTable, pair, (other) =>
        otherGroup.cells.includes(other),
      );
      return {
        placements: [{ cell, value: SHADED }],
        regionCells: group.line.cells,
        evidenceCells: [...pair, ...otherPair],
        explanation: {
          key: 'hints.doublePair',
          params: { sign: getSignName(page, cell), otherSign: getSignName(page, otherPair[0]) },
        },
      };
    }
  }
  return undefined;
}

/** A cell is kept if shading it would shade two adjacent twins of its neighbours. */
export function findOffsetPair(position: Position): Deduction | undefined {
  const { page } = position;
  for (const cell of position.contestedCells) {
    const forcedTwins = listForcedTwins(position, cell);
    for (const first of forcedTwins) {
      const second = forcedTwins.find(
        ({ neighbor, twin }) => neighbor !== first.neighbor && areAdjacent(page, twin, first.twin),
      );
      if (!second) continue;
      return {
        placements: [{ cell, value: KEPT }],
        regionCells: [first.twin, second.twin],
        evidenceCells: [first.neighbor, second.neighbor],
        explanation: {
          key: 'hints.offsetPair',
          params: {
            sign: getSignName(page, first.twin),
            otherSign: getSignName(page, second.twin),
          },
        },
      };
    }
  }
  return undefined;
}
