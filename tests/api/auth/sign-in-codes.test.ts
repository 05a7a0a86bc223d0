import { randomUUID } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';
import { decodeJwt } from 'jose';

import { requestIdToken } from '@/dev/seed/create-login';
import { getAccountEndpoint } from '@/domain/account/account';
import { requestSignInCodeEndpoint, signInWithCodeEndpoint } from '@/domain/auth/sign-in';

import { dumpDocuments, waitForNextSecond } from '../support/account-helpers';
import { addPasskey, signInWithPasskey, TestAuthenticator } from '../support/test-authenticator';
import { createTestServer, type TestMember, type TestServer } from '../support/test-server';

let server: TestServer;
let member: TestMember;

beforeEach(async () => {
  server = createTestServer();
  member = await server.createMember();
});

async function requestCode(email = member.email) {
  await server.sendRequest(requestSignInCodeEndpoint, { body: { email } });
  return server.sentMail.at(-1)?.text.match(/\b\d{6}\b/)?.[0] ?? '';
}

function submitCode(code: string, email = member.email) {
  return server.sendRequest(signInWithCodeEndpoint, { body: { email, code } });
}

/** Returns the error code of each attempt. */
async function submitWrongCodes(correctCode: string, attemptCount: number, email = member.email) {
  const errorCodes: string[] = [];
  while (errorCodes.length < attemptCount) {
    errorCodes.push(await submitCode(correctCode === '000000' ? '000001' : '000000', email).catch(({ code }) => code));
  }
  return errorCodes;
}

async function requestCodes(requestCount: number) {
  for (let index = 0; index < requestCount; index += 1) await requestCode();
}

test('exchanges the emailed code for a custom token of that account', async () => {
  const { customToken } = await submitCode(await requestCode());

  expect(decodeJwt(customToken).uid).toBe(member.uid);
});

test('accepts an address typed with capitals and spaces', async () => {
  await requestCode(` ${member.email.toUpperCase()} `);

  expect(server.sentMail).toMatchObject([{ to: member.email, subject: 'Your Cairnway sign-in code' }]);
});

test('stores neither the code nor the address', async () => {
  const code = await requestCode();

  const storedText = (await dumpDocuments(server.dependencies.firestore)).join();
  expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${member.email}`));
});

test('accepts a code once, even when it is submitted twice at the same time', async () => {
  const code = await requestCode();

  const results = await Promise.allSettled([submitCode(code), submitCode(code)]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('refuses a code after 10 minutes', async () => {
  const code = await requestCode();
  server.clock.advanceTime(10 * millisecondsInMinute);

  await expect(submitCode(code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('accepts the right code on the fifth attempt', async () => {
  const code = await requestCode();
  await submitWrongCodes(code, 4);

  await expect(submitCode(code)).resolves.toHaveProperty('customToken');
});

test('refuses the right code after five wrong attempts', async () => {
  const code = await requestCode();
  await submitWrongCodes(code, 5);

  await expect(submitCode(code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('refuses a code for another address', async () => {
  const otherMember = await server.createMember();

  await expect(submitCode(await requestCode(), otherMember.email)).rejects.toMatchObject({ status: 400 });
});

test('refuses a disabled account', async () => {
  await server.dependencies.auth.updateUser(member.uid, { disabled: true });

  await expect(submitCode(await requestCode())).rejects.toMatchObject({ code: 'account_disabled' });
});

test('keeps the password of a verified account', async () => {
  await submitCode(await requestCode());

  await expect(requestIdToken(member.email)).resolves.toEqual(expect.any(String));
});

describe('an address without an account', () => {
  const unknownEmail = `${randomUUID()}@cairnway.test`;

  test('receives an email without a code', async () => {
    expect(await requestCode(unknownEmail)).toBe('');
    expect(server.sentMail).toMatchObject([{ to: unknownEmail, subject: 'Signing in to Cairnway' }]);
  });

  test('gets the same errors as an address with one', async () => {
    const memberErrorCodes = await submitWrongCodes(await requestCode(), 6);

    expect(await submitWrongCodes(await requestCode(unknownEmail), 6, unknownEmail)).toEqual(memberErrorCodes);
  });
});

describe('rate limits', () => {
  test('refuse the sixth code for an address within an hour', async () => {
    await requestCodes(5);

    await expect(requestCode()).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
  });

  test('refuse the eleventh code for an address within a day', async () => {
    await requestCodes(5);
    server.clock.advanceTime(60 * millisecondsInMinute);
    await requestCodes(5);
    server.clock.advanceTime(60 * millisecondsInMinute);

    await expect(requestCode()).rejects.toMatchObject({ status: 429 });
  });
});

describe('code sign-in to an unverified account', () => {
  beforeEach(async () => {
    member = await server.createMember({ emailVerified: false });
  });

  test('verifies the email', async () => {
    await submitCode(await requestCode());

    expect(await server.dependencies.auth.getUser(member.uid)).toMatchObject({
      email: member.email,
      emailVerified: true,
    });
  });

  test('removes the password', async () => {
    await submitCode(await requestCode());

    await expect(requestIdToken(member.email)).rejects.toThrow('status 400');
  });

  test('removes the passkeys', async () => {
    const authenticator = new TestAuthenticator();
    await addPasskey(server, member, authenticator);

    await submitCode(await requestCode());

    await expect(signInWithPasskey(server, authenticator)).rejects.toMatchObject({ code: 'unknown_passkey' });
  });

  test('revokes earlier tokens', async () => {
    await waitForNextSecond();

    await submitCode(await requestCode());

    await expect(server.sendRequest(getAccountEndpoint, {}, member)).rejects.toMatchObject({ status: 401 });
  });
});
