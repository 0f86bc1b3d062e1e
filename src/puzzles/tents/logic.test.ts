import { createCandidates } from '../../engine/boardChecks';
import { EMPTY, type Placement } from '../../engine/model';
import { ALTAR, BLANK, givensSchema, STELA } from './givens';
import { logic } from './logic';

/** `S` is a stela, `A` an altar, `x` is blank and `.` is undecided. */
const SYMBOLS: Record<string, number> = { S: STELA, A: ALTAR, x: BLANK, '.': EMPTY };

function createPosition(rows: string[], rowCounts = rows.map(() => 1)) {
  const model = logic.createModel({
    stelae: rows.map((row) => [...row].map((symbol) => Number(symbol === 'S'))),
    rowCounts,
    columnCounts: [...rows[0]].map(() => 1),
  });
  const values = [...rows.join('')].map((symbol) => SYMBOLS[symbol]);
  return { model, values, candidates: createCandidates(model, values) };
}

function findPlacements(
  key: string,
  rows: string[],
  rowCounts?: number[],
): readonly Placement[] | undefined {
  const { model, ...state } = createPosition(rows, rowCounts);
  return model
    .createTechniques()
    .filter((technique) => technique.key === key)
    .map((technique) => technique.findDeduction(state)?.placements)
    .find(Boolean);
}

function listBrokenRules(rows: string[]): string[] {
  const { model, candidates } = createPosition(rows);
  return model.rules.filter((rule) => !rule.isSatisfiable(candidates)).map(({ key }) => key);
}

describe('tents techniques', () => {
  it('places an altar on the only free side of a stela', () => {
    expect(findPlacements('onlySide', ['Sx', '.x'])).toEqual([{ cell: 2, value: ALTAR }]);
  });

  it('ignores an altar that belongs to another stela', () => {
    expect(findPlacements('pairing', ['SAS.'])).toEqual([{ cell: 3, value: ALTAR }]);
  });

  it('fills the odd gap of a line that needs its whole capacity', () => {
    expect(findPlacements('gapCounting', ['..S...'], [3])).toEqual([
      { cell: 3, value: ALTAR },
      { cell: 5, value: ALTAR },
    ]);
  });

  it('crosses out a cell that touches both free sides of a stela', () => {
    expect(findPlacements('sharedNeighbor', ['S.', '..'])).toEqual([{ cell: 3, value: BLANK }]);
  });

  it('crosses out the rest of a line whose altar is reserved', () => {
    expect(findPlacements('reservedAltars', ['.S.x.', 'xxxxS', 'xxxx.'])).toEqual([
      { cell: 4, value: BLANK },
    ]);
  });

  it('crosses out a cell that would block the neighbouring line', () => {
    expect(findPlacements('neighboringLine', ['.S.', 'x.x'], [1, 0])).toEqual([
      { cell: 4, value: BLANK },
    ]);
  });

  it('counts the gaps of two lines together', () => {
    expect(findPlacements('linePair', ['..x.', '..xS'], [1, 1])).toEqual([
      { cell: 3, value: ALTAR },
    ]);
  });
});

describe('tents rules', () => {
  it('rejects altars that touch at a corner', () => {
    expect(listBrokenRules(['AS', 'SA'])).toContain('touchingAltars');
  });

  it('rejects one altar for two stelae', () => {
    expect(listBrokenRules(['SAS'])).toContain('pairing');
  });

  it('names the counts that exceed their line', () => {
    const result = givensSchema.safeParse({
      stelae: [[1, 0]],
      rowCounts: [3],
      columnCounts: [0, 1],
    });

    expect(result.error?.issues.map(({ path }) => path)).toEqual([['rowCounts']]);
  });
});
