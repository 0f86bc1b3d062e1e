import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { icons } from '../../art/icons';
import { BoardText } from '../../boards/shapes/BoardText';
import { createRange, splitIntoRows } from '../../engine/arrays';
import { listAssignments } from '../../engine/techniques/assignments';
import { useTheme } from '../../theme';
import type { OrdersDiagram } from './clueTechniques';
import type { SightLineDiagram } from './sightLineTechniques';
import { TEMPLE_ART } from './Temple';
import { countVisible } from './visibility';

const WIDTH = 120;
const HEIGHT = 64;
const EYE_WIDTH = 16;
const HIDDEN_OPACITY = 0.35;
const ORDER_ROW_COUNT = 5;
const ORDER_ROW_HEIGHT = 14;
const ORDER_COLUMN_WIDTH = WIDTH / 2;
const ORDER_DIGIT_PITCH = 8.6;

/** Shows one order of the line that comes closest to its clue, with the hidden temples faded. */
function Skyline({ candidates, position, visibleCount }: SightLineDiagram): ReactElement {
  const { colors } = useTheme();
  const [heights] = listAssignments(
    candidates,
    createRange(candidates.length),
    (prefix) =>
      new Set(prefix).size === prefix.length &&
      (prefix.length < candidates.length || countVisible(prefix) === visibleCount),
    1,
  );
  const pitch = (WIDTH - EYE_WIDTH) / heights.length;
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <ArtShape art={icons.hintLook} x={7} y={34} size={14} color={colors.ink} />
      {heights.map((height, index) => {
        const x = EYE_WIDTH + (index + 0.5) * pitch;
        const color = index === position ? colors.ink : colors.text;
        const isVisible = heights.slice(0, index).every((other) => other < height);
        return (
          <G
            key={index}
            fillOpacity={isVisible ? 1 : HIDDEN_OPACITY}
            strokeOpacity={isVisible ? 1 : HIDDEN_OPACITY}
          >
            <ArtShape
              art={TEMPLE_ART[height - 1]}
              x={x}
              y={24}
              size={pitch}
              height={44}
              color={color}
            />
            <BoardText x={x} y={56} size={14} color={color}>
              {height}
            </BoardText>
          </G>
        );
      })}
    </Svg>
  );
}

/** Lists the orders of a line in up to two columns, with the marked plots in the hint's colour. */
function OrderTable({ orders, markedPositions }: OrdersDiagram): ReactElement {
  const { colors } = useTheme();
  const columnCount = Math.ceil(orders.length / ORDER_ROW_COUNT);
  const columns = splitIntoRows(orders, Math.ceil(orders.length / columnCount));
  const tableHeight = columns[0].length * ORDER_ROW_HEIGHT;
  const getX = (column: number, position: number): number =>
    (column + 0.5) * ORDER_COLUMN_WIDTH +
    (position - (orders[0].length - 1) / 2) * ORDER_DIGIT_PITCH;
  return (
    <View accessible accessibilityLabel={orders.map((heights) => heights.join(' ')).join('; ')}>
      <Svg width={columnCount * ORDER_COLUMN_WIDTH} height={tableHeight} aria-hidden>
        <Path
          d={`M${ORDER_COLUMN_WIDTH} 0v${tableHeight}`}
          stroke={columnCount > 1 ? colors.textMuted : 'none'}
        />
        {columns.flatMap((columnOrders, column) =>
          columnOrders.flatMap((heights, row) =>
            heights.map((height, position) => (
              <BoardText
                key={`${column} ${row} ${position}`}
                x={getX(column, position)}
                y={(row + 0.5) * ORDER_ROW_HEIGHT}
                size={14}
                color={markedPositions.includes(position) ? colors.ink : colors.textMuted}
                font={markedPositions.includes(position) ? 'sansBold' : 'sans'}
              >
                {height}
              </BoardText>
            )),
          ),
        )}
      </Svg>
    </View>
  );
}

export function HintDiagram({ diagram }: { readonly diagram: unknown }): ReactElement {
  const props = diagram as SightLineDiagram | OrdersDiagram;
  return props.kind === 'orders' ? <OrderTable {...props} /> : <Skyline {...props} />;
}
