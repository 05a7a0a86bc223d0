import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const DOCUMENT_PATHS = [
  'authors/author',
  'titles/title',
  'courses/course',
  'catalog/state',
  'catalogShards/0',
  'catalogOutlines/0',
  'publications/item',
  'itemCorrections/item',
  'authorCorrections/author',
  'publishingJobs/job',
  'titleReports/title',
  'sampleAttempts/item',
  'healthChecks/check',
  'passkeys/credential',
  'passkeyChallenges/challenge',
  'rateLimits/limit',
  'signInCodes/code',
  'pathwayRules/current',
  'storefront/current',
  'guideDrafts/item',
  'companionCounts/instance',
  'companionReports/report',
  'resolvedCompanionReports/report',
  'companionSketches/title',
  'storeAccounts/owner',
  'storeTransactions/transaction',
  'users/owner',
  'users/owner/checkouts/checkout',
  'users/owner/purchases/purchase',
  'users/owner/companionThreads/thread',
  'users/owner/companionThreads/thread/messages/message',
  'users/owner/companionUsage/current',
  'users/owner/pathways/pathway',
  'users/owner/records/record',
  'users/owner/records/commitment:commitment-1',
  'users/owner/sync/state',
];
const PERMISSION_DENIED = { code: 'permission-denied' };

let environment: RulesTestEnvironment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(DOCUMENT_PATHS.map((documentPath) => firestore.doc(documentPath).set({ uid: 'owner' })));
  });
});

afterAll(() => environment.cleanup());

describe.each([
  ['the owner', () => environment.authenticatedContext('owner')],
  ['another member', () => environment.authenticatedContext('other')],
  ['an editor', () => environment.authenticatedContext('editor', { editor: true })],
  ['a guest', () => environment.unauthenticatedContext()],
])('a Firestore client of %s', (_description, createContext) => {
  let firestore: ReturnType<ReturnType<typeof createContext>['firestore']>;

  beforeAll(() => {
    firestore = createContext().firestore();
  });

  test.each(DOCUMENT_PATHS)('cannot read %s', async (documentPath) => {
    await expect(firestore.doc(documentPath).get()).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each(DOCUMENT_PATHS)('cannot write %s', async (documentPath) => {
    await expect(firestore.doc(documentPath).set({ plan: 'visionary' })).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each(DOCUMENT_PATHS)('cannot delete %s', async (documentPath) => {
    await expect(firestore.doc(documentPath).delete()).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
