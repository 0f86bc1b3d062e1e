import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { periodSigns } from '../../art/periodSigns';
import { boardColors } from '../../theme';
import { BOARD_WIDTH, getFramePath } from '../geometry';
import { getSteppedFretPath } from '../shapes/fretPaths';
import { Tablet } from '../shapes/Tablet';
import { getCrackPath, getFernPath, getPitsPath } from './stonePaths';

export const CROWN_HEIGHT = 50;
const PLINTH_HEIGHT = 14;

const FERN_COLOR = '#5E9468';
const CENTER_X = BOARD_WIDTH / 2;

/** The crown is shown unless it would shrink the board below this share of the available width. */
const MIN_WIDTH_SHARE = 0.86;

/** Nor may it shrink the board below this scale, at which a digit is about 10 points high. */
const MIN_LEGIBLE_SCALE = 0.78;

export function hasRoomForCrown(maxWidth: number, maxHeight: number, fullHeight: number): boolean {
  const widthScale = maxWidth / BOARD_WIDTH;
  const minScale = Math.max(MIN_WIDTH_SHARE * widthScale, Math.min(MIN_LEGIBLE_SCALE, widthScale));
  return maxHeight / fullHeight >= minScale;
}

function getOutline(bottom: number, rise: number): string {
  const [left, right] = [4, BOARD_WIDTH - 4];
  return (
    `M${left} ${bottom}L${left + 1} ${bottom * 0.66}l4 -5l-3.5 -7L${left + 3} ${rise + 8}` +
    `Q${left + 4} ${rise * 0.55} 64 ${rise * 0.26}Q120 0 ${CENTER_X} 0Q236 0 280 ${rise * 0.17}` +
    `l7 ${3 + rise * 0.14}l9 ${-2 - rise * 0.04}L308 ${rise * 0.31}` +
    `Q${right - 4} ${rise * 0.55} ${right - 3} ${rise + 8}L${right - 2} ${bottom * 0.4}` +
    `l-4 6l4.5 6L${right} ${bottom}Z`
  );
}

interface StelaSlabProps {
  readonly height: number;
  /** Adds the rounded top with the introducing glyph, `CROWN_HEIGHT` tall. */
  readonly hasCrown: boolean;
}

/** A weathered standing stone on its plinth, as wide as the board. */
export const StelaSlab = memo(function StelaSlab({
  height,
  hasCrown,
}: StelaSlabProps): ReactElement {
  const bottom = height - PLINTH_HEIGHT + 4;
  const fretFrame = { y: 17, width: 72, height: 10 };
  return (
    <>
      <Tablet width={BOARD_WIDTH} height={height} outline={getOutline(bottom, hasCrown ? 40 : 8)} />
      <Path
        d={getPitsPath({ x: 8, y: 40, width: BOARD_WIDTH - 16, height: bottom - 40 }, 80)}
        stroke={boardColors.edge}
        strokeOpacity={0.3}
        strokeWidth={1.1}
        strokeLinecap="round"
      />
      <Path
        d={
          getCrackPath({ x: 9, y: bottom * 0.66 - 5 }, { x: 34, y: bottom * 0.66 + 2 }, 2.5) +
          getCrackPath({ x: 132, y: bottom }, { x: 140, y: bottom - 20 }, 3) +
          getCrackPath({ x: 287, y: hasCrown ? 15 : 5 }, { x: 294, y: hasCrown ? 31 : 9 }, 2.5)
        }
        fill="none"
        stroke={boardColors.edge}
        strokeOpacity={0.7}
        strokeWidth={0.9}
      />
      {hasCrown && (
        <>
          <Path
            d={[CENTER_X - 100, CENTER_X + 28]
              .map((x) => getSteppedFretPath({ ...fretFrame, x }))
              .join('')}
            fill="none"
            stroke={boardColors.clay}
            strokeOpacity={0.75}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <ArtShape
            art={periodSigns.initialSeries}
            x={CENTER_X}
            y={26}
            size={42}
            color={boardColors.given}
          />
        </>
      )}
      <Path
        d={getFramePath({ x: 0, y: bottom, width: BOARD_WIDTH, height: 10, radius: 3 })}
        fill={boardColors.base}
      />
      <Path d={`M3 ${bottom + 1}H${BOARD_WIDTH - 3}`} stroke={boardColors.line} strokeWidth={2} />
      <Path
        d={
          getFernPath({ x: 13, y: bottom + 6 }, 15) +
          getFernPath({ x: 29, y: bottom + 7 }, 9) +
          getFernPath({ x: BOARD_WIDTH - 12, y: bottom + 7 }, 13)
        }
        fill={FERN_COLOR}
      />
    </>
  );
});
