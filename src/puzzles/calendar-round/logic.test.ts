import { findHintStep } from '../../engine/hints';
import { findSolutions } from '../../engine/solutionCounter';
import { formatValue, getResidueClass, HAAB, SIGN, type Unit } from './cycles';
import { givensSchema, listLinks, listVisibleLengths, type CalendarRoundGivens } from './givens';
import { logic } from './logic';

/** 4 Ajaw 8 Kumk'u. */
const ERA_BASE = { number: 4, sign: 19, haab: 348 };

function createGivens(
  unit: Unit,
  laterDate: CalendarRoundGivens['dates'][number],
  tray: Partial<CalendarRoundGivens['tray']> = {},
): CalendarRoundGivens {
  return {
    dates: [ERA_BASE, laterDate],
    units: [unit],
    tray: { number: [], sign: [], haab: [], ...tray },
  };
}

it('puts Ajaw and 8 Kumk’u in the same residue class', () => {
  expect(getResidueClass(SIGN.firstValue + ERA_BASE.sign)).toBe(
    getResidueClass(HAAB.firstValue + ERA_BASE.haab),
  );
});

it('derives the length of a link from one cycle', () => {
  const givens = createGivens(
    'year',
    { number: 7, sign: null, haab: null },
    { sign: [14], haab: [348] },
  );

  expect(listVisibleLengths(listLinks(givens)[0], logic.createModel(givens).givenValues)).toEqual([
    3,
  ]);
});

it('advances the sign by five per year', () => {
  const model = logic.createModel(
    createGivens('year', { number: 5, sign: null, haab: 348 }, { sign: [4, 9] }),
  );

  expect(
    findHintStep(model, model.givenValues)?.placements.map(({ value }) => formatValue(value)),
  ).toEqual(['Chikchan']);
});

it('rejects a link whose cycles disagree about its length', () => {
  const model = logic.createModel(createGivens('day', { number: 6, sign: 0, haab: 349 }));

  expect(findSolutions(model, 1)).toEqual([]);
});

it('names a tray that lacks a tile', () => {
  const result = givensSchema.safeParse(createGivens('day', { number: 5, sign: null, haab: 349 }));

  expect(result.error?.issues[0].path).toEqual(['tray', 'sign']);
});
