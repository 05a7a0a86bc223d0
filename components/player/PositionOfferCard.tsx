import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { formatPosition, type PlaybackSource } from '@/domain/playback-source';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import type { PositionOffer } from '@/hooks/playback/use-position-offer';

import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const TITLES = { ebook: 'Where you last read', device: 'On your other device' } as const;

interface PositionOfferCardProps {
  source: PlaybackSource;
  offer: PositionOffer;
}

export function PositionOfferCard({ source, offer }: PositionOfferCardProps): ReactElement {
  const { playback } = useServices();
  const positionText = formatPosition(source, offer.positionSec);
  useAnnouncement(`${TITLES[offer.origin]}: ${positionText}`);

  function acceptOffer(): void {
    offer.dismissOffer();
    playback.seekToPosition(source, offer.positionSec);
  }

  return (
    <Card padding="sm" style={styles.card}>
      <Column fill style={styles.text}>
        <Text isCompact variant="captionStrong">
          {TITLES[offer.origin]}
        </Text>
        <Text isCompact variant="caption" color="secondaryText" numberOfLines={2}>
          {positionText}
        </Text>
      </Column>
      <TextButton label="Go there" onPress={acceptOffer} />
      <IconButton icon="close" label="Stay here" variant="plain" color="secondaryText" onPress={offer.dismissOffer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.none },
  text: { paddingHorizontal: SPACING.sm },
});
