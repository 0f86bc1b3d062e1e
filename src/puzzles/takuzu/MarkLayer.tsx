import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getCenter, getFramesPath, insetFrame, type Frame } from '../../boards/geometry';
import { COMPLETED_CLUE_OPACITY, getCrossPath } from '../../boards/shapes/markPaths';
import { MemoizedShapes } from '../../boards/shapes/MemoizedShapes';
import { TopLayer } from '../../boards/shapes/TopLayer';
import { boardColors } from '../../theme';
import type { Mark } from './givens';
import type { TakuzuLayout } from './layout';

/** Leaves the outline of a hint or an error visible around a badge. */
const BADGE_INSET = 1.5;

function getSymbolPath(frame: Frame, isEqual: boolean): string {
  const { x, y } = getCenter(frame);
  const size = 0.48 * frame.width;
  return isEqual
    ? `M${x - size / 2} ${y - size / 4}h${size}m0 ${size / 2}h${-size}`
    : getCrossPath({ x, y }, 0.85 * size);
}

interface BadgesProps {
  readonly layout: TakuzuLayout;
  readonly marks: readonly Mark[];
  readonly isCompleted: boolean;
}

function Badges({ layout, marks, isCompleted }: BadgesProps): ReactElement {
  const frames = marks.map(({ clue }) => insetFrame(layout.clueFrames[clue], BADGE_INSET));
  return (
    <>
      <Path
        d={getFramesPath(frames)}
        fill={isCompleted ? boardColors.board : boardColors.clay}
        stroke={isCompleted ? boardColors.line : boardColors.tile}
      />
      <Path
        d={marks.map(({ isEqual }, index) => getSymbolPath(frames[index], isEqual)).join('')}
        stroke={isCompleted ? boardColors.given : boardColors.tile}
        strokeOpacity={isCompleted ? COMPLETED_CLUE_OPACITY : 1}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </>
  );
}

interface MarkLayerProps {
  readonly layout: TakuzuLayout;
  readonly marks: readonly Mark[];
  readonly completedClues: ReadonlySet<number>;
  readonly scale: number;
}

/** The = and × badges. They straddle cell edges, so they lie above the outlines of a hint. */
export function MarkLayer({ layout, marks, completedClues, scale }: MarkLayerProps): ReactElement {
  return (
    <TopLayer layout={layout} scale={scale}>
      <MemoizedShapes>
        {[true, false].map((isCompleted) => (
          <Badges
            key={String(isCompleted)}
            layout={layout}
            marks={marks.filter(({ clue }) => completedClues.has(clue) === isCompleted)}
            isCompleted={isCompleted}
          />
        ))}
      </MemoizedShapes>
    </TopLayer>
  );
}
