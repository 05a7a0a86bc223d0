import { posix } from 'node:path';

import type { Element } from '@xmldom/xmldom';
import { strFromU8, unzipSync } from 'fflate';

import type { EbookSample } from '@/domain/sample/sample';
import { resolveHref } from '@/epub/href';
import { type Book, readEpub } from '@/epub/read-epub';
import { createLinkResolver, locateElement } from '@/epub/sections';
import { isNoteElement } from '@/epub/text-blocks';
import type { OffsetRange } from '@/epub/text-index';
import { countWords } from '@/epub/word-count';
import { findClosestElement, findElements, getSemanticTypes } from '@/epub/xml';

const STRUCTURE_FILE_PATTERN = /^(mimetype|META-INF\/.*)$|\.(opf|css|otf|ttf|woff2?)$/;

type SampleOffsets = Pick<EbookSample, 'startOffset' | 'endOffset'>;

function containsOffset({ startOffset, endOffset }: OffsetRange, offset: number) {
  return offset >= startOffset && offset < endOffset;
}

function isNote(element: Element) {
  const isListedNote = element.localName === 'li' && findClosestElement(element, isNoteElement) !== null;
  return isListedNote || getSemanticTypes(element).some((type) => /^(foot|end|rear)note$/.test(type));
}

/** The notes of the whole book that a link within `range` points into. */
function listReferencedNotes({ sections }: Book, range: SampleOffsets): OffsetRange[] {
  const resolveLink = createLinkResolver(sections);
  return sections.flatMap((section) =>
    findElements(section.body, 'a')
      .filter((link) => containsOffset(range, locateElement(section, link).startOffset))
      .flatMap((link) => {
        const target = resolveLink(resolveHref(link.getAttribute('href') ?? '', section.item.path));
        const note = findClosestElement(target?.element ?? null, isNote);
        return target && note ? locateElement(target.section, note) : [];
      }),
  );
}

/** Unpacks a sample EPUB and compares it with the whole book. Every list is empty for a correct sample. */
export async function inspectSample(bookEpub: Uint8Array, sampleEpub: Uint8Array, range: SampleOffsets) {
  const [book, sampleBook] = [await readEpub(bookEpub), await readEpub(sampleEpub)];
  const notes = listReferencedNotes(book, range);
  const allowedRanges = [range, ...notes];
  const extraWords = sampleBook.sections.flatMap(({ body }, index) =>
    [...(body.textContent ?? '').matchAll(/\S+/g)]
      .filter((word) => {
        const startOffset = book.sections[index]!.startOffset + word.index;
        const offsets = [startOffset, startOffset + word[0].length - 1];
        return !offsets.every((offset) => allowedRanges.some((allowed) => containsOffset(allowed, offset)));
      })
      .map(([word]) => word),
  );

  const files = unzipSync(sampleEpub);
  const markup = book.sectionPaths.map((path) => strFromU8(files[path]!)).join();
  const extraFiles = Object.keys(files).filter(
    (path) =>
      !STRUCTURE_FILE_PATTERN.test(path) && !book.sectionPaths.includes(path) && !markup.includes(posix.basename(path)),
  );

  const sentences = book.paragraphs
    .flatMap(({ isMainText, sentences }) => (isMainText ? sentences : []))
    .filter(({ startOffset }) => containsOffset(range, startOffset));
  const textByCfi = new Map(
    sampleBook.paragraphs.flatMap(({ sentences }) => sentences).map(({ cfiRange, text }) => [cfiRange, text]),
  );
  const noteSentences = book.paragraphs
    .flatMap((paragraph) => paragraph.sentences)
    .filter(({ startOffset }) => notes.some((note) => containsOffset(note, startOffset)));
  const missingSentences = [...sentences, ...noteSentences].filter(
    ({ cfiRange, text }) => textByCfi.get(cfiRange) !== text,
  );

  return {
    faults: { extraWords, extraFiles, missingSentences },
    sentences,
    wordCount: countWords(sentences),
    maxWordCount: Math.min(5000, book.structure.wordCount / 3),
  };
}

export const NO_SAMPLE_FAULTS = { extraWords: [], extraFiles: [], missingSentences: [] };
