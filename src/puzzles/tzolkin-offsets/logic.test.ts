import { findFirstStep } from '../../../test/findFirstStep';
import { givensSchema, type OffsetsGivens } from './givens';
import { logic } from './logic';

const LOST_DATE = { number: null, sign: null };

/** Three dates with the links 0 to 1, 0 to 2 and 1 to 2, whose cells are 6, 7 and 8. */
function createGivens(
  dates: OffsetsGivens['dates'],
  lengths: (number | null)[],
  tray: number[],
): OffsetsGivens {
  return { dates, links: lengths.map((days) => ({ days, isReversed: false })), tray };
}

it('continues at 1 after the number 13', () => {
  const dates = [{ number: 12, sign: null }, LOST_DATE, LOST_DATE];

  const step = findFirstStep(logic, createGivens(dates, [3, null, null], [5, 8]));

  expect(step?.placements).toEqual([{ cell: 2, value: 2 }]);
});

it('names each sign with its position on the wheel', () => {
  const dates = [{ number: null, sign: 19 }, LOST_DATE, LOST_DATE];

  const step = findFirstStep(logic, createGivens(dates, [21, null, null], [5, 26]));

  expect(step?.pages[0].explanation.params).toMatchObject({
    start: 'Ajaw\u00a0(20)',
    value: 'Imix\u00a0(1)',
  });
});

it('places the tile that closes a triangle', () => {
  const step = findFirstStep(
    logic,
    createGivens([LOST_DATE, LOST_DATE, LOST_DATE], [3, null, null], [5, 8]),
  );

  expect(step).toMatchObject({
    pages: [{ techniqueKey: 'closeLoop' }],
    placements: [{ cell: 8, value: 5 }],
  });
});

it('rejects a tray with fewer tiles than lost links', () => {
  const givens = createGivens([LOST_DATE, LOST_DATE, LOST_DATE], [3, null, null], [5]);

  expect(givensSchema.safeParse(givens).error?.issues[0].path).toEqual(['tray']);
});
