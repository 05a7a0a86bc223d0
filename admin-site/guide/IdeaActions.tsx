import { ActionIcon, Button, Group, Menu } from '@mantine/core';
import { IconTrash } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import type { Section } from '@/domain/catalog/sections';
import type { DraftIdea, DraftSection } from '@/domain/guide/guide-draft';

import { getDraftSection } from './draft-values';
import classes from './guide.module.css';
import { useGuide } from './GuideContext';
import { confirmAction } from '../ui/confirm-action';
import { MoveButtons } from '../ui/MoveButtons';

export function IdeaActions({ section, idea }: { section: DraftSection; idea: DraftIdea }): ReactElement {
  const { draft, itemSections, sectionNoun, setSelection, updateSection } = useGuide();
  const ideaIndex = section.ideas.indexOf(idea);
  const otherIdeas = section.ideas.filter((other) => other !== idea);
  const otherSections = itemSections.filter(({ index, isMainText }) => isMainText && index !== section.index);

  const removeIdea = (): void => updateSection({ ...section, ideas: otherIdeas });

  function moveToSection(itemSection: Section): void {
    const target = getDraftSection(draft, itemSection);
    removeIdea();
    updateSection({ ...target, ideas: [...target.ideas, idea] });
    setSelection({ sectionIndex: target.index, ideaId: idea.id });
  }

  function confirmRemoval(): void {
    confirmAction({
      title: 'Remove this idea?',
      message: 'It leaves the draft now, and the app when you publish the guide.',
      confirmLabel: 'Remove idea',
      onConfirm: removeIdea,
    });
  }

  return (
    <Group gap="xs">
      {otherSections.length > 0 && (
        <Menu position="bottom-end">
          <Menu.Target>
            <Button variant="subtle" color="gray" size="compact-sm">
              Move to {sectionNoun}
            </Button>
          </Menu.Target>
          <Menu.Dropdown className={classes.sectionMenu}>
            {otherSections.map((other) => (
              <Menu.Item key={other.index} onClick={() => moveToSection(other)}>
                {other.name}
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
      )}
      <MoveButtons
        name="this idea"
        isFirst={ideaIndex === 0}
        isLast={ideaIndex === otherIdeas.length}
        onMove={(offset) => updateSection({ ...section, ideas: otherIdeas.toSpliced(ideaIndex + offset, 0, idea) })}
      />
      <ActionIcon variant="subtle" color="danger" aria-label="Remove idea" onClick={confirmRemoval}>
        <IconTrash size={ICON_SIZES.sm} aria-hidden />
      </ActionIcon>
    </Group>
  );
}
