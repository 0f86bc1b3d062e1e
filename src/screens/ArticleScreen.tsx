import type { ReactElement } from 'react';

import { ArticlePage } from '../field-notes/articles/ArticlePage';
import type { ScreenProps } from '../navigation/routes';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  return <ArticlePage key={route.params.articleId} articleId={route.params.articleId} />;
}
