import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, TopBar } from '../../components';
import type { ArticleId } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import { DayCountArticle } from './DayCountArticle';
import { InkArticle } from './InkArticle';
import { KeystonesArticle } from './KeystonesArticle';
import { LivingMayaArticle } from './LivingMayaArticle';

const ARTICLES: Record<ArticleId, () => ReactElement> = {
  inkAndHints: InkArticle,
  keystones: KeystonesArticle,
  dayCount: DayCountArticle,
  livingMaya: LivingMayaArticle,
};

export function ArticlePage({ articleId }: { articleId: ArticleId }): ReactElement {
  const { t } = useTranslation('fieldNotes');
  const navigation = useAppNavigation();
  const Article = ARTICLES[articleId];
  return (
    <Screen
      header={
        <TopBar
          overline={t('title')}
          title={t(`${articleId}.title`)}
          onBack={() => navigation.goBack()}
        />
      }
      contentStyle={styles.content}
      testID="article-screen"
    >
      <Article />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
