import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from '../../src/App';
import { createEmulatorServices } from '../emulators/createEmulatorServices';
import { createPreviewDevice } from './createPreviewDevice';
import { installPreviewControls } from './previewControls';

async function startPreviewApp(): Promise<void> {
  const device = createPreviewDevice();
  const services = createEmulatorServices({ device, persistence: browserLocalPersistence });
  await installPreviewControls(services);
  registerRootComponent(() => createElement(App, { services }));
}

void startPreviewApp();
