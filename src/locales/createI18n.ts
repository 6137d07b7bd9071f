// Hermes has no Intl.PluralRules, which i18next needs to print "0 dossier".
import 'intl-pluralrules';

import { createInstance, type i18n, type ParseKeys } from 'i18next';

import { englishStrings } from './englishStrings';
import { frenchStrings } from './frenchStrings';

export type LocaleKey = ParseKeys;

/** English when the device is in English, French otherwise. */
export function createI18n(languageCode: string | null): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageCode === 'en' ? 'en' : 'fr',
    resources: { fr: { translation: frenchStrings }, en: { translation: englishStrings } },
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  // French groups digits with U+202F, which the text font lacks.
  instance.services.formatter?.add('grouped', (value: number, language) =>
    value.toLocaleString(language).replaceAll('\u202f', '\u00a0'),
  );
  return instance;
}
