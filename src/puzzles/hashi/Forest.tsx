import { memo, type ReactElement } from 'react';
import { ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import { getDistance, getFramePath, type Point } from '../../boards/geometry';
import { getTreePath } from '../../boards/shapes/foliagePaths';
import { createRange, getSortedUnique } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors } from '../../theme';
import { FOREST_FRAME, type HashiLayout } from './layout';

export const FOREST_SHADOW = '#1E3F30';

/** From the undergrowth to the sunlit crowns. */
const CANOPY_LAYERS = [
  { color: '#28543F', treeCount: 85 },
  { color: '#3D7558', treeCount: 60 },
  { color: '#4E8865', treeCount: 24 },
];

/** Returns one path per layer, with a clearing around each city. */
function listCanopyPaths({ cityCenters, citySize }: HashiLayout): string[] {
  const { x, y, width, height } = FOREST_FRAME;
  const random = createRandom(cityCenters.length);
  const isOutsideClearings = (point: Point): boolean =>
    cityCenters.every((city) => getDistance(point, city) > 0.7 * citySize);
  return CANOPY_LAYERS.map(({ treeCount }) =>
    createRange(treeCount)
      .map(() => ({ x: x + random.getInteger(0, width), y: y + random.getInteger(0, height) }))
      .filter(isOutsideClearings)
      .map((point) => getTreePath(point, random.getInteger(16, 26)))
      .join(''),
  );
}

/** Faint lines that show which cities share a row or a column. */
function getSurveyLinesPath({ cityCenters }: HashiLayout): string {
  const { x, y, width, height } = FOREST_FRAME;
  return [
    ...getSortedUnique(cityCenters.map((city) => city.x)).map((left) => `M${left} ${y}v${height}`),
    ...getSortedUnique(cityCenters.map((city) => city.y)).map((top) => `M${x} ${top}h${width}`),
  ].join('');
}

export const Forest = memo(function Forest({ layout }: { layout: HashiLayout }): ReactElement {
  const idPrefix = useSvgIdPrefix();
  const outline = getFramePath(FOREST_FRAME);
  return (
    <>
      <Defs>
        <RadialGradient id={`${idPrefix}ground`} cx="50%" cy="45%" r="75%">
          <Stop offset="0" stopColor={boardColors.forest} />
          <Stop offset="1" stopColor="#2A5640" />
        </RadialGradient>
        <ClipPath id={`${idPrefix}rim`}>
          <Path d={outline} />
        </ClipPath>
      </Defs>
      <Path d={outline} fill={`url(#${idPrefix}ground)`} />
      <G clipPath={`url(#${idPrefix}rim)`}>
        {listCanopyPaths(layout).map((path, index) => (
          <Path key={index} d={path} fill={CANOPY_LAYERS[index].color} />
        ))}
      </G>
      <Path
        d={getSurveyLinesPath(layout)}
        stroke={boardColors.tile}
        strokeOpacity={0.16}
        strokeDasharray="1.5 4"
      />
      <Path d={outline} fill="none" stroke={FOREST_SHADOW} strokeWidth={2} />
    </>
  );
});
