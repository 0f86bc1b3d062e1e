import { memo, type ReactElement } from 'react';

import { durations } from '../theme';
import type { GildingStep } from './gilding';
import { GoldLayer } from './graphic/GoldLayer';
import { getSectorBounds } from './graphic/polar';
import { intersectBounds, type Viewport } from './graphic/viewport';
import { ViewportSvg } from './graphic/ViewportSvg';
import { TimelineView, TRANSPARENT } from './timeline/TimelineView';
import type { Timeline } from './timeline/useTimeline';

const BOUNDS_PADDING = 3;

interface GildingStepViewProps {
  step: GildingStep;
  viewport: Viewport;
  timeline: Timeline;
}

/** Fades in the gold of `step` over a wheel. Its canvas is cropped, to keep the bitmap small. */
export const GildingStepView = memo(function GildingStepView({
  step,
  viewport,
  timeline,
}: GildingStepViewProps): ReactElement | null {
  const { bounds: visibleBounds, rotation, scale } = viewport;
  const bounds = intersectBounds(
    getSectorBounds(step.sector, rotation, BOUNDS_PADDING),
    visibleBounds,
  );
  if (!bounds) return null;

  const left = (bounds.x - visibleBounds.x) * scale;
  const top = (bounds.y - visibleBounds.y) * scale;
  return (
    <TimelineView
      timeline={timeline}
      startMs={step.startMs}
      durationMs={durations.gildFade}
      from={TRANSPARENT}
      style={{ position: 'absolute', left, top }}
    >
      <ViewportSvg viewport={{ ...viewport, bounds }}>
        <GoldLayer gilded={step.parts} />
      </ViewportSvg>
    </TimelineView>
  );
});
