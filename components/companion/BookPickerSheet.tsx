import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { type CatalogItem } from '@/domain/catalog/catalog';
import { useDebouncedText } from '@/hooks/api/use-debounced-text';
import { useCatalogSearch } from '@/hooks/catalog/use-catalog-search';

import { CatalogResults } from '../catalog/CatalogResults';
import { ItemSummary } from '../catalog/ItemSummary';
import { EmptyState } from '../ui/EmptyState';
import { FixedContent } from '../ui/FixedContent';
import { Icon } from '../ui/Icon';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface BookPickerSheetProps {
  selectedId: string | undefined;
  onSelect(title: CatalogItem): void;
  onClose(): void;
}

export function BookPickerSheet({ selectedId, onSelect, onClose }: BookPickerSheetProps): ReactElement {
  const [text, setText] = useState('');
  const search = useCatalogSearch({ text: useDebouncedText(text) || undefined });

  function renderRow(title: CatalogItem): ReactElement {
    return (
      <Touchable role="radio" aria-checked={title.id === selectedId} style={styles.row} onPress={() => onSelect(title)}>
        <Column fill>
          <ItemSummary item={title} />
        </Column>
        {title.id === selectedId && <Icon name="checkmark-circle" size="lg" color="accent" />}
      </Touchable>
    );
  }

  return (
    <Sheet title="Book or course" height="full" onClose={onClose}>
      <FixedContent>
        <SearchField label="Search books" placeholder="Title, author or topic" value={text} onChangeText={setText} />
      </FixedContent>
      <CatalogResults
        search={search}
        renderRow={renderRow}
        emptyState={<EmptyState icon="search-outline" title="Nothing matches" message="Try another word." />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.sm },
});
