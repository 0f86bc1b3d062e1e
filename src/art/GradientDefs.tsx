import type { ReactElement } from 'react';
import { Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import type { ArtGradient } from './art';

interface GradientDefsProps {
  gradients: readonly ArtGradient[];
  /** Prepended to each gradient id; get it from `useSvgIdPrefix`. */
  idPrefix: string;
}

/** Declares `gradients` inside an `Svg`. */
export function GradientDefs({ gradients, idPrefix }: GradientDefsProps): ReactElement {
  return <Defs>{gradients.map((gradient) => renderGradient(gradient, idPrefix))}</Defs>;
}

function renderGradient(gradient: ArtGradient, idPrefix: string): ReactElement {
  const id = idPrefix + gradient.id;
  const stops = gradient.stops.map(({ offset, color, opacity = 1 }) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  if (gradient.kind === 'radial') {
    const { cx, cy, r } = gradient;
    return (
      <RadialGradient key={id} id={id} gradientUnits="userSpaceOnUse" cx={cx} cy={cy} r={r}>
        {stops}
      </RadialGradient>
    );
  }
  const { x1, y1, x2, y2 } = gradient;
  return (
    <LinearGradient key={id} id={id} gradientUnits="userSpaceOnUse" x1={x1} y1={y1} x2={x2} y2={y2}>
      {stops}
    </LinearGradient>
  );
}
