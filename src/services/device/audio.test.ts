import { createAudioPlayer, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import { audioService } from './audio';

const AUDIO = Uint8Array.of(1, 2, 3);
const recordingFile = new File(Paths.cache, 'recording.m4a');

const mockRecorder = {
  uri: recordingFile.uri,
  prepareToRecordAsync: jest.fn(async (_options: object) => {}),
  record: jest.fn(() => recordingFile.write(AUDIO)),
  stop: jest.fn(async () => {}),
  release: jest.fn(),
  addListener: jest.fn(),
  getStatus: jest.fn(() => ({ isRecording: true, durationMillis: 4000, metering: -30 })),
};
const mockPlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
  addListener: jest.fn(),
};

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/src/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  createAudioPlayer: jest.fn(() => mockPlayer),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: false })),
  setAudioModeAsync: jest.fn(async () => {}),
}));

function getPlaybackFile(): File {
  return new File((jest.mocked(createAudioPlayer).mock.lastCall![0] as { uri: string }).uri);
}

beforeEach(() => jest.clearAllMocks());

test('reports a refused permission as denied', async () => {
  expect(await audioService.requestPermission()).toBe('denied');
  expect(requestRecordingPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('records mono AAC in an m4a file', async () => {
  await audioService.startRecording();

  expect(mockRecorder.prepareToRecordAsync.mock.lastCall?.[0]).toMatchObject({
    extension: '.m4a',
    numberOfChannels: 1,
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    ios: { outputFormat: 'aac ' },
  });
});

test('converts the metering in decibels to a level', async () => {
  const recording = await audioService.startRecording();

  expect(recording.getStatus()).toEqual({ durationMs: 4000, level: 0.5, isInterrupted: false });
});

test('keeps the duration of a recording that the system stops', async () => {
  const recording = await audioService.startRecording();
  recording.getStatus();

  mockRecorder.getStatus.mockReturnValueOnce({ isRecording: false, durationMillis: 0, metering: -160 });

  expect(recording.getStatus()).toEqual({ durationMs: 4000, level: 0, isInterrupted: true });
});

test('reports a recorder error as an interruption', async () => {
  const recording = await audioService.startRecording();

  mockRecorder.addListener.mock.lastCall[1]({ hasError: true });

  expect(recording.getStatus().isInterrupted).toBe(true);
});

test('returns the recorded audio', async () => {
  const recording = await audioService.startRecording();

  expect(await recording.stop()).toEqual(AUDIO);
});

test('deletes the clear file of a recording', async () => {
  const recording = await audioService.startRecording();

  await recording.stop();

  expect(recordingFile.exists).toBe(false);
});

test('deletes the clear file when stopping fails', async () => {
  const recording = await audioService.startRecording();
  mockRecorder.stop.mockRejectedValueOnce(new Error('Stop failed'));

  await expect(recording.stop()).rejects.toThrow('Stop failed');

  expect(recordingFile.exists).toBe(false);
});

test('releases the microphone when the recording cannot start', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Session is busy'));

  await expect(audioService.startRecording()).rejects.toThrow('Session is busy');

  expect(mockRecorder.release).toHaveBeenCalledTimes(1);
  expect(jest.mocked(setAudioModeAsync).mock.lastCall?.[0].allowsRecording).toBe(false);
});

test('plays the given audio', async () => {
  await audioService.playAudio(AUDIO, jest.fn());

  expect(await getPlaybackFile().bytes()).toEqual(AUDIO);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

test('deletes the clear file when the playback is stopped', async () => {
  const stopPlayback = await audioService.playAudio(AUDIO, jest.fn());

  stopPlayback();

  expect(getPlaybackFile().exists).toBe(false);
});

test('deletes the clear file when the playback ends', async () => {
  const onEnd = jest.fn();
  await audioService.playAudio(AUDIO, onEnd);

  mockPlayer.addListener.mock.lastCall[1]({ didJustFinish: true });

  expect(getPlaybackFile().exists).toBe(false);
  expect(onEnd).toHaveBeenCalledTimes(1);
});
