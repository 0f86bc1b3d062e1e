import { estimateTextWidth } from '../../boards/shapes/textWidth';
import { getTrayLayout } from './trayLayout';

const SHORT_WORDS = ['bo-re', 'ro-de', 'te-nu-re', 'de-si-re'];
const LONG_WORD = 'mo-no-to-ne';

test('the longest word fits its tile on a narrow phone with the largest font', () => {
  const { slotsPerRow, fontSize } = getTrayLayout([...SHORT_WORDS, LONG_WORD], 320, 2);

  expect(slotsPerRow * fontSize * estimateTextWidth(LONG_WORD)).toBeLessThan(296);
});

test('long words get fewer slots per row instead of a smaller font', () => {
  const layout = getTrayLayout(Array(8).fill(LONG_WORD), 320, 1);

  expect(layout.slotsPerRow).toBeLessThan(5);
  expect(layout.fontSize).toBeGreaterThanOrEqual(13);
});

test('the words follow the text scale where their tiles have room', () => {
  expect(getTrayLayout(SHORT_WORDS, 820, 1.25).fontSize).toBe(20);
});
