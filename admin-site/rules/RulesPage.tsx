import { Tabs } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';

import type { EndpointResponse } from '@/domain/api/endpoint';
import { getEditableRulesEndpoint, publishPathwayRulesEndpoint } from '@/domain/pathway/rules-endpoints';

import { PathwayPreview } from './PathwayPreview';
import { RuleList } from './RuleList';
import { createRulesDefinition, createRulesForm, type RulesForm, rulesFormSchema } from './rules-form';
import { SeasonFields } from './SeasonFields';
import classes from '../curation/curation.module.css';
import { useErrorReveal } from '../curation/use-error-reveal';
import { useDraftForm } from '../hooks/use-draft-form';
import { useEndpointMutation } from '../hooks/use-endpoint-mutation';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { type ItemRowMap, useItemRows } from '../pickers/use-item-rows';
import { DraftForm } from '../ui/DraftForm';
import { PageHeader } from '../ui/PageHeader';
import { QueryView } from '../ui/QueryView';

const FIELD_LABELS = { seasonNames: 'the season names', maxItemCount: 'the length', rules: 'the rules' };

function RulesTabs({ rowById, saveError }: { rowById: ItemRowMap; saveError: Error | null }): ReactElement {
  const [tabId, setTabId] = useState<string | null>('rules');
  const { errors } = useFormState<RulesForm>();
  useErrorReveal(saveError, () => {
    if (errors.rules) setTabId('rules');
    else if (errors.seasonNames || errors.maxItemCount) setTabId('seasons');
  });

  return (
    <Tabs value={tabId} onChange={setTabId}>
      <Tabs.List mb="md">
        <Tabs.Tab value="rules">Rules</Tabs.Tab>
        <Tabs.Tab value="seasons">Seasons and length</Tabs.Tab>
      </Tabs.List>
      <div className={classes.editorAndAside}>
        <Tabs.Panel value="rules">
          <RuleList rowById={rowById} saveError={saveError} />
        </Tabs.Panel>
        <Tabs.Panel value="seasons">
          <SeasonFields />
        </Tabs.Panel>
        <PathwayPreview rowById={rowById} />
      </div>
    </Tabs>
  );
}

function RulesEditor({ definition, revision }: EndpointResponse<typeof getEditableRulesEndpoint>): ReactElement {
  const { mutateAsync } = useEndpointMutation(publishPathwayRulesEndpoint);
  const draft = useDraftForm({
    draftKey: 'pathway-rules',
    schema: rulesFormSchema,
    saved: { values: createRulesForm(definition), revision },
    saveValues: (values, expectedRevision) =>
      mutateAsync({ body: { ...createRulesDefinition(values), expectedRevision } }),
  });
  const rules = [...(definition?.rules ?? []), ...draft.form.getValues('rules')];
  const rowsQuery = useItemRows(rules.map((rule) => rule.itemId));

  return (
    <DraftForm draft={draft} fieldLabels={FIELD_LABELS}>
      <QueryView query={rowsQuery}>
        {(rowById) => <RulesTabs rowById={rowById} saveError={draft.saveError} />}
      </QueryView>
    </DraftForm>
  );
}

export function RulesPage(): ReactElement {
  const query = useEndpointQuery(getEditableRulesEndpoint, {});
  return (
    <>
      <PageHeader
        title="Pathway rules"
        description="What the assessment recommends, and why. Pathways that members already have stay as they are."
      />
      <QueryView query={query}>{(rules) => <RulesEditor {...rules} />}</QueryView>
    </>
  );
}
