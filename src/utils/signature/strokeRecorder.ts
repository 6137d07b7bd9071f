import { type Point, smoothStroke } from './strokes';

interface StrokeRecorder {
  /** Returns the stroke so far, in its stored form. */
  addPoint(point: Point): string;
  /** Returns the stroke, or null when it has no point, and starts the next one. */
  finishStroke(): string | null;
}

export function createStrokeRecorder(): StrokeRecorder {
  let points: Point[] = [];
  return {
    addPoint(point) {
      points.push(point);
      return smoothStroke(points);
    },
    finishStroke() {
      const stroke = points.length === 0 ? null : smoothStroke(points);
      points = [];
      return stroke;
    },
  };
}
