import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getCenter, getFramesPath, type Frame } from '../../boards/geometry';
import { getCrossPath } from '../../boards/shapes/markPaths';
import { createRange } from '../../engine/arrays';
import { useTheme } from '../../theme';
import { FILLED } from './givens';
import type { ArrangementDiagram } from './techniques';

const MAX_WIDTH = 110;
const MAX_PITCH = 16;
const RESULT_STRIP = 2;
const RESULT_GAP = 6;

/** Three strips: the runs at their earliest, at their latest, and what follows from both. */
export function HintDiagram({ diagram }: { readonly diagram: unknown }): ReactElement {
  const { colors } = useTheme();
  const { length, runs, runIndex, extremeStarts, targetPositions, value } =
    diagram as ArrangementDiagram;
  const pitch = Math.min(MAX_PITCH, MAX_WIDTH / length);
  const createFrame = (strip: number, start: number, cellCount = 1): Frame => ({
    x: start * pitch + 0.75,
    y: strip * (pitch + 3) + (strip === RESULT_STRIP ? RESULT_GAP : 0),
    width: cellCount * pitch - 1.5,
    height: pitch - 1.5,
    radius: 2,
  });
  const cellFrames = createRange(RESULT_STRIP + 1).flatMap((strip) =>
    createRange(length).map((position) => createFrame(strip, position)),
  );
  const framesByRun = runs.map((run, index) =>
    extremeStarts.map((starts, strip) => createFrame(strip, starts[index], run)),
  );
  const targetFrames = targetPositions.map((position) => createFrame(RESULT_STRIP, position));
  return (
    <Svg width={length * pitch} height={3 * pitch + 6 + RESULT_GAP} aria-hidden>
      <Path d={getFramesPath(cellFrames)} fill={colors.text} fillOpacity={0.14} />
      <Path d={getFramesPath(framesByRun.flat())} fill={colors.text} fillOpacity={0.55} />
      {runIndex !== undefined && (
        <Path d={getFramesPath(framesByRun[runIndex])} fill={colors.text} />
      )}
      {value === FILLED ? (
        <Path d={getFramesPath(targetFrames)} fill={colors.ink} />
      ) : (
        <Path
          d={targetFrames.map((frame) => getCrossPath(getCenter(frame), pitch / 2)).join('')}
          stroke={colors.ink}
          strokeWidth={1.8}
        />
      )}
    </Svg>
  );
}
