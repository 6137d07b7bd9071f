import type { AudioService } from '../../../src/services/device/types';
import { encodeUtf8 } from '../../../src/utils/encoding/bytes';
import { getDeviceSettings } from '../deviceSettings';
import { showNotice } from '../showNotice';

const PLAYBACK_DURATION_MS = 3000;

/** Records no sound. A phone call is simulated by sending the app to the background. */
export function createPreviewAudio(): AudioService {
  return {
    requestPermission: async () => getDeviceSettings().microphonePermission,
    async startRecording() {
      showNotice('simulated microphone, no sound is recorded');
      const startMs = performance.now();
      return {
        getStatus() {
          const durationMs = performance.now() - startMs;
          const level = 0.5 + 0.2 * Math.sin(durationMs / 170) + 0.1 * Math.sin(durationMs / 60);
          return { durationMs, level, isInterrupted: false };
        },
        // The fake speech provider takes its reply from the audio bytes.
        stop: async () =>
          encodeUtf8(getDeviceSettings().isSpeechProviderFailing ? 'status:500' : 'simulated audio'),
      };
    },
    async playAudio(_audio, onEnd) {
      showNotice('simulated playback, without sound');
      const timer = setTimeout(onEnd, PLAYBACK_DURATION_MS);
      return () => clearTimeout(timer);
    },
  };
}
