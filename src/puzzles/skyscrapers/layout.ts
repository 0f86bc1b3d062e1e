import {
  BOARD_WIDTH,
  createCenteredFrame,
  createGridFrames,
  getCenter,
  type BoardLayout,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { listSightLines, type Side, type SkyscrapersGivens } from './givens';

export const CLUE_MARGIN = 46;

const CLUE_FRAME_SIZE = 38;
const CELL_GAP = 4;

/** The direction in which a viewer on each side looks. */
export const VIEW_DIRECTIONS: Record<Side, Point> = {
  top: { x: 0, y: 1 },
  bottom: { x: 0, y: -1 },
  left: { x: 1, y: 0 },
  right: { x: -1, y: 0 },
};

export interface SkyscrapersLayout extends BoardLayout {
  readonly cellFrames: readonly Frame[];
  /** The viewpoints in the margin that have no clue. */
  readonly spareFrames: readonly Frame[];
}

export function createLayout(givens: SkyscrapersGivens): SkyscrapersLayout {
  const size = givens.grid.length;
  const pitch = (BOARD_WIDTH - 2 * CLUE_MARGIN) / size;
  const origin = { x: CLUE_MARGIN, y: CLUE_MARGIN };
  const cellFrames = createGridFrames(
    { rowCount: size, columnCount: size },
    origin,
    pitch,
    CELL_GAP,
  );
  const clueDistance = (pitch + CLUE_MARGIN) / 2;
  const sightLines = listSightLines(size);
  const viewpointFrames = sightLines.map(({ side, cells }) => {
    const { x, y } = getCenter(cellFrames[cells[0]]);
    const direction = VIEW_DIRECTIONS[side];
    const center = { x: x - direction.x * clueDistance, y: y - direction.y * clueDistance };
    return createCenteredFrame(center, CLUE_FRAME_SIZE);
  });
  const hasClue = sightLines.map(({ side, line }) => givens[side][line - 1] > 0);
  return {
    width: BOARD_WIDTH,
    height: BOARD_WIDTH + TABLET_BASE_HEIGHT,
    cellFrames,
    clueFrames: viewpointFrames.map((frame, clue) => (hasClue[clue] ? frame : undefined)),
    spareFrames: viewpointFrames.filter((_, clue) => !hasClue[clue]),
  };
}
