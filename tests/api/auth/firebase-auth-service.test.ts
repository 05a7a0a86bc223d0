import { randomUUID } from 'node:crypto';

import { deleteApp, type FirebaseApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { decodeJwt } from 'jose';

import { DEV_API_KEY, DEV_PROJECT_ID, getDevUrls } from '@/dev/addresses';
import { TEST_PASSWORD } from '@/dev/test-logins';
import { getAccountEndpoint } from '@/domain/account/account';
import { NetworkError } from '@/domain/api/api-error';
import type { AuthService } from '@/services/auth/auth-service';
import { createFirebaseAuthService } from '@/services/auth/firebase-auth-service';
import { consoleLogger } from '@/services/logging/console-logger';

import { findActionLink, openActionLink } from '../../e2e/support/action-links';
import { flushPromises } from '../../support/flush-promises';
import { createTestServer } from '../support/test-server';

const server = createTestServer();
const adminAuth = server.dependencies.auth;
let app: FirebaseApp;
let auth: AuthService;

beforeEach(() => {
  app = initializeApp({ apiKey: DEV_API_KEY, projectId: DEV_PROJECT_ID }, randomUUID());
  const firebaseAuth = initializeAuth(app);
  connectAuthEmulator(firebaseAuth, getDevUrls().auth, { disableWarnings: true });
  auth = createFirebaseAuthService(firebaseAuth, consoleLogger);
});

afterEach(() => deleteApp(app));

async function signInAsNewMember() {
  const member = await server.createMember({ emailVerified: false });
  await auth.signInWithPassword(member.email, TEST_PASSWORD);
  return member;
}

test('a new account has its name by the time the verification link is sent', async () => {
  const email = `${randomUUID()}@cairnway.test`;

  await auth.signUp({ displayName: 'Noor', email, password: TEST_PASSWORD });
  while (!(await findActionLink(email, 'VERIFY_EMAIL'))) await flushPromises();

  expect(await adminAuth.getUserByEmail(email)).toMatchObject({ displayName: 'Noor' });
});

test('refuses to sign up with an address that has an account', async () => {
  const { email } = await server.createMember();

  await expect(auth.signUp({ displayName: 'Noor', email, password: TEST_PASSWORD })).rejects.toMatchObject({
    code: 'email_in_use',
  });
});

test('reports a wrong password and an unknown address alike', async () => {
  const { email } = await server.createMember();

  await expect(auth.signInWithPassword(email, 'wrong')).rejects.toMatchObject({ code: 'invalid_credentials' });
  await expect(auth.signInWithPassword(`x${email}`, 'wrong')).rejects.toMatchObject({ code: 'invalid_credentials' });
});

test('a password reset succeeds for an unknown address', async () => {
  await expect(auth.sendPasswordResetEmail(`${randomUUID()}@cairnway.test`)).resolves.toBeUndefined();
});

test('a request fails with a NetworkError when its 10 s timeout elapses', async () => {
  const timeoutController = new AbortController();
  const createTimeoutSignal = jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeoutController.signal);
  const request = auth.sendPasswordResetEmail(`${randomUUID()}@cairnway.test`);

  timeoutController.abort();

  await expect(request).rejects.toThrow(NetworkError);
  expect(createTimeoutSignal).toHaveBeenCalledWith(10_000);
});

test('the reset link sets a password that signs in', async () => {
  const { email, uid } = await server.createMember();
  await auth.sendPasswordResetEmail(email);
  await openActionLink(email, 'PASSWORD_RESET', 'a new password');

  await auth.signInWithPassword(email, 'a new password');

  expect(await auth.getIdToken(uid, false)).toEqual(expect.any(String));
});

test('the token reports a verification that happened outside the app', async () => {
  const { email, uid } = await signInAsNewMember();
  await auth.sendVerificationEmail();
  await openActionLink(email, 'VERIFY_EMAIL');

  await auth.refreshUnverifiedToken();

  expect(decodeJwt((await auth.getIdToken(uid, false)) ?? '').email_verified).toBe(true);
});

test('the email changes only when the link is opened', async () => {
  const { email, uid } = await signInAsNewMember();

  await auth.requestEmailChange(`new.${email}`);
  expect((await adminAuth.getUser(uid)).email).toBe(email);

  await openActionLink(email, 'VERIFY_AND_CHANGE_EMAIL');
  expect((await adminAuth.getUser(uid)).email).toBe(`new.${email}`);
});

test('gives no token for a uid that is not signed in', async () => {
  await signInAsNewMember();

  expect(await auth.getIdToken('another-uid', false)).toBeNull();
});

test('reports an expired session when the account was deleted elsewhere', async () => {
  const { uid } = await signInAsNewMember();
  await adminAuth.deleteUser(uid);

  await expect(auth.getIdToken(uid, true)).rejects.toMatchObject({ code: 'session_expired' });
});

test('reports an expired session when the account was disabled', async () => {
  const { uid } = await signInAsNewMember();
  await adminAuth.updateUser(uid, { disabled: true });

  await expect(auth.getIdToken(uid, true)).rejects.toMatchObject({ code: 'session_expired' });
});

test('removes the avatar', async () => {
  const member = await signInAsNewMember();
  await auth.updateProfile({ displayName: 'Maya', avatarUrl: 'https://media.test/avatar.jpg' });

  await auth.updateProfile({ displayName: 'Maya', avatarUrl: null });

  expect(await server.sendRequest(getAccountEndpoint, {}, member)).toMatchObject({ avatarUrl: null });
});

test.each([
  [{ displayName: 'Noor' }, { displayName: 'Noor', photoURL: 'https://media.test/other.jpg' }],
  [{ avatarUrl: 'https://media.test/own.jpg' }, { displayName: 'Omar', photoURL: 'https://media.test/own.jpg' }],
])('updating %j keeps the field that another device changed', async (changes, expectedUser) => {
  const { uid } = await signInAsNewMember();
  await adminAuth.updateUser(uid, { displayName: 'Omar', photoURL: 'https://media.test/other.jpg' });

  await auth.updateProfile(changes);

  expect(await adminAuth.getUser(uid)).toMatchObject(expectedUser);
});
