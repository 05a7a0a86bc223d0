import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useReadingList } from '@/hooks/library/use-reading-list';
import { useCurrentDate } from '@/hooks/progress/use-current-date';
import { useCoverGrid } from '@/hooks/theme/use-cover-grid';
import type { ReadingEntry, ReadingList } from '@/services/library/reading-list';

import type { LibraryActions } from './library-actions';
import { LibraryList } from './LibraryList';
import { ReadingCover } from './ReadingCover';
import { ReadingSkeleton } from './ReadingSkeleton';
import { Section } from '../ui/Section';
import { Row } from '../ui/Stack';

const COLLAPSED_ROW_COUNT = 2;
const GROUP_TITLES = { inProgress: 'In progress', finished: 'Finished' };

type Group = keyof ReadingList;

/** A row of covers. The first row of a group also shows the group's heading. */
interface GridRow {
  id: string;
  group: Group;
  isFirst: boolean;
  entries: ReadingEntry[];
}

export function ReadingSection({ actions }: { actions: LibraryActions }): ReactElement {
  const { isLoading, failure, ...readingList } = useReadingList();
  const { columnCount, coverWidth } = useCoverGrid();
  const currentDate = useCurrentDate();
  const [isExpanded, setIsExpanded] = useState({ inProgress: false, finished: false });
  const countRows = (group: Group): number => Math.ceil(readingList[group].length / columnCount);

  function buildRows(group: Group): GridRow[] {
    const rowCount = Math.min(countRows(group), isExpanded[group] ? Infinity : COLLAPSED_ROW_COUNT);
    return Array.from({ length: rowCount }, (_value, index) => ({
      id: `${group}-${index}`,
      group,
      isFirst: index === 0,
      entries: readingList[group].slice(index * columnCount, (index + 1) * columnCount),
    }));
  }

  function renderRow({ group, isFirst, entries }: GridRow): ReactElement {
    const covers = (
      <Row gap="lg" align="flex-start" style={!isFirst && styles.laterRow}>
        {entries.map((entry) => (
          <ReadingCover
            key={entry.item.id}
            entry={entry}
            width={coverWidth}
            currentDate={currentDate}
            actions={actions}
          />
        ))}
      </Row>
    );
    if (!isFirst) return covers;

    const label = isExpanded[group] ? 'Show fewer' : `See all ${readingList[group].length}`;
    const toggle = {
      label,
      'aria-label': `${label}: ${GROUP_TITLES[group]}`,
      onPress: () => setIsExpanded({ ...isExpanded, [group]: !isExpanded[group] }),
    };
    return (
      <Section title={GROUP_TITLES[group]} action={countRows(group) > COLLAPSED_ROW_COUNT ? toggle : undefined}>
        {covers}
      </Section>
    );
  }

  return (
    <LibraryList
      rows={[...buildRows('inProgress'), ...buildRows('finished')]}
      renderRow={renderRow}
      isLoading={isLoading}
      skeleton={<ReadingSkeleton />}
      failure={failure}
      emptyState={{
        icon: 'book-outline',
        title: 'Nothing started yet',
        message: 'Titles and courses appear here as you read, listen and finish them.',
        action: { label: 'Browse the catalog', onPress: actions.onBrowseCatalog },
      }}
    />
  );
}

const styles = StyleSheet.create({ laterRow: { paddingTop: SPACING.sm } });
