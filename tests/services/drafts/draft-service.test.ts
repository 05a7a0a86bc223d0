import { TestDevice } from '../../support/test-device';

let device: TestDevice;

function getDraft() {
  return device.services.drafts.store.getState().get('contactMessage');
}

beforeEach(async () => {
  device = await new TestDevice().launchApp();
  device.services.drafts.setDraft('contactMessage', 'Chapter 3 is silent.');
});

test('a draft is restored at the next launch', async () => {
  await device.launchApp();

  expect(getDraft()).toBe('Chapter 3 is silent.');
});

test('a draft is restored at the next sign-in of its account', async () => {
  await device.switchAccount(null);
  await device.switchAccount('member-1');

  expect(getDraft()).toBe('Chapter 3 is silent.');
});

test.each([null, 'member-2'])('uid %s does not see the draft of another account', async (uid) => {
  await device.switchAccount(uid);

  expect(getDraft()).toBeUndefined();
});

test('an empty text deletes the stored draft', async () => {
  device.services.drafts.setDraft('contactMessage', '');

  await device.launchApp();

  expect(getDraft()).toBeUndefined();
});

test('a pasted text of 3 million characters is cut to 100,000', () => {
  device.services.drafts.setDraft('contactMessage', 'a'.repeat(3_000_000));

  expect(getDraft()).toHaveLength(100_000);
});
