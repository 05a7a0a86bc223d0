import { useEffect } from 'react';
import { useNavigate } from 'react-router';

import { createAuthorEndpoint, type EditableAuthor, updateAuthorEndpoint } from '@/domain/admin/author-endpoints';

import { authorFormSchema, type AuthorValues, getAuthorPath, readAuthorValues } from './author-form';
import { type DraftFormState, useDraftForm } from '../hooks/use-draft-form';
import { useEndpointMutation } from '../hooks/use-endpoint-mutation';

export type AuthorDraft = DraftFormState<AuthorValues, AuthorValues>;

const EMPTY_AUTHOR = { values: readAuthorValues({ name: '', bio: '', photoUrl: null }), revision: '' };

export function useAuthorForm({ author, revision }: EditableAuthor): AuthorDraft {
  const update = useEndpointMutation(updateAuthorEndpoint);
  return useDraftForm({
    draftKey: `authors/${author.id}`,
    schema: authorFormSchema,
    saved: { values: readAuthorValues(author), revision },
    saveValues: ({ name, bio, portrait }, expectedRevision) =>
      update.mutateAsync({
        params: { authorId: author.id },
        body: { name, bio, expectedRevision, ...(portrait.url !== author.photoUrl && { photoKey: portrait.fileKey }) },
      }),
  });
}

/** Opens the author once they are saved. */
export function useNewAuthorForm(): AuthorDraft {
  const navigate = useNavigate();
  const creation = useEndpointMutation(createAuthorEndpoint);
  const draft = useDraftForm({
    draftKey: 'new-author',
    schema: authorFormSchema,
    saved: EMPTY_AUTHOR,
    saveValues: ({ name, bio, portrait }) =>
      creation.mutateAsync({ body: { name, bio, photoKey: portrait.fileKey ?? undefined } }),
  });

  // `isSaved` becomes true in the render that removes the stored draft, which an earlier navigation would leave behind.
  const createdAuthorId = draft.isSaved ? creation.data?.author.id : undefined;
  useEffect(() => {
    if (createdAuthorId) void navigate(getAuthorPath(createdAuthorId), { replace: true });
  }, [createdAuthorId, navigate]);

  return draft;
}
