import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import type { HapticEffect } from '../services/haptics';
import { useAppDispatch } from '../state/hooks';
import { getGildingDuration, type GildingStep, planGilding } from './gilding';
import { GildingStepView } from './GildingStepView';
import type { Viewport } from './graphic/viewport';
import { useTimeline } from './timeline/useTimeline';
import { type GildingScreen, gildingShown } from './wheelDisplaySlice';
import { WheelGraphic } from './WheelGraphic';

const STEP_HAPTICS: Record<GildingStep['kind'], HapticEffect> = {
  days: 'light',
  trecena: 'medium',
  act: 'heavy',
};

interface GildingAnimationProps {
  steps: readonly GildingStep[];
  viewport: Viewport;
  onFinish: () => void;
}

function GildingAnimation({ steps, viewport, onFinish }: GildingAnimationProps): ReactElement[] {
  const timeline = useTimeline({
    durationMs: getGildingDuration(steps),
    cues: steps.map((step) => ({ timeMs: step.startMs, effect: STEP_HAPTICS[step.kind] })),
    onFinish,
  });
  return steps.map((step, index) => (
    <GildingStepView key={index} step={step} viewport={viewport} timeline={timeline} />
  ));
}

interface GildingWheelProps {
  screen: GildingScreen;
  viewport: Viewport;
  solvedDayIndexes: readonly number[];
  /** The solved days that start as stone and fade to gold while the screen has the focus. */
  pendingDayIndexes: readonly number[];
  openTrecena: number | null;
}

/** The player's wheel, which turns newly solved days, slabs and acts to gold. */
export function GildingWheel({
  screen,
  viewport,
  solvedDayIndexes,
  pendingDayIndexes,
  openTrecena,
}: GildingWheelProps): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const shownDayIndexes = useMemo(
    () => solvedDayIndexes.filter((dayIndex) => !pendingDayIndexes.includes(dayIndex)),
    [solvedDayIndexes, pendingDayIndexes],
  );
  const steps = useMemo(
    () => planGilding(shownDayIndexes, solvedDayIndexes),
    [shownDayIndexes, solvedDayIndexes],
  );

  return (
    <View aria-hidden>
      <WheelGraphic
        viewport={viewport}
        solvedDayIndexes={shownDayIndexes}
        openTrecena={openTrecena}
        testID={`${screen}-graphic`}
      />
      {isFocused && steps.length > 0 && (
        <GildingAnimation
          key={pendingDayIndexes.join()}
          steps={steps}
          viewport={viewport}
          onFinish={() => dispatch(gildingShown({ screen, dayIndexes: pendingDayIndexes }))}
        />
      )}
    </View>
  );
}
