import { memo, type ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { boardColors } from '../../theme';
import { getCenter, insetFrame, type Frame } from '../geometry';
import { BoardText } from '../shapes/BoardText';
import { CellFace, type CellKind } from '../shapes/CellFace';
import { GlyphSign } from './GlyphSign';

const SIGN_INSET = 4;
const CAPTION_SIZE = 17;
const CAPTION_WIDTH = 27;
/** Keeps the caption away from the edge of the slot, where a cord can end. */
const MAX_CAPTIONED_STRETCH = 1.25;
/** From this ratio of width to height, the caption sits beside the sign instead of below it. */
const WIDE_ASPECT_RATIO = 1.1;

interface GlyphSlotProps {
  readonly frame: Frame;
  readonly kind: CellKind;
  readonly sign?: number;
  readonly caption?: string;
  /** The slot's number in reading order, shown while it has no sign. */
  readonly number?: number;
}

function splitSlotFrame(frame: Frame): [sign: Frame, caption: Frame] {
  const inner = insetFrame(frame, SIGN_INSET);
  const { x, y, width, height } = inner;
  if (width < height * WIDE_ASPECT_RATIO) {
    const signHeight = Math.min(height - CAPTION_SIZE + 3, width * MAX_CAPTIONED_STRETCH);
    const top = y + (height - signHeight - CAPTION_SIZE + 3) / 2;
    return [
      { x, y: top, width, height: signHeight },
      { x, y: top + signHeight - 2, width, height: CAPTION_SIZE },
    ];
  }
  const signWidth = Math.min(width - CAPTION_WIDTH + 3, height * MAX_CAPTIONED_STRETCH);
  const left = x + (width - signWidth - CAPTION_WIDTH + 3) / 2;
  return [
    { x: left, y, width: signWidth, height },
    { x: left + signWidth - 1, y, width: CAPTION_WIDTH, height },
  ];
}

/** One slot of a glyph block: a recess, or a sign with an optional caption. */
export const GlyphSlot = memo(function GlyphSlot({
  frame,
  kind,
  sign,
  caption,
  number,
}: GlyphSlotProps): ReactElement {
  const isEntry = kind === 'entry';
  const color = isEntry ? boardColors.entry : boardColors.given;
  const [signFrame, captionFrame] =
    caption === undefined ? [insetFrame(frame, SIGN_INSET)] : splitSlotFrame(frame);
  const center = getCenter(frame);
  return (
    <>
      <CellFace frame={frame} kind={kind} />
      {sign !== undefined && <GlyphSign {...{ sign, color }} frame={signFrame} />}
      {captionFrame && caption !== undefined && (
        <BoardText
          {...getCenter(captionFrame)}
          size={CAPTION_SIZE}
          color={color}
          font={isEntry ? 'sansBoldItalic' : 'sansBold'}
        >
          {caption}
        </BoardText>
      )}
      {sign === undefined && number !== undefined && (
        <>
          <Circle cx={center.x} cy={center.y} r={10} fill="none" stroke={boardColors.line} />
          <BoardText {...center} size={15} color={boardColors.pencil} font="sans">
            {number}
          </BoardText>
        </>
      )}
    </>
  );
});
