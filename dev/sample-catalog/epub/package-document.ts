import { calculateSum } from '@/domain/common/math';

import { escapeHtml } from '../manuscript';
import type { ChapterNarration } from '../narration';
import { getChapterId, type SampleBook } from './book';

export function createPackageDocument({ metadata, chapters, narrations }: SampleBook): string {
  const chapterIds = chapters.map((_, index) => getChapterId(index));
  const chapterItems = chapterIds.map(narrations.length > 0 ? createNarratedChapterItems : createChapterItem);
  return `<?xml version="1.0" encoding="UTF-8"?>
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="book-id" xml:lang="en">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="book-id">cairnway-sample-${metadata.id}</dc:identifier>
<dc:title>${escapeHtml(metadata.name)}</dc:title>
${metadata.authors.map((author) => `<dc:creator>${escapeHtml(author)}</dc:creator>`).join('\n')}
${metadata.topics.map((topic) => `<dc:subject>${escapeHtml(topic)}</dc:subject>`).join('\n')}
<dc:description>${escapeHtml(metadata.synopsis)}</dc:description>
<dc:language>en</dc:language>
<meta property="dcterms:modified">2027-01-01T00:00:00Z</meta>
${narrations.length > 0 ? createDurationMetadata(narrations) : ''}
</metadata>
<manifest>
<item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>
<item id="cover" href="cover.png" media-type="image/png" properties="cover-image"/>
<item id="style" href="style.css" media-type="text/css"/>
<item id="title-page" href="title-page.xhtml" media-type="application/xhtml+xml"/>
${chapterItems.join('\n')}
</manifest>
<spine>
<itemref idref="title-page"/>
${chapterIds.map((id) => `<itemref idref="${id}"/>`).join('\n')}
</spine>
</package>
`;
}

function createChapterItem(id: string): string {
  return `<item id="${id}" href="${id}.xhtml" media-type="application/xhtml+xml"/>`;
}

function createNarratedChapterItems(id: string): string {
  return `<item id="${id}" href="${id}.xhtml" media-type="application/xhtml+xml" media-overlay="${id}-overlay"/>
<item id="${id}-overlay" href="${id}.smil" media-type="application/smil+xml"/>
<item id="${id}-audio" href="${id}.m4a" media-type="audio/mp4"/>`;
}

/** EPUB 3 requires a duration for each Media Overlay and for the whole publication. */
function createDurationMetadata(narrations: ChapterNarration[]): string {
  const durationsSec = narrations.map(({ sentences }) => sentences.at(-1)?.endSec ?? 0);
  const totalSec = calculateSum(durationsSec);
  const chapterElements = durationsSec.map(
    (durationSec, index) =>
      `<meta property="media:duration" refines="#${getChapterId(index)}-overlay">${durationSec}s</meta>`,
  );
  return [...chapterElements, `<meta property="media:duration">${totalSec.toFixed(3)}s</meta>`].join('\n');
}
