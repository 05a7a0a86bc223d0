import type { Route } from '@playwright/test';

import { setEditorRole } from '@/admin/editor-role';
import { getDevUrls } from '@/dev/addresses';
import { connectToEmulators } from '@/dev/seed/create-login';

import { openActionLink } from '../support/action-links';
import { expect, expireSignIn, getSiteUrl, openSite, submitSignIn, test } from '../support/admin-site';
import { getButton, getHeading } from '../support/controls';
import { createMember } from '../support/members';

test.describe("the editors' sign-in", { tag: '@admin' }, () => {
  test('the address without a trailing slash opens the catalog', async ({ page, editor }) => {
    await page.goto(getDevUrls().admin);

    await submitSignIn(page, editor);

    await expect(page.getByRole('table')).toBeVisible();
  });

  test('a deep link survives sign-in and a reload', async ({ page, editor }) => {
    await openSite(page, editor, '/items/hand-it-over/access');

    await page.reload();

    await expect(getHeading(page, 'One-off purchase')).toBeVisible();
  });

  test('a wrong password is explained', async ({ page, editor }) => {
    await page.goto(getSiteUrl());

    await submitSignIn(page, editor, 'wrong-password');

    await expect(page.getByRole('alert')).toContainText('That email and password don’t match.');
  });

  test('an editor signs in with a password that they reset', async ({ page, editor }) => {
    await page.goto(getSiteUrl());
    await page.getByLabel('Email').fill(editor.email);
    await getButton(page, 'Forgot your password?').click();
    await page.getByText('a link to choose a new password is on its way').waitFor();
    await openActionLink(editor.email, 'PASSWORD_RESET', 'another-password');

    await submitSignIn(page, editor, 'another-password');

    await expect(getHeading(page, 'Catalog')).toBeVisible();
  });

  test('a double click requests one password reset', async ({ page, editor }) => {
    await page.goto(getSiteUrl());
    await page.getByLabel('Email').fill(editor.email);
    const pendingRoutes: Route[] = [];
    await page.route('**/accounts:sendOobCode*', (route) => pendingRoutes.push(route));

    await getButton(page, 'Forgot your password?').dblclick();

    await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
    await pendingRoutes[0]?.continue();
    await page.getByText('a link to choose a new password is on its way').waitFor();
    expect(pendingRoutes).toHaveLength(1);
  });

  test('a member is told that the site is for editors', async ({ page }) => {
    await page.goto(getSiteUrl());

    await submitSignIn(page, await createMember({ plan: 'visionary' }));

    await expect(getHeading(page, 'This site is for editors')).toBeVisible();
  });

  test('a revoked editor who signs in again is told that the site is for editors', async ({ page, editor }) => {
    await openSite(page, editor);
    await page.getByRole('table').waitFor();
    await expireSignIn(page, editor, () => page.getByRole('searchbox').fill('hand'));
    await setEditorRole(connectToEmulators().auth, editor.email, false);

    await submitSignIn(page, editor);

    await expect(getHeading(page, 'This site is for editors')).toBeVisible();
  });

  test('signing out lasts after a reload', async ({ page, editor }) => {
    await openSite(page, editor);
    await getButton(page, 'Sign out').click();
    await getHeading(page, 'Sign in').waitFor();

    await page.reload();

    await expect(getHeading(page, 'Sign in')).toBeVisible();
  });
});
