import {
  BOARD_WIDTH,
  createGridFrames,
  getCenter,
  type BoardLayout,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { getGridSize, getOffsetCell, ORTHOGONAL_OFFSETS } from '../../engine/grid';
import type { LabyrinthGivens } from './givens';

export const SKY_BAND: Frame = { x: 10, y: 9, width: BOARD_WIDTH - 20, height: 36, radius: 13 };

const MARGIN = 15;
const SQUARE_GAP = 13;
/** How far the channel's mouth extends beyond the grid. */
const MOUTH_LENGTH = 11;

export interface LabyrinthLayout extends BoardLayout {
  readonly cellFrames: readonly Frame[];
  readonly pitch: number;
  /** The mouth of the channel, then the centre of each square along it. */
  readonly channelPoints: readonly Point[];
}

export function createLayout({ grid, channel }: LabyrinthGivens): LabyrinthLayout {
  const gridSize = getGridSize(grid);
  const pitch = (BOARD_WIDTH - 2 * MARGIN) / grid.length;
  const origin = { x: MARGIN, y: SKY_BAND.y + SKY_BAND.height + MARGIN };
  const cellFrames = createGridFrames(gridSize, origin, pitch, SQUARE_GAP);
  const centers = channel.map((square) => getCenter(cellFrames[square]));
  const [rowOffset, columnOffset] =
    ORTHOGONAL_OFFSETS.find(
      ([rowStep, columnStep]) =>
        getOffsetCell(gridSize, channel[0], rowStep, columnStep) === undefined,
    ) ?? ORTHOGONAL_OFFSETS[0];
  const mouthDistance = pitch / 2 + MOUTH_LENGTH;
  const mouth = {
    x: centers[0].x + columnOffset * mouthDistance,
    y: centers[0].y + rowOffset * mouthDistance,
  };
  return {
    width: BOARD_WIDTH,
    height: origin.y + grid.length * pitch + MARGIN + TABLET_BASE_HEIGHT,
    cellFrames,
    clueFrames: [],
    pitch,
    channelPoints: [mouth, ...centers],
  };
}
