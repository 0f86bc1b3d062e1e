import { listCombinations } from '../../engine/arrays';
import type { MessageParams } from '../../engine/message';
import { EMPTY, type Deduction, type SolverState, type Technique } from '../../engine/model';
import {
  areOverlapping,
  getDimensions,
  listSquares,
  listSurroundingSquares,
  type Rectangle,
} from './rectangles';
import { getSquareCell, getSquareCells, type Wall } from './wall';

// The board draws the candidates of each clue in `candidateCells` as outlines.

function getShapeParams(wall: Wall, clue: number, shape: number): MessageParams {
  return { area: wall.clues[clue].area, ...getDimensions(wall.getRectangle(shape)) };
}

function getShapeCells(wall: Wall, shape: number): number[] {
  return getSquareCells(wall, listSquares(wall.size, wall.getRectangle(shape)));
}

/** Returns the fields of a deduction that lays the stone of `clue`. */
function describeStone(wall: Wall, clue: number, shape: number): Omit<Deduction, 'explanation'> {
  return {
    placements: [
      { cell: clue, value: shape },
      ...getShapeCells(wall, shape).map((cell) => ({ cell, value: clue })),
    ],
    regionCells: [getSquareCell(wall, wall.clues[clue].square)],
    evidenceClues: [clue],
  };
}

function canReach(wall: Wall, state: SolverState, clue: number, square: number): boolean {
  return state.candidates[clue].some((shape) => wall.coversSquare(shape, square));
}

function listCompetingClues(wall: Wall, clue: number): number[] {
  const competingClues = new Set<number>();
  for (const square of wall.squaresByClue[clue]) {
    for (const other of wall.cluesBySquare[square]) competingClues.add(other);
  }
  competingClues.delete(clue);
  return [...competingClues];
}

/** Names what removed the other shapes of `clue`, as the context of its explanation. */
function findObstacles(
  wall: Wall,
  state: SolverState,
  clue: number,
  competingClues: readonly number[],
): { context: string; stones: number[] } {
  const removedShapes = wall.shapesByClue[clue].filter(
    (shape) => !state.candidates[clue].includes(shape),
  );
  const placedClues = competingClues.filter(
    (competingClue) => state.values[competingClue] !== EMPTY,
  );
  const stones = removedShapes.flatMap(
    (shape) =>
      placedClues.find((competingClue) =>
        areOverlapping(wall.getRectangle(shape), wall.getRectangle(state.values[competingClue])),
      ) ?? [],
  );
  if (stones.length < removedShapes.length) return { context: 'afterSteps', stones: [] };
  return { context: stones.length > 0 ? 'stones' : 'numerals', stones: [...new Set(stones)] };
}

function createOnlyShape(wall: Wall, clue: number, competingClues: readonly number[]): Technique {
  return {
    key: 'onlyShape',
    difficulty: 1,
    scope: [clue, ...competingClues],
    findDeduction(state) {
      if (state.values[clue] !== EMPTY || state.candidates[clue].length !== 1) return undefined;
      const [shape] = state.candidates[clue];
      const { context, stones } = findObstacles(wall, state, clue, competingClues);
      return {
        ...describeStone(wall, clue, shape),
        evidenceCells: stones,
        explanation: {
          key: 'hints.onlyShape',
          params: { ...getShapeParams(wall, clue, shape), context },
        },
      };
    },
  };
}

/** A square that one clue alone can reach belongs to its stone. */
function createOnlyOwner(wall: Wall, square: number): Technique {
  const cell = getSquareCell(wall, square);
  return {
    key: 'onlyOwner',
    difficulty: 2,
    scope: [cell, ...wall.cluesBySquare[square]],
    findDeduction(state) {
      if (state.values[cell] !== EMPTY) return undefined;
      const owners = wall.cluesBySquare[square].filter((clue) =>
        canReach(wall, state, clue, square),
      );
      if (owners.length !== 1) return undefined;
      const [clue] = owners;
      const shapes = state.candidates[clue].filter((shape) => wall.coversSquare(shape, square));
      if (shapes.length === state.candidates[clue].length) return undefined;
      if (shapes.length === 1) {
        return {
          ...describeStone(wall, clue, shapes[0]),
          regionCells: [cell],
          explanation: {
            key: 'hints.onlyOwnerStone',
            params: getShapeParams(wall, clue, shapes[0]),
          },
        };
      }
      return {
        placements: [{ cell, value: clue }],
        regionCells: [cell],
        evidenceClues: [clue],
        explanation: {
          key: 'hints.onlyOwner',
          params: { area: wall.clues[clue].area, shapeCount: shapes.length },
        },
      };
    },
  };
}

