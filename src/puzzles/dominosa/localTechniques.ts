import { getOtherNode } from '../../engine/linkGraph';
import type { MessageParams } from '../../engine/message';
import type { SolverState, Technique } from '../../engine/model';
import { listPlacements } from '../../engine/solverState';
import {
  getAvailableCells,
  getRuledOutCells,
  listPresenceEliminations,
  PRESENT,
} from '../../engine/techniques/presence';
import {
  getDominoName,
  listOverlappingLinks,
  overlapsCounter,
  type Domino,
  type DominoGrid,
} from './givens';

/** Returns the domino that all of `links` would form, if it is the same. */
function findCommonDomino(grid: DominoGrid, links: readonly number[]): Domino | undefined {
  const domino: Domino | undefined = grid.dominoesByLink[links[0]];
  return links.every((link) => grid.dominoesByLink[link] === domino) ? domino : undefined;
}

/** Returns the message parameters that say why `closedLinks` cannot be joined. */
function describeClosedLinks(
  grid: DominoGrid,
  state: SolverState,
  closedLinks: readonly number[],
): MessageParams {
  const dominoes = closedLinks
    .filter((link) => !overlapsCounter(grid, state.values, link))
    .map((link) => grid.dominoesByLink[link]);
  if (dominoes.length === 0) return { context: 'taken' };
  const isMade = ({ links }: Domino): boolean =>
    links.some((link) => state.values[link] === PRESENT);
  if (!dominoes.every(isMade)) return { context: 'ruledOut' };
  return { context: 'repeated', pairs: [...new Set(dominoes)].map(getDominoName).sort() };
}

function createOnlyPartner(grid: DominoGrid, square: number): Technique {
  const links = grid.linksByNode[square];
  return {
    key: 'onlyPartner',
    difficulty: 1,
    scope: links.flatMap((link) => [
      ...listOverlappingLinks(grid, link),
      ...grid.dominoesByLink[link].links,
    ]),
    findDeduction(state) {
      const availableLinks = getAvailableCells(state, links);
      if (availableLinks.length !== 1) return undefined;
      const partner = grid.numerals[getOtherNode(grid, availableLinks[0], square)];
      const closedLinks = getRuledOutCells(state, links);
      return {
        placements: listPlacements(state, availableLinks, PRESENT),
        regionCells: availableLinks,
        evidenceClues: [square],
        candidateCells: closedLinks,
        explanation: {
          key: 'hints.onlyPartner',
          params: {
            numeral: grid.numerals[square],
            partner,
            ...describeClosedLinks(grid, state, closedLinks),
          },
        },
      };
    },
  };
}

function createOnlyPosition(domino: Domino): Technique {
  const { links, clue, low, high } = domino;
  return {
    key: 'onlyPosition',
    difficulty: 1,
    scope: links,
    findDeduction(state) {
      const availableLinks = getAvailableCells(state, links);
      if (availableLinks.length !== 1) return undefined;
      return {
        placements: listPlacements(state, availableLinks, PRESENT),
        regionCells: availableLinks,
        evidenceClues: [clue],
        candidateCells: getRuledOutCells(state, links),
        explanation: {
          key: links.length === 1 ? 'hints.uniquePair' : 'hints.onlyPosition',
          params: { pair: getDominoName(domino), low, high, positionCount: links.length },
        },
      };
    },
  };
}

/** Every partner of a square forms the same domino, which therefore lies nowhere else. */
function createClaimedPair(grid: DominoGrid, square: number): Technique {
  const links = grid.linksByNode[square];
  return {
    key: 'claimedPair',
    difficulty: 2,
    scope: links.flatMap((link) => grid.dominoesByLink[link].links),
    findDeduction(state) {
      const availableLinks = getAvailableCells(state, links);
      const domino = findCommonDomino(grid, availableLinks);
      if (!domino) return undefined;
      const otherLinks = getAvailableCells(state, domino.links).filter(
        (link) => !links.includes(link),
      );
      if (otherLinks.length === 0) return undefined;
      return {
        eliminations: listPresenceEliminations(otherLinks),
        regionCells: availableLinks,
        evidenceClues: [square],
        candidateCells: getRuledOutCells(state, links),
        explanation: {
          key: 'hints.claimedPair',
          params: { numeral: grid.numerals[square], pair: getDominoName(domino) },
        },
      };
    },
  };
}

