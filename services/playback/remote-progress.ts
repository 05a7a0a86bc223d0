import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildProgressId } from '@/domain/sync/records';

import type { PlaybackService } from './playback-service';
import { isLongJump } from './playback-settings';
import { getResumePosition } from './playback-source';
import { selectSourceState, type SourcePosition } from './playback-state';
import type { CoreServices } from '../core-services';

/** Holds another device's position until the member takes or dismisses it. */
export type RemotePositionStore = StoreApi<{ offer: SourcePosition | null }>;

/** Moves the loaded source to a newer position from another device, or offers it once the member has moved. */
export function followRemoteProgress(core: CoreServices, playback: PlaybackService): RemotePositionStore {
  const store: RemotePositionStore = createStore(() => ({ offer: null }));

  const unsubscribeFromRecords = core.records.store.subscribe((records, previousRecords) => {
    const state = playback.store.getState();
    if (state.status === 'idle') return;

    const { source } = state;
    const progressId = buildProgressId(source.itemType, source.itemId);
    const progress = records.progress.get(progressId);
    const isNewVersion = progress?.updatedAt !== previousRecords.progress.get(progressId)?.updatedAt;
    if (!isNewVersion || progress?.deviceId === core.deviceId) return;

    const position = { source, positionSec: getResumePosition(source, progress) };
    const isAdopted = playback.adoptPosition(position);
    store.setState({ offer: !isAdopted && isLongJump(state.positionSec, position.positionSec) ? position : null });
  });

  const unsubscribeFromPlayback = playback.store.subscribe((state) => {
    const { offer } = store.getState();
    if (offer && !selectSourceState(state, offer.source)) store.setState({ offer: null });
  });

  core.registerCleanup(unsubscribeFromRecords);
  core.registerCleanup(unsubscribeFromPlayback);
  return store;
}
