import { sanitizeText } from './sanitizeText';

test('keeps everything that can be typed', () => {
  const text = ' L’Haÿ\u00a0<b>&\t👩‍⚕️\r\nNguyễn ';

  expect(sanitizeText(text)).toBe(text);
});

test('removes control characters and unpaired surrogates', () => {
  expect(sanitizeText('a\u0000b\ud83dc\ude00')).toBe('abc');
});
