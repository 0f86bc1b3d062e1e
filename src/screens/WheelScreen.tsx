import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TZOLKIN_LENGTH } from '../calendar/tzolkin';
import { selectSolvedDayIndexes } from '../progress/selectors';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { ThemeProvider } from '../theme';
import { Finale } from '../wheel/finale/Finale';
import { WheelHome } from '../wheel/home/WheelHome';
import { gildingShown, selectPendingDayIndexes } from '../wheel/wheelDisplaySlice';

export function WheelScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isComplete = useAppSelector(selectSolvedDayIndexes).length === TZOLKIN_LENGTH;
  const dayIndexes = useAppSelector((state) => selectPendingDayIndexes(state, 'wheel'));

  const isFinaleDue = isComplete && dayIndexes.length > 0;
  if (!isFinaleDue) return <WheelHome />;
  // The finale plays from mount, so it waits until the player is looking.
  if (!isFocused) return null;
  return (
    <ThemeProvider scheme="dark">
      <Finale onClose={() => dispatch(gildingShown({ screen: 'wheel', dayIndexes }))} />
    </ThemeProvider>
  );
}
