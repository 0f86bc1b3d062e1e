import type { LocaleLoaders } from './locales';

/** The features' namespaces. Each puzzle type brings its own through the registry. */
export const NAMESPACE_LOADERS = {
  common: {
    en: () => require('./locales/en.json'),
    de: () => require('./locales/de.json'),
    es: () => require('./locales/es.json'),
    fr: () => require('./locales/fr.json'),
    bg: () => require('./locales/bg.json'),
  },
  account: {
    en: () => require('../account/locales/en.json'),
    de: () => require('../account/locales/de.json'),
    es: () => require('../account/locales/es.json'),
    fr: () => require('../account/locales/fr.json'),
    bg: () => require('../account/locales/bg.json'),
  },
  backup: {
    en: () => require('../backup/locales/en.json'),
    de: () => require('../backup/locales/de.json'),
    es: () => require('../backup/locales/es.json'),
    fr: () => require('../backup/locales/fr.json'),
    bg: () => require('../backup/locales/bg.json'),
  },
  boards: {
    en: () => require('../boards/locales/en.json'),
    de: () => require('../boards/locales/de.json'),
    es: () => require('../boards/locales/es.json'),
    fr: () => require('../boards/locales/fr.json'),
    bg: () => require('../boards/locales/bg.json'),
  },
  daily: {
    en: () => require('../daily/locales/en.json'),
    de: () => require('../daily/locales/de.json'),
    es: () => require('../daily/locales/es.json'),
    fr: () => require('../daily/locales/fr.json'),
    bg: () => require('../daily/locales/bg.json'),
  },
  fieldNotes: {
    en: () => require('../field-notes/locales/en.json'),
    de: () => require('../field-notes/locales/de.json'),
    es: () => require('../field-notes/locales/es.json'),
    fr: () => require('../field-notes/locales/fr.json'),
    bg: () => require('../field-notes/locales/bg.json'),
  },
  puzzleSession: {
    en: () => require('../puzzle-session/locales/en.json'),
    de: () => require('../puzzle-session/locales/de.json'),
    es: () => require('../puzzle-session/locales/es.json'),
    fr: () => require('../puzzle-session/locales/fr.json'),
    bg: () => require('../puzzle-session/locales/bg.json'),
  },
  reminders: {
    en: () => require('../reminders/locales/en.json'),
    de: () => require('../reminders/locales/de.json'),
    es: () => require('../reminders/locales/es.json'),
    fr: () => require('../reminders/locales/fr.json'),
    bg: () => require('../reminders/locales/bg.json'),
  },
  settings: {
    en: () => require('../settings/locales/en.json'),
    de: () => require('../settings/locales/de.json'),
    es: () => require('../settings/locales/es.json'),
    fr: () => require('../settings/locales/fr.json'),
    bg: () => require('../settings/locales/bg.json'),
  },
  shop: {
    en: () => require('../shop/locales/en.json'),
    de: () => require('../shop/locales/de.json'),
    es: () => require('../shop/locales/es.json'),
    fr: () => require('../shop/locales/fr.json'),
    bg: () => require('../shop/locales/bg.json'),
  },
  wallet: {
    en: () => require('../wallet/locales/en.json'),
    de: () => require('../wallet/locales/de.json'),
    es: () => require('../wallet/locales/es.json'),
    fr: () => require('../wallet/locales/fr.json'),
    bg: () => require('../wallet/locales/bg.json'),
  },
  wheel: {
    en: () => require('../wheel/locales/en.json'),
    de: () => require('../wheel/locales/de.json'),
    es: () => require('../wheel/locales/es.json'),
    fr: () => require('../wheel/locales/fr.json'),
    bg: () => require('../wheel/locales/bg.json'),
  },
} satisfies Record<string, LocaleLoaders>;
