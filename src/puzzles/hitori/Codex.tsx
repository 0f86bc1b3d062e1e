import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { BOARD_WIDTH, getFramePath, insetFrame } from '../../boards/geometry';
import {
  getGridFrame,
  getInnerLinesPath,
  type GridGeometry,
} from '../../boards/shapes/cellGroupPaths';
import { getSteppedFretPath } from '../../boards/shapes/fretPaths';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors } from '../../theme';
import { getBoardHeight, SIDE_MARGIN } from './layout';

export const PAPER_COLOR = '#F3E8CC';

const FOLD_WIDTH = 13;
const FOLD_DROP = 10;
const FIBER_COUNT = 60;
const PAGE_RIGHT = BOARD_WIDTH - FOLD_WIDTH;
const RED_INK = '#B0482C';

// The scribe's tools lie in the header: a brush, and a halved conch shell that holds the ink.
const BRUSH_HANDLE_PATH = 'M186 14 268 28';
const BRUSH_BINDING_PATH = 'M257 26.1l2 .4m3 .5 2 .3m3 .5 1.5 .3';
const BRUSH_TIP_PATH = 'M269 24.5c9-2 15 5 23 8-9 3-18 4-24-1Z';
const SHELL_PATH = 'M294 27c6-16 30-21 43-11l9 3-6 6c0 16-30 22-46 2Z';
const SHELL_INK_PATH = 'M301 27c5-10 21-14 30-8 7 12-17 23-30 8Z';
const SHELL_SHINE_PATH = 'M311 23q5-4 11-3';

function getFibersPath(height: number): string {
  const random = createRandom(2);
  return createRange(FIBER_COUNT)
    .map(() => {
      const x = random.getInteger(FOLD_WIDTH + 4, PAGE_RIGHT - 40);
      const y = random.getInteger(8, Math.floor(height) - 8);
      return `M${x} ${y}q8 ${random.getInteger(-2, 2)} ${random.getInteger(12, 34)} 0`;
    })
    .join('');
}

/** Returns the open page, with a worn top and bottom edge. */
function getPagePath(height: number): string {
  return (
    `M${FOLD_WIDTH} 1l58 1 9 2 7-3 96 1 44-1 6 3 9-2H${PAGE_RIGHT}V${height - 1}` +
    `l-70-1-7-3-10 3-110 1-8-3-12 2H${FOLD_WIDTH}Z`
  );
}

/** Returns the neighbouring leaves of the folded book, which recede on both sides. */
function getFoldsPath(height: number): string {
  return (
    `M${FOLD_WIDTH + 1} 1L0 ${FOLD_DROP}V${height - FOLD_DROP}L${FOLD_WIDTH + 1} ${height - 1}Z` +
    `M${PAGE_RIGHT - 1} 2L${BOARD_WIDTH} ${FOLD_DROP}V${height - FOLD_DROP}L${PAGE_RIGHT - 1} ${height - 1}Z`
  );
}

/** A lime-coated page of bark paper, ruled in red. */
export const Codex = memo(function Codex({ grid }: { readonly grid: GridGeometry }): ReactElement {
  const height = getBoardHeight(grid);
  const border = insetFrame({ ...getGridFrame(grid), radius: 0 }, -2.5);
  const borderBottom = border.y + border.height;
  const foldRulesPath =
    `M0 ${border.y + 7}l${FOLD_WIDTH} -7M0 ${borderBottom - 7}l${FOLD_WIDTH} 7` +
    `M${PAGE_RIGHT} ${border.y}l${FOLD_WIDTH} 7M${PAGE_RIGHT} ${borderBottom}l${FOLD_WIDTH} -7`;
  const fretsPath =
    getSteppedFretPath({ x: SIDE_MARGIN + 4, y: 17, width: 146, height: 20 }) +
    getSteppedFretPath({ x: border.x, y: borderBottom + 6, width: border.width, height: 9 });
  return (
    <>
      <Path d={getFoldsPath(height)} fill="#B9A274" />
      <Path
        d={getPagePath(height)}
        fill={PAPER_COLOR}
        stroke={boardColors.edge}
        strokeWidth={0.8}
      />
      <Path d={getFibersPath(height)} fill="none" stroke={boardColors.line} strokeOpacity={0.35} />
      <Path d={getInnerLinesPath(grid)} stroke={RED_INK} strokeOpacity={0.25} />
      <Path d={getFramePath(border) + foldRulesPath} fill="none" stroke={RED_INK} strokeWidth={3} />
      <Path d={fretsPath} fill="none" stroke={RED_INK} strokeWidth={1.6} strokeLinejoin="round" />
      <Path d={SHELL_PATH} fill="#F5CDB4" stroke={boardColors.clay} strokeWidth={1.4} />
      <Path d={BRUSH_HANDLE_PATH} stroke="#8A5A2E" strokeWidth={5} strokeLinecap="round" />
      <Path d={BRUSH_TIP_PATH + SHELL_INK_PATH} fill={boardColors.given} />
      <Path d={BRUSH_BINDING_PATH} stroke={boardColors.tile} strokeWidth={6} />
      <Path
        d={SHELL_SHINE_PATH}
        fill="none"
        stroke="#8C8272"
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </>
  );
});
