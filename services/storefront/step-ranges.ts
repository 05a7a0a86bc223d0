import { calculateTotalDurationSec, type EbookStructure } from '@/domain/catalog/catalog';
import { findSectionEndIndex, type Section } from '@/domain/catalog/sections';

import { getWholeSource, type PlaybackSource } from '../playback/playback-source';

/** A visit of an audiobook returns before it reports its last second, so a chapter counts as ended this much earlier. */
const CHAPTER_END_MARGIN_SEC = 2;

/** `chapters` can be those of a downloaded, older version or of the audiobook, so `section.index` only breaks ties. */
function findChapterIndex(chapters: readonly { name: string }[], { index, name }: Section): number {
  return chapters[index]?.name === name ? index : chapters.findIndex((chapter) => chapter.name === name);
}

/** Returns the character offset after `section` and its nested sections, or null when `ebook` lacks it. */
export function findSectionEndOffset({ chapters, mainTextEndOffset }: EbookStructure, section: Section): number | null {
  const chapter = chapters[findChapterIndex(chapters, section)];
  if (!chapter) return null;
  return chapters[findSectionEndIndex(chapters, chapter)]?.startOffset ?? mainTextEndOffset;
}

/** Returns the second of `source` at which `section` has been heard, or null when `source` lacks it. */
export function findSectionEndSec(source: PlaybackSource, section: Section): number | null {
  const { target } = section;
  if (target.kind === 'lesson') return target.lessonId === source.itemId ? source.durationSec : null;

  // A sample's last track can be a part of its chapter.
  const chapters = getWholeSource(source).tracks;
  const index = findChapterIndex(chapters, section);
  return index < 0 ? null : calculateTotalDurationSec(chapters.slice(0, index + 1)) - CHAPTER_END_MARGIN_SEC;
}
