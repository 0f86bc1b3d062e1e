import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getFramePath } from '../../boards/geometry';
import type { LineCountLayout } from '../../boards/lineCountLayout';
import { listNeighborPairs } from '../../engine/grid';
import { boardColors } from '../../theme';
import type { BasinMap } from './givens';

interface MasonryProps {
  readonly layout: LineCountLayout;
  readonly map: BasinMap;
}

/** Returns the edges between neighbouring cells: walls, or joints within one basin. */
function getEdgesPath({ layout, map }: MasonryProps, isWall: boolean): string {
  const { size, pitch, tileFrames } = layout;
  return listNeighborPairs(size)
    .filter(([first, second]) => (map.basinByCell[first] !== map.basinByCell[second]) === isWall)
    .map(([first, second]) => {
      const { x, y } = tileFrames[second];
      return `M${x} ${y}${map.rowByCell[first] === map.rowByCell[second] ? 'v' : 'h'}${pitch}`;
    })
    .join('');
}

/** The stone walls around the basins, drawn over the water. */
export const Masonry = memo(function Masonry(props: MasonryProps): ReactElement {
  const { gridFrame, pitch } = props.layout;
  const wallsPath = getEdgesPath(props, true) + getFramePath({ ...gridFrame, radius: 0 });
  const thickness = 3 + pitch / 16;
  const stoneLength = pitch / Math.round(pitch / 12);
  const wall = { d: wallsPath, fill: 'none', strokeLinejoin: 'round' } as const;
  return (
    <>
      <Path d={getEdgesPath(props, false)} stroke={boardColors.base} strokeOpacity={0.3} />
      <Path
        {...wall}
        stroke={boardColors.given}
        strokeOpacity={0.16}
        strokeWidth={thickness + 2}
        strokeLinecap="round"
        transform="translate(0.5 2)"
      />
      <Path {...wall} stroke="#4C3F28" strokeWidth={thickness + 1.6} strokeLinecap="round" />
      <Path
        {...wall}
        stroke="#B9A579"
        strokeWidth={thickness - 1}
        strokeDasharray={[stoneLength - 1.2, 1.2]}
        strokeDashoffset={-0.6}
      />
    </>
  );
});
