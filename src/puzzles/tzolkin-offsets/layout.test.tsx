import { MESHED_WHEELS_HEIGHT } from '../../boards/gears/wheelGeometry';
import { BOARD_WIDTH } from '../../boards/geometry';
import { createLayout, selectWheelsHeight } from './layout';

const DATE_COUNT = 5;
const MIN_SCALE = 0.68;

test('a tall area shows the whole wheels', () => {
  const area = { maxWidth: 366, maxHeight: 500 };

  expect(selectWheelsHeight(DATE_COUNT, area, MIN_SCALE)).toBe(MESHED_WHEELS_HEIGHT);
});

test('a short area crops the wheels, so that the board keeps its width', () => {
  const area = { maxWidth: 296, maxHeight: 320 };

  const layout = createLayout(DATE_COUNT, selectWheelsHeight(DATE_COUNT, area, MIN_SCALE));

  expect(layout.wheelsFrame?.height).toBeLessThan(MESHED_WHEELS_HEIGHT);
  expect((layout.height * area.maxWidth) / BOARD_WIDTH).toBeLessThanOrEqual(area.maxHeight);
});

test('the wheels are omitted where they would make the dates unreadable', () => {
  expect(selectWheelsHeight(DATE_COUNT, { maxWidth: 296, maxHeight: 200 }, MIN_SCALE)).toBe(0);
});
