import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import { useVisitReturnSec } from '@/hooks/playback/use-playback';
import { formatPlaybackPosition, type PlaybackSource } from '@/services/playback/playback-source';

import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** While a citation or a bookmark plays: the way back to the stored position, and the way to continue from here. */
export function PlaybackVisitBar({ source }: { source: PlaybackSource }): ReactElement | null {
  const { playback } = useServices();
  const returnSec = useVisitReturnSec(source);
  const isUnstarted = returnSec === 0;
  const message = isUnstarted
    ? 'You’re listening ahead'
    : `Your place is ${formatPlaybackPosition(source, returnSec ?? 0)}`;
  useAnnouncement(returnSec === null ? undefined : message);
  if (returnSec === null) return null;

  return (
    <Column role="status" gap="sm">
      <Text isCompact variant="caption" color="secondaryText" align="center" numberOfLines={1}>
        {message}
      </Text>
      <Row gap="sm" justify="center">
        <Button
          isSmall
          variant="secondary"
          icon="arrow-undo"
          label={isUnstarted ? 'To the start' : 'Return'}
          onPress={() => playback.returnFromVisit(source)}
        />
        <Button isSmall variant="secondary" label="Continue here" onPress={() => playback.continueFromVisit()} />
      </Row>
    </Column>
  );
}
