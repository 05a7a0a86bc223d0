import { strToU8, zipSync, type Zippable } from 'fflate';

import { renderNarratedXhtml, renderXhtml } from '../manuscript';
import { getChapterId, type SampleBook } from './book';
import {
  createChapterDocument,
  createMediaOverlay,
  createNavigationDocument,
  createTitlePage,
  STYLESHEET,
} from './content-documents';
import { createPackageDocument } from './package-document';

/** ZIP stores local time, so a date built from local fields gives the same bytes in every time zone. */
const ENTRY_DATE = new Date(2027, 0, 1, 12);
const UNCOMPRESSED = { level: 0 } as const;

const CONTAINER_DOCUMENT = `<?xml version="1.0" encoding="UTF-8"?>
<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0">
<rootfiles><rootfile full-path="EPUB/package.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>
`;

export function createEpub(book: SampleBook): Uint8Array {
  const entries: Zippable = {
    // EPUB requires this entry to be first and uncompressed.
    mimetype: [strToU8('application/epub+zip'), UNCOMPRESSED],
    'META-INF/container.xml': strToU8(CONTAINER_DOCUMENT),
    'EPUB/package.opf': strToU8(createPackageDocument(book)),
    'EPUB/nav.xhtml': strToU8(createNavigationDocument(book.chapters)),
    'EPUB/title-page.xhtml': strToU8(createTitlePage(book.metadata)),
    'EPUB/style.css': strToU8(STYLESHEET),
    'EPUB/cover.png': [book.coverPng, UNCOMPRESSED],
  };

  for (const [index, { name, markdown }] of book.chapters.entries()) {
    const chapterId = getChapterId(index);
    const narration = book.narrations[index];
    const xhtml = narration ? renderNarratedXhtml(markdown) : renderXhtml(markdown);
    entries[`EPUB/${chapterId}.xhtml`] = strToU8(createChapterDocument(name, xhtml));
    if (narration) {
      entries[`EPUB/${chapterId}.smil`] = strToU8(createMediaOverlay(chapterId, narration.sentences));
      entries[`EPUB/${chapterId}.m4a`] = [narration.audio, UNCOMPRESSED];
    }
  }
  return zipSync(entries, { mtime: ENTRY_DATE });
}
