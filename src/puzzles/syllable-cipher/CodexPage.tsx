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
import { BOARD_HEIGHT, TABLE_TOP, type CipherLayout } from './layout';

const PAGE_HEIGHT = BOARD_HEIGHT - TABLET_BASE_HEIGHT;
const RULE_INSET = 6;
const FIBER_COUNT = 60;
const MAYA_BLUE = '#BFDDD6';
const FRET_HEIGHT = 12;
/** The narrowest margin beside the blocks that gets a border of frets. */
const MIN_FRET_MARGIN = 30;

const PAGE_OUTLINE =
  `M4 2L92 0L183 2.5L274 0L362 2L366 70L364 150L366 ${PAGE_HEIGHT - 3}L274 ${PAGE_HEIGHT}` +
  `L183 ${PAGE_HEIGHT - 2}L92 ${PAGE_HEIGHT}L1 ${PAGE_HEIGHT - 2}L2 170L0 80Z`;

function getFibersPath(): string {
  const random = createRandom(1);
  return createRange(FIBER_COUNT)
    .map(() => {
      const x = random.getInteger(10, BOARD_WIDTH - 36);
      const y = random.getInteger(10, PAGE_HEIGHT - 10);
      return `M${x} ${y}l${random.getInteger(8, 26)} ${random.getInteger(-1, 1)}`;
    })
    .join('');
}

/** A folded bark-paper page, ruled in red, with a blue band behind the table of signs. */
export const CodexPage = memo(function CodexPage({
  blockFrames,
  figureFrame,
}: Pick<CipherLayout, 'blockFrames' | 'figureFrame'>): ReactElement {
  const ruledWidth = BOARD_WIDTH - 2 * RULE_INSET;
  const bottom = PAGE_HEIGHT - RULE_INSET + 2;
  const tableBand = `M${RULE_INSET} ${TABLE_TOP - 1}h${ruledWidth}V${bottom}H${RULE_INSET}Z`;
  const fretPath = getSteppedFretPath({
    x: 14,
    y: -28,
    width: TABLE_TOP - 24,
    height: FRET_HEIGHT,
  });
  const fretTransforms = ['rotate(90)', `translate(${BOARD_WIDTH} 0) scale(-1 1) rotate(90)`];
  return (
    <>
      <Tablet width={BOARD_WIDTH} height={BOARD_HEIGHT} outline={PAGE_OUTLINE} />
      <Path
        d={`M92 0L183 2.5V${PAGE_HEIGHT - 2}L92 ${PAGE_HEIGHT}ZM274 0L362 2L365 ${PAGE_HEIGHT - 3}L274 ${PAGE_HEIGHT}Z`}
        fill={boardColors.edge}
        fillOpacity={0.1}
      />
      <Path d={getFibersPath()} stroke={boardColors.edge} strokeOpacity={0.22} strokeWidth={0.7} />
      <Path d={tableBand} fill={MAYA_BLUE} />
      <Path
        d={`M${RULE_INSET} ${TABLE_TOP}V${RULE_INSET}h${ruledWidth}V${TABLE_TOP}${tableBand}`}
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
          size={figureFrame.height}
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
