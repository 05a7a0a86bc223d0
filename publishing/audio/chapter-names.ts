import { MAX_NAME_LENGTH } from '@/domain/admin/admin-inputs';
import { truncateText } from '@/domain/common/text';
import { collapseWhitespace } from '@/epub/xml';

import { parseNumberWord, parseRomanNumeral } from '../numerals';

const FILE_NUMBER_PATTERN = /^\d{1,3}([\s.)–-]+|$)/;
/** Narrower than a file's number, because a title such as "10 Ways to Listen" starts with one of its own. */
const TITLE_NUMBER_PATTERN = /^(0\d{1,2}([\s.)–-]+|$)|\d{1,3} [–-] )/;
const GENERIC_STEM_PATTERN = /^(audio|audiobook|audiotrack|book|ch|chapter|disc|intro|narration|part|track|untitled)?$/;

export interface ChapterLabels {
  /** From the file's tags or its chapter mark. */
  title?: string;
  /** Without the extension. */
  fileName?: string;
  /** The name of the ebook chapter that the audio was aligned with. */
  ebookChapterName?: string;
}

function listOwnLabels({ title = '', fileName = '' }: ChapterLabels): string[] {
  const labels = [
    title.replace(TITLE_NUMBER_PATTERN, ''),
    fileName.replaceAll('_', ' ').replace(FILE_NUMBER_PATTERN, ''),
  ];
  return labels.map(collapseWhitespace).filter(Boolean);
}

/** Labels that differ only in their numbers have the same stem. */
function getStem(label: string): string {
  const words = label.match(/\p{L}+/gu) ?? [];
  return words
    .filter((word) => (parseRomanNumeral(word) ?? parseNumberWord(word)) === undefined)
    .join('')
    .toLowerCase();
}

/** Names each audio chapter by a descriptive label of its own, or else by the ebook, or else by a generic label. */
export function nameChapters<Chapter extends ChapterLabels>(
  chapters: readonly Chapter[],
): (Chapter & { name: string })[] {
  const stemLists = chapters.map((chapter) => listOwnLabels(chapter).map(getStem));

  function isDescriptive(label: string): boolean {
    const stem = getStem(label);
    const chapterCount = stemLists.filter((stems) => stems.includes(stem)).length;
    return !GENERIC_STEM_PATTERN.test(stem) && chapterCount <= Math.max(1, chapters.length / 2);
  }

  return chapters.map((chapter, index) => {
    const labels = listOwnLabels(chapter);
    const name = labels.find(isDescriptive) ?? chapter.ebookChapterName ?? labels.at(-1) ?? `Chapter ${index + 1}`;
    return { ...chapter, name: truncateText(name, MAX_NAME_LENGTH) };
  });
}
