import { createAvatarUploadEndpoint, deleteAccountEndpoint } from '@/domain/account/account-endpoints';
import { ApiError } from '@/domain/api/api-error';
import { createRegistrationOptionsEndpoint } from '@/domain/auth/passkeys';
import { requestSignInCodeEndpoint } from '@/domain/auth/sign-in';
import { reportAnswerEndpoint } from '@/domain/companion/companion-endpoints';
import { syncEndpoint } from '@/domain/sync/sync';

import { buildHighlight } from '../../support/record-builders';
import { dumpDocuments, MINUTE_MS } from '../support/account-helpers';
import { createPopulatedMember } from '../support/populated-member';
import { createTestStore, type TestStore } from '../support/test-store';

let server: TestStore;
let member: Awaited<ReturnType<typeof createPopulatedMember>>;

beforeEach(async () => {
  server = await createTestStore();
  member = await createPopulatedMember(server);
});

afterEach(() => jest.restoreAllMocks());

function deleteAccount() {
  return server.sendRequest(deleteAccountEndpoint, {}, member);
}

function syncFromSecondDevice() {
  const records = [buildHighlight({ id: 'late-highlight', updatedAt: server.clock.nowMs })];
  return server.sendRequest(syncEndpoint, { body: { cursor: 0, records } }, member);
}

async function findMemberDocuments({ uid, email } = member) {
  const lines = await dumpDocuments(server.dependencies.firestore);
  return lines.filter((line) => line.includes(uid) || line.includes(email) || line.startsWith('signInCodes/'));
}

test('leaves no document with the uid or email', async () => {
  await server.sendRequest(requestSignInCodeEndpoint, { body: { email: member.email } });
  await server.sendRequest(createRegistrationOptionsEndpoint, {}, member);
  await server.sendRequest(reportAnswerEndpoint, { params: member.pathParams, body: { reason: 'irrelevant' } }, member);
  expect(await findMemberDocuments()).not.toEqual([]);

  await deleteAccount();

  expect(await findMemberDocuments()).toEqual([]);
});

test('leaves no avatar or upload in the object store', async () => {
  const { uploadUrl } = await server.sendRequest(createAvatarUploadEndpoint, {}, member);
  await server.fetch(uploadUrl, { method: 'PUT', body: 'photo' });
  expect(await server.dependencies.objectStore.listKeys('')).toHaveLength(2);

  await deleteAccount();

  expect(await server.dependencies.objectStore.listKeys('')).toEqual([]);
});

test('deletes the Firebase user', async () => {
  await deleteAccount();

  await expect(server.dependencies.auth.getUser(member.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('leaves the data of other members', async () => {
  const otherMember = await createPopulatedMember(server);
  const expectedDocuments = await findMemberDocuments(otherMember);

  await deleteAccount();

  expect(await findMemberDocuments(otherMember)).toEqual(expectedDocuments);
});

test('needs a sign-in within the last 5 minutes', async () => {
  server.clock.nowMs = Date.now() + 6 * MINUTE_MS;

  await expect(deleteAccount()).rejects.toMatchObject({ status: 403, code: 'recent_sign_in_required' });
});

test('can be repeated after the object store failed', async () => {
  jest
    .spyOn(server.dependencies.objectStore, 'listKeys')
    .mockRejectedValueOnce(new ApiError(503, 'unavailable', 'bucket is offline'));
  await expect(deleteAccount()).rejects.toMatchObject({ status: 503 });

  await deleteAccount();

  expect(await server.dependencies.objectStore.listKeys('')).toEqual([]);
});

test('removes a write that arrives while the deletion runs', async () => {
  const { auth } = server.dependencies;
  jest.spyOn(auth, 'deleteUser').mockImplementationOnce(async (uid) => {
    await syncFromSecondDevice();
    await auth.deleteUser(uid);
  });

  await deleteAccount();

  expect(await findMemberDocuments()).toEqual([]);
});

test('refuses and removes a write that was authenticated just before the deletion', async () => {
  const { auth } = server.dependencies;
  const claims = await auth.verifyIdToken(member.idToken);
  jest.spyOn(auth, 'verifyIdToken').mockImplementationOnce(() => deleteAccount().then(() => claims));

  await expect(syncFromSecondDevice()).rejects.toMatchObject({ status: 401 });

  expect(await findMemberDocuments()).toEqual([]);
});
