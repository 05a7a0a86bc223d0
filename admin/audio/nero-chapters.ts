import { openAsBlob } from 'node:fs';

const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const TICKS_PER_SEC = 10_000_000;

export interface ChapterMark {
  title: string;
  startSec: number;
}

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

/** A list is a version header and a count, then for each chapter a 64-bit start, a title length and the title. */
function parseChapterList(list: Buffer): ChapterMark[] {
  const countOffset = list.readUInt8(0) === 0 ? 4 : 8;
  const marks: ChapterMark[] = [];
  let offset = countOffset + 1;
  while (marks.length < list.readUInt8(countOffset)) {
    const startSec = Number(list.readBigUInt64BE(offset)) / TICKS_PER_SEC;
    const titleOffset = offset + 9;
    offset = titleOffset + list.readUInt8(titleOffset - 1);
    marks.push({ title: list.toString('utf8', titleOffset, offset), startSec });
  }
  return marks;
}

/** Reads an MP4's Nero chapter list. ffprobe and music-metadata both hide it when the file also has a chapter track. */
export async function readNeroChapters(filePath: string): Promise<ChapterMark[]> {
  let box = await openAsBlob(filePath);
  for (const type of ['moov', 'udta', 'chpl']) box = await findBox(box, type);
  return box.size > 0 ? parseChapterList(Buffer.from(await box.arrayBuffer())) : [];
}
