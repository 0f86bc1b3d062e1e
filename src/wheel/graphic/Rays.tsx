import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ArtGradient } from '../../art/art';
import { GradientDefs } from '../../art/GradientDefs';
import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import { TRECENA_LENGTH, TZOLKIN_LENGTH } from '../../calendar/tzolkin';
import { goldRamp } from '../../theme';
import { DAY_LEVELS } from './geometry';
import { buildSectorPath } from './polar';

/** The share of the diameter that the rays leave empty. */
export const RAYS_INNER_RATIO = 0.72;

const RAY_ANGLE = 360 / TZOLKIN_LENGTH;
const OUTER_RADIUS = 200;
const RAY_LENGTHS = [14, 26, 40, 56];

const RAYS_PATH = Array.from({ length: TZOLKIN_LENGTH }, (_, index) => {
  const startAngle = (index - 6.3) * RAY_ANGLE;
  const innerRadius = OUTER_RADIUS * RAYS_INNER_RATIO;
  const outerRadius = innerRadius + RAY_LENGTHS[DAY_LEVELS[index % TRECENA_LENGTH]];
  return buildSectorPath({
    startAngle,
    endAngle: startAngle + 0.5 * RAY_ANGLE,
    innerRadius,
    outerRadius,
  });
}).join('');

const RAYS_GRADIENT: ArtGradient = {
  id: 'rays',
  kind: 'radial',
  cx: 0,
  cy: 0,
  r: OUTER_RADIUS,
  stops: [
    { offset: RAYS_INNER_RATIO, color: goldRamp.light },
    { offset: 0.84, color: goldRamp.main, opacity: 0.7 },
    { offset: 1, color: goldRamp.dark, opacity: 0.1 },
  ],
};

/** A ring of 260 rays, stepped like the days of the wheel. */
export const Rays = memo(function Rays({ size }: { size: number }): ReactElement {
  const idPrefix = useSvgIdPrefix();
  return (
    <Svg width={size} height={size} viewBox="-200 -200 400 400" aria-hidden>
      <GradientDefs idPrefix={idPrefix} gradients={[RAYS_GRADIENT]} />
      <Path d={RAYS_PATH} fill={`url(#${idPrefix}rays)`} />
    </Svg>
  );
});
