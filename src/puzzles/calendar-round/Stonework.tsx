import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { getGearPath } from '../../boards/gears/wheelGeometry';
import { getFramePath, getFramesPath, type Frame, type Point } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { getSteppedFretPath } from '../../boards/shapes/fretPaths';
import { Tablet } from '../../boards/shapes/Tablet';
import { boardColors } from '../../theme';
import { usePuzzleText } from '../usePuzzleText';
import { CYCLES, UNITS, type Unit } from './cycles';
import type { CalendarRoundLayout } from './layout';

export const UNIT_COLORS: Record<Unit, string> = {
  day: '#94462B',
  winal: '#35674D',
  year: '#3B4C86',
};

const LEGEND_BACKGROUND = '#4A3A26';
const LEGEND_COLUMN_CENTERS = [124, 212, 300];

/** The three wheels, in the order of `CYCLES`, as offsets from the centre of the train. */
const GEARS = [
  { x: -49, y: 6, radius: 12, toothCount: 8, fill: '#E3B48C' },
  { x: -19, y: -2, radius: 18, toothCount: 12, fill: '#F2E9D3' },
  { x: 28, y: 0, radius: 28, toothCount: 19, fill: '#A9C4A0' },
];

function GearTrain({ x, y, scale }: Point & { readonly scale: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} stroke={boardColors.base}>
      {GEARS.map(({ radius, toothCount, fill, ...center }) => (
        <G key={toothCount}>
          <Path
            d={getGearPath(center, radius, toothCount, 90, 5)}
            fill={fill}
            strokeLinejoin="round"
          />
          <Circle
            cx={center.x}
            cy={center.y}
            r={radius * 0.6}
            fill="none"
            strokeDasharray="2 2.5"
          />
          <Circle cx={center.x} cy={center.y} r={radius * 0.22} fill={LEGEND_BACKGROUND} />
        </G>
      ))}
    </G>
  );
}

/** A table of the step that each unit makes on each cycle. */
function Legend({ frame }: { readonly frame: Frame }): ReactElement {
  const { getText } = usePuzzleText('calendar-round');
  const getRowCenter = (row: number): number => frame.y + 11 + row * 18;
  return (
    <>
      <Path d={getFramePath(frame)} fill={LEGEND_BACKGROUND} />
      {CYCLES.map(({ name }, column) => (
        <BoardText
          key={name}
          x={LEGEND_COLUMN_CENTERS[column]}
          y={getRowCenter(0)}
          size={14}
          color={GEARS[column].fill}
          font="sansItalic"
        >
          {getText(`legend.${name}`)}
        </BoardText>
      ))}
      {UNITS.map((unit, row) => {
        const y = getRowCenter(row + 1);
        return (
          <G key={unit}>
            <Path
              d={getFramePath({ x: frame.x + 9, y: y - 8, width: 64, height: 16, radius: 6 })}
              fill={UNIT_COLORS[unit]}
            />
            <BoardText x={frame.x + 41} y={y} size={14} color={boardColors.tile}>
              {`1 ${getText(`units.${unit}`, { count: 1 })}`}
            </BoardText>
            {CYCLES.map(({ name }, column) => (
              <BoardText
                key={name}
                x={LEGEND_COLUMN_CENTERS[column]}
                y={y}
                size={14.5}
                color={boardColors.tile}
              >
                {getText(`legend.steps.${unit}.${name}`)}
              </BoardText>
            ))}
          </G>
        );
      })}
    </>
  );
}

/** The parts of the board that never change: tablet, gears, cartouches and legend. */
export const Stonework = memo(function Stonework({
  layout: { width, height, dateFrames, clueFrames, ornamentCenter, legendFrame },
}: {
  readonly layout: CalendarRoundLayout;
}): ReactElement {
  const cartouchesPath = getFramesPath(dateFrames);
  // The gap opposite the last vertical tag belongs to the large ornament, if there is one.
  const verticalTags = clueFrames.slice(0, -1).filter((_, date) => date % 2 === 1);
  return (
    <>
      <Tablet width={width} height={height} />
      <Path
        d={getSteppedFretPath({ x: 20, y: 6, width: width - 40, height: 9 })}
        fill="none"
        stroke={boardColors.edge}
        strokeWidth={1.2}
      />
      {verticalTags.map((tag, index) => (
        <GearTrain
          key={index}
          x={width - tag.x - tag.width / 2}
          y={tag.y + tag.height / 2}
          scale={0.56}
        />
      ))}
      {ornamentCenter && (
        <GearTrain
          {...ornamentCenter}
          x={ornamentCenter.x + 2}
          y={ornamentCenter.y - 17}
          scale={1.2}
        />
      )}
      <Path d={cartouchesPath} fill={boardColors.base} transform="translate(0 2)" />
      <Path
        d={cartouchesPath}
        fill={boardColors.board}
        stroke={boardColors.base}
        strokeWidth={1.2}
      />
      <Legend frame={legendFrame} />
    </>
  );
});
