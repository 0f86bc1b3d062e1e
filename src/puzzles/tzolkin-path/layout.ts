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
import type { PathGraph } from './givens';

const SIDE_MARGIN = 11;
export const FRIEZE_HEIGHT = 17;
const SQUARE_GAP_RATIO = 0.125;
const EDGE_FRAME_LENGTH = 18;
const EDGE_FRAME_WIDTH = 23;

export interface PathLayout extends BoardLayout {
  readonly squareFrames: readonly Frame[];
  readonly centers: readonly Point[];
  readonly pitch: number;
}

export function createLayout(graph: PathGraph): PathLayout {
  const pitch = (BOARD_WIDTH - 2 * SIDE_MARGIN) / graph.size;
  const origin = { x: SIDE_MARGIN, y: FRIEZE_HEIGHT };
  const squareFrames = createGridFrames(
    graph.gridSize,
    origin,
    pitch,
    SQUARE_GAP_RATIO * pitch,
  ).map((frame) => ({ ...frame, radius: frame.width * 0.2 }));
  const centers = squareFrames.map(getCenter);
  const edgeFrames = graph.edges.map(([first, second]) => {
    const center = {
      x: (centers[first].x + centers[second].x) / 2,
      y: (centers[first].y + centers[second].y) / 2,
    };
    return second === first + 1
      ? createCenteredFrame(center, EDGE_FRAME_LENGTH, EDGE_FRAME_WIDTH)
      : createCenteredFrame(center, EDGE_FRAME_WIDTH, EDGE_FRAME_LENGTH);
  });
  return {
    width: BOARD_WIDTH,
    height: graph.size * pitch + 2 * FRIEZE_HEIGHT + TABLET_BASE_HEIGHT,
    cellFrames: [...edgeFrames, ...squareFrames],
    clueFrames: squareFrames.map((frame, square) => graph.clueSteps[square] && frame),
    squareFrames,
    centers,
    pitch,
  };
}
