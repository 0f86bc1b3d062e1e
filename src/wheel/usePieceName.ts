import { useTranslation } from 'react-i18next';

import type { Piece } from '../puzzles/puzzleType';
import { usePuzzleText } from '../puzzles/usePuzzleText';
import { formatAct, getAct } from './wheelLayout';

/** Returns the name of the piece's puzzle type, or of its keystone. */
export function usePieceName(piece: Piece): string {
  const { t } = useTranslation('wheel');
  const puzzleText = usePuzzleText(piece.typeId);
  return piece.isKeystone
    ? t('keystone.name', { act: formatAct(getAct(piece.trecena)) })
    : puzzleText.getText('name');
}
