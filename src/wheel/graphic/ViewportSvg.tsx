import type { ReactElement, ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';

import type { Viewport } from './viewport';

interface ViewportSvgProps {
  viewport: Viewport;
  /** SVG elements in wheel units. */
  children: ReactNode;
  testID?: string;
}

export function ViewportSvg({ viewport, children, testID }: ViewportSvgProps): ReactElement {
  const { bounds, scale, rotation } = viewport;
  return (
    <Svg
      width={bounds.width * scale}
      height={bounds.height * scale}
      viewBox={`${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`}
      testID={testID}
    >
      <G transform={`rotate(${rotation})`}>{children}</G>
    </Svg>
  );
}
