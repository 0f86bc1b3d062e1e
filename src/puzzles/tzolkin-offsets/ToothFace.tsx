import type { ReactElement, ReactNode } from 'react';

import { ArtShape } from '../../art/ArtShape';
import { daySigns } from '../../art/daySigns';
import { FACE_CENTER, FACE_SIZE, FaceCanvas } from '../../boards/input/Key';
import { BoardText } from '../../boards/shapes/BoardText';
import { CondensedText } from '../../boards/shapes/CondensedText';
import { Numeral } from '../../boards/shapes/Numeral';
import { getDaySignName } from '../../calendar/tzolkin';
import { EMPTY } from '../../engine/model';
import { NUMBER_WHEEL, type Wheel } from './givens';

const CAPTION = { x: FACE_CENTER.x, y: 34.5, size: 13, maxWidth: FACE_SIZE - 1 };

interface ToothFaceProps {
  readonly wheel: Wheel;
  readonly value: number;
  readonly color: string;
  /** Names the wheel while `value` is EMPTY. */
  readonly emptyCaption?: string;
}

/** The face of a key: a numeral, or a day sign with its position and its name. */
export function ToothFace({
  wheel,
  value,
  color,
  emptyCaption = '',
}: ToothFaceProps): ReactElement {
  function renderShapes(): ReactNode {
    if (value === EMPTY) {
      return (
        <>
          <BoardText x={FACE_CENTER.x} y={17} size={22} color={color}>
            ?
          </BoardText>
          <CondensedText {...CAPTION} color={color}>
            {emptyCaption}
          </CondensedText>
        </>
      );
    }
    if (wheel === NUMBER_WHEEL) {
      return <Numeral {...FACE_CENTER} size={FACE_SIZE} value={value} color={color} />;
    }
    return (
      <>
        <BoardText x={9} y={16} size={15} color={color}>
          {value + 1}
        </BoardText>
        <ArtShape x={31} y={16} size={24} art={daySigns[value]} color={color} />
        <CondensedText {...CAPTION} color={color}>
          {getDaySignName(value)}
        </CondensedText>
      </>
    );
  }

  return <FaceCanvas>{renderShapes()}</FaceCanvas>;
}
