import { createRange } from '../../src/engine/arrays';
import { PIECES } from '../../src/puzzles/content';
import { getPuzzleType, PUZZLE_TYPES } from '../../src/puzzles/registry';
import { createPieces } from './pieces';

const getAct = (dayIndex: number) => Math.floor(dayIndex / 65) + 1;
const listPieces = (typeId: string) => PIECES.filter((piece) => piece.typeId === typeId);
const typedPieces = PIECES.filter(({ isKeystone }) => !isKeystone);

it('matches the committed pieces', () => {
  expect(createPieces()).toEqual(PIECES);
});

it('has 260 pieces of 37 types', () => {
  expect([PIECES.length, new Set(typedPieces.map(({ typeId }) => typeId)).size]).toEqual([260, 37]);
});

it('ends each act with a keystone', () => {
  const keystones = PIECES.filter(({ isKeystone }) => isKeystone);

  expect(keystones.map(({ dayIndex }) => dayIndex)).toEqual([64, 129, 194, 259]);
});

it('brings earlier types back at tier 4 in Acts III and IV', () => {
  const returningPieces = typedPieces.filter(
    ({ dayIndex, typeId }) => getAct(dayIndex) >= 3 && getPuzzleType(typeId).act < getAct(dayIndex),
  );

  expect(new Set(returningPieces.map(({ tier }) => tier))).toEqual(new Set([4]));
});

it.each(createRange(20, 1))('mixes four types of three families in trecena %i', (trecena) => {
  const typeIds = typedPieces.filter((piece) => piece.trecena === trecena).map(({ typeId }) => typeId);

  expect(new Set(typeIds).size).toBeGreaterThanOrEqual(4);
  expect(new Set(typeIds.map((id) => getPuzzleType(id).family)).size).toBeGreaterThanOrEqual(3);
});

describe.each(PUZZLE_TYPES)('$id', ({ id, act }) => {
  it('starts at tier 1 in its own act', () => {
    const [{ tier, dayIndex }] = listPieces(id);

    expect([tier, getAct(dayIndex)]).toEqual([1, act]);
  });

  it('never falls in tier', () => {
    const tiers = listPieces(id).map(({ tier }) => tier);

    expect(tiers).toEqual([...tiers].sort());
  });

  it('has at least three pieces', () => {
    expect(listPieces(id).length).toBeGreaterThanOrEqual(3);
  });
});
