import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Columns, ListGroup, Screen, SectionHeader, TopBar } from '../components';
import { ArticlePage } from '../field-notes/articles/ArticlePage';
import { ArticleRow } from '../field-notes/articles/ArticleRow';
import { FieldNoteCard } from '../field-notes/guide/FieldNoteCard';
import { RuleList } from '../field-notes/guide/RuleList';
import { SolvedExample } from '../field-notes/guide/SolvedExample';
import { TechniquePreview } from '../field-notes/guide/TechniquePreview';
import type { ScreenProps } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { KEYSTONE_TYPE_ID } from '../puzzles/keystone';
import { getPuzzleType } from '../puzzles/registry';
import { usePuzzleText } from '../puzzles/usePuzzleText';
import { spacing, useIsWide, WIDE_CONTENT_WIDTH } from '../theme';

function TypeGuide({ typeId }: { typeId: string }): ReactElement {
  const { t } = useTranslation('fieldNotes');
  const navigation = useAppNavigation();
  const text = usePuzzleText(typeId);
  const isWide = useIsWide();
  const family = t(`families.${getPuzzleType(typeId).family}`);
  return (
    <Screen
      header={
        <TopBar overline={family} title={text.getText('name')} onBack={() => navigation.goBack()} />
      }
      maxWidth={WIDE_CONTENT_WIDTH}
      testID="puzzle-guide-screen"
    >
      <SolvedExample typeId={typeId} />
      <Columns>
        <>
          <SectionHeader title={t('guide.rules')} />
          <RuleList typeId={typeId} />
        </>
        <>
          <SectionHeader title={t('guide.techniques')} />
          <TechniquePreview typeId={typeId} />
        </>
      </Columns>
      <SectionHeader title={t('guide.fieldNote')} style={!isWide && styles.noteHeader} />
      <FieldNoteCard typeId={typeId} />
      <ListGroup style={styles.related}>
        <ArticleRow articleId="inkAndHints" />
      </ListGroup>
    </Screen>
  );
}

export function PuzzleGuideScreen({ route }: ScreenProps<'PuzzleGuide'>): ReactElement {
  const { typeId } = route.params;
  if (typeId === KEYSTONE_TYPE_ID) return <ArticlePage articleId="keystones" />;
  return <TypeGuide key={typeId} typeId={typeId} />;
}

const styles = StyleSheet.create({
  noteHeader: { marginTop: spacing.sm },
  related: { marginTop: spacing.lg },
});
