import { memo, type ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import type { Art } from '../../art/art';
import { ArtShape } from '../../art/ArtShape';
import { boardPieces } from '../../art/boardPieces';
import { rulerEmblems } from '../../art/rulerEmblems';
import { getCenter, type Frame, type Point } from '../../boards/geometry';
import { BoardText } from '../../boards/shapes/BoardText';
import { CellFace } from '../../boards/shapes/CellFace';
import { CondensedText } from '../../boards/shapes/CondensedText';
import { estimateTextWidth } from '../../boards/shapes/textWidth';
import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import { ITEM_KEYS, RULER_COUNT } from './givens';

const ITEM_ART: Record<(typeof ITEM_KEYS)[number], Art> = {
  ...rulerEmblems,
  cacao: boardPieces.cacaoPod,
  ceiba: boardPieces.tree,
  lily: boardPieces.waterLily,
  maize: boardPieces.maize,
  torch: boardPieces.torch,
};

const CITY_DISC_COLOR = '#A9D3C6';

const CAPTION_SIZE = 14;
const PENCIL_COLUMN_COUNT = 3;

interface EmblemProps extends Point {
  readonly item: number;
  readonly size: number;
  /** The colour of a ruler. A city has its own colours, on a disc. */
  readonly color?: string;
}

export function Emblem({ item, color = boardColors.given, ...shape }: EmblemProps): ReactElement {
  const art = ITEM_ART[ITEM_KEYS[item]];
  if (item < RULER_COUNT) return <ArtShape art={art} {...shape} color={color} />;
  const { x, y, size } = shape;
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={size / 2}
        fill={CITY_DISC_COLOR}
        stroke={boardColors.forest}
        strokeWidth={0.8}
      />
      <ArtShape art={art} x={x} y={y} size={0.8 * size} color={boardColors.forest} />
    </>
  );
}

interface EmblemSlotProps {
  readonly frame: Frame;
  readonly item: number;
  /** The name of `item`, or what an empty slot waits for. */
  readonly caption: string;
  readonly pencilMarks?: readonly number[];
}

export const EmblemSlot = memo(function EmblemSlot({
  frame,
  item,
  caption,
  pencilMarks = [],
}: EmblemSlotProps): ReactElement {
  const { x, y } = getCenter(frame);
  if (item !== EMPTY) {
    const size = frame.height - 21;
    return (
      <>
        <CellFace frame={frame} kind="entry" />
        <Emblem item={item} x={x} y={y - 7.5} size={size} color={boardColors.entry} />
        <CondensedText
          x={x}
          y={y + size / 2}
          size={CAPTION_SIZE}
          maxWidth={frame.width - 4}
          isEntry
        >
          {caption}
        </CondensedText>
      </>
    );
  }
  const captionSize = Math.min(CAPTION_SIZE, (frame.width - 2) / estimateTextWidth(caption));
  const markPitch = Math.min(frame.width / PENCIL_COLUMN_COUNT, frame.height / 2) - 1;
  const rowCount = Math.ceil(pencilMarks.length / PENCIL_COLUMN_COUNT);
  return (
    <>
      <CellFace frame={frame} kind="empty" />
      {pencilMarks.length === 0 && (
        <BoardText x={x} y={y} size={captionSize} color={boardColors.pencil} font="serifItalic">
          {caption}
        </BoardText>
      )}
      {pencilMarks.map((mark, index) => (
        <Emblem
          key={mark}
          item={mark}
          x={x + ((index % PENCIL_COLUMN_COUNT) - 1) * markPitch}
          y={y + 1 + (Math.floor(index / PENCIL_COLUMN_COUNT) - (rowCount - 1) / 2) * markPitch}
          size={markPitch - 1}
          color={boardColors.pencil}
        />
      ))}
    </>
  );
});
