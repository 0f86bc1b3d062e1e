import { createRange, getReversed } from '../../engine/arrays';
import type { MessageValue } from '../../engine/message';
import type { Deduction, Difficulty, SolverState, Technique } from '../../engine/model';
import { joinWithoutBreaks } from '../../engine/noBreakText';
import { listEliminations, memoizeByScope } from '../../engine/solverState';
import { listUnsupportedCandidates } from '../../engine/techniques/assignments';
import { addToStation, formatValue, GAP, STATION_COUNT } from './givens';
import { findStretch, listFillings, listMissingStations, type Stretch } from './stretches';

/** With spaces, the cross of a gap between two stations would read as a multiplication sign. */
const FILLING_SEPARATOR = '–';

const MAX_FILLING_COUNT = 4;
/** The most open squares of a stretch whose only filling is easy to see. */
const MAX_SHORT_SQUARE_COUNT = 4;
/** The most open squares of a stretch whose fillings a hint writes out. */
const MAX_LISTED_SQUARE_COUNT = 8;

const SQUARE_COUNT_CONTEXTS = ['single', 'double', 'triple'];

function getEndNames(
  { values }: SolverState,
  { previousSquare, nextSquare }: Stretch,
): { from: MessageValue; to: MessageValue } {
  return {
    from:
      previousSquare === undefined
        ? { key: 'ends.entrance' }
        : { key: `ends.station${values[previousSquare]}` },
    to:
      nextSquare === undefined ? { key: 'ends.end' } : { key: `ends.station${values[nextSquare]}` },
  };
}

/** Names both ends for one sentence, in which two equal stations need different names. */
function getRangeNames(
  state: SolverState,
  stretch: Stretch,
): { from: MessageValue; to: MessageValue } {
  const { previousSquare, nextSquare } = stretch;
  const names = getEndNames(state, stretch);
  const hasEqualEnds =
    previousSquare !== undefined &&
    nextSquare !== undefined &&
    state.values[previousSquare] === state.values[nextSquare];
  return hasEqualEnds ? { ...names, to: { key: 'ends.nextStation' } } : names;
}

function getHighlights({
  squares,
  previousSquare,
  nextSquare,
}: Stretch): Pick<Deduction, 'regionCells' | 'evidenceCells'> {
  return {
    regionCells: squares,
    evidenceCells: [previousSquare, nextSquare].filter((square) => square !== undefined),
  };
}

/** A stretch has exactly as many open squares as missing stations, or too few for a new round. */
function findCountedStretch(state: SolverState, stretch: Stretch): Deduction | undefined {
  const { openSquares } = stretch;
  const stations = listMissingStations(stretch);
  const isFull = stations.length === openSquares.length;
  if (!isFull && (stations.length > 0 || openSquares.length >= STATION_COUNT)) return undefined;
  return {
    ...getHighlights(stretch),
    placements: openSquares.map((cell, index) => ({ cell, value: isFull ? stations[index] : GAP })),
    explanation: {
      key: isFull ? 'hints.fullStretch' : 'hints.emptyStretch',
      params: { ...getRangeNames(state, stretch), stations, count: openSquares.length },
    },
  };
}

/** The first open squares from an end of a stretch are too near it for the later stations. */
function findUnreachableStations(
  state: SolverState,
  stretch: Stretch,
  isForward: boolean,
): Deduction | undefined {
  const squares = (isForward ? stretch.openSquares : getReversed(stretch.openSquares)).slice(
    0,
    STATION_COUNT - 1,
  );
  const stations = createRange(STATION_COUNT).map((offset) =>
    isForward
      ? addToStation(stretch.firstStation, offset)
      : addToStation(stretch.lastStation, -offset),
  );
  const eliminations = listEliminations(
    state,
    squares,
    (value, square) => stations.indexOf(value) > squares.indexOf(square),
  );
  if (eliminations.length === 0) return undefined;
  const anchorSquare = isForward ? stretch.previousSquare : stretch.nextSquare;
  const { from, to } = getEndNames(state, stretch);
  const count = squares.indexOf(eliminations[eliminations.length - 1].cell) + 1;
  return {
    eliminations,
    regionCells: squares.slice(0, count),
    evidenceCells: anchorSquare === undefined ? [] : [anchorSquare],
    explanation: {
      key: isForward ? 'hints.tooSoon' : 'hints.tooLate',
      params: {
        context: SQUARE_COUNT_CONTEXTS[count - 1],
        anchor: isForward ? from : to,
        first: stations[0],
        second: stations[1],
        third: stations[2],
      },
    },
  };
}

