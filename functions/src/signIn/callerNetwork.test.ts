import { getCallerNetwork } from './callerNetwork';

test('returns an IPv4 address unchanged', () => {
  expect(getCallerNetwork('192.0.2.7')).toBe('192.0.2.7');
});

test('ignores the entries that the caller supplied', () => {
  expect(getCallerNetwork('198.51.100.1, 198.51.100.2, 192.0.2.7')).toBe('192.0.2.7');
});

test.each([
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2::1'],
  ['2001:db8::a:b:c:d', '2001:db8::1'],
])('groups %s and %s, which share a /64 prefix', (firstAddress, secondAddress) => {
  expect(getCallerNetwork(firstAddress)).toBe(getCallerNetwork(secondAddress));
});

test('separates two /64 prefixes', () => {
  expect(getCallerNetwork('2001:db8:1:2::1')).not.toBe(getCallerNetwork('2001:db8:1:3::1'));
});

test('groups all requests without the header', () => {
  expect(getCallerNetwork(undefined)).toBe('');
});
