import { type ReactElement, useState } from 'react';

import type { TitleOrCourse } from '@/domain/catalog/catalog';

import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const MAX_UNCOLLAPSED_LENGTH = 360;
const COLLAPSED_LINE_COUNT = 4;

interface ItemAboutProps {
  item: TitleOrCourse;
  onOpenTopic(topic: string): void;
}

export function ItemAbout({ item, onOpenTopic }: ItemAboutProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = item.synopsis.length > MAX_UNCOLLAPSED_LENGTH;
  const narrator = item.kind === 'title' ? item.narrator : null;

  return (
    <Section title="About">
      <Column gap="sm">
        <Column align="flex-start">
          <Text color="secondaryText" numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
            {item.synopsis || 'The publisher hasn’t added a description.'}
          </Text>
          {isCollapsible && (
            <TextButton
              label={isExpanded ? 'Show less' : 'Show more'}
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </Column>
        {narrator !== null && (
          <Text variant="caption" color="tertiaryText">
            Narrator: {narrator}
          </Text>
        )}
        <Row wrap gap="sm">
          {item.topics.map((topic) => (
            <Chip key={topic} label={topic} onPress={() => onOpenTopic(topic)} />
          ))}
        </Row>
      </Column>
    </Section>
  );
}
