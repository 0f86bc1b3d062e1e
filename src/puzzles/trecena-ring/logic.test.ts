import { findFirstStep } from '../../../test/findFirstStep';
import { createCandidates } from '../../engine/boardChecks';
import { SLOTS, type RingGivens } from './givens';
import { logic } from './logic';

function createGivens(numbers: Record<number, number>, rim: Record<number, number>): RingGivens {
  return {
    numbers: SLOTS.map((slot) => numbers[slot] ?? 0),
    rim: SLOTS.map((slot) => rim[slot] ?? 0),
    chords: [],
  };
}

it('counts past 13 when the other way round is used', () => {
  expect(findFirstStep(logic, createGivens({ 0: 12, 5: 9 }, { 0: 3 }))).toMatchObject({
    pages: [{ techniqueKey: 'usedNumber' }],
    placements: [{ cell: 1, value: 2 }],
  });
});

it('places the number on which two tags agree', () => {
  expect(findFirstStep(logic, createGivens({ 0: 12, 2: 4 }, { 0: 1, 1: 6 }))).toMatchObject({
    pages: [{ techniqueKey: 'bothNeighbors' }],
    placements: [{ cell: 1, value: 11 }],
  });
});

it('counts onward through an empty slot', () => {
  // Slot 1 is 4 or 6, slot 2 is 8 or 12, and only 6 and 8 are 2 apart.
  expect(findFirstStep(logic, createGivens({ 0: 5, 3: 10 }, { 0: 1, 1: 2, 2: 2 }))).toMatchObject({
    pages: [{ techniqueKey: 'countOnward' }],
    placements: [{ cell: 1, value: 6 }],
  });
});

it('rejects two numbers at another distance than their tag', () => {
  const model = logic.createModel(createGivens({ 0: 1, 1: 12 }, { 0: 1 }));
  const candidates = createCandidates(model, model.givenValues);

  expect(model.rules.find((rule) => !rule.isSatisfiable(candidates))?.key).toBe('wrongDistance');
});

it('names a chord that crosses an earlier one', () => {
  const chords = [
    { from: 0, to: 5, distance: 1 },
    { from: 2, to: 8, distance: 1 },
  ];

  const result = logic.givensSchema.safeParse({ ...createGivens({}, {}), chords });

  expect(result.error?.issues[0].path).toEqual(['chords', 1]);
});
