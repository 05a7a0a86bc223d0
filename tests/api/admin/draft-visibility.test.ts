import { randomUUID } from 'node:crypto';

import { FAKE_STORE_NAME } from '@/dev/fake-store/fake-store-endpoints';
import { createFakeStoreVerifier } from '@/dev/fake-store/fake-store-verifier';
import { moveAnchorsEndpoint } from '@/domain/anchors/anchor';
import type { Endpoint, EndpointInput } from '@/domain/api/endpoint';
import { createCheckoutEndpoint } from '@/domain/billing/billing';
import { type Title, titleSchema } from '@/domain/catalog/catalog';
import * as catalog from '@/domain/catalog/catalog-endpoints';
import { askQuestionEndpoint, listSuggestionsEndpoint } from '@/domain/companion/companion-endpoints';
import * as guide from '@/domain/guide/guide-endpoints';
import { createMediaUrlEndpoint } from '@/domain/media/media';
import { goalSchema } from '@/domain/pathway/assessment-questions';
import { scoreAssessmentEndpoint } from '@/domain/pathway/pathway-endpoints';
import { createSampleUrlEndpoint } from '@/domain/sample/sample-files';
import { getStorefrontEndpoint } from '@/domain/storefront/storefront-endpoints';
import { buildChapter } from '@/tests/support/companion-books';
import { buildEpub } from '@/tests/support/epub-builder';
import { buildAnswers } from '@/tests/support/pathway-builders';
import { buildGuideFile, GUIDED_CHAPTERS } from '@/tests/support/study-guide-builder';

import { getEditableItem, publishDraft, setListing } from '../support/draft-items';
import { createTestEditor } from '../support/test-editor';
import { createTestServer } from '../support/test-server';

const itemId = 'zebra';
const authorId = 'zebra-author';
const QUESTION = 'I keep checking every detail of my team’s work and cannot stop micromanaging';
/** Occurs in the title's ID, name, author, topic, chapter, guide or text. */
const TITLE_CONTENT_PATTERN = /zebra|letting go|lighthouse|"micromanaging"/i;

type SendRequest = <E extends Endpoint>(endpoint: E, input: EndpointInput<E>) => Promise<unknown>;
type RouteCase = [name: string, callRoute: (send: SendRequest, title: Title) => Promise<unknown>];

function askQuestion(send: SendRequest, scope: 'general' | 'book' | 'author', scopeId?: string) {
  const body = { scope, scopeId, messageId: 'question', text: QUESTION };
  return send(askQuestionEndpoint, { params: { threadId: randomUUID() }, body });
}

/** Routes whose request names the title or its author. */
const DIRECT_ROUTES: RouteCase[] = [
  ['detail', (send) => send(catalog.getItemEndpoint, { params: { itemId } })],
  ['related items', (send) => send(catalog.listRelatedItemsEndpoint, { params: { itemId } })],
  ['author', (send) => send(catalog.getAuthorEndpoint, { params: { authorId } })],
  ['ideas', (send) => send(guide.listIdeasEndpoint, { params: { itemId } })],
  ['sample ideas', (send) => send(guide.listSampleIdeasEndpoint, { params: { itemId } })],
  ['media URL', (send, title) => send(createMediaUrlEndpoint, { body: { fileKey: title.epubKey! } })],
  ['sample URL', (send, title) => send(createSampleUrlEndpoint, { body: { fileKey: title.sample!.ebook!.epubKey } })],
  [
    'anchors',
    (send, { contentVersion }) => send(moveAnchorsEndpoint, { body: { titleId: itemId, contentVersion, anchors: [] } }),
  ],
  [
    'checkout',
    (send) =>
      send(createCheckoutEndpoint, {
        body: { checkoutId: randomUUID(), store: FAKE_STORE_NAME, productId: 'title.zebra' },
      }),
  ],
  ['question about the book', (send) => askQuestion(send, 'book', itemId)],
  ['question to the author', (send) => askQuestion(send, 'author', authorId)],
  ['suggestions for the book', (send) => send(listSuggestionsEndpoint, { query: { scope: 'book', scopeId: itemId } })],
];

