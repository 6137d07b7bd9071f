import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { SIGNATURE_WIDTH } from '../../utils/seal/v1/signer';
import { createStrokeRecorder } from '../../utils/signature/strokeRecorder';

interface StrokeGesture {
  gesture: PanGesture;
  /** The stroke under the finger, in its stored form. */
  activeStroke: string | null;
}

/** Turns the touches on a pad `padWidth` points wide into smoothed strokes. */
export function useStrokeGesture(padWidth: number, onStroke: (stroke: string) => void): StrokeGesture {
  const [recorder] = useState(createStrokeRecorder);
  const [activeStroke, setActiveStroke] = useState<string | null>(null);

  function addTouch({ x, y }: { x: number; y: number }): void {
    const scale = SIGNATURE_WIDTH / padWidth;
    setActiveStroke(recorder.addPoint([x * scale, y * scale]));
  }

  function finishStroke(): void {
    const stroke = recorder.finishStroke();
    if (stroke !== null) onStroke(stroke);
    setActiveStroke(null);
  }

  // With no minimum distance, the pad claims the touch before the scroll view can.
  const gesture = Gesture.Pan()
    .withTestId('signature-stroke')
    .enabled(padWidth > 0)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addTouch)
    .onUpdate(addTouch)
    .onFinalize(finishStroke);

  return { gesture, activeStroke };
}
