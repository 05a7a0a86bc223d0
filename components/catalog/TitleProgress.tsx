import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { Title } from '@/domain/catalog/catalog';
import { useProgressSummary } from '@/hooks/progress/use-progress-summary';

import { Banner } from '../ui/Banner';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface TitleProgressProps {
  title: Title;
  /** Opens the format at its beginning. Undefined when the title cannot be opened. */
  onRestart?(format: 'ebook' | 'audio'): void;
}

export function TitleProgress({ title, onRestart }: TitleProgressProps): ReactElement | null {
  const summary = useProgressSummary(title);
  if (!summary) return null;
  const { itemType, percent, completedAt, sectionName, statusText } = summary;

  if (completedAt === null) {
    return (
      <Row gap="md">
        <Column fill>
          <ProgressBar label="Your progress" percent={percent} />
        </Column>
        <Text variant="captionStrong" color="secondaryText">
          {percent}% · {statusText}
        </Text>
      </Row>
    );
  }

  const isAudio = itemType === 'audio';
  return (
    <Banner
      icon="trophy"
      title={statusText}
      message={[format(completedAt, 'PP'), sectionName && `Now in ${sectionName}`].filter(Boolean).join('\n')}
      action={
        onRestart && {
          label: isAudio ? 'Listen again' : 'Read again',
          onPress: () => onRestart(isAudio ? 'audio' : 'ebook'),
        }
      }
    />
  );
}
