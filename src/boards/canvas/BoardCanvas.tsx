import type { ReactElement, ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Message } from '../../engine/message';
import { boardColors } from '../../theme';
import type { BoardProps } from '../boardProps';
import { getFramePath, getFramesPath, type BoardLayout, type Frame } from '../geometry';
import { AccessibilityLayer } from './AccessibilityLayer';
import type { BoardInteraction, BoardTarget } from './boardInteraction';
import { ErrorOverlay } from './ErrorOverlay';
import { GildingWave } from './GildingWave';
import { HintOverlay, type NoteFormatter } from './HintOverlay';
import { MarkerOverlay } from './MarkerOverlay';
import { TouchSurface } from './TouchSurface';

/** A drag that starts within this distance of a screen edge is Android's back gesture by default. */
export const BACK_GESTURE_WIDTH = 24;

/** The props that every kind of board passes on to the canvas. */
export interface CanvasProps {
  readonly board: BoardProps;
  readonly layout: BoardLayout;
  /** Describes each clue that has a frame, unless a target's label already includes it. */
  readonly getClueLabel?: (clue: number) => Message | undefined;
  /** Names a candidate that a hint shows in a cell. Default: the number itself. */
  readonly formatNote?: NoteFormatter;
  /** For empty cells with printed content, which a hint's "?" would cover. */
  readonly hidesQuestionMarks?: boolean;
  /** For boards on which a lesson's subject extends beyond the bounding box of its frames. */
  readonly hidesLessonFade?: boolean;
  /** Returns native views that lie over the drawing, such as a wheel with its own gesture. */
  readonly renderOverlay?: (scale: number) => ReactNode;
}

interface BoardCanvasProps extends CanvasProps {
  readonly targets: readonly (BoardTarget | undefined)[];
  readonly interaction: BoardInteraction;
  readonly selectedFrame?: Frame;
  /** Frames that are tinted with the selection, such as its row and column. */
  readonly relatedFrames?: readonly Frame[];
  /** SVG elements in board units. */
  readonly children: ReactNode;
}

/** Scales a board's drawing to fit, and adds highlights, touch input and accessibility. */
export function BoardCanvas({
  board,
  layout,
  targets,
  interaction,
  getClueLabel,
  formatNote,
  hidesQuestionMarks,
  hidesLessonFade,
  renderOverlay,
  selectedFrame,
  relatedFrames = [],
  children,
}: BoardCanvasProps): ReactElement {
  const { highlights, input, maxWidth, maxHeight, isGilding } = board;
  const windowWidth = useWindowDimensions().width;
  const avoidsEdges = Platform.OS === 'android' && interaction.onDragEnd !== undefined;
  const widthLimit = avoidsEdges
    ? Math.min(maxWidth, windowWidth - 2 * BACK_GESTURE_WIDTH)
    : maxWidth;
  const scale = Math.min(widthLimit / layout.width, maxHeight / layout.height);
  const size = { width: layout.width * scale, height: layout.height * scale };
  const isHintShown = highlights.regionCells !== undefined;
  return (
    <View testID="board" style={size}>
      <Svg {...size} viewBox={`0 0 ${layout.width} ${layout.height}`} aria-hidden>
        {children}
        {!isHintShown && !isGilding && relatedFrames.length > 0 && (
          <Path d={getFramesPath(relatedFrames)} fill={boardColors.selection} fillOpacity={0.14} />
        )}
        {highlights.markers && <MarkerOverlay markers={highlights.markers} layout={layout} />}
        <HintOverlay {...{ board, layout, formatNote, hidesQuestionMarks, hidesLessonFade }} />
        <ErrorOverlay highlights={highlights} layout={layout} />
        {selectedFrame && !isGilding && (
          <Path
            d={getFramePath(selectedFrame)}
            fill={boardColors.selection}
            fillOpacity={0.22}
            stroke={boardColors.entry}
            strokeWidth={3}
          />
        )}
      </Svg>
      <AccessibilityLayer {...{ board, layout, targets, getClueLabel, interaction }} />
      {input && <TouchSurface {...{ targets, interaction, input, scale }} />}
      {renderOverlay?.(scale)}
      {isGilding && (
        <GildingWave
          layout={layout}
          frames={targets.flatMap((target) => target?.frame ?? [])}
          scale={scale}
        />
      )}
    </View>
  );
}
