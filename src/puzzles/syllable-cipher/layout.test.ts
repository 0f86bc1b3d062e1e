import { getDailyVariants } from '../content';
import { createWordGrid, givensSchema } from './givens';
import { createLayout, selectExtraHeight } from './layout';

const grid = createWordGrid(givensSchema.parse(getDailyVariants('syllable-cipher', 4)[0].givens));

test('spare height enlarges the blocks and the readings', () => {
  const standardLayout = createLayout(grid, 0);

  const layout = createLayout(grid, selectExtraHeight({ maxWidth: 296, maxHeight: 260 }));

  expect(layout.blockFrames[0].height).toBeGreaterThan(standardLayout.blockFrames[0].height);
  expect(layout.readingFrames[0].height).toBeGreaterThan(standardLayout.readingFrames[0].height);
});

test('a short area gets the standard page', () => {
  expect(selectExtraHeight({ maxWidth: 296, maxHeight: 150 })).toBe(0);
});
