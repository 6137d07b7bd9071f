import fc from 'fast-check';

import { serializeCanonicalJson } from './canonicalJson';

test('sorts keys at every depth and writes no whitespace', () => {
  expect(serializeCanonicalJson({ b: [{ d: 1, c: null }], a: 'é' })).toBe('{"a":"é","b":[{"c":null,"d":1}]}');
});

test('sorts numeric keys as text', () => {
  expect(serializeCanonicalJson({ 2: true, 10: true })).toBe('{"10":true,"2":true}');
});

test('sorts keys by UTF-16 code unit', () => {
  expect(serializeCanonicalJson({ '\ufb33': 1, '😀': 2 })).toBe('{"😀":2,"\ufb33":1}');
});

test.each([undefined, NaN, Infinity])('rejects %s', (value) => {
  expect(() => serializeCanonicalJson(value)).toThrow();
});

test('gives the same string after a round trip through JSON.parse', () => {
  fc.assert(
    fc.property(fc.jsonValue({ stringUnit: 'grapheme' }), (value) => {
      const json = serializeCanonicalJson(value);

      expect(serializeCanonicalJson(JSON.parse(json))).toBe(json);
    }),
    { seed: 8785 },
  );
});