/** Compares the few fillings of a stretch that its rows and columns allow. */
function findFillings(
  state: SolverState,
  stretch: Stretch,
  maxFillingCount: number,
): Deduction | undefined {
  const { openSquares } = stretch;
  if (openSquares.length > MAX_LISTED_SQUARE_COUNT) return undefined;
  const fillings = listFillings(state.candidates, stretch, maxFillingCount + 1);
  if (fillings.length === 0 || fillings.length > maxFillingCount) return undefined;
  const placements = openSquares
    .map((cell, index) => ({ cell, value: fillings[0][index] }))
    .filter(({ value }, index) => fillings.every((filling) => filling[index] === value));
  const stationPlacements = placements.filter(({ value }) => value !== GAP);
  const eliminations = listUnsupportedCandidates(state, openSquares, fillings);
  if (placements.length === 0 && eliminations.length === 0) return undefined;
  const context = fillings.length === 1 ? 'only' : 'shared';
  return {
    ...getHighlights(stretch),
    ...(placements.length === 0
      ? { eliminations }
      : { placements: stationPlacements.length > 0 ? stationPlacements : placements }),
    candidateCells: openSquares,
    explanation: {
      key: 'hints.fillings',
      params: {
        ...getRangeNames(state, stretch),
        context: placements.length === 0 ? 'narrowed' : context,
        fillings: fillings.map((filling) =>
          joinWithoutBreaks(filling.map(formatValue), FILLING_SEPARATOR),
        ),
      },
    },
  };
}

interface StretchSearch {
  readonly key: string;
  readonly difficulty: Difficulty;
  findDeduction(state: SolverState, stretch: Stretch): Deduction | undefined;
}

const STRETCH_SEARCHES: readonly StretchSearch[] = [
  { key: 'countedStretch', difficulty: 1, findDeduction: findCountedStretch },
  {
    key: 'onlyFilling',
    difficulty: 2,
    findDeduction: (state, stretch) =>
      stretch.openSquares.length <= MAX_SHORT_SQUARE_COUNT
        ? findFillings(state, stretch, 1)
        : undefined,
  },
  {
    key: 'tooSoon',
    difficulty: 2,
    findDeduction: (state, stretch) => findUnreachableStations(state, stretch, true),
  },
  {
    key: 'tooSoon',
    difficulty: 2,
    findDeduction: (state, stretch) => findUnreachableStations(state, stretch, false),
  },
  {
    key: 'onlyFilling',
    difficulty: 3,
    findDeduction: (state, stretch) => findFillings(state, stretch, 1),
  },
  {
    key: 'fewFillings',
    difficulty: 3,
    findDeduction: (state, stretch) => findFillings(state, stretch, MAX_FILLING_COUNT),
  },
];

/** Returns the searches for the stretch that starts at the first square of `section`. */
function createStretchTechniques(section: readonly number[], hasStation: boolean): Technique[] {
  const getStretch = memoizeByScope(section, (state) => findStretch(state, section, hasStation));
  return STRETCH_SEARCHES.map(({ key, difficulty, findDeduction }) => ({
    key,
    difficulty,
    scope: section,
    findDeduction(state) {
      const stretch = getStretch(state);
      return stretch && findDeduction(state, stretch);
    },
  }));
}

/** Returns the searches for the stretch from the entrance, and for that after each square. */
export function createChannelTechniques(
  channel: readonly number[],
  givenValues: readonly number[],
): Technique[] {
  // No stretch extends past a given station, so a section ends at the next one.
  const getSection = (start: number, searchStart: number): number[] => {
    const end = channel.findIndex(
      (square, index) => index >= searchStart && givenValues[square] > GAP,
    );
    return channel.slice(start, end < 0 ? undefined : end + 1);
  };
  return [
    ...createStretchTechniques(getSection(0, 0), false),
    ...channel.flatMap((_, index) => createStretchTechniques(getSection(index, index + 1), true)),
  ];
}
