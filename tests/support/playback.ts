import type { Title } from '@/domain/catalog/catalog';
import type { SyncMap } from '@/domain/media/timed-text';
import { createAudiobookSource } from '@/services/playback/playback-source';

import { buildTitle } from './catalog-builders';
import { flushPromises } from './flush-promises';
import { TestDevice } from './test-device';

const SYNC_MAP_KEY = 'content/test-title/audio/sync.json';

/** A title with three audio chapters of `durationSec` each. */
function buildAudiobook(durationSec: number, overrides: Partial<Title> = {}) {
  const title = buildTitle({ durationSec: 3 * durationSec, ...overrides });
  return { ...title, audioChapters: title.audioChapters.map((chapter) => ({ ...chapter, durationSec })) };
}

interface PlaybackOptions {
  chapterDurationSec?: number;
  startSec?: number;
  rate?: number;
  device?: TestDevice;
  syncMap?: SyncMap;
}

/** Launches the app and plays a three-chapter audiobook. */
export async function startAudiobook({
  chapterDurationSec = 60,
  startSec,
  rate,
  device = new TestDevice(),
  syncMap,
}: PlaybackOptions = {}) {
  const source = createAudiobookSource(
    buildAudiobook(chapterDurationSec, {
      coverUrl: 'https://media.test/cover.jpg',
      syncMapKey: syncMap ? SYNC_MAP_KEY : null,
    }),
  );
  if (syncMap) device.fileStore.remoteFiles.set(SYNC_MAP_KEY, JSON.stringify(syncMap));
  await device.launchApp();
  const { playback, records } = device.services;
  device.audioEngine.fileDurationSec = chapterDurationSec;
  if (rate) playback.setRate(source, rate);
  playback.playSource(source, startSec);
  await flushPromises();

  return {
    device,
    source,
    playback,
    engine: device.audioEngine,
    getState: playback.store.getState,
    getLocalProgress: () => records.getProgress('audio', source.itemId),
    getServerProgress: () => device.server.getSyncStore().getRecords('progress')[0],
  };
}
