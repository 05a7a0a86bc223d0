import type { ReactElement } from 'react';

import type { Title } from '@/domain/catalog/catalog';
import { useVisitReturnSec } from '@/hooks/playback/use-playback';
import { usePlaybackNotice } from '@/hooks/playback/use-playback-notice';
import { usePositionOffer } from '@/hooks/playback/use-position-offer';
import { useSyncMap } from '@/hooks/playback/use-sync-map';
import { useIsPlayerCompact } from '@/hooks/theme/use-is-player-compact';
import { createAudiobookSource } from '@/services/playback/playback-source';

import { CurrentSentence } from './CurrentSentence';
import { PlaybackErrorBanner } from './PlaybackErrorBanner';
import { PlaybackVisitBar } from './PlaybackVisitBar';
import { PositionOfferCard } from './PositionOfferCard';

interface PlayerCaptionProps {
  title: Title;
  hasStartPosition: boolean;
}

/** Shows one of: an error, the visit buttons, a position offer or the spoken sentence. */
export function PlayerCaption({ title, hasStartPosition }: PlayerCaptionProps): ReactElement | null {
  const source = createAudiobookSource(title);
  const { data: syncMap } = useSyncMap(title);
  const notice = usePlaybackNotice(source);
  const isVisiting = useVisitReturnSec(source) !== null;
  const isCompact = useIsPlayerCompact();
  const offer = usePositionOffer(source, syncMap, hasStartPosition);

  if (notice) return <PlaybackErrorBanner source={source} />;
  if (isVisiting) {
    return (
      <>
        {title.syncMapKey !== null && !isCompact && <CurrentSentence title={title} />}
        <PlaybackVisitBar source={source} />
      </>
    );
  }
  if (offer) return <PositionOfferCard source={source} offer={offer} />;
  return title.syncMapKey === null ? null : <CurrentSentence title={title} />;
}
