import { useEffect } from 'react';

import type {
  AudioService,
  PermissionStatus,
  RecordingStatus,
  TextCameraProps,
  TextCameraService,
} from '../../../src/services/device/types';
import { encodeUtf8 } from '../../../src/utils/encoding/bytes';
import type { FailureInjector } from './failureInjector';

export interface FakeAudio extends AudioService {
  permission: PermissionStatus;
  /** What `stop` returns. */
  recordedAudio: Uint8Array;
  /** What `getStatus` returns. */
  recordingStatus: RecordingStatus;
  isRecording: boolean;
  /** The playback in progress; call its `onEnd` to finish it. */
  playback: { audio: Uint8Array; onEnd(): void } | null;
}

export interface FakeTextCamera extends TextCameraService {
  permission: PermissionStatus;
  /** Props of the mounted camera; call their `onText` to deliver a frame. */
  mountedProps: TextCameraProps | null;
}

export function createFakeAudio(failures: FailureInjector): FakeAudio {
  const service: FakeAudio = {
    permission: 'granted',
    recordedAudio: encodeUtf8('fake m4a audio'),
    recordingStatus: { durationMs: 4_000, level: 0.5, isInterrupted: false },
    isRecording: false,
    playback: null,
    requestPermission: async () => service.permission,
    async startRecording() {
      failures.throwIfInjected('audio.startRecording');
      service.isRecording = true;
      return {
        getStatus: () => service.recordingStatus,
        async stop() {
          service.isRecording = false;
          return service.recordedAudio;
        },
      };
    },
    async playAudio(audio, onEnd) {
      failures.throwIfInjected('audio.playAudio');
      service.playback = { audio, onEnd };
      return () => {
        service.playback = null;
      };
    },
  };
  return service;
}

export function createFakeTextCamera(): FakeTextCamera {
  const service: FakeTextCamera = {
    permission: 'granted',
    mountedProps: null,
    requestPermission: async () => service.permission,
    TextCamera(props: TextCameraProps) {
      useEffect(() => {
        service.mountedProps = props;
        return () => {
          service.mountedProps = null;
        };
      }, [props]);
      return null;
    },
  };
  return service;
}
