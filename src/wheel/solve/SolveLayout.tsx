import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';

import { showDueInterstitial } from '../../ads/interstitial';
import { getTzolkinDate } from '../../calendar/tzolkin';
import { AppText, Backdrop, Button, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { PuzzleSource } from '../../puzzle-session/puzzleSource';
import { selectSolvedBoards } from '../../puzzle-session/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { durations, spacing, useIsCompact } from '../../theme';
import { getDayName } from '../dayNames';
import { FloatingButton } from '../FloatingButton';
import { RAYS_INNER_RATIO } from '../graphic/Rays';
import { SkipTarget } from '../timeline/SkipTarget';
import { TimelineView } from '../timeline/TimelineView';
import { useTimeline } from '../timeline/useTimeline';
import { Medallion } from './Medallion';
import { SolveNote } from './SolveNote';
import { REVEAL_START_MS, SOLVE_CUES, SOLVE_DURATION_MS } from './solveSequence';

/** Runs `onLeave` and then a due interstitial before any navigation, system back included. */
function useInterstitialOnLeave(onLeave: () => void): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isLeaving = useRef(false);
  usePreventRemove(true, async ({ data }) => {
    if (isLeaving.current) return;
    isLeaving.current = true;
    onLeave();
    await dispatch(showDueInterstitial());
    navigation.dispatch(data.action);
  });
}

interface SolveLayoutProps {
  source: PuzzleSource;
  /** The position in the Tzolk'in of the day to show. */
  dayIndex: number;
  typeId: string;
  overline: string;
  progress: ReactNode;
  action: { label: string; onPress: () => void };
  onClose: () => void;
}

/** The gilding of a day sign, and what follows it. Render it in the dark theme. */
export function SolveLayout({
  source,
  dayIndex,
  typeId,
  overline,
  progress,
  action,
  onClose,
}: SolveLayoutProps): ReactElement {
  const { t } = useTranslation('common');
  const { width, height } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const isCompact = useIsCompact();
  const boards = useAppSelector((state) => selectSolvedBoards(state, source), shallowEqual);
  const timeline = useTimeline({ durationMs: SOLVE_DURATION_MS, cues: SOLVE_CUES });
  useInterstitialOnLeave(timeline.skip);

  const medallionSize = Math.round(Math.min(width * 0.7, height * (isCompact ? 0.27 : 0.322)));
  const [stageHeight, setStageHeight] = useState(height / 2);
  const reveal = {
    timeline,
    startMs: REVEAL_START_MS,
    durationMs: durations.enter,
    from: { opacity: 0, translateY: spacing.sm },
  };

  return (
    <Screen
      testID="solve-screen"
      backdrop={<Backdrop tone="gold" horizonY={topInset + stageHeight + (isCompact ? 36 : 56)} />}
      contentStyle={styles.content}
      footer={
        <TimelineView {...reveal}>
          <Button {...action} accessibilityLabel={action.label} testID="solve-next" />
        </TimelineView>
      }
      overlay={
        <>
          <FloatingButton
            icon="close"
            accessibilityLabel={t('close')}
            onPress={onClose}
            testID="solve-close"
          />
          <SkipTarget timeline={timeline} />
        </>
      }
    >
      <View
        style={[styles.stage, { minHeight: medallionSize / RAYS_INNER_RATIO }]}
        onLayout={({ nativeEvent }) => setStageHeight(nativeEvent.layout.height)}
      >
        <Medallion
          size={medallionSize}
          date={getTzolkinDate(dayIndex)}
          boards={boards}
          timeline={timeline}
        />
      </View>
      <TimelineView {...reveal}>
        <View accessible accessibilityRole="header">
          <AppText variant="overline" color="goldText" align="center">
            {overline}
          </AppText>
          <AppText variant={isCompact ? 'headline' : 'display'} align="center">
            {getDayName(dayIndex)}
          </AppText>
        </View>
        <SolveNote typeId={typeId} />
        <View style={isCompact ? styles.compactProgress : styles.progress}>{progress}</View>
      </TimelineView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.xs },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  progress: { paddingVertical: spacing.md },
  compactProgress: { paddingBottom: spacing.xs },
});
