import { Badge, Button, Card, Group, Input, Stack, Text, UnstyledButton } from '@mantine/core';
import { IconChevronRight, IconPlus } from '@tabler/icons-react';
import type { ReactElement, ReactNode } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import type { Section } from '@/domain/catalog/sections';
import { MIN_KEY_IDEA_COUNT } from '@/domain/guide/check-guide';
import type { DraftSection } from '@/domain/guide/guide-draft';
import { MAX_IDEA_COUNT } from '@/domain/guide/study-guide';

import { findProblemMessage, getDraftSection, listIdeas } from './draft-values';
import { DraftTextField } from './DraftTextField';
import { type GuideSelection, isSameSelection } from './guide-selection';
import classes from './guide.module.css';
import { useGuide } from './GuideContext';
import { IdeaCard } from './IdeaCard';
import { SituationField } from './SituationField';
import { Suggestions } from './Suggestions';

function SectionCard({ section }: { section: DraftSection }): ReactElement {
  const { problems, sectionNoun, hasSelectionChanged, updateSection } = useGuide();
  const ownProblems = problems.filter((problem) => isSameSelection(problem, { sectionIndex: section.index }));
  const ideasError = findProblemMessage(ownProblems, 'ideas');
  return (
    <Card component={Stack} gap="sm">
      <DraftTextField
        label={`Summary of the ${sectionNoun}`}
        placeholder="What it says, in a sentence or two"
        minRows={3}
        autoFocus={hasSelectionChanged}
        value={section.summary}
        error={findProblemMessage(ownProblems, 'summary')}
        onChange={(summary) => updateSection({ ...section, summary })}
      />
      <SituationField
        label="It is about"
        value={section.situations}
        onChange={(situations) => updateSection({ ...section, situations })}
      />
      <SituationField
        label="It also helps with"
        value={section.relatedSituations}
        onChange={(relatedSituations) => updateSection({ ...section, relatedSituations })}
      />
      <Text size="sm" c="dimmed">
        Search and the companion find a {sectionNoun} by its situations, once it has an idea.
      </Text>
      {ideasError && <Input.Error>Keep {MAX_IDEA_COUNT} ideas at most. Move or remove the others.</Input.Error>}
    </Card>
  );
}

interface CollapsedCardProps {
  target: GuideSelection;
  title: string;
  children: ReactNode;
}

function CollapsedCard({ target, title, children }: CollapsedCardProps): ReactElement {
  const { problems, setSelection } = useGuide();
  const problemCount = problems.filter((problem) => isSameSelection(problem, target)).length;
  return (
    <UnstyledButton className={classes.collapsedCard} onClick={() => setSelection(target)}>
      <Text span fw={600} flex={1} truncate>
        {title}
      </Text>
      {problemCount > 0 ? <Badge color="danger">{problemCount} to fix</Badge> : children}
      <IconChevronRight size={ICON_SIZES.sm} aria-hidden />
    </UnstyledButton>
  );
}

export function SectionEditor({ itemSection }: { itemSection: Section }): ReactElement {
  const { draft, hiddenIdeaIds, sectionNoun, selection, setSelection, updateSection } = useGuide();
  const sectionIndex = itemSection.index;
  const section = getDraftSection(draft, itemSection);
  const canAddIdea = section.ideas.length < MAX_IDEA_COUNT;

  function addIdea(quotation: string): void {
    const id = crypto.randomUUID();
    const key = listIdeas(draft).filter((idea) => idea.key).length < MIN_KEY_IDEA_COUNT;
    const idea = { id, key, headline: '', explanation: '', quotation, action: '', question: '', situations: [] };
    updateSection({ ...section, ideas: [...section.ideas, idea] });
    setSelection({ sectionIndex, ideaId: id });
  }

  return (
    <>
      {section.ideas.some(({ id }) => id === selection.ideaId) ? (
        <CollapsedCard target={{ sectionIndex }} title={`About this ${sectionNoun}`}>
          {!section.summary && <Badge color="gold">Needs a summary</Badge>}
          {section.summary && section.situations.length === 0 && <Badge color="gold">No situations</Badge>}
        </CollapsedCard>
      ) : (
        <SectionCard section={section} />
      )}
      {section.ideas.map((idea) =>
        idea.id === selection.ideaId ? (
          <IdeaCard key={idea.id} section={section} idea={idea} />
        ) : (
          <CollapsedCard key={idea.id} target={{ sectionIndex, ideaId: idea.id }} title={idea.headline || 'New idea'}>
            {hiddenIdeaIds.includes(idea.id) && <Badge color="gold">Hidden</Badge>}
            {idea.key && <Badge>Key idea</Badge>}
          </CollapsedCard>
        ),
      )}
      <Group>
        <Button
          variant={section.ideas.length === 0 ? 'filled' : 'default'}
          leftSection={<IconPlus size={ICON_SIZES.sm} aria-hidden />}
          disabled={!canAddIdea}
          onClick={() => addIdea('')}
        >
          Add an idea
        </Button>
        {!canAddIdea && (
          <Text size="sm" c="dimmed">
            A {sectionNoun} holds {MAX_IDEA_COUNT} ideas.
          </Text>
        )}
      </Group>
      <Suggestions section={section} onAcceptQuotation={canAddIdea ? addIdea : undefined} />
    </>
  );
}
