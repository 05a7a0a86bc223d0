import { readFile } from 'node:fs/promises';

import { test as base, expect, type Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { getDevUrls } from '@/dev/addresses';
import { requestIdToken } from '@/dev/seed/create-login';
import { TEST_LOGINS } from '@/dev/test-logins';
import { sendEndpointRequest } from '@/domain/api/endpoint-request';
import { formatAuthorNames, type Title } from '@/domain/catalog/catalog';
import { createMediaUrlEndpoint } from '@/domain/media/media';
import { syncMapSchema } from '@/domain/media/timed-text';
import { readEpub } from '@/epub/read-epub';
import { setTitleListing } from '@/tests/e2e/support/publish-epub';

import { listCorpusFiles, publishCorpusFile, readCorpusFile } from './support/corpus-files';

const REFUSAL_BY_FILE: Record<string, string> = {
  'epub-conformance/pkg-spine-duplicate-item-rendering.epub':
    'spine item "EPUB/content_002.xhtml" is listed more than once',
  'epub-conformance/pkg-spine-order-svg.epub': 'spine item "EPUB/1.svg" has media type "image/svg+xml"',
};

const test = base.extend<{ publishFile: (relativePath: string) => Promise<Title> }>({
  async publishFile({}, runTest) {
    const titleIds: string[] = [];
    await runTest(async (relativePath) => {
      const title = await publishCorpusFile(relativePath);
      titleIds.push(title.id);
      return title;
    });
    for (const titleId of titleIds) await setTitleListing(titleId, false);
  },
});

async function downloadFile(fileKey: string | null) {
  const options = { fetch, baseUrl: getDevUrls().api, idToken: await requestIdToken(TEST_LOGINS.visionary.email) };
  const { url } = await sendEndpointRequest(createMediaUrlEndpoint, { body: { fileKey: fileKey! } }, options);
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}

async function downloadSyncMap(title: Title) {
  return syncMapSchema.parse(JSON.parse(strFromU8(await downloadFile(title.syncMapKey))));
}

/** Parses each section in the browser and resolves its CFIs with foliate-js. Returns whole-book character ranges. */
async function resolveInBrowser(page: Page, sections: { source: string; cfiRanges: string[] }[]) {
  const moduleSource = await readFile(require.resolve('foliate-js/epubcfi.js'), 'utf8');
  await page.addScriptTag({ type: 'module', content: `${moduleSource}\nwindow.epubCfi = { parse, toRange };` });
  const epubCfi = await page.waitForFunction<typeof import('foliate-js/epubcfi.js')>('window.epubCfi');

  return epubCfi.evaluate(({ parse, toRange }, sections) => {
    let characterCount = 0;
    return sections.flatMap(({ source, cfiRanges }) => {
      const section = new DOMParser().parseFromString(source, 'application/xhtml+xml');
      const parserError = section.querySelector('parsererror');
      if (parserError) throw new Error(parserError.textContent);

      const offsetByNode = new Map<Node, number>();
      const walker = section.createTreeWalker(section.body, NodeFilter.SHOW_TEXT | NodeFilter.SHOW_CDATA_SECTION);
      while (walker.nextNode()) {
        offsetByNode.set(walker.currentNode, characterCount);
        characterCount += walker.currentNode.nodeValue!.length;
      }
      return cfiRanges.map((cfiRange) => {
        const { startContainer, startOffset, endContainer, endOffset } = toRange(
          section,
          parse(cfiRange.replace(/\(.*?!/, '(')),
        );
        return `${offsetByNode.get(startContainer)! + startOffset}-${offsetByNode.get(endContainer)! + endOffset}`;
      });
    });
  }, sections);
}

for (const file of [...listCorpusFiles('books'), ...listCorpusFiles('epub-conformance')]) {
  const refusal = REFUSAL_BY_FILE[file];
  if (refusal) {
    test(`${file} is refused with its cause`, async ({ publishFile }) => {
      await expect(publishFile(file)).rejects.toThrow(refusal);
    });
    continue;
  }

  test(`${file} is published, and a browser finds every sentence at its CFI`, async ({ publishFile, page }) => {
    const storedFiles = unzipSync(await downloadFile((await publishFile(file)).epubKey));
    const { sectionPaths, paragraphs } = await readEpub(readCorpusFile(file));
    const sections = sectionPaths.map((sectionPath, index) => ({
      source: strFromU8(storedFiles[sectionPath]!),
      cfiRanges: paragraphs
        .filter((paragraph) => paragraph.sectionIndex === index)
        .flatMap(({ sentences }) => sentences.map((sentence) => sentence.cfiRange)),
    }));

    const browserRanges = await resolveInBrowser(page, sections);

    const sentences = paragraphs.flatMap((paragraph) => paragraph.sentences);
    expect(browserRanges).not.toHaveLength(0);
    expect(browserRanges).toEqual(sentences.map(({ startOffset, endOffset }) => `${startOffset}-${endOffset}`));
  });
}

for (const file of listCorpusFiles('books')) {
  test(`${file} has a complete catalog entry without metadata from the editor`, async ({ publishFile }) => {
    expect(await publishFile(file)).toMatchObject({
      coverUrl: expect.stringMatching(/\.jpg$/),
      synopsis: expect.stringMatching(/^[^<>]{100,}$/),
    });
  });
}

test('an EPUB 2 has its contents from the NCX', async ({ publishFile }) => {
  const { ebook } = await publishFile('epub-conformance/epub2-ncx-alice.epub');

  expect(ebook?.chapters[4]?.name).toBe('I—DOWN THE RABBIT-HOLE');
});

test('an EPUB 2 has its cover', async ({ publishFile }) => {
  expect((await publishFile('epub-conformance/epub2-ncx-alice.epub')).coverUrl).toMatch(/\.jpg$/);
});

test('percent-encoded hrefs give the same book as non-ASCII ones', async ({ publishFile }) => {
  const { ebook } = await publishFile('epub-conformance/derived-non-ascii-hrefs.epub');

  expect((await publishFile('epub-conformance/derived-percent-encoded-hrefs.epub')).ebook).toEqual(ebook);
});

test('creators keep their order', async ({ publishFile }) => {
  const title = await publishFile('epub-conformance/pkg-creator-order.epub');

  expect(formatAuthorNames(title)).toBe('Dave Cramer, Wendy Reid, Dan Lazin, Ivan Herman, Brady Duga');
});

test('excess whitespace in metadata is collapsed', async ({ publishFile }) => {
  expect(formatAuthorNames(await publishFile('epub-conformance/pkg-meta-whitespace.epub'))).toBe('Dave Cramer');
});

test('Moby-Dick has two narrated chapters of 23 min 23 s in all', async ({ publishFile }) => {
  const title = await publishFile('epub-conformance/moby-dick-mo.epub');

  expect(title.audioChapters.map((chapter) => chapter.name)).toEqual([
    'Chapter 1. Loomings.',
    'Chapter 2. The Carpet-Bag.',
  ]);
  expect(Math.floor(title.durationSec)).toBe(1403);
});

test('the word clips of Moby-Dick become one marker for their sentence', async ({ publishFile }) => {
  const syncMap = await downloadSyncMap(await publishFile('epub-conformance/moby-dick-mo.epub'));

  expect(syncMap.find((marker) => marker.text === 'Call me Ishmael.')).toMatchObject({
    startSec: 4.768,
    endSec: 5.897,
  });
});

test('a clip without clipEnd lasts until the end of the audio', async ({ publishFile }) => {
  const title = await publishFile('epub-conformance/mol-audio-no-clipend.epub');

  expect((await downloadSyncMap(title)).at(-1)?.endSec).toBe(title.durationSec);
});

test("a second chapter's markers are in whole-book seconds", async ({ publishFile }) => {
  const title = await publishFile('epub-conformance/mol-navigation.epub');

  const marker = (await downloadSyncMap(title)).find(({ text }) => text === 'Chapter 2');
  expect(marker?.startSec).toBe(title.audioChapters[0]!.durationSec);
});

test('overlays without audio give a plain ebook', async ({ publishFile }) => {
  expect(await publishFile('epub-conformance/mol-tts_single.epub')).toMatchObject({
    hasEbook: true,
    hasAudio: false,
    syncMapKey: null,
  });
});
