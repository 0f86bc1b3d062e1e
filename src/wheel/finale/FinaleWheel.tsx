import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Plate } from '../../components';
import { daySigns } from '../../art/daySigns';
import { goldRamp } from '../../theme';
import { GildingStepView } from '../GildingStepView';
import { Glow } from '../graphic/Glow';
import { getPolarPoint } from '../graphic/polar';
import { Rays, RAYS_INNER_RATIO } from '../graphic/Rays';
import { createWholeViewport } from '../graphic/viewport';
import { TimelineView, TRANSPARENT } from '../timeline/TimelineView';
import type { Timeline } from '../timeline/useTimeline';
import { WheelGraphic } from '../WheelGraphic';
import {
  CLIMAX_START_MS,
  FINALE_DURATION_MS,
  FINALE_STEPS,
  SWEEP_START_MS,
} from './finaleSequence';

const NO_DAYS: readonly number[] = [];
const BURST_DURATION_MS = FINALE_DURATION_MS - CLIMAX_START_MS;

interface FinaleWheelProps {
  size: number;
  timeline: Timeline;
}

/** The twenty day signs fly outward from behind the wheel. */
function SignBurst({ size, timeline }: FinaleWheelProps): ReactElement[] {
  return daySigns.map((sign, index) => {
    const angle = (index * 360) / daySigns.length;
    const start = getPolarPoint(size * 0.38, angle);
    const end = getPolarPoint(size * (index % 2 === 0 ? 1.15 : 0.85), angle + 14);
    return (
      <TimelineView
        key={index}
        timeline={timeline}
        startMs={CLIMAX_START_MS}
        durationMs={BURST_DURATION_MS}
        from={{ translateX: start.x, translateY: start.y, scale: 0.6 }}
        to={{
          translateX: end.x,
          translateY: end.y,
          rotation: index % 2 === 0 ? 40 : -40,
          opacity: 0,
        }}
        style={styles.layer}
      >
        <Plate art={sign} size={size * 0.13} variant="gold" />
      </TimelineView>
    );
  });
}

/** The wheel restores itself from bare stone in one turn, then shines like a sun. */
export function FinaleWheel({ size, timeline }: FinaleWheelProps): ReactElement {
  const viewport = createWholeViewport(size);
  const climax = { timeline, startMs: CLIMAX_START_MS, durationMs: BURST_DURATION_MS };
  const hasBurst = !timeline.isMotionReduced && !timeline.isFinished;

  return (
    <View style={[styles.stage, { width: size, height: size }]} aria-hidden>
      <TimelineView
        timeline={timeline}
        startMs={SWEEP_START_MS}
        durationMs={CLIMAX_START_MS}
        from={TRANSPARENT}
        style={StyleSheet.absoluteFill}
      >
        <Glow size={size} color={goldRamp.dark} opacity={0.8} />
      </TimelineView>
      <TimelineView
        timeline={timeline}
        startMs={CLIMAX_START_MS}
        durationMs={500}
        from={TRANSPARENT}
        style={styles.layer}
      >
        <TimelineView
          {...climax}
          from={{ scale: 1, rotation: -36 }}
          to={{ scale: 0.99 / RAYS_INNER_RATIO }}
        >
          <Rays size={size} />
        </TimelineView>
        {hasBurst && (
          <View style={[StyleSheet.absoluteFill, styles.stage]}>
            <TimelineView
              {...climax}
              to={{ scale: 3, opacity: 0 }}
              style={[styles.ripple, { borderRadius: size / 2 }]}
            />
            <SignBurst size={size} timeline={timeline} />
          </View>
        )}
      </TimelineView>
      <TimelineView
        timeline={timeline}
        startMs={0}
        durationMs={SWEEP_START_MS}
        from={{ opacity: 0, scale: 0.8, translateY: size / 5 }}
      >
        <TimelineView
          timeline={timeline}
          startMs={0}
          durationMs={CLIMAX_START_MS}
          from={{ rotation: 180 }}
        >
          <WheelGraphic size={size} solvedDayIndexes={NO_DAYS} openTrecena={null} />
          {FINALE_STEPS.map((step, index) => (
            <GildingStepView key={index} step={step} viewport={viewport} timeline={timeline} />
          ))}
        </TimelineView>
      </TimelineView>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  layer: { position: 'absolute' },
  ripple: { position: 'absolute', inset: 0, borderWidth: 3, borderColor: goldRamp.light },
});
