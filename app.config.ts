// Expo compiles this file only. The loader lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { readBuildSettings } from './config/buildSettings';
import { buildExpoConfig } from './config/expoConfig';

const config: ExpoConfig = {
  ...buildExpoConfig('.'),
  extra: { settings: readBuildSettings(process.env), eas: { projectId: process.env.EGARD_EAS_PROJECT_ID } },
};

export default config;
