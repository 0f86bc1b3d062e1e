import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import { type Art, DEFAULT_VIEW_BOX } from './art';
import { ArtPaths } from './ArtPaths';

interface ArtIconProps {
  art: Art;
  /** Width in points. The height follows the aspect ratio of `art`. */
  size: number;
  color?: string;
}

/** Draws `art` as a standalone, decorative view. */
export const ArtIcon = memo(function ArtIcon({ art, size, color }: ArtIconProps): ReactElement {
  const viewBox = art.viewBox ?? DEFAULT_VIEW_BOX;
  const [, , width, height] = viewBox;
  return (
    <Svg width={size} height={(size * height) / width} viewBox={viewBox.join(' ')} aria-hidden>
      <ArtPaths art={art} color={color} />
    </Svg>
  );
});
