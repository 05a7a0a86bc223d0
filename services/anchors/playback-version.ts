import type { OpenVersions } from './open-versions';
import { isOfOtherVersion } from './record-anchors';
import type { PlaybackService } from '../playback/playback-service';
import { createAudiobookSource } from '../playback/playback-source';
import { isPlaybackActive } from '../playback/playback-state';
import { getOpenSample, getWholeItem } from '../sample/edition';
import type { RecordService } from '../sync/record-service';

interface PlaybackVersionDependencies {
  openVersions: OpenVersions;
  playback: PlaybackService;
  records: RecordService;
}

/**
 * Keeps the loaded audiobook in the version that the device opens. One that plays keeps its version open. One that is
 * paused is unloaded, and restored once its position has been moved. Returns the function that unsubscribes.
 */
export function followOpenVersion({ openVersions, playback, records }: PlaybackVersionDependencies): () => void {
  let unloadedTitleId: string | null = null;
  let previousProgressById = records.store.getState().progress;
  let isStopped = false;

  function isOutdated(titleId: string, loadedVersion: string): boolean {
    const title = openVersions.getTitle(titleId);
    const progress = records.getProgress('audio', titleId);
    const previous = progress && previousProgressById.get(progress.id);
    const wasMoved = previous?.updatedAt === progress?.updatedAt && previous?.position !== progress?.position;
    return title !== undefined && (title.contentVersion !== loadedVersion || wasMoved);
  }

  function updateLoadedSource(): void {
    const state = playback.store.getState();
    const item = state.status === 'idle' ? undefined : getWholeItem(state.source.item);
    const title = item?.kind === 'title' ? item : undefined;
    const isActive = isPlaybackActive(state.status);
    openVersions.setPlayingTitle(isActive ? title : undefined);

    if (state.status !== 'idle') {
      const shouldUnload = title !== undefined && !isActive && isOutdated(title.id, title.contentVersion);
      // A sample is not restored, because the server moves positions only in a format that the plan includes.
      unloadedTitleId = shouldUnload && !getOpenSample(state.source.item) ? title.id : null;
      if (shouldUnload) playback.stopPlayback();
    }
    previousProgressById = records.store.getState().progress;

    const openTitle = unloadedTitleId ? openVersions.getTitle(unloadedTitleId) : undefined;
    if (openTitle?.hasAudio && !isOfOtherVersion(records.getProgress('audio', openTitle.id) ?? {}, openTitle)) {
      playback.restoreSource(createAudiobookSource(openTitle));
    }
  }

  /** The playback command that changed the state must end before the source is replaced. */
  function scheduleUpdate(): void {
    void Promise.resolve().then(() => isStopped || updateLoadedSource());
  }

  const unsubscribeFunctions = [
    playback.store.subscribe(scheduleUpdate),
    openVersions.store.subscribe(scheduleUpdate),
    records.store.subscribe(scheduleUpdate),
  ];
  return () => {
    isStopped = true;
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
