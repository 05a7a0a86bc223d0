import { getStorefrontEndpoint } from '@/domain/storefront/storefront-endpoints';
import { createAudiobookSource, createLessonSource } from '@/services/playback/playback-source';
import { listDoneStepIds } from '@/services/storefront/step-progress';
import { buildCourse, buildTitle } from '@/tests/support/catalog-builders';
import { buildCfi } from '@/tests/support/fake-reader-page';
import { flushPromises } from '@/tests/support/flush-promises';
import { buildStorefrontDefinition } from '@/tests/support/storefront-builder';
import { TestDevice } from '@/tests/support/test-device';

import { openReader } from '../reader/open-reader';

const AUDIOBOOK = createAudiobookSource(buildTitle());
const COURSE = buildCourse();
const LESSON = createLessonSource(COURSE, COURSE.lessons[1]!);

let device: TestDevice;
let endedNames: string[];

async function launchWithStorefront(newDevice: TestDevice) {
  const { api, storefrontCache } = (await newDevice.launchApp()).services;
  storefrontCache.saveStorefront(await api.sendRequest(getStorefrontEndpoint, {}));
  return newDevice;
}

function getDoneNames({ services } = device) {
  const steps = services.storefrontCache.store.getState().storefront!.situationPages[0]!.steps;
  const doneIds = listDoneStepIds(steps, services.records.store.getState());
  return steps.filter(({ id }) => doneIds.includes(id)).map(({ section }) => section.name);
}

beforeEach(async () => {
  device = new TestDevice();
  device.server.account = { plan: 'strategist' };
  device.server.items = [buildTitle(), COURSE];
  device.server.storefront = buildStorefrontDefinition();
  await launchWithStorefront(device);
  endedNames = [];
  device.services.stepTracker.subscribeToStepEnd((step) => endedNames.push(step.section.name));
});

describe('in the Reader, where chapter 1 ends at offset 1000', () => {
  const visitOffset = (offset: number) => openReader(device, { visitedTarget: { offset } });

  test('opening the last page marks nothing', async () => {
    await visitOffset(900);

    expect(getDoneNames()).toEqual([]);
  });

  test('turning to the last page marks the step as done', async () => {
    await visitOffset(800);

    device.readerPage.turnPage();

    expect(getDoneNames()).toEqual(['Chapter 1']);
  });

  test('the step has not ended while its last page is shown', async () => {
    await visitOffset(800);

    device.readerPage.turnPage();

    expect(endedNames).toEqual([]);
  });

  test('turning past the last page ends the step once', async () => {
    await visitOffset(900);

    device.readerPage.turnPage();
    device.readerPage.turnPage();

    expect(endedNames).toEqual(['Chapter 1']);
  });

  test('turning back into the chapter marks nothing', async () => {
    await visitOffset(1000);

    device.readerPage.turnPage(false);

    expect(getDoneNames()).toEqual([]);
  });

  test('a jump past the end marks nothing', async () => {
    await visitOffset(900);

    device.readerPage.showOffset(1000, 'jump');

    expect(getDoneNames()).toEqual([]);
  });

  test('a turn on the last page of the book ends the last chapter', async () => {
    await visitOffset(2900);

    device.readerPage.postEvent({ type: 'endReached' });

    expect(endedNames).toEqual(['Chapter 3']);
  });

  test('a last page whose text stops just before the next chapter ends the step', async () => {
    await visitOffset(900);
    const cfi = buildCfi(900);
    const location = { cfi, startCfi: cfi, endCfi: cfi, excerpt: '', offset: 900, startOffset: 900, endOffset: 995 };
    device.readerPage.postEvent({ type: 'locationChanged', location, cause: 'reflow' });

    device.readerPage.postEvent({ type: 'endReached' });

    expect(endedNames).toEqual(['Chapter 1']);
  });

  test('a step that was read offline reaches a second device after a restart', async () => {
    await visitOffset(900);
    await device.updateStatus({ isOnline: false });
    device.readerPage.turnPage();
    await flushPromises();
    await device.launchApp();

    await device.updateStatus({ isOnline: true });

    expect(getDoneNames(await launchWithStorefront(new TestDevice(device.server)))).toEqual(['Chapter 1']);
  });
});

describe('in the Player, where chapter 1 ends at second 60', () => {
  test('listening through the end marks the step as done', async () => {
    device.services.playback.visitPosition(AUDIOBOOK, 50);

    await device.audioEngine.advanceTime(12);

    expect(getDoneNames()).toEqual(['Chapter 1']);
  });

  test('skipping to the next chapter marks nothing', async () => {
    device.services.playback.playSource(AUDIOBOOK, 0);
    await device.audioEngine.advanceTime(5);

    device.services.playback.seekToPosition(AUDIOBOOK, 60);

    expect(getDoneNames()).toEqual([]);
  });

  test('a visit that plays to the end of the book marks only the last chapter', async () => {
    device.services.playback.visitPosition(AUDIOBOOK, 170);

    await device.audioEngine.advanceTime(12);

    expect(getDoneNames()).toEqual(['Chapter 3']);
  });
});

test('finishing a title marks its steps as done', () => {
  device.services.records.setCompleted(AUDIOBOOK, true);

  expect(getDoneNames()).toEqual(['Chapter 1', 'Chapter 3']);
});

test('completing a lesson ends its step', () => {
  device.services.records.setCompleted(LESSON, true);

  expect(endedNames).toEqual(['Step 2']);
});

test('a completed lesson ends again when it is played to its end', async () => {
  device.services.records.setCompleted(LESSON, true);
  endedNames.length = 0;

  device.services.playback.playSource(LESSON, 55);
  await device.audioEngine.advanceTime(6);

  expect(endedNames).toEqual(['Step 2']);
});
