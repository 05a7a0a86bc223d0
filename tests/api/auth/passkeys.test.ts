import { millisecondsInMinute } from 'date-fns/constants';
import { decodeJwt } from 'jose';

import { getAccountEndpoint } from '@/domain/account/account';
import {
  addPasskeyEndpoint,
  createAssertionOptionsEndpoint,
  createRegistrationOptionsEndpoint,
  deletePasskeyEndpoint,
  listPasskeysEndpoint,
  signInWithPasskeyEndpoint,
} from '@/domain/auth/passkeys';
import { preparePasswordResetEndpoint } from '@/domain/auth/sign-in';

import { openActionLink } from '../../e2e/support/action-links';
import { waitForNextSecond } from '../support/account-helpers';
import { addPasskey, signInWithPasskey, TestAuthenticator } from '../support/test-authenticator';
import { createTestServer, type TestMember, type TestServer } from '../support/test-server';

const INVALID_PASSKEY = { status: 400, code: 'invalid_passkey' };
const UNKNOWN_PASSKEY = { status: 400, code: 'unknown_passkey' };

let server: TestServer;
let member: TestMember;
let authenticator: TestAuthenticator;

beforeEach(async () => {
  server = createTestServer();
  member = await server.createMember();
  authenticator = new TestAuthenticator();
});

async function resetPassword(email: string) {
  await waitForNextSecond();
  await server.dependencies.auth.generatePasswordResetLink(email);
  await openActionLink(email, 'PASSWORD_RESET', 'a new password');
}

describe('adding a passkey', () => {
  test('lists it without its key', async () => {
    const { id } = await addPasskey(server, member);

    expect(await server.sendRequest(listPasskeysEndpoint, {}, member)).toEqual({
      passkeys: [{ id, deviceName: 'iPhone', createdAt: server.clock.nowMs, lastUsedAt: null }],
    });
  });

  test('needs a sign-in within the last 5 minutes', async () => {
    server.clock.nowMs = Date.now() + 6 * millisecondsInMinute;

    await expect(addPasskey(server, member)).rejects.toMatchObject({ status: 403, code: 'recent_sign_in_required' });
  });

  test('excludes the credentials that the account already has', async () => {
    await addPasskey(server, member, authenticator);

    const { excludeCredentials } = await server.sendRequest(createRegistrationOptionsEndpoint, {}, member);

    expect(excludeCredentials).toEqual([{ id: authenticator.credentialId.toString('base64url'), type: 'public-key' }]);
  });

  test('refuses a challenge that was issued to another member', async () => {
    const options = await server.sendRequest(createRegistrationOptionsEndpoint, {}, await server.createMember());
    const body = { deviceName: 'iPhone', registration: authenticator.createRegistration(options) };

    await expect(server.sendRequest(addPasskeyEndpoint, { body }, member)).rejects.toMatchObject(INVALID_PASSKEY);
  });

  test('refuses the credential ID of another member', async () => {
    await addPasskey(server, await server.createMember(), authenticator);

    await expect(addPasskey(server, member, authenticator)).rejects.toMatchObject(INVALID_PASSKEY);
  });

  test('refuses an attestation format that carries certificates', async () => {
    authenticator.attestationFormat = 'android-key';

    await expect(addPasskey(server, member, authenticator)).rejects.toThrow('has certificates');
  });

  test('refuses an eleventh passkey', async () => {
    for (let index = 0; index < 10; index += 1) await addPasskey(server, member);

    await expect(addPasskey(server, member)).rejects.toMatchObject({ code: 'passkey_limit_reached' });
  });
});

