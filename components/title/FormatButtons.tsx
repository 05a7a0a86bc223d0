import type { ReactElement } from 'react';

import type { Title } from '@/domain/catalog';
import { useIsFormatLocked } from '@/hooks/account/use-is-format-locked';
import { useProgressSummary } from '@/hooks/records/use-progress-summary';

import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const FORMAT_BUTTONS = [
  { format: 'ebook', label: 'Read', icon: 'book' },
  { format: 'audio', label: 'Listen', icon: 'headset' },
] as const;

interface FormatButtonsProps {
  title: Title;
  onOpenFormat(format: 'ebook' | 'audio'): void;
}

/** Read and Listen, under the member's progress. The format used last is the primary button. */
export function FormatButtons({ title, onOpenFormat }: FormatButtonsProps): ReactElement {
  const isFormatLocked = useIsFormatLocked();
  const summary = useProgressSummary(title);
  const buttons = FORMAT_BUTTONS.filter(({ format }) => (format === 'ebook' ? title.hasEbook : title.hasAudio));
  const primaryFormat = summary?.itemType ?? buttons[0]?.format;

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
        {buttons.map(({ format, label, icon }) => {
          const isLocked = isFormatLocked(title, format);
          return (
            <Button
              key={format}
              fill
              label={label}
              icon={isLocked ? 'lock-closed' : icon}
              variant={format === primaryFormat ? 'primary' : 'secondary'}
              accessibilityHint={isLocked ? 'Not in your plan. Opens Plans.' : undefined}
              onPress={() => onOpenFormat(format)}
            />
          );
        })}
      </Row>
    </Column>
  );
}
