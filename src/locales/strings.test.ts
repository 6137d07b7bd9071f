import { createI18n } from './createI18n';
import { englishStrings } from './englishStrings';
import { frenchStrings } from './frenchStrings';

function flattenStrings(strings: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(strings: object): Record<string, string[]> {
  return Object.fromEntries(
    flattenStrings(strings).map(([key, text]) => [key, (text.match(/{{(?!count)\w+/g) ?? []).sort()]),
  );
}

function findFrenchKeys(pattern: RegExp): string[] {
  return flattenStrings(frenchStrings)
    .filter(([, text]) => pattern.test(text))
    .map(([key]) => key);
}

test('has the same placeholders in French and in English', () => {
  expect(listPlaceholders(englishStrings)).toEqual(listPlaceholders(frenchStrings));
});

test('puts a no-break space before French double punctuation', () => {
  expect(findFrenchKeys(/ [?!:;»]|« |\p{L}[?!;]|\p{L}: /u)).toEqual([]);
});

test('uses typographic apostrophes in French', () => {
  expect(findFrenchKeys(/'/)).toEqual([]);
});

test('uses no character that the text font lacks', () => {
  expect(findFrenchKeys(/[\u202f✓]/)).toEqual([]);
});

test.each([
  ['en', 'Yes'],
  ['fr', 'Oui'],
  ['de', 'Oui'],
  [null, 'Oui'],
])('answers a device in %s with "%s"', (languageCode, expectedText) => {
  expect(createI18n(languageCode).t('common.yes')).toBe(expectedText);
});

test('groups the digits of a limit with a no-break space in French', () => {
  expect(createI18n('fr').t('common.textTooLong', { maxLength: 20_000 })).toContain('20\u00a0000 caractères');
});
