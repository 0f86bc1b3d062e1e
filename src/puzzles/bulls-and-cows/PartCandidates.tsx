import type { ReactElement } from 'react';

import { getCenter, type Frame } from '../../boards/geometry';
import { GlyphSign } from '../../boards/glyphs/GlyphSign';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';
import { PARTS } from './givens';

const MAX_SIZE = 22;
const PADDING = 6;

interface PartCandidatesProps {
  readonly frame: Frame;
  readonly parts: readonly number[];
}

/** Pencil marks as small signs, in the number of columns that makes them largest. */
export function PartCandidates({ frame, parts }: PartCandidatesProps): ReactElement {
  const getSize = (columnCount: number): number =>
    Math.min(
      MAX_SIZE,
      (frame.width - PADDING) / columnCount,
      (frame.height - PADDING) / Math.ceil(parts.length / columnCount),
    );
  const columnCount = createRange(parts.length, 1).reduce((best, other) =>
    getSize(other) > getSize(best) ? other : best,
  );
  const size = getSize(columnCount);
  const center = getCenter(frame);
  const left = center.x - (columnCount * size) / 2;
  const top = center.y - (Math.ceil(parts.length / columnCount) * size) / 2;
  return (
    <>
      {parts.map((part, index) => (
        <GlyphSign
          key={part}
          sign={PARTS[part].sign}
          frame={{
            x: left + (index % columnCount) * size,
            y: top + Math.floor(index / columnCount) * size,
            width: size,
            height: size,
          }}
          color={boardColors.pencil}
        />
      ))}
    </>
  );
}
