import type { Art } from '../../art/art';
import { daySigns } from '../../art/daySigns';
import { icons } from '../../art/icons';
import type { ArticleId } from '../../navigation/routes';

/** The index of Chuwen, which is B’atz’ in K’iche’. */
export const CHUWEN_SIGN_INDEX = 10;

/** In the order in which Field Notes lists the articles. */
export const ARTICLE_ICONS: Record<ArticleId, Art> = {
  inkAndHints: icons.inkwell,
  keystones: icons.keystone,
  dayCount: icons.dailySun,
  livingMaya: daySigns[CHUWEN_SIGN_INDEX],
};

export const ARTICLE_IDS = Object.keys(ARTICLE_ICONS) as ArticleId[];
