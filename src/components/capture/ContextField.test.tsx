import { fireEvent, screen } from '@testing-library/react-native';

import { buildPreparedDraft } from '../../../test/builders/dossiers';
import { pressButton } from '../../../test/support/controls';
import type { FakeServices } from '../../../test/support/createFakeServices';
import { renderDraft } from '../../../test/support/dossierSteps';
import type { TranscriptionResult } from '../../services/firebase/transcriptionTypes';
import { MAX_DICTATION_DURATION_MS } from '../../utils/limits';

async function openPreparation(): Promise<FakeServices> {
  const { services } = await renderDraft(buildPreparedDraft({ phase: 'preparation', contextText: 'Tapé.' }));
  return services;
}

async function startRecording(): Promise<FakeServices> {
  const services = await openPreparation();
  await pressButton('Dictate');
  return services;
}

async function recordDictation(result: TranscriptionResult): Promise<FakeServices> {
  const services = await startRecording();
  services.transcription.result = result;
  await pressButton('Stop');
  return services;
}

test('shows the timer while recording', async () => {
  await startRecording();

  expect(await screen.findByText('0:04 / 5:00')).toBeOnTheScreen();
});

test('shows the privacy hint while recording', async () => {
  await startRecording();

  expect(await screen.findByText(/^Do not dictate names/)).toBeOnTheScreen();
});

test('keeps the screen on while recording', async () => {
  const { keepAwake } = await startRecording();

  expect(keepAwake.isScreenKeptOn).toBe(true);
});

test('lets the screen sleep after the recording', async () => {
  const { keepAwake } = await startRecording();

  await pressButton('Cancel');

  expect(keepAwake.isScreenKeptOn).toBe(false);
});

test('appends the transcript to what was typed during the recording', async () => {
  await startRecording();
  fireEvent.changeText(screen.getByLabelText('Context notes'), 'Tapé pendant.');

  await pressButton('Stop');

  expect(await screen.findByDisplayValue('Tapé pendant.\nSa fille est présente.')).toBeOnTheScreen();
});

test('stores and sends nothing on cancel', async () => {
  const { audio, files, transcription } = await startRecording();

  await pressButton('Cancel');

  expect(audio.isRecording).toBe(false);
  expect(files.contents.size).toBe(0);
  expect(transcription.receivedAudio).toEqual([]);
});

test('says that the microphone is not allowed', async () => {
  (await openPreparation()).audio.permission = 'denied';

  await pressButton('Dictate');

  expect(screen.getByText('Microphone not allowed')).toBeOnTheScreen();
});

test('says that the microphone is unavailable', async () => {
  (await openPreparation()).failures.inject('audio.startRecording');

  await pressButton('Dictate');

  expect(screen.getByText('Microphone unavailable')).toBeOnTheScreen();
});

test('says that an empty recording holds nothing', async () => {
  (await startRecording()).audio.recordedAudio = new Uint8Array();

  await pressButton('Stop');

  expect(screen.getByText('Nothing was recorded')).toBeOnTheScreen();
});

test.each([
  ['Dictation interrupted', { isInterrupted: true }],
  ['A dictation lasts 5 minutes at most', { durationMs: MAX_DICTATION_DURATION_MS }],
])('keeps what was said and shows "%s"', async (title, status) => {
  const { audio, transcription } = await startRecording();

  audio.recordingStatus = { ...audio.recordingStatus, ...status };

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(transcription.receivedAudio).toEqual([audio.recordedAudio]);
});

test('stops and keeps the recording when the nurse moves to the next step', async () => {
  const { audio, transcription } = await startRecording();

  await pressButton('I am on site');

  expect(audio.isRecording).toBe(false);
  expect(transcription.receivedAudio).toEqual([audio.recordedAudio]);
});

test('saves a recording on retry after a failed write', async () => {
  (await startRecording()).failures.inject('files.writeFile', 1);
  await pressButton('Stop');

  await pressButton('Try again');

  expect(await screen.findByDisplayValue('Tapé.\nSa fille est présente.')).toBeOnTheScreen();
});

test('plays a dictation whose transcription failed', async () => {
  const { audio } = await recordDictation({ status: 'refused' });
  await screen.findByText('Transcription failed, type instead');

  await pressButton('Listen (0:04)');

  expect(audio.playback?.audio).toEqual(audio.recordedAudio);
});

test('says that a dictation cannot be played', async () => {
  const { failures } = await recordDictation({ status: 'refused' });
  failures.inject('audio.playAudio');

  await pressButton('Listen (0:04)');

  expect(await screen.findByText(/^The recording could not be played/)).toBeOnTheScreen();
});

test('transcribes a failed dictation again on request', async () => {
  (await recordDictation({ status: 'refused' })).transcription.result = {
    status: 'transcribed',
    text: 'Dicté.',
  };

  await pressButton('Transcribe again');

  expect(await screen.findByDisplayValue('Tapé.\nDicté.')).toBeOnTheScreen();
});

test('deletes the audio of a discarded dictation', async () => {
  const { files } = await recordDictation({ status: 'refused' });

  await pressButton('Discard the dictation');
  await pressButton('Discard');

  expect(files.contents.size).toBe(0);
});
