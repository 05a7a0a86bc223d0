import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { formatAuthorNames, type Title } from '@/domain/catalog';
import { formatCount, formatDuration } from '@/domain/format';
import { createAudiobookSource } from '@/domain/playback-source';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';

import { Cover } from '../catalog/Cover';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Celebration } from '../ui/Celebration';
import { ScrollContent } from '../ui/ScrollContent';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface AudiobookFinishedProps {
  title: Title;
  onFindNext(): void;
}

export function AudiobookFinished({ title, onFindNext }: AudiobookFinishedProps): ReactElement {
  const { playback } = useServices();
  const source = createAudiobookSource(title);
  useAnnouncement(`You finished ${title.name}`);

  return (
    <ScrollContent>
      <Column gap="lg" justify="center" style={{ flexGrow: 1 }}>
        <Celebration />
        <Text role="heading" variant="largeTitle" align="center">
          You finished it
        </Text>
        <Card padding="md">
          <Row gap="md">
            <Cover item={title} />
            <Column fill>
              <Text variant="smallTitle">{title.name}</Text>
              <Text color="secondaryText">{formatAuthorNames(title)}</Text>
              <Text variant="caption" color="tertiaryText">
                {formatCount(source.tracks.length, 'chapter')} · {formatDuration(source.durationSec)}
              </Text>
            </Column>
          </Row>
        </Card>
      </Column>
      <Column gap="sm">
        <Button label="See what’s next" onPress={onFindNext} />
        <Button variant="secondary" icon="refresh" label="Listen again" onPress={() => playback.playSource(source)} />
      </Column>
    </ScrollContent>
  );
}
