import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useNavigate } from 'react-router';
import type { z } from 'zod';

import { createItemId } from '@/domain/admin/admin-ids';
import { courseFieldsSchema } from '@/domain/admin/admin-inputs';
import { lookUpItemRowsEndpoint } from '@/domain/admin/item-endpoints';
import { refreshQueries } from '@/domain/api/refresh-queries';
import type { Course } from '@/domain/catalog/catalog';
import type { Job, JobResult } from '@/domain/jobs/job';

import { type CompleteOutline, createModule, outlineSchema, type OutlineValues, readOutline } from './course-outline';
import { createCourseSource } from './course-source';
import { type CourseJobRequest, publishCourse } from './publish-course';
import { type DraftFormState, useDraftForm } from '../hooks/use-draft-form';
import { getItemPath } from '../item/item-path';
import { useSession } from '../session/SessionContext';
import { EditorError } from '../ui/error-messages';
import { showToast } from '../ui/toasts';

const newCourseSchema = courseFieldsSchema.pick({ name: true, authors: true }).required().extend(outlineSchema.shape);

const EMPTY_COURSE = {
  values: { name: '', authors: [], modules: [createModule('first')], attachments: [] },
  revision: '',
};

interface CoursePublishing {
  /** The job that is running for this form. */
  job: Job | undefined;
  /** The result of the last successful job. */
  result: JobResult | undefined;
}

function useCoursePublishing(): CoursePublishing & { publish(request: CourseJobRequest): Promise<JobResult> } {
  const session = useSession();
  const queryClient = useQueryClient();
  const [job, setJob] = useState<Job>();
  const mutation = useMutation({
    mutationFn: (request: CourseJobRequest) => publishCourse(session, request, setJob),
    onSettled: () => refreshQueries(queryClient).finally(() => setJob(undefined)),
  });
  return { job, result: mutation.data, publish: mutation.mutateAsync };
}

export function useCourseFilesForm(
  course: Course,
  filesRevision: string,
): CoursePublishing & { draft: DraftFormState<OutlineValues, CompleteOutline> } {
  const { publish, ...publishing } = useCoursePublishing();
  const draft = useDraftForm({
    draftKey: `items/${course.id}/files`,
    schema: outlineSchema,
    saved: { values: readOutline(course), revision: filesRevision },
    saveValues: (outline, expectedFilesRevision) =>
      publish({ ...createCourseSource(course, outline), name: course.name, itemId: course.id, expectedFilesRevision }),
  });
  return { ...publishing, draft };
}

/** Opens the draft once it is made. */
export function useNewCourseForm(): Pick<CoursePublishing, 'job'> & {
  draft: DraftFormState<z.input<typeof newCourseSchema>, z.output<typeof newCourseSchema>>;
} {
  const session = useSession();
  const navigate = useNavigate();
  const { publish, job, result } = useCoursePublishing();
  const draft = useDraftForm<z.input<typeof newCourseSchema>, z.output<typeof newCourseSchema>>({
    draftKey: 'new-course',
    schema: newCourseSchema,
    saved: EMPTY_COURSE,
    async saveValues({ name, authors, ...outline }) {
      // A job would take these files for a new version of the item that has the same derived ID.
      const itemIds = [createItemId(name, authors)];
      const { rows } = await session.sendRequest(lookUpItemRowsEndpoint, { body: { itemIds } });
      if (rows.length > 0) throw new EditorError(`The catalog already has “${name}” by ${authors[0]}.`);
      await publish({ ...createCourseSource({ name, authors }, outline), name });
    },
  });

  // `isSaved` becomes true in the render that removes the stored draft, which an earlier navigation would leave behind.
  const savedResult = draft.isSaved ? result : undefined;
  useEffect(() => {
    if (!savedResult?.itemId) return;
    showToast(['The draft is ready. Add its synopsis and cover, then list it.', ...savedResult.doubts].join(' '));
    void navigate(getItemPath(savedResult.itemId), { replace: true });
  }, [savedResult, navigate]);

  return { job, draft };
}
