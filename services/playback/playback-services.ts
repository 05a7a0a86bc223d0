import { resumeOnReconnection, retryOnAccountChange } from './failure-recovery';
import { persistLastSource } from './last-source';
import { PlaybackService } from './playback-service';
import { rateSchema } from './playback-settings';
import type { CoreServices } from '../core-services';
import { RemotePosition } from './remote-position';
import type { MediaServices } from '../media/media-services';
import { loadPersistedCollection } from '../storage/persisted-collection';

export interface PlaybackServices {
  playback: PlaybackService;
  remoteAudioPosition: RemotePosition;
}

export async function loadPlaybackServices(core: CoreServices & MediaServices): Promise<PlaybackServices> {
  const playback = new PlaybackService(core, await loadPersistedCollection(core.storage, 'playbackRates', rateSchema));
  await persistLastSource(core, playback);
  resumeOnReconnection(core, playback);
  retryOnAccountChange(core, playback);
  const remoteAudioPosition = new RemotePosition({ playback, records: core.records });
  core.registerCleanup(remoteAudioPosition.startFollowing());
  return { playback, remoteAudioPosition };
}
