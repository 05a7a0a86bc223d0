import type { ReactElement } from 'react';

import type { Title } from '@/domain/catalog/catalog';
import { listSections } from '@/domain/catalog/sections';
import type { SampleFormat } from '@/domain/sample/sample';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

interface SampleButtonsProps {
  title: Title;
  /** Not empty. */
  formats: readonly SampleFormat[];
  onOpenSample(format: SampleFormat): void;
}

/** The primary buttons of Title Detail when the caller is not entitled to `title`. */
export function SampleButtons({ title, formats, onOpenSample }: SampleButtonsProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const hasEbook = formats.includes('ebook');
  const number = listSections(title).find(({ index }) => index === title.sample?.sectionIndex)?.number;
  return (
    <Row gap="md">
      <Button
        fill
        icon={hasEbook ? 'book' : 'headset'}
        label={number && !isNarrowWindow ? `Free sample: chapter ${number}` : 'Free sample'}
        onPress={() => onOpenSample(hasEbook ? 'ebook' : 'audio')}
      />
      {hasEbook && formats.includes('audio') && (
        <IconButton icon="headset" label="Hear the free sample" onPress={() => onOpenSample('audio')} />
      )}
    </Row>
  );
}
