import { Card, Stack } from '@mantine/core';
import { IconUserOff, IconUsers } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';

import { type EditableAuthor, getEditableAuthorEndpoint } from '@/domain/admin/author-endpoints';
import { hasErrorCode } from '@/domain/api/api-error';

import { AuthorFields } from './AuthorFields';
import { AuthorItems } from './AuthorItems';
import { useAuthorForm, useNewAuthorForm } from './use-author-forms';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { DraftForm } from '../ui/DraftForm';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';

const FIELD_LABELS = { name: 'the name', bio: 'the biography', portrait: 'the portrait' };

function AuthorForm(editableAuthor: EditableAuthor): ReactElement {
  const { id, name, bio } = editableAuthor.author;
  return (
    <Stack>
      <DraftForm draft={useAuthorForm(editableAuthor)} fieldLabels={FIELD_LABELS} savedTexts={{ name, bio }}>
        <AuthorFields />
      </DraftForm>
      <AuthorItems authorId={id} />
    </Stack>
  );
}

export function AuthorPanel(): ReactElement {
  const { authorId = '' } = useParams();
  const query = useEndpointQuery(getEditableAuthorEndpoint, { params: { authorId } });
  if (hasErrorCode(query.error, 'not_found') || hasErrorCode(query.error, 'invalid_request')) {
    return (
      <Card>
        <EmptyState icon={IconUserOff} title="This author isn’t here" message="Choose one from the list." />
      </Card>
    );
  }
  return (
    <QueryView key={authorId} query={query}>
      {(editableAuthor) => <AuthorForm {...editableAuthor} />}
    </QueryView>
  );
}

export function NewAuthorPanel(): ReactElement {
  return (
    <DraftForm draft={useNewAuthorForm()} saveLabel="Add author">
      <AuthorFields />
    </DraftForm>
  );
}

export function NoAuthorPanel(): ReactElement {
  return (
    <Card>
      <EmptyState
        icon={IconUsers}
        title="Choose an author"
        message="Members see the biography and the portrait on the author’s page in the app."
      />
    </Card>
  );
}
