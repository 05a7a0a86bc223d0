import type { ReactElement } from 'react';

import type { Title } from '@/domain/catalog/catalog';
import { useFormatOptions } from '@/hooks/library/use-format-options';
import { useProgressSummary } from '@/hooks/progress/use-progress-summary';

import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

interface FormatButtonsProps {
  title: Title;
  onOpenFormat(format: 'ebook' | 'audio'): void;
}

/** Read and Listen. The format used last is the primary button. */
export function FormatButtons({ title, onOpenFormat }: FormatButtonsProps): ReactElement | null {
  const summary = useProgressSummary(title);
  const options = useFormatOptions(title);
  const primaryFormat = summary?.itemType ?? options[0]?.format;
  if (options.length === 0) return null;

  return (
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
  );
}
