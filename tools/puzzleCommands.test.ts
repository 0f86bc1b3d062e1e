import { parseTypeId } from './commandLine';
import { convertDate, solveLine } from './puzzleCommands';
import { loadLogic } from './puzzleModules';

const logic = loadLogic('skyscrapers');
const NO_CLUES = [0, 0];
const GIVENS = {
  top: [2, 0],
  bottom: NO_CLUES,
  left: NO_CLUES,
  right: NO_CLUES,
  grid: [NO_CLUES, NO_CLUES],
};

const solveGivens = (changes: object) =>
  solveLine(logic, JSON.stringify({ ...GIVENS, ...changes }), 7);

describe('solve', () => {
  it('returns the solution row by row', () => {
    expect(solveGivens({})).toMatchObject({ isSolved: true, solution: [1, 2, 2, 1] });
  });

  it('returns no solution for an ambiguous board', () => {
    expect(solveGivens({ top: NO_CLUES })).toMatchObject({ isSolved: false, solution: null });
  });

  it('ignores a byte order mark and spaces around the line', () => {
    expect(solveLine(logic, `\uFEFF ${JSON.stringify(GIVENS)} `, 7)).toEqual(solveGivens({}));
  });

  it('names the line and the field of a malformed board', () => {
    expect(() => solveGivens({ left: [0, 'x'] })).toThrow('line 7, field givens.left.1');
  });

  it('names the line and the field of an oversized board', () => {
    const grid = Array(30).fill(NO_CLUES);

    expect(() => solveGivens({ grid })).toThrow('line 7, field givens.grid');
  });

  it('names the line that is not JSON', () => {
    expect(() => solveLine(logic, '{"top":', 3)).toThrow('line 3');
  });

  it('accepts a typeId in any case', () => {
    expect(parseTypeId(' SkyScrapers ')).toBe('skyscrapers');
  });
});

describe('convert-date', () => {
  it('spells the names as the published vectors do', () => {
    expect(convertDate('0.0.0.0.0')).toEqual({
      tzolkin: { number: 4, name: 'Ajaw' },
      haab: { day: 8, month: "Kumk'u" },
      lordOfNight: 'G9',
    });
  });

  it('names the invalid argument', () => {
    expect(() => convertDate('9.8.9.18.0')).toThrow('longCount "9.8.9.18.0": winal');
  });
});
