import type { IconSource } from '../components';
import type { DocumentId } from '../navigation/routes';
import type english from './locales/en.json';

type SectionKey = keyof typeof english.sections;

interface DocumentLayout {
  icon: IconSource;
  sections: readonly SectionKey[];
}

export const DOCUMENT_IDS: readonly DocumentId[] = ['privacy', 'terms', 'credits'];

/** The sections of each page. Privacy must change whenever the app stores or sends something new. */
export const DOCUMENTS: Record<DocumentId, DocumentLayout> = {
  privacy: {
    icon: 'lock-closed-outline',
    sections: ['onDevice', 'withoutAccount', 'withAccount', 'storeAndAds', 'deletion'],
  },
  terms: {
    icon: 'document-text-outline',
    sections: ['playing', 'inkAndLantern', 'subscription', 'restoring', 'availability'],
  },
  credits: {
    icon: 'ribbon-outline',
    sections: ['maya', 'sources', 'art', 'fonts', 'wordList', 'software', 'translations'],
  },
};
