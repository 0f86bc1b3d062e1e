import { createRange, listCombinations } from '../../engine/arrays';
import { findComponents, findCutNodes } from '../../engine/graph';
import { findLink, getOtherNode, listLinkedNodes } from '../../engine/linkGraph';
import { EMPTY, type Deduction, type SolverState, type Technique } from '../../engine/model';
import { listPlacements } from '../../engine/solverState';
import {
  canBePresent,
  getAvailableCells,
  getRuledOutCells,
  listPresenceEliminations,
  PRESENT,
} from '../../engine/techniques/presence';
import { getDominoName, type DominoGrid } from './givens';

function explainParity(
  grid: DominoGrid,
  state: SolverState,
  link: number,
  squares: readonly number[],
): Deduction {
  const isOdd = squares.length % 2 === 1;
  const borderLinks = squares.flatMap((square) =>
    grid.linksByNode[square].filter(
      (other) => !squares.includes(getOtherNode(grid, other, square)),
    ),
  );
  return {
    ...(isOdd
      ? { placements: listPlacements(state, [link], PRESENT) }
      : { eliminations: listPresenceEliminations([link]) }),
    regionCells: [link],
    evidenceClues: squares,
    candidateCells: getRuledOutCells(state, borderLinks),
    explanation: {
      key: 'hints.parity',
      params: { context: isOdd ? 'odd' : 'even', squareCount: squares.length },
    },
  };
}

/** An area with one link to the rest uses that link exactly if it has an odd number of squares. */
function createParity(grid: DominoGrid): Technique {
  return {
    key: 'parity',
    difficulty: 3,
    scope: createRange(grid.links.length),
    findDeduction(state) {
      const neighbors = listLinkedNodes(
        grid,
        (link) => state.values[link] === EMPTY && canBePresent(state.candidates, link),
      );
      const getNeighbors = (square: number): number[] => neighbors[square];
      for (const area of findComponents(createRange(neighbors.length), getNeighbors)) {
        for (const { node, separatedNodes, isBridge } of findCutNodes(area[0], getNeighbors)) {
          const link = findLink(grid, node, separatedNodes[0]);
          if (!isBridge || link === undefined) continue;
          const otherSide = area.filter((square) => !separatedNodes.includes(square));
          const squares = separatedNodes.length <= otherSide.length ? separatedNodes : otherSide;
          if (squares.length > 1) return explainParity(grid, state, link, squares);
        }
      }
      return undefined;
    },
  };
}

/** If `squares` can form only as many dominoes as they number, those lie nowhere else. */
function findSetDeduction(
  grid: DominoGrid,
  state: SolverState,
  squares: readonly number[],
): Deduction | undefined {
  const allLinks = squares.flatMap((square) => grid.linksByNode[square]);
  const links = getAvailableCells(state, allLinks);
  const dominoes = [...new Set(links.map((link) => grid.dominoesByLink[link]))];
  // Two of the squares that can join each other would use one domino between them.
  if (dominoes.length !== squares.length || new Set(links).size < links.length) return undefined;
  const otherLinks = dominoes
    .flatMap((domino) => getAvailableCells(state, domino.links))
    .filter((link) => !links.includes(link));
  if (otherLinks.length === 0) return undefined;
  return {
    eliminations: listPresenceEliminations(otherLinks),
    regionCells: links,
    evidenceClues: squares,
    candidateCells: getRuledOutCells(state, allLinks),
    explanation: {
      key: 'hints.set',
      params: {
        numeral: grid.numerals[squares[0]],
        squareCount: squares.length,
        pairs: dominoes.map(getDominoName).sort(),
      },
    },
  };
}

/** Finds the smallest set among the free squares that show `numeral`. */
function createSetAnalysis(grid: DominoGrid, numeral: number): Technique {
  const allSquares = createRange(grid.numerals.length).filter(
    (square) => grid.numerals[square] === numeral,
  );
  return {
    key: 'set',
    difficulty: 4,
    scope: allSquares.flatMap((square) => grid.linksByNode[square]),
    findDeduction(state) {
      const countDominoes = (square: number): number =>
        new Set(
          getAvailableCells(state, grid.linksByNode[square]).map(
            (link) => grid.dominoesByLink[link],
          ),
        ).size;
      const freeSquares = allSquares.filter((square) => countDominoes(square) > 0);
      for (let size = 2; size < freeSquares.length; size++) {
        const narrowSquares = freeSquares.filter((square) => countDominoes(square) <= size);
        for (const squares of listCombinations(narrowSquares, size)) {
          const deduction = findSetDeduction(grid, state, squares);
          if (deduction) return deduction;
        }
      }
      return undefined;
    },
  };
}

export function createGlobalTechniques(grid: DominoGrid): Technique[] {
  // A full set shows each numeral maxNumeral + 2 times. More would only lengthen a futile search.
  const numerals = createRange(grid.maxNumeral + 1).filter(
    (numeral) => grid.numerals.filter((other) => other === numeral).length <= grid.maxNumeral + 2,
  );
  return [createParity(grid), ...numerals.map((numeral) => createSetAnalysis(grid, numeral))];
}
