import { createRange, transposeRows } from '../../engine/arrays';
import { findCompletedClues } from '../../engine/boardChecks';
import { EMPTY } from '../../engine/model';
import { solveByDeduction } from '../../engine/solver';
import { BLANK, FILLED, givensSchema, listCluedLines } from './givens';
import { listBlockLengths } from './lineAnalysis';
import en from './locales/en.json';
import { logic } from './logic';
import pictures from './pictures.json';
import { createTechniques } from './techniques';

/** `#` is filled, `x` is blank and `.` is undecided. */
const SYMBOLS: Record<string, number> = { '#': FILLED, x: BLANK, '.': EMPTY };

function parseMarks(text: string): number[] {
  return [...text].map((symbol) => SYMBOLS[symbol]);
}

function createRowGivens(runs: number[], length: number) {
  return { rowClues: [runs], columnClues: createRange(length).map(() => [1]) };
}

function applyTechnique(key: string, runs: number[], text: string): string {
  const [row] = listCluedLines(createRowGivens(runs, text.length));
  const values = parseMarks(text);
  const candidates = values.map((value) => (value === EMPTY ? [BLANK, FILLED] : [value]));
  const technique = createTechniques([row]).find((other) => other.key === key);
  const symbols = [...text];
  for (const { cell, value } of technique?.findDeduction({ values, candidates })?.placements ??
    []) {
    symbols[cell] = value === FILLED ? '#' : 'x';
  }
  return symbols.join('');
}

describe('nonogram techniques', () => {
  it.each([
    ['exactFit', [2, 1], 'x....', 'x##.#'],
    ['overlap', [4, 1], '........', '..##....'],
    ['edgeAnchor', [1, 3], '.......#', '.....###'],
    ['runComplete', [1, 2], '...##...', '..x##x..'],
    ['joining', [5], '..#..#..', '..####..'],
    ['joining', [2, 2], '..#.#...', '..#x#...'],
    ['gapTooSmall', [3], '..x.....', 'xxx.....'],
    ['glue', [3, 1], '.#......', '.##.....'],
    ['outOfReach', [2], '...#....', 'xx.#....'],
    ['forcing', [3, 2], '....x....', '.##.x....'],
    ['arrangements', [1, 3, 2], '....##....', '....##..#.'],
    ['arrangements', [2, 2], '..#...#..', 'x.#.x.#.x'],
  ])('%s on the runs %j turns %s into %s', (key, runs, text, expectedText) => {
    expect(applyTechnique(key, runs, text)).toBe(expectedText);
  });

  it('leaves a board with contradictory clues unsolved', () => {
    const model = logic.createModel({ rowClues: [[2], [2]], columnClues: [[1], [1]] });

    expect(solveByDeduction(model).isSolved).toBe(false);
  });
});

describe('nonogram clues', () => {
  function listCompletedRuns(runs: number[], text: string): number[] {
    const model = logic.createModel(createRowGivens(runs, text.length));
    return [...findCompletedClues(model, parseMarks(text))].filter((clue) => clue < runs.length);
  }

  it('completes one run while another is open', () => {
    expect(listCompletedRuns([1, 3], '....###.')).toEqual([1]);
  });

  it('completes no run while a block could be either of two', () => {
    expect(listCompletedRuns([2, 2], '...##...')).toEqual([]);
  });

  it('completes no run of a line with too much jade', () => {
    expect(listCompletedRuns([1, 1], '#.#.#')).toEqual([]);
  });
});

describe('nonogram pictures', () => {
  it('has a caption for every picture', () => {
    expect(pictures.filter(({ name }) => !(name in en.pictures))).toEqual([]);
  });

  it('solves every picture by deduction', () => {
    const unsolvedPictures = pictures.filter(({ rows }) => {
      const marks = rows.map(parseMarks);
      const rowClues = marks.map(listBlockLengths);
      const columnClues = transposeRows(marks).map(listBlockLengths);
      return !solveByDeduction(logic.createModel({ rowClues, columnClues })).isSolved;
    });

    expect(unsolvedPictures).toEqual([]);
  });
});

describe('nonogram givens', () => {
  it('accepts [] and [0] for a line without runs', () => {
    expect(givensSchema.safeParse({ rowClues: [[]], columnClues: [[0]] }).success).toBe(true);
  });

  it('names the clue that does not fit its line', () => {
    const result = givensSchema.safeParse({ rowClues: [[1], [1, 1]], columnClues: [[1], [1]] });

    expect(result.error?.issues.map(({ path }) => path)).toEqual([['rowClues', 1]]);
  });
});
