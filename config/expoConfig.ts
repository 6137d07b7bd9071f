import type { ExpoConfig } from 'expo/config';

import { DARK_COLORS, LIGHT_COLORS } from '../components/theme/tokens';
import { version } from '../package.json';
import { disableUrlCache } from './disableUrlCache';
import { BLOCKED_ANDROID_PERMISSIONS, PERMISSION_TEXTS } from './permissions';

const APPLICATION_NAME = 'Égard';
const APPLICATION_ID = 'fr.egard.app';
/** Required by react-native-vision-camera. */
const ANDROID_MIN_SDK_VERSION = 26;

function buildPlugins(assetDirectory: string): ExpoConfig['plugins'] {
  return [
    ['expo-audio', { enableBackgroundPlayback: false, enableBackgroundRecording: false }],
    'expo-background-task',
    ['expo-build-properties', { android: { minSdkVersion: ANDROID_MIN_SDK_VERSION } }],
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    // Its extraction rules also keep the databases out of Android's device-to-device transfer.
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: LIGHT_COLORS.page,
        dark: { image: `${assetDirectory}/splash-icon-dark.png`, backgroundColor: DARK_COLORS.page },
      },
    ],
    'react-native-quick-crypto',
  ];
}

/** The native configuration. `repositoryRoot` is relative to the Expo project that uses it. */
export function buildExpoConfig(repositoryRoot: string): ExpoConfig {
  const assetDirectory = `${repositoryRoot}/assets`;
  return disableUrlCache({
    name: APPLICATION_NAME,
    slug: 'egard',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    primaryColor: LIGHT_COLORS.primary,
    locales: { fr: { ios: PERMISSION_TEXTS.fr }, en: { ios: PERMISSION_TEXTS.en } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      infoPlist: {
        // It defaults to the Xcode product name, from which Expo strips the accented letter: "gard".
        CFBundleName: APPLICATION_NAME,
        CFBundleDevelopmentRegion: 'fr',
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        ...PERMISSION_TEXTS.fr,
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: LIGHT_COLORS.primary,
      },
      permissions: ['android.permission.CAMERA'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: buildPlugins(assetDirectory),
  });
}
