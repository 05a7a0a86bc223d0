import type { EbookStructure, Title } from '@/domain/catalog/catalog';
import { estimateReadingSec } from '@/domain/reader/ebook-position';

import { convertToBookPosition } from '../playback/audio-position';

export type TitleChapter = { name: string; durationSec: number } & ({ cfi: string } | { startSec: number });

function listEbookChapters(ebook: EbookStructure): TitleChapter[] {
  const chapters = ebook.chapters.filter((chapter) => chapter.isMainText);
  return chapters.flatMap(({ name, cfi, depth, startOffset }, index) => {
    const nextChapter = chapters[index + 1];
    const durationSec = estimateReadingSec(ebook, (nextChapter?.startOffset ?? ebook.mainTextEndOffset) - startOffset);
    const isPartHeading = nextChapter !== undefined && nextChapter.depth > depth && durationSec < 60;
    return isPartHeading ? [] : { name, cfi, durationSec };
  });
}

/** Lists the chapters of the ebook's main text, or of the audiobook when there is no ebook. */
export function listTitleChapters({ ebook, audioChapters }: Title): TitleChapter[] {
  if (ebook) return listEbookChapters(ebook);
  return audioChapters.map(({ name, durationSec }, chapterIndex) => ({
    name,
    durationSec,
    startSec: convertToBookPosition(audioChapters, { chapterIndex, offsetSec: 0 }),
  }));
}

/** Returns the CFI at which the main text starts, or undefined for a title without an ebook. */
export function findStartCfi({ ebook }: Title): string | undefined {
  return ebook?.chapters.find((chapter) => chapter.isMainText)?.cfi;
}

export function isSampleChapter({ ebook, sample }: Title, chapter: TitleChapter): boolean {
  if (!sample) return false;
  if ('cfi' in chapter) return chapter.cfi === ebook?.chapters[sample.sectionIndex]?.cfi;
  return chapter.startSec === sample.audio?.startSec;
}
