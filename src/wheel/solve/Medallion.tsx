import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { GradientDefs } from '../../art/GradientDefs';
import { useSvgIdPrefix } from '../../art/useSvgIdPrefix';
import type { TzolkinDate } from '../../calendar/tzolkin';
import type { PieceBoards } from '../../puzzle-session/playableLayer';
import { durations, goldRamp, palettes } from '../../theme';
import { Glow } from '../graphic/Glow';
import { createDiagonalGradient, stoneColors } from '../graphic/paints';
import { buildCirclePath, getPolarPoint } from '../graphic/polar';
import { Rays, RAYS_INNER_RATIO } from '../graphic/Rays';
import { TimelineView, TRANSPARENT } from '../timeline/TimelineView';
import type { Timeline } from '../timeline/useTimeline';
import { DayGlyph, GLYPH_HEIGHT } from './DayGlyph';
import { SealedBoard } from './SealedBoard';
import { REVEAL_START_MS, RISE_START_MS } from './solveSequence';

const MEDALLION_UNITS = 272;
/** The board starts at about its size on the Puzzle screen, and ends at that of the day sign. */
const BOARD_SIZE_RATIO = 1.3;
const BOARD_END_SCALE = 0.36;
const BEAD_COUNT = 52;
const BEADS_PATH = Array.from({ length: BEAD_COUNT }, (_, index) =>
  buildCirclePath(getPolarPoint(120, (index * 360) / BEAD_COUNT), 1.7),
).join('');

const DISC_GRADIENTS = [
  createDiagonalGradient('disc', [palettes.dark.surfaceRaised, stoneColors.medallion], 40, 130),
  createDiagonalGradient('ring', [goldRamp.light, goldRamp.main, goldRamp.dark], 60, 130),
];

function Disc({ size }: { size: number }): ReactElement {
  const idPrefix = useSvgIdPrefix();
  return (
    <Svg width={size} height={size} viewBox="-136 -136 272 272">
      <GradientDefs idPrefix={idPrefix} gradients={DISC_GRADIENTS} />
      <Circle r={136} fill={stoneColors.recess} />
      <Circle
        r={131}
        fill={`url(#${idPrefix}disc)`}
        stroke={`url(#${idPrefix}ring)`}
        strokeWidth={3}
      />
      <Path d={BEADS_PATH} fill={stoneColors.edge} />
    </Svg>
  );
}

interface MedallionProps {
  size: number;
  date: TzolkinDate;
  /** Undefined if the bundled content no longer has the daily's variant. */
  boards: PieceBoards | undefined;
  timeline: Timeline;
}

/** The solved board shrinks into the day's stone sign, which then fills with gold from below. */
export function Medallion({ size, date, boards, timeline }: MedallionProps): ReactElement {
  const scale = size / MEDALLION_UNITS;
  const glyph = { date, scale };
  const glyphHeight = GLYPH_HEIGHT * scale;
  const shrink = { timeline, startMs: 0, durationMs: durations.gildShrink };
  const dissolve = { timeline, startMs: shrink.durationMs / 2, durationMs: shrink.durationMs / 2 };
  const rise = { timeline, startMs: RISE_START_MS, durationMs: durations.gildRise };
  const reveal = { timeline, startMs: REVEAL_START_MS, durationMs: durations.enter };

  return (
    <View style={[styles.medallion, { width: size, height: size }]} aria-hidden>
      <TimelineView {...rise} from={TRANSPARENT} style={StyleSheet.absoluteFill}>
        <Glow size={size} color={goldRamp.dark} opacity={0.5} />
      </TimelineView>
      <TimelineView
        {...reveal}
        from={{ opacity: 0, scale: 0.8, rotation: -6 }}
        style={styles.layer}
      >
        <Rays size={(size * 1.02) / RAYS_INNER_RATIO} />
      </TimelineView>
      <View style={styles.layer}>
        <Disc size={size} />
      </View>
      <View style={styles.layer}>
        <DayGlyph {...glyph} material="stone" />
      </View>
      {/* The clip moves up while its content moves down equally, which uncovers the gold in place. */}
      <TimelineView
        {...rise}
        from={{ translateY: glyphHeight }}
        style={[styles.layer, styles.clip]}
      >
        <TimelineView {...rise} from={{ translateY: -glyphHeight }}>
          <DayGlyph {...glyph} material="gold" />
        </TimelineView>
      </TimelineView>
      {boards && !timeline.isFinished && (
        <TimelineView {...shrink} to={{ scale: BOARD_END_SCALE }} style={styles.layer}>
          <TimelineView {...dissolve} to={TRANSPARENT}>
            <SealedBoard boards={boards} size={size * BOARD_SIZE_RATIO} />
          </TimelineView>
        </TimelineView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  layer: { position: 'absolute' },
  clip: { overflow: 'hidden' },
});
