import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText, ListGroup, Screen, TopBar } from '../components';
import { ArticleList } from '../field-notes/articles/ArticleList';
import { Codex } from '../field-notes/Codex';
import { groupTypesByFamily } from '../field-notes/families';
import { FamilySection } from '../field-notes/FamilySection';
import { HorizonSection } from '../field-notes/HorizonSection';
import { useContentWidth } from '../field-notes/useContentWidth';
import type { ScreenProps } from '../navigation/routes';
import { selectMetTypeIds } from '../progress/selectors';
import type { PuzzleFamily } from '../puzzles/puzzleType';
import { PUZZLE_TYPES } from '../puzzles/registry';
import { useAppSelector } from '../state/hooks';
import { spacing, useIsCompact, WIDE_CONTENT_WIDTH } from '../theme';

const MIN_HORIZON_Y = 210;
/** The skyline's height grows with the window's width. */
const HORIZON_WIDTH_RATIO = 0.46;
/** The height of the codex and of a collapsed row, on a compact screen. */
const COMPACT_CODEX_HEIGHT = 150;
const ROW_HEIGHT = 55;

export function FieldNotesScreen({ navigation }: ScreenProps<'FieldNotes'>): ReactElement {
  const { t } = useTranslation('fieldNotes');
  const contentWidth = useContentWidth(WIDE_CONTENT_WIDTH);
  const { width } = useWindowDimensions();
  const isCompact = useIsCompact();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const metTypeIds = useAppSelector(selectMetTypeIds);
  const entries = groupTypesByFamily(PUZZLE_TYPES, metTypeIds);
  const [expandedFamily, setExpandedFamily] = useState<PuzzleFamily | undefined>(
    () => (entries.find(({ metCount }) => metCount > 0) ?? entries[0]).family,
  );

  /** Expands `family`. On a compact screen its plates would be out of view, so it also scrolls. */
  function expandFamily(family: PuzzleFamily): void {
    setExpandedFamily(family);
    if (!isCompact) return;
    const rowIndex = entries.findIndex((entry) => entry.family === family);
    scrollRef.current?.scrollTo({
      y: COMPACT_CODEX_HEIGHT + rowIndex * ROW_HEIGHT,
      animated: !isMotionReduced,
    });
  }

  return (
    <Screen
      header={<TopBar title={t('title')} onBack={() => navigation.goBack()} />}
      contentStyle={styles.content}
      maxWidth={WIDE_CONTENT_WIDTH}
      scrollRef={scrollRef}
      testID="field-notes-screen"
    >
      <HorizonSection horizonY={Math.max(MIN_HORIZON_Y, width * HORIZON_WIDTH_RATIO)}>
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.subtitle}
        >
          {t('subtitle', { met: metTypeIds.length, total: PUZZLE_TYPES.length })}
        </AppText>
        <Codex
          entries={entries}
          maxWidth={contentWidth}
          selectedFamily={expandedFamily}
          onSelect={expandFamily}
        />
      </HorizonSection>
      <ListGroup style={styles.families}>
        {entries.map((entry) => {
          const isExpanded = entry.family === expandedFamily;
          return (
            <FamilySection
              key={entry.family}
              entry={entry}
              metTypeIds={metTypeIds}
              isExpanded={isExpanded}
              onToggle={() =>
                isExpanded ? setExpandedFamily(undefined) : expandFamily(entry.family)
              }
            />
          );
        })}
      </ListGroup>
      <ArticleList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  subtitle: { marginBottom: spacing.md },
  families: { marginTop: spacing.lg },
});
