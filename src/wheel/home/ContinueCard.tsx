import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TypePlate } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectPieceState } from '../../progress/selectors';
import { getPiece } from '../../puzzles/content';
import { useAppSelector } from '../../state/hooks';
import { getDayName } from '../dayNames';
import { usePieceName } from '../usePieceName';
import { PlayCard } from './PlayCard';

export function ContinueCard({ dayIndex }: { dayIndex: number }): ReactElement {
  const { t } = useTranslation('wheel');
  const navigation = useAppNavigation();
  const piece = getPiece(dayIndex);
  const name = usePieceName(piece);
  const pieceState = useAppSelector((state) => selectPieceState(state, dayIndex));
  const continueKey = piece.isPractice ? 'card.continuePractice' : 'card.continue';

  return (
    <PlayCard
      overline={t(dayIndex === 0 && pieceState === 'open' ? 'card.begin' : continueKey)}
      title={name}
      subtitle={t('card.day', { dayName: getDayName(dayIndex), dayNumber: dayIndex + 1 })}
      renderPlate={(size) => <TypePlate typeId={piece.typeId} size={size} />}
      onPress={() => navigation.navigate('Puzzle', { source: { kind: 'wheel', dayIndex } })}
      testID="continue-card"
    />
  );
}
