import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '../deviceLocale';

export const expoLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
};
