import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { BOARD_WIDTH } from '../../boards/geometry';
import { Tablet } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { radii } from '../../theme';
import { ROOF_HEIGHT, type CalcudokuLayout } from './layout';

/** Dyed cloths. Their colours only help to tell neighbours apart; the cord marks the cage. */
const CLOTH_COLORS = ['#D9906B', '#86B5A4', '#DDB55F', '#8FB0C4', '#B79A78'];
const CORD_COLOR = '#6B4526';
const CORD_TWIST_COLOR = '#E9D3A2';
const THATCH_COLOR = '#CFA95C';
const THATCH_SHADOW_COLOR = '#8E6B30';
const FROND_COUNT = 46;
const FROND_WIDTH = BOARD_WIDTH / FROND_COUNT;

/** Returns a roof that follows the tablet's corners, and ends in frond tips from `eaveY` down. */
function getThatchPath(eaveY: number): string {
  const corner = `a${radii.xl} ${radii.xl} 0 0 1 ${radii.xl}`;
  const tips = createRange(FROND_COUNT).map((index) => {
    const length = 4 + ((index * 5) % 4);
    return `l${-0.6 * FROND_WIDTH} ${length}l${-0.4 * FROND_WIDTH} ${-length}`;
  });
  const ridge = `M0 ${radii.xl}${corner} ${-radii.xl}H${BOARD_WIDTH - radii.xl}${corner} ${radii.xl}`;
  return `${ridge}V${eaveY}${tips.join('')}Z`;
}

function getStrawsPath(): string {
  return createRange(2 * FROND_COUNT - 7, 4)
    .map((index) => {
      const x = (index * FROND_WIDTH) / 2;
      const lean = (x - BOARD_WIDTH / 2) / 70;
      return `M${x} ${2 + ((index * 7) % 12)}l${lean} 9`;
    })
    .join('');
}

/** A market stall: a thatched roof above the corded bundles. */
export const Stall = memo(function Stall({
  layout,
}: {
  readonly layout: CalcudokuLayout;
}): ReactElement {
  const { bundlePaths } = layout;
  const cordsPath = bundlePaths.join('');
  return (
    <>
      <Tablet width={layout.width} height={layout.height} />
      <Path d={getThatchPath(ROOF_HEIGHT + 2)} fill={THATCH_SHADOW_COLOR} />
      <Path d={getThatchPath(ROOF_HEIGHT)} fill={THATCH_COLOR} />
      <Path d={getStrawsPath()} stroke={THATCH_SHADOW_COLOR} strokeWidth={0.8} />
      <Path
        d={`M8 8H${BOARD_WIDTH - 8}`}
        stroke={CORD_COLOR}
        strokeWidth={2.4}
        strokeDasharray="22 3"
        strokeLinecap="round"
      />
      {CLOTH_COLORS.slice(0, bundlePaths.length).map((color, colorIndex) => (
        <Path
          key={color}
          d={bundlePaths.filter((_, index) => index % CLOTH_COLORS.length === colorIndex).join('')}
          fill={color}
        />
      ))}
      {cordsPath !== '' && (
        <>
          <Path d={cordsPath} fill="none" stroke={CORD_COLOR} strokeWidth={2.8} />
          <Path
            d={cordsPath}
            fill="none"
            stroke={CORD_TWIST_COLOR}
            strokeWidth={1.3}
            strokeDasharray="2.6 2.4"
          />
        </>
      )}
    </>
  );
});
