import { input as englishInput } from '../../../../src/locales/en/input';
import { verification as englishStrings } from '../../../../src/locales/en/verification';
import { input as frenchInput } from '../../../../src/locales/fr/input';
import { verification as frenchStrings } from '../../../../src/locales/fr/verification';
import type { Language } from '../../../../src/utils/server/contracts';

export const PAGE_STRINGS = { fr: frenchStrings, en: englishStrings };

/** Returns the app's own message for an `errorKey` of `parsePastDate`. */
export function getDateErrorMessage(errorKey: string, language: Language): string {
  const messages = (language === 'en' ? englishInput : frenchInput).date;
  const entry = Object.entries(messages).find(([name]) => errorKey === `input.date.${name}`);
  return entry?.[1] ?? messages.invalidFormat;
}
