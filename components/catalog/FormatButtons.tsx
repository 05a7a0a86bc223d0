import type { ReactElement } from 'react';

import { getMinTier } from '@/domain/billing/entitlements';
import type { Title } from '@/domain/catalog/catalog';
import { getTextFormat } from '@/domain/catalog/sections';
import type { SampleFormat } from '@/domain/sample/sample';
import { useFormatOptions } from '@/hooks/library/use-format-options';
import { useProgressSummary } from '@/hooks/progress/use-progress-summary';
import { useSampleFormats } from '@/hooks/sample/use-sample-formats';

import { SampleButtons } from '../sample/SampleButtons';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { TextButton } from '../ui/TextButton';

interface FormatButtonsProps {
  title: Title;
  onOpenFormat(format: 'ebook' | 'audio'): void;
  onOpenSample(format: SampleFormat): void;
}

/** Read and Listen. The primary button is the sample while the text is locked, and then the format used last. */
export function FormatButtons({ title, onOpenFormat, onOpenSample }: FormatButtonsProps): ReactElement | null {
  const summary = useProgressSummary(title);
  const options = useFormatOptions(title);
  const sampleFormats = useSampleFormats()(title);
  const isSamplePrimary = sampleFormats.includes(getTextFormat(title));
  const primaryFormat = isSamplePrimary ? null : (summary?.itemType ?? options[0]?.format);
  if (options.length === 0) return null;

  return (
    <Column gap={isSamplePrimary ? 'md' : 'xs'}>
      {isSamplePrimary && <SampleButtons title={title} formats={sampleFormats} onOpenSample={onOpenSample} />}
      <Row gap="md" align="stretch">
        {options.map(({ format, label, icon, lockHint }) => (
          <Button
            key={format}
            fill
            label={label}
            // `options` has no locks for a guest, whose plan is unknown.
            icon={isSamplePrimary && getMinTier(title, format) !== 'none' ? 'lock-closed' : icon}
            variant={format === primaryFormat ? 'primary' : 'secondary'}
            accessibilityHint={lockHint}
            onPress={() => onOpenFormat(format)}
          />
        ))}
      </Row>
      {!isSamplePrimary && sampleFormats.includes('audio') && (
        <TextButton isSmall label="Hear the free sample" onPress={() => onOpenSample('audio')} />
      )}
    </Column>
  );
}
