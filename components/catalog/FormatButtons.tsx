import type { ReactElement } from 'react';

import type { Title } from '@/domain/catalog/catalog';
import { useFormatOptions } from '@/hooks/library/use-format-options';
import { useProgressSummary } from '@/hooks/progress/use-progress-summary';

import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface FormatButtonsProps {
  title: Title;
  onOpenFormat(format: 'ebook' | 'audio'): void;
}

/** Read and Listen, under the member's progress. The format used last is the primary button. */
export function FormatButtons({ title, onOpenFormat }: FormatButtonsProps): ReactElement {
  const summary = useProgressSummary(title);
  const options = useFormatOptions(title);
  const primaryFormat = summary?.itemType ?? options[0]?.format;

  return (
    <Column gap="md">
      {summary && (
        <Row gap="md">
          <Column fill>
            <ProgressBar label="Your progress" percent={summary.percent} />
          </Column>
          <Text variant="captionStrong" color="secondaryText">
            {summary.isFinished ? summary.statusText : `${summary.percent}% · ${summary.statusText}`}
          </Text>
        </Row>
      )}
      <Row gap="md" align="stretch">
        {options.map(({ format, label, icon, lockHint }) => (
          <Button
            key={format}
            fill
            label={label}
            icon={icon}
            variant={format === primaryFormat ? 'primary' : 'secondary'}
            accessibilityHint={lockHint}
            onPress={() => onOpenFormat(format)}
          />
        ))}
      </Row>
    </Column>
  );
}
