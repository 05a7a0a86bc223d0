import { randomUUID } from 'node:crypto';

import { getDevUrls } from '@/dev/addresses';

import { captureState } from './support/capture-state';
import { getButton, getHeading } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { fillField, submitSignIn } from '../e2e/support/forms';
import { createMember, launchAsMember } from '../e2e/support/members';
import { addVirtualAuthenticator } from '../e2e/support/virtual-authenticator';

test('Sign-in', async ({ page }) => {
  await page.goto('/sign-in');
  await getHeading(page, 'Welcome back').waitFor();
  await captureState(page, 'sign-in');

  await fillField(page, 'Email', `maya.${randomUUID().slice(0, 4)}@cairnway.test`);
  await fillField(page, 'Password', 'wrong password');
  await getButton(page, 'Sign in').click();
  await page.getByText('That email and password don’t match.').waitFor();
  await captureState(page, 'sign-in-refused');

  await getButton(page, 'Forgot password?').click();
  await captureState(page, 'password-reset');
  await getButton(page, 'Send reset link').click();
  await getHeading(page, 'Check your inbox').waitFor();
  await captureState(page, 'password-reset-sent');

  await getButton(page, 'Back to sign in').click();
  await getButton(page, 'Email me a code').click();
  await captureState(page, 'sign-in-code-request');
  await getButton(page, 'Send code').click();
  await fillField(page, 'Six-digit code', '482913');
  await captureState(page, 'sign-in-code-entry');
});

test('Sign-up', async ({ page }) => {
  await page.goto('/sign-in');
  await getButton(page, 'Create an account').click();
  await captureState(page, 'sign-up');

  await getButton(page, 'Create account').click();
  await captureState(page, 'sign-up-invalid');

  await page.getByRole('link', { name: 'Terms of Use' }).click();
  await captureState(page, 'legal-terms');
  await page.getByRole('radio', { name: 'Privacy' }).click();
  await captureState(page, 'legal-privacy');
});

test('Profile', async ({ page }) => {
  await launchAsMember(page, await createMember({ emailVerified: false }), '/profile');
  await getButton(page, 'Passkeys, None').waitFor();
  await captureState(page, 'profile');

  await getButton(page, /^Appearance/).click();
  await captureState(page, 'profile-appearance');
  await page.keyboard.press('Escape');

  await getButton(page, 'Sign out').click();
  await captureState(page, 'profile-sign-out');
});

test('Profile, before the account has loaded', async ({ page }) => {
  const { email } = await createMember();
  await page.route('**/v1/account', () => {});
  await page.goto('/profile');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, email);
  await getHeading(page, 'Profile').waitFor();
  await captureState(page, 'profile-loading');

  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'profile-offline');
});

test('Edit profile', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/profile');
  await getButton(page, 'Edit profile').click();
  await captureState(page, 'edit-profile');

  page.once('filechooser', (chooser) => chooser.setFiles('assets/icon.png'));
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Remove photo').waitFor();
  await fillField(page, 'Name', 'Maya Oyelaran-Whitfield de la Cruz y Montenegro');
  await fillField(page, 'Email', `maya.oyelaran-whitfield.${randomUUID().slice(0, 8)}@cairnway.test`);
  await fillField(page, 'Phone (optional)', '555');
  await getButton(page, 'Save changes').click();
  await captureState(page, 'edit-profile-invalid');

  await getButton(page, 'Back').click();
  await captureState(page, 'edit-profile-discard');
  await getButton(page, 'Keep editing').click();

  await fillField(page, 'Phone (optional)', '+1 415 555 0132');
  await getButton(page, 'Save changes').click();
  await getHeading(page, 'Confirm your new email').waitFor();
  await captureState(page, 'edit-profile-email-sent');

  await getButton(page, 'Done').click();
  await captureState(page, 'profile-long-name');
});

test('Passkeys', async ({ page }) => {
  await addVirtualAuthenticator(page);
  await page.route('**/v1/passkeys', () => {});
  await launchAsMember(page, await createMember(), '/profile/passkeys');
  await captureState(page, 'passkeys-loading');
  await getHeading(page, 'You’re offline').waitFor();
  await captureState(page, 'passkeys-offline');

  await page.unroute('**/v1/passkeys');
  await getHeading(page, 'Skip the password').waitFor();
  await captureState(page, 'passkeys-empty');

  await getButton(page, 'Add a passkey').click();
  await getButton(page, 'Hide message').click();
  await captureState(page, 'passkeys');

  await getButton(page, /^Remove /).click();
  await captureState(page, 'passkeys-remove');
});

test('Contact us', async ({ page }) => {
  await launchAsMember(page, await createMember(), '/profile/contact');
  await captureState(page, 'contact-us');

  await fillField(page, 'Message', 'Could you add a book on leading remote teams?');
  await getButton(page, 'Send message').click();
  await getHeading(page, 'Message sent').waitFor();
  await captureState(page, 'contact-us-sent');
});

test('Delete account', async ({ page }) => {
  await launchAsMember(page, await createMember({ emailVerified: false }), '/profile/delete');
  await captureState(page, 'delete-account');

  await getButton(page, 'Delete my account').click();
  await captureState(page, 'delete-account-confirm');

  await page.route('**/v1/account', (route) =>
    route.fulfill({ status: 403, json: { code: 'recent_sign_in_required', message: '' } }),
  );
  await getButton(page, 'Delete permanently').click();
  await getHeading(page, 'Confirm it’s you').waitFor();
  await captureState(page, 'reauthentication');

  await getButton(page, 'Email me a code').click();
  await captureState(page, 'reauthentication-unverified');

  await getButton(page, 'Email me a code anyway').click();
  await page.getByLabel('Six-digit code').waitFor();
  await captureState(page, 'reauthentication-code');
});

test('The public pages', async ({ page }) => {
  for (const pageName of ['privacy', 'terms', 'delete-account']) {
    await page.goto(`${getDevUrls().api}/${pageName}`);
    await captureState(page, `public-${pageName}`);
  }
});
