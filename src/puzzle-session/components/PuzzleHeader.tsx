import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Art } from '../../art/art';
import { daySigns } from '../../art/daySigns';
import { icons } from '../../art/icons';
import { formatTzolkinDate, getTzolkinDate } from '../../calendar/tzolkin';
import { AppText, Icon, IconButton, TextButton, TopBar } from '../../components';
import { formatDate } from '../../i18n/format';
import { useLocale } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getPiece } from '../../puzzles/content';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { spacing, useIsCompact, useTheme } from '../../theme';
import { InkMeter } from '../../wallet/InkMeter';
import { LanternCountdown } from '../../wallet/LanternCountdown';
import type { PuzzleSource } from '../puzzleSource';

const MAX_FONT_SCALE = 1.2;

interface HeaderProps {
  source: PuzzleSource;
  typeId: string;
}

interface SourceLabels {
  icon: Art;
  title: string;
  caption: string;
  /** Both in one line, for the compact top bar. */
  shortCaption: string;
}

function useSourceLabels(source: PuzzleSource): SourceLabels {
  const { t } = useTranslation('puzzleSession');
  const locale = useLocale();
  if (source.kind === 'daily') {
    const caption = formatDate(source.date, locale, 'dayMonth');
    return { icon: icons.dailySun, title: t('header.daily'), caption, shortCaption: caption };
  }
  const { isPractice, isKeystone } = getPiece(source.dayIndex);
  const date = getTzolkinDate(source.dayIndex);
  const title = formatTzolkinDate(date);
  const day = source.dayIndex + 1;
  let caption = t('header.day', { day });
  const shortCaption = `${title} · ${caption}`;
  if (isPractice) caption = t('header.practiceDay', { day });
  if (isKeystone) caption = t('header.keystoneDay', { day });
  return { icon: daySigns[date.signIndex], title, caption, shortCaption };
}

/** The day and the Ink meter. On a compact screen it also holds the name and the field notes. */
export const PuzzleTopBar = memo(function PuzzleTopBar({
  source,
  typeId,
}: HeaderProps): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const name = usePuzzleText(typeId).getText('name');
  const { icon, title, caption, shortCaption } = useSourceLabels(source);

  return (
    <TopBar
      onBack={() => navigation.goBack()}
      trailing={<InkMeter onPress={() => navigation.navigate('Shop')} />}
    >
      <View style={styles.row}>
        {!isCompact && <Icon icon={icon} size={38} color={colors.text} />}
        <View accessible accessibilityRole="header" style={styles.fill}>
          <AppText
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1}
            style={isCompact ? styles.compactName : styles.dayName}
          >
            {isCompact ? name : title}
          </AppText>
          <AppText
            variant="small"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {isCompact ? shortCaption : caption}
          </AppText>
        </View>
        {isCompact && (
          <IconButton
            icon={icons.fieldNotes}
            variant="plain"
            color="primary"
            accessibilityLabel={t('header.fieldNotesLabel', { name })}
            onPress={() => navigation.navigate('PuzzleGuide', { typeId })}
            style={styles.compactLink}
            testID="field-notes-link"
          />
        )}
      </View>
    </TopBar>
  );
});

interface PuzzleTitleProps {
  typeId: string;
  isSummaryVisible: boolean;
}

/** The name, the field notes link, the rule in one line and the Lantern countdown. */
export const PuzzleTitle = memo(function PuzzleTitle({
  typeId,
  isSummaryVisible,
}: PuzzleTitleProps): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const { getText } = usePuzzleText(typeId);
  const name = getText('name');

  return (
    <View style={styles.title}>
      {!isCompact && (
        <View style={[styles.row, styles.nameRow]}>
          <AppText
            variant="title"
            accessibilityRole="header"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.fill}
          >
            {name}
          </AppText>
          <TextButton
            label={t('header.fieldNotes')}
            accessibilityLabel={t('header.fieldNotesLabel', { name })}
            icon={icons.fieldNotes}
            size="small"
            onPress={() => navigation.navigate('PuzzleGuide', { typeId })}
            style={styles.link}
            testID="field-notes-link"
          />
        </View>
      )}
      <View style={[styles.row, styles.summaryRow]}>
        {isSummaryVisible && (
          <AppText
            variant={isCompact ? 'small' : 'caption'}
            color="textMuted"
            align={isCompact ? 'center' : 'left'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.fill}
          >
            {getText('summary')}
          </AppText>
        )}
        <LanternCountdown />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  dayName: { fontSize: 17, lineHeight: 21 },
  compactName: { fontSize: 16, lineHeight: 17 },
  compactLink: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  // The link's 44 pt target overlaps the line below it.
  nameRow: { marginBottom: -spacing.xs - 2 },
  link: { maxWidth: '45%' },
  summaryRow: { justifyContent: 'flex-end', pointerEvents: 'none' },
});
