import type { Services } from '../../src/services/types';
import {
  createFakeDeviceServices,
  type FakeDeviceOptions,
  type FakeDeviceServices,
} from '../fakes/device/createFakeDeviceServices';
import { createFakeAuth, type FakeAuth } from '../fakes/fakeAuth';
import { createFakeBackend, type FakeBackend } from '../fakes/fakeBackend';
import { createFakeTranscription, type FakeTranscription } from '../fakes/fakeTranscription';

export const FAKE_CONFIG = { verificationBaseUrl: 'https://verify.example.org', appVersion: '1.0.0' };

export interface FakeServices extends FakeDeviceServices, Pick<Services, 'config'> {
  auth: FakeAuth;
  backend: FakeBackend;
  transcription: FakeTranscription;
}

/** An in-memory phone in English with its in-memory server. */
export function createFakeServices(options: FakeDeviceOptions = {}): FakeServices {
  return {
    ...createFakeDeviceServices({ ...options, languageCode: options.languageCode ?? 'en' }),
    config: FAKE_CONFIG,
    auth: createFakeAuth(),
    backend: createFakeBackend(),
    transcription: createFakeTranscription(),
  };
}
