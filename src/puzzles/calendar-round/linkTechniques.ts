import { createRange } from '../../engine/arrays';
import type { MessageValue } from '../../engine/message';
import { EMPTY, type SolverState, type Technique } from '../../engine/model';
import { getOpenCells, listEliminations } from '../../engine/solverState';
import { narrowCell } from '../../engine/techniques/cellNarrowing';
import { getRemainingValues, type ValueGroup } from '../../engine/techniques/valueGroups';
import { formatPath } from '../formatPath';
import { formatValue, isUnchangedBy, type Cycle } from './cycles';
import { addUnits, getLinkEnds, type Link } from './givens';

/** More pairs than these do not fit an explanation. */
const MAX_LISTED_PAIR_COUNT = 4;

interface TilePair {
  readonly earlier: number;
  readonly later: number;
  readonly length: number;
}

function getStepName({ unit }: Link, cycle: Cycle): MessageValue {
  return { key: `steps.${unit}.${cycle.name}` };
}

/** Counts from the placed end of a link to the open one. `key` selects the case that it covers. */
function createCountAlongLink(
  key: 'unchangedCycle' | 'knownLength' | 'withinReach',
  link: Link,
  cycle: Cycle,
): Technique {
  const [earlierCell, laterCell] = getLinkEnds(link, cycle);
  return {
    key,
    difficulty: key === 'withinReach' ? 2 : 1,
    scope: [earlierCell, laterCell, link.lengthCell],
    findDeduction(state) {
      const isForward = state.values[earlierCell] !== EMPTY;
      const [source, cell] = isForward ? [earlierCell, laterCell] : [laterCell, earlierCell];
      const lengths = state.candidates[link.lengthCell];
      if (state.values[source] === EMPTY) return undefined;
      if (key === 'knownLength' && lengths.length > 1) return undefined;
      const countFromSource = (length: number): number =>
        addUnits(state.values[source], link.unit, isForward ? length : -length);
      const reached = lengths.map(countFromSource);
      const narrowing = narrowCell(state, cell, (value) => reached.includes(value));
      if (!narrowing) return undefined;
      return {
        ...narrowing.changes,
        regionCells: [earlierCell, laterCell],
        evidenceCells: [source],
        evidenceClues: [link.date],
        explanation: {
          key: key === 'unchangedCycle' ? `hints.unchanged.${cycle.name}` : `hints.${key}`,
          params: {
            context: isForward ? 'forward' : 'backward',
            step: getStepName(link, cycle),
            source: formatValue(state.values[source]),
            lengths,
            path: formatPath(
              createRange(lengths[0] + 1)
                .map(countFromSource)
                .map(formatValue),
            ),
            reached: reached.map(formatValue),
            values: state.candidates[cell]
              .filter((value) => reached.includes(value))
              .map(formatValue),
          },
        },
      };
    },
  };
}

/** Returns the pairs of candidates that `link` can join. Equal tiles need two copies in `tray`. */
function listTilePairs(state: SolverState, link: Link, cycle: Cycle, tray: ValueGroup): TilePair[] {
  const ends = getLinkEnds(link, cycle);
  const tiles = getRemainingValues(tray, state.values);
  const needsTwoTiles = getOpenCells(state, ends).length === 2;
  const hasEnoughCopies = ({ earlier, later }: TilePair): boolean =>
    !needsTwoTiles || earlier !== later || tiles.indexOf(later) < tiles.lastIndexOf(later);
  return state.candidates[ends[0]]
    .flatMap((earlier) =>
      state.candidates[link.lengthCell].map((length) => ({
        earlier,
        length,
        later: addUnits(earlier, link.unit, length),
      })),
    )
    .filter((pair) => state.candidates[ends[1]].includes(pair.later) && hasEnoughCopies(pair));
}

/** Lists the pairs that fit both ends of a link, which narrows the ends or the link's length. */
function createPairListing(
  key: 'linkedTiles' | 'linkLength',
  link: Link,
  cycle: Cycle,
  tray: ValueGroup,
): Technique {
  const ends = getLinkEnds(link, cycle);
  const needsTwins = isUnchangedBy(cycle, link.unit);
  const narrowedCells = key === 'linkLength' ? [link.lengthCell] : ends;
  return {
    key,
    difficulty: needsTwins ? 2 : 3,
    scope: [...ends, link.lengthCell, ...tray.cells],
    findDeduction(state) {
      const openCells = getOpenCells(state, ends);
      if (openCells.length < (key === 'linkLength' ? 1 : 2)) return undefined;
      const pairs = listTilePairs(state, link, cycle, tray);
      if (!needsTwins && pairs.length > MAX_LISTED_PAIR_COUNT) return undefined;
      const getPairValue = (pair: TilePair, cell: number): number => {
        if (cell === link.lengthCell) return pair.length;
        return cell === ends[0] ? pair.earlier : pair.later;
      };
      const eliminations = listEliminations(state, narrowedCells, (value, cell) =>
        pairs.every((pair) => getPairValue(pair, cell) !== value),
      );
      if (eliminations.length === 0) return undefined;
      return {
        eliminations,
        regionCells: ends,
        candidateCells: openCells,
        evidenceClues: [link.date],
        explanation: {
          key: needsTwins ? `hints.twinTiles.${cycle.name}` : `hints.${key}`,
          params: {
            step: getStepName(link, cycle),
            openLengths: state.candidates[link.lengthCell],
            values: [...new Set(pairs.map(({ earlier }) => formatValue(earlier)))],
            lengths: [...new Set(pairs.map(({ length }) => length))].sort(),
            pairs: pairs.map(({ earlier, later }) => formatPath([earlier, later].map(formatValue))),
          },
        },
      };
    },
  };
}

export function createLinkTechniques(link: Link, cycle: Cycle, tray: ValueGroup): Technique[] {
  if (isUnchangedBy(cycle, link.unit)) {
    return [
      createCountAlongLink('unchangedCycle', link, cycle),
      createPairListing('linkedTiles', link, cycle, tray),
    ];
  }
  return [
    createCountAlongLink('knownLength', link, cycle),
    createCountAlongLink('withinReach', link, cycle),
    createPairListing('linkedTiles', link, cycle, tray),
    createPairListing('linkLength', link, cycle, tray),
  ];
}
