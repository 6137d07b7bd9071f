import { useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { SIGNATURE_WIDTH } from '../../utils/seal/v1/signer';
import { type Point, smoothStroke } from '../../utils/signature/strokes';

interface StrokeGesture {
  gesture: PanGesture;
  /** The stroke under the finger, in its stored form. */
  activeStroke: string | null;
}

/** Turns the touches on a pad `padWidth` points wide into smoothed strokes. */
export function useStrokeGesture(padWidth: number, onStroke: (stroke: string) => void): StrokeGesture {
  const touchPointsRef = useRef<Point[]>([]);
  const [activeStroke, setActiveStroke] = useState<string | null>(null);

  function addTouch({ x, y }: { x: number; y: number }): void {
    const scale = SIGNATURE_WIDTH / padWidth;
    touchPointsRef.current.push([x * scale, y * scale]);
    setActiveStroke(smoothStroke(touchPointsRef.current));
  }

  function finishStroke(): void {
    if (touchPointsRef.current.length > 0) onStroke(smoothStroke(touchPointsRef.current));
    touchPointsRef.current = [];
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
