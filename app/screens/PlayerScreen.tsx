import { type ReactElement, useEffectEvent, useLayoutEffect, useState } from 'react';

import { FinishedTitle } from '@/components/catalog/FinishedTitle';
import { AudiobookPlayer } from '@/components/playback/AudiobookPlayer';
import { PlayerSkeleton } from '@/components/playback/PlayerSkeleton';
import { SampleEnd } from '@/components/sample/SampleEnd';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServices } from '@/contexts/ServicesContext';
import type { Title } from '@/domain/catalog/catalog';
import { useAnchoredTitle } from '@/hooks/anchors/use-anchored-title';
import { useIsPlaybackFinished } from '@/hooks/playback/use-playback';
import { createAudiobookSource } from '@/services/playback/playback-source';
import { playRequestedPosition } from '@/services/playback/requested-position';
import { getOpenSample, getWholeItem } from '@/services/sample/edition';

import { useConsumeStartPosition } from '../hooks/use-consume-start-position';
import { useEdition } from '../hooks/use-edition';
import { useItemActions } from '../hooks/use-item-actions';
import { usePlaybackPlansRedirect } from '../hooks/use-playback-plans-redirect';
import { useSampleEndListener, useSampleExits } from '../hooks/use-sample-exits';
import type { StackScreenProps } from '../navigation/routes';

function LoadedPlayer({
  title,
  navigation,
  route,
}: StackScreenProps<'Player'> & { title: Title }): ReactElement | null {
  const { params } = route;
  const { playback } = useServices();
  const itemActions = useItemActions();
  const source = createAudiobookSource(title);
  const isLocked = usePlaybackPlansRedirect(source);
  const isFinished = useIsPlaybackFinished(source);
  const [hasStartPosition] = useState(params.startSec !== undefined);

  const startPlayback = useEffectEvent(() => {
    if (isLocked) return;
    if (!params.keepsPlaybackState) playRequestedPosition(playback, source, params);
    // A sign-in has replaced the playback service.
    else if (playback.store.getState().status === 'idle') playback.restoreSource(source);
  });
  useLayoutEffect(() => startPlayback(), [params]);
  useConsumeStartPosition(source);

  const { openLockedPart, openSampleEnd } = useSampleExits(title, 'audio');
  function continuePastSample(): void {
    // Without `keepsPlaybackState`, the remount after a sign-in would play the ended sample again.
    navigation.setParams({ keepsPlaybackState: true });
    openSampleEnd();
  }
  useSampleEndListener(source, continuePastSample);

  function openReader(): void {
    playback.pausePlayback();
    const { id: titleId, contentVersion } = title;
    const isSample = getOpenSample(title) ? true : undefined;
    navigation.popTo('Reader', { titleId, audioSec: playback.getPosition(source), contentVersion, isSample });
  }

  function closePlayer(): void {
    navigation.goBack();
    playback.stopPlayback();
  }

  if (isLocked) return null;
  if (isFinished && getOpenSample(title)) {
    return (
      <>
        <ScreenHeader backButton="minimize" onBack={navigation.goBack} />
        <SampleEnd
          title={getWholeItem(title)}
          endSec={source.durationSec}
          onContinue={continuePastSample}
          onRestart={() => playback.playSource(source)}
        />
      </>
    );
  }
  if (isFinished) {
    return (
      <>
        <ScreenHeader backButton="minimize" onBack={navigation.goBack} />
        <FinishedTitle
          title={title}
          returnAction={{ label: 'Listen again', onPress: () => playback.playSource(source) }}
          onDone={closePlayer}
          {...itemActions}
        />
      </>
    );
  }
  return (
    <AudiobookPlayer
      title={title}
      hasStartPosition={hasStartPosition}
      onMinimize={navigation.goBack}
      onRead={openReader}
      onLocked={(startSec) => openLockedPart({ startSec, contentVersion: title.contentVersion })}
    />
  );
}

export function PlayerScreen({ navigation, route }: StackScreenProps<'Player'>): ReactElement {
  const { titleId } = route.params;
  const { title: wholeTitle, params, error, refetch } = useAnchoredTitle('audio', route.params);
  const title = useEdition(wholeTitle, 'audio', route.params.isSample);

  if (title?.hasAudio) {
    return (
      <Screen tintColor={title.coverColor}>
        <LoadedPlayer key={titleId} title={title} navigation={navigation} route={{ ...route, params }} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader backButton="minimize" onBack={navigation.goBack} />
      <ScrollContent>
        {!title && (error ? <ErrorState error={error} onRetry={refetch} /> : <PlayerSkeleton />)}
        {title && (
          <EmptyState
            icon="headset-outline"
            title="No audiobook yet"
            message={`${title.name} comes as an ebook only.`}
            action={{ label: 'See the book', onPress: () => navigation.replace('TitleDetail', { titleId }) }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
