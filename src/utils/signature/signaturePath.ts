import { getStroke, type StrokeOptions } from 'perfect-freehand';

import { parseStroke, type Point } from './strokes';

/** The stored points are already smoothed, hence no `streamline`. */
const STROKE_OPTIONS: StrokeOptions = { size: 10, thinning: 0.45, smoothing: 0.4, streamline: 0, last: true };

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

function getMidpoint([startX, startY]: Point, [endX, endY]: Point): Point {
  return [(startX + endX) / 2, (startY + endY) / 2];
}

/** Joins the midpoints of the pen's outline with quadratic curves. */
function buildStrokePath(stroke: string): string {
  const outline = getStroke(parseStroke(stroke), STROKE_OPTIONS);
  const [firstPoint] = outline;
  if (firstPoint === undefined) return '';
  const curves = outline.map((point, index) => {
    const nextPoint = outline[index + 1] ?? firstPoint;
    return `Q${formatPoint(point)} ${formatPoint(getMidpoint(point, nextPoint))}`;
  });
  return `M${formatPoint(firstPoint)}${curves.join('')}Z`;
}

/** Returns SVG path data to fill, in a view box of `SIGNATURE_WIDTH` by `SIGNATURE_HEIGHT`. */
export function buildSignaturePath(strokes: readonly string[]): string {
  return strokes.map(buildStrokePath).join('');
}
