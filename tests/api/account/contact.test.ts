import { getAccountEndpoint } from '@/domain/account/account';
import { sendContactMessageEndpoint, setPhoneNumberEndpoint } from '@/domain/account/account-endpoints';

import { createTestServer, type TestMember } from '../support/test-server';

const server = createTestServer();
let member: TestMember;

beforeEach(async () => {
  member = await server.createMember({ plan: 'explorer' });
});

async function saveContactInfo(body: { phoneNumber: string; [extraField: string]: unknown }) {
  await server.sendRequest(setPhoneNumberEndpoint, { body }, member);
  return server.sendRequest(getAccountEndpoint, {}, member);
}

function sendMessage(message: string) {
  return server.sendRequest(sendContactMessageEndpoint, { body: { message } }, member);
}

test('saves a phone number', async () => {
  expect(await saveContactInfo({ phoneNumber: '+1 415 555 0132' })).toMatchObject({ phoneNumber: '+1 415 555 0132' });
});

test('an empty phone number removes the saved one', async () => {
  await saveContactInfo({ phoneNumber: '+1 415 555 0132' });

  expect(await saveContactInfo({ phoneNumber: '' })).toMatchObject({ phoneNumber: null });
});

test('ignores a plan and purchases sent with the phone number', async () => {
  const account = await saveContactInfo({
    phoneNumber: '',
    plan: 'visionary',
    planGrants: {},
    purchasedTitleIds: ['a'],
  });

  expect(account).toMatchObject({ plan: 'explorer', purchasedTitleIds: [] });
});

test('mails a message to support with the email and phone number', async () => {
  await saveContactInfo({ phoneNumber: '+1 415 555 0132' });

  await sendMessage('Chapter 3 is <b>silent</b>.');

  expect(server.sentMail.at(-1)).toEqual({
    to: 'support@cairnway.test',
    replyTo: member.email,
    subject: `Cairnway message from ${member.email}`,
    text: `Email: ${member.email} (verified)\nPhone: +1 415 555 0132\nPlan: Explorer\nAccount: ${member.uid}\n\nMaya wrote:\nChapter 3 is <b>silent</b>.`,
  });
});

test('refuses a message over 5,000 characters', async () => {
  await expect(sendMessage('a'.repeat(5001))).rejects.toThrow('5,000 characters');
});

test('refuses the sixth message within an hour', async () => {
  for (let index = 0; index < 5; index += 1) await sendMessage('Hello');

  await expect(sendMessage('Hello')).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
});
