import { render, screen } from '@testing-library/react-native';

import { countWheelDays } from '../../test/wheelQueries';
import { WheelGraphic } from './WheelGraphic';

const MAX_SVG_ELEMENT_COUNT = 150;

async function renderWheel(solvedCount: number): Promise<void> {
  const solvedDayIndexes = Array.from({ length: solvedCount }, (_, dayIndex) => dayIndex);
  await render(<WheelGraphic size={374} solvedDayIndexes={solvedDayIndexes} />);
}

test.each([0, 71, 259, 260])(
  'a wheel with %d solved days has at most 150 SVG elements',
  async (solvedCount) => {
    await renderWheel(solvedCount);
    const elements = screen.container.queryAll(({ type }) => type.startsWith('RNSVG'));
    expect(elements.length).toBeGreaterThan(0);
    expect(elements.length).toBeLessThanOrEqual(MAX_SVG_ELEMENT_COUNT);
  },
);

test('each day is drawn in exactly one state', async () => {
  await renderWheel(71);
  expect(countWheelDays()).toEqual({ gold: 71, open: 7, locked: 182 });
});
