import { Button, Card, Checkbox, Group, Input, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { removeGuideEndpoint } from '@/domain/admin/admin-endpoints';
import { MAX_KEY_IDEA_COUNT, MIN_KEY_IDEA_COUNT } from '@/domain/guide/check-guide';
import type { DraftSection } from '@/domain/guide/guide-draft';

import { findProblemMessage, listIdeas } from './draft-values';
import { DraftTextField } from './DraftTextField';
import { useGuide } from './GuideContext';
import { useEndpointMutation } from '../hooks/use-endpoint-mutation';
import { confirmAction } from '../ui/confirm-action';
import { SectionLabel } from '../ui/SectionLabel';
import { showErrorToast } from '../ui/toasts';

function KeyIdeaList({ error }: { error: string | undefined }): ReactElement {
  const { draft, sectionNoun, updateSection } = useGuide();

  function setKey(section: DraftSection, ideaId: string, key: boolean): void {
    updateSection({ ...section, ideas: section.ideas.map((idea) => (idea.id === ideaId ? { ...idea, key } : idea)) });
  }

  return (
    <Card component={Stack} gap="sm" role="group" aria-label="Key ideas">
      <div>
        <SectionLabel>Key ideas</SectionLabel>
        <Text size="sm" c="dimmed">
          {listIdeas(draft).length > 0
            ? `Mark the ${MIN_KEY_IDEA_COUNT} to ${MAX_KEY_IDEA_COUNT} that members should remember. The first two belong to the free sample.`
            : `Choose a ${sectionNoun} to write the first idea. One is enough to publish.`}
        </Text>
        {error && <Input.Error mt="xs">{error}</Input.Error>}
      </div>
      {draft.sections.flatMap((section) =>
        section.ideas.map(({ id, key, headline }) => (
          <Checkbox
            key={id}
            label={headline || 'New idea'}
            description={section.name}
            checked={key}
            onChange={(event) => setKey(section, id, event.currentTarget.checked)}
          />
        )),
      )}
    </Card>
  );
}

/** Offers to discard an unpublished draft, or else to remove the published guide. */
function RemovalButton(): ReactElement | null {
  const { item, status, isDiscarding, discardDraft } = useGuide();
  const removal = useEndpointMutation(removeGuideEndpoint);
  if (status === 'none') return null;

  const action =
    status === 'published'
      ? {
          title: 'Remove this study guide?',
          message: 'Members lose its ideas at once, and it can’t be brought back.',
          confirmLabel: 'Remove guide',
          onConfirm: () => removal.mutate({ params: { itemId: item.id } }, { onError: showErrorToast }),
        }
      : {
          title: 'Discard this draft?',
          message: 'Everything that any editor wrote since the guide was last published is lost.',
          confirmLabel: 'Discard draft',
          onConfirm: discardDraft,
        };
  return (
    <Button
      variant="subtle"
      color="danger"
      loading={removal.isPending || isDiscarding}
      onClick={() => confirmAction(action)}
    >
      {action.confirmLabel}
    </Button>
  );
}

export function GuideOverview(): ReactElement {
  const { draft, item, problems, formState } = useGuide();
  const { setValue } = formState.form;
  const guideProblems = problems.filter(({ sectionIndex }) => sectionIndex === undefined);
  return (
    <>
      <Card component={Stack} gap="sm">
        <DraftTextField
          label={`Summary of the ${item.kind === 'course' ? 'course' : 'book'}`}
          placeholder="What it says, in a few sentences"
          minRows={4}
          value={draft.summary}
          error={findProblemMessage(guideProblems, 'summary')}
          onChange={(summary) => setValue('summary', summary)}
        />
        <Checkbox
          label="Drafted with AI"
          description="Members see this as a label on every idea."
          checked={draft.draftedBy === 'ai'}
          onChange={(event) => setValue('draftedBy', event.currentTarget.checked ? 'ai' : 'editor')}
        />
      </Card>
      <KeyIdeaList error={findProblemMessage(guideProblems, 'sections')} />
      <Group justify="flex-end">
        <RemovalButton />
      </Group>
    </>
  );
}
