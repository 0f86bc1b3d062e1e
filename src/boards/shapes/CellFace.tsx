import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { EMPTY } from '../../engine/model';
import { boardColors } from '../../theme';
import type { BoardState } from '../boardProps';
import { getFramePath, type Frame } from '../geometry';

export type CellKind = 'empty' | 'given' | 'entry';

const RELIEF_HEIGHT = 2;
const RECESS_SHADOW = '#C6B58D';

export function getCellKind({ model, values }: BoardState, cell: number): CellKind {
  if (model.givenValues[cell] !== EMPTY) return 'given';
  return values[cell] === EMPTY ? 'empty' : 'entry';
}

interface CellFaceProps {
  readonly frame: Frame;
  readonly kind: CellKind;
}

/** A recess when empty, flat stone when given, a raised tile when entered. */
export function CellFace({ frame, kind }: CellFaceProps): ReactElement {
  const path = getFramePath(frame);
  if (kind === 'given') {
    return <Path d={path} fill={boardColors.board} stroke={boardColors.line} strokeWidth={1} />;
  }
  const isEntry = kind === 'entry';
  const topFrame = {
    ...frame,
    y: frame.y + (isEntry ? 0 : RELIEF_HEIGHT),
    height: frame.height - RELIEF_HEIGHT,
  };
  return (
    <>
      <Path d={path} fill={isEntry ? boardColors.line : RECESS_SHADOW} />
      <Path d={getFramePath(topFrame)} fill={isEntry ? boardColors.tile : boardColors.recess} />
    </>
  );
}
