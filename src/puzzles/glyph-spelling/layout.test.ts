import { createBlockLayout, findCordEnds, listFacingCells, selectPanelSize } from './layout';

const SHORT_AREA = { maxWidth: 296, maxHeight: 200 };
const TALL_AREA = { maxWidth: 296, maxHeight: 400 };
const BLOCK_LENGTHS = [2, 3, 4, 3, 2, 3];

test('a short area drops the frieze and keeps the size of the blocks', () => {
  const standardLayout = createBlockLayout(BLOCK_LENGTHS);

  const layout = createBlockLayout(BLOCK_LENGTHS, selectPanelSize(SHORT_AREA));

  expect(layout.height).toBeLessThan(standardLayout.height);
  expect(layout.blockFrames[0].height).toBe(standardLayout.blockFrames[0].height);
});

test('a tall area makes the blocks taller', () => {
  const { blockFrames } = createBlockLayout(BLOCK_LENGTHS, selectPanelSize(TALL_AREA));

  expect(blockFrames[0].height).toBeGreaterThan(
    createBlockLayout(BLOCK_LENGTHS).blockFrames[0].height,
  );
});

test.each([SHORT_AREA, TALL_AREA])('every cord has its two ends in an area of %o', (area) => {
  const { slotFrames } = createBlockLayout(BLOCK_LENGTHS, selectPanelSize(area));

  const cordEnds = listFacingCells(BLOCK_LENGTHS).map(([first, second]) =>
    findCordEnds(slotFrames[first], slotFrames[second]),
  );

  expect(cordEnds).not.toHaveLength(0);
  expect(cordEnds).not.toContain(undefined);
});
