import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_WIDTHS } from '@/constants/layout';
import type { Title } from '@/domain/catalog/catalog';
import { formatDuration } from '@/domain/common/format';
import { useIsPlayerCompact } from '@/hooks/theme/use-is-player-compact';
import { getTrackAtPosition, createAudiobookSource } from '@/services/playback/playback-source';

import { Cover } from '../catalog/Cover';
import { Button } from '../ui/Button';
import { FixedContent } from '../ui/FixedContent';
import { ScrollContent } from '../ui/ScrollContent';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface SampleEndProps {
  /** The whole title. */
  title: Title;
  endSec: number;
  onContinue(): void;
  onRestart(): void;
}

/** What the Player shows once an audiobook's sample has ended. */
export function SampleEnd({ title, endSec, onContinue, onRestart }: SampleEndProps): ReactElement {
  const { name, startSec } = getTrackAtPosition(createAudiobookSource(title), endSec);
  const isCompact = useIsPlayerCompact();
  return (
    <>
      <ScrollContent gap="xl" contentContainerStyle={styles.content}>
        <Column align="center">
          <Cover item={title} width={isCompact ? COVER_WIDTHS.xl : COVER_WIDTHS.hero} />
        </Column>
        <Column gap="sm">
          <Text variant="label" color="goldText" align="center">
            End of your free sample
          </Text>
          <Text role="heading" variant="title" align="center" numberOfLines={3}>
            {startSec < endSec ? `Next: the rest of ${name}` : `Next: ${name}`}
          </Text>
          <Text color="secondaryText" align="center" numberOfLines={3}>
            {`${formatDuration(title.durationSec - endSec)} more in ${title.name}`}
          </Text>
        </Column>
      </ScrollContent>
      <FixedContent gap="sm">
        <Button variant="gold" icon="lock-closed" label="Keep listening" onPress={onContinue} />
        <Button variant="secondary" label="Listen again" onPress={onRestart} />
      </FixedContent>
    </>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
