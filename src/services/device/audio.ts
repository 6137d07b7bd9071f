import {
  AudioModule,
  AudioQuality,
  createAudioPlayer,
  IOSOutputFormat,
  type AudioRecorder,
  type RecordingOptions,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';

import { createTemporaryDirectory, deleteIfExists } from './filePaths';
import type { AudioService, Recording } from './types';

/** Mono AAC for speech: 5 minutes take 1.8 MB. The library's low-quality preset is AMR on Android. */
const RECORDING_OPTIONS: RecordingOptions = {
  extension: '.m4a',
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM },
  web: {},
};
const SILENCE_DB = -60;

/** Returns what was recorded, and leaves neither a clear file nor an open microphone. */
async function finishRecording(recorder: AudioRecorder): Promise<Uint8Array> {
  const file = recorder.uri ? new File(recorder.uri) : null;
  try {
    await recorder.stop();
    return file?.exists ? await file.bytes() : new Uint8Array();
  } finally {
    recorder.release();
    if (file) deleteIfExists(file);
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  }
}

async function startRecording(): Promise<Recording> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
  // Only prepareToRecordAsync applies the `android` and `ios` options. Android reads the metering flag here.
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  try {
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
  } catch (error) {
    await finishRecording(recorder);
    throw error;
  }

  // Android reports a recorder error only by this event, and its state stays "recording".
  let hasError = false;
  recorder.addListener('recordingStatusUpdate', (status) => {
    hasError ||= status.hasError;
  });
  let durationMs = 0;
  return {
    getStatus() {
      const { isRecording, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      // iOS resets the duration when it stops a recorder.
      durationMs = Math.max(durationMs, durationMillis);
      const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DB));
      return { durationMs, level, isInterrupted: hasError || !isRecording };
    },
    stop: () => finishRecording(recorder),
  };
}

async function playAudio(audio: Uint8Array, onEnd: () => void): Promise<() => void> {
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  const file = new File(createTemporaryDirectory(), 'dictation.m4a');
  try {
    file.write(audio);
    const player = createAudioPlayer({ uri: file.uri });
    let isStopped = false;
    const stopPlayback = (): void => {
      if (isStopped) return;
      isStopped = true;
      player.pause();
      player.remove();
      player.release();
      deleteIfExists(file);
    };
    player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (!didJustFinish) return;
      stopPlayback();
      onEnd();
    });
    player.play();
    return stopPlayback;
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}

export const audioService: AudioService = {
  requestPermission: async () => ((await requestRecordingPermissionsAsync()).granted ? 'granted' : 'denied'),
  startRecording,
  playAudio,
};
