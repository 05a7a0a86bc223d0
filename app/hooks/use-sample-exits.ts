import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { canAccessFormat, NO_ENTITLEMENTS } from '@/domain/billing/entitlements';
import type { SampleFormat } from '@/domain/sample/sample';
import { type PlaybackSource } from '@/services/playback/playback-source';
import { type PlaybackState, selectSourceState } from '@/services/playback/playback-state';
import type { ReaderSession } from '@/services/reader/reader-session';
import { type Edition, getOpenSample } from '@/services/sample/edition';

import type { LockedRequest, StackNavigation, StackParamList } from '../navigation/routes';

interface SampleExits {
  /** For a chapter or a lesson outside the sample, which opens after a purchase. */
  openLockedPart(request: LockedRequest): void;
  /** Names what comes next. A purchase continues at `request`, or else at the stored position. */
  openSampleEnd(request?: LockedRequest): void;
}

/** Opens Plans above a sample. A format that is free with an account opens Sign-in instead. */
export function useSampleExits(edition: Edition, format: SampleFormat): SampleExits {
  const navigation = useNavigation<StackNavigation>();
  const { uid } = useServices();

  function openPlans(params: StackParamList['Plans']): void {
    const needsOnlyAccount = uid === null && canAccessFormat(NO_ENTITLEMENTS, edition, format);
    if (needsOnlyAccount) navigation.navigate('SignIn', { isContinuation: true });
    else navigation.navigate('Plans', { ...params, itemId: edition.id, format, isFromSample: true });
  }

  const nextSectionIndex = getOpenSample(edition)?.nextSectionIndex ?? undefined;
  return {
    openLockedPart: openPlans,
    openSampleEnd: (request) => openPlans({ ...request, reason: 'sampleEnd', nextSectionIndex }),
  };
}

/** Opens Plans each time `position` reports a `lockedTarget`. */
export function useLockedTargetExit({ title, position }: ReaderSession): void {
  const { openLockedPart, openSampleEnd } = useSampleExits(title, 'ebook');

  const openPlans = useEffectEvent(() => {
    const { lockedTarget } = position.store.getState();
    if (!lockedTarget) return;
    position.clearLockedTarget();
    if (lockedTarget === 'sampleEnd') openSampleEnd();
    else openLockedPart({ startCfi: lockedTarget.cfi, contentVersion: title.contentVersion });
  });
  useEffect(() => position.store.subscribe(() => openPlans()), [position]);
}

/** Calls `onEnd` when a sample plays to its end on the focused screen, and not when the screen finds it ended. */
export function useSampleEndListener(source: PlaybackSource, onEnd: () => void): void {
  const { playback } = useServices();
  const isFocused = useIsFocused();

  const handleChange = useEffectEvent((state: PlaybackState, previous: PlaybackState) => {
    const previousStatus = selectSourceState(previous, source)?.status ?? 'finished';
    const hasEnded = selectSourceState(state, source)?.status === 'finished' && previousStatus !== 'finished';
    if (hasEnded && isFocused && getOpenSample(source.item)) onEnd();
  });
  useEffect(() => playback.store.subscribe((state, previous) => handleChange(state, previous)), [playback]);
}
