import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, TopBar } from '../../components';
import type { ArticleId } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing, WIDE_CONTENT_WIDTH } from '../../theme';
import { ArticleList } from './ArticleList';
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
      // Another article starts at the top of the page.
      key={articleId}
      header={
        <TopBar
          overline={t('title')}
          title={t(`${articleId}.title`)}
          onBack={() => navigation.goBack()}
        />
      }
      maxWidth={WIDE_CONTENT_WIDTH}
      testID="article-screen"
    >
      <View style={styles.article}>
        <Article />
      </View>
      <ArticleList excludedId={articleId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ article: { gap: spacing.lg } });
