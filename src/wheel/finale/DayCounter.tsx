import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { TRECENA_LENGTH } from '../../calendar/tzolkin';
import { AppText, textStyles } from '../../components';
import type { Timeline } from '../timeline/useTimeline';
import { TRECENA_COUNT, TRECENAS } from '../wheelLayout';
import { SWEEP_START_MS, TRECENA_INTERVAL_MS } from './finaleSequence';

const ROW_HEIGHT = textStyles.display.lineHeight;
const DAY_COUNTS = [0, ...TRECENAS].map((trecena) => trecena * TRECENA_LENGTH);

/** Counts up to 260 with the gold, by moving a column of numbers behind a one-row clip. */
export function DayCounter({ timeline }: { timeline: Timeline }): ReactElement {
  const { elapsedMs, isMotionReduced } = timeline;
  const columnStyle = useAnimatedStyle(() => {
    const startedCount = Math.ceil((elapsedMs.get() - SWEEP_START_MS) / TRECENA_INTERVAL_MS);
    const rowIndex = isMotionReduced
      ? TRECENA_COUNT
      : Math.min(TRECENA_COUNT, Math.max(0, startedCount));
    return { transform: [{ translateY: -rowIndex * ROW_HEIGHT }] };
  });
  return (
    <View style={styles.clip} aria-hidden>
      <Animated.View style={[styles.column, columnStyle]}>
        {DAY_COUNTS.map((dayCount) => (
          <AppText
            key={dayCount}
            variant="display"
            color="goldText"
            align="center"
            allowFontScaling={false}
            style={styles.row}
          >
            {dayCount}
          </AppText>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { height: ROW_HEIGHT, alignSelf: 'stretch', overflow: 'hidden' },
  column: { position: 'absolute', left: 0, right: 0 },
  row: { height: ROW_HEIGHT },
});
