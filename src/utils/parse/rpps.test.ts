import { hasValidRppsCheckDigit, parseRpps } from './rpps';

test.each(['99700123458', ' 997 001\u00a0234 58 ', '997.001-234.58', '8 99700123458'])('reads %j', (text) => {
  expect(parseRpps(text)).toEqual({ ok: true, value: '99700123458' });
});

test.each([
  ['9970012345', 'invalidLength'],
  ['199700123458', 'invalidLength'],
  ['997OO123458', 'invalidCharacter'],
])('refuses %j as %s', (text, cause) => {
  expect(parseRpps(text)).toEqual({ ok: false, errorKey: `input.rpps.${cause}` });
});

test('accepts a number whose check digit fails', () => {
  expect(parseRpps('99700123451').ok).toBe(true);
});

test('accepts exactly one Luhn check digit', () => {
  const numbers = [...'0123456789'].map((digit) => `7992739871${digit}`);

  expect(numbers.filter(hasValidRppsCheckDigit)).toEqual(['79927398713']);
});
