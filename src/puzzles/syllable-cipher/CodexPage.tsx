import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { rulerEmblems } from '../../art/rulerEmblems';
import { BOARD_WIDTH, getCenter, getFramesPath } from '../../boards/geometry';
import { getSteppedFretPath } from '../../boards/shapes/fretPaths';
import { Tablet, TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors } from '../../theme';
import type { CipherLayout } from './layout';

const RULE_INSET = 6;
const FIBER_COUNT = 60;
const MAYA_BLUE = '#BFDDD6';
const FRET_HEIGHT = 12;
/** The narrowest margin beside the blocks that gets a border of frets. */
const MIN_FRET_MARGIN = 30;

function getPageOutline(pageHeight: number): string {
  return (
    `M4 2L92 0L183 2.5L274 0L362 2L366 70L364 150L366 ${pageHeight - 3}L274 ${pageHeight}` +
    `L183 ${pageHeight - 2}L92 ${pageHeight}L1 ${pageHeight - 2}L2 170L0 80Z`
  );
}

function getFibersPath(pageHeight: number): string {
  const random = createRandom(1);
  return createRange(FIBER_COUNT)
    .map(() => {
      const x = random.getInteger(10, BOARD_WIDTH - 36);
      const y = random.getInteger(10, pageHeight - 10);
      return `M${x} ${y}l${random.getInteger(8, 26)} ${random.getInteger(-1, 1)}`;
    })
    .join('');
}

/** A folded bark-paper page, ruled in red, with a blue band behind the table of signs. */
export const CodexPage = memo(function CodexPage({
  layout: { height, tableTop, blockFrames, figureFrame },
}: {
  readonly layout: CipherLayout;
}): ReactElement {
  const pageHeight = height - TABLET_BASE_HEIGHT;
  const ruledWidth = BOARD_WIDTH - 2 * RULE_INSET;
  const bottom = pageHeight - RULE_INSET + 2;
  const tableBand = `M${RULE_INSET} ${tableTop - 1}h${ruledWidth}V${bottom}H${RULE_INSET}Z`;
  const fretPath = getSteppedFretPath({
    x: 14,
    y: -28,
    width: tableTop - 24,
    height: FRET_HEIGHT,
  });
  const fretTransforms = ['rotate(90)', `translate(${BOARD_WIDTH} 0) scale(-1 1) rotate(90)`];
  return (
    <>
      <Tablet width={BOARD_WIDTH} height={height} outline={getPageOutline(pageHeight)} />
      <Path
        d={`M92 0L183 2.5V${pageHeight - 2}L92 ${pageHeight}ZM274 0L362 2L365 ${pageHeight - 3}L274 ${pageHeight}Z`}
        fill={boardColors.edge}
        fillOpacity={0.1}
      />
      <Path
        d={getFibersPath(pageHeight)}
        stroke={boardColors.edge}
        strokeOpacity={0.22}
        strokeWidth={0.7}
      />
      <Path d={tableBand} fill={MAYA_BLUE} />
      <Path
        d={`M${RULE_INSET} ${tableTop}V${RULE_INSET}h${ruledWidth}V${tableTop}${tableBand}`}
        fill="none"
        stroke={boardColors.clay}
        strokeWidth={2.2}
        strokeLinejoin="round"
      />
      {blockFrames[0].x > MIN_FRET_MARGIN &&
        fretTransforms.map((transform) => (
          <Path
            key={transform}
            {...{ transform }}
            d={fretPath}
            fill="none"
            stroke={boardColors.clay}
            strokeOpacity={0.6}
            strokeWidth={1.6}
          />
        ))}
      {figureFrame && (
        <ArtShape
          art={rulerEmblems.macaw}
          {...getCenter(figureFrame)}
          size={Math.min(figureFrame.width, figureFrame.height)}
          color={boardColors.clay}
          opacity={0.6}
        />
      )}
      <Path
        d={getFramesPath(blockFrames)}
        fill="#F7F0DE"
        stroke={boardColors.given}
        strokeWidth={1.8}
      />
    </>
  );
});
