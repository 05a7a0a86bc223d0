import { MultiSelect, TagsInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { listAdminAuthorsEndpoint } from '@/domain/admin/admin-endpoints';
import { MAX_AUTHOR_COUNT, MAX_NAME_LENGTH } from '@/domain/admin/admin-inputs';
import { getTopicListEndpoint } from '@/domain/topic/topic-list';

import { useEndpointQuery } from '../hooks/use-endpoint-query';

const MAX_SUGGESTION_COUNT = 8;

export function AuthorsField(): ReactElement {
  const { field, fieldState } = useController<{ authors: string[] }, 'authors'>({ name: 'authors' });
  const { data, isError } = useEndpointQuery(listAdminAuthorsEndpoint, {});
  return (
    <TagsInput
      {...field}
      label="Authors"
      description={isError ? 'Suggestions didn’t load. You can still type a name.' : 'A new name creates an author.'}
      placeholder="Add an author"
      data={[...new Set(data?.authors.map((author) => author.name))]}
      limit={MAX_SUGGESTION_COUNT}
      maxTags={MAX_AUTHOR_COUNT}
      maxLength={MAX_NAME_LENGTH}
      // A name can hold a comma, as in "Martin Luther King, Jr.".
      splitChars={[]}
      error={fieldState.error?.message}
    />
  );
}

export function TopicsField(): ReactElement {
  const { field, fieldState } = useController<{ topics: string[] }, 'topics'>({ name: 'topics' });
  const query = useEndpointQuery(getTopicListEndpoint, {});
  return (
    <MultiSelect
      {...field}
      label="Topics"
      description={
        query.isError
          ? 'The topic list didn’t load. Reload the page to add a topic.'
          : 'Members filter the catalog by these. The list is on the Topics page.'
      }
      placeholder="Add a topic"
      searchable
      hidePickedOptions
      nothingFoundMessage="No such topic on the list"
      data={query.data?.topics ?? []}
      error={fieldState.error?.message}
    />
  );
}
