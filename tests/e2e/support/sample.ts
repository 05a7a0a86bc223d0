import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { openActionLink } from './action-links';
import { getButton, getHeading, pressAfterDelay } from './controls';
import { submitSignUp } from './forms';
import { getVisibleText, tapEdge } from './reader';

export const READER_SAMPLE_PATH = '/titles/say-the-hard-thing/read?isSample=true';
export const PLAYER_SAMPLE_PATH = '/titles/say-the-hard-thing/listen?isSample=true';
export const PURCHASE_LABEL = /^Get \w+ for/;

/** Turns pages until Plans opens, and resolves to the text of the last page. */
export async function readToSampleEnd(page: Page) {
  const endLabel = page.getByText('End of your free sample');
  for (;;) {
    const pageText = await getVisibleText(page);
    const hasTurned = async () => ![pageText, ''].includes(await getVisibleText(page));
    await tapEdge(page, 'right');
    await expect.poll(async () => (await endLabel.isVisible()) || hasTurned()).toBe(true);
    if (await endLabel.isVisible()) return pageText;
  }
}

/** Plays the last seconds of the loaded sample, and resolves to its end. */
export function playToSampleEnd(page: Page) {
  return page.evaluate(() => {
    const { playback } = cairnwayDev.getServices()!;
    const state = playback.store.getState();
    if (state.status === 'idle') throw new Error('no source is loaded');
    playback.seekToPosition(state.source, state.source.durationSec - 2);
    return state.source.durationSec;
  });
}

/** Starts on Plans, as a guest. Resolves to the email of the new account. */
export async function signUpAndPurchase(page: Page) {
  const email = `noor.${randomUUID().slice(0, 8)}@cairnway.test`;
  await pressAfterDelay(page, PURCHASE_LABEL);
  await submitSignUp(page, 'Noor', email);
  await getHeading(page, 'Verify your email to buy').waitFor();
  await expect(() => openActionLink(email, 'VERIFY_EMAIL')).toPass();
  await getButton(page, 'I’ve opened the link').click();
  return email;
}
