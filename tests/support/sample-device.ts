import { buildCourseWithSample, buildTitleWithSample } from './catalog-builders';
import { buildSyncMap } from './fake-reader-page';
import type { FakeServer } from './fake-server';
import { TestDevice } from './test-device';

const SAMPLE_SYNC_MAP_KEY = 'samples/test-title/sync.json';
const SYNC_MAP_KEY = 'content/test-title/audio/sync.json';
const TRANSCRIPT = [{ text: 'Name the moment.', startSec: 0, endSec: 60 }];

/** A device whose server has a title and a course with samples. Every account on it has the plan `none`. */
export function createSampleDevice(uid: string | null, server?: FakeServer) {
  const device = new TestDevice(server, uid);
  const title = buildTitleWithSample({ syncMapKey: SYNC_MAP_KEY });
  title.sample!.audio!.syncMapKey = SAMPLE_SYNC_MAP_KEY;
  const course = buildCourseWithSample();
  device.server.items = [title, course];

  const { remoteFiles } = device.fileStore;
  remoteFiles.set(SYNC_MAP_KEY, JSON.stringify(buildSyncMap()));
  remoteFiles.set(SAMPLE_SYNC_MAP_KEY, JSON.stringify(buildSyncMap().slice(0, 20)));
  for (const { transcriptKey } of [...course.lessons, course.sample!.course!]) {
    remoteFiles.set(transcriptKey, JSON.stringify(TRANSCRIPT));
  }
  return device;
}
