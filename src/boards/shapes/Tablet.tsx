import { memo, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors, radii } from '../../theme';
import { getFramePath } from '../geometry';

/** The height of the tablet's visible base, which a layout's height includes. */
export const TABLET_BASE_HEIGHT = 6;

const SPECKLE_COUNT = 70;
const SPECKLE_MARGIN = 12;

interface TabletProps {
  readonly width: number;
  /** The layout's height. */
  readonly height: number;
  /** Path data of a face that is not a rounded rectangle. */
  readonly outline?: string;
}

function getSpecklesPath(width: number, height: number): string {
  const random = createRandom(1);
  const getCoordinate = (length: number): number =>
    random.getInteger(SPECKLE_MARGIN, Math.floor(length) - SPECKLE_MARGIN);
  return createRange(SPECKLE_COUNT)
    .map(() => `M${getCoordinate(width)} ${getCoordinate(height)}h${random.getInteger(1, 9) / 10}`)
    .join('');
}

/** The limestone slab under a board. */
export const Tablet = memo(function Tablet({ width, height, outline }: TabletProps): ReactElement {
  const gradientId = `${useSvgIdPrefix()}limestone`;
  const faceHeight = height - TABLET_BASE_HEIGHT;
  const face = outline ?? getFramePath({ x: 0, y: 0, width, height: faceHeight, radius: radii.xl });
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#F2E9D3" />
          <Stop offset="1" stopColor="#E4D6B6" />
        </LinearGradient>
      </Defs>
      <Path d={face} fill={boardColors.base} transform={`translate(0 ${TABLET_BASE_HEIGHT})`} />
      <Path d={face} fill={`url(#${gradientId})`} stroke={boardColors.line} strokeWidth={0.6} />
      {outline === undefined && (
        <Path
          d={getSpecklesPath(width, faceHeight)}
          stroke={boardColors.edge}
          strokeOpacity={0.3}
          strokeWidth={1.1}
          strokeLinecap="round"
        />
      )}
    </>
  );
});
