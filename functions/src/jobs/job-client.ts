import {
  type ItemResult,
  publishCourseEndpoint,
  publishGuideEndpoint,
  publishTitleEndpoint,
} from '@/domain/admin/admin-endpoints';
import type { CourseInput, TitleInput } from '@/domain/admin/admin-inputs';
import { ApiError } from '@/domain/api/api-error';
import type { FetchFunction } from '@/domain/api/endpoint-request';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { JobInput } from '@/domain/jobs/job-input';
import { AdminClient } from '@/publishing/admin-client';
import { hasFileType } from '@/publishing/sources/file-names';

import { describeFailure } from './editor-messages';
import { publishVersion, savePendingVersion, type VersionRequest } from './pending-versions';
import type { AdminContext } from '../admin/admin-context';
import { getItemFiles } from '../admin/item-content';
import { calculateRevision } from '../admin/revision';
import { createAdminRoutes } from '../create-admin-api';
import { Authenticator } from '../http/authenticate';
import { createHttpApp } from '../http/create-http-app';
import { createRoute, type Route } from '../http/route';

const IN_PROCESS_URL = 'http://admin.invalid';

export interface Submission extends ItemResult {
  isPending: boolean;
}

interface JobClientOptions {
  jobId: string;
  input: JobInput;
  /** Reaches the object store's signed URLs. */
  fetch: FetchFunction;
  onSubmit(submission: Submission): void;
}

function applyJobOptions<Body extends TitleInput | CourseInput>(
  body: Body,
  input: JobInput,
  storedItem: TitleOrCourse | null,
): Body {
  if (!storedItem) return { ...body, isDraft: true };

  const keepsDetails = input.itemId !== undefined;
  // Without a cover file, `coverKey` is the art in an audio file's tags, which must not replace the stored cover.
  const keepsCover = keepsDetails && storedItem.coverUrl && !input.files.some(({ path }) => hasFileType(path, 'cover'));
  return {
    ...body,
    isDraft: storedItem.isDraft === true,
    keepsDetails,
    coverKey: keepsCover ? undefined : body.coverKey,
    expectedFilesRevision: input.expectedFilesRevision ?? calculateRevision(getItemFiles(storedItem)),
  };
}

/** A chapter that a job copies has lost the tags and the file name that it was named by. */
function restoreChapterNames(body: TitleInput, input: JobInput, storedItem: TitleOrCourse | null): TitleInput {
  if (storedItem?.kind !== 'title') return body;
  const copiedChapters = storedItem.audioChapters.filter(({ audioKey }) =>
    input.files.some(({ fileKey }) => fileKey === audioKey),
  );
  const nameByAudioKey = new Map(copiedChapters.map(({ audioKey, name }) => [audioKey, name]));
  const audioChapters = body.audioChapters.map((chapter) => ({
    ...chapter,
    name: nameByAudioKey.get(chapter.audioKey) ?? chapter.name,
  }));
  return { ...body, audioChapters };
}

/** These take the place of the admin routes that would change an item that members can see. */
function createVersionRoutes(context: AdminContext, { jobId, input, onSubmit }: JobClientOptions): Route[] {
  async function submitVersion(request: VersionRequest, storedItem: TitleOrCourse | null): Promise<ItemResult> {
    const isPending = storedItem !== null && !storedItem.isDraft;
    if (isPending) await savePendingVersion(context, jobId, request);
    const result: ItemResult = isPending
      ? { outcome: 'updated', item: storedItem, notices: [] }
      : await publishVersion(context, request).catch((error: unknown) => {
          throw error instanceof ApiError ? new ApiError(error.status, error.code, describeFailure(error)) : error;
        });
    onSubmit({ ...result, isPending });
    return result;
  }

  return [
    createRoute(publishTitleEndpoint, async ({ params, body }) => {
      const storedItem = await context.catalog.findAnyItem(params.itemId);
      const jobBody = applyJobOptions(restoreChapterNames(body, input, storedItem), input, storedItem);
      return submitVersion({ kind: 'title', params, body: jobBody }, storedItem);
    }),

    createRoute(publishCourseEndpoint, async ({ params, body }) => {
      const storedItem = await context.catalog.findAnyItem(params.itemId);
      return submitVersion({ kind: 'course', params, body: applyJobOptions(body, input, storedItem) }, storedItem);
    }),

    createRoute(publishGuideEndpoint, async ({ params, body }) =>
      submitVersion({ kind: 'guide', params, body }, await context.catalog.findAnyItem(params.itemId)),
    ),
  ];
}

/** Returns the command's client, connected to the admin routes in this process. */
export function createJobClient(context: AdminContext, options: JobClientOptions): AdminClient {
  // No request from outside reaches this app, and only an editor can start a job, so its routes take no token.
  const routes = [...createVersionRoutes(context, options), ...createAdminRoutes(context)].map((route): Route => ({
    ...route,
    endpoint: { ...route.endpoint, access: 'public' },
  }));
  const app = createHttpApp({
    authenticator: new Authenticator(context.auth, context.clock),
    routes,
    maxBodyBytes: Infinity,
  });
  return new AdminClient({
    baseUrl: IN_PROCESS_URL,
    fetch: async (url, init) => (url.startsWith(IN_PROCESS_URL) ? app.request(url, init) : options.fetch(url, init)),
    getIdToken: async () => '',
  });
}
