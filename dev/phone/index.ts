import Constants from 'expo-constants';

import { registerPhoneApp } from '../../src/registerPhoneApp';
import { createDeviceServices } from '../../src/services/device/createDeviceServices';
import { createPhonePersistence } from '../../src/services/firebase/persistence';
import { createEmulatorServices } from '../emulators/createEmulatorServices';

// `npm run dev:phone` forwards the emulators' ports on the address that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0];
if (host === undefined) throw new Error('Missing expoConfig.hostUri: start with "npm run dev:phone"');

const device = createDeviceServices();
registerPhoneApp(createEmulatorServices({ device, persistence: createPhonePersistence(device), host }));
