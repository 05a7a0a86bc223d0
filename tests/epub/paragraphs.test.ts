import { readEpub } from '@/epub/read-epub';
import { buildEpub } from '@/tests/support/epub-builder';

async function readParagraphs(body: string) {
  return (await readEpub(buildEpub({ chapters: [{ name: 'One', body }] }))).paragraphs;
}

async function readSentenceTexts(body: string) {
  return (await readParagraphs(body)).flatMap(({ sentences }) => sentences.map((sentence) => sentence.text));
}

test('gives each sentence its CFI range and offsets', async () => {
  const [paragraph] = await readParagraphs('<p>Ask. Then <em>listen.</em></p>');

  expect(paragraph?.sentences).toEqual([
    { text: 'Ask.', cfiRange: 'epubcfi(/6/2!/4/2,/1:0,/1:4)', startOffset: 0, endOffset: 4 },
    { text: 'Then listen.', cfiRange: 'epubcfi(/6/2!/4/2,/1:5,/2/1:7)', startOffset: 5, endOffset: 17 },
  ]);
});

test.each([
  ['a title and initials', '<p>Mr. J. Smith came. He left.</p>', ['Mr. J. Smith came.', 'He left.']],
  ['a closing quotation mark', '<p>“Go now.” She went.</p>', ['“Go now.”', 'She went.']],
  ['a line break in the source', '<p>One long\n   line.</p>', ['One long line.']],
  ['a br element', '<p>First line<br/>second line.</p>', ['First line second line.']],
  ['a list number', '<p>1. Name it. Then act.</p>', ['1. Name it.', 'Then act.']],
  ['text around a nested block', '<div>Before<p>Inside</p>After</div>', ['Before', 'Inside', 'After']],
  ['Japanese with ruby', '<p><ruby>山<rt>やま</rt></ruby>を登る。考えた。</p>', ['山を登る。', '考えた。']],
  ['an ornament', '<p>* * *</p>', []],
])('splits sentences with %s', async (_feature, body, expectedTexts) => {
  expect(await readSentenceTexts(body)).toEqual(expectedTexts);
});

test('does not cut a sentence in a very long paragraph', async () => {
  const texts = await readSentenceTexts(`<p>${'Say what done means. '.repeat(1000)}</p>`);

  expect(texts).toEqual(Array(1000).fill('Say what done means.'));
});

test.each([
  '<a epub:type="noteref" href="#n">12</a>',
  '<sup><a href="#n">12</a></sup>',
  '<a href="#n"><sup>12</sup></a>',
  '<a href="#n">[12]</a>',
  '<span role="doc-pagebreak">12</span>',
])('leaves %s out of the sentence text', async (markup) => {
  expect(await readSentenceTexts(`<p>Trust${markup} grows.${markup} Slowly.</p>`)).toEqual(['Trust grows.', 'Slowly.']);
});

test('flags headings and their subtitles', async () => {
  const paragraphs = await readParagraphs('<hgroup><h2>I</h2><p>Trust</p></hgroup><p>It grows.</p>');

  expect(paragraphs.map((paragraph) => paragraph.isHeading)).toEqual([true, true, false]);
});

test('a footnote is not main text', async () => {
  const paragraphs = await readParagraphs('<p>One.</p><aside epub:type="footnote"><p>Note.</p></aside><p>Two.</p>');

  expect(paragraphs.map((paragraph) => paragraph.isMainText)).toEqual([true, false, true]);
});

test('assigns each paragraph to its chapter', async () => {
  const { paragraphs } = await readEpub(buildEpub());

  expect(paragraphs.map((paragraph) => paragraph.chapterIndex)).toEqual([0, 0, 1, 1]);
});
