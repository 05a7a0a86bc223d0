import type { TimedSentence } from '@/domain/media/timed-text';

import { escapeHtml, getSentenceId, type Chapter } from '../manuscript';
import type { SampleMetadata } from '../source-files';
import { getChapterId } from './book';

/** Sets no font family, body size or colour, which the reader's settings control. */
export const STYLESHEET = `h1 { font-size: 1.6em; line-height: 1.2; margin: 1em 0 0.8em; }
h2 { font-size: 1.1em; line-height: 1.3; margin: 1.6em 0 0.5em; break-after: avoid; }
p { margin: 0 0 0.9em; }
ol, ul { margin: 0 0 0.9em; padding-left: 1.5em; }
li { margin-bottom: 0.4em; }
blockquote { margin: 1.1em 0; padding-left: 1em; border-left: 2px solid; font-style: italic; }
sup { line-height: 0; }
aside { margin-top: 1.5em; font-size: 0.85em; }
.titlepage { padding-top: 4em; }
.titlepage h1, .titlepage p { text-align: center; }
.notice { margin-top: 4em; font-size: 0.8em; }
`;

export function createTitlePage({ name, authors }: SampleMetadata): string {
  return createXhtmlDocument(
    name,
    `<body epub:type="frontmatter">
<section epub:type="titlepage" class="titlepage">
<h1>${escapeHtml(name)}</h1>
<p>${escapeHtml(authors.join(', '))}</p>
<p class="notice">A Cairnway sample, written by a language model under a pen name. Its people and cases are invented.</p>
</section>
</body>`,
  );
}

export function createChapterDocument(chapterName: string, xhtml: string): string {
  return createXhtmlDocument(
    chapterName,
    `<body epub:type="bodymatter">
<section epub:type="chapter" role="doc-chapter">
${xhtml}</section>
</body>`,
  );
}

export function createNavigationDocument(chapters: Chapter[]): string {
  const items = chapters.map(
    ({ name }, index) => `<li><a href="${getChapterId(index)}.xhtml">${escapeHtml(name)}</a></li>`,
  );
  return createXhtmlDocument(
    'Contents',
    `<body>
<nav epub:type="toc" role="doc-toc">
<h1>Contents</h1>
<ol>
${items.join('\n')}
</ol>
</nav>
<nav epub:type="landmarks" hidden="hidden">
<ol>
<li><a epub:type="titlepage" href="title-page.xhtml">Title page</a></li>
<li><a epub:type="bodymatter" href="${getChapterId(0)}.xhtml">Start reading</a></li>
</ol>
</nav>
</body>`,
  );
}

export function createMediaOverlay(chapterId: string, sentences: TimedSentence[]): string {
  const parElements = sentences.map(
    ({ startSec, endSec }, index) => `<par>
<text src="${chapterId}.xhtml#${getSentenceId(index)}"/>
<audio src="${chapterId}.m4a" clipBegin="${startSec}s" clipEnd="${endSec}s"/>
</par>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<smil xmlns="http://www.w3.org/ns/SMIL" version="3.0">
<body>
${parElements.join('\n')}
</body>
</smil>
`;
}

function createXhtmlDocument(documentTitle: string, bodyElement: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE html>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="en" xml:lang="en">
<head>
<title>${escapeHtml(documentTitle)}</title>
<link rel="stylesheet" type="text/css" href="style.css"/>
</head>
${bodyElement}
</html>
`;
}
