const BOX_HEADER_BYTE_COUNT = 8;
const LARGE_BOX_HEADER_BYTE_COUNT = 16;
/** A movie header of version 1 ends its duration field here. Both versions are longer. */
const MIN_MOVIE_HEADER_BYTE_COUNT = 32;

/** Returns the payload of the first box of `boxType` among `boxes` (ISO/IEC 14496-12, 4.2). */
function findBoxPayload(boxes: Buffer, boxType: string): Buffer | null {
  let offset = 0;
  while (offset + LARGE_BOX_HEADER_BYTE_COUNT <= boxes.length) {
    // A size of 1 announces a 64-bit size after the type, and 0 a box that runs to the end.
    const sizeField = boxes.readUInt32BE(offset);
    const isLarge = sizeField === 1;
    const boxSize = isLarge ? Number(boxes.readBigUInt64BE(offset + 8)) : sizeField || boxes.length - offset;
    const headerSize = isLarge ? LARGE_BOX_HEADER_BYTE_COUNT : BOX_HEADER_BYTE_COUNT;
    if (boxSize < headerSize) return null;
    if (boxes.toString('latin1', offset + 4, offset + 8) === boxType) {
      return boxes.subarray(offset + headerSize, offset + boxSize);
    }
    offset += boxSize;
  }
  return null;
}

/** Returns the duration that the movie header declares, or null when `file` has no such header. */
export function readMp4DurationMs(file: Buffer): number | null {
  const movie = findBoxPayload(file, 'moov');
  const header = movie && findBoxPayload(movie, 'mvhd');
  if (header === null || header.length < MIN_MOVIE_HEADER_BYTE_COUNT) return null;
  const isVersion1 = header.readUInt8(0) === 1;
  const unitsPerSecond = header.readUInt32BE(isVersion1 ? 20 : 12);
  const unitCount = isVersion1 ? Number(header.readBigUInt64BE(24)) : header.readUInt32BE(16);
  return unitsPerSecond === 0 ? null : (unitCount / unitsPerSecond) * 1000;
}
