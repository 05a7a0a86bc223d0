import { openAsBlob } from 'node:fs';

const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;

/** Returns the content of the first MP4 box of `type` in `parent`, or an empty blob when there is none. */
async function findBox(parent: Blob, type: string): Promise<Blob> {
  let offset = 0;
  while (offset + LARGE_BOX_HEADER_BYTES <= parent.size) {
    const header = Buffer.from(await parent.slice(offset, offset + LARGE_BOX_HEADER_BYTES).arrayBuffer());
    const isLarge = header.readUInt32BE(0) === 1;
    const boxBytes = isLarge ? Number(header.readBigUInt64BE(BOX_HEADER_BYTES)) : header.readUInt32BE(0);
    if (boxBytes < BOX_HEADER_BYTES) break;
    if (header.toString('latin1', 4, BOX_HEADER_BYTES) === type) {
      return parent.slice(offset + (isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES), offset + boxBytes);
    }
    offset += boxBytes;
  }
  return new Blob([]);
}

/** Returns the content of a nested box. It is empty when the box is absent, as in a file that is not an MP4. */
export async function readBox(filePath: string, boxPath: readonly string[]): Promise<Buffer> {
  let box = await openAsBlob(filePath);
  for (const type of boxPath) box = await findBox(box, type);
  return Buffer.from(await box.arrayBuffer());
}

/**
 * Returns the duration that a player presents. Unlike the track's duration, it excludes the encoder's priming samples.
 * Returns null when the file does not state one.
 */
export async function readMovieDurationSec(filePath: string): Promise<number | null> {
  const header = await readBox(filePath, ['moov', 'mvhd']);
  if (header.length === 0) return null;

  const has64BitTimes = header.readUInt8(0) === 1;
  const ticksPerSec = header.readUInt32BE(has64BitTimes ? 20 : 12);
  const tickCount = has64BitTimes ? Number(header.readBigUInt64BE(24)) : header.readUInt32BE(16);
  // The header of a fragmented file does not count its fragments.
  const isFragmented = (await readBox(filePath, ['moov', 'mvex'])).length > 0;
  return isFragmented || tickCount === 0 ? null : tickCount / ticksPerSec;
}
