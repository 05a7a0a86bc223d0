import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '@/dev/test-logins';

import { getButton, getHeading } from './controls';

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).fill(text);
}

/** Starts on Sign-in. */
export async function submitSignIn(page: Page, email: string) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await getButton(page, 'Sign in').click();
}

/** Starts on Sign-in, which shows the sign-up form at once after a purchase. */
export async function submitSignUp(page: Page, displayName: string, email: string) {
  const signUpButton = getButton(page, 'Create an account');
  await signUpButton.or(getHeading(page, 'Create an account')).waitFor();
  if (await signUpButton.isVisible()) await signUpButton.click();
  await fillField(page, 'Name', displayName);
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await getButton(page, 'Create account').click();
}
