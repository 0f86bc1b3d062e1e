import type { Locale } from './locales';

export type ListType = 'and' | 'or';

const CONJUNCTIONS: Record<Locale, Record<ListType, string>> = {
  en: { and: 'and', or: 'or' },
  de: { and: 'und', or: 'oder' },
  es: { and: 'y', or: 'o' },
  fr: { and: 'et', or: 'ou' },
  bg: { and: 'и', or: 'или' },
};

/** The sound /i/, except in the diphthongs of "hielo" and "hiato". */
const SPANISH_I_SOUND = /^h?[ií](?![aeo])/i;
/** The sound /o/, including numbers read as "ocho…", "ochenta…" and "once". */
const SPANISH_O_SOUND = /^(h?[oó]|8|11(\d{3})*(?!\d))/i;

/** Joins `items` as "1, 2 and 3". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], listType: ListType, locale: Locale): string {
  if (items.length < 2) {
    return items.join('');
  }
  const lastItem = items[items.length - 1];
  const conjunction = getConjunction(listType, locale, lastItem);
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${lastItem}`;
}

function getConjunction(listType: ListType, locale: Locale, nextItem: string): string {
  const unmarkedItem = nextItem.replace(/^\*+/, '');
  if (locale === 'es' && listType === 'and' && SPANISH_I_SOUND.test(unmarkedItem)) {
    return 'e';
  }
  if (locale === 'es' && listType === 'or' && SPANISH_O_SOUND.test(unmarkedItem)) {
    return 'u';
  }
  return CONJUNCTIONS[locale][listType];
}
