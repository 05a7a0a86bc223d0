import { canAccessFormat } from '@/domain/billing/entitlements';

import { getOpenSample } from './edition';
import type { AccountService } from '../account/account-service';
import type { PlaybackService } from '../playback/playback-service';
import { getSourceFormat, getWholeSource } from '../playback/playback-source';
import { isPlaybackActive } from '../playback/playback-state';

/**
 * Replaces a loaded sample with its whole source, at the stored position, once the account includes it.
 * Returns the function that unsubscribes.
 */
export function replaceUnlockedSample(account: AccountService, playback: PlaybackService): () => void {
  return account.store.subscribe(({ account: entitlements }) => {
    const state = playback.store.getState();
    if (state.status === 'idle' || !entitlements || !getOpenSample(state.source.item)) return;
    const wholeSource = getWholeSource(state.source);
    if (!canAccessFormat(entitlements, wholeSource.item, getSourceFormat(wholeSource))) return;

    playback.stopPlayback();
    if (isPlaybackActive(state.status)) playback.playSource(wholeSource);
    else playback.restoreSource(wholeSource);
  });
}
