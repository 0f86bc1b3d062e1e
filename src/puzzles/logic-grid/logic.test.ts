import { findFirstStep } from '../../../test/findFirstStep';
import { checkSeal } from '../../engine/boardChecks';
import { findHintStep } from '../../engine/hints';
import { EMPTY } from '../../engine/model';
import { solveByDeduction } from '../../engine/solver';
import type { LogicGridGivens } from './givens';
import { logic } from './logic';

const [BAT, DEER, JAGUAR] = [0, 1, 2];
const [CACAO, CEIBA, LILY] = [6, 7, 8];

function createGivens(clues: LogicGridGivens['clues'], cities: number[] = []): LogicGridGivens {
  return { dates: [35, 40, 50], rulers: [BAT, DEER, JAGUAR], cities, clues };
}

it("places a ruler on the only k'atun ending", () => {
  const step = findFirstStep(logic, createGivens([{ kind: 'ending', items: [JAGUAR] }]));

  expect(step).toMatchObject({
    pages: [{ techniqueKey: 'directClue' }],
    placements: [{ cell: 1, value: JAGUAR }],
  });
});

it('uses the only pair of dates that lie a distance apart', () => {
  const step = findFirstStep(
    logic,
    createGivens([{ kind: 'apart', items: [DEER, BAT], tuns: 15 }]),
  );

  expect(step).toMatchObject({
    pages: [{ techniqueKey: 'distancePair' }],
    placements: [{ cell: 0, value: DEER }],
  });
});

it('combines the bounds of a ruler with those of the linked city', () => {
  const clues: LogicGridGivens['clues'] = [
    { kind: 'before', items: [DEER, BAT] },
    { kind: 'before', items: [CACAO, LILY] },
    { kind: 'same', items: [BAT, CACAO] },
  ];

  const step = findFirstStep(logic, createGivens(clues, [CACAO, CEIBA, LILY]));

  expect(step?.pages.at(-1)?.techniqueKey).toBe('linkedItems');
});

it('rejects rulers with a date between them for a "right before" clue', () => {
  const model = logic.createModel(createGivens([{ kind: 'next', items: [BAT, DEER] }]));

  expect(checkSeal(model, [BAT, DEER, JAGUAR], [BAT, JAGUAR, DEER])).toMatchObject({
    brokenRuleKey: 'next',
    unmetClues: [0],
  });
});

it('leaves a board with contradictory clues unsolved', () => {
  const givens = createGivens([
    { kind: 'before', items: [BAT, DEER] },
    { kind: 'before', items: [DEER, BAT] },
  ]);

  expect(solveByDeduction(logic.createModel(givens)).isSolved).toBe(false);
});

it('names the clues when one refers to an absent city', () => {
  const { error } = logic.givensSchema.safeParse(
    createGivens([{ kind: 'ending', items: [CACAO] }]),
  );

  expect(error?.issues).toMatchObject([{ path: ['clues'] }]);
});

it('explains a distance clue with the sum of its only pair of dates', () => {
  const step = findFirstStep(
    logic,
    createGivens([{ kind: 'apart', items: [DEER, BAT], tuns: 15 }]),
  );

  expect(step?.pages[0].explanation.params?.sum).toBe('9.1.15.0.0 + 15.0.0 = 9.2.10.0.0');
});

it('names the excluded date when the clue alone allows more than the remaining one', () => {
  const model = logic.createModel(createGivens([{ kind: 'before', items: [BAT, DEER] }]));

  const step = findHintStep(model, [JAGUAR, EMPTY, EMPTY]);

  expect(step?.pages[0].explanation.params).toMatchObject({
    context: 'last',
    dates: [3],
    lastDate: 2,
  });
});
