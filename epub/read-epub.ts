import type { EbookChapter, EbookStructure } from '@/domain/catalog/catalog';

import { EpubArchive } from './archive';
import { locateChapters } from './chapters';
import { findCoverItem } from './cover';
import { findMainTextRange } from './main-text';
import { groupOverlayClips, type OverlayChapter, readOverlayClips } from './media-overlays';
import { type EpubMetadata, parseMetadata } from './metadata';
import { readNavigation } from './navigation';
import { readPackageDocument } from './package-document';
import { type BookParagraph, extractParagraphs } from './paragraphs';
import { type ChapterLocation, createLinkResolver, readSections, type Section } from './sections';
import type { OffsetRange } from './text-index';
import { assertNoDrm, assertReflowable } from './unsupported-features';
import { countWords } from './word-count';
import { type ImageTransform, writeNormalizedEpub } from './write-epub';

export interface Book {
  metadata: EpubMetadata;
  structure: EbookStructure;
  sections: readonly Section[];
  /** The archive path of each spine item. */
  sectionPaths: string[];
  /** All prose, in reading order. */
  paragraphs: BookParagraph[];
  /** The book's own narration; empty when it has no Media Overlays with audio. */
  overlayChapters: OverlayChapter[];
  /** The archive path of the cover image. */
  coverPath: string | null;
  archive: EpubArchive;
  /** Creates the EPUB that the CFIs and offsets refer to. */
  createNormalizedEpub(transformImage?: ImageTransform): Promise<Uint8Array>;
}

function createChapters(locations: readonly ChapterLocation[], mainText: OffsetRange): EbookChapter[] {
  return locations.map(({ name, depth, section, element, startOffset }, index) => {
    const endOffset = locations[index + 1]?.startOffset ?? Infinity;
    const isFrontMatter = startOffset < mainText.startOffset && endOffset <= mainText.startOffset;
    const isMainText = !isFrontMatter && startOffset < mainText.endOffset;
    return { index, name, depth, cfi: section.cfiBuilder.createElementCfi(element), startOffset, isMainText };
  });
}

function countMainTextWords(paragraphs: readonly BookParagraph[]): number {
  return countWords(paragraphs.flatMap((paragraph) => (paragraph.isMainText ? paragraph.sentences : [])));
}

/** Parses an EPUB 2 or 3. Throws an `EpubError` for one that cannot be published. */
export async function readEpub(content: Uint8Array): Promise<Book> {
  const archive = await EpubArchive.openArchive(content);
  await assertNoDrm(archive);
  const packageDocument = await readPackageDocument(archive);
  await assertReflowable(archive, packageDocument);

  const sections = await readSections(archive, packageDocument.spine);
  const resolveLink = createLinkResolver(sections);
  const { toc, bodyTarget } = await readNavigation(archive, packageDocument);
  const chapterLocations = locateChapters(toc, sections, resolveLink);
  const mainText = findMainTextRange(sections, chapterLocations, bodyTarget && resolveLink(bodyTarget));
  const chapters = createChapters(chapterLocations, mainText);
  const paragraphs = sections.flatMap((section) => extractParagraphs(section, chapters, mainText));

  const clips = await readOverlayClips(archive, packageDocument, resolveLink);
  // Narration needs the audio entitlement, so it must not be inside the ebook file.
  const excludedPaths = new Set(clips.map((clip) => clip.audioPath));
  const sourceByPath = new Map(sections.map(({ item, source }) => [item.path, source]));
  const coverPath = findCoverItem(packageDocument, sections)?.path;

  return {
    metadata: parseMetadata(packageDocument),
    structure: {
      chapters,
      sectionCharacterCounts: sections.map((section) => section.textIndex.characterCount),
      mainTextStartOffset: mainText.startOffset,
      mainTextEndOffset: mainText.endOffset,
      wordCount: countMainTextWords(paragraphs),
    },
    sections,
    sectionPaths: [...sourceByPath.keys()],
    paragraphs,
    overlayChapters: groupOverlayClips(clips, chapters),
    coverPath: coverPath && archive.hasFile(coverPath) ? coverPath : null,
    archive,
    createNormalizedEpub: (transformImage) =>
      writeNormalizedEpub({ archive, packageDocument, sourceByPath, excludedPaths, transformImage }),
  };
}
