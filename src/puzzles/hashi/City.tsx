import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import type { Point } from '../../boards/geometry';
import { COMPLETED_CLUE_OPACITY, getCheckPath } from '../../boards/shapes/markPaths';
import { Numeral } from '../../boards/shapes/Numeral';
import { boardColors } from '../../theme';
import { FOREST_SHADOW } from './Forest';

const CITY_ART = {
  paths: [
    {
      d: 'M0 48 5 27 9 16h6V7h4l1-7h8l1 7h4v9h6l4 11 5 21Z',
      fill: FOREST_SHADOW,
      stroke: FOREST_SHADOW,
      strokeWidth: 4,
    },
    ...boardPieces.city.paths,
  ],
};

/** Whether a city has fewer roads than its numeral, exactly as many, or more. */
type CityState = 'open' | 'complete' | 'exceeded';

export function getCityState(missingRoadCount: number): CityState {
  if (missingRoadCount === 0) return 'complete';
  return missingRoadCount > 0 ? 'open' : 'exceeded';
}

interface CityProps {
  readonly center: Point;
  readonly size: number;
  readonly total: number;
  readonly state: CityState;
}

/** A pyramid with its numeral. A badge appears once it has all its roads, or too many. */
export const City = memo(function City({ center, size, total, state }: CityProps): ReactElement {
  const isComplete = state === 'complete';
  const badge = { x: center.x + 0.36 * size, y: center.y - 0.32 * size };
  const badgeRadius = Math.max(5.5, 0.13 * size);
  const exclamationPath = `M${badge.x} ${badge.y - 3}v3m0 3v0.1`;
  return (
    <>
      <ArtShape art={CITY_ART} {...center} size={size} />

      <Numeral
        x={center.x}
        y={center.y + 0.17 * size}
        size={0.8 * size}
        value={total}
        opacity={isComplete ? COMPLETED_CLUE_OPACITY : 1}
      />
      {state !== 'open' && (
        <>
          <Circle
            cx={badge.x}
            cy={badge.y}
            r={badgeRadius}
            fill={isComplete ? boardColors.entry : boardColors.error}
            stroke={boardColors.tile}
          />
          <Path
            d={isComplete ? getCheckPath(badge, badgeRadius) : exclamationPath}
            fill="none"
            stroke={boardColors.tile}
            strokeWidth={1.6}
            strokeLinecap="round"
          />
        </>
      )}
    </>
  );
});
