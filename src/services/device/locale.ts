import { getLocales } from 'expo-localization';

import type { LocaleService } from './types';

export const localeService: LocaleService = {
  getLanguageCode: () => getLocales()[0].languageCode,
};
