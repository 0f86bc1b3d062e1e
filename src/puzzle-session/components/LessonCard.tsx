import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components';
import { getPuzzleType } from '../../puzzles/registry';
import { usePuzzleText } from '../../puzzles/usePuzzleText';
import { useAppDispatch } from '../../state/hooks';
import { spacing, useIsCompact } from '../../theme';
import type { LessonGuidance } from '../guidance';
import { advanceLesson, endLesson } from '../lesson';
import { GUIDED_STEP_COUNT } from '../lessonRules';
import type { PlayableLayer } from '../playableLayer';
import type { PuzzleSource } from '../puzzleSource';
import { useAnnouncement } from '../useAnnouncement';
import { CardBody, CardFrame, CardPill, CardRow, CardTitle, PageDots } from './CardParts';

interface IntroPage {
  title: string;
  body: string;
}

interface LessonPage extends IntroPage {
  pageIndex: number;
  nextLabel: string;
}

function useLessonPage(
  { typeId, givens }: PlayableLayer,
  { lesson, step, hasUnrelatedError }: LessonGuidance,
  introPages: readonly IntroPage[],
): LessonPage {
  const { t } = useTranslation('puzzleSession');
  const { getText, formatMessage } = usePuzzleText(typeId);

  if (lesson.phase === 'intro') {
    // An update can shorten the introduction of a saved lesson.
    const pageIndex = Math.min(lesson.index, introPages.length - 1);
    return { ...introPages[pageIndex], pageIndex, nextLabel: t('lesson.next') };
  }
  if (lesson.phase === 'closing' || !step) {
    return {
      title: t('lesson.closingTitle'),
      body: t('lesson.closingBody'),
      pageIndex: introPages.length + GUIDED_STEP_COUNT,
      nextLabel: t('lesson.finish'),
    };
  }
  const pageIndex = introPages.length + lesson.index;
  if (hasUnrelatedError) {
    return {
      title: t('lesson.wrongTitle'),
      body: t('lesson.wrongBody'),
      pageIndex,
      nextLabel: t('lesson.takeBack'),
    };
  }
  const action = getPuzzleType(typeId).loadLogic().getLessonAction(givens, step.placements);
  const messages = [...step.pages.map(({ explanation }) => explanation), action];
  return {
    title: getText(`techniques.${step.pages[step.pages.length - 1].techniqueKey}.name`),
    body: messages.map(formatMessage).join(' '),
    pageIndex,
    nextLabel: t('lesson.showMe'),
  };
}

interface LessonCardProps {
  source: PuzzleSource;
  layer: PlayableLayer;
  guidance: LessonGuidance;
}

export function LessonCard({ source, layer, guidance }: LessonCardProps): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const introPages = usePuzzleText(layer.typeId).getList<IntroPage>('lesson.pages');
  const { title, body, pageIndex, nextLabel } = useLessonPage(layer, guidance, introPages);
  const pageCount = introPages.length + GUIDED_STEP_COUNT + 1;
  useAnnouncement(`${title}. ${body}`);

  return (
    <CardFrame color="primary" testID="lesson-card">
      <View style={isCompact ? styles.compactTitle : styles.title}>
        <CardTitle>{title}</CardTitle>
      </View>
      <CardBody text={body} boldColor="primary" />
      <View style={styles.footer}>
        <CardRow>
          <PageDots
            pageIndex={pageIndex}
            pageCount={pageCount}
            color="primary"
            accessibilityLabel={t('lesson.progress', { step: pageIndex + 1, total: pageCount })}
          />
          {guidance.lesson.phase !== 'closing' && (
            <TextButton
              label={t('lesson.skip')}
              accessibilityLabel={t('lesson.skipLabel')}
              color="textMuted"
              size="small"
              onPress={() => dispatch(endLesson(source))}
              testID="lesson-skip"
            />
          )}
          <CardPill
            label={nextLabel}
            accessibilityLabel={nextLabel}
            // On a guided step the main action is on the board.
            color={guidance.step && !guidance.hasUnrelatedError ? undefined : 'primary'}
            onPress={() => dispatch(advanceLesson(source, introPages.length))}
            testID="lesson-next"
          />
        </CardRow>
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 10, paddingBottom: spacing.xs, paddingRight: spacing.sm },
  compactTitle: { paddingTop: 6, paddingRight: spacing.sm },
  footer: { paddingRight: spacing.sm },
});
