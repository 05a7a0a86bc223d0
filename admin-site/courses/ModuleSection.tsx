import { Group, Stack, Text, TextInput, UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';

import { MAX_LESSON_COUNT, MAX_NAME_LENGTH } from '@/domain/admin/admin-inputs';
import { formatCount } from '@/domain/common/format';

import { getLessonName, type LessonValues, listMissingParts, type ModuleValues } from './course-outline';
import type { OutlineEditor } from './use-outline-editor';
import { AddButton } from '../curation/AddButton';
import classes from '../curation/curation.module.css';
import { RemoveButton } from '../curation/RemoveButton';
import { MoveButtons } from '../ui/MoveButtons';
import { SectionLabel } from '../ui/SectionLabel';

function describeLesson(lesson: LessonValues): string {
  const missingParts = listMissingParts(lesson);
  if (missingParts.length > 0) return `Needs ${new Intl.ListFormat('en-GB').format(missingParts)}`;
  const worksheets = lesson.attachments.length > 0 && formatCount(lesson.attachments.length, 'worksheet');
  return [lesson.isPublished ? 'Ready' : 'New', worksheets].filter(Boolean).join(' · ');
}

function LessonRow({ lesson, editor }: { lesson: LessonValues; editor: OutlineEditor }): ReactElement {
  const index = editor.lessons.indexOf(lesson);
  const isSelected = lesson === editor.selectedLesson;
  const hasError = editor.showsErrors && listMissingParts(lesson).length > 0;
  return (
    <li className={classes.entry} data-selected={isSelected || undefined}>
      <UnstyledButton
        className={classes.entryButton}
        aria-current={isSelected}
        onClick={() => editor.selectLesson(lesson.id)}
      >
        <Text span c="dimmed" className={classes.number} aria-hidden>
          {index + 1}
        </Text>
        <Stack component="span" gap={0} miw={0}>
          <Text span fw={600} c={isSelected ? 'accent' : undefined}>
            {getLessonName(lesson)}
          </Text>
          <Text span size="sm" c={hasError ? 'danger' : 'dimmed'}>
            {describeLesson(lesson)}
          </Text>
        </Stack>
      </UnstyledButton>
      {isSelected && (
        <MoveButtons
          name={getLessonName(lesson)}
          isFirst={lesson === editor.modules[0]?.lessons[0]}
          isLast={lesson === editor.modules.at(-1)?.lessons.at(-1)}
          onMove={(offset) => editor.moveLesson(lesson, offset)}
        />
      )}
    </li>
  );
}

export function ModuleSection({ module, editor }: { module: ModuleValues; editor: OutlineEditor }): ReactElement {
  const index = editor.modules.indexOf(module);
  const label = `Module ${index + 1}`;
  const isEmpty = module.lessons.length === 0;
  return (
    <Stack component="section" aria-label={label} gap="xs">
      <Group gap={0} wrap="nowrap">
        <SectionLabel flex={1}>{label}</SectionLabel>
        {editor.modules.length > 1 && (
          <>
            {isEmpty && <RemoveButton name={label} onRemove={() => editor.removeModule(index)} />}
            <MoveButtons
              name={label}
              isFirst={index === 0}
              isLast={index === editor.modules.length - 1}
              onMove={(offset) => editor.moveModule(index, offset)}
            />
          </>
        )}
      </Group>
      <TextInput
        aria-label={`Name of module ${index + 1}`}
        placeholder="Module name"
        maxLength={MAX_NAME_LENGTH}
        value={module.name}
        error={editor.showsErrors && !module.name.trim() && 'Fill this in.'}
        onChange={(event) => editor.renameModule(module, event.currentTarget.value)}
      />
      {isEmpty ? (
        <Text size="sm" c={editor.showsErrors ? 'danger' : 'dimmed'}>
          A module needs at least one lesson.
        </Text>
      ) : (
        <ol className={classes.list}>
          {module.lessons.map((lesson) => (
            <LessonRow key={lesson.id} lesson={lesson} editor={editor} />
          ))}
        </ol>
      )}
      <Group>
        <AddButton
          variant="subtle"
          size="compact-sm"
          disabled={editor.lessons.length >= MAX_LESSON_COUNT}
          onClick={() => editor.addLesson(module)}
        >
          Add lesson
        </AddButton>
      </Group>
    </Stack>
  );
}
