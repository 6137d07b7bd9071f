import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { dependencies } from '../../package.json';

function runExpoConfig(settings: object): SpawnSyncReturns<string> {
  const inheritedEntries = Object.entries(process.env).filter(([name]) => !name.startsWith('EGARD_'));
  const expoSettings = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...Object.fromEntries(inheritedEntries), ...expoSettings, ...settings, NODE_ENV: 'production' },
    encoding: 'utf8',
  });
}

/** Gradle merges these into the app's manifest after the config plugins have run. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap(
      (manifestPath) =>
        readFileSync(manifestPath, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [],
    );
}

const config = JSON.parse(runExpoConfig(parseEnv(readFileSync('.env.example', 'utf8'))).stdout);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('requests only the Android permissions that the app needs', () => {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ]);
});

test('keeps the data out of Android backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('requires Android 8', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'android.minSdkVersion',
    value: '26',
  });
});

test('asks for four iOS permissions, in French by default', () => {
  // expo-dev-launcher adds the local network text, and a build phase removes it from release builds.
  const { NSLocalNetworkUsageDescription: _developmentText, ...infoPlist } = ios.infoPlist;

  const texts = Object.fromEntries(
    Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
  );

  expect(texts).toEqual(config.locales.fr.ios);
  expect(Object.keys(texts).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
  ]);
});

test('translates every iOS permission text into English', () => {
  expect(Object.keys(config.locales.en.ios)).toEqual(Object.keys(config.locales.fr.ios));
});

test.each([
  ['fr', 'La photo n’est ni conservée ni envoyée'],
  ['en', 'The photo is not kept'],
])('says in %s that the ID photo is not kept', (language, sentence) => {
  expect(config.locales[language].ios.NSCameraUsageDescription).toContain(sentence);
});

test('uses no background audio or location on iOS', () => {
  expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual(['fetch', 'processing']);
});

test('refuses clear HTTP to the internet on iOS', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('keeps the accented initial in the iOS bundle name', () => {
  expect(ios.infoPlist.CFBundleName).toBe('Égard');
});

test('fails without the build settings', () => {
  expect(runExpoConfig({})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('EGARD_FIREBASE_API_KEY is not set'),
  });
});
