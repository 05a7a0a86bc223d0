import { Alert, Anchor, Button, Group, Text } from '@mantine/core';
import { IconAlertCircle, IconEyeOff, IconHistory } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { REVISION_CONFLICT_CODE } from '@/domain/admin/revision';
import { hasErrorCode } from '@/domain/api/api-error';
import { formatCount } from '@/domain/common/format';

import { getSectionKey, listIdeas } from './draft-values';
import { type GuideSelection, isSameSelection } from './guide-selection';
import { useGuide } from './GuideContext';
import { ConflictAlert } from '../ui/ConflictAlert';
import { getErrorMessage } from '../ui/error-messages';

function SelectionLinks({ selections }: { selections: GuideSelection[] }): ReactElement {
  const { draft, itemSections, setSelection } = useGuide();

  function getLabel({ sectionIndex, ideaId }: GuideSelection): string {
    if (sectionIndex === undefined) return 'The whole guide';
    const sectionName = itemSections[sectionIndex]?.name;
    if (ideaId === undefined) return `About “${sectionName}”`;
    return listIdeas(draft).find(({ id }) => id === ideaId)?.headline || `New idea in “${sectionName}”`;
  }

  return (
    <Group component="span" gap="md" mt="xs">
      {selections
        .filter((selection, index) => selections.findIndex((other) => isSameSelection(other, selection)) === index)
        .map((selection, index) => (
          <Anchor
            key={index}
            component="button"
            c="inherit"
            fw={600}
            underline="always"
            onClick={() => setSelection(selection)}
          >
            {getLabel(selection)}
          </Anchor>
        ))}
    </Group>
  );
}

function SaveAlert(): ReactElement | null {
  const { formState, itemSections } = useGuide();
  const { conflictingFields, saveError, hasChanges } = formState;

  if (conflictingFields.length > 0) {
    const subjects = conflictingFields.map((field) => {
      const section = itemSections.find(({ index }) => getSectionKey(index) === field);
      return section ? `“${section.name}”` : 'the guide’s summary';
    });
    return <ConflictAlert subject={new Intl.ListFormat('en').format(subjects)} onResolve={formState.resolveConflict} />;
  }
  if (!saveError || !hasChanges || hasErrorCode(saveError, REVISION_CONFLICT_CODE)) return null;
  return (
    <Alert color="danger" icon={<IconAlertCircle aria-hidden />}>
      <Group>
        <Text flex={1}>{getErrorMessage(saveError)} Your changes are kept in this browser.</Text>
        <Button variant="default" onClick={() => formState.save()}>
          Retry
        </Button>
      </Group>
    </Alert>
  );
}

export function GuideAlerts(): ReactElement {
  const { draft, status, problems, hiddenIdeaIds } = useGuide();
  const hiddenIdeas = draft.sections.flatMap(({ index, ideas }) =>
    ideas.filter(({ id }) => hiddenIdeaIds.includes(id)).map(({ id }) => ({ sectionIndex: index, ideaId: id })),
  );

  return (
    <>
      <SaveAlert />
      {status === 'outdated' && (
        <Alert color="gold" icon={<IconHistory aria-hidden />}>
          The published guide has changed since this draft began. Publishing replaces it. To start from it instead,
          discard the draft under “The whole guide”.
        </Alert>
      )}
      {problems.length > 0 && (
        <Alert color="danger" icon={<IconAlertCircle aria-hidden />}>
          Not published yet. Fix {formatCount(problems.length, 'problem')} first.
          <SelectionLinks selections={problems} />
        </Alert>
      )}
      {problems.length === 0 && hiddenIdeas.length > 0 && (
        <Alert color="gold" icon={<IconEyeOff aria-hidden />}>
          The text has changed, so members don’t see {formatCount(hiddenIdeas.length, 'idea')}. Choose the quotation
          again, then publish.
          <SelectionLinks selections={hiddenIdeas} />
        </Alert>
      )}
    </>
  );
}
