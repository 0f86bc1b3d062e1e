import { createFilledArray } from '../../engine/arrays';
import { createCandidates } from '../../engine/boardChecks';
import { givensSchema, LONG_MONTH, SHORT_MONTH, type TakuzuGivens } from './givens';
import { logic } from './logic';

/** `S` is a short month, `L` a long month and `.` is empty. */
const SYMBOLS: Record<string, 0 | 29 | 30> = { S: SHORT_MONTH, L: LONG_MONTH, '.': 0 };

type Marks = Partial<Omit<TakuzuGivens, 'grid'>>;

function createGivens(firstRow: string, marks: Marks = {}): TakuzuGivens {
  const emptyRows = createFilledArray(firstRow.length - 1, '.'.repeat(firstRow.length));
  const grid = [firstRow, ...emptyRows].map((row) => [...row].map((symbol) => SYMBOLS[symbol]));
  return { grid, equalPairs: [], unequalPairs: [], ...marks };
}

function applyTechnique(key: string, firstRow: string, marks: Marks): string {
  const model = logic.createModel(createGivens(firstRow, marks));
  const values = model.givenValues;
  const state = { values, candidates: createCandidates(model, values) };
  const deduction = model
    .createTechniques()
    .filter((technique) => technique.key === key)
    .map((technique) => technique.findDeduction(state))
    .find(Boolean);
  const symbols = [...firstRow];
  for (const { cell, value } of deduction?.placements ?? []) {
    symbols[cell] = value === SHORT_MONTH ? 'S' : 'L';
  }
  return symbols.join('');
}

describe('takuzu techniques', () => {
  it.each<[string, string, string, Marks]>([
    ['mark', 'S.....', 'SL....', { unequalPairs: [[0, 1]] }],
    ['pair', 'SS....', 'SSL...', {}],
    ['sandwich', 'L.L...', 'LSL...', {}],
    ['halfReached', 'S.S..S', 'SLSLLS', {}],
    ['equalPair', 'S.....', 'SLL...', { equalPairs: [[1, 2]] }],
    ['markCounting', 'SLS...', 'SLS.LL', { equalPairs: [[4, 5]] }],
    ['markCounting', 'SLS...', 'SLSL..', { unequalPairs: [[4, 5]] }],
    ['avoidTriple', 'SSL...', 'SSL..L', {}],
    ['avoidTriple', 'SSLS...L', 'SSLSL..L', {}],
    ['fewCompletions', 'S....S', 'SL...S', {}],
  ])('%s turns %s into %s', (key, firstRow, expectedRow, marks) => {
    expect(applyTechnique(key, firstRow, marks)).toBe(expectedRow);
  });
});

describe('takuzu rules', () => {
  it('rejects three equal months together', () => {
    const model = logic.createModel(createGivens('LLL...'));
    const candidates = createCandidates(model, model.givenValues);

    expect(model.rules.find((rule) => !rule.isSatisfiable(candidates))?.key).toBe('triple');
  });

  it('names a mark between cells that are not neighbours', () => {
    const result = givensSchema.safeParse(createGivens('......', { equalPairs: [[5, 6]] }));

    expect(result.error?.issues.map(({ path }) => path)).toEqual([['equalPairs', 0]]);
  });

  it('names a grid with an odd side', () => {
    const result = givensSchema.safeParse(createGivens('.....'));

    expect(result.error?.issues.map(({ path }) => path)).toEqual([['grid']]);
  });
});
