import { expect, type Page } from '@playwright/test';

import { buildProgress } from '@/tests/support/record-builders';

import { createMember, saveServerRecords } from './members';

declare global {
  var audioElements: HTMLAudioElement[];
}

/** Creates a Strategist whose other device stopped listening to `titleId` at `positionSec`. */
export async function createListener(titleId: string, positionSec: number) {
  const member = await createMember({ plan: 'strategist' });
  await saveServerRecords(member, [buildProgress({ itemId: titleId, position: String(positionSec) })]);
  return member;
}

/** expo-audio keeps its elements out of the document. Call it before the page loads. */
export async function exposeAudioElements(page: Page) {
  await page.addInitScript(() => {
    globalThis.audioElements = [];
    globalThis.Audio = class extends Audio {
      constructor(src?: string) {
        super(src);
        audioElements.push(this);
      }
    };
  });
}

/** Reads what the browser really plays, whatever the app shows. */
export function readAudioElement(page: Page) {
  return page.evaluate(() => {
    const { paused, playbackRate, volume, currentTime } = audioElements.at(-1) as HTMLAudioElement;
    return { paused, playbackRate, volume, currentTime };
  });
}

export function readPlaybackState(page: Page) {
  return page.evaluate(() => {
    const state = globalThis.cairnwayDev?.getServices()?.playback.store.getState() ?? { status: 'idle' };
    return { status: state.status, positionSec: state.status === 'idle' ? 0 : state.positionSec };
  });
}

export async function waitForPlayback(page: Page) {
  await expect.poll(() => readPlaybackState(page), { intervals: [50] }).toMatchObject({ status: 'playing' });
}
