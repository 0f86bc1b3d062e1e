import {
  BOARD_WIDTH,
  createCenteredFrame,
  createGridFrames,
  getCenter,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { listColumns, type VigesimalAdditionGivens } from './givens';

const ROW_COUNT = 3;
const CELL_GAP = 4;
const TOTAL_ROW_GAP = 7;
const CARRY_LANE_HEIGHT = 27;
const BOTTOM_PADDING = 17;
const RIGHT_EDGE = BOARD_WIDTH - 21;
const MAX_DIGITS_WIDTH = 264;
const MAX_PITCH = { oneSum: 62, twoSums: 49 };

export const PLUS_SIGN_WIDTH = 26;

/** One leaf of the folded book, which holds one sum. */
export interface Page {
  readonly top: number;
  readonly height: number;
  /** Encloses the digits. */
  readonly digitsFrame: Frame;
  readonly plusY: number;
  readonly ruleY: number;
}

interface VigesimalAdditionLayout extends BoardLayout {
  /** The digits, then the carries. */
  readonly cellFrames: readonly Frame[];
  readonly pages: readonly Page[];
}

export function createLayout({ sums }: VigesimalAdditionGivens): VigesimalAdditionLayout {
  const maxColumnCount = Math.max(...sums.map(({ upper }) => upper.length));
  const maxPitch = sums.length === 1 ? MAX_PITCH.oneSum : MAX_PITCH.twoSums;
  const columnPitch = Math.min(MAX_PITCH.oneSum, MAX_DIGITS_WIDTH / maxColumnCount);
  const rowPitch = Math.min(maxPitch, columnPitch * 1.2);
  const digitsHeight = ROW_COUNT * rowPitch + TOTAL_ROW_GAP;
  const padding = sums.length === 1 ? 8 : 0;
  const pageHeight = CARRY_LANE_HEIGHT + digitsHeight + BOTTOM_PADDING + 2 * padding;

  const pages = sums.map(({ upper }, index): Page => {
    const y = index * pageHeight + padding + CARRY_LANE_HEIGHT;
    const width = upper.length * columnPitch;
    return {
      top: index * pageHeight,
      height: pageHeight,
      digitsFrame: { x: RIGHT_EDGE - width, y, width, height: digitsHeight },
      plusY: y + 1.5 * rowPitch,
      ruleY: y + 2 * rowPitch + TOTAL_ROW_GAP / 2,
    };
  });
  const digitFrames = pages.flatMap(({ digitsFrame: { x, y } }, index) =>
    [y, y + rowPitch, y + 2 * rowPitch + TOTAL_ROW_GAP].flatMap((rowY) =>
      createGridFrames(
        { rowCount: 1, columnCount: sums[index].upper.length },
        { x, y: rowY },
        columnPitch,
        CELL_GAP,
      ).map((frame) => ({ ...frame, height: rowPitch - CELL_GAP })),
    ),
  );
  const carryFrames = listColumns(sums)
    .filter(({ carryIn }) => carryIn !== undefined)
    .map(({ upper }) => {
      const center = { x: getCenter(digitFrames[upper]).x, y: digitFrames[upper].y - 11 };
      return { ...createCenteredFrame(center, 28, 18), radius: 7 };
    });
  return {
    width: BOARD_WIDTH,
    height: sums.length * pageHeight + TABLET_BASE_HEIGHT,
    cellFrames: [...digitFrames, ...carryFrames],
    clueFrames: [],
    pages,
  };
}
