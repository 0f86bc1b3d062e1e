import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Plate } from '../../components';
import type { ArticleId } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ARTICLE_ICONS } from './articleIndex';

export function ArticleRow({ articleId }: { articleId: ArticleId }): ReactElement {
  const { t } = useTranslation('fieldNotes');
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<Plate art={ARTICLE_ICONS[articleId]} size={40} />}
      title={`**${t(`${articleId}.title`)}**`}
      subtitle={t(`${articleId}.summary`)}
      onPress={() => navigation.navigate('Article', { articleId })}
      testID={`article-${articleId}`}
    />
  );
}
