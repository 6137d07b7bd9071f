import { normalizeSearchText } from './normalizeText';

test.each([
  ['L’Haÿ-les-Roses', 'l hay les roses'],
  [' ŒUILLY\u00a0', 'oeuilly'],
  ['Nguyễn', 'nguyen'],
  ['(15) ?!', '15'],
])('normalises %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
