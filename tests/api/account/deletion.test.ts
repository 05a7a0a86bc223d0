import { millisecondsInMinute } from 'date-fns/constants';

import {
  createAvatarUploadEndpoint,
  deleteAccountEndpoint,
  findDeletedAccountsEndpoint,
} from '@/domain/account/account-endpoints';
import { ApiError } from '@/domain/api/api-error';
import { createRegistrationOptionsEndpoint } from '@/domain/auth/passkeys';
import { requestSignInCodeEndpoint } from '@/domain/auth/sign-in';
import { reportAnswerEndpoint } from '@/domain/companion/companion-endpoints';
import { syncEndpoint } from '@/domain/sync/sync';
import { createDeletionTrigger, type DeletionTrigger } from '@/functions/src/account/deletion-trigger';

import { buildHighlight } from '../../support/record-builders';
import { dumpDocuments } from '../support/account-helpers';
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

/** The catalog's search indexes are the only objects that belong to no member. */
async function listMemberObjectKeys() {
  return (await server.dependencies.objectStore.listKeys('')).filter((key) => !key.startsWith('companion/'));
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
  expect(await listMemberObjectKeys()).toHaveLength(2);

  await deleteAccount();

  expect(await listMemberObjectKeys()).toEqual([]);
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
  server.clock.nowMs = Date.now() + 6 * millisecondsInMinute;

  await expect(deleteAccount()).rejects.toMatchObject({ status: 403, code: 'recent_sign_in_required' });
});

test('can be repeated after the object store failed', async () => {
  jest
    .spyOn(server.dependencies.objectStore, 'listKeys')
    .mockRejectedValueOnce(new ApiError(503, 'unavailable', 'bucket is offline'));
  await expect(deleteAccount()).rejects.toMatchObject({ status: 503 });

  await deleteAccount();

  expect(await listMemberObjectKeys()).toEqual([]);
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
  // Expires the cached session.
  server.clock.nowMs += millisecondsInMinute;
  jest.spyOn(auth, 'verifyIdToken').mockImplementationOnce(() => deleteAccount().then(() => claims));

  await expect(syncFromSecondDevice()).rejects.toMatchObject({ status: 401 });

  expect(await findMemberDocuments()).toEqual([]);
});

describe('deleting the user in the Firebase console', () => {
  let trigger: DeletionTrigger;

  beforeEach(async () => {
    trigger = createDeletionTrigger(() => server.dependencies, []);
    await server.sendRequest(requestSignInCodeEndpoint, { body: { email: member.email } });
    await server.dependencies.auth.deleteUser(member.uid);
  });

  /** The emulators of Firebase CLI 14 do not send this event, so it is passed in as Eventarc would. */
  async function deliverDeletionEvent() {
    await trigger({
      specversion: '1.0',
      id: 'event-1',
      type: 'google.firebase.auth.user.v2.deleted',
      source: '//identitytoolkit.googleapis.com/projects/demo-cairnway',
      time: '2027-03-01T12:00:00Z',
      data: { oldValue: { uid: member.uid, email: member.email } },
    });
  }

  test('leaves no document with the uid or email', async () => {
    expect(await findMemberDocuments()).not.toEqual([]);

    await deliverDeletionEvent();

    expect(await findMemberDocuments()).toEqual([]);
  });

  test('leaves no avatar, when a failed delivery is repeated', async () => {
    jest.spyOn(server.dependencies.objectStore, 'listKeys').mockRejectedValueOnce(new Error('bucket is offline'));
    await expect(deliverDeletionEvent()).rejects.toThrow('bucket is offline');

    await deliverDeletionEvent();

    expect(await listMemberObjectKeys()).toEqual([]);
  });

  test('is deployed as a second-generation function with retries', () => {
    expect(trigger.__endpoint).toMatchObject({
      platform: 'gcfv2',
      eventTrigger: { eventType: 'google.firebase.auth.user.v2.deleted', region: 'global', retry: true },
    });
  });
});

describe('the lookup of deleted accounts', () => {
  async function findDeletedUids(uids: string[]) {
    return (await server.sendRequest(findDeletedAccountsEndpoint, { body: { uids } })).deletedUids;
  }

  test('names only the deleted account', async () => {
    const otherMember = await server.createMember();
    await deleteAccount();

    expect(await findDeletedUids([otherMember.uid, member.uid])).toEqual([member.uid]);
  });

  test('does not name a disabled account with revoked sessions', async () => {
    await server.dependencies.auth.revokeRefreshTokens(member.uid);
    await server.dependencies.auth.updateUser(member.uid, { disabled: true });

    expect(await findDeletedUids([member.uid])).toEqual([]);
  });

  test('refuses 21 uids', async () => {
    await expect(findDeletedUids(Array(21).fill(member.uid))).rejects.toMatchObject({ status: 400 });
  });
});
