/** Builds an MPEG-4 box with a 32-bit size. */
export function buildBox(boxType: string, ...payloads: Buffer[]): Buffer {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(boxType, 'latin1'), ...payloads]);
  box.writeUInt32BE(box.length);
  return box;
}

/** Builds a `moov` box whose version 0 header declares `durationMs` at 16,000 units per second. */
export function buildMovieBox(durationMs: number): Buffer {
  const header = Buffer.alloc(100);
  header.writeUInt32BE(16_000, 12);
  header.writeUInt32BE(durationMs * 16, 16);
  return buildBox('moov', buildBox('mvhd', header));
}

/** Builds a file laid out as the phones' recorders write it, with the movie box after the samples. */
export function buildMp4File(durationMs: number): Buffer {
  const fileTypeBox = buildBox('ftyp', Buffer.from('M4A \0\0\0\0isom'));
  return Buffer.concat([fileTypeBox, buildBox('mdat', Buffer.alloc(64)), buildMovieBox(durationMs)]);
}
