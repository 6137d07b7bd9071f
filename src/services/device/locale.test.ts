import { localeService } from './locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }, { languageCode: 'fr' }],
}));

test('returns the first preferred language', () => {
  expect(localeService.getLanguageCode()).toBe('en');
});
