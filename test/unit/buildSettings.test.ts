import { readBuildSettings } from '../../config/buildSettings';

const ENVIRONMENT = {
  EGARD_FIREBASE_API_KEY: 'key',
  EGARD_FIREBASE_PROJECT_ID: 'egard',
  EGARD_FIREBASE_APP_ID: '1:2:web:3',
  EGARD_VERIFICATION_BASE_URL: 'https://verifier.example.org',
};

test('embeds its four variables and no other', () => {
  expect(readBuildSettings({ ...ENVIRONMENT, EXPO_TOKEN: 'secret', EAS_BUILD: 'true' })).toEqual(ENVIRONMENT);
});

test('names every missing variable', () => {
  expect(() => readBuildSettings({})).toThrow(new RegExp(Object.keys(ENVIRONMENT).join(' is not set; ')));
});

test('drops the trailing slash of the verification origin', () => {
  const environment = { ...ENVIRONMENT, EGARD_VERIFICATION_BASE_URL: 'https://verifier.example.org/' };

  expect(readBuildSettings(environment)).toEqual(ENVIRONMENT);
});

test.each(['http://verifier.example.org', 'verifier.example.org', 'https://verifier.example.org/v'])(
  'refuses %s as the verification origin',
  (url) => {
    expect(() => readBuildSettings({ ...ENVIRONMENT, EGARD_VERIFICATION_BASE_URL: url })).toThrow(
      'https origin',
    );
  },
);

test('refuses a placeholder in an EAS build', () => {
  const environment = { ...ENVIRONMENT, EGARD_FIREBASE_APP_ID: 'placeholder', EAS_BUILD: 'true' };

  expect(() => readBuildSettings(environment)).toThrow('placeholder value in EGARD_FIREBASE_APP_ID');
});
