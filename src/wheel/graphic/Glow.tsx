import { memo, type ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { GradientDefs } from '../../art/GradientDefs';
import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';

interface GlowProps {
  /** The side of the centred parent that the glow surrounds. */
  size: number;
  color: string;
  opacity: number;
}

/** The canvas is enlarged by a transform, because Android allocates a bitmap of its layout size. */
const GLOW_SCALE = 1.55;

/** A soft halo behind a round object of diameter `size`. */
export const Glow = memo(function Glow({ size, color, opacity }: GlowProps): ReactElement {
  const idPrefix = useSvgIdPrefix();
  const stops = [
    { offset: 0.55, color, opacity },
    { offset: 0.76, color, opacity: opacity * 0.3 },
    { offset: 1, color, opacity: 0 },
  ];
  return (
    <Svg
      width={size}
      height={size}
      viewBox="-100 -100 200 200"
      style={{ position: 'absolute', pointerEvents: 'none', transform: [{ scale: GLOW_SCALE }] }}
      aria-hidden
    >
      <GradientDefs
        idPrefix={idPrefix}
        gradients={[{ id: 'glow', kind: 'radial', cx: 0, cy: 0, r: 100, stops }]}
      />
      <Circle r={100} fill={`url(#${idPrefix}glow)`} />
    </Svg>
  );
});
