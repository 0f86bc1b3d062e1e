import { createCandidates } from '../../engine/boardChecks';
import { EMPTY } from '../../engine/model';
import { findSolutions } from '../../engine/solutionCounter';
import { getSolver, solveByDeduction } from '../../engine/solver';
import { createPosition } from './chains';
import { createGraph, type SignpostGivens } from './givens';
import { canLinkStones, createLinkMove } from './linkMoves';
import { analyzeLinks } from './linkOptions';
import { logic } from './logic';

// → → ↓
// ↓ ← ←
// → → end
const GIVENS: SignpostGivens = {
  size: 3,
  firstLord: 8,
  start: 0,
  end: 8,
  arrows: [2, 2, 4, 4, 6, 6, 2, 2, 0],
  lords: [0, 0, 0, 0, 0, 0, 0, 0, 0],
};
const SOLUTION = [1, 2, 5, 6, 3, 4, 7, 8, 8];
/** Stones 4 and 5 point at each other. */
const FACING_GIVENS = { ...GIVENS, arrows: [2, 2, 4, 4, 2, 6, 2, 2, 0] };

function createValues(links: Record<number, number>): number[] {
  return SOLUTION.map((_, stone) => links[stone] ?? EMPTY);
}

function findBlockReason(
  givens: SignpostGivens,
  links: Record<number, number>,
  from: number,
  to: number,
) {
  const state = getSolver(logic.createModel(givens)).createState(createValues(links))!;
  return analyzeLinks(createGraph(givens), state).options.forward[from].find(
    ({ stone }) => stone === to,
  )?.blockReason;
}

it('deduces the sequence that the rules allow', () => {
  const model = logic.createModel(GIVENS);

  expect([solveByDeduction(model).values]).toEqual(findSolutions(model, 2));
});

it('counts the Lords along a chain from G9 to G1', () => {
  expect(
    createPosition(createGraph(GIVENS), createValues({ 0: 1, 1: 2 })).lords.slice(0, 3),
  ).toEqual([8, 9, 1]);
});

it('blocks a link between Lords that do not follow each other', () => {
  expect(findBlockReason({ ...GIVENS, lords: [0, 0, 1, 0, 0, 0, 0, 0, 0] }, {}, 0, 2)).toBe(
    'wrongLord',
  );
});

it('blocks a link that closes a loop', () => {
  expect(findBlockReason(FACING_GIVENS, { 4: 5 }, 5, 4)).toBe('loop');
});

it('blocks a link from the first chain to the last while stones remain', () => {
  expect(findBlockReason(GIVENS, { 0: 1, 1: 2 }, 2, 8)).toBe('earlyEnd');
});

it('rejects a full sequence with a Lord on the wrong night', () => {
  const model = logic.createModel({ ...GIVENS, lords: [0, 0, 0, 0, 9, 0, 0, 0, 0] });
  const candidates = createCandidates(model, SOLUTION);

  expect(model.rules.find((rule) => !rule.isSatisfiable(candidates))?.key).toBe('wrongLord');
});

it('replaces the link that entered a stone', () => {
  const position = createPosition(createGraph(GIVENS), createValues({ 0: 2 }));

  expect(createLinkMove(position, 1, 2).placements).toEqual([
    { cell: 0, value: EMPTY },
    { cell: 1, value: 2 },
  ]);
});

it('does not let the player close a loop', () => {
  const graph = createGraph(FACING_GIVENS);

  expect(canLinkStones(graph, createPosition(graph, createValues({ 4: 5 })), 5, 4)).toBe(false);
});

it('names a list of arrows of the wrong length', () => {
  expect(logic.givensSchema.safeParse({ ...GIVENS, arrows: [2] }).error?.issues[0].path).toEqual([
    'arrows',
  ]);
});
