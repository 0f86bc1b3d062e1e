import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { RichText, stripMarkup } from '../../components';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { spacing, useIsCompact, useTheme } from '../../theme';
import type { WrongSeal } from '../session';
import { useAnnouncement } from '../useAnnouncement';
import type { PuzzleCommands } from '../usePuzzleCommands';
import {
  CARD_MAX_FONT_SCALE,
  CardCloseButton,
  CardFrame,
  CardPill,
  CardRow,
  CardTitle,
} from './CardParts';

const HATCHING_PATH = 'M2 13L13 2M2 22L22 2M3 30L30 3M6 34L34 6M14 34L34 14M23 34L34 23';

interface ErrorCardProps {
  title: string;
  text: string;
  closeButton: ReactNode;
  footer?: ReactNode;
  testID: string;
}

function ErrorCard({ title, text, closeButton, footer, testID }: ErrorCardProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  useAnnouncement(`${title} ${text}`);
  return (
    <CardFrame color="error" testID={testID}>
      <CardRow>
        {!isCompact && (
          <Svg width={40} height={36} viewBox="0 0 40 36" aria-hidden>
            <Rect x={1} y={1} width={34} height={34} rx={7} fill={colors.error} opacity={0.15} />
            <Path d={HATCHING_PATH} stroke={colors.error} strokeWidth={1.8} />
            <Rect
              x={1}
              y={1}
              width={34}
              height={34}
              rx={7}
              fill="none"
              stroke={colors.error}
              strokeWidth={2}
            />
          </Svg>
        )}
        <View style={[styles.texts, !footer && styles.bottomPadding]}>
          <CardTitle>{title}</CardTitle>
          <RichText
            variant="caption"
            color="textMuted"
            boldColor="error"
            maxFontSizeMultiplier={CARD_MAX_FONT_SCALE}
          >
            {text}
          </RichText>
        </View>
        {closeButton}
      </CardRow>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </CardFrame>
  );
}

interface WrongSealCardProps {
  typeId: string;
  wrongSeal: WrongSeal;
  /** The wrong entries that are still shaded. */
  cellCount: number;
  commands: PuzzleCommands;
}

export function WrongSealCard({
  typeId,
  wrongSeal: { brokenRuleKey, inkSpent },
  cellCount,
  commands,
}: WrongSealCardProps): ReactElement {
  const { t } = useTranslation(['puzzleSession', 'common']);
  const { getText } = usePuzzleText(typeId);
  const hasWrongCells = cellCount > 0;
  const fallbackTitle = t(hasWrongCells ? 'wrongSeal.wrongTitle' : 'wrongSeal.unfinishedTitle');
  const body = hasWrongCells
    ? t('wrongSeal.wrongBody', { count: cellCount })
    : t('wrongSeal.unfinishedBody');
  return (
    <ErrorCard
      title={brokenRuleKey ? stripMarkup(getText(`brokenRules.${brokenRuleKey}`)) : fallbackTitle}
      text={inkSpent > 0 ? `${body} **${t('wrongSeal.inkSpent', { ink: inkSpent })}**` : body}
      closeButton={
        <CardCloseButton
          accessibilityLabel={t('close', { ns: 'common' })}
          onPress={commands.closeCard}
          testID="wrong-seal-close"
        />
      }
      testID="wrong-seal-card"
    />
  );
}

/** What every hint level shows on a board with an error. */
export function WrongEntriesCard({
  cellCount,
  commands,
}: Pick<WrongSealCardProps, 'cellCount' | 'commands'>): ReactElement {
  const { t } = useTranslation('puzzleSession');
  return (
    <ErrorCard
      title={t('hints.wrongTitle')}
      text={t('hints.wrongBody', { count: cellCount })}
      closeButton={
        <CardCloseButton
          accessibilityLabel={t('hints.close')}
          onPress={commands.closeCard}
          testID="hint-close"
        />
      }
      footer={
        <CardPill
          label={t('hints.undoToCorrect')}
          accessibilityLabel={t('hints.undoToCorrect')}
          onPress={commands.undoToCorrectPosition}
          testID="hint-undo-to-correct"
        />
      }
      testID="hint-card"
    />
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2, paddingTop: spacing.sm, marginRight: -spacing.sm },
  bottomPadding: { paddingBottom: spacing.sm },
  footer: { paddingRight: spacing.md, paddingBottom: 2 },
});
