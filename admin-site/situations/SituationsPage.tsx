import { IconCompass } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import {
  type EditablePages,
  getSituationPagesEndpoint,
  saveSituationPagesEndpoint,
} from '@/domain/storefront/curation-endpoints';
import { MAX_PAGE_COUNT, type PageDefinition } from '@/domain/storefront/storefront-definition';

import { PageEditor } from './PageEditor';
import { createPage, createPageDefinition, createPageForm, listSteps, situationsFormSchema } from './situations-form';
import { EntryListEditor } from '../curation/EntryListEditor';
import { useDraftForm } from '../hooks/use-draft-form';
import { useEndpointMutation } from '../hooks/use-endpoint-mutation';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { describeVisibility, useItemRows } from '../pickers/use-item-rows';
import { DraftForm } from '../ui/DraftForm';
import { PageHeader } from '../ui/PageHeader';
import { QueryView } from '../ui/QueryView';

const FIELD_LABELS = { situationPages: 'the situation pages' };
const EMPTY_STATE = {
  icon: IconCompass,
  title: 'No situation pages yet',
  message: 'Start with a problem that members bring, such as a hard conversation, and choose the chapters that help.',
};

function listItemIds(page: PageDefinition): string[] {
  return listSteps(page).map((step) => step.item);
}

function SituationsEditor({ definition, revision }: EditablePages): ReactElement {
  const { mutateAsync } = useEndpointMutation(saveSituationPagesEndpoint);
  const draft = useDraftForm({
    draftKey: 'situations',
    schema: situationsFormSchema,
    saved: { values: { situationPages: definition.situationPages.map(createPageForm) }, revision },
    saveValues: ({ situationPages }, expectedRevision) =>
      mutateAsync({ body: { situationPages: situationPages.map(createPageDefinition), expectedRevision } }),
  });
  const rowsQuery = useItemRows(
    [...definition.situationPages, ...draft.form.getValues('situationPages')].flatMap(listItemIds),
  );

  return (
    <DraftForm draft={draft} fieldLabels={FIELD_LABELS}>
      <QueryView query={rowsQuery}>
        {(rowById) => (
          <EntryListEditor
            name="situationPages"
            label="Pages"
            noun="page"
            maxCount={MAX_PAGE_COUNT}
            emptyState={EMPTY_STATE}
            saveError={draft.saveError}
            createEntry={createPage}
            describeEntry={(page) => describeVisibility(rowById, listItemIds(page), 'step')}
          >
            {(editorProps) => <PageEditor {...editorProps} rowById={rowById} />}
          </EntryListEditor>
        )}
      </QueryView>
    </DraftForm>
  );
}

export function SituationsPage(): ReactElement {
  const query = useEndpointQuery(getSituationPagesEndpoint, {});
  return (
    <>
      <PageHeader
        title="Situations"
        description="Each page is about 20 minutes of chapters and lessons for one problem, with a tile on Home."
      />
      <QueryView query={query}>{(pages) => <SituationsEditor {...pages} />}</QueryView>
    </>
  );
}
