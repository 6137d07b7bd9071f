import { getStrokePoints } from 'perfect-freehand';

import { MAX_SIGNATURE_POINT_COUNT } from '../limits';
import { countSignaturePoints, SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../seal/v1/signer';

/** A position in the signature's coordinate space. */
export type Point = [x: number, y: number];

/** Width or height that one stroke must reach for the drawing to count as a signature. */
const MIN_STROKE_EXTENT = 60;

export function parseStroke(stroke: string): Point[] {
  return stroke.split(' ').map((pair) => {
    const [x, y] = pair.split(',');
    return [Number(x), Number(y)];
  });
}

function clampCoordinate(value: number, maximum: number): number {
  return Math.min(Math.max(Math.round(value), 0), maximum);
}

/** Converts the touch positions of one stroke (at least one) to its stored, smoothed form. */
export function smoothStroke(touchPoints: Point[]): string {
  return getStrokePoints(touchPoints, { size: 1, streamline: 0.5, last: true })
    .map(
      ({ point: [x, y] }) => `${clampCoordinate(x, SIGNATURE_WIDTH)},${clampCoordinate(y, SIGNATURE_HEIGHT)}`,
    )
    .filter((pair, index, pairs) => pair !== pairs[index - 1])
    .join(' ');
}

/** Appends `stroke`, cut at the point limit. The earlier strokes are always kept. */
export function appendStroke(strokes: string[], stroke: string): string[] {
  const freePointCount = MAX_SIGNATURE_POINT_COUNT - countSignaturePoints(strokes);
  if (freePointCount <= 0) return strokes;
  return [...strokes, stroke.split(' ').slice(0, freePointCount).join(' ')];
}

export function isPointLimitReached(strokes: string[]): boolean {
  return countSignaturePoints(strokes) >= MAX_SIGNATURE_POINT_COUNT;
}

function getExtent(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** False for an empty pad and for dots alone, which an accidental touch leaves. */
export function isSignatureDrawn(strokes: string[]): boolean {
  return strokes.map(parseStroke).some((points) => {
    const width = getExtent(points.map(([x]) => x));
    const height = getExtent(points.map(([, y]) => y));
    return Math.max(width, height) >= MIN_STROKE_EXTENT;
  });
}