/** Routes that choose what to return. */
const LIST_ROUTES: RouteCase[] = [
  ['browse', (send) => send(catalog.searchCatalogEndpoint, { query: {} })],
  ['search by name', (send) => send(catalog.searchCatalogEndpoint, { query: { text: 'zebra' } })],
  ['search by situation', (send) => send(catalog.searchCatalogEndpoint, { query: { text: QUESTION } })],
  ['lookup', (send) => send(catalog.lookUpItemsEndpoint, { body: { itemIds: [itemId] } })],
  ['newest by author', (send) => send(catalog.listNewestByAuthorsEndpoint, { body: { authorIds: [authorId] } })],
  ['items related to another', (send) => send(catalog.listRelatedItemsEndpoint, { params: { itemId: 'other' } })],
  ['topics', (send) => send(catalog.listTopicsEndpoint, {})],
  ['author search', (send) => send(catalog.searchAuthorsEndpoint, { query: { text: 'zebra' } })],
  ["author's quotation", (send) => send(guide.getAuthorQuotationEndpoint, { params: { authorId } })],
  ['storefront', (send) => send(getStorefrontEndpoint, {})],
  ['pathway', (send) => send(scoreAssessmentEndpoint, { body: { answers: buildAnswers() } })],
  ['general question', (send) => askQuestion(send, 'general')],
  ['general suggestions', (send) => send(listSuggestionsEndpoint, { query: { scope: 'general' } })],
];

const CURATION_FILES = {
  'storefront.yaml': JSON.stringify({
    featured: { item: itemId, tagline: 'Let go.' },
    shelves: [{ id: 'basics', name: 'Basics', description: 'Start here.', items: [itemId, 'other'] }],
  }),
  'pathway-rules.yaml': JSON.stringify({
    seasonNames: Object.fromEntries(goalSchema.options.map((goal) => [goal, 'Season'])),
    maxItemCount: 6,
    rules: [itemId, 'other'].map((id) => ({ itemId: id, reason: 'For everyone.' })),
  }),
};

/** A catalog of the title and one listed title on a shared topic, as a Visionary sees it. */
async function createCatalog({ isListed }: { isListed: boolean }) {
  const receiptVerifiers = [createFakeStoreVerifier('test-signing-key', 'https://store.test')];
  const editor = await createTestEditor(createTestServer({ receiptVerifiers }));
  const chapters = [...GUIDED_CHAPTERS, buildChapter('Later', ...Array(60).fill('The cupboard is upstairs.'))];
  await publishDraft(
    editor,
    itemId,
    { name: 'Zebra', authors: ['Zebra Author'], topics: ['Zebra care', 'Teams'], guideFile: buildGuideFile() },
    buildEpub({ chapters }),
  );
  const otherEpub = buildEpub({ chapters: [buildChapter('Stationery', 'Pens are in the drawer.')] });
  await publishDraft(editor, 'other', { isDraft: false, topics: ['Teams'] }, otherEpub);
  const results = await editor.publishFiles(CURATION_FILES);
  expect(results.map(({ outcome }) => outcome)).toEqual(['created', 'created']);
  await setListing(editor, [itemId], isListed);

  const member = await editor.server.createMember({ plan: 'visionary' });
  const title = titleSchema.parse((await getEditableItem(editor, itemId)).item);
  const send: SendRequest = (endpoint, input) => editor.server.sendRequest(endpoint, input, member);
  return { callRoute: (callRoute: RouteCase[1]) => callRoute(send, title) };
}

let testCatalog: Awaited<ReturnType<typeof createCatalog>>;

describe('a draft', () => {
  beforeAll(async () => {
    testCatalog = await createCatalog({ isListed: false });
  });

  test.each(DIRECT_ROUTES)('is not found by: %s', async (_name, callRoute) => {
    await expect(testCatalog.callRoute(callRoute)).rejects.toMatchObject({ status: 404 });
  });

  test.each(LIST_ROUTES)('is absent from: %s', async (_name, callRoute) => {
    expect(JSON.stringify(await testCatalog.callRoute(callRoute))).not.toMatch(TITLE_CONTENT_PATTERN);
  });
});

describe('the same title, once listed', () => {
  beforeAll(async () => {
    testCatalog = await createCatalog({ isListed: true });
  });

  test.each(DIRECT_ROUTES)('is found by: %s', async (_name, callRoute) => {
    await expect(testCatalog.callRoute(callRoute)).resolves.toBeDefined();
  });

  test.each(LIST_ROUTES)('is present in: %s', async (_name, callRoute) => {
    expect(JSON.stringify(await testCatalog.callRoute(callRoute))).toMatch(TITLE_CONTENT_PATTERN);
  });
});
