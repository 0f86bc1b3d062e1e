import { akari } from './akari';
import { aquarium } from './aquarium';
import { barAndDot } from './bar-and-dot';
import { bullsAndCows } from './bulls-and-cows';
import { calcudoku } from './calcudoku';
import { calendarRound } from './calendar-round';
import { dateGraph } from './date-graph';
import { distanceNumbers } from './distance-numbers';
import { dominosa } from './dominosa';
import { fillomino } from './fillomino';
import { glyphSpelling } from './glyph-spelling';
import { hashi } from './hashi';
import { hitori } from './hitori';
import { kakuro } from './kakuro';
import { logicGrid } from './logic-grid';
import { longCountDigits } from './long-count-digits';
import { longCountFragments } from './long-count-fragments';
import { magicLabyrinth } from './magic-labyrinth';
import { mapColoring } from './map-coloring';
import { nonogram } from './nonogram';
import { numberPyramid } from './number-pyramid';
import { nurikabe } from './nurikabe';
import type { PuzzleType } from './puzzleType';
import { ringRotation } from './ring-rotation';
import { shikaku } from './shikaku';
import { signpost } from './signpost';
import { skyscrapers } from './skyscrapers';
import { slitherlink } from './slitherlink';
import { successorSudoku } from './successor-sudoku';
import { syllableCipher } from './syllable-cipher';
import { syllableCrossword } from './syllable-crossword';
import { takuzu } from './takuzu';
import { tents } from './tents';
import { trecenaRing } from './trecena-ring';
import { tzolkinOffsets } from './tzolkin-offsets';
import { tzolkinPath } from './tzolkin-path';
import { vigesimalAddition } from './vigesimal-addition';
import { yearBearers } from './year-bearers';

/** Every puzzle type, in the order in which Field Notes lists them. */
export const PUZZLE_TYPES: readonly PuzzleType[] = [
  barAndDot,
  vigesimalAddition,
  kakuro,
  numberPyramid,
  calcudoku,
  dominosa,
  tzolkinPath,
  tzolkinOffsets,
  trecenaRing,
  calendarRound,
  takuzu,
  ringRotation,
  magicLabyrinth,
  longCountDigits,
  distanceNumbers,
  logicGrid,
  longCountFragments,
  dateGraph,
  successorSudoku,
  signpost,
  yearBearers,
  mapColoring,
  glyphSpelling,
  nonogram,
  syllableCrossword,
  syllableCipher,
  bullsAndCows,
  hitori,
  hashi,
  skyscrapers,
  shikaku,
  aquarium,
  nurikabe,
  tents,
  akari,
  slitherlink,
  fillomino,
];

export function getPuzzleType(typeId: string): PuzzleType {
  const puzzleType = PUZZLE_TYPES.find(({ id }) => id === typeId);
  if (!puzzleType) throw new Error(`Unknown typeId "${typeId}"`);
  return puzzleType;
}
