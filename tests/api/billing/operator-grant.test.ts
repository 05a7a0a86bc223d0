import { parsePlanGrant, setOperatorGrant } from '@/admin/plan-grant';
import { buildPlanEvent } from '@/tests/support/store-event-builders';

import { createTestStore, type TestBuyer, type TestStore } from '../support/test-store';

const NOW_MS = Date.parse('2027-03-01T12:00:00Z');
const GRANT = parsePlanGrant({ plan: 'Visionary', until: '2027-03-31' }, NOW_MS);

let store: TestStore;
let buyer: TestBuyer;

beforeEach(async () => {
  store = await createTestStore();
  buyer = await store.createBuyer();
  store.clock.nowMs = NOW_MS;
});

test.each([
  ['2027-03-31T23:59:00Z', 'visionary'],
  ['2027-04-01T00:00:00Z', 'none'],
])('at %s a grant until 2027-03-31 gives plan "%s"', async (time, plan) => {
  await setOperatorGrant(store.dependencies, buyer.email, GRANT);

  store.clock.nowMs = Date.parse(time);

  expect(await store.getAccount(buyer)).toMatchObject({ plan });
});

test('a store event keeps the grant', async () => {
  await setOperatorGrant(store.dependencies, buyer.email, GRANT);

  await store.sendWebhook(buildPlanEvent(NOW_MS, { accountToken: buyer.accountToken }));

  expect(await store.getAccount(buyer)).toMatchObject({ plan: 'visionary' });
});

test('revoking the grant keeps a store subscription', async () => {
  await store.sendWebhook(buildPlanEvent(NOW_MS, { accountToken: buyer.accountToken }));
  await setOperatorGrant(store.dependencies, buyer.email, GRANT);

  await setOperatorGrant(store.dependencies, buyer.email, null);

  expect(await store.getAccount(buyer)).toMatchObject({ plan: 'strategist' });
});

test('refuses an email without an account', async () => {
  await expect(setOperatorGrant(store.dependencies, 'nobody@cairnway.test', GRANT)).rejects.toThrow(
    'no account has email "nobody@cairnway.test"',
  );
});

test('refuses an unverified email', async () => {
  const { email } = await store.createMember({ emailVerified: false });

  await expect(setOperatorGrant(store.dependencies, email, GRANT)).rejects.toThrow('is not verified');
});

test.each([
  [{ plan: 'gold', until: '2027-03-31' }, 'plan: Invalid option'],
  [{ plan: 'explorer', until: '31/03/2027' }, 'until: must be a date written as YYYY-MM-DD'],
  [{ plan: 'explorer', until: '2027-04-31' }, 'until: must be a date'],
  [{ plan: 'explorer', until: '2027-02-28' }, 'until "2027-02-28" is in the past'],
])('refuses the options %j', (options, message) => {
  expect(() => parsePlanGrant(options, NOW_MS)).toThrow(message);
});
