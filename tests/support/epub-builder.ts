import { strToU8, zipSync } from 'fflate';

export interface TestChapter {
  /** The table-of-contents label. A chapter without one is only in the spine. */
  name?: string;
  /** The markup inside `<body>`. */
  body: string;
  /** The `epub:type` of the body. */
  type?: string;
  /** The manifest href; `chapter-<number>.xhtml` by default. */
  href?: string;
  /** The `<par>` elements of the chapter's Media Overlay. */
  overlay?: string;
}

export interface TestEpub {
  name?: string;
  authors?: string[];
  chapters?: TestChapter[];
  /** Extra markup for `<metadata>`, `<manifest>` and `<spine>`. */
  metadata?: string;
  manifest?: string;
  spine?: string;
  /** Archive entries that are added to the generated ones or replace them. Null removes one. */
  files?: Record<string, string | Uint8Array | null>;
}

const DEFAULT_CHAPTERS: TestChapter[] = [
  { name: 'Letting Go', body: '<h1>Letting Go</h1><p>Name the outcome. Agree on a date.</p>' },
  { name: 'Checking In', body: '<h1>Checking In</h1><p>Ask what is in the way.</p>' },
];

const CONTAINER = `<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
  <rootfiles><rootfile full-path="EPUB/package.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

export function buildXhtml(body: string, type?: string) {
  const namespaces = 'xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops"';
  const bodyTag = type ? `<body epub:type="${type}">` : '<body>';
  return `<html ${namespaces}><head><title>Test</title></head>${bodyTag}${body}</body></html>`;
}

/** Builds an EPUB 3 whose documents are under `EPUB/`. */
export function buildEpub(options: TestEpub = {}): Uint8Array {
  const { name = 'Handing Over', authors = ['Ada Stone'], metadata = '', manifest = '', spine = '' } = options;
  const chapters = (options.chapters ?? DEFAULT_CHAPTERS).map((chapter, index) => ({
    id: `chapter-${index + 1}`,
    href: `chapter-${index + 1}.xhtml`,
    ...chapter,
  }));

  const items = chapters.map(({ id, href, overlay }) =>
    overlay
      ? `<item id="${id}" href="${href}" media-type="application/xhtml+xml" media-overlay="${id}-overlay"/>
         <item id="${id}-overlay" href="${id}.smil" media-type="application/smil+xml"/>`
      : `<item id="${id}" href="${href}" media-type="application/xhtml+xml"/>`,
  );
  const links = chapters.map(({ name, href }) => (name ? `<li><a href="${href}">${name}</a></li>` : ''));
  const files: TestEpub['files'] = {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': CONTAINER,
    'EPUB/nav.xhtml': buildXhtml(`<nav epub:type="toc"><ol>${links.join('')}</ol></nav>`),
    'EPUB/package.opf': `<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="uid">
      <metadata xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:opf="http://www.idpf.org/2007/opf">
        <dc:identifier id="uid">urn:test</dc:identifier><dc:title>${name}</dc:title><dc:language>en</dc:language>
        ${authors.map((author) => `<dc:creator>${author}</dc:creator>`).join('')}${metadata}
      </metadata>
      <manifest>
        <item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>${items.join('')}${manifest}
      </manifest>
      <spine>${chapters.map(({ id }) => `<itemref idref="${id}"/>`).join('')}${spine}</spine>
    </package>`,
  };
  for (const { id, href, body, type, overlay } of chapters) {
    files[`EPUB/${decodeURIComponent(href)}`] = buildXhtml(body, type);
    if (overlay) files[`EPUB/${id}.smil`] = `<smil xmlns="http://www.w3.org/ns/SMIL"><body>${overlay}</body></smil>`;
  }

  const entries = Object.entries({ ...files, ...options.files }).flatMap(([path, content]) =>
    content === null ? [] : [[path, typeof content === 'string' ? strToU8(content) : content]],
  );
  return zipSync(Object.fromEntries(entries), { mtime: '2027-01-01T00:00:00' });
}
