import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  createCenteredFrame,
  getCenter,
  getFramesPath,
  getPolylinePath,
  type Point,
} from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { getCrossPath } from '../../boards/shapes/markPaths';
import { MemoizedShapes } from '../../boards/shapes/MemoizedShapes';
import { isHorizontalLink } from '../../engine/linkGraph';
import { boardColors } from '../../theme';
import { FOREST_SHADOW } from './Forest';
import type { CityMap } from './givens';
import type { HashiLayout } from './layout';
import { getRouteState } from './moves';
import { countMissingRoads, countRoads, isRouteCrossed } from './roadCounts';

/** By road count: the distance of each road from the centre line, in road widths. */
const ROAD_OFFSETS = [[], [0], [-0.68, 0.68]];

interface RoadsProps {
  readonly map: CityMap;
  readonly layout: HashiLayout;
  readonly values: readonly number[];
}

/** Raised causeways of white slabs. */
export const Roads = memo(function Roads({ map, layout, values }: RoadsProps): ReactElement {
  const { cityCenters, roadWidth } = layout;
  const path = map.links
    .flatMap((cities, link) =>
      ROAD_OFFSETS[countRoads(values, link)].map((offset) => {
        const distance = offset * roadWidth;
        const shiftPoint = ({ x, y }: Point): Point =>
          isHorizontalLink(map, link) ? { x, y: y + distance } : { x: x + distance, y };
        return getPolylinePath(cities.map((city) => shiftPoint(cityCenters[city])));
      }),
    )
    .join('');
  return (
    <>
      <Path d={path} stroke={FOREST_SHADOW} strokeWidth={roadWidth + 4} />
      <Path
        d={path}
        stroke={boardColors.edge}
        strokeWidth={roadWidth}
        transform="translate(0.8 1.2)"
      />
      <Path d={path} stroke={boardColors.tile} strokeWidth={roadWidth} />
      <Path
        d={path}
        stroke={boardColors.recess}
        strokeWidth={roadWidth}
        strokeDasharray="0.9 6.5"
      />
    </>
  );
});

/** A cross on each closed route, and a tag on each that is limited to one road while that matters. */
export function RouteMarks({ map, layout, values }: RoadsProps): ReactElement {
  const states = map.links.map((_, link) => getRouteState(values, link));
  // A mark on a route that a road crosses would seem to belong to that road.
  const listMarkCenters = (isMarked: (link: number) => boolean): Point[] =>
    layout.routeFrames
      .filter((_, link) => isMarked(link) && !isRouteCrossed(map, values, link))
      .map(getCenter);
  const hasCompleteCity = (link: number): boolean =>
    map.links[link].some((city) => countMissingRoads(map, values, city) === 0);
  const crossesPath = listMarkCenters((link) => states[link] === 'closed')
    .map((center) => getCrossPath(center, 9))
    .join('');
  const limitCenters = listMarkCenters(
    (link) =>
      states[link] === 'atMostOne' || (states[link] === 'exactlyOne' && !hasCompleteCity(link)),
  );
  return (
    <MemoizedShapes>
      <Path d={crossesPath} stroke={FOREST_SHADOW} strokeWidth={6} strokeLinecap="round" />
      <Path d={crossesPath} stroke={boardColors.tile} strokeWidth={2.4} strokeLinecap="round" />
      <Path
        d={getFramesPath(limitCenters.map((center) => createCenteredFrame(center, 20, 15)))}
        fill={FOREST_SHADOW}
        stroke={boardColors.tile}
        strokeWidth={0.8}
      />
      {limitCenters.map((center, index) => (
        <BoardText key={index} {...center} size={13} color={boardColors.tile}>
          ≤1
        </BoardText>
      ))}
    </MemoizedShapes>
  );
}
