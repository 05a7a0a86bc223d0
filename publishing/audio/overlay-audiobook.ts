import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { formatCount } from '@/domain/common/format';
import type { SyncMap } from '@/domain/media/timed-text';
import type { Book } from '@/epub/read-epub';
import { type TimedRange, timeSentences } from '@/epub/sentence-timing';

import { type AudioFile, type AudioSegment, createSegment, readAudioFile, roundToMilliseconds } from './audio-file';
import type { Audiobook } from './audiobook';
import { encodeChapters } from './encode-segments';
import type { Workspace } from '../pipeline/workspace';

/** Up to this much audio outside the clips is kept, so that a file of one chapter needs no cutting. */
const MAX_MARGIN_SEC = 5;

interface OverlaySegment extends AudioSegment {
  name: string;
  /** In seconds of the source file. */
  clips: TimedRange[];
}

async function extractAudioFile(book: Book, audioPath: string, workspace: Workspace): Promise<AudioFile> {
  const directory = await mkdtemp(path.join(workspace.temporaryDirectory, 'overlay-'));
  const filePath = path.join(directory, path.basename(audioPath));
  await writeFile(filePath, await book.archive.readFile(audioPath));
  return readAudioFile(filePath);
}

function createOverlaySegment(
  name: string,
  file: AudioFile,
  declaredClips: readonly TimedRange[],
  marginSec: number,
): OverlaySegment {
  const clips = declaredClips
    .map((clip) => ({ ...clip, endSec: Math.min(clip.endSec, file.durationSec) }))
    .filter((clip) => clip.startSec < clip.endSec);
  if (clips.length === 0) throw new Error(`no Media Overlay clip of "${name}" is within its audio file`);

  const firstSec = Math.min(...clips.map((clip) => clip.startSec));
  const lastSec = Math.max(...clips.map((clip) => clip.endSec));
  const isWholeFile = firstSec <= marginSec && file.durationSec - lastSec <= marginSec;
  return { ...(isWholeFile ? createSegment(file) : createSegment(file, firstSec, lastSec)), name, clips };
}

async function planOverlaySegments(book: Book, workspace: Workspace): Promise<OverlaySegment[]> {
  const fileByPath = new Map<string, AudioFile>();
  const segments: OverlaySegment[] = [];
  for (const { name, audioPath, clips } of book.overlayChapters) {
    const file = fileByPath.get(audioPath) ?? (await extractAudioFile(book, audioPath, workspace));
    fileByPath.set(audioPath, file);
    const isFileShared = book.overlayChapters.filter((chapter) => chapter.audioPath === audioPath).length > 1;
    segments.push(createOverlaySegment(name, file, clips, isFileShared ? 0 : MAX_MARGIN_SEC));
  }
  return segments;
}

function createSyncMap(book: Book, segments: readonly OverlaySegment[]): SyncMap {
  const bookClips: TimedRange[] = [];
  let chapterStartSec = 0;
  for (const { clips, startSec, durationSec } of segments) {
    const shiftSec = chapterStartSec - startSec;
    for (const clip of clips) {
      bookClips.push({ ...clip, startSec: clip.startSec + shiftSec, endSec: clip.endSec + shiftSec });
    }
    chapterStartSec += durationSec;
  }

  const sentences = book.paragraphs.flatMap((paragraph) => paragraph.sentences);
  return timeSentences(sentences, bookClips).map(({ cfiRange, text, startSec, endSec }) => ({
    cfiRange,
    text,
    startSec: roundToMilliseconds(startSec),
    endSec: roundToMilliseconds(endSec),
  }));
}

/** Takes the audiobook and its sync map from an EPUB's own Media Overlays. */
export async function createOverlayAudiobook(book: Book, workspace: Workspace): Promise<Audiobook> {
  const chapters = await encodeChapters(await planOverlaySegments(book, workspace), workspace);
  const syncMap = createSyncMap(book, chapters);
  return {
    chapters,
    syncMap,
    doubts: [],
    details: [`${formatCount(syncMap.length, 'sentence')} timed by Media Overlays`],
  };
}
