import type { Title } from '@/domain/catalog/catalog';
import { buildEpub } from '@/tests/support/epub-builder';

import { test as appTest } from './fixtures';
import { publishEpub, setTitleListing } from './publish-epub';

export function buildParagraphs(chapterNumber: number, paragraphCount: number) {
  return Array.from(
    { length: paragraphCount },
    (_, index) =>
      `<p>Paragraph ${chapterNumber}.${index + 1} says that a handover names the outcome, the date and the limits of the decision.</p>`,
  ).join('\n');
}

/** A book with numbered paragraphs, a footnote, an external link and a publisher's own colours. */
export function buildTestBook(preface = '') {
  return buildEpub({
    name: 'Field Notes on Handing Over',
    metadata: '<dc:subject>Delegation</dc:subject>',
    chapters: [
      {
        name: 'Letting Go',
        body: `<h1>Letting Go</h1>${preface}
          <p style="color: black; background: white">Name the outcome before you name the owner.<a
            epub:type="noteref" href="chapter-4.xhtml#note-1">1</a> A café’s manager agrees on a date as well.</p>
          <p>There is a <a href="https://example.com/checklist">checklist</a> for the first conversation.</p>`,
      },
      { name: 'Checking In', body: `<h1>Checking In</h1>${buildParagraphs(2, 20)}` },
      { name: 'Stepping Back', body: `<h1>Stepping Back</h1>${buildParagraphs(3, 60)}` },
      {
        name: 'Notes',
        type: 'backmatter',
        body: `<h1>Notes</h1><aside id="note-1" epub:type="footnote"><p>An outcome is something that a
          colleague could check without asking you. <a epub:type="backlink" href="chapter-1.xhtml">Back</a></p></aside>`,
      },
    ],
  });
}

export const test = appTest.extend<object, { testBook: Title }>({
  testBook: [
    async ({}, provideFixture, { parallelIndex }) => {
      const title = await publishEpub(`reader-test-book-${parallelIndex}`, buildTestBook());
      await provideFixture(title);
      await setTitleListing(title.id, false);
    },
    { scope: 'worker' },
  ],
});
