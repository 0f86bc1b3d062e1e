import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { icons } from '../../art/icons';
import type { PuzzleView } from '../../boards/boardProps';
import { Icon, IconButton } from '../../components';
import type { HintStep } from '../../engine/hints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { MIN_TOUCH_TARGET, spacing, useIsCompact, useIsTextLarge, useTheme } from '../../theme';
import { useAnnouncement } from '../useAnnouncement';
import type { HintOffer } from '../useHintOffers';
import type { PuzzleCommands } from '../usePuzzleCommands';
import {
  CardBody,
  CardCloseButton,
  CardFrame,
  CardPill,
  CardRow,
  CardTitle,
  PageDots,
} from './CardParts';
import { HintPrice } from './HintPrice';

interface ExplainCardProps {
  typeId: string;
  view: PuzzleView;
  step: HintStep;
  pageIndex: number;
  revealOffer: HintOffer;
  commands: PuzzleCommands;
}

/** "Explain the step": one page for each deduction. */
export function ExplainCard({
  typeId,
  view: { HintDiagram },
  step,
  pageIndex,
  revealOffer,
  commands,
}: ExplainCardProps): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isTextLarge = useIsTextLarge();
  const { getText, formatMessage } = usePuzzleText(typeId);
  const { techniqueKey, explanation, diagram } = step.pages[pageIndex];
  const name = getText(`techniques.${techniqueKey}.name`);
  const text = formatMessage(explanation);
  useAnnouncement(`${name}. ${text}`);

  const pageCount = step.pages.length;
  const isLastPage = pageIndex === pageCount - 1;
  const pageLabel = t('hints.page', { page: pageIndex + 1, total: pageCount });
  const hasFooter = pageCount > 1 && !isCompact;
  const hasHeaderPager = pageCount > 1 && isCompact;

  return (
    <CardFrame color="ink" testID="hint-card">
      <View style={styles.header}>
        <Pressable
          accessibilityRole="link"
          accessibilityLabel={t('hints.techniqueLabel', { name })}
          onPress={() => navigation.navigate('Technique', { typeId, techniqueKey })}
          style={({ pressed }) => [styles.technique, pressed && styles.pressed]}
          testID="hint-technique"
        >
          {!isCompact && !isTextLarge && (
            <Icon icon={icons.hintExplain} size={24} color={colors.ink} />
          )}
          <CardTitle color="ink">{name}</CardTitle>
          <Icon icon="chevron-forward" size={14} color={colors.ink} />
        </Pressable>
        {hasHeaderPager && (
          // Wraps to the first page, as the header has no room for a second button.
          <CardPill
            label={`${pageIndex + 1}/${pageCount}`}
            color="ink"
            accessibilityLabel={`${pageLabel}. ${t('hints.nextPage')}`}
            onPress={() => commands.showHintPage((pageIndex + 1) % pageCount)}
            testID="hint-next"
          >
            <Icon
              icon={isLastPage ? 'refresh' : 'arrow-forward'}
              size={14}
              color={colors.onPrimary}
            />
          </CardPill>
        )}
        {!hasHeaderPager && (
          <CardPill
            label={isTextLarge ? undefined : revealOffer.label}
            accessibilityLabel={revealOffer.accessibilityLabel}
            onPress={() => commands.requestHint('reveal')}
            testID="hint-reveal"
          >
            {isTextLarge && <Icon icon={revealOffer.icon} size={22} color={colors.text} />}
            <HintPrice price={revealOffer.price} />
          </CardPill>
        )}
        <CardCloseButton
          accessibilityLabel={t('hints.close')}
          onPress={commands.closeCard}
          testID="hint-close"
        />
      </View>
      <CardBody
        text={text}
        boldColor="ink"
        diagram={
          HintDiagram && diagram !== undefined && <HintDiagram diagram={diagram} typeId={typeId} />
        }
      />
      <View style={hasFooter ? styles.footer : styles.bottomPadding}>
        {hasFooter && (
          <CardRow>
            <PageDots
              pageIndex={pageIndex}
              pageCount={pageCount}
              color="ink"
              accessibilityLabel={pageLabel}
            />
            <IconButton
              icon="arrow-back"
              variant="plain"
              color="ink"
              accessibilityLabel={t('hints.previousPage')}
              isDisabled={pageIndex === 0}
              onPress={() => commands.showHintPage(pageIndex - 1)}
              testID="hint-previous"
            />
            {!isLastPage && (
              <CardPill
                label={t('hints.nextPage')}
                color="ink"
                accessibilityLabel={t('hints.nextPage')}
                onPress={() => commands.showHintPage(pageIndex + 1)}
                testID="hint-next"
              />
            )}
          </CardRow>
        )}
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  technique: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingRight: spacing.xs,
  },
  pressed: { opacity: 0.6 },
  footer: { paddingRight: spacing.sm },
  bottomPadding: { height: spacing.sm + 2 },
});
