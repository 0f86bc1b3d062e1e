import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { createCircleFrame, getFramePath, getFramesPath } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { boardColors } from '../../theme';
import { formatAmount, type SpokeDiagram } from './explanations';
import { countMarks, getStopName, STOPS } from './givens';
import { INSPECTION_COLORS } from './StopPlate';

const HEIGHT = 72;
const HEADER_HEIGHT = 14;
const LABEL_WIDTH = 14;
const AMOUNT_WIDTH = 24;
const DOT_PITCH = 8;
const COLUMN_PADDING = 4.5;

/**
 * A row per ring. Each remaining stop has a dot per spoke, solid if the stop marks it. With two
 * spokes, the last column shows the least or the most that each other ring adds.
 */
export function HintDiagram({ diagram }: { readonly diagram: unknown }): ReactElement {
  const { rings, spokes, candidates, targetRing, bound, amounts } = diagram as SpokeDiagram;
  const hasAmounts = spokes.length > 1;
  const columnWidth = spokes.length * DOT_PITCH + COLUMN_PADDING;
  const getLeft = (stop: number): number => LABEL_WIDTH + stop * columnWidth;
  const width = getLeft(STOPS.length) + (hasAmounts ? AMOUNT_WIDTH : 2);
  const amountX = width - AMOUNT_WIDTH / 2;
  const rowHeight = (HEIGHT - HEADER_HEIGHT - 2) / rings.length;
  const getY = (ring: number): number => HEADER_HEIGHT + (ring + 0.5) * rowHeight;
  const getDotsPath = (spokeIndex: number, markCount: number, radius: number): string => {
    const offset = COLUMN_PADDING / 2 + (spokeIndex + 0.5) * DOT_PITCH;
    return getFramesPath(
      rings.flatMap((pattern, ring) =>
        candidates[ring]
          .filter((stop) => countMarks(pattern, stop, spokes[spokeIndex].slot) === markCount)
          .map((stop) => createCircleFrame({ x: getLeft(stop) + offset, y: getY(ring) }, radius)),
      ),
    );
  };
  const dividersPath = (hasAmounts ? [...STOPS, STOPS.length] : [0])
    .map((stop) => `M${getLeft(stop)} 2v${HEIGHT - 4}`)
    .join('');
  return (
    <Svg width={width} height={HEIGHT} aria-hidden>
      <Path
        d={getFramePath({ x: 0, y: 0, width, height: HEIGHT, radius: 7 })}
        fill={boardColors.board}
      />
      <Path
        d={getFramePath({
          x: 1,
          y: getY(targetRing) - rowHeight / 2,
          width: width - 2,
          height: rowHeight,
        })}
        fill={boardColors.hint}
        fillOpacity={0.55}
      />
      <Path d={dividersPath} stroke={boardColors.line} />
      {STOPS.map((stop) => (
        <BoardText key={stop} x={getLeft(stop) + columnWidth / 2} y={8} size={12}>
          {getStopName(stop)}
        </BoardText>
      ))}
      {rings.map((_, ring) => (
        <BoardText key={ring} x={8} y={getY(ring)} size={12}>
          {ring + 1}
        </BoardText>
      ))}
      <Path
        d={spokes.map((_, index) => getDotsPath(index, 0, 2)).join('')}
        fill="none"
        stroke={boardColors.pencil}
      />
      {spokes.map(({ slot }, index) => (
        <Path key={slot} d={getDotsPath(index, 1, 3.7)} fill={INSPECTION_COLORS[index]} />
      ))}
      {hasAmounts && (
        <>
          <BoardText x={amountX} y={8} size={13}>
            {bound === 'upper' ? '≥' : '≤'}
          </BoardText>
          {amounts.map((amount, ring) => (
            <BoardText key={ring} x={amountX} y={getY(ring)} size={12}>
              {ring === targetRing ? '?' : formatAmount(amount)}
            </BoardText>
          ))}
        </>
      )}
    </Svg>
  );
}
