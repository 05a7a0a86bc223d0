import { Card, Checkbox, Group, Stack } from '@mantine/core';
import type { ComponentProps, ReactElement } from 'react';

import type { DraftIdea, DraftSection } from '@/domain/guide/guide-draft';

import { findProblemMessage } from './draft-values';
import { DraftTextField } from './DraftTextField';
import classes from './guide.module.css';
import { useGuide } from './GuideContext';
import { IdeaActions } from './IdeaActions';
import { PassageField } from './PassageField';
import { SituationField } from './SituationField';

type TextFieldName = 'headline' | 'explanation' | 'quotation' | 'example' | 'action' | 'question';
type FieldProps = Pick<ComponentProps<typeof PassageField>, 'value' | 'error' | 'onChange'>;

export function IdeaCard({ section, idea }: { section: DraftSection; idea: DraftIdea }): ReactElement {
  const { problems, hasSelectionChanged, updateSection } = useGuide();
  const ideaProblems = problems.filter(({ ideaId }) => ideaId === idea.id);

  function updateIdea(changes: Partial<DraftIdea>): void {
    updateSection({
      ...section,
      ideas: section.ideas.map((other) => (other === idea ? { ...idea, ...changes } : other)),
    });
  }

  function getFieldProps(field: TextFieldName): FieldProps {
    return {
      value: idea[field] ?? '',
      error: findProblemMessage(ideaProblems, field),
      onChange: (text) => updateIdea({ [field]: text }),
    };
  }

  return (
    <Card component={Stack} gap="sm" padding="md">
      <DraftTextField
        label="Idea"
        placeholder="A few words, such as “Open with the point”"
        className={classes.headline}
        autoFocus={hasSelectionChanged}
        {...getFieldProps('headline')}
      />
      <DraftTextField
        label="Explanation"
        placeholder="Why it works, in your own words"
        minRows={2}
        {...getFieldProps('explanation')}
      />
      <PassageField noun="quotation" sectionIndex={section.index} {...getFieldProps('quotation')} />
      <DraftTextField label="Try this" placeholder="One thing to do this week" {...getFieldProps('action')} />
      <DraftTextField
        label="Review question"
        placeholder="A question that this idea answers"
        {...getFieldProps('question')}
      />
      <SituationField
        label="Situations"
        value={idea.situations}
        onChange={(situations) => updateIdea({ situations })}
      />
      <PassageField
        noun="example"
        sectionIndex={section.index}
        {...getFieldProps('example')}
        onRemove={() => updateIdea({ example: undefined })}
      />
      <Group justify="space-between">
        <Checkbox
          label="Key idea"
          checked={idea.key}
          onChange={(event) => updateIdea({ key: event.currentTarget.checked })}
        />
        <IdeaActions section={section} idea={idea} />
      </Group>
    </Card>
  );
}
