import { PIECES } from '../puzzles/content';
import { typeIcons } from './typeIcons';

test('there is exactly one icon for each puzzle type on the wheel', () => {
  const typeIds = PIECES.filter((piece) => !piece.isKeystone).map((piece) => piece.typeId);
  expect(new Set(Object.keys(typeIcons))).toEqual(new Set(typeIds));
});
