import { getCanonicalHash } from './canonicalHash';

const getGridHash = (rows: number[][], typeId = 'a') =>
  getCanonicalHash(typeId, { kind: 'grid', rows });

it('is equal for a grid and its quarter turn', () => {
  expect(
    getGridHash([
      [1, 2, 3],
      [4, 5, 6],
    ]),
  ).toBe(
    getGridHash([
      [4, 1],
      [5, 2],
      [6, 3],
    ]),
  );
});

it('differs for grids that no symmetry relates', () => {
  expect(
    getGridHash([
      [1, 2],
      [3, 4],
    ]),
  ).not.toBe(
    getGridHash([
      [1, 2],
      [4, 3],
    ]),
  );
});

it('differs between types', () => {
  expect(getGridHash([[1]], 'a')).not.toBe(getGridHash([[1]], 'b'));
});

it('is equal for a ring and its rotated mirror', () => {
  expect(getCanonicalHash('a', { kind: 'ring', items: [1, 2, 3, 4] })).toBe(
    getCanonicalHash('a', { kind: 'ring', items: [2, 1, 4, 3] }),
  );
});

it('differs for a sequence and its rotation', () => {
  expect(getCanonicalHash('a', { kind: 'sequence', items: [1, 2, 3, 4] })).not.toBe(
    getCanonicalHash('a', { kind: 'sequence', items: [2, 3, 4, 1] }),
  );
});
