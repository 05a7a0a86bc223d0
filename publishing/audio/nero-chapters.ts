import { readBox } from './mp4-boxes';

const TICKS_PER_SEC = 10_000_000;

export interface ChapterMark {
  title: string;
  startSec: number;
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
  const list = await readBox(filePath, ['moov', 'udta', 'chpl']);
  return list.length > 0 ? parseChapterList(list) : [];
}
