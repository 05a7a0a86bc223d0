import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import type { PositionOffer } from '@/hooks/playback/use-position-offer';
import { formatPlaybackPosition, type PlaybackSource } from '@/services/playback/playback-source';

import { NoticeBar } from '../ui/NoticeBar';

const TITLES = { ebook: 'Where you last read', device: 'On your other device' } as const;

interface PositionOfferCardProps {
  source: PlaybackSource;
  offer: PositionOffer;
}

export function PositionOfferCard({ source, offer }: PositionOfferCardProps): ReactElement {
  const { playback } = useServices();

  function acceptOffer(): void {
    offer.dismissOffer();
    playback.seekToPosition(source, offer.positionSec);
  }

  return (
    <NoticeBar
      message={TITLES[offer.origin]}
      description={formatPlaybackPosition(source, offer.positionSec)}
      action={{ label: 'Go there', onPress: acceptOffer }}
      closeLabel="Stay here"
      style={styles.offer}
      onClose={offer.dismissOffer}
    />
  );
}

// The Player's scroll view would clip a shadow.
const styles = StyleSheet.create({ offer: { boxShadow: 'none' } });
