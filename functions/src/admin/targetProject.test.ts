import { getTargetProjectId } from './targetProject';

test('returns the named project', () => {
  expect(getTargetProjectId({ GOOGLE_CLOUD_PROJECT: 'egard-production' })).toBe('egard-production');
});

test('has no default project', () => {
  expect(() => getTargetProjectId({})).toThrow('Set GOOGLE_CLOUD_PROJECT');
});

test('refuses a demo project without the emulators', () => {
  expect(() => getTargetProjectId({ GOOGLE_CLOUD_PROJECT: 'demo-egard' })).toThrow(
    'also set FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST',
  );
});

test('refuses to mix one emulator with a real service', () => {
  const environment = { GOOGLE_CLOUD_PROJECT: 'egard-production', FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080' };

  expect(() => getTargetProjectId(environment)).toThrow('also set FIREBASE_AUTH_EMULATOR_HOST');
});
