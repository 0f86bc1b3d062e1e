import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TZOLKIN_LENGTH } from '../../calendar/tzolkin';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectSolvedDayIndexes } from '../../progress/selectors';
import { getPiece } from '../../puzzles/content';
import { useAppSelector } from '../../state/hooks';
import { getDayName, getTrecenaName } from '../dayNames';
import { selectFollowingDayIndex } from '../selectors';
import { countSolvedDays } from '../wheelLayout';
import { ProgressRow } from './ProgressRow';
import { SolveLayout } from './SolveLayout';
import { TrecenaSteps } from './TrecenaSteps';

/** Leads on to the next day, or to the Wheel when there is a finished trecena to see. */
export function WheelSolve({ dayIndex }: { dayIndex: number }): ReactElement {
  const { t } = useTranslation('wheel');
  const navigation = useAppNavigation();
  const { typeId, trecena } = getPiece(dayIndex);
  const solvedDayIndexes = useAppSelector(selectSolvedDayIndexes);
  const nextDayIndex = useAppSelector((state) => selectFollowingDayIndex(state, dayIndex));
  const isWheelComplete = solvedDayIndexes.length === TZOLKIN_LENGTH;

  const showWheel = (): void => navigation.popTo('Wheel');
  const action =
    nextDayIndex === undefined
      ? {
          label: t(isWheelComplete ? 'solve.completeWheel' : 'solve.showWheel'),
          onPress: showWheel,
        }
      : {
          label: t('solve.nextDay', { dayName: getDayName(nextDayIndex) }),
          onPress: () =>
            navigation.replace('Puzzle', { source: { kind: 'wheel', dayIndex: nextDayIndex } }),
        };
  return (
    <SolveLayout
      source={{ kind: 'wheel', dayIndex }}
      dayIndex={dayIndex}
      typeId={typeId}
      overline={t('solve.overline', { dayNumber: dayIndex + 1 })}
      progress={
        <ProgressRow
          picture={
            <TrecenaSteps
              trecena={trecena}
              solvedDayIndexes={solvedDayIndexes}
              latestDayIndex={dayIndex}
            />
          }
          title={t('trecena.title', { sign: getTrecenaName(trecena) })}
          detail={t('solve.trecenaProgress', {
            solvedCount: countSolvedDays(trecena, solvedDayIndexes),
          })}
        />
      }
      action={action}
      onClose={isWheelComplete ? showWheel : navigation.goBack}
    />
  );
}
