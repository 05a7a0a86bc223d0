import { rateSchema } from '@/domain/playback-settings';

import { PlaybackService } from './playback-service';
import { resumeOnReconnection } from './reconnection';
import { followRemoteProgress, type RemotePositionStore } from './remote-progress';
import type { CoreServices } from '../core-services';
import type { MediaServices } from '../media/media-services';
import { loadPersistedCollection } from '../storage/persisted-collection';

export interface PlaybackServices {
  playback: PlaybackService;
  remoteAudioPosition: RemotePositionStore;
}

export async function loadPlaybackServices(core: CoreServices & MediaServices): Promise<PlaybackServices> {
  const playback = new PlaybackService(core, await loadPersistedCollection(core.storage, 'playbackRates', rateSchema));
  resumeOnReconnection(core, playback);
  return { playback, remoteAudioPosition: followRemoteProgress(core, playback) };
}
