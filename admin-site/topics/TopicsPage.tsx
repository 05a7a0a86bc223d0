import { Card, Stack, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';

import type { EndpointResponse } from '@/domain/api/endpoint';
import { getEditableTopicsEndpoint, publishTopicListEndpoint } from '@/domain/topic/topic-list';

import { TopicList } from './TopicList';
import { createTopicChanges, type TopicsForm, topicsFormSchema } from './topics-form';
import classes from '../curation/curation.module.css';
import { useDraftForm } from '../hooks/use-draft-form';
import { useEndpointMutation } from '../hooks/use-endpoint-mutation';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { DraftForm } from '../ui/DraftForm';
import { PageHeader } from '../ui/PageHeader';
import { QueryView } from '../ui/QueryView';
import { SectionLabel } from '../ui/SectionLabel';

const FIELD_LABELS = { rows: 'the topics' };
const EFFECT_BY_ACTION = {
  Adding: 'You can choose the topic in a title’s Details. Books that name it as a subject get it at once.',
  Renaming: 'Every title and course with the topic gets the new name.',
  Removing: 'The topic leaves its titles, the filter and search. Add it again and those titles get it back.',
};

function TopicsEditor({ topics, revision }: EndpointResponse<typeof getEditableTopicsEndpoint>): ReactElement {
  const { mutateAsync } = useEndpointMutation(publishTopicListEndpoint);
  const values: TopicsForm = { rows: topics.map(({ name }) => ({ savedName: name, name, isRemoved: false })) };
  const draft = useDraftForm({
    draftKey: 'topics',
    schema: topicsFormSchema,
    saved: { values, revision },
    saveValues: ({ rows }, expectedRevision) =>
      mutateAsync({ body: { ...createTopicChanges(rows), expectedRevision } }),
  });

  return (
    <DraftForm draft={draft} fieldLabels={FIELD_LABELS}>
      <div className={classes.editorAndAside}>
        <TopicList itemCountByName={new Map(topics.map(({ name, itemCount }) => [name, itemCount]))} />
        <Card component="aside">
          <Stack>
            <Title order={2} size="h3">
              When you save
            </Title>
            {Object.entries(EFFECT_BY_ACTION).map(([action, effect]) => (
              <div key={action}>
                <SectionLabel>{action}</SectionLabel>
                <Text>{effect}</Text>
              </div>
            ))}
          </Stack>
        </Card>
      </div>
    </DraftForm>
  );
}

export function TopicsPage(): ReactElement {
  const query = useEndpointQuery(getEditableTopicsEndpoint, {});
  return (
    <>
      <PageHeader title="Topics" description="Members filter and search the catalog by these." />
      <QueryView query={query}>{(topicList) => <TopicsEditor {...topicList} />}</QueryView>
    </>
  );
}
