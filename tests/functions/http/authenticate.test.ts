import { Agent } from 'node:https';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { generateKeyPair, SignJWT } from 'jose';

import { syncEndpoint } from '@/domain/sync/sync';
import { Authenticator } from '@/functions/src/http/authenticate';
import { FakeClock } from '@/tests/support/fake-clock';

jest.mock('@/functions/src/log-error');

const PROJECT_ID = 'demo-outage';

/** Fails every connection before it opens, so the SDK's real fetch of Google's keys fails and nothing is sent. */
class OfflineAgent extends Agent {
  override createConnection(): never {
    throw new Error('network is unreachable');
  }
}

// With this variable the SDK skips the signature check, and fetches no keys.
jest.replaceProperty(process, 'env', { ...process.env, FIREBASE_AUTH_EMULATOR_HOST: undefined });
const credential = { getAccessToken: async () => ({ access_token: 'unused', expires_in: 3600 }) };
const app = initializeApp({ projectId: PROJECT_ID, credential, httpAgent: new OfflineAgent() }, PROJECT_ID);
afterAll(() => deleteApp(app));

async function signToken(audience: string) {
  return new SignJWT({})
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
    .setIssuer(`https://securetoken.google.com/${PROJECT_ID}`)
    .setAudience(audience)
    .setSubject('uid-1')
    .setExpirationTime('1h')
    .sign((await generateKeyPair('RS256')).privateKey);
}

function authenticateToken(idToken: string) {
  const route = { endpoint: syncEndpoint, handleRequest: async () => ({}) };
  const authenticator = new Authenticator(getAuth(app), new FakeClock(0));
  return authenticator.authenticateRequest(route, new Headers({ Authorization: `Bearer ${idToken}` }));
}

test('answers 503 when Google’s keys cannot be fetched', async () => {
  await expect(authenticateToken(await signToken(PROJECT_ID))).rejects.toMatchObject({ status: 503 });
});

test('answers 401 for a token of another project', async () => {
  await expect(authenticateToken(await signToken('other-project'))).rejects.toMatchObject({ status: 401 });
});

test('answers 401 for a token that is not a JWT', async () => {
  await expect(authenticateToken('not-a-token')).rejects.toMatchObject({ status: 401 });
});
