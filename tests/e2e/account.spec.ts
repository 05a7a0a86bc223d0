import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { connectToEmulators } from '@/dev/seed/create-login';
import { readMailbox } from '@/dev/stack/mail-server';

import { findActionLink, openActionLink } from './support/action-links';
import { getButton, getHeading } from './support/controls';
import { expireSession } from './support/faults';
import { expect, test } from './support/fixtures';
import { fillField, submitSignIn, submitSignUp } from './support/forms';
import { createMember, launchAsMember, readServerRecords } from './support/members';
import { addVirtualAuthenticator } from './support/virtual-authenticator';

function readAppAccount(page: Page) {
  return page.evaluate(() => cairnwayDev.getServices()?.account.store.getState().account);
}

function returnToApp(page: Page) {
  return page.evaluate(() => {
    for (const isForeground of [false, true]) cairnwayDev.deviceStatus.setState({ isForeground });
  });
}

test('after sign-up, Home shows the name and a banner until the email is verified', async ({ page }) => {
  const email = `noor.${randomUUID().slice(0, 8)}@cairnway.test`;
  await page.goto('/sign-in');
  await submitSignUp(page, 'Noor', ` ${email.toUpperCase()} `);
  await expect(getHeading(page, /Noor/)).toBeVisible();
  await expect(page.getByText('Verify your email')).toBeVisible();

  await expect.poll(() => findActionLink(email, 'VERIFY_EMAIL')).toBeDefined();
  await openActionLink(email, 'VERIFY_EMAIL');
  await returnToApp(page);

  await expect(page.getByText('Verify your email')).toBeHidden();
});

test('an emailed code signs in and verifies the email', async ({ page }) => {
  const { email, uid } = await createMember({ emailVerified: false });
  await page.goto('/sign-in');
  await getButton(page, 'Email me a code').click();
  await fillField(page, 'Email', email);
  await getButton(page, 'Send code').click();
  await getHeading(page, 'Enter your code').waitFor();

  const [mail] = await readMailbox(email);
  await fillField(page, 'Six-digit code', mail?.text.match(/\d{6}/)?.[0] ?? '');
  await getButton(page, 'Continue').click();

  await expect.poll(() => readAppAccount(page)).toMatchObject({ id: uid, emailVerified: true });
});

test('a guest’s action continues after sign-in', async ({ page }) => {
  const member = await createMember();
  await page.goto('/catalog?topic=Delegation');
  await getButton(page, 'Save Hand It Over').click();

  await submitSignIn(page, member.email);

  await expect(getHeading(page, 'Catalog')).toBeVisible();
  await expect.poll(() => readServerRecords(member, 'savedTitle')).toMatchObject([{ titleId: 'hand-it-over' }]);
});

test('an added passkey signs in', async ({ page }) => {
  const member = await createMember();
  await addVirtualAuthenticator(page);
  await launchAsMember(page, member, '/profile/passkeys');
  await getButton(page, 'Add a passkey').click();
  await page.getByText('Not used yet').waitFor();
  await page.evaluate(() => cairnwayDev.getServices()?.auth.signOut());

  await getButton(page, 'Sign in').click();
  await getButton(page, 'Use a passkey').click();

  await expect.poll(() => readAppAccount(page)).toMatchObject({ id: member.uid });
});

test('an edited name, photo and phone number appear in the export', async ({ page }) => {
  await launchAsMember(page, await createMember(), '/profile');
  await getButton(page, 'Edit profile').click();
  page.once('filechooser', (chooser) => chooser.setFiles('assets/icon.png'));
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Remove photo').waitFor();
  await fillField(page, 'Name', 'Maya Oyelaran');
  await fillField(page, 'Phone (optional)', '+1 415 555 0132');
  await getButton(page, 'Save changes').click();

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Export my data').click()]);

  expect(await json(await download.createReadStream())).toMatchObject({
    account: {
      displayName: 'Maya Oyelaran',
      phoneNumber: '+1 415 555 0132',
      avatarUrl: expect.stringContaining('/public/avatars/'),
    },
  });
});

test('deleting the account clears the storage of both devices', async ({ page, secondDevice }) => {
  const member = await createMember();
  await Promise.all([launchAsMember(page, member, '/profile/delete'), launchAsMember(secondDevice, member)]);

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete permanently').click();
  await page.getByText('Your account has been deleted.').waitFor();
  await returnToApp(secondDevice);

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.uid);
  await expect(secondDevice.getByText(/^Your account was deleted/)).toBeVisible();
  expect(await secondDevice.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.uid);
});

test('a device that was closed removes the data of a user who was deleted in the console', async ({ page }) => {
  const member = await createMember();
  await launchAsMember(page, member);
  await page.goto('about:blank');
  await connectToEmulators().auth.deleteUser(member.uid);

  await page.goto('/');

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(`members/${member.uid}`);
});

test('a name whose request fails at sign-up is sent later', async ({ page }) => {
  const email = `noor.${randomUUID().slice(0, 8)}@cairnway.test`;
  await page.route('**/accounts:update*', (route) => route.abort());
  await page.goto('/sign-in');
  await submitSignUp(page, 'Noor', email);
  await getHeading(page, /Noor/).waitFor();

  await page.unrouteAll();

  await expect.poll(async () => (await connectToEmulators().auth.getUserByEmail(email)).displayName).toBe('Noor');
});

test('a name and photo from one device and a phone number from another all survive', async ({ page, secondDevice }) => {
  const member = await createMember();
  for (const device of [page, secondDevice]) {
    await launchAsMember(device, member, '/profile');
    await getButton(device, 'Edit profile').click();
  }
  page.once('filechooser', (chooser) => chooser.setFiles('assets/icon.png'));
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Remove photo').waitFor();
  await fillField(page, 'Name', 'Maya Oyelaran');
  await getButton(page, 'Save changes').dblclick();
  await page.getByText('Maya Oyelaran').first().waitFor({ state: 'attached' });

  await fillField(secondDevice, 'Phone (optional)', '+1 415 555 0132');
  await getButton(secondDevice, 'Save changes').click();

  await expect
    .poll(() => readAppAccount(secondDevice))
    .toMatchObject({ displayName: 'Maya Oyelaran', phoneNumber: '+1 415 555 0132' });
  expect((await fetch((await readAppAccount(secondDevice))?.avatarUrl ?? '')).status).toBe(200);
});

test('a Contact us draft persists after an expired sign-in and a restart', async ({ page }) => {
  const member = await createMember();
  await launchAsMember(page, member, '/profile/contact');
  await fillField(page, 'Message', 'Chapter 3 is silent.');

  await expireSession(page, member);
  await submitSignIn(page, member.email);
  await getHeading(page, 'How can we help?').waitFor();
  await page.reload();

  await expect(page.getByLabel('Message', { exact: true })).toHaveValue('Chapter 3 is silent.');
});
