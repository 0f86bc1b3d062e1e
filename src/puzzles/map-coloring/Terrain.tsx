import isEqual from 'fast-deep-equal/react';
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getCenter, getFramesPath, type Frame } from '../../boards/geometry';
import { getTreePath } from '../../boards/shapes/foliagePaths';

const TREE_COLOR = '#8FAA78';
const BORDER_COLOR = '#3A2E1F';

interface TerrainProps {
  readonly frames: readonly Frame[];
}

export const Districts = memo(function Districts({
  frames,
  color,
}: TerrainProps & { readonly color: string }): ReactElement {
  return <Path d={getFramesPath(frames)} fill={color} />;
}, isEqual);

function getGrovePath(frame: Frame): string {
  const { x, y } = getCenter(frame);
  return getTreePath({ x: x - 6, y: y - 2 }, 15) + getTreePath({ x: x + 7, y: y + 3 }, 12);
}

export const Groves = memo(function Groves({ frames }: TerrainProps): ReactElement {
  return <Path d={frames.map(getGrovePath).join('')} fill={TREE_COLOR} />;
}, isEqual);

export const Borders = memo(function Borders({ frames }: TerrainProps): ReactElement {
  return (
    <Path
      d={getFramesPath(frames)}
      fill="none"
      stroke={BORDER_COLOR}
      strokeWidth={1.6}
      strokeLinejoin="round"
    />
  );
});
