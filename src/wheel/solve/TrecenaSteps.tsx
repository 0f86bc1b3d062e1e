import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { goldRamp, useTheme } from '../../theme';
import { DAY_LEVELS } from '../graphic/geometry';
import { getTrecenaDayIndexes } from '../wheelLayout';

const STEP_PITCH = 9;
const HEIGHT = 34;

interface TrecenaStepsProps {
  trecena: number;
  solvedDayIndexes: readonly number[];
  /** Drawn brightest. */
  latestDayIndex: number;
}

/** The trecena's stepped pyramid of days, laid flat. */
export function TrecenaSteps({
  trecena,
  solvedDayIndexes,
  latestDayIndex,
}: TrecenaStepsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={DAY_LEVELS.length * STEP_PITCH} height={HEIGHT} aria-hidden>
      {getTrecenaDayIndexes(trecena).map((dayIndex, offset) => {
        const height = 11 + 7 * DAY_LEVELS[offset];
        const gold = dayIndex === latestDayIndex ? goldRamp.light : goldRamp.dark;
        const paint = solvedDayIndexes.includes(dayIndex)
          ? { fill: gold, stroke: gold }
          : { fill: 'none', stroke: colors.primary };
        return (
          <Rect
            key={dayIndex}
            x={offset * STEP_PITCH + 1.5}
            y={HEIGHT - 1 - height}
            width={6}
            height={height}
            rx={1}
            {...paint}
          />
        );
      })}
    </Svg>
  );
}
