import { LOGINS } from '../seed/logins';
import { listBundleLeaks } from './listBundleLeaks';

test('reports a test login in the code', () => {
  const { email } = LOGINS.newNurse;

  expect(listBundleLeaks(`signIn("${email}")`, [])).toEqual([email]);
});

test.each(['/dev/emulators/config.ts', '/test/fakes/fakeAuth.ts'])('reports the source file %s', (path) => {
  expect(listBundleLeaks('', ['/src/App.tsx', path])).toEqual([path]);
});

test('accepts a library that has a dev directory of its own', () => {
  expect(listBundleLeaks('', ['/node_modules/library/dev/index.js'])).toEqual([]);
});
