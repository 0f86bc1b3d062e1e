import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { getCenter, getFramePath, type Frame } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { CellFace } from '../../boards/shapes/CellFace';
import { getCrossPath } from '../../boards/shapes/markPaths';
import { boardColors } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { RING_COLORS } from './Disc';
import { countMarks, getStopName, STOPS } from './givens';

/** The colours of the spokes that can be inspected at once, and of their dots. */
export const INSPECTION_COLORS = [boardColors.evidence, boardColors.given];

const DOT_ROW_OFFSETS = [45.5, 53];

interface StopPlateProps {
  readonly ring: number;
  readonly pattern: string;
  readonly frame: Frame;
  readonly stopRowFrame: Frame;
  readonly currentStop: number;
  readonly crossedStops?: readonly number[];
  /** Each of these spokes gets a row of dots, under the stops that put a mark on it. */
  readonly inspectedSlots: readonly number[];
}

/** The four stops of one ring. */
export const StopPlate = memo(function StopPlate({
  ring,
  pattern,
  frame,
  stopRowFrame,
  currentStop,
  crossedStops = [],
  inspectedSlots,
}: StopPlateProps): ReactElement {
  const { getText } = usePuzzleText('ring-rotation');
  const stopWidth = stopRowFrame.width / STOPS.length;
  return (
    <>
      <Path d={getFramePath({ ...frame, y: frame.y + 3 })} fill={boardColors.base} />
      <Path d={getFramePath(frame)} fill={RING_COLORS[ring]} />
      <BoardText x={getCenter(frame).x} y={frame.y + 10} size={14} font="serifBold">
        {getText('board.ring', { ring: ring + 1 })}
      </BoardText>
      {STOPS.map((stop) => {
        const stopFrame = {
          ...stopRowFrame,
          x: stopRowFrame.x + stop * stopWidth,
          width: stopWidth,
        };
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
            {inspectedSlots.map(
              (slot, row) =>
                countMarks(pattern, stop, slot) > 0 && (
                  <Circle
                    key={slot}
                    cx={center.x}
                    cy={frame.y + DOT_ROW_OFFSETS[row]}
                    r={3.4}
                    fill={INSPECTION_COLORS[row]}
                  />
                ),
            )}
          </G>
        );
      })}
    </>
  );
});
