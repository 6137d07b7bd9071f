import Constants from 'expo-constants';
import { z } from 'zod';

import { buildSettingsSchema } from './config/buildSettings';
import { registerPhoneApp } from './src/registerPhoneApp';
import { createServices } from './src/services/createServices';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createFirebaseConnection } from './src/services/firebase/connection';
import { createPhonePersistence } from './src/services/firebase/persistence';

const expoConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ settings: buildSettingsSchema }),
});

const { version, extra } = expoConfigSchema.parse(Constants.expoConfig);
const { settings } = extra;
const device = createDeviceServices();
const connection = createFirebaseConnection(
  {
    apiKey: settings.EGARD_FIREBASE_API_KEY,
    projectId: settings.EGARD_FIREBASE_PROJECT_ID,
    appId: settings.EGARD_FIREBASE_APP_ID,
  },
  createPhonePersistence(device),
);
const config = { verificationBaseUrl: settings.EGARD_VERIFICATION_BASE_URL, appVersion: version };

registerPhoneApp(createServices({ device, connection, config }));
