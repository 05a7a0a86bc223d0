import { Button } from '@mantine/core';
import { IconFileOff } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import type { EditableItem } from '@/domain/admin/item-endpoints';
import { getGuideDraftEndpoint } from '@/domain/guide/draft-endpoints';

import { GuideEditor } from './GuideEditor';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { getItemPath } from '../item/item-path';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';

export function GuideTab({ item }: EditableItem): ReactElement {
  const hasText = item.kind === 'course' || item.hasEbook || Boolean(item.transcriptKey);
  // New files can renumber the sections without changing the draft's revision, so no earlier result is reused.
  const query = useEndpointQuery(
    getGuideDraftEndpoint,
    { params: { itemId: item.id } },
    { enabled: hasText, gcTime: 0 },
  );

  if (!hasText) {
    return (
      <EmptyState
        icon={IconFileOff}
        title="There’s no text to quote yet"
        message="Every idea rests on a quotation. Add an EPUB or a transcript, then write the guide."
      >
        <Button component={Link} to={getItemPath(item.id, 'files')}>
          Open Files
        </Button>
      </EmptyState>
    );
  }
  return <QueryView query={query}>{(state) => <GuideEditor item={item} state={state} />}</QueryView>;
}