/** A link that overlaps every position of a domino would leave it none. */
function createOverlap(grid: DominoGrid, domino: Domino): Technique {
  return {
    key: 'overlap',
    difficulty: 2,
    scope: domino.links.flatMap((link) => [link, ...listOverlappingLinks(grid, link)]),
    findDeduction(state) {
      const positions = getAvailableCells(state, domino.links);
      if (positions.length < 2) return undefined;
      const blockingLinks = getAvailableCells(
        state,
        listOverlappingLinks(grid, positions[0]),
      ).filter((link) =>
        positions.every((position) => listOverlappingLinks(grid, position).includes(link)),
      );
      if (blockingLinks.length === 0) return undefined;
      return {
        eliminations: listPresenceEliminations(blockingLinks),
        regionCells: positions,
        evidenceClues: [domino.clue],
        candidateCells: getRuledOutCells(state, domino.links),
        explanation: {
          key: 'hints.overlap',
          params: { pair: getDominoName(domino), positionCount: positions.length },
        },
      };
    },
  };
}

/** A square, the links that remain for it, and the one domino that all of them form. */
interface ForcedSquare {
  readonly square: number;
  readonly links: readonly number[];
  readonly domino: Domino;
}

/** Returns the neighbours of `link` that could form only one domino once it is joined. */
function listForcedSquares(grid: DominoGrid, state: SolverState, link: number): ForcedSquare[] {
  const lostLinks = getAvailableCells(state, listOverlappingLinks(grid, link));
  return lostLinks.flatMap((lostLink) => {
    const [square] = grid.links[lostLink].filter((node) => !grid.links[link].includes(node));
    const links = getAvailableCells(state, grid.linksByNode[square]).filter(
      (other) => other !== lostLink,
    );
    const domino = findCommonDomino(grid, links);
    return domino ? { square, links, domino } : [];
  });
}

/** Returns one square that must repeat the domino of `link`, or two that must repeat each other. */
function findRepeatingSquares(grid: DominoGrid, state: SolverState, link: number): ForcedSquare[] {
  const forcedSquares = listForcedSquares(grid, state, link);
  for (const forced of forcedSquares) {
    if (forced.domino === grid.dominoesByLink[link]) return [forced];
    const duplicate = forcedSquares.find(
      (other) =>
        other.domino === forced.domino && !other.links.some((item) => forced.links.includes(item)),
    );
    if (duplicate) return [forced, duplicate];
  }
  return [];
}

function createDuplicate(grid: DominoGrid, link: number): Technique {
  return {
    key: 'duplicate',
    difficulty: 3,
    scope: [
      link,
      ...listOverlappingLinks(grid, link).flatMap((other) => [
        other,
        ...listOverlappingLinks(grid, other),
      ]),
    ],
    findDeduction(state) {
      if (getAvailableCells(state, [link]).length === 0) return undefined;
      const forcedSquares = findRepeatingSquares(grid, state, link);
      if (forcedSquares.length === 0) return undefined;
      const squares = forcedSquares.map(({ square }) => square);
      return {
        eliminations: listPresenceEliminations([link]),
        regionCells: forcedSquares.flatMap(({ links }) => links),
        evidenceClues: squares,
        candidateCells: getRuledOutCells(
          state,
          squares.flatMap((square) => grid.linksByNode[square]),
        ),
        explanation: {
          key: 'hints.duplicate',
          params: {
            count: squares.length,
            markedPair: getDominoName(grid.dominoesByLink[link]),
            pair: getDominoName(forcedSquares[0].domino),
            numeral: grid.numerals[squares[0]],
          },
        },
      };
    },
  };
}

export function createLocalTechniques(grid: DominoGrid): Technique[] {
  return [
    ...grid.numerals.flatMap((_, square) => [
      createOnlyPartner(grid, square),
      createClaimedPair(grid, square),
    ]),
    ...grid.dominoes.flatMap((domino) => [createOnlyPosition(domino), createOverlap(grid, domino)]),
    ...grid.links.map((_, link) => createDuplicate(grid, link)),
  ];
}
