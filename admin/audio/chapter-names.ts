import { MAX_NAME_LENGTH } from '@/domain/admin-inputs';
import { truncateText } from '@/domain/text';
import { collapseWhitespace } from '@/epub/xml';

const TRACK_NUMBER_PATTERN = /^\d{1,3}([\s.)–-]+|$)/;
const GENERIC_STEM_PATTERN = /^(audio|audiobook|audiotrack|book|ch|chapter|narration|part|track|untitled)?$/;

interface ChapterCandidates {
  /** From tags and file names, most reliable first. */
  labels: readonly string[];
  /** The name of the ebook chapter that the audio was aligned with. */
  ebookChapterName?: string;
}

function cleanLabel(label: string): string {
  return collapseWhitespace(label.normalize().replaceAll('_', ' ')).replace(TRACK_NUMBER_PATTERN, '');
}

/** Labels that differ only in their numbers have the same stem. */
function getStem(label: string): string {
  return label.replace(/\P{L}/gu, '').toLowerCase();
}

/** Names each audio chapter by a descriptive label of its own, or else by the ebook, or else by a generic label. */
export function nameChapters<Chapter extends ChapterCandidates>(
  chapters: readonly Chapter[],
): (Chapter & { name: string })[] {
  const stemLists = chapters.map(({ labels }) => labels.map(cleanLabel).map(getStem));

  function isDescriptive(label: string): boolean {
    const stem = getStem(label);
    const chapterCount = stemLists.filter((stems) => stems.includes(stem)).length;
    return !GENERIC_STEM_PATTERN.test(stem) && chapterCount <= Math.max(1, chapters.length / 2);
  }

  return chapters.map((chapter, index) => {
    const labels = chapter.labels.map(cleanLabel).filter(Boolean);
    const name = labels.find(isDescriptive) ?? chapter.ebookChapterName ?? labels.at(-1) ?? `Chapter ${index + 1}`;
    return { ...chapter, name: truncateText(name, MAX_NAME_LENGTH) };
  });
}
