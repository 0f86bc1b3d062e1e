import { BOARD_WIDTH } from '../../boards/geometry';
import { FULL_ROW_PITCH, getBoardHeight, selectRowPitch } from './layout';

const ROW_COUNT = 6;
const HEADER_HEIGHT = 26;

it('keeps the full row pitch in a tall area', () => {
  const area = { maxWidth: 366, maxHeight: 420 };

  expect(selectRowPitch(ROW_COUNT, HEADER_HEIGHT, area)).toBe(FULL_ROW_PITCH);
});

it('lowers the rows so that the board fills 90% of the width of a low area', () => {
  const area = { maxWidth: 296, maxHeight: 180 };

  const rowPitch = selectRowPitch(ROW_COUNT, HEADER_HEIGHT, area);

  const scale = area.maxHeight / getBoardHeight(ROW_COUNT, HEADER_HEIGHT, rowPitch);
  expect(scale * BOARD_WIDTH).toBeGreaterThan(0.9 * area.maxWidth);
});
