import type { ReactElement } from 'react';

import { FACE_CENTER } from '../../boards/input/Key';
import { CondensedText } from '../../boards/shapes/CondensedText';
import { boardColors } from '../../theme';
import { Emblem } from './Emblem';

export const EMBLEM_FACE_WIDTH = 47;

interface EmblemFaceProps {
  readonly item: number;
  readonly name: string;
}

/** The face of a tray tile: the emblem above the name that the clues and the hints use. */
export function EmblemFace({ item, name }: EmblemFaceProps): ReactElement {
  const { x } = FACE_CENTER;
  return (
    <>
      <Emblem x={x} y={16.5} item={item} size={25} color={boardColors.entry} />
      <CondensedText x={x} y={35} size={12.5} maxWidth={EMBLEM_FACE_WIDTH - 2} isEntry>
        {name}
      </CondensedText>
    </>
  );
}
