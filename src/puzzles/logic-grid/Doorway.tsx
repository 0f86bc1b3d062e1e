import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ArtShape } from '../../art/ArtShape';
import { periodSigns } from '../../art/periodSigns';
import { getCenter, getFramePath, getFramesPath } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { getSteppedFretPath } from '../../boards/shapes/fretPaths';
import { Numeral } from '../../boards/shapes/Numeral';
import { Tablet, TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { GlyphBlocks } from '../../boards/stela/Carvings';
import { getFernPath } from '../../boards/stela/stonePaths';
import { createRange } from '../../engine/arrays';
import { boardColors } from '../../theme';
import { splitDigitPair } from '../stela/dateParts';
import { formatDate, isKatunEnding } from './givens';
import { FRIEZE_HEIGHT, JAMB_WIDTH, type LogicGridLayout } from './layout';

const INTERIOR_COLOR = '#4A3A28';
const COURSE_HEIGHT = 24;

interface DoorwayProps {
  readonly layout: LogicGridLayout;
  readonly dates: readonly number[];
}

/** A dated lintel on two jambs. The numerals are each date's k'atun and tun. */
export const Doorway = memo(function Doorway({ layout, dates }: DoorwayProps): ReactElement {
  const { width, height, lintelHeight, dateFrames } = layout;
  const top = lintelHeight - TABLET_BASE_HEIGHT;
  const courseCount = Math.round((height - top - 6) / COURSE_HEIGHT);
  const courseHeight = (height - top - 6) / courseCount;
  const jambStones = createRange(courseCount).flatMap((course) => {
    const stoneWidth = JAMB_WIDTH - 2 * (course % 2);
    const stone = { y: top + course * courseHeight, width: stoneWidth, height: courseHeight };
    return [3, width - 3 - stoneWidth].map((x) => ({ ...stone, x, radius: 2 }));
  });
  return (
    <>
      <Path d={`M6 ${top}H${width - 6}V${height - 4}H6Z`} fill={INTERIOR_COLOR} />
      <Path d={getFramesPath(jambStones)} fill={boardColors.recess} stroke={boardColors.edge} />
      <Path
        d={getFramePath({ x: 0, y: height - 7, width, height: 7, radius: 3 })}
        fill={boardColors.base}
      />
      <Path
        d={[10, width - 10].map((x) => getFernPath({ x, y: height - 4 }, 12)).join('')}
        fill={boardColors.forest}
      />
      <Tablet
        width={width}
        height={lintelHeight}
        outline={getFramePath({ x: 2, y: 4, width: width - 4, height: top - 4, radius: 5 })}
      />
      <Path
        d={getFramePath({ x: 0, y: 0, width, height: FRIEZE_HEIGHT, radius: 5 })}
        fill={boardColors.clay}
      />
      <Path
        d={getSteppedFretPath({ x: 8, y: 5, width: width - 16, height: 12 })}
        fill="none"
        stroke={boardColors.board}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <GlyphBlocks frames={dateFrames} />
      {dateFrames.map((frame, index) => {
        const { x } = getCenter(frame);
        const isEnding = isKatunEnding(dates[index]);
        const color = isEnding ? boardColors.clay : boardColors.given;
        return (
          <G key={index}>
            <Circle cx={x} cy={frame.y - 1} r={8.5} fill={boardColors.given} />
            <BoardText x={x} y={frame.y - 1} size={13} color={boardColors.tile}>
              {index + 1}
            </BoardText>
            {splitDigitPair(dates[index]).map((digit, side) => (
              <Numeral
                key={side}
                x={x + (2 * side - 1) * Math.min(19, frame.width / 4.4)}
                y={frame.y + 24}
                size={36}
                value={digit}
                color={color}
                hasDigit={false}
              />
            ))}
            <BoardText x={x} y={frame.y + 48} size={frame.width < 70 ? 13.5 : 15} color={color}>
              {formatDate(dates[index])}
            </BoardText>
            {isEnding && (
              <ArtShape
                art={periodSigns.katun}
                x={frame.x + frame.width - 9}
                y={frame.y + 4}
                size={17}
                color={boardColors.clay}
              />
            )}
          </G>
        );
      })}
    </>
  );
});
