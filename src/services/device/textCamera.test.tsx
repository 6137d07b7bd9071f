import { act, render } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { Camera, type Frame, useFrameOutput, VisionCamera } from 'react-native-vision-camera';

import { textCameraService } from './textCamera';
import type { TextCameraProps } from './types';

const mockScanText = jest.fn(() => ({ resultText: 'IDFRASPECIMEN' }));
const mockDevice = { hasTorch: true };

// The mocks hold no photo, video or translation API: using one fails every test here.
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: jest.requireActual('react-native-vision-camera/src/utils/CommonResolutions')
    .CommonResolutions,
  useCameraDevice: () => mockDevice,
  useFrameOutput: jest.fn(() => 'frame output'),
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() },
}));
jest.mock('react-native-vision-camera-ocr-plus', () => ({
  useTextRecognition: () => ({ scanText: mockScanText }),
}));

function renderCamera(overrides: Partial<TextCameraProps> = {}) {
  const props = { isActive: true, isTorchOn: false, onText: jest.fn(), onError: jest.fn(), ...overrides };
  render(<textCameraService.TextCamera {...props} />);
  return props;
}

function getCameraProps() {
  return (Camera as unknown as jest.Mock).mock.lastCall[0];
}

function getFrameOptions() {
  return jest.mocked(useFrameOutput).mock.lastCall![0];
}

async function deliverFrame(dispose = jest.fn()): Promise<void> {
  await act(async () => getFrameOptions().onFrame?.({ dispose } as unknown as Frame));
}

beforeEach(() => {
  mockDevice.hasTorch = true;
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('reports the permission answer %s as %s', async (isGranted, expected) => {
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(isGranted);

  expect(await textCameraService.requestPermission()).toBe(expected);
});

test('passes on the text of a frame', async () => {
  const { onText } = renderCamera();

  await deliverFrame();

  expect(onText).toHaveBeenCalledWith('IDFRASPECIMEN');
});

test('has the frame stream as its only output, and writes no file', async () => {
  renderCamera();

  await deliverFrame();

  expect(getCameraProps().outputs).toEqual(['frame output']);
  expect([...Paths.cache.list(), ...Paths.document.list()]).toEqual([]);
});

test('releases the frame even when recognition throws', async () => {
  const dispose = jest.fn();
  renderCamera();
  mockScanText.mockImplementationOnce(() => {
    throw new Error('Recognition failed');
  });

  await expect(deliverFrame(dispose)).rejects.toThrow('Recognition failed');

  expect(dispose).toHaveBeenCalledTimes(1);
});

test('requests the pixel format that the recogniser reads on this platform', () => {
  renderCamera();

  expect(getFrameOptions().pixelFormat).toBe(Platform.OS === 'android' ? 'rgb' : 'yuv');
});

test('sets the torch only once the session runs', () => {
  renderCamera({ isTorchOn: true });
  expect(getCameraProps().torchMode).toBeUndefined();

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe('on');
});

test('never sets the torch of a camera that has none', () => {
  mockDevice.hasTorch = false;
  renderCamera({ isTorchOn: true });

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBeUndefined();
});
