import { IconArchive } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { type EditableShelves, getShelvesEndpoint, saveShelvesEndpoint } from '@/domain/storefront/curation-endpoints';
import { MAX_SHELF_COUNT } from '@/domain/storefront/storefront-definition';

import { FeaturedCard } from './FeaturedCard';
import { ShelfEditor } from './ShelfEditor';
import { createShelf, listItemIds, shelvesFormSchema } from './shelves-form';
import { EntryListEditor } from '../curation/EntryListEditor';
import { useDraftForm } from '../hooks/use-draft-form';
import { useEndpointMutation } from '../hooks/use-endpoint-mutation';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { describeVisibility, useItemRows } from '../pickers/use-item-rows';
import { DraftForm } from '../ui/DraftForm';
import { PageHeader } from '../ui/PageHeader';
import { QueryView } from '../ui/QueryView';

const FIELD_LABELS = { featured: 'the featured title', shelves: 'the shelves' };
const EMPTY_STATE = {
  icon: IconArchive,
  title: 'No shelves yet',
  message:
    'A shelf is a handful of titles and courses with a reason to belong together. Until there is one, Home shows the newest.',
};

function ShelvesEditor({ definition, revision }: EditableShelves): ReactElement {
  const { mutateAsync } = useEndpointMutation(saveShelvesEndpoint);
  const savedValues = { featured: definition.featured ?? null, shelves: definition.shelves };
  const draft = useDraftForm({
    draftKey: 'shelves',
    schema: shelvesFormSchema,
    saved: { values: savedValues, revision },
    saveValues: ({ featured, shelves }, expectedRevision) =>
      mutateAsync({ body: { featured: featured ?? undefined, shelves, expectedRevision } }),
  });
  const rowsQuery = useItemRows([savedValues, draft.form.getValues()].flatMap(listItemIds));

  return (
    <DraftForm draft={draft} fieldLabels={FIELD_LABELS}>
      <QueryView query={rowsQuery}>
        {(rowById) => (
          <>
            <FeaturedCard rowById={rowById} />
            <EntryListEditor
              name="shelves"
              label="Shelves"
              noun="shelf"
              maxCount={MAX_SHELF_COUNT}
              emptyState={EMPTY_STATE}
              saveError={draft.saveError}
              createEntry={createShelf}
              describeEntry={({ items }) => describeVisibility(rowById, items, 'item')}
            >
              {(editorProps) => <ShelfEditor {...editorProps} rowById={rowById} />}
            </EntryListEditor>
          </>
        )}
      </QueryView>
    </DraftForm>
  );
}

export function ShelvesPage(): ReactElement {
  const query = useEndpointQuery(getShelvesEndpoint, {});
  return (
    <>
      <PageHeader
        title="Shelves"
        description="The app’s Catalog opens on these. The first four shelves are also on Home."
      />
      <QueryView query={query}>{(shelves) => <ShelvesEditor {...shelves} />}</QueryView>
    </>
  );
}
