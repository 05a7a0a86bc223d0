import { setEditorRole } from '@/admin/editor-role';
import { DEV_API_KEY, getDevUrls } from '@/dev/addresses';
import { requestIdToken } from '@/dev/seed/create-login';
import { listAdminItemsEndpoint } from '@/domain/admin/admin-endpoints';
import { createAdminRoutes } from '@/functions/src/create-admin-api';

import { waitForNextSecond } from '../support/account-helpers';
import { createTestServer, type TestMember } from '../support/test-server';

const server = createTestServer();
const { auth } = server.dependencies;
const endpoints = createAdminRoutes(server.dependencies).map((route) => route.endpoint);

let revokedEditor: TestMember;

beforeAll(async () => {
  revokedEditor = await server.createMember({ isEditor: true });
  await waitForNextSecond();
  await setEditorRole(auth, revokedEditor.email, false);
});

async function listItemsAfterSignIn({ email }: TestMember) {
  return server.sendRequest(listAdminItemsEndpoint, {}, { idToken: await requestIdToken(email) });
}

describe.each(endpoints)('$method $path', ({ method, path }) => {
  const url = `http://admin.test${path.replace(/\{\w+\}/g, 'id')}`;

  test('answers 401 to a guest', async () => {
    expect((await server.fetch(url, { method: method.toUpperCase() })).status).toBe(401);
  });

  test('answers 403 to a member on the highest plan', async () => {
    const { idToken } = await server.createMember({ plan: 'visionary' });

    const response = await server.fetch(url, {
      method: method.toUpperCase(),
      headers: { Authorization: `Bearer ${idToken}` },
    });

    expect(response.status).toBe(403);
  });

  test('answers 401 to the token that a revoked editor already had', async () => {
    const headers = { Authorization: `Bearer ${revokedEditor.idToken}` };

    expect((await server.fetch(url, { method: method.toUpperCase(), headers })).status).toBe(401);
  });

  test('answers 403 to a revoked editor who signs in again', async () => {
    const headers = { Authorization: `Bearer ${await requestIdToken(revokedEditor.email)}` };

    expect((await server.fetch(url, { method: method.toUpperCase(), headers })).status).toBe(403);
  });
});

test('granting the role allows access to the admin API', async () => {
  const member = await server.createMember();

  await setEditorRole(auth, member.email, true);

  expect(await listItemsAfterSignIn(member)).toEqual({ items: [] });
});

test('revoking the role denies access to the admin API', async () => {
  const editor = await server.createMember({ isEditor: true });

  await setEditorRole(auth, editor.email, false);

  await expect(listItemsAfterSignIn(editor)).rejects.toMatchObject({ code: 'editor_required' });
});

test('the role is not granted to an unverified address', async () => {
  const member = await server.createMember({ emailVerified: false });

  await expect(setEditorRole(auth, member.email, true)).rejects.toThrow('is not verified');
});

test('granting the role to an unknown address names it', async () => {
  await expect(setEditorRole(auth, 'nobody@cairnway.test', true)).rejects.toThrow(
    'no account has email "nobody@cairnway.test"',
  );
});

test("a member's profile update cannot set the role", async () => {
  const member = await server.createMember();

  await fetch(`${getDevUrls().auth}/identitytoolkit.googleapis.com/v1/accounts:update?key=${DEV_API_KEY}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ idToken: member.idToken, customAttributes: '{"editor":true}' }),
  });

  await expect(listItemsAfterSignIn(member)).rejects.toMatchObject({ code: 'editor_required' });
});
