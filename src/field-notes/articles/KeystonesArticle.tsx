import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KeystoneIllustration } from '../illustrations/KeystoneIllustration';
import { Provenance } from '../Provenance';
import { ArticleSection } from './ArticleSection';

export function KeystonesArticle(): ReactElement {
  const { t } = useTranslation('fieldNotes', { keyPrefix: 'keystones' });
  return (
    <>
      <KeystoneIllustration />
      <ArticleSection title={t('answers.title')} body={t('answers.body')} />
      <ArticleSection title={t('layers.title')} body={t('layers.body')} />
      <Provenance invented={t('invented')} sources={[]} />
    </>
  );
}
