import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getDevUrls } from '@/dev/addresses';
import { connectToEmulators, createLogin, requestIdToken } from '@/dev/seed/create-login';
import { TEST_PASSWORD, type TestLogin } from '@/dev/test-logins';
import type { Endpoint, EndpointInput } from '@/domain/api/endpoint';
import { sendEndpointRequest } from '@/domain/api/endpoint-request';
import type { MemberRecord, RecordKind, RecordOfKind } from '@/domain/sync/records';
import { syncEndpoint } from '@/domain/sync/sync';

export type Member = Awaited<ReturnType<typeof createMember>>;

/** Creates a new account, so that tests share no state. */
export async function createMember(login: Partial<TestLogin> = {}) {
  const email = `maya.${randomUUID().slice(0, 8)}@cairnway.test`;
  const uid = await createLogin(connectToEmulators(), { displayName: 'Maya', plan: 'none', ...login, email });
  return { uid, email, idToken: await requestIdToken(email) };
}

export function sendApiRequest<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  member?: Pick<Member, 'idToken'>,
) {
  const baseUrl = endpoint.access === 'editor' ? getDevUrls().admin : getDevUrls().api;
  return sendEndpointRequest(endpoint, input, { fetch, baseUrl, idToken: member?.idToken });
}

/** Stores records on the server, as another device of the member would. */
export async function saveServerRecords(member: Member, records: MemberRecord[]) {
  await sendApiRequest(syncEndpoint, { body: { cursor: 0, records } }, member);
}

/** Includes tombstones. */
export async function readServerRecords<Kind extends RecordKind>(member: Member, kind: Kind) {
  const { changes } = await sendApiRequest(syncEndpoint, { body: { cursor: 0, records: [] } }, member);
  return changes.filter((record): record is RecordOfKind<Kind> => record.kind === kind);
}

/** Opens `path` and signs in through the auth service, without the Sign-in screen. Waits for the first sync to end. */
export async function launchAsMember(page: Page, { email }: Pick<Member, 'email'>, path = '/') {
  await page.goto(path);
  await page.waitForFunction(() => globalThis.cairnwayDev?.getServices());
  await page.evaluate((login) => cairnwayDev.getServices()?.auth.signInWithPassword(login.email, login.password), {
    email,
    password: TEST_PASSWORD,
  });
  await page.waitForFunction(() => cairnwayDev.getServices()?.account.store.getState().account);
  await page.waitForFunction(() => cairnwayDev.getServices()?.sync.store.getState().firstSync !== 'loading');
}
