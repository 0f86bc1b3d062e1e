import { getEvenRowLength } from '../../boards/input/trayRows';
import { estimateTextWidth } from '../../boards/shapes/textWidth';
import { fontSizes, MAX_CONTENT_WIDTH } from '../../theme/tokens';

/** The pencil and the eraser. */
const TOOL_KEY_COUNT = 2;
const MIN_FONT_SIZE = 13;
const MAX_FONT_SIZE = 24;
/** Above the smallest font size, the longest word takes at most this share of its tile. */
const MAX_WIDTH_SHARE = 0.93;
const MAX_SLOTS_PER_ROW = 5;
/** The screen's margins, on both sides together. */
const TRAY_INSET = 24;
/** The gap, the border and the padding that each tile takes from its share of a row. */
const TILE_INSET = 7;

interface TrayLayout {
  readonly slotsPerRow: number;
  readonly fontSize: number;
}

/** Returns a row length and a font size, up to `textScale` times body text, that fit every word. */
export function getTrayLayout(
  words: readonly string[],
  windowWidth: number,
  textScale: number,
): TrayLayout {
  const trayWidth = Math.min(windowWidth - TRAY_INSET, MAX_CONTENT_WIDTH);
  const wordWidth = Math.max(...words.map(estimateTextWidth));
  const maxRowLength = Math.floor(trayWidth / (MIN_FONT_SIZE * wordWidth + TILE_INSET));
  const slotsPerRow = getEvenRowLength(
    words.length + TOOL_KEY_COUNT,
    Math.min(MAX_SLOTS_PER_ROW, maxRowLength),
  );
  const fullWidthSize = (trayWidth / slotsPerRow - TILE_INSET) / wordWidth;
  const fittingSize = Math.max(MIN_FONT_SIZE, MAX_WIDTH_SHARE * fullWidthSize);
  return { slotsPerRow, fontSize: Math.min(fittingSize, fontSizes.md * textScale, MAX_FONT_SIZE) };
}
