import { type ReactElement, useState } from 'react';

import { type CatalogFilters, getAuthorEndpoint } from '@/domain/catalog/catalog-endpoints';
import { useEndpointQuery } from '@/hooks/api/use-endpoint-query';

import { AuthorPickerSheet } from './AuthorPickerSheet';
import { TopicPickerSheet } from './TopicPickerSheet';
import { Chip } from '../ui/Chip';
import { HorizontalScroll } from '../ui/HorizontalScroll';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';

export const NO_FILTERS: CatalogFilters = { format: undefined, topic: undefined, authorId: undefined };

const FORMAT_OPTIONS = [
  { format: undefined, label: 'Any format', icon: 'apps-outline' },
  { format: 'ebook', label: 'Ebooks', icon: 'book-outline' },
  { format: 'audio', label: 'Audiobooks', icon: 'headset-outline' },
  { format: 'course', label: 'Courses', icon: 'school-outline' },
] as const;

type FilterName = 'Format' | 'Topic' | 'Author';

interface CatalogFilterBarProps {
  filters: CatalogFilters;
  /** Receives only the filters that change. */
  onChange(changedFilters: CatalogFilters): void;
}

export function CatalogFilterBar({
  filters: { format, topic, authorId },
  onChange,
}: CatalogFilterBarProps): ReactElement {
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const author = useEndpointQuery(
    getAuthorEndpoint,
    { params: { authorId: authorId ?? '' } },
    { enabled: authorId !== undefined },
  ).data;
  const closeSheet = (): void => setOpenFilter(null);

  function applyFilters(changedFilters: CatalogFilters): void {
    closeSheet();
    onChange(changedFilters);
  }

  function renderChip(name: FilterName, valueLabel: string | undefined): ReactElement {
    return (
      <Chip
        label={valueLabel ?? name}
        trailingIcon="chevron-down"
        isSelected={valueLabel !== undefined}
        onPress={() => setOpenFilter(name)}
      />
    );
  }

  return (
    <>
      <HorizontalScroll>
        <Chip label="All" isSelected={!format && !topic && !authorId} onPress={() => onChange(NO_FILTERS)} />
        {renderChip('Format', format && FORMAT_OPTIONS.find((option) => option.format === format)?.label)}
        {renderChip('Topic', topic)}
        {renderChip('Author', authorId && (author?.name ?? 'Author'))}
      </HorizontalScroll>

      {openFilter === 'Format' && (
        <Sheet title="Format" onClose={closeSheet}>
          {FORMAT_OPTIONS.map((option) => (
            <OptionRow
              key={option.label}
              label={option.label}
              icon={option.icon}
              isSelected={option.format === format}
              onPress={() => applyFilters({ format: option.format })}
            />
          ))}
        </Sheet>
      )}
      {openFilter === 'Topic' && (
        <TopicPickerSheet
          selectedId={topic}
          clearOption={{ label: 'Any topic', onPress: () => applyFilters({ topic: undefined }) }}
          onSelect={({ id }) => applyFilters({ topic: id })}
          onClose={closeSheet}
        />
      )}
      {openFilter === 'Author' && (
        <AuthorPickerSheet
          selectedId={authorId}
          clearOption={{ label: 'Any author', onPress: () => applyFilters({ authorId: undefined }) }}
          onSelect={({ id }) => applyFilters({ authorId: id })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
