import { Fragment, memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { getCenter, getFramesPath, insetFrame, type Frame } from '../../boards/geometry';
import { Tablet } from '../../boards/shapes/Tablet';
import type { KakuroLayout } from './layout';

const MAT_COLOR = '#A9814F';
const LEAF_COLOR = '#5C8A62';
const BEAN_COLOR = '#B98F63';
const LEAVES_PATH = 'M2-10c5-9 17-10 27-3-8 8-20 9-27 3ZM2-12c-3 10-15 13-26 8 6-10 18-13 26-8Z';
const POD_ROTATIONS = [-20, 35, 80, -55, 10];
const MAX_ORNAMENT_SIZE = 52;
/** Every third spare square holds a pod, and the others hold beans. */
const POD_INTERVAL = 3;
/** The offset and the direction of each bean, as shares of the ornament's size. */
const BEANS = [
  { x: -0.16, y: -0.08, dx: 0.13, dy: -0.09 },
  { x: 0.1, y: 0.02, dx: 0.08, dy: 0.13 },
  { x: -0.16, y: 0.17, dx: 0.15, dy: 0.03 },
];

function getOrnamentSize({ width }: Frame): number {
  return Math.min(MAX_ORNAMENT_SIZE, 0.8 * width);
}

function getBeansPath(frame: Frame, index: number): string {
  const center = getCenter(frame);
  const scale = (index % 2 === 0 ? 1 : -1) * getOrnamentSize(frame);
  return BEANS.map(({ x, y, dx, dy }) => {
    const [axisX, axisY] = [dx * scale, dy * scale];
    const degrees = (Math.atan2(dy, dx) * 180) / Math.PI;
    const radius = Math.hypot(axisX, axisY);
    const arc = `a${radius} ${0.6 * radius} ${degrees} 0 1`;
    return (
      `M${center.x + x * scale - axisX} ${center.y + y * scale - axisY}` +
      `${arc} ${2 * axisX} ${2 * axisY}${arc} ${-2 * axisX} ${-2 * axisY}Z`
    );
  }).join('');
}

/** The tablet, the mats under the cells, and cacao on each spare square. */
export const Storeroom = memo(function Storeroom({
  layout,
}: {
  readonly layout: KakuroLayout;
}): ReactElement {
  const matFrames = layout.cellFrames.map((frame) => ({ ...insetFrame(frame, -2.3), radius: 2 }));
  const podFrames = layout.spareFrames.filter((_, index) => index % POD_INTERVAL === 0);
  const beanFrames = layout.spareFrames.filter((frame) => !podFrames.includes(frame));
  return (
    <>
      <Tablet width={layout.width} height={layout.height} />
      <Path d={getFramesPath(matFrames)} fill={MAT_COLOR} />
      {beanFrames.length > 0 && (
        <Path d={beanFrames.map(getBeansPath).join('')} fill={BEAN_COLOR} />
      )}
      {podFrames.map((frame, index) => {
        const { x, y } = getCenter(frame);
        const rotation = POD_ROTATIONS[index % POD_ROTATIONS.length];
        const size = getOrnamentSize(frame);
        return (
          <Fragment key={index}>
            <Path
              d={LEAVES_PATH}
              fill={LEAF_COLOR}
              transform={`translate(${x} ${y}) rotate(${rotation}) scale(${size / 48})`}
            />
            <ArtShape art={boardPieces.cacaoPod} {...{ x, y, size, rotation }} />
          </Fragment>
        );
      })}
    </>
  );
});
