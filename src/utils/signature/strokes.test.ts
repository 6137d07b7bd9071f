import fc from 'fast-check';

import { buildSignatureStrokes } from '../../../test/builders/dossiers';
import { MAX_SIGNATURE_POINT_COUNT } from '../limits';
import { countSignaturePoints, signerSchema } from '../seal/v1/signer';
import { buildSignaturePath } from './signaturePath';
import { appendStroke, isSignatureDrawn, parseStroke, type Point, smoothStroke } from './strokes';

const coordinate = fc.double({ min: -2000, max: 2000, noNaN: true });
const touchPoints = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength: 60 });

function buildStroke(pointCount: number): string {
  return Array.from({ length: pointCount }, (_, index) => `${index % 900},100`).join(' ');
}

test('any touches, even outside the pad, give a stroke that a seal accepts', () => {
  fc.assert(
    fc.property(touchPoints, (points) => {
      expect(signerSchema.shape.signatureStrokes.safeParse([smoothStroke(points)]).success).toBe(true);
    }),
    { seed: 1 },
  );
});

test('any stored stroke gives closed path data made of finite numbers', () => {
  fc.assert(
    fc.property(touchPoints, (points) => {
      expect(buildSignaturePath([smoothStroke(points)])).toMatch(/^M[-\d.,Q ]+Z$/);
    }),
    { seed: 2 },
  );
});

test('smoothing halves the jitter of a finger', () => {
  const zigzag = Array.from({ length: 40 }, (_, index): Point => [index * 10, index % 2 === 0 ? 90 : 110]);

  const middlePoints = parseStroke(smoothStroke(zigzag)).slice(5, -1);

  expect(Math.max(...middlePoints.map(([, y]) => Math.abs(y - 100)))).toBeLessThanOrEqual(5);
});

test('a smoothed stroke starts and ends where the finger did', () => {
  expect(
    smoothStroke([
      [10, 20],
      [200, 90],
      [400, 30],
    ]),
  ).toMatch(/^10,20 .* 400,30$/);
});

test('a stroke is cut at the point limit', () => {
  const strokes = appendStroke([buildStroke(MAX_SIGNATURE_POINT_COUNT - 3)], buildStroke(10));

  expect(countSignaturePoints(strokes)).toBe(MAX_SIGNATURE_POINT_COUNT);
});

test('a stroke past the point limit leaves the earlier ones as they are', () => {
  const strokes = [buildStroke(MAX_SIGNATURE_POINT_COUNT)];

  expect(appendStroke(strokes, buildStroke(10))).toEqual(strokes);
});

test.each([
  ['an empty pad', [], false],
  ['a lone dot', ['100,100 101,101'], false],
  ['two distant dots', ['100,100', '700,300'], false],
  ['a handwritten name', buildSignatureStrokes(), true],
])('tells whether %s is a signature', (_name, strokes, isExpected) => {
  expect(isSignatureDrawn(strokes)).toBe(isExpected);
});
