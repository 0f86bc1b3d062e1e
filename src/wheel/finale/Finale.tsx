import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Backdrop, Button, Screen } from '../../components';
import { spacing, useIsCompact } from '../../theme';
import { SkipTarget } from '../timeline/SkipTarget';
import { TimelineView, TRANSPARENT } from '../timeline/TimelineView';
import { useTimeline } from '../timeline/useTimeline';
import { DayCounter } from './DayCounter';
import {
  CLIMAX_START_MS,
  FINALE_CUES,
  FINALE_DURATION_MS,
  MESSAGE_START_MS,
} from './finaleSequence';
import { FinaleWheel } from './FinaleWheel';

/** The ending, played once when the last of the 260 days is sealed. Render it in the dark theme. */
export function Finale({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('wheel');
  const { width, height } = useWindowDimensions();
  const isCompact = useIsCompact();
  const timeline = useTimeline({ durationMs: FINALE_DURATION_MS, cues: FINALE_CUES });
  const wheelSize = Math.min(width * 0.8, height * (isCompact ? 0.39 : 0.46));
  const reveal = { timeline, durationMs: 900, from: { opacity: 0, translateY: spacing.md } };

  return (
    <Screen
      testID="wheel-finale"
      isScrollable={false}
      backdrop={
        <TimelineView
          timeline={timeline}
          startMs={CLIMAX_START_MS}
          durationMs={1400}
          from={TRANSPARENT}
          style={StyleSheet.absoluteFill}
        >
          <Backdrop tone="gold" horizonY={height * 0.72} />
        </TimelineView>
      }
      footer={
        <TimelineView {...reveal} startMs={MESSAGE_START_MS + 600}>
          <Button
            label={t('finale.close')}
            accessibilityLabel={t('finale.close')}
            onPress={onClose}
            variant="gold"
            testID="finale-close"
          />
        </TimelineView>
      }
      overlay={<SkipTarget timeline={timeline} />}
    >
      <View style={styles.counter}>
        <DayCounter timeline={timeline} />
        <AppText variant="overline" maxFontSizeMultiplier={1.15} align="center">
          {t('finale.counterCaption')}
        </AppText>
      </View>
      <View style={styles.stage}>
        <FinaleWheel size={wheelSize} timeline={timeline} />
      </View>
      <TimelineView {...reveal} startMs={MESSAGE_START_MS} style={styles.message}>
        <AppText
          variant={isCompact ? 'title' : 'headline'}
          align="center"
          accessibilityRole="header"
        >
          {t('header.complete')}
        </AppText>
        <AppText variant={isCompact ? 'prose' : 'note'} maxFontSizeMultiplier={1.15} align="center">
          {t('finale.message')}
        </AppText>
      </TimelineView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  counter: { zIndex: 1, paddingTop: spacing.sm },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  message: { gap: spacing.xs, paddingBottom: spacing.sm },
});
