import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getCenter, getFramePath, type Frame } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { CellFace, type CellKind } from '../../boards/shapes/CellFace';
import { getArrowheadPath } from '../../boards/shapes/markPaths';
import { Erosion } from '../../boards/stela/ErodedDigit';
import { boardColors } from '../../theme';
import { FORWARD } from './givens';

const BAND_COLOR = '#E9C9A8';

interface DistanceBandProps {
  readonly band: Frame;
  readonly directionFrame: Frame;
  readonly kind: CellKind;
  readonly direction: number;
}

/** The painted band of a distance number, under an arrow that points at the later date. */
export const DistanceBand = memo(function DistanceBand({
  band,
  directionFrame,
  kind,
  direction,
}: DistanceBandProps): ReactElement {
  const { x, y } = getCenter(directionFrame);
  const sign = direction === FORWARD ? 1 : -1;
  const color = kind === 'entry' ? boardColors.entry : boardColors.tile;
  const halfLength = 0.3 * directionFrame.width;
  const getHeadPath = (side: number, size: number): string =>
    getArrowheadPath({ x: x + side * (halfLength - 2), y: y + 9 }, { x: side, y: 0 }, size);
  return (
    <>
      <Path d={getFramePath(band)} fill={BAND_COLOR} stroke={boardColors.clay} strokeWidth={1.2} />
      {kind === 'empty' ? (
        <>
          <Erosion frame={directionFrame} />
          <Path d={getHeadPath(1, 8) + getHeadPath(-1, 8)} fill={boardColors.pencil} />
          <BoardText x={x} y={y - 5} size={20} color={boardColors.pencil}>
            ±
          </BoardText>
        </>
      ) : (
        <>
          {kind === 'entry' ? (
            <CellFace frame={directionFrame} kind="entry" />
          ) : (
            <Path d={getFramePath(directionFrame)} fill={boardColors.clay} />
          )}
          <Path
            d={
              `M${x - 6} ${y - 8}h12${direction === FORWARD ? 'm-6 -6v12' : ''}` +
              `M${x - sign * halfLength} ${y + 9}h${sign * (2 * halfLength - 5)}`
            }
            stroke={color}
            strokeWidth={2.8}
            strokeLinecap="round"
          />
          <Path d={getHeadPath(sign, 11)} fill={color} />
        </>
      )}
    </>
  );
});
