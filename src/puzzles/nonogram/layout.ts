import {
  BOARD_WIDTH,
  createCenteredFrame,
  createGridFrames,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import type { GridSize } from '../../engine/grid';
import { getPictureSize, listCluedLines, type CluedLine, type NonogramGivens } from './givens';

const OUTER_MARGIN = 8;
const RIGHT_MARGIN = 15;
const CARTOUCHE_GAP = 9;
const MIN_BAND_LENGTH = 62;
const FEET_HEIGHT = 38;

export interface NonogramLayout extends BoardLayout {
  readonly size: GridSize;
  readonly lines: readonly CluedLine[];
  readonly pitch: number;
  readonly numeralSize: number;
  readonly gridFrame: Frame;
  readonly thumbnailFrame: Frame;
  /** The band behind the clues of each line. */
  readonly bandFrames: readonly Frame[];
  readonly cellFrames: readonly Frame[];
  readonly clueFrames: readonly Frame[];
}

function getBandLength(runsByLine: readonly (readonly number[])[], slotLength: number): number {
  return Math.max(MIN_BAND_LENGTH, ...runsByLine.map((runs) => runs.length * slotLength + 2));
}

export function createLayout(givens: NonogramGivens): NonogramLayout {
  const size = getPictureSize(givens);
  const lines = listCluedLines(givens);
  const numeralSize = Math.min(42, 54 - 2.4 * Math.min(10, size.columnCount));
  const slot = { width: 0.76 * numeralSize, height: 0.9 * numeralSize };
  const rowBandLength = getBandLength(givens.rowClues, slot.width);
  const columnBandLength = getBandLength(givens.columnClues, slot.height);
  const x = OUTER_MARGIN + rowBandLength + CARTOUCHE_GAP;
  const y = OUTER_MARGIN + columnBandLength + CARTOUCHE_GAP;
  const width = BOARD_WIDTH - RIGHT_MARGIN - x;
  const pitch = width / size.columnCount;
  const gridFrame = { x, y, width, height: pitch * size.rowCount, radius: 9 };
  const breadth = pitch - 2;

  const bandFrames = lines.map(({ params: { context, line } }): Frame => {
    const offset = (line - 1) * pitch + 1;
    return context === 'row'
      ? { x: OUTER_MARGIN, y: y + offset, width: rowBandLength, height: breadth, radius: 8 }
      : { x: x + offset, y: OUTER_MARGIN, width: breadth, height: columnBandLength, radius: 8 };
  });
  const clueFrames = lines.flatMap(({ params, clues }, lineIndex) =>
    clues.map((_, index): Frame => {
      const band = bandFrames[lineIndex];
      const slotCount = clues.length - index;
      return params.context === 'row'
        ? { ...band, x: band.x + band.width - 1 - slotCount * slot.width, width: slot.width }
        : { ...band, y: band.y + band.height - 1 - slotCount * slot.height, height: slot.height };
    }),
  );
  const thumbnailFrame = createCenteredFrame(
    { x: OUTER_MARGIN + 2 + rowBandLength / 2, y: OUTER_MARGIN + 2 + columnBandLength / 2 },
    Math.min(72, rowBandLength - 6, columnBandLength - 6),
  );
  return {
    width: BOARD_WIDTH,
    height: y + gridFrame.height + FEET_HEIGHT + TABLET_BASE_HEIGHT,
    size,
    lines,
    pitch,
    numeralSize,
    gridFrame,
    thumbnailFrame,
    bandFrames,
    cellFrames: createGridFrames(size, gridFrame, pitch),
    clueFrames,
  };
}
