import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, IconButton, RichText } from '../../components';
import type { HintPage } from '../../engine/hints';
import { useAnnouncement } from '../../puzzle-session/useAnnouncement';
import { getPuzzleType } from '../../puzzles/registry';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { createThemedStyles, spacing, useIsCompact, useIsTextLarge, useIsWide } from '../../theme';

interface StepCardProps {
  typeId: string;
  /** Undefined on the frame that shows a technique's outcome. */
  page: HintPage | undefined;
  index: number;
  stepCount: number;
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

/** One deduction in words. The buttons come first, so they stay in place as the text changes. */
export function StepCard({
  typeId,
  page,
  index,
  stepCount,
  onPrevious,
  onNext,
}: StepCardProps): ReactElement {
  const { t } = useTranslation('fieldNotes');
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isWide = useIsWide();
  const isDiagramBelow = useIsTextLarge() || isCompact;
  const text = usePuzzleText(typeId);
  const { HintDiagram } = getPuzzleType(typeId).loadView();
  const title = page
    ? text.getText(`techniques.${page.techniqueKey}.name`)
    : t('technique.resultTitle');
  const explanation = page ? text.formatMessage(page.explanation) : t('technique.result');
  useAnnouncement(`${title}. ${explanation}`);

  return (
    <Card borderColor="ink" style={isCompact ? styles.compactCard : styles.card}>
      <View style={styles.controls}>
        <IconButton
          icon="arrow-back"
          accessibilityLabel={t('walkthrough.previous')}
          isDisabled={!onPrevious}
          onPress={() => onPrevious?.()}
          testID="previous-step"
        />
        <View style={styles.fill}>
          <AppText variant="overline" color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
            {t('walkthrough.position', { step: index + 1, total: stepCount })}
          </AppText>
          <AppText
            variant={isCompact ? 'bodyBold' : 'heading'}
            maxFontSizeMultiplier={1.3}
            color="ink"
            align="center"
          >
            {title}
          </AppText>
        </View>
        <IconButton
          icon="arrow-forward"
          accessibilityLabel={t('walkthrough.next')}
          isDisabled={!onNext}
          onPress={() => onNext?.()}
          testID="next-step"
        />
      </View>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${(100 * (index + 1)) / stepCount}%` }]} />
      </View>
      <View style={[styles.explanation, isDiagramBelow && styles.stackedExplanation]}>
        <RichText
          variant={isWide ? 'bodyLarge' : 'body'}
          style={isDiagramBelow ? styles.stackedText : styles.fill}
          testID="step-explanation"
        >
          {explanation}
        </RichText>
        {HintDiagram && page?.diagram !== undefined && (
          <HintDiagram typeId={typeId} diagram={page.diagram} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm + 2 },
  compactCard: { gap: spacing.sm - 2, paddingVertical: spacing.sm + 2 },
  controls: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  fill: { flex: 1 },
  track: { height: 3, borderRadius: 2, backgroundColor: colors.border, overflow: 'hidden' },
  progress: { height: 3, backgroundColor: colors.ink },
  explanation: { minHeight: 42, flexDirection: 'row', gap: spacing.sm },
  stackedExplanation: { flexDirection: 'column', alignItems: 'center' },
  stackedText: { alignSelf: 'stretch' },
}));
