import type { ReactElement } from 'react';

import type { ScreenProps } from '../navigation/routes';
import { ThemeProvider } from '../theme';
import { DailySolve } from '../wheel/solve/DailySolve';
import { WheelSolve } from '../wheel/solve/WheelSolve';

export function SolveScreen({ route }: ScreenProps<'Solve'>): ReactElement {
  const { source } = route.params;
  return (
    <ThemeProvider scheme="dark">
      {source.kind === 'wheel' ? (
        <WheelSolve dayIndex={source.dayIndex} />
      ) : (
        <DailySolve date={source.date} />
      )}
    </ThemeProvider>
  );
}
