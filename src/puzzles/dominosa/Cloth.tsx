import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import {
  createCircleFrame,
  getCenter,
  getFramePath,
  getFramesPath,
  insetFrame,
  type Frame,
} from '../../boards/geometry';
import { Tablet, TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';
import { CLOTH_BORDER, type DominosaLayout } from './layout';

const COTTON_COLOR = '#CDB88C';
const OCHRE_COLOR = '#E3B25A';
const FIELD_COLOR = '#C48F4B';
const WEFT_COLOR = '#8A5426';
const DIAMOND_PITCH = 14;
const THREAD_PITCH = 3.5;

function getFringePath({ y, width, height }: Frame): string {
  return createRange(Math.floor(width / 6))
    .map((index) => {
      const x = 3 + 6 * index;
      const sway = (index % 3) - 1;
      return `M${x} ${y}l${sway} -6M${x} ${y + height}l${-sway} 6`;
    })
    .join('');
}

/** Every second diamond of the border, starting from `parity`. */
function getDiamondsPath(cloth: Frame, parity: number): string {
  const { x, y, width, height } = insetFrame(cloth, CLOTH_BORDER / 2 - 0.5);
  const listOffsets = (length: number): number[] => {
    const count = 2 * Math.round(length / DIAMOND_PITCH / 2);
    return createRange(count + 1)
      .filter((index) => index % 2 === parity)
      .map((index) => (index * length) / count);
  };
  return [
    ...listOffsets(width).flatMap((offset) => [
      [x + offset, y],
      [x + offset, y + height],
    ]),
    ...listOffsets(height).flatMap((offset) => [
      [x, y + offset],
      [x + width, y + offset],
    ]),
  ]
    .map(([centerX, centerY]) => `M${centerX} ${centerY - 4}l4 4-4 4-4-4Z`)
    .join('');
}

function getWeavePath({ x, y, width, height }: Frame): string {
  return createRange(Math.floor(height / THREAD_PITCH), 1)
    .map((row) => `M${x + (row % 2) * 3} ${y + row * THREAD_PITCH}H${x + width}`)
    .join('');
}

/** A woven market cloth with a loose token on each square, and the ledge under it. */
export const Cloth = memo(function Cloth({ layout }: { layout: DominosaLayout }): ReactElement {
  const { clothFrame, squareFrames, ledgeTop, width, height } = layout;
  const field = insetFrame(clothFrame, CLOTH_BORDER - 1);
  const tokenFrames = squareFrames.map((frame) =>
    createCircleFrame(getCenter(frame), frame.width / 2),
  );
  const tokensPath = getFramesPath(tokenFrames);
  const ledgeHeight = height - ledgeTop;
  const ledge = { x: 0, y: 0, width, height: ledgeHeight - TABLET_BASE_HEIGHT, radius: 14 };
  return (
    <>
      <Path
        d={getFringePath(clothFrame)}
        stroke={COTTON_COLOR}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      <Path d={getFramePath(clothFrame)} fill={boardColors.clay} />
      <Path d={getDiamondsPath(clothFrame, 0)} fill={boardColors.board} />
      <Path d={getDiamondsPath(clothFrame, 1)} fill={OCHRE_COLOR} />
      <Path d={getFramePath(field)} fill={FIELD_COLOR} stroke="#6E3520" strokeWidth={1.2} />
      <Path
        d={getWeavePath(field)}
        stroke={WEFT_COLOR}
        strokeOpacity={0.35}
        strokeWidth={1.2}
        strokeDasharray="3 3"
      />
      <Path d={tokensPath} fill={WEFT_COLOR} transform="translate(0 2.2)" />
      <Path d={tokensPath} fill="#F8EFD9" stroke={WEFT_COLOR} strokeWidth={0.7} />
      <Path
        d={getFramesPath(tokenFrames.map((frame) => insetFrame(frame, 2.2)))}
        fill="none"
        stroke={boardColors.recess}
      />
      <G transform={`translate(0 ${ledgeTop})`}>
        <Tablet width={width} height={ledgeHeight} outline={getFramePath(ledge)} />
      </G>
    </>
  );
});
