import { Card, Stack, Text, Title } from '@mantine/core';
import { IconPresentation } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { AttachmentList } from './AttachmentList';
import type { OutlineValues } from './course-outline';
import classes from './courses.module.css';
import { LessonEditor } from './LessonEditor';
import { ModuleSection } from './ModuleSection';
import { useOutlineEditor } from './use-outline-editor';
import { AddButton } from '../curation/AddButton';
import { EmptyState } from '../ui/EmptyState';

function HandoutsCard(): ReactElement {
  const form = useFormContext<OutlineValues>();
  const { field } = useController<OutlineValues, 'attachments'>({ name: 'attachments' });
  return (
    <Card component="section" aria-label="Handouts">
      <Title order={2} size="h3">
        Handouts
      </Title>
      <Text size="sm" c="dimmed" mb="sm">
        For the whole course. Members find them on the course’s page.
      </Text>
      <AttachmentList
        noun="handout"
        attachments={field.value}
        onUpdate={(update) => field.onChange(update(form.getValues('attachments')))}
      />
    </Card>
  );
}

/** Edits the `outlineSchema` fields of the enclosing `DraftForm`. */
export function CourseBuilder(): ReactElement {
  const editor = useOutlineEditor();
  const lesson = editor.selectedLesson;
  return (
    <div className={classes.columns}>
      <div className={classes.outline}>
        {editor.modules.map((module) => (
          <ModuleSection key={module.id} module={module} editor={editor} />
        ))}
        <AddButton onClick={editor.addModule}>Add module</AddButton>
      </div>
      <Stack>
        {lesson ? (
          <LessonEditor
            key={lesson.id}
            lesson={lesson}
            number={editor.lessons.indexOf(lesson) + 1}
            showsErrors={editor.showsErrors}
            onUpdate={(update) => editor.updateLesson(lesson.id, update)}
            onRemove={() => editor.removeLesson(lesson.id)}
          />
        ) : (
          <Card>
            <EmptyState
              icon={IconPresentation}
              title="No lessons yet"
              message="Add a lesson on the left. Each has a slide, narration and a transcript."
            />
          </Card>
        )}
        <HandoutsCard />
      </Stack>
    </div>
  );
}
