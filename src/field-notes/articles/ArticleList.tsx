import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, SectionHeader } from '../../components';
import type { ArticleId } from '../../navigation/routes';
import { ARTICLE_IDS } from './articleIndex';
import { ArticleRow } from './ArticleRow';

/** A link to each article except `excludedId`, under a section header. */
export function ArticleList({ excludedId }: { excludedId?: ArticleId }): ReactElement {
  const { t } = useTranslation('fieldNotes');
  return (
    <View testID="article-list">
      <SectionHeader title={t('articlesTitle')} />
      <ListGroup>
        {ARTICLE_IDS.filter((articleId) => articleId !== excludedId).map((articleId) => (
          <ArticleRow key={articleId} articleId={articleId} />
        ))}
      </ListGroup>
    </View>
  );
}
