import type { ReactElement } from 'react';

import { ArtShape } from '../../art/ArtShape';
import { syllableSigns } from '../../art/syllableSigns';
import { getCenter, type Frame } from '../geometry';

const MAX_STRETCH = 1.5;

interface GlyphSignProps {
  /** An index into `syllableSigns`. */
  readonly sign: number;
  readonly frame: Frame;
  readonly color: string;
  readonly opacity?: number;
}

/** A sign that stretches to fill `frame`, as a scribe fits it to its block. */
export function GlyphSign({ sign, frame, color, opacity }: GlyphSignProps): ReactElement {
  const { width, height } = frame;
  return (
    <ArtShape
      art={syllableSigns[sign]}
      {...getCenter(frame)}
      size={Math.min(width, height * MAX_STRETCH)}
      height={Math.min(height, width * MAX_STRETCH)}
      {...{ color, opacity }}
    />
  );
}