describe('signing in with a passkey', () => {
  let passkeyId: string;

  beforeEach(async () => {
    passkeyId = (await addPasskey(server, member, authenticator)).id;
  });

  async function createAssertion() {
    return authenticator.createAssertion(await server.sendRequest(createAssertionOptionsEndpoint, {}));
  }

  test('returns a custom token of its account', async () => {
    const { customToken } = await signInWithPasskey(server, authenticator);

    expect(decodeJwt(customToken).uid).toBe(member.uid);
  });

  test('records the time of use', async () => {
    await signInWithPasskey(server, authenticator);

    const { passkeys } = await server.sendRequest(listPasskeysEndpoint, {}, member);
    expect(passkeys).toMatchObject([{ lastUsedAt: server.clock.nowMs }]);
  });

  test('refuses a replayed assertion', async () => {
    const body = await createAssertion();
    await server.sendRequest(signInWithPasskeyEndpoint, { body });

    await expect(server.sendRequest(signInWithPasskeyEndpoint, { body })).rejects.toMatchObject(INVALID_PASSKEY);
  });

  test('refuses a challenge after 5 minutes', async () => {
    const body = await createAssertion();
    server.clock.advanceTime(5 * millisecondsInMinute);

    await expect(server.sendRequest(signInWithPasskeyEndpoint, { body })).rejects.toMatchObject(INVALID_PASSKEY);
  });

  test('refuses client data that is not JSON', async () => {
    const body = await createAssertion();
    body.response.clientDataJSON = 'bm90IGpzb24';

    await expect(server.sendRequest(signInWithPasskeyEndpoint, { body })).rejects.toMatchObject(INVALID_PASSKEY);
  });

  test('refuses a signature by another key', async () => {
    const otherAuthenticator = new TestAuthenticator();
    otherAuthenticator.credentialId = authenticator.credentialId;

    await expect(signInWithPasskey(server, otherAuthenticator)).rejects.toMatchObject(INVALID_PASSKEY);
  });

  test('refuses another origin', async () => {
    authenticator.origin = 'https://other.test';

    await expect(signInWithPasskey(server, authenticator)).rejects.toMatchObject(INVALID_PASSKEY);
  });

  test('refuses an assertion without user verification', async () => {
    authenticator.isUserVerified = false;

    await expect(signInWithPasskey(server, authenticator)).rejects.toMatchObject(INVALID_PASSKEY);
  });

  test('refuses a removed passkey', async () => {
    await server.sendRequest(deletePasskeyEndpoint, { params: { passkeyId } }, member);

    await expect(signInWithPasskey(server, authenticator)).rejects.toMatchObject(UNKNOWN_PASSKEY);
  });

  test('refuses the passkey of a user that was deleted in the Firebase console', async () => {
    await server.dependencies.auth.deleteUser(member.uid);

    await expect(signInWithPasskey(server, authenticator)).rejects.toMatchObject(UNKNOWN_PASSKEY);
  });

  test('still works after a password reset', async () => {
    await resetPassword(member.email);

    await expect(signInWithPasskey(server, authenticator)).resolves.toMatchObject({ uid: member.uid });
  });
});

describe('a passkey that was added before the email was verified', () => {
  beforeEach(async () => {
    member = await server.createMember({ emailVerified: false });
    await addPasskey(server, member, authenticator);
  });

  async function verifyEmail() {
    await server.dependencies.auth.generateEmailVerificationLink(member.email);
    await openActionLink(member.email, 'VERIFY_EMAIL');
  }

  function preparePasswordReset() {
    return server.sendRequest(preparePasswordResetEndpoint, { body: { email: member.email } });
  }

  test('is revoked by a password reset while the email is unverified', async () => {
    await signInWithPasskey(server, authenticator);
    await server.sendRequest(getAccountEndpoint, {}, member);
    await preparePasswordReset();

    await resetPassword(member.email);

    await expect(signInWithPasskey(server, authenticator)).rejects.toMatchObject(UNKNOWN_PASSKEY);
  });

  test('stays revoked although the reset verified the email', async () => {
    await resetPassword(member.email);

    await preparePasswordReset();

    await expect(signInWithPasskey(server, authenticator)).rejects.toMatchObject(UNKNOWN_PASSKEY);
  });

  test('persists after a password reset once the app has fetched the verified account', async () => {
    await verifyEmail();
    await server.sendRequest(getAccountEndpoint, {}, member);

    await resetPassword(member.email);

    await expect(signInWithPasskey(server, authenticator)).resolves.toMatchObject({ uid: member.uid });
  });

  test('persists after a password reset when the owner verified while signed out', async () => {
    await verifyEmail();
    await preparePasswordReset();

    await resetPassword(member.email);

    await expect(signInWithPasskey(server, authenticator)).resolves.toMatchObject({ uid: member.uid });
  });
});

test('preparing a password reset succeeds for an unknown address', async () => {
  const body = { email: `unknown.${member.email}` };

  expect(await server.sendRequest(preparePasswordResetEndpoint, { body })).toEqual({});
});

test('refuses the 101st sign-in challenge for one client address within an hour', async () => {
  const statuses: number[] = [];
  while (statuses.length < 101) {
    const headers = { 'X-Forwarded-For': `forged-${statuses.length}, 127.0.0.1` };
    const response = await server.fetch(`http://api.test${createAssertionOptionsEndpoint.path}`, {
      method: 'POST',
      headers,
    });
    statuses.push(response.status);
  }

  expect(statuses.slice(99)).toEqual([200, 429]);
});
