import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArtIcon } from '../../art/ArtIcon';
import { icons } from '../../art/icons';
import { AppText, ListGroup, ListRow } from '../../components';
import { MINUTE_MS } from '../../services/timeUnits';
import { useAppSelector } from '../../state/hooks';
import { useTheme } from '../../theme';
import { INK_PRICES } from '../../wallet/inkRules';
import { selectRefillPlan } from '../../wallet/selectors';
import { InkIllustration } from '../illustrations/InkIllustration';
import { ArticleSection } from './ArticleSection';

const HINTS = [
  { level: 'look', icon: icons.hintLook },
  { level: 'explain', icon: icons.hintExplain },
  { level: 'reveal', icon: icons.hintReveal },
] as const;

export function InkArticle(): ReactElement {
  const { t } = useTranslation('fieldNotes', { keyPrefix: 'inkAndHints' });
  const { colors } = useTheme();
  const { intervalMs, cap } = useAppSelector(selectRefillPlan);
  const refill = { minutes: intervalMs / MINUTE_MS, cap };
  return (
    <>
      <InkIllustration />
      <ArticleSection title={t('thinking.title')} body={t('thinking.body')} />
      <ArticleSection
        title={t('seal.title')}
        body={t('seal.body', { price: INK_PRICES.wrongSeal })}
      />
      <ArticleSection title={t('hints.title')} body={t('hints.body')} />
      <ListGroup>
        {HINTS.map(({ level, icon }) => (
          <ListRow
            key={level}
            leading={<ArtIcon art={icon} size={30} color={colors.ink} />}
            title={`**${t(`${level}.title`)}**`}
            subtitle={t(`${level}.body`)}
            trailing={
              <AppText variant="captionBold" color="ink" maxFontSizeMultiplier={1.3}>
                {t('price', { price: INK_PRICES[level] })}
              </AppText>
            }
          />
        ))}
      </ListGroup>
      <ArticleSection title={t('refill.title')} body={t('refill.body', refill)} />
    </>
  );
}