/** The squares that every remaining shape of `clue` covers are closed to competing clues. */
function createCommonCells(wall: Wall, clue: number, competingClues: readonly number[]): Technique {
  return {
    key: 'commonCells',
    difficulty: 2,
    scope: [clue, ...competingClues],
    findDeduction(state) {
      const shapes = state.candidates[clue];
      if (shapes.length < 2) return undefined;
      const squares = listSquares(wall.size, wall.getRectangle(shapes[0])).filter(
        (square) =>
          square !== wall.clues[clue].square &&
          shapes.every((shape) => wall.coversSquare(shape, square)),
      );
      const isContested = squares.some((square) =>
        wall.cluesBySquare[square].some(
          (other) => other !== clue && canReach(wall, state, other, square),
        ),
      );
      if (!isContested) return undefined;
      const cells = getSquareCells(wall, squares);
      return {
        placements: cells.map((cell) => ({ cell, value: clue })),
        regionCells: cells,
        evidenceClues: [clue],
        candidateCells: [clue],
        explanation: {
          key: 'hints.commonCells',
          params: { area: wall.clues[clue].area, shapeCount: shapes.length, count: cells.length },
        },
      };
    },
  };
}

function isOpenShape(state: SolverState, clue: number, shape: number): boolean {
  return state.candidates[clue].length > 1 && state.candidates[clue].includes(shape);
}

/** Whether every rectangle of one list overlaps every rectangle of the other. */
function areIncompatible(first: readonly Rectangle[], second: readonly Rectangle[]): boolean {
  return first.every((rectangle) => second.every((other) => areOverlapping(rectangle, other)));
}

/** A shape that forces the stones of two other clues onto the same square is impossible. */
function createBlockedNeighbors(
  wall: Wall,
  clue: number,
  shape: number,
  scope: readonly number[],
): Technique {
  return {
    key: 'blockedNeighbors',
    difficulty: 4,
    scope,
    findDeduction(state) {
      if (!isOpenShape(state, clue, shape)) return undefined;
      const rectangle = wall.getRectangle(shape);
      const restrictedClues = scope.flatMap((competingClue) => {
        const rectangles = state.candidates[competingClue]
          .map(wall.getRectangle)
          .filter((other) => !areOverlapping(rectangle, other));
        const isRestricted =
          competingClue !== clue && rectangles.length < state.candidates[competingClue].length;
        return isRestricted ? { competingClue, rectangles } : [];
      });
      const pair = listCombinations(restrictedClues, 2).find(([first, second]) =>
        areIncompatible(first.rectangles, second.rectangles),
      );
      if (!pair) return undefined;
      const competingClues = pair.map(({ competingClue }) => competingClue);
      const competingAreas = competingClues.map((competingClue) => wall.clues[competingClue].area);
      return {
        eliminations: [{ cell: clue, values: [shape] }],
        regionCells: getShapeCells(wall, shape),
        evidenceClues: competingClues,
        explanation: {
          key: 'hints.blockedNeighbors',
          params: { ...getShapeParams(wall, clue, shape), competingAreas },
        },
      };
    },
  };
}

/** A shape that cuts a square beside it off from every other clue is impossible. */
function createStrandedSquare(
  wall: Wall,
  clue: number,
  shape: number,
  allClues: readonly number[],
): Technique {
  return {
    key: 'strandedSquare',
    difficulty: 3,
    scope: allClues,
    findDeduction(state) {
      if (!isOpenShape(state, clue, shape)) return undefined;
      const rectangle = wall.getRectangle(shape);
      const strandedSquare = listSurroundingSquares(wall.size, rectangle).find((square) =>
        wall.cluesBySquare[square].every(
          (other) =>
            other === clue ||
            state.candidates[other].every(
              (otherShape) =>
                !wall.coversSquare(otherShape, square) ||
                areOverlapping(rectangle, wall.getRectangle(otherShape)),
            ),
        ),
      );
      if (strandedSquare === undefined) return undefined;
      return {
        eliminations: [{ cell: clue, values: [shape] }],
        regionCells: getShapeCells(wall, shape),
        evidenceCells: [getSquareCell(wall, strandedSquare)],
        explanation: { key: 'hints.strandedSquare', params: getShapeParams(wall, clue, shape) },
      };
    },
  };
}

export function createTechniques(wall: Wall): Technique[] {
  const allClues = wall.clues.map((_, clue) => clue);
  const techniques = wall.cluesBySquare.map((_, square) => createOnlyOwner(wall, square));
  for (const clue of allClues) {
    const competingClues = listCompetingClues(wall, clue);
    const scope = [clue, ...competingClues];
    techniques.push(
      createOnlyShape(wall, clue, competingClues),
      createCommonCells(wall, clue, competingClues),
    );
    for (const shape of wall.shapesByClue[clue]) {
      techniques.push(
        createBlockedNeighbors(wall, clue, shape, scope),
        createStrandedSquare(wall, clue, shape, allClues),
      );
    }
  }
  return techniques;
}
