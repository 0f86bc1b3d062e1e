import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Art } from './art';
import { GradientDefs } from './GradientDefs';
import { useSvgIdPrefix } from './useSvgIdPrefix';

interface ArtPathsProps {
  art: Art;
  color?: string;
}

/** The elements of `art` in its own coordinates, for use inside an `Svg`. */
export const ArtPaths = memo(function ArtPaths({ art, color }: ArtPathsProps): ReactElement {
  const idPrefix = useSvgIdPrefix();
  const resolvePaint = (paint: string | undefined): string | undefined =>
    paint?.replace('url(#', `url(#${idPrefix}`) ?? color;

  return (
    <>
      {art.gradients && <GradientDefs gradients={art.gradients} idPrefix={idPrefix} />}
      {art.paths.map(({ fill, stroke, ...path }, index) => (
        <Path
          key={index}
          {...path}
          fill={resolvePaint(fill)}
          stroke={path.strokeWidth === undefined ? undefined : resolvePaint(stroke)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </>
  );
});
