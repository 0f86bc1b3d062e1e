import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { daySigns } from '../../art/daySigns';
import { getCenter, getFramePath, type Frame } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { getStrokesPath } from '../../boards/shapes/numeralStrokes';
import { Tablet, TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { createRange } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { boardColors } from '../../theme';
import { getBearerSignIndex } from '../bearers';
import { usePuzzleText } from '../usePuzzleText';
import { FORWARD_STEPS, PARTS } from './givens';
import { PAGE_MARGIN, type YearBearersLayout } from './layout';

const FIBER_COUNT = 90;

/** The offerings and plants that are painted between the runs. */
const ORNAMENTS = [
  { art: boardPieces.maize, color: '#6E9468' },
  { art: boardPieces.fish, color: '#5C9FA6' },
  { art: boardPieces.tree, color: '#6E9468' },
  { art: boardPieces.cacaoPod, color: '#B9805C' },
];

function getFibersPath(width: number, height: number): string {
  const random = createRandom(52);
  return createRange(FIBER_COUNT)
    .map(() => {
      const start = `${random.getInteger(8, width - 44)} ${random.getInteger(8, Math.floor(height) - 8)}`;
      return `M${start}q10 ${random.getInteger(-2, 2)} ${random.getInteger(14, 34)} 0`;
    })
    .join('');
}

/** What each step does to the number and to the bearer. */
function Legend({ frame }: { readonly frame: Frame }): ReactElement {
  const { getText } = usePuzzleText('year-bearers');
  const columnWidth = frame.width / FORWARD_STEPS.length;
  const dividers = [1, 2].map(
    (column) => `M${frame.x + column * columnWidth} ${frame.y}v${frame.height}`,
  );
  return (
    <>
      <Path
        d={`M${frame.x} ${frame.y}h${frame.width}${dividers.join('')}`}
        stroke={boardColors.clay}
        strokeWidth={2}
      />
      {FORWARD_STEPS.map((step, column) => {
        const x = frame.x + (column + 0.5) * columnWidth;
        const y = frame.y + 30;
        return (
          <G key={step}>
            <BoardText x={x} y={frame.y + 12} size={16} color="#8C3F24">
              {getText('legend.years', { count: step })}
            </BoardText>
            <Path d={getStrokesPath(7, x - 36, y - 4, 17)} fill={boardColors.given} />
            <ArtShape
              art={daySigns[getBearerSignIndex(0)]}
              x={x + 14}
              y={y}
              size={17}
              color={boardColors.given}
            />
            {PARTS.map(({ name, values }, index) => (
              <BoardText key={name} x={x - 24 + index * 50} y={y} size={16} anchor="start">
                {step % values.length === 0 ? '=' : `+${step % values.length}`}
              </BoardText>
            ))}
          </G>
        );
      })}
    </>
  );
}

/** A bark-paper page with a red frame, painted ornaments and the legend. */
export const CodexPage = memo(function CodexPage({
  layout: { width, height, blankFrames, legendFrame },
}: {
  readonly layout: YearBearersLayout;
}): ReactElement {
  const faceHeight = height - TABLET_BASE_HEIGHT;
  const border = {
    x: PAGE_MARGIN - 1,
    y: PAGE_MARGIN - 1,
    width: width - 2 * PAGE_MARGIN + 2,
    height: faceHeight - 2 * PAGE_MARGIN + 2,
    radius: 4,
  };
  return (
    <>
      <Tablet
        width={width}
        height={height}
        outline={getFramePath({ x: 0, y: 0, width, height: faceHeight, radius: 7 })}
      />
      <Path
        d={getFibersPath(width, faceHeight)}
        fill="none"
        stroke={boardColors.edge}
        strokeOpacity={0.22}
        strokeWidth={0.8}
      />
      <Path d={getFramePath(border)} fill="none" stroke={boardColors.clay} strokeWidth={2} />
      {blankFrames.map((frame, index) => (
        <ArtShape
          key={index}
          {...ORNAMENTS[index % ORNAMENTS.length]}
          {...getCenter(frame)}
          size={frame.width * 0.56}
          opacity={0.55}
        />
      ))}
      {legendFrame && <Legend frame={legendFrame} />}
    </>
  );
});
