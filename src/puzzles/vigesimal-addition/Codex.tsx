import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { BOARD_WIDTH, getFramePath, getPolylinePath } from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors } from '../../theme';
import { PLUS_SIGN_WIDTH, type Page } from './layout';

const FOLD_INSET = 6;
const BORDER_LEFT = 13;
const BORDER_INSET = 5;
const MAX_PANEL_WIDTH = 66;
const FIBER_COUNT = 60;

const PAGE_STYLES = [
  { paperColor: '#F3EBD6', panelColor: '#CFE3DA', art: boardPieces.maize },
  { paperColor: '#E8DBBD', panelColor: '#EBCB92', art: boardPieces.cacaoPod },
];

/** Successive leaves narrow and widen in turn, like a screenfold seen from the front. */
function getLeafPath({ top, height }: Page, index: number): string {
  const [topInset, bottomInset] = index % 2 === 0 ? [0, FOLD_INSET] : [FOLD_INSET, 0];
  const corners = [
    { x: topInset, y: top },
    { x: BOARD_WIDTH - topInset, y: top },
    { x: BOARD_WIDTH - bottomInset, y: top + height },
    { x: bottomInset, y: top + height },
  ];
  return `${getPolylinePath(corners)}Z`;
}

function getFibersPath(height: number): string {
  const random = createRandom(1);
  return createRange(FIBER_COUNT)
    .map(() => {
      const start = `${random.getInteger(10, BOARD_WIDTH - 34)} ${random.getInteger(4, Math.floor(height) - 4)}`;
      return `M${start}q8 ${random.getInteger(-2, 2)} ${random.getInteger(10, 24)} 0`;
    })
    .join('');
}

/** The red frame of a page, its painted panel of goods, and the signs of the sum. */
function PagePainting({
  page,
  index,
}: {
  readonly page: Page;
  readonly index: number;
}): ReactElement {
  const { top, height, digitsFrame, plusY, ruleY } = page;
  const { panelColor, art } = PAGE_STYLES[index];
  const border = {
    x: BORDER_LEFT,
    y: top + BORDER_INSET,
    width: BOARD_WIDTH - 2 * BORDER_LEFT,
    height: height - 2 * BORDER_INSET,
    radius: 3,
  };
  const panelWidth = Math.min(MAX_PANEL_WIDTH, digitsFrame.x - PLUS_SIGN_WIDTH - BORDER_LEFT);
  const plusX = digitsFrame.x - PLUS_SIGN_WIDTH / 2 + 1;
  const ruleWidth = digitsFrame.x + digitsFrame.width - plusX + 7;
  return (
    <>
      <Path
        d={getFramePath({ ...border, width: panelWidth, radius: 0 })}
        fill={panelColor}
        stroke={boardColors.clay}
        strokeWidth={1.2}
      />
      <Path d={getFramePath(border)} fill="none" stroke={boardColors.clay} strokeWidth={2.4} />
      {[0.2, 0.5, 0.8].map((fraction, position) => (
        <ArtShape
          key={fraction}
          art={art}
          x={BORDER_LEFT + panelWidth / 2}
          y={border.y + fraction * border.height}
          size={Math.min(50, panelWidth - 2)}
          rotation={position === 1 ? 8 : -8}
        />
      ))}
      <Path
        d={`M${plusX - 7} ${plusY}h14m-7-7v14M${plusX - 7} ${ruleY}h${ruleWidth}`}
        stroke={boardColors.clay}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  );
}

/** A folded bark-paper book with one page per sum. */
export const Codex = memo(function Codex({
  pages,
}: {
  readonly pages: readonly Page[];
}): ReactElement {
  return (
    <>
      <Path
        d={pages.map(getLeafPath).join('')}
        fill={boardColors.base}
        transform={`translate(0 ${TABLET_BASE_HEIGHT})`}
      />
      {pages.map((page, index) => (
        <Path
          key={index}
          d={getLeafPath(page, index)}
          fill={PAGE_STYLES[index].paperColor}
          stroke={boardColors.line}
          strokeWidth={0.8}
        />
      ))}
      <Path
        d={getFibersPath(pages.length * pages[0].height)}
        fill="none"
        stroke={boardColors.edge}
        strokeOpacity={0.22}
        strokeWidth={0.7}
      />
      {pages.map((page, index) => (
        <PagePainting key={index} page={page} index={index} />
      ))}
    </>
  );
});
