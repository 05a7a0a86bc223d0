import { buildCfi, buildSyncMap } from '@/tests/support/fake-reader-page';
import { flushPromises } from '@/tests/support/flush-promises';
import { TestDevice } from '@/tests/support/test-device';

import { openReader } from './open-reader';

async function startReadAlong(syncMap = buildSyncMap()) {
  const device = await new TestDevice().launchApp();
  const session = await openReader(device);
  device.readerPage.showOffset(200, 'turn');
  session.readAlong.playFromPage(syncMap);
  const stopMarking = session.readAlong.startMarking(syncMap);
  await flushPromises();
  const getAudioSec = () => device.services.playback.getPosition(session.readAlong.source);
  return { ...session, device, readerPage: device.readerPage, stopMarking, getAudioSec };
}

test('starts at the first sentence of the page', async () => {
  const { getAudioSec } = await startReadAlong();

  expect(getAudioSec()).toBe(12);
});

test('marks each sentence as it is spoken', async () => {
  const { device, readerPage } = await startReadAlong();

  await device.audioEngine.advanceTime(4);

  expect(readerPage.getLastCommand('markSpokenSentence')?.cfiRange).toBe('epubcfi(/6/2!/4/2,/1:250,/1:299)');
});

test('removes the mark when it stops', async () => {
  const { readerPage, stopMarking } = await startReadAlong();

  stopMarking();

  expect(readerPage.getLastCommand('markSpokenSentence')?.cfiRange).toBeNull();
});

describe('after a pause 4 s into the page', () => {
  async function pauseReadAlong() {
    const session = await startReadAlong();
    await session.device.audioEngine.advanceTime(4);
    session.device.services.playback.pausePlayback();
    session.stopMarking();
    return session;
  }

  test('the sentence stays marked', async () => {
    const { readerPage } = await pauseReadAlong();

    expect(readerPage.getLastCommand('markSpokenSentence')?.cfiRange).toBe('epubcfi(/6/2!/4/2,/1:250,/1:299)');
  });

  test('the mark is removed when the audio moves to another sentence', async () => {
    const { device, readAlong, readerPage } = await pauseReadAlong();

    device.services.playback.seekToPosition(readAlong.source, 100);

    expect(readerPage.getLastCommand('markSpokenSentence')?.cfiRange).toBeNull();
  });

  test('the next page plays from its first sentence', async () => {
    const { readAlong, readerPage } = await pauseReadAlong();

    readerPage.turnPage();

    expect(readAlong.findStartSec(buildSyncMap())).toBe(18);
  });
});

test('a reconnection does not start a failed stream after the member has read on', async () => {
  const { device, readerPage } = await startReadAlong();
  await device.updateStatus({ isOnline: false });
  await device.audioEngine.failTrack();
  readerPage.turnPage();

  await device.updateStatus({ isOnline: true });

  expect(device.audioEngine.isPlaying).toBe(false);
});

test('plays from the start of a tapped sentence', async () => {
  const { readerPage, getAudioSec } = await startReadAlong();

  readerPage.postEvent({ type: 'pageTapped', cfi: buildCfi(270) });

  expect(getAudioSec()).toBe(15);
});

test('ignores a tap on text that is not narrated', async () => {
  const { readerPage, getAudioSec } = await startReadAlong(buildSyncMap().slice(0, 6));
  readerPage.turnPage();

  readerPage.postEvent({ type: 'pageTapped', cfi: buildCfi(370) });

  expect(getAudioSec()).toBe(12);
});

test('stops following when the member turns away from the spoken sentence', async () => {
  const { readerPage, readAlong } = await startReadAlong();

  readerPage.turnPage();

  expect(readAlong.store.getState().isFollowing).toBe(false);
});

test('follows again when the member turns back to the spoken sentence', async () => {
  const { readerPage, readAlong } = await startReadAlong();

  readerPage.turnPage();
  readerPage.turnPage(false);

  expect(readAlong.store.getState().isFollowing).toBe(true);
});

test('a jump to a chapter takes the narration with it', async () => {
  const { position, getAudioSec } = await startReadAlong();

  position.goToTarget({ offset: 2000 }, 'jump');
  await flushPromises();

  expect(getAudioSec()).toBe(120);
});
