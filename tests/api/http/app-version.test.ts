import { createTestServer, type TestMember } from '../support/test-server';

const server = createTestServer({ minAppVersion: '1.10.0' });
let member: TestMember;

beforeAll(async () => {
  member = await server.createMember();
});

async function sendGet(path: string, version?: string) {
  const headers = { Authorization: `Bearer ${member.idToken}`, ...(version && { 'X-App-Version': version }) };
  const response = await server.fetch(`http://api.test${path}`, { headers });
  return [response.status, (await response.json()).code];
}

test.each([
  ['1.9.0', [426, 'update_required']],
  ['1.10.0', [200, undefined]],
  ['2.0.0', [200, undefined]],
  [undefined, [426, 'update_required']],
  ['latest', [400, 'invalid_request']],
])('with a minimum of 1.10.0, a member on version %s gets %j', async (version, expectedOutcome) => {
  expect(await sendGet('/v1/passkeys', version)).toEqual(expectedOutcome);
});

test('refuses a guest on an older version', async () => {
  expect(await sendGet('/v1/topics', '1.9.0')).toEqual([426, 'update_required']);
});

test('serves a public route to a caller that is not the app', async () => {
  expect(await sendGet('/.well-known/apple-app-site-association')).toEqual([200, undefined]);
});
