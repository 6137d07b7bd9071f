import { type ReactNode, useCallback, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  type Frame,
  useCameraDevice,
  useFrameOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { type TextRecognitionOptions, useTextRecognition } from 'react-native-vision-camera-ocr-plus';
import { scheduleOnRN } from 'react-native-worklets';

import type { PermissionStatus, TextCameraProps, TextCameraService } from './types';

const RECOGNITION_OPTIONS: TextRecognitionOptions = { language: 'latin', frameSkipThreshold: 5 };

/**
 * The only output besides the preview is the frame stream, so no photo or video can be written.
 * The OCR library's own `Camera` is not used: it also creates a translator, and is limited to 720p.
 */
function TextCamera({ isActive, isTorchOn, onText, onError }: TextCameraProps): ReactNode {
  const device = useCameraDevice('back');
  const [isStarted, setIsStarted] = useState(false);
  const { scanText } = useTextRecognition(RECOGNITION_OPTIONS);

  const recognizeFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        const { resultText } = scanText(frame);
        if (resultText) scheduleOnRN(onText, resultText);
      } finally {
        frame.dispose();
      }
    },
    [scanText, onText],
  );
  const frameOutput = useFrameOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    // The recogniser reads only RGB buffers on Android.
    pixelFormat: Platform.OS === 'android' ? 'rgb' : 'yuv',
    onFrame: recognizeFrame,
  });

  if (!device) return null;
  // Setting the torch, even to off, is an error on a stopped session or a camera that has none.
  const canSetTorch = isActive && isStarted && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[frameOutput]}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onError={onError}
    />
  );
}

async function requestPermission(): Promise<PermissionStatus> {
  const isGranted =
    VisionCamera.cameraPermissionStatus === 'authorized' || (await VisionCamera.requestCameraPermission());
  return isGranted ? 'granted' : 'denied';
}

export const textCameraService: TextCameraService = { requestPermission, TextCamera };
