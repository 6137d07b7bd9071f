import { parseEmail, parseSignInCode } from './credentials';

test('an email address is accepted with surrounding spaces and in any case', () => {
  expect(parseEmail('\u00a0Claire.Bonnet@Example.ORG ')).toEqual({
    ok: true,
    value: 'claire.bonnet@example.org',
  });
});

test.each(['', 'claire', 'claire@example', 'claire bonnet@example.org'])(
  'the email address %p is refused',
  (text) => {
    expect(parseEmail(text).ok).toBe(false);
  },
);

test.each(['01234567', ' 0123 4567 ', '0123\u00a04567'])('the code %p is accepted', (text) => {
  expect(parseSignInCode(text)).toEqual({ ok: true, value: '01234567' });
});

test.each(['', '1234567', '123456789', '1234567a'])('the code %p is refused', (text) => {
  expect(parseSignInCode(text).ok).toBe(false);
});
