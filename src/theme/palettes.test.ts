import { type ColorName, palettes } from './palettes';
import { boardColors, goldRamp } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(color.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS_BY_SURFACE: [ColorName, ColorName[]][] = [
  ['background', ['text', 'textMuted', 'primary', 'ink', 'error', 'goldText']],
  ['surface', ['text', 'textMuted', 'primary', 'ink', 'error', 'goldText']],
  ['surfaceRaised', ['text', 'textMuted', 'ink', 'error', 'goldText']],
  ['sky', ['text', 'textMuted', 'primary', 'ink', 'goldText']],
  ['goldSky', ['text', 'goldText']],
  ['primary', ['onPrimary']],
  ['error', ['onPrimary']],
  ['ink', ['onPrimary']],
];
const TEXT_PAIRS = TEXT_COLORS_BY_SURFACE.flatMap(([surface, textColors]) =>
  textColors.map((text) => ({ text, surface })),
);

test('the contrast of black on white is 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(['dark', 'light'] as const)('the %s palette', (scheme) => {
  test.each(TEXT_PAIRS)('$text on $surface reaches 4.5:1', ({ text, surface }) => {
    const colors = palettes[scheme];
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(['given', 'entry', 'pencil', 'evidence', 'error'] as const)(
  '%s text on the board reaches 4.5:1',
  (text) => {
    expect(getContrast(boardColors[text], boardColors.board)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);

test.each(['light', 'main', 'dark'] as const)('onGold on %s gold reaches 4.5:1', (shade) => {
  expect(getContrast(goldRamp.onGold, goldRamp[shade])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
