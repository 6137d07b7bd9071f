import { execFileSync } from 'node:child_process';

import { insertCacheStatement } from '../../config/disableUrlCache';

const TEMPLATE_SOURCE = execFileSync(
  'tar',
  ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
  { encoding: 'utf8' },
);

test('disables the URL cache before React Native starts in the installed Expo template', () => {
  expect(insertCacheStatement(TEMPLATE_SOURCE)).toMatch(/diskCapacity: 0\).*startReactNative/s);
});

test('changes nothing on a second prebuild', () => {
  const source = insertCacheStatement(TEMPLATE_SOURCE);

  expect(insertCacheStatement(source)).toBe(source);
});

test('fails on a template that it does not recognise', () => {
  expect(() => insertCacheStatement('class AppDelegate {}')).toThrow('Cannot disable the URL cache');
});
