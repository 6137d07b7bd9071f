import fc from 'fast-check';

import { parseSocialSecurityNumber } from './socialSecurityNumber';

function appendKey(number: string, digits = number): string {
  return number + String(97n - (BigInt(digits) % 97n)).padStart(2, '0');
}

test.each(['2 34 03 15 014 123', '2.34.03.15.014.123', '2-34-03\u201115\u00a0014\u202f123'])(
  'reads %j',
  (text) => {
    expect(parseSocialSecurityNumber(text)).toEqual({ ok: true, value: '2340315014123' });
  },
);

test.each([
  ['an ordinary number', appendKey('2340315014123')],
  ['department 2A', appendKey('134032A004123', '1340319004123')],
  ['department 2B', appendKey('134032B033123', '1340318033123')],
  ['an unknown month', appendKey('1349999352123')],
  ['a provisional number', appendKey('8342099352123')],
])('accepts %s with its key, in any case', (_, value) => {
  expect(parseSocialSecurityNumber(value.toLowerCase())).toEqual({ ok: true, value });
});

test.each([
  ['23403150141230', 'invalidLength'],
  ['5340315014123', 'invalidFormat'],
  ['234032C014123', 'invalidFormat'],
  ['234031501412300', 'wrongKey'],
])('refuses %j as %s', (text, cause) => {
  expect(parseSocialSecurityNumber(text)).toEqual({
    ok: false,
    errorKey: `input.socialSecurityNumber.${cause}`,
  });
});

test('refuses any number with one mistyped digit', () => {
  const property = fc.property(
    fc.stringMatching(/^[12]\d{12}$/),
    fc.nat(14),
    fc.integer({ min: 1, max: 9 }),
    (number, index, increment) => {
      const digits = [...appendKey(number)].map(Number);
      const mistypedDigits = digits.map((digit, position) =>
        position === index ? (digit + increment) % 10 : digit,
      );
      expect(parseSocialSecurityNumber(mistypedDigits.join('')).ok).toBe(false);
    },
  );

  fc.assert(property, { seed: 1 });
});
