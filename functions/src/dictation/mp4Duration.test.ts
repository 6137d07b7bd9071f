import fc from 'fast-check';

import { buildBox, buildMovieBox, buildMp4File } from '../../../test/builders/mp4';
import { readMp4DurationMs } from './mp4Duration';

test('reads the duration of a movie box that follows the samples', () => {
  expect(readMp4DurationMs(buildMp4File(83_500))).toBe(83_500);
});

test('reads the 64-bit duration of a version 1 header', () => {
  const header = Buffer.alloc(112);
  header.writeUInt8(1, 0);
  header.writeUInt32BE(44_100, 20);
  header.writeBigUInt64BE(441_000n, 24);

  expect(readMp4DurationMs(buildBox('moov', buildBox('mvhd', header)))).toBe(10_000);
});

test('skips a box that has a 64-bit size', () => {
  const samplesBox = buildBox('mdat', Buffer.alloc(40));
  samplesBox.writeUInt32BE(1, 0);
  samplesBox.writeBigUInt64BE(BigInt(samplesBox.length), 8);

  expect(readMp4DurationMs(Buffer.concat([samplesBox, buildMovieBox(2_000)]))).toBe(2_000);
});

test('returns null for a recording that was cut before its movie box', () => {
  expect(readMp4DurationMs(buildMp4File(1_000).subarray(0, 90))).toBeNull();
});

test('never throws on a truncated or corrupted file', () => {
  const { length } = buildMp4File(1_000);
  const byteEdits = fc.array(fc.tuple(fc.nat(length - 1), fc.constantFrom(0, 1, 7, 255)));

  fc.assert(
    fc.property(byteEdits, fc.nat(length), (edits, end) => {
      const file = buildMp4File(1_000);
      for (const [offset, byte] of edits) file.writeUInt8(byte, offset);

      expect(() => readMp4DurationMs(file.subarray(0, end))).not.toThrow();
    }),
    { seed: 1, numRuns: 500 },
  );
});
