import { strFromU8, unzipSync } from 'fflate';

import { readEpub } from '@/epub/read-epub';
import { findSampleRange } from '@/epub/sample/sample-range';
import { writeSampleEpub } from '@/epub/sample/write-sample-epub';
import { buildEpub, buildXhtml, type TestEpub } from '@/tests/support/epub-builder';
import { inspectSample, NO_SAMPLE_FAULTS } from '@/tests/support/inspect-sample';

const FIRST_TEXT = 'Name the outcome and agree on a date.';
const LATER_TEXT = 'Paid words follow here. '.repeat(6);

async function cutBook(options: TestEpub) {
  const epub = buildEpub(options);
  const book = await readEpub(epub);
  const range = findSampleRange(book)!;
  const sampleEpub = await writeSampleEpub(book, range);
  const files = unzipSync(sampleEpub);
  const content = Object.values(files).map((file) => strFromU8(file));
  return { epub, range, sampleEpub, paths: Object.keys(files), content: content.join() };
}

function cutChapters(firstBody: string, options: TestEpub = {}, laterMarkup = '') {
  const chapters = [
    { name: 'One', body: firstBody },
    { name: 'Two', body: `<p id="later">${LATER_TEXT}</p>${laterMarkup}` },
    ...(options.chapters ?? []),
  ];
  return cutBook({ ...options, chapters });
}

test('holds nothing of a later chapter', async () => {
  expect((await cutChapters(`<p>${FIRST_TEXT}</p>`)).content).not.toMatch(/Paid|Two/);
});

test('makes every other spine item non-linear', async () => {
  const { sections } = await readEpub((await cutChapters(`<p>${FIRST_TEXT}</p>`)).sampleEpub);

  expect(sections.map(({ item }) => item.isLinear)).toEqual([true, false]);
});

test('disables a link to a later chapter and keeps a web link', async () => {
  const body = `<p>${FIRST_TEXT} <a href="chapter-2.xhtml#later">On</a> <a href="https://example.com/">web</a></p>`;

  expect((await cutChapters(body)).content).toContain('<a>On</a> <a href="https://example.com/">web</a>');
});

describe('a book in one document', () => {
  const cutDocument = () =>
    cutBook({
      chapters: [
        {
          body: `<div>Paid notice <h1 id="c" title="Paid">Copyright</h1><p>Paid <img src="Paid.png"/> rights.</p>
            <h1 id="one">One</h1><p>${FIRST_TEXT}</p><h1 id="two">Paid</h1>${LATER_TEXT}</div>`,
        },
      ],
      files: {
        'EPUB/nav.xhtml': buildXhtml(`<nav><ol><li><a href="chapter-1.xhtml#c">Copyright</a></li>
          <li><a href="chapter-1.xhtml#one">One</a></li><li><a href="chapter-1.xhtml#two">Two</a></li></ol></nav>`),
      },
    });

  test('loses the text and the markup before and after the chapter', async () => {
    expect((await cutDocument()).content).not.toContain('Paid');
  });

  test('keeps the CFIs and the offsets of the chapter', async () => {
    const { epub, sampleEpub, range } = await cutDocument();

    expect(await inspectSample(epub, sampleEpub, range)).toMatchObject({
      faults: NO_SAMPLE_FAULTS,
      sentences: [{ text: 'One' }, { text: FIRST_TEXT }],
    });
  });
});

describe('notes', () => {
  const cutWithNotes = (reference: string, notes: string) =>
    cutChapters(`<p>${FIRST_TEXT}${reference}</p>`, { chapters: [{ name: 'Notes', body: notes }] });

  test('keeps only the endnote that the chapter references', async () => {
    const { content } = await cutWithNotes(
      '<a epub:type="noteref" href="chapter-3.xhtml#n2">2</a>',
      `<ol>${['Before', 'Cited', 'After'].map((text, index) => `<li epub:type="endnote" id="n${index + 1}">${text}</li>`).join('')}</ol>`,
    );

    expect(content.match(/Before|Cited|After/g)).toEqual(['Cited']);
  });

  test('keeps the paragraph of an EPUB 2 note', async () => {
    const { content } = await cutWithNotes(
      '<a href="chapter-3.xhtml#n1">[1]</a>',
      '<p><a id="n1">[1]</a> Cited</p><p><a id="n2">[2]</a> After</p>',
    );

    expect(content.match(/Cited|After/g)).toEqual(['Cited']);
  });

  test('does not follow a reference inside a note', async () => {
    const { content } = await cutWithNotes(
      '<a epub:type="noteref" href="chapter-3.xhtml#n1">1</a>',
      `<aside epub:type="endnote" id="n1">Cited<a epub:type="noteref" href="#n2">2</a></aside>
       <aside epub:type="endnote" id="n2">After</aside>`,
    );

    expect(content.match(/Cited|After/g)).toEqual(['Cited']);
  });

  test('drops a footnote inside the chapter that only a later one references', async () => {
    const body = `<p>${FIRST_TEXT}</p><aside epub:type="footnote" id="n1">Paid note</aside><p>The end.</p>`;

    expect((await cutChapters(body)).content).not.toContain('Paid');
  });

  test('does not take a whole chapter for a note', async () => {
    const body = `<p>${FIRST_TEXT}<sup><a href="chapter-2.xhtml#all">2</a></sup></p>`;

    const { content } = await cutBook({
      chapters: [
        { name: 'Chapter 1', body: body.repeat(20) },
        { name: 'Chapter 2', body: `<div id="all">${LATER_TEXT.repeat(100)}</div>` },
      ],
    });

    expect(content).not.toContain('Paid');
  });
});

describe('resources', () => {
  const MEDIA_TYPE_BY_NAME = {
    'first.png': 'image/png',
    'later.png': 'image/png',
    'background.png': 'image/png',
    'book.css': 'text/css',
    'text.woff2': 'font/woff2',
    'book.mp3': 'audio/mpeg',
    'extra.xhtml': 'application/xhtml+xml',
  };

  async function listResources(markup: string) {
    const entries = Object.entries(MEDIA_TYPE_BY_NAME);
    const manifest = entries.map(([name, type]) => `<item id="${name}" href="${name}" media-type="${type}"/>`).join('');
    const files = {
      ...Object.fromEntries(entries.map(([name]) => [`EPUB/${name}`, 'content'])),
      'EPUB/book.css': '@font-face { src: url("text.woff2") } .later { background: url(background.png) }',
    };
    const { paths } = await cutChapters(`${markup}<p>${FIRST_TEXT}</p>`, { manifest, files }, '<img src="later.png"/>');
    return Object.keys(MEDIA_TYPE_BY_NAME).filter((name) => paths.includes(`EPUB/${name}`));
  }

  test("keeps the chapter's image and no other", async () => {
    expect(await listResources('<img src="first.png"/>')).toEqual(['first.png']);
  });

  test('keeps a style sheet with its fonts and without its images', async () => {
    expect(await listResources('<link rel="stylesheet" href="book.css"/>')).toEqual(['book.css', 'text.woff2']);
  });

  test('drops embedded audio and linked files', async () => {
    const markup = '<audio src="book.mp3"/><a href="later.png"/><iframe src="extra.xhtml"/>';

    expect(await listResources(markup)).toEqual([]);
  });
});
