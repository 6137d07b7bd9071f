import { checkNewPassphrase } from './passphrase';

test.each([
  ['11 characters', 'a'.repeat(11), true],
  ['12 characters', 'a'.repeat(12), false],
  ['6 emoji, which take 12 UTF-16 units', '🔑'.repeat(6), true],
  ['6 decomposed accented letters', 'e\u0301'.repeat(6), true],
])('with %s, isTooShort follows the number of characters', (_label, passphrase, expected) => {
  expect(checkNewPassphrase(passphrase, passphrase).isTooShort).toBe(expected);
});

test('reports a confirmation that differs by a trailing space', () => {
  expect(checkNewPassphrase('une phrase secrète', 'une phrase secrète ').isMismatched).toBe(true);
});

test('accepts a confirmation whose accent is composed differently', () => {
  expect(checkNewPassphrase('une phrase secrète', 'une phrase secre\u0300te').isMismatched).toBe(false);
});
