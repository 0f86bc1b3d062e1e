import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import {
  createCircleFrame,
  getCenter,
  getFramePath,
  getFramesPath,
  type Frame,
} from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { CellFace } from '../../boards/shapes/CellFace';
import { getCrossPath } from '../../boards/shapes/markPaths';
import { boardColors } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { RING_COLORS } from './Disc';
import { countMarks, getStopName, STOPS } from './givens';
import type { RingLayout } from './layout';

/** The colours of the spokes that can be inspected at once, and of their dots. */
export const INSPECTION_COLORS = [boardColors.evidence, boardColors.given];

const DOT_ROW_OFFSETS = [45.5, 53];
const DOT_RADIUS = 3.4;

function getStopFrame(stopRowFrame: Frame, stop: number): Frame {
  const width = stopRowFrame.width / STOPS.length;
  return { ...stopRowFrame, x: stopRowFrame.x + stop * width, width };
}

interface StopPlateProps {
  readonly ring: number;
  readonly frame: Frame;
  readonly stopRowFrame: Frame;
  readonly currentStop: number;
  readonly crossedStops?: readonly number[];
}

/** The four stops of one ring. */
export const StopPlate = memo(function StopPlate({
  ring,
  frame,
  stopRowFrame,
  currentStop,
  crossedStops = [],
}: StopPlateProps): ReactElement {
  const { getText } = usePuzzleText('ring-rotation');
  return (
    <>
      <Path d={getFramePath({ ...frame, y: frame.y + 3 })} fill={boardColors.base} />
      <Path d={getFramePath(frame)} fill={RING_COLORS[ring]} />
      <BoardText x={getCenter(frame).x} y={frame.y + 10} size={14} font="serifBold">
        {getText('board.ring', { ring: ring + 1 })}
      </BoardText>
      {STOPS.map((stop) => {
        const stopFrame = getStopFrame(stopRowFrame, stop);
        const center = getCenter(stopFrame);
        const isCurrent = stop === currentStop;
        const isCrossed = !isCurrent && crossedStops.includes(stop);
        return (
          <G key={stop}>
            {isCurrent && <CellFace frame={stopFrame} kind="entry" />}
            <BoardText
              {...center}
              size={17}
              color={isCurrent ? boardColors.entry : boardColors.given}
              font={isCurrent ? 'sansBoldItalic' : 'sans'}
              opacity={isCrossed ? 0.45 : 1}
            >
              {getStopName(stop)}
            </BoardText>
            {isCrossed && (
              <Path d={getCrossPath(center, 12)} stroke={boardColors.pencil} strokeWidth={1.8} />
            )}
          </G>
        );
      })}
    </>
  );
});

interface InspectionDotsProps {
  readonly rings: readonly string[];
  readonly layout: RingLayout;
  readonly slot: number;
  /** The index of the spoke among the inspected ones. */
  readonly row: number;
}

/** A dot on every plate, under each stop that puts a mark on the spoke at `slot`. */
export const InspectionDots = memo(function InspectionDots({
  rings,
  layout,
  slot,
  row,
}: InspectionDotsProps): ReactElement {
  const dots = rings.flatMap((pattern, ring) =>
    STOPS.filter((stop) => countMarks(pattern, stop, slot) > 0).map((stop) => {
      const { x } = getCenter(getStopFrame(layout.cellFrames[ring], stop));
      const y = layout.plateFrames[ring].y + DOT_ROW_OFFSETS[row];
      return createCircleFrame({ x, y }, DOT_RADIUS);
    }),
  );
  return <Path d={getFramesPath(dots)} fill={INSPECTION_COLORS[row]} />;
});
