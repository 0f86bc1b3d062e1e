import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { createCircleFrame, getFramePath, getFramesPath } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { boardColors } from '../../theme';
import { countMarks, getStopName, STOPS } from './givens';
import { INSPECTION_COLORS } from './StopPlate';
import type { SpokeDiagram } from './techniques';

const HEIGHT = 72;
const HEADER_HEIGHT = 14;
const LABEL_WIDTH = 14;
const TABLE_WIDTH = 53;
const COLUMN_WIDTH = 11.5;

/** One table per spoke, in its colour. A row is a ring; a remaining stop is solid if it marks it. */
export function HintDiagram({ diagram }: { readonly diagram: unknown }): ReactElement {
  const { rings, spokes, candidates, targetRing } = diagram as SpokeDiagram;
  const width = LABEL_WIDTH + spokes.length * TABLE_WIDTH;
  const rowHeight = (HEIGHT - HEADER_HEIGHT - 2) / rings.length;
  const getY = (ring: number): number => HEADER_HEIGHT + (ring + 0.5) * rowHeight;
  const getX = (table: number, stop: number): number =>
    LABEL_WIDTH + table * TABLE_WIDTH + (stop + 0.7) * COLUMN_WIDTH;
  const getDotsPath = (table: number, markCount: number, radius: number): string =>
    getFramesPath(
      rings.flatMap((pattern, ring) =>
        candidates[ring]
          .filter((stop) => countMarks(pattern, stop, spokes[table].slot) === markCount)
          .map((stop) => createCircleFrame({ x: getX(table, stop), y: getY(ring) }, radius)),
      ),
    );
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
      {rings.map((_, ring) => (
        <BoardText key={ring} x={8} y={getY(ring)} size={12}>
          {ring + 1}
        </BoardText>
      ))}
      {spokes.map(({ slot }, table) => (
        <G key={slot}>
          <Path d={`M${getX(table, 0) - 8} 2v${HEIGHT - 4}`} stroke={boardColors.line} />
          {STOPS.map((stop) => (
            <BoardText key={stop} x={getX(table, stop)} y={8} size={12}>
              {getStopName(stop)}
            </BoardText>
          ))}
          <Path d={getDotsPath(table, 1, 4)} fill={INSPECTION_COLORS[table]} />
          <Path d={getDotsPath(table, 0, 2.6)} fill="none" stroke={boardColors.pencil} />
        </G>
      ))}
    </Svg>
  );
}
