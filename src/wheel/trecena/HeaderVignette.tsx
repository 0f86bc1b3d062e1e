import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { ArtGradient } from '../../art/art';
import { GradientDefs } from '../../art/GradientDefs';
import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import { palettes } from '../../theme';

const color = palettes.dark.background;

const GRADIENTS: readonly ArtGradient[] = [
  {
    id: 'sides',
    kind: 'linear',
    x1: 0,
    y1: 0,
    x2: 100,
    y2: 0,
    stops: [
      { offset: 0, color, opacity: 0.85 },
      { offset: 0.36, color, opacity: 0 },
      { offset: 0.64, color, opacity: 0 },
      { offset: 1, color, opacity: 0.85 },
    ],
  },
  {
    id: 'bottom',
    kind: 'linear',
    x1: 0,
    y1: 0,
    x2: 0,
    y2: 100,
    stops: [
      { offset: 0.725, color, opacity: 0 },
      { offset: 0.79, color, opacity: 0.85 },
      { offset: 0.88, color },
    ],
  },
];

/** Darkens the neighbouring trecenas and the area behind the title. */
export function HeaderVignette({ width, height }: { width: number; height: number }): ReactElement {
  const idPrefix = useSvgIdPrefix();
  return (
    <Svg
      width={width}
      height={height}
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <GradientDefs gradients={GRADIENTS} idPrefix={idPrefix} />
      {GRADIENTS.map(({ id }) => (
        <Rect key={id} width={100} height={100} fill={`url(#${idPrefix}${id})`} />
      ))}
    </Svg>
  );
}
