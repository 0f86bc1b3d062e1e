import { screen } from '@testing-library/react-native';

function countSegments(testID: string): number {
  const path: string = screen.queryByTestId(testID, { includeHiddenElements: true })?.props.d ?? '';
  return path.split('M').length - 1;
}

/** Counts the day segments that the one mounted wheel draws in each state. */
export function countWheelDays(): { gold: number; open: number; locked: number } {
  return {
    gold: countSegments('wheel-gold-days'),
    open: countSegments('wheel-open-days'),
    locked: countSegments('wheel-locked-days'),
  };
}
