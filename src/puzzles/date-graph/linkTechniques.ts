import { getSortedUnique, listCombinations } from '../../engine/arrays';
import type { MessageParams } from '../../engine/message';
import { EMPTY, type Difficulty, type SolverState, type Technique } from '../../engine/model';
import { narrowCell } from '../../engine/techniques/cellNarrowing';
import { isLinkMet, type Link } from './givens';

/** The most tiles that one fork excludes, which keeps its explanation checkable. */
const MAX_CONFLICT_COUNT = 3;

/** A link as seen from the monument `cell`. */
interface LinkEnd {
  readonly link: Link;
  readonly clue: number;
  readonly cell: number;
  readonly neighbor: number;
}

/** Returns the candidates of the neighbour that fit `value` at this end. */
function listPartners(state: SolverState, end: LinkEnd, value: number): number[] {
  return state.candidates[end.neighbor].filter((partner) =>
    end.cell === end.link.from
      ? isLinkMet(end.link, value, partner)
      : isLinkMet(end.link, partner, value),
  );
}

/** Names what the link says about this end, as a part of a text key. */
function getRelation({ link, cell }: LinkEnd): 'apart' | 'earlier' | 'later' {
  if (!link.isDirected) return 'apart';
  return cell === link.from ? 'earlier' : 'later';
}

function getReasonParams(state: SolverState, end: LinkEnd): MessageParams {
  const { link, cell, neighbor } = end;
  const isEarlier = getRelation(end) === 'earlier';
  const other = (isEarlier ? Math.max : Math.min)(...state.candidates[neighbor]);
  if (link.tuns === null) return { other };
  const partners = state.candidates[cell].flatMap((value) => listPartners(state, end, value));
  return {
    other,
    tuns: link.tuns,
    value: isEarlier ? other - link.tuns : other + link.tuns,
    partners: getSortedUnique(partners),
  };
}

function createLinkTechnique(
  key: string,
  difficulty: Difficulty,
  end: LinkEnd,
  isNeighborPlaced: boolean,
): Technique {
  const { cell, neighbor, clue } = end;
  return {
    key,
    difficulty,
    scope: [cell, neighbor],
    findDeduction(state) {
      if ((state.values[neighbor] !== EMPTY) !== isNeighborPlaced) return undefined;
      const hasPartner = (value: number): boolean => listPartners(state, end, value).length > 0;
      const narrowing = narrowCell(state, cell, hasPartner);
      return (
        narrowing && {
          ...narrowing.changes,
          regionCells: [cell],
          evidenceCells: [neighbor],
          evidenceClues: [clue],
          candidateCells: [neighbor],
          explanation: {
            key: `hints.${key}.${getRelation(end)}`,
            params: { ...getReasonParams(state, end), ...narrowing.params },
          },
        }
      );
    },
  };
}

/** Excludes a tile that would leave two neighbours only one and the same tile. */
function createFork(ends: readonly LinkEnd[]): Technique {
  const { cell } = ends[0];
  const neighbors = ends.map(({ neighbor }) => neighbor);
  return {
    key: 'fork',
    difficulty: 3,
    scope: [cell, ...neighbors],
    findDeduction(state) {
      if (state.values[cell] !== EMPTY) return undefined;
      const conflicts = state.candidates[cell]
        .flatMap((value) => {
          const [first, second] = ends.map((end) => listPartners(state, end, value));
          const isConflict = first.length === 1 && second.length === 1 && first[0] === second[0];
          return isConflict ? { value, partner: first[0] } : [];
        })
        .slice(0, MAX_CONFLICT_COUNT);
      const blockedValues = conflicts.map(({ value }) => value);
      const narrowing = narrowCell(state, cell, (value) => !blockedValues.includes(value));
      return (
        narrowing && {
          ...narrowing.changes,
          regionCells: [cell],
          evidenceCells: neighbors,
          evidenceClues: ends.map(({ clue }) => clue),
          candidateCells: neighbors,
          explanation: {
            key: 'hints.fork',
            params: {
              ...narrowing.params,
              blocked: blockedValues,
              partners: [...new Set(conflicts.map(({ partner }) => partner))],
            },
          },
        }
      );
    },
  };
}

export function createLinkTechniques(
  links: readonly Link[],
  cells: readonly number[],
): Technique[] {
  return cells.flatMap((cell) => {
    const ends = links.flatMap((link, clue): LinkEnd[] => {
      const isBlank = link.tuns === null && !link.isDirected;
      if (isBlank || (link.from !== cell && link.to !== cell)) return [];
      return [{ link, clue, cell, neighbor: link.from === cell ? link.to : link.from }];
    });
    return [
      ...ends.flatMap((end) =>
        end.link.tuns === null
          ? [
              createLinkTechnique('order', 1, end, true),
              createLinkTechnique('orderBounds', 2, end, false),
            ]
          : [
              createLinkTechnique('followLink', 1, end, true),
              createLinkTechnique('distancePair', 2, end, false),
            ],
      ),
      ...listCombinations(ends, 2).map(createFork),
    ];
  });
}
