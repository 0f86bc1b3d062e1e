import type { ReactElement } from 'react';
import { ClipPath, Defs, Path } from 'react-native-svg';

import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';
import type { BoardHighlights } from '../boardProps';
import { getFramesPath, selectFrames, type BoardLayout } from '../geometry';

const HATCH_PITCH = 10;

interface ErrorOverlayProps {
  readonly highlights: BoardHighlights;
  readonly layout: BoardLayout;
}

/** Hatches wrong entries and outlines unmet clues, so that neither relies on colour. */
export function ErrorOverlay({ highlights, layout }: ErrorOverlayProps): ReactElement | null {
  const clipId = `${useSvgIdPrefix()}errors`;
  const cellsPath = getFramesPath(selectFrames(layout.cellFrames, highlights.errorCells));
  const cluesPath = getFramesPath(selectFrames(layout.clueFrames, highlights.errorClues));
  if (cellsPath === '' && cluesPath === '') return null;
  const { width, height } = layout;
  const hatchPath = createRange(Math.ceil((width + height) / HATCH_PITCH))
    .map((index) => `M${index * HATCH_PITCH} 0l${-height} ${height}`)
    .join('');
  return (
    <>
      {cellsPath !== '' && (
        <>
          <Defs>
            <ClipPath id={clipId}>
              <Path d={cellsPath} />
            </ClipPath>
          </Defs>
          {/* Lightens a dark entry, on which the hatching would not show. */}
          <Path d={cellsPath} fill={boardColors.tile} fillOpacity={0.45} />
          <Path
            d={hatchPath}
            clipPath={`url(#${clipId})`}
            clipRule="nonzero"
            stroke={boardColors.error}
            strokeOpacity={0.7}
            strokeWidth={1.8}
          />
        </>
      )}
      <Path
        d={cellsPath + cluesPath}
        fill={boardColors.error}
        fillOpacity={0.1}
        stroke={boardColors.error}
        strokeWidth={2.2}
      />
    </>
  );
}
