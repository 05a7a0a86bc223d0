import type { Endpoint } from '@/domain/api/endpoint';
import { createAdminRoutes } from '@/functions/src/create-admin-api';
import { createApiRoutes } from '@/functions/src/create-api';

import { dumpDocuments } from './support/account-helpers';
import { createPopulatedMember, PRIVATE_TEXT } from './support/populated-member';
import { createTestServer } from './support/test-server';
import { createTestStore, type TestStore } from './support/test-store';

/** Adding a line here means that anyone on the internet may call the route. */
const EXPECTED_PUBLIC_ROUTES = [
  'api get /.well-known/apple-app-site-association',
  'api get /.well-known/assetlinks.json',
  'api get /v1/authors',
  'api get /v1/authors/{authorId}',
  'api get /v1/authors/{authorId}/quotation',
  'api get /v1/catalog',
  'api get /v1/catalog/{itemId}',
  'api get /v1/catalog/{itemId}/related',
  'api get /v1/catalog/{itemId}/sample-ideas',
  'api get /v1/storefront',
  'api get /v1/topics',
  'api post /v1/assessment-scores',
  'api post /v1/billing/webhooks/{store}',
  'api post /v1/catalog/lookup',
  'api post /v1/catalog/newest',
  'api post /v1/deleted-accounts/lookup',
  'api post /v1/sample-urls',
  'api post /v1/sign-in/code',
  'api post /v1/sign-in/code-requests',
  'api post /v1/sign-in/passkey',
  'api post /v1/sign-in/passkey-options',
  'api post /v1/sign-in/password-reset-preparations',
];

/** A valid body for each member route that has both a body and an ID in its path. */
const BODY_BY_PATH: Record<string, object> = {
  '/v1/billing/checkouts/{checkoutId}/result': { result: 'ended' },
  '/v1/companion/threads/{threadId}/messages': {
    scope: 'general',
    messageId: 'question-2',
    text: 'Why?',
  },
  '/v1/companion/threads/{threadId}/messages/{messageId}/report': { reason: 'irrelevant' },
};

function describeRoute(functionName: string, { method, path, access }: Endpoint) {
  return { name: `${functionName} ${method} ${path}`, functionName, method, path, access };
}

const { dependencies } = createTestServer();
const routes = [
  ...createApiRoutes(dependencies).map(({ endpoint }) => describeRoute('api', endpoint)),
  ...createAdminRoutes(dependencies).map(({ endpoint }) => describeRoute('admin', endpoint)),
];
const privateRoutes = routes.filter(({ name }) => !EXPECTED_PUBLIC_ROUTES.includes(name));
const editorRoutes = routes.filter(({ functionName, access }) => functionName === 'admin' || access === 'editor');
const routesWithIds = routes.filter(({ access, path }) => access === 'member' && path.includes('{'));

let server: TestStore;
let memberToken: string;
let deletedEditorToken: string;

beforeAll(async () => {
  server = await createTestStore();
  memberToken = (await server.createMember({ plan: 'visionary' })).idToken;
  const editor = await server.createMember({ isEditor: true });
  await server.dependencies.auth.deleteUser(editor.uid);
  deletedEditorToken = editor.idToken;
});

function callRoute(
  { functionName, method, path }: (typeof routes)[number],
  idToken?: string,
  params: Record<string, string> = {},
) {
  return server.fetch(
    `http://${functionName}.test${path.replace(/\{(\w+)\}/g, (_match, name) => params[name] ?? '_')}`,
    {
      method: method.toUpperCase(),
      headers: idToken ? { Authorization: `Bearer ${idToken}` } : {},
      body: JSON.stringify(BODY_BY_PATH[path]),
    },
  );
}

test('only the expected routes are public', () => {
  const publicRouteNames = routes.filter(({ access }) => access === 'public').map(({ name }) => name);

  expect(publicRouteNames.sort()).toEqual(EXPECTED_PUBLIC_ROUTES);
});

test.each(privateRoutes)('$name refuses a guest', async (route) => {
  expect((await callRoute(route)).status).toBe(401);
});

test.each(privateRoutes)('$name refuses a deleted account', async (route) => {
  expect((await callRoute(route, deletedEditorToken)).status).toBe(401);
});

test.each(editorRoutes)('$name refuses a member who is not an editor', async (route) => {
  expect((await callRoute(route, memberToken)).status).toBe(403);
});

test.each(routesWithIds)('$name neither reveals nor changes the data of another member', async (route) => {
  server = await createTestStore();
  const owner = await createPopulatedMember(server);
  const readOwnerDocuments = async () =>
    (await dumpDocuments(server.dependencies.firestore)).filter((line) => line.includes(owner.uid));
  const expectedDocuments = await readOwnerDocuments();

  const response = await callRoute(route, memberToken, owner.pathParams);

  expect(await response.text()).not.toContain(PRIVATE_TEXT);
  expect(await readOwnerDocuments()).toEqual(expectedDocuments);
  // Fails for a new route until `pathParams` and `BODY_BY_PATH` make a valid request for it.
  expect((await callRoute(route, owner.idToken, owner.pathParams)).status).toBe(200);
});
