import { Alert, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import type { EditableItem } from '@/domain/admin/item-endpoints';
import type { Course } from '@/domain/catalog/catalog';

import { CourseBuilder } from './CourseBuilder';
import { SavingDialog } from './SavingDialog';
import { useCourseFilesForm } from './use-course-forms';
import { JobCards } from '../jobs/JobCards';
import { useItemJobs } from '../jobs/use-jobs';
import { DraftForm } from '../ui/DraftForm';

const FIELD_LABELS = { modules: 'the lessons', attachments: 'the handouts' };

function CourseFilesForm({ course, filesRevision }: { course: Course; filesRevision: string }): ReactElement {
  const { draft, job, result } = useCourseFilesForm(course, filesRevision);
  const jobList = useItemJobs(course.id);
  const messages = result ? [...result.doubts, ...result.notes] : [];
  return (
    <Stack>
      {!draft.isSaving && <JobCards {...jobList} />}
      {messages.length > 0 && (
        <Alert color="gold" title="Saved, with something to check">
          {messages.map((message, index) => (
            <Text key={index}>{message}</Text>
          ))}
        </Alert>
      )}
      <DraftForm draft={draft} fieldLabels={FIELD_LABELS} saveLabel={course.isDraft ? 'Save' : 'Save and publish'}>
        <CourseBuilder />
      </DraftForm>
      {job && <SavingDialog job={job} />}
    </Stack>
  );
}

export function CourseFilesTab({ item, filesRevision }: EditableItem): ReactElement | null {
  return item.kind === 'course' ? <CourseFilesForm course={item} filesRevision={filesRevision} /> : null;
}
